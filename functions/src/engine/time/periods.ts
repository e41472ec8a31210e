import { type Calendar, type EpochDay, getPeriodEnd, getPeriodStart, type Grain } from '@core/time/calendar';
import { bisectRight, sum } from 'd3-array';

import { containsRange, getEnclosingRange, intersectRanges, type Range } from '../ranges';
import { type DateProfile, isCovered } from './date-profile';
import { countExpectedDays, getLatestExpectedDay } from './expected-days';

/** The days of one date field under some filters. All ranges are disjoint and ascending. */
export interface DayScope {
  profile: DateProfile;
  calendar: Calendar;
  /** The days that the filters admit. */
  filteredRanges: Range[];
  /** Present if a filter names a time: those of `filteredRanges` that it admits from midnight to midnight. */
  wholeDayRanges?: Range[];
  /** The filtered days that a chart covers. */
  chartedRanges: Range[];
}

/** `from` and `to` are the period's first and last filtered day, or charted day if it is incomplete. */
export interface Period extends Range {
  start: EpochDay;
  /** It has ended, the filters admit its expected days, and the data covers it. */
  isComplete: boolean;
}

export function getWholePeriod(day: EpochDay, grain: Grain, calendar: Calendar): Range {
  return { from: getPeriodStart(day, grain, calendar), to: getPeriodEnd(day, grain, calendar) };
}

/** Whether the filters admit every expected day of `range`. */
export function isAdmitted(
  { profile: { cadence }, filteredRanges, wholeDayRanges }: DayScope,
  range: Range,
): boolean {
  const admittedRanges = wholeDayRanges ?? filteredRanges;
  if (containsRange(admittedRanges, range)) return true;
  const parts = intersectRanges(admittedRanges, [range]);
  return sum(parts, (part) => countExpectedDays(cadence, part)) === countExpectedDays(cadence, range);
}

/** The period that begins on `start`, which must hold a charted day. */
export function describePeriod(scope: DayScope, start: EpochDay, grain: Grain): Period {
  const whole = getWholePeriod(start, grain, scope.calendar);
  const isComplete = isCovered(scope.profile, whole) && isAdmitted(scope, whole);
  const parts = intersectRanges(isComplete ? scope.filteredRanges : scope.chartedRanges, [whole]);
  const { from, to } = getEnclosingRange(parts);
  return { from, to, start, isComplete };
}

/**
 * The first days of the latest `maxCount` periods of a chart, latest first. A period is charted if it holds
 * one of the ascending `datedDays`, or an expected day that the data has reached.
 */
export function listPeriodStarts(
  { profile, calendar, chartedRanges }: DayScope,
  datedDays: Int32Array,
  { grain, maxCount }: { grain: Grain; maxCount: number },
): EpochDay[] {
  const starts: EpochDay[] = [];
  for (const range of chartedRanges.toReversed()) {
    while (starts.length < maxCount) {
      const limit = Math.min(range.to, (starts.at(-1) ?? Infinity) - 1);
      const expectedDay = getLatestExpectedDay(profile.cadence, Math.min(limit, profile.lastDay));
      const day =
        expectedDay === limit
          ? limit
          : Math.max(datedDays[bisectRight(datedDays, limit) - 1] ?? -Infinity, expectedDay);
      if (day < range.from) break;
      starts.push(getPeriodStart(day, grain, calendar));
    }
  }
  return starts;
}

/** Up to `maxCount` consecutive covered periods with an expected day, ending with the one that holds `lastDay`. */
export function listCoveredPeriods(
  { profile, calendar }: Pick<DayScope, 'profile' | 'calendar'>,
  lastDay: EpochDay,
  { grain, maxCount }: { grain: Grain; maxCount: number },
): Range[] {
  const periods: Range[] = [];
  for (let day = lastDay; periods.length < maxCount; day = periods.at(-1)!.from - 1) {
    const period = getWholePeriod(getLatestExpectedDay(profile.cadence, day), grain, calendar);
    if (!isCovered(profile, period)) break;
    periods.push(period);
  }
  return periods.reverse();
}
