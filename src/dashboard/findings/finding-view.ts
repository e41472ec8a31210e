import type { Dashboard } from '@core/dashboards/dashboards';
import { listDefaultFilters, splitPeriods } from '@core/dashboards/default-filters';
import type { MetricFinding } from '@core/findings/findings';
import {
  areBoundsEqual,
  type DateBounds,
  intersectDateBounds,
  resolveDateBounds,
} from '@core/queries/date-filters';
import type { Filter } from '@core/queries/filters';
import { createPeriodFilter } from '@core/queries/period-filters';
import type { Calendar } from '@core/time/calendar';

import type { SavedView } from '../bookmarks/saved-view';

/** A step or turn is visible only in a range that also holds the period before it. */
function showsFinding(bounds: DateBounds, { event, base, current }: MetricFinding): boolean {
  if (areBoundsEqual(bounds, current)) return true;
  if (!base.range || (event.kind !== 'step' && event.kind !== 'turn')) return false;
  const eventBounds = { from: base.range.from, to: current.to };
  return areBoundsEqual(intersectDateBounds([bounds, eventBounds]), eventBounds);
}

/** Prefers a default period, so that the reader's stored view still moves on next month. */
function getDateFilter(finding: MetricFinding, defaultPeriods: Filter[], calendar: Calendar): Filter {
  const { current, chart } = finding;
  const period = createPeriodFilter(current);
  const dateField = chart.dimension!.name;
  if (dateField !== chart.periodField) return { ...period, field: dateField };
  return (
    defaultPeriods.find((filter) => showsFinding(resolveDateBounds(filter, calendar), finding)) ?? period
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
