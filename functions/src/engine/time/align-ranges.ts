// Which days stand against which. Complete months compare whole; all else compares equal numbers of expected days.
import { type EpochDay, type Interval, isMonthStart } from '@core/time/calendar';

import type { Range } from '../ranges';
import { isCovered } from './date-profile';
import { countExpectedDays } from './expected-days';
import { lacksRows } from './outages';
import { isInMonths, shiftDay } from './period-shift';
import { type DayScope, getWholePeriod } from './periods';

export type DateContext = Pick<DayScope, 'profile' | 'calendar'>;

export interface AlignedRanges {
  current: Range;
  previous: Range;
}

/** The last day that the rows dated `day` stand for: monthly rows stand for their whole month. */
function getRepresentedEnd({ profile: { cadence }, calendar }: DateContext, day: EpochDay): EpochDay {
  return isInMonths(cadence.interval) ? getWholePeriod(day, cadence.interval.unit, calendar).to : day;
}

/** Whether all rows of `range` have arrived. Within a gap of the whole dataset they have not, and its sum is no 0. */
export function isComparable(context: DateContext, range: Range): boolean {
  return isCovered(context.profile, range) && !lacksRows(context, range);
}

/** Ends an unfinished `range` with the data, and before today. The result is empty if the data does not reach it. */
export function cutToData(context: DateContext, range: Range): Range {
  const { coverage, lastDay } = context.profile;
  if (range.to <= coverage.to) return range;
  return { from: range.from, to: Math.min(coverage.to, getRepresentedEnd(context, lastDay)) };
}

/** Cuts the range with more expected days to as many as the other has. Null if either has none. */
function equalizeRanges(context: DateContext, { current, previous }: AlignedRanges): AlignedRanges | null {
  const { cadence } = context.profile;
  const dayCount = Math.min(countExpectedDays(cadence, current), countExpectedDays(cadence, previous));
  const cutRange = ({ from, to }: Range) => {
    const lastDay = cadence.getDay(cadence.getIndex(from) + dayCount - 1);
    return { from, to: Math.min(to, getRepresentedEnd(context, lastDay)) };
  };
  if (dayCount === 0) return null;
  return {
    current: countExpectedDays(cadence, current) > dayCount ? cutRange(current) : current,
    previous: cutRange(previous),
  };
}

export function isWholeMonths({ from, to }: Range): boolean {
  return isMonthStart(from) && isMonthStart(to + 1);
}

/**
 * The part of `range` that has data, and its counterpart `shift` earlier, which the data may not cover. The
 * counterpart ends before `limit`. Null if either has no expected day.
 */
export function alignWithEarlier(
  context: DateContext,
  range: Range,
  shift: Interval,
  limit: EpochDay = range.from,
): AlignedRanges | null {
  const { cadence } = context.profile;
  const current = cutToData(context, range);
  const dayCount = countExpectedDays(cadence, current);
  if (dayCount === 0) return null;

  const shifted = { from: shiftDay(current.from, shift), to: shiftDay(current.to, shift) };
  if (!isInMonths(shift)) {
    if (shifted.to < limit && countExpectedDays(cadence, shifted) === dayCount) {
      return { current, previous: shifted };
    }
    // It reaches further back where it must, so that a Monday stands against the Friday.
    const from = Math.min(shifted.from, cadence.getDay(cadence.getIndex(limit) - dayCount));
    return equalizeRanges(context, { current, previous: { from, to: limit - 1 } });
  }

  const shiftedMonths = { from: shifted.from, to: getWholePeriod(shifted.to, 'month', context.calendar).to };
  if (isWholeMonths(current)) {
    return countExpectedDays(cadence, shiftedMonths) > 0 ? { current, previous: shiftedMonths } : null;
  }
  if (countExpectedDays(cadence, shifted) === dayCount) return { current, previous: shifted };
  return equalizeRanges(context, { current, previous: shiftedMonths });
}

/** Two given ranges as they are if the data covers both, and otherwise cut alike. Null if that is impossible. */
export function alignGivenRanges(
  context: DateContext,
  ranges: AlignedRanges,
  mustCut = false,
): AlignedRanges | null {
  const areCovered = ({ current, previous }: AlignedRanges) =>
    isComparable(context, current) && isComparable(context, previous);
  if (areCovered(ranges) && !mustCut) return ranges;
  const cutRanges = equalizeRanges(context, {
    current: cutToData(context, ranges.current),
    previous: cutToData(context, ranges.previous),
  });
  return cutRanges && areCovered(cutRanges) ? cutRanges : null;
}
