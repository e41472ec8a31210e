import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Filter } from '@core/queries/filters';

import { useFormatters } from '@/i18n/use-formatters';
import { createFilterDescriber } from '@core/wording/filter-description';

export function useFilterDescriber(maxNamedValues?: number) {
  const { t } = useTranslation(['filters', 'common']);
  const formatters = useFormatters();
  return useMemo(() => createFilterDescriber(t, formatters, maxNamedValues), [t, formatters, maxNamedValues]);
}

/** Returns a function that words a filter in the user's language, as in "Region: North". */
export function useFilterDescription(): (filter: Filter) => string {
  return useFilterDescriber().describeFilter;
}
