import type { Dashboard } from '@core/dashboards/dashboards';
import { listDefaultFilters, splitPeriods } from '@core/dashboards/default-filters';
import type { MetricFinding } from '@core/findings/findings';
import { areBoundsEqual, resolveDateBounds } from '@core/queries/date-filters';
import type { Filter } from '@core/queries/filters';
import { createPeriodFilter } from '@core/queries/period-filters';
import type { Calendar } from '@core/time/calendar';

import type { SavedView } from '../bookmarks/saved-view';

/** Prefers a default period with the same days, so that the reader's stored view still moves on next month. */
function getDateFilter(
  { current, chart }: MetricFinding,
  defaultPeriods: Filter[],
  calendar: Calendar,
): Filter {
  const period = createPeriodFilter(current);
  const dateField = chart.dimension!.name;
  if (dateField !== chart.periodField) return { ...period, field: dateField };
  return (
    defaultPeriods.find((filter) => areBoundsEqual(resolveDateBounds(filter, calendar), current)) ?? period
  );
}

/** The default view of `dashboard` on the days of `finding`. It keeps the global filter, which the finding obeys. */
export function createFindingView(
  finding: MetricFinding,
  dashboard: Dashboard | undefined,
  calendar: Calendar,
): SavedView {
  const { periods, others } = splitPeriods(listDefaultFilters(dashboard, []));
  // A finding is computed without the default filters on dates.
  const defaultFilters = others.filter(({ type }) => type !== 'date');
  return { filters: [getDateFilter(finding, periods, calendar), ...defaultFilters], grains: {} };
}
