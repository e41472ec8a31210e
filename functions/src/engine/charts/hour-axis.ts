import type { Timeline } from '@core/queries/results';
import {
  type EpochSecond,
  formatIsoDateTime,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  type TimeGrain,
} from '@core/time/date-time';
import { range } from 'd3-array';

import { findCodeRange, getSortedValues, groupByValue } from '../dictionary';
import { containsRange, getEnclosingRange, intersectRanges, type Range } from '../ranges';
import { countRows } from '../scans';
import { getHourColumn } from '../time-columns';
import { listDatedDays } from '../time/date-profile';
import { listPeriodStarts } from '../time/periods';
import type { Axis, GroupHeader } from './axis';
import type { ChartQuery } from './chart-query';
import { type DateScope, intersectAdmittedTimes } from './date-scope';
import { createPeriodAxis, selectPage } from './period-axis';
import { getTimeAxis } from './time-axis';

/** More than 50 years of hours. All later hours are listed to find a page. */
const MAX_PAGE_INDEX = 10_000;

function toSecondRange({ from, to }: Range): Range {
  return { from: from * SECONDS_PER_DAY, to: (to + 1) * SECONDS_PER_DAY - 1 };
}

function getHourRange(start: EpochSecond): Range {
  return { from: start, to: start + SECONDS_PER_HOUR - 1 };
}

function formatTimeRange({ from, to }: Range): Timeline['range'] {
  return { from: formatIsoDateTime(from), to: formatIsoDateTime(to) };
}

/** No grain is finer than the cadence, so weekly or monthly rows have no hours even if they have times. */
export function hasHourGrain({ column, profile }: DateScope): boolean {
  return column.seconds !== undefined && profile.cadence.interval.unit === 'day';
}

export function listOfferedGrains(scope: DateScope, { grains }: Timeline): TimeGrain[] {
  return hasHourGrain(scope) ? ['hour', ...grains] : grains;
}

/** From the first hour with any row to the last one up to today, whatever the filters. */
function getReachedHours({ column, profile }: DateScope): Range {
  const hourColumn = getHourColumn(column);
  const reachedDays = { from: profile.extent.from, to: profile.lastDay };
  const hours = getSortedValues(hourColumn).subarray(
    ...findCodeRange(hourColumn, toSecondRange(reachedDays)),
  );
  return { from: hours[0] ?? Infinity, to: hours.at(-1) ?? -Infinity };
}

/**
 * One page of the hours of the days that a chart by day would show. An hour is charted if it has selected rows,
 * or if the filters admit it and the data has reached it. `rowCounts` holds the selected rows by hour.
 */
export function createHourAxis(
  query: ChartQuery,
  scope: DateScope,
  rowCounts: Int32Array,
): Axis & { timeline?: Timeline } {
  const column = getHourColumn(scope.column);
  const dayRowCounts = countRows(query.selection, groupByValue(scope.column));
  const admittedTimes = intersectAdmittedTimes(query.predicates, scope.field);
  const reachedHours = getReachedHours(scope);
  const today = toSecondRange({ from: scope.calendar.today, to: scope.calendar.today });

  function isCharted(start: EpochSecond): boolean {
    const hour = getHourRange(start);
    if (reachedHours.from <= start && start <= reachedHours.to)
      return intersectRanges(admittedTimes, [hour]).length > 0;
    return rowCounts.subarray(...findCodeRange(column, hour)).some((rowCount) => rowCount > 0);
  }

  function listStarts(maxCount: number): EpochSecond[] {
    const starts: EpochSecond[] = [];
    for (const day of listPeriodStarts(scope, listDatedDays(scope.column, dayRowCounts), {
      grain: 'day',
      maxCount,
    })) {
      if (starts.length >= maxCount) break;
      const midnight = day * SECONDS_PER_DAY;
      starts.push(
        ...range(midnight, midnight + SECONDS_PER_DAY, SECONDS_PER_HOUR)
          .filter(isCharted)
          .reverse(),
      );
    }
    return starts;
  }

  function createHeader(hour: Range): GroupHeader {
    const label = formatIsoDateTime(hour.from);
    if (hour.from > today.to) return { label, partial: true, future: true };
    const isRunning = hour.from === reachedHours.to && hour.from >= today.from;
    return isRunning || !containsRange(admittedTimes, hour) ? { label, partial: true } : { label };
  }

  const rows = { column, rowCounts, chartedRanges: scope.chartedRanges.map(toSecondRange) };
  const { starts, hasEarlierPage } = selectPage(rows, Math.min(query.pageIndex, MAX_PAGE_INDEX), listStarts);
  const hours = starts.map(getHourRange);
  const { otherRange, ...axis } = createPeriodAxis(rows, hours, hours.map(createHeader));
  const dayTimeline = getTimeAxis(query, scope, dayRowCounts).timeline;
  if (!dayTimeline || hours.length === 0) return axis;
  const timeline: Timeline = {
    grain: 'hour',
    grains: listOfferedGrains(scope, dayTimeline),
    range: formatTimeRange(getEnclosingRange(hours)),
    ...(otherRange && { otherRange: formatTimeRange(otherRange) }),
    hasEarlierPage,
  };
  return { ...axis, timeline };
}
