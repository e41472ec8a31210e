import { MAX_GROUPS } from '@core/common/limits';
import type { Timeline } from '@core/queries/results';
import { type EpochDay, formatIsoDate, type Grain, GRAINS } from '@core/time/calendar';

import { formatDayRange, getEnclosingRange } from '../ranges';
import { listDatedDays } from '../time/date-profile';
import { DAYS_PER_WEEK } from '../time/expected-days';
import { describePeriod, listPeriodStarts, type Period } from '../time/periods';
import type { Axis, GroupHeader } from './axis';
import { type ChartQuery, shareByFilters } from './chart-query';
import type { DateScope } from './date-scope';
import { createPeriodAxis, selectPage } from './period-axis';

/** How many periods a span needs before the tile offers the grain. */
const MIN_PERIOD_COUNTS: Record<Grain, number> = { day: 0, week: 0, month: 0, quarter: 5, year: 3 };

type CalendarTimeline = Omit<Timeline, 'grains'> & { grain: Grain; grains: Grain[] };

export interface TimeAxis extends Axis {
  periods: Period[];
  /** Null if there are no periods. */
  timeline: CalendarTimeline | null;
}

function listGrainsFrom(finestGrain: Grain): Grain[] {
  return GRAINS.slice(GRAINS.indexOf(finestGrain));
}

/** No grain is finer than the cadence, even if it is asked for. */
function chooseGrains(scope: DateScope, datedDays: Int32Array, requestedGrain: Grain | undefined) {
  const { interval, denseGrain } = scope.profile.cadence;
  const hasPeriods = (grain: Grain, count: number) =>
    listPeriodStarts(scope, datedDays, { grain, maxCount: count }).length === count;
  const possibleGrains = listGrainsFrom(interval.unit);
  const preferredGrain =
    requestedGrain ??
    listGrainsFrom(denseGrain).find((grain) => !hasPeriods(grain, MAX_GROUPS + 1)) ??
    'year';
  const grain = possibleGrains.includes(preferredGrain) ? preferredGrain : interval.unit;
  const grains = possibleGrains.filter(
    (other) => other === grain || hasPeriods(other, MIN_PERIOD_COUNTS[other]),
  );
  return { grain, grains };
}

function createPeriodHeader({ start, from, isComplete }: Period, today: EpochDay): GroupHeader {
  const label = formatIsoDate(start);
  if (from > today) return { label, partial: true, future: true };
  return isComplete ? { label } : { label, partial: true };
}

function createTimeAxis(query: ChartQuery, scope: DateScope, rowCounts: Int32Array): TimeAxis {
  const { column, profile, calendar, chartedRanges } = scope;
  const datedDays = listDatedDays(column, rowCounts);
  const requestedGrain = query.options.grain === 'hour' ? 'day' : query.options.grain;
  const { grain, grains } = chooseGrains(scope, datedDays, requestedGrain);
  const { starts, hasEarlierPage } = selectPage(
    { column, rowCounts, chartedRanges },
    query.pageIndex,
    (maxCount) => listPeriodStarts(scope, datedDays, { grain, maxCount }),
  );
  const periods = starts.map((start) => describePeriod(scope, start, grain));
  const headers = periods.map((period) => createPeriodHeader(period, calendar.today));
  const { otherRange, ...axis } = createPeriodAxis({ column, rowCounts }, periods, headers);
  if (periods.length === 0) return { periods, timeline: null, ...axis };

  const timeline: CalendarTimeline = {
    grain,
    grains,
    hasEarlierPage,
    range: formatDayRange(getEnclosingRange(periods)),
  };
  const { weekdayCount } = profile.cadence;
  if (weekdayCount < DAYS_PER_WEEK) timeline.weekdayCount = weekdayCount;
  if (otherRange) timeline.otherRange = formatDayRange(otherRange);
  return { periods, timeline, ...axis };
}

/**
 * One page of periods in date order, then Other for the rows on all other days, then the blanks.
 * `rowCounts` holds the selected rows by day. Queries that differ only in their metric share the axis.
 */
export function getTimeAxis(query: ChartQuery, scope: DateScope, rowCounts: Int32Array): TimeAxis {
  const inputs = [scope, query.options.grain, query.pageIndex];
  return shareByFilters(query, 'time-axis', inputs, () => createTimeAxis(query, scope, rowCounts));
}
