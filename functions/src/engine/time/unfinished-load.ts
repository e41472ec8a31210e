import {
  type Calendar,
  type CalendarRules,
  type EpochDay,
  getPeriodEnd,
  getPeriodStart,
  ISO_CALENDAR,
} from '@core/time/calendar';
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

/** The day of the last rows, or their unit of a coarser cadence. Null if it had ended before `loadDay`. */
function findUnsettledUnit(
  { cadence, lastDay }: DateProfile,
  rules: CalendarRules,
  loadDay: EpochDay,
): Range | null {
  const { unit } = cadence.interval;
  const to = getPeriodEnd(lastDay, unit, rules);
  return loadDay <= to ? { from: getPeriodStart(lastDay, unit, rules), to } : null;
}

/**
 * The first day that may still lack rows, or Infinity. It is for alerts and findings, where a false alarm costs more
 * than a late one, so unlike `isLoadedPartially` it trusts no row count.
 */
export function getFirstUnsettledDay(profile: DateProfile, calendar: Calendar): number {
  return findUnsettledUnit(profile, calendar, calendar.loadDay ?? calendar.today)?.from ?? Infinity;
}

/**
 * Whether a load on `loadDay` brought only part of that day, or of that unit of a coarser cadence. A plan, which
 * runs on at full strength, is whole, and so is a figure that is dated at the end of its unit. `rowCounts` is by code.
 */
export function isLoadedPartially(
  profile: DateProfile,
  { column, rowCounts }: { column: DateColumn; rowCounts: Int32Array },
  loadDay: EpochDay,
): boolean {
  const { cadence, days, extent, lastDay } = profile;
  const unsettled = findUnsettledUnit(profile, ISO_CALENDAR, loadDay);
  if (!unsettled) return false;
  if (cadence.interval.unit !== 'day') {
    const { from, to } = unsettled;
    return from <= loadDay && (lastDay < (from + to) / 2 || loadDay < lastDay);
  }
  const earlierDensity = getDensity(days, { from: extent.from, to: loadDay - 1 });
  const getMaxRowCount = (range: Range) => max(rowCounts.subarray(...findCodeRange(column, range))) ?? 0;
  return (
    getDensity(days, { from: loadDay, to: lastDay }) < MIN_PLAN_DENSITY * earlierDensity ||
    getMaxRowCount({ from: loadDay, to: Infinity }) <
      getMaxRowCount({ from: loadDay - DAYS_PER_WEEK, to: loadDay - 1 })
  );
}
