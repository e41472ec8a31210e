import { splitPeriods } from '@core/dashboards/default-filters';
import type { Filter } from '@core/queries/filters';

import type { ReaderView } from '@/schemas/reader-view';
import { EMPTY_VIEW, type ViewState } from '@/stores/view-state';
import { getFilterListSignature } from '@/utils/filter-signature';

const UNCHANGED_VIEW: ReaderView = { ...EMPTY_VIEW, followsDefaultPeriod: true, followsDefaultFilters: true };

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
