import type { EpochDay, Grain } from '@core/time/calendar';

import { groupCodesByRange } from '../dictionary';
import { getObjectId, memoizeOn } from '../memoize';
import type { Range } from '../ranges';
import type { Cadence } from '../time/cadence';
import { listDatedDays } from '../time/date-profile';
import {
  countExpectedDays,
  DAYS_PER_WEEK,
  getMeanDayCount,
  MEAN_DAYS_PER_PERIOD,
} from '../time/expected-days';
import { countGapDays, findGaps, MAX_GAP_SHARE } from '../time/gaps';
import { isAdmitted, listCoveredPeriods } from '../time/periods';
import type { PeriodSeries } from '../trend/adjust-series';
import { readValues } from './axis';
import type { ChartQuery } from './chart-query';
import { aggregateDays, type DateScope } from './date-scope';
import type { TimeAxis } from './time-axis';

/** The metric in every complete period up to the last one on a chart, also before the date filter. */
export interface PeriodHistory {
  periods: Range[];
  /** Parallel to `periods`. */
  series: PeriodSeries;
  gaps: Range[];
  /** By index in `periods`: the values that `series` leaves out because of a gap. */
  valuesInGaps: Map<number, number>;
  /** The last period lies in a gap or all are empty, and no row follows it. */
  hasStopped: boolean;
}

interface HistoryBounds {
  grain: Grain;
  /** A day of the last period. */
  lastCompleteDay: EpochDay;
  /** Gaps are looked for up to this day. */
  lastShownDay: EpochDay;
}

/** Enough for a yearly season to show at least three times. */
const MAX_PERIOD_COUNTS: Record<Grain, number> = {
  day: 1_100,
  week: 314,
  month: 120,
  quarter: 80,
  year: 100,
};

function getCycleLengths({ interval, weekdayCount }: Cadence, grain: Grain) {
  const dayCount = Math.max(MEAN_DAYS_PER_PERIOD[grain], getMeanDayCount(interval));
  const yearLength = MEAN_DAYS_PER_PERIOD.year / dayCount;
  return grain === 'day'
    ? { weekLength: weekdayCount, yearLength: (yearLength * weekdayCount) / DAYS_PER_WEEK }
    : { weekLength: 1, yearLength: Number(yearLength.toFixed(4)) };
}

/** Where rows are missing within `span`. `rowCounts` is by day, and the same for most metrics of a dashboard. */
function describeGaps(
  { column, profile, calendar }: DateScope,
  periods: Range[],
  span: Range,
  rowCounts: Int32Array,
) {
  const { cadence } = profile;
  const reachedSpan = {
    from: Math.max(span.from, profile.extent.from),
    to: Math.min(span.to, profile.lastDay, profile.coverage.to),
  };
  const datedDays = listDatedDays(column, rowCounts);
  const gaps = findGaps(cadence, datedDays, reachedSpan, calendar);
  const gapDayCounts = periods.map((period) => countGapDays(cadence, gaps, period));
  const dayCounts = periods.map((period, index) => countExpectedDays(cadence, period) - gapDayCounts[index]!);
  const hasNoRows = !datedDays.some((day) => reachedSpan.from <= day && day <= reachedSpan.to);
  const hasStopped =
    (hasNoRows || dayCounts.at(-1) === 0) &&
    !datedDays.some((day) => periods.at(-1)!.to < day && day <= calendar.today);
  return { gaps, gapDayCounts, dayCounts, hasStopped };
}

/** Null if the data does not cover the period of `lastCompleteDay`. */
export function computePeriodHistory(
  query: ChartQuery,
  scope: DateScope,
  { grain, lastCompleteDay, lastShownDay }: HistoryBounds,
): PeriodHistory | null {
  const periods = memoizeOn(scope, `history:${grain}:${lastCompleteDay}`, () =>
    listCoveredPeriods(scope, lastCompleteDay, { grain, maxCount: MAX_PERIOD_COUNTS[grain] }),
  );
  if (periods.length === 0) return null;

  const span = { from: periods[0]!.from, to: Math.max(periods.at(-1)!.to, lastShownDay) };
  const byDay = aggregateDays(query, scope, span);
  const { gaps, gapDayCounts, dayCounts, hasStopped } = memoizeOn(
    periods,
    `gaps:${span.to}:${getObjectId(byDay.rowCounts)}`,
    () => describeGaps(scope, periods, span, byDay.rowCounts),
  );

  const byPeriod = byDay.merge(
    memoizeOn(periods, 'grouping', () => groupCodesByRange(scope.column, periods)),
  );
  const periodValues = readValues(byPeriod, query.metric, true);
  const valuesInGaps = new Map<number, number>();
  gapDayCounts.forEach((gapDayCount, index) => {
    if (gapDayCount > MAX_GAP_SHARE * dayCounts[index]!) valuesInGaps.set(index, periodValues[index] ?? 0);
  });
  const filterStart = scope.filteredRanges[0]!.from;
  const usableValues = periods.map((period, index) => {
    const isLeftOut =
      scope.filteredRanges.length > 1 && period.from >= filterStart && !isAdmitted(scope, period);
    return isLeftOut || valuesInGaps.has(index) ? NaN : (periodValues[index] ?? NaN);
  });
  const sampleSizes = query.metric.isAdditive ? undefined : byPeriod.rowCounts;
  return {
    periods,
    gaps,
    valuesInGaps,
    hasStopped,
    series: {
      values: new Float64Array(usableValues),
      dayCounts,
      sampleSizes,
      ...getCycleLengths(scope.profile.cadence, grain),
    },
  };
}

/** Null if no period of `axis` is complete. */
export function computeChartHistory(
  query: ChartQuery,
  scope: DateScope,
  { periods, timeline }: TimeAxis,
): PeriodHistory | null {
  const lastComplete = periods.findLast(({ isComplete }) => isComplete);
  if (!lastComplete || !timeline) return null;
  return computePeriodHistory(query, scope, {
    grain: timeline.grain,
    lastCompleteDay: lastComplete.to,
    lastShownDay: periods.at(-1)!.to,
  });
}
