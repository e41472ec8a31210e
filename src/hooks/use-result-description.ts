import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Caption,
  type CaptionSource,
  type CaptionWording,
  describeResult,
} from '@core/captions/describe-result';
import { MAX_APPLIED_VALUES } from '@core/queries/results';

import { useRestrictions } from '@/contexts/restrictions-context';
import { useFormatters } from '@/i18n/use-formatters';
import { createFilterDescriber } from '@core/wording/filter-description';

/** Returns `describeResult` in the user's language. */
export function useResultDescription(): (result: CaptionSource) => Caption {
  const { t } = useTranslation('captions');
  const { t: translateFilters } = useTranslation(['filters', 'common']);
  const formatters = useFormatters();
  const restrictions = useRestrictions();
  return useMemo(() => {
    const describer = createFilterDescriber(translateFilters, formatters, MAX_APPLIED_VALUES);
    const wording: CaptionWording = {
      t,
      ...describer,
      restrictions,
      formatTimestamp: formatters.formatTimestamp,
    };
    return (result) => describeResult(result, wording);
  }, [t, translateFilters, formatters, restrictions]);
}
