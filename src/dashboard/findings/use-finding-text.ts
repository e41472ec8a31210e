import { useTranslation } from 'react-i18next';

import type { FindingText } from '@core/findings/describe-finding';
import type { Finding } from '@core/findings/findings';

import { useFormatters } from '@/i18n/use-formatters';

import { wordFinding } from '@core/wording/finding-wording';

export function useFindingText(finding: Finding): FindingText {
  return wordFinding(finding, useTranslation().i18n, useFormatters());
}
