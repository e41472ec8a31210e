import type { Dashboard } from '@core/dashboards/dashboards';
import { getFieldKey } from '@core/datasets/fields';
import { isDateRangeFilter } from '@core/queries/date-filters';
import type { Filter } from '@core/queries/filters';
import { isPeriodFilter } from '@core/queries/period-filters';

import type { ReaderView } from '@/schemas/reader-view';
import { EMPTY_VIEW, type ViewState } from '@/stores/view-state';
import { getFilterListSignature } from '@/utils/filter-signature';

type DefaultsSource = Pick<Dashboard, 'defaultView' | 'viewerFields'>;

const UNCHANGED_VIEW: ReaderView = { ...EMPTY_VIEW, followsDefaultPeriod: true, followsDefaultFilters: true };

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

/** What a reader sees. `stored` is undefined for one who has changed nothing. */
export function addDefaults(stored: ReaderView | undefined, defaultFilters: readonly Filter[]): ViewState {
  const { followsDefaultPeriod, followsDefaultFilters, ...view } = stored ?? UNCHANGED_VIEW;
  const own = splitPeriods(view.dashboardFilters);
  const defaults = splitPeriods(defaultFilters);
  return {
    ...view,
    dashboardFilters: [
      ...(followsDefaultPeriod ? defaults : own).periods,
      ...(followsDefaultFilters ? defaults : own).others,
    ],
  };
}

/** The inverse of `addDefaults`. */
export function subtractDefaults(view: ViewState, defaultFilters: readonly Filter[]): ReaderView {
  const own = splitPeriods(view.dashboardFilters);
  const defaults = splitPeriods(defaultFilters);
  const followsDefaultPeriod =
    getFilterListSignature(own.periods) === getFilterListSignature(defaults.periods);
  const followsDefaultFilters =
    getFilterListSignature(own.others) === getFilterListSignature(defaults.others);
  return {
    ...view,
    followsDefaultPeriod,
    followsDefaultFilters,
    dashboardFilters: [
      ...(followsDefaultPeriod ? [] : own.periods),
      ...(followsDefaultFilters ? [] : own.others),
    ],
  };
}

/** The grain of a widget that is not in `widgetKeys` any more makes no difference. */
export function differsFromDefault(
  view: ViewState,
  defaultFilters: readonly Filter[],
  widgetKeys: readonly string[],
): boolean {
  return (
    getFilterListSignature(view.dashboardFilters) !== getFilterListSignature(defaultFilters) ||
    view.drills.length > 0 ||
    view.comparison !== undefined ||
    widgetKeys.some((key) => key in view.grains)
  );
}
