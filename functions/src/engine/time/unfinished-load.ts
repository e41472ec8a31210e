import { type EpochDay, getPeriodEnd, getPeriodStart, ISO_CALENDAR } from '@core/time/calendar';
import { bisectLeft, bisectRight, max } from 'd3-array';

import { findCodeRange } from '../dictionary';
import type { Range } from '../ranges';
import type { DateColumn } from '../table';
import type { DateProfile } from './date-profile';
import { DAYS_PER_WEEK } from './expected-days';

/** A plan has rows on at least this fraction of as many days as the data before it. */
const MIN_PLAN_DENSITY = 0.5;

/** The share of the days of `range` that are among the ascending `days`. */
function getDensity(days: Int32Array, { from, to }: Range): number {
  return from <= to ? (bisectRight(days, to) - bisectLeft(days, from)) / (to - from + 1) : 0;
}

/**
 * Whether a load on `loadDay` brought only part of that day, or of that unit of a coarser cadence. A plan, which
 * runs on at full strength, is whole, and so is a figure that is dated at the end of its unit. `rowCounts` is by code.
 */
export function isLoadedPartially(
  { cadence, days, extent, lastDay }: DateProfile,
  { column, rowCounts }: { column: DateColumn; rowCounts: Int32Array },
  loadDay: EpochDay,
): boolean {
  const { unit } = cadence.interval;
  if (unit !== 'day') {
    const from = getPeriodStart(lastDay, unit, ISO_CALENDAR);
    const to = getPeriodEnd(lastDay, unit, ISO_CALENDAR);
    return from <= loadDay && loadDay <= to && (lastDay < (from + to) / 2 || loadDay < lastDay);
  }
  if (lastDay < loadDay) return false;
  const earlierDensity = getDensity(days, { from: extent.from, to: loadDay - 1 });
  const getMaxRowCount = (range: Range) => max(rowCounts.subarray(...findCodeRange(column, range))) ?? 0;
  return (
    getDensity(days, { from: loadDay, to: lastDay }) < MIN_PLAN_DENSITY * earlierDensity ||
    getMaxRowCount({ from: loadDay, to: Infinity }) <
      getMaxRowCount({ from: loadDay - DAYS_PER_WEEK, to: loadDay - 1 })
  );
}
