import { getFieldKey } from '../datasets/fields';
import { isDateRangeFilter } from '../queries/date-filters';
import type { Filter } from '../queries/filters';
import { isPeriodFilter } from '../queries/period-filters';
import type { Dashboard } from './dashboards';

type DefaultsSource = Pick<Dashboard, 'defaultView' | 'viewerFields'>;

export function splitPeriods(filters: readonly Filter[]): { periods: Filter[]; others: Filter[] } {
  return {
    periods: filters.filter(isPeriodFilter),
    others: filters.filter((filter) => !isPeriodFilter(filter)),
  };
}

/** True also for a draft, whose fields are not chosen yet. */
export function isOpenToViewers({ viewerFields }: DefaultsSource, fieldName: string): boolean {
  const lists = Object.values(viewerFields);
  return lists.length === 0 || lists.flat().map(getFieldKey).includes(getFieldKey(fieldName));
}

/** Whether a global filter takes the place of the default period. Release 1 stored the portal's range by field name. */
export function replacesDefaultPeriod(dashboard: DefaultsSource, globalFilter: Filter): boolean {
  return (
    isPeriodFilter(globalFilter) ||
    (isDateRangeFilter(globalFilter) && isOpenToViewers(dashboard, globalFilter.field))
  );
}

/** The author's filters that apply beside `globalFilters`, the period first. */
export function listDefaultFilters(
  dashboard: DefaultsSource | undefined,
  globalFilters: readonly Filter[],
): Filter[] {
  if (!dashboard) return [];
  const { periods, others } = splitPeriods(dashboard.defaultView.filters);
  const isReplaced = globalFilters.some((filter) => replacesDefaultPeriod(dashboard, filter));
  return [...(isReplaced ? [] : periods), ...others].map((filter) => ({ ...filter, scope: 'local' }));
}
