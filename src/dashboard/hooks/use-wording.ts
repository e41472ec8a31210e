import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/use-formatters';

import type { Wording } from '@core/wording/value-presenter';

export function useWording(): Wording {
  return { t: useTranslation('charts').t, formatters: useFormatters() };
}
