import { formatIsoDate, type Grain, GRAINS } from '@core/time/calendar';
import { MAX_GROUPS } from '@core/common/limits';
import { OTHER_LABEL, type Timeline } from '@core/queries/results';

import { BLANK_CODE, groupCodesByRange } from '../dictionary';
import { mergeCounts } from '../kernels/accumulate';
import { getObjectId } from '../memoize';
import { formatDayRange, getEnclosingRange } from '../ranges';
import { shareScan } from '../selection';
import { clampPageIndex } from '../table-page';
import type { Axis, GroupHeader } from './axis';
import type { ChartQuery } from './chart-query';
import type { DateScope } from './date-scope';
import { createPeriodSequence, type Period } from './periods';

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

function selectPeriods(query: ChartQuery, scope: DateScope, rowCounts: Int32Array) {
  const { calendar, options, pageIndex: requestedIndex } = query;
  const getSequence = (grain: Grain) => createPeriodSequence(scope.chartedRanges, grain, calendar.weekStart);
  const grain =
    options.grain ?? GRAINS.find((candidate) => getSequence(candidate).length <= MAX_GROUPS) ?? 'year';
  const grains = GRAINS.filter(
    (candidate) => candidate === grain || getSequence(candidate).length >= MIN_PERIOD_COUNTS[candidate],
  );
  const sequence = getSequence(grain);
  const groupCount = sequence.length + Number(hasUnchartedRows(scope, rowCounts));
  const pageSize = groupCount > MAX_GROUPS ? MAX_GROUPS - 1 : MAX_GROUPS;
  const pageIndex = clampPageIndex(requestedIndex, sequence.length, pageSize);
  const end = sequence.length - pageIndex * pageSize;
  const periods = sequence.slice(Math.max(0, end - pageSize), end);
  return { periods, grain, grains, hasEarlierPage: end > pageSize };
}

function createPeriodHeader({ start, isPartial }: Period): GroupHeader {
  const label = formatIsoDate(start);
  return isPartial ? { label, partial: true } : { label };
}

function createTimeAxis(query: ChartQuery, scope: DateScope, rowCounts: Int32Array): TimeAxis {
  const { column } = scope;
  const { periods, ...paging } = selectPeriods(query, scope, rowCounts);
  const headers = periods.map(createPeriodHeader);
  const timeline: Timeline | null =
    periods.length > 0 ? { ...paging, range: formatDayRange(getEnclosingRange(periods)) } : null;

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
 * `rowCounts` holds the selected rows by day. Widgets that differ only in their measure share the axis.
 */
export function getTimeAxis(query: ChartQuery, scope: DateScope, rowCounts: Int32Array): TimeAxis {
  const key = `time-axis:${getObjectId(scope)}:${query.options.grain}:${query.pageIndex}`;
  return shareScan(query.selection, key, () => createTimeAxis(query, scope, rowCounts));
}
