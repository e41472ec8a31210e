import type { EpochDay, Grain } from '@core/time/calendar';
import { bisectLeft, bisectRight } from 'd3-array';

import { groupCodesByRange } from '../dictionary';
import { allocateFloat64 } from '../pooled-arrays';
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
import { type ChartQuery, shareByFilters } from './chart-query';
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
    : { weekLength: 1, yearLength: Math.round(yearLength * 1e4) / 1e4 };
}

/** Whether `period` lies between the ranges of the date filters. */
function isLeftOut(scope: DateScope, period: Range): boolean {
  const { filteredRanges } = scope;
  return filteredRanges.length > 1 && period.from >= filteredRanges[0]!.from && !isAdmitted(scope, period);
}

/** What holds for any metric, above all where rows are missing within `span`. `rowCounts` is by day. */
function describePeriods(scope: DateScope, periods: Range[], span: Range, rowCounts: Int32Array) {
  const { column, profile, calendar } = scope;
  const { cadence } = profile;
  const reachedSpan = {
    from: Math.max(span.from, profile.extent.from),
    to: Math.min(span.to, profile.lastDay, profile.coverage.to),
  };
  const datedDays = listDatedDays(column, rowCounts);
  const gaps = findGaps(cadence, datedDays, reachedSpan, calendar);
  const gapDayCounts = periods.map((period) => countGapDays(cadence, gaps, period));
  const dayCounts = periods.map((period, index) => countExpectedDays(cadence, period) - gapDayCounts[index]!);
  const hasRows = ({ from, to }: Range) => bisectLeft(datedDays, from) < bisectRight(datedDays, to);
  const hasStopped =
    (!hasRows(reachedSpan) || dayCounts.at(-1) === 0) &&
    !hasRows({ from: periods.at(-1)!.to + 1, to: calendar.today });
  const gapIndexes: number[] = [];
  const unusableIndexes: number[] = [];
  periods.forEach((period, index) => {
    const isInGap = gapDayCounts[index]! > MAX_GAP_SHARE * dayCounts[index]!;
    if (isInGap) gapIndexes.push(index);
    if (isInGap || isLeftOut(scope, period)) unusableIndexes.push(index);
  });
  const grouping = groupCodesByRange(column, periods);
  return { grouping, gaps, gapIndexes, unusableIndexes, dayCounts, hasStopped };
}

/** Null if the data does not cover the period of `lastCompleteDay`. */
export function computePeriodHistory(
  query: ChartQuery,
  scope: DateScope,
  { grain, lastCompleteDay, lastShownDay }: HistoryBounds,
): PeriodHistory | null {
  const periods = shareByFilters(query, 'history-periods', [scope, grain, lastCompleteDay], () =>
    listCoveredPeriods(scope, lastCompleteDay, { grain, maxCount: MAX_PERIOD_COUNTS[grain] }),
  );
  if (periods.length === 0) return null;

  const span = { from: periods[0]!.from, to: Math.max(periods.at(-1)!.to, lastShownDay) };
  const byDay = aggregateDays(query, scope, span);
  const { grouping, gaps, gapIndexes, unusableIndexes, dayCounts, hasStopped } = shareByFilters(
    query,
    'history-description',
    [periods, span.to],
    () => describePeriods(scope, periods, span, byDay.rowCounts),
  );

  const byPeriod = byDay.merge(grouping);
  const periodValues = readValues(byPeriod, query.metric, true);
  const values = allocateFloat64(periods.length);
  for (let index = 0; index < values.length; index++) values[index] = periodValues[index] ?? NaN;
  for (const index of unusableIndexes) values[index] = NaN;
  const sampleSizes = query.metric.isAdditive ? undefined : byPeriod.rowCounts;
  const { weekLength, yearLength } = getCycleLengths(scope.profile.cadence, grain);
  return {
    periods,
    gaps,
    valuesInGaps: new Map(gapIndexes.map((index) => [index, periodValues[index] ?? 0])),
    hasStopped,
    series: { values, dayCounts, sampleSizes, weekLength, yearLength },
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
