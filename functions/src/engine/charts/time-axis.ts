import { MAX_GROUPS } from '@core/common/limits';
import { OTHER_LABEL, type Timeline } from '@core/queries/results';
import { type EpochDay, formatIsoDate, type Grain, GRAINS } from '@core/time/calendar';

import { BLANK_CODE, groupCodesByRange } from '../dictionary';
import { mergeCounts } from '../kernels/accumulate';
import { getObjectId } from '../memoize';
import { formatDayRange, getEnclosingRange } from '../ranges';
import { shareScan } from '../selection';
import { clampPageIndex } from '../table-page';
import { listDatedDays } from '../time/date-profile';
import { DAYS_PER_WEEK } from '../time/expected-days';
import { describePeriod, listPeriodStarts, type Period } from '../time/periods';
import type { Axis, GroupHeader } from './axis';
import type { ChartQuery } from './chart-query';
import type { DateScope } from './date-scope';

/** How many periods a span needs before the tile offers the grain. */
const MIN_PERIOD_COUNTS: Record<Grain, number> = { day: 0, week: 0, month: 0, quarter: 5, year: 3 };

export interface TimeAxis extends Axis {
  periods: Period[];
  /** Null if there are no periods. */
  timeline: Timeline | null;
}

/** Whether any selected row is undated or on a stray date. */
function hasUnchartedRows({ column, chartedRanges }: DateScope, rowCounts: Int32Array): boolean {
  return mergeCounts(rowCounts, groupCodesByRange(column, chartedRanges))[chartedRanges.length]! > 0;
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

function selectPeriods(query: ChartQuery, scope: DateScope, rowCounts: Int32Array) {
  const datedDays = listDatedDays(scope.column, rowCounts);
  const { grain, grains } = chooseGrains(scope, datedDays, query.options.grain);
  const starts = listPeriodStarts(scope, datedDays, {
    grain,
    maxCount: (query.pageIndex + 1) * MAX_GROUPS + 1,
  });
  const groupCount = starts.length + Number(hasUnchartedRows(scope, rowCounts));
  const pageSize = groupCount > MAX_GROUPS ? MAX_GROUPS - 1 : MAX_GROUPS;
  const offset = pageSize * clampPageIndex(query.pageIndex, starts.length, pageSize);
  const periods = starts
    .slice(offset, offset + pageSize)
    .reverse()
    .map((start) => describePeriod(scope, start, grain));
  return { periods, grain, grains, hasEarlierPage: starts.length > offset + pageSize };
}

function createPeriodHeader({ start, from, isComplete }: Period, today: EpochDay): GroupHeader {
  const label = formatIsoDate(start);
  if (from > today) return { label, partial: true, future: true };
  return isComplete ? { label } : { label, partial: true };
}

function createTimeAxis(query: ChartQuery, scope: DateScope, rowCounts: Int32Array): TimeAxis {
  const { column, profile, calendar } = scope;
  const { periods, ...paging } = selectPeriods(query, scope, rowCounts);
  const headers = periods.map((period) => createPeriodHeader(period, calendar.today));
  const timeline: Timeline | null =
    periods.length > 0 ? { ...paging, range: formatDayRange(getEnclosingRange(periods)) } : null;
  const { weekdayCount } = profile.cadence;
  if (timeline && weekdayCount < DAYS_PER_WEEK) timeline.weekdayCount = weekdayCount;

  const { codes } = groupCodesByRange(column, periods);
  const otherDays = column.days.filter(
    (_day, code) => code !== BLANK_CODE && codes[code] === periods.length && rowCounts[code]! > 0,
  );
  if (otherDays.length > 0) headers.push({ label: OTHER_LABEL, other: true });
  const hasBlanks = rowCounts[BLANK_CODE]! > 0;
  const areBlanksInOther = hasBlanks && headers.length === MAX_GROUPS;
  if (!areBlanksInOther) {
    codes[BLANK_CODE] = headers.length;
    if (hasBlanks) headers.push({ label: null });
    if (timeline && otherDays.length > 0) {
      timeline.otherRange = formatDayRange({ from: otherDays[0]!, to: otherDays.at(-1)! });
    }
  }

  // A running total opens with all earlier rows, so a period has the same value on every page.
  const runningRanges = periods.map(({ from, to }, index) => ({ from: index === 0 ? -Infinity : from, to }));
  return {
    headers,
    groups: { codes, groupCount: headers.length + 1 },
    runningGroups: groupCodesByRange(column, runningRanges),
    isContinuous: true,
    periods,
    timeline,
  };
}

/**
 * One page of periods in date order, then Other for the rows on all other days, then the blanks.
 * `rowCounts` holds the selected rows by day. Queries that differ only in their metric share the axis.
 */
export function getTimeAxis(query: ChartQuery, scope: DateScope, rowCounts: Int32Array): TimeAxis {
  const key = `time-axis:${getObjectId(scope)}:${query.options.grain}:${query.pageIndex}`;
  return shareScan(query.selection, key, () => createTimeAxis(query, scope, rowCounts));
}
