import { useTranslation } from 'react-i18next';

import type { Filter } from '@core/queries/filters';
import type { WidgetDefinition } from '@core/widgets/widgets';

import { useFilterDescription } from '@/hooks/use-filter-description';

/** Names every filter behind a number: the widget's own, then those of `filters` that the server applied. */
export function useFilterSummary(
  widget: WidgetDefinition,
  filters: readonly Filter[],
  notApplied: readonly string[] = [],
): string {
  const { t } = useTranslation('analysis');
  const describeFilter = useFilterDescription();
  const appliedFilters = [
    ...widget.localFilters,
    ...filters.filter(({ field }) => !notApplied.includes(field)),
  ];
  return [...new Set(appliedFilters.map(describeFilter))].join(' · ') || t('noFilters');
}
