import { addPeriods, type EpochDay, type Grain, type Interval } from '@core/time/calendar';
import { bisectLeft } from 'd3-array';

import type { Range } from '../ranges';

export const DAYS_PER_WEEK = 7;

export const MEAN_DAYS_PER_PERIOD: Record<Grain, number> = {
  day: 1,
  week: DAYS_PER_WEEK,
  month: 30.436875,
  quarter: 91.310625,
  year: 365.2425,
};

/** Numbers the days on which a cadence expects rows. The sequence has no first and no last day. */
export interface ExpectedDays {
  /** The index of the first expected day on or after `day`. */
  getIndex: (day: EpochDay) => number;
  getDay: (index: number) => EpochDay;
}

export function getMeanDayCount({ unit, count }: Interval): number {
  return count * MEAN_DAYS_PER_PERIOD[unit];
}

/** From 0, a Thursday like the epoch, to 6. */
export function getWeekday(day: EpochDay): number {
  return day - DAYS_PER_WEEK * Math.floor(day / DAYS_PER_WEEK);
}

/** `weekdays` are ascending results of `getWeekday`. */
export function expectWeekdays(weekdays: readonly number[]): ExpectedDays {
  const earlierCounts = Array.from({ length: DAYS_PER_WEEK }, (_unused, weekday) =>
    bisectLeft(weekdays, weekday),
  );
  return {
    getIndex: (day) =>
      Math.floor(day / DAYS_PER_WEEK) * weekdays.length + (earlierCounts[getWeekday(day)] ?? 0),
    getDay: (index) => {
      const week = Math.floor(index / weekdays.length);
      return week * DAYS_PER_WEEK + weekdays[index - week * weekdays.length]!;
    },
  };
}

/** Expects the ascending `days`, and one day per `interval` before and after them. */
export function expectPeriodicDays(days: readonly EpochDay[], interval: Interval): ExpectedDays {
  const lastIndex = days.length - 1;

  function getDay(index: number): EpochDay {
    const nearestIndex = Math.min(Math.max(index, 0), lastIndex);
    return (
      days[index] ?? addPeriods(days[nearestIndex]!, interval.unit, (index - nearestIndex) * interval.count)
    );
  }

  function getIndex(day: EpochDay): number {
    if (days[0]! <= day && day <= days[lastIndex]!) return bisectLeft(days, day);
    const nearestIndex = day < days[0]! ? 0 : lastIndex;
    let index = nearestIndex + Math.floor((day - days[nearestIndex]!) / getMeanDayCount(interval)) - 1;
    while (getDay(index) < day) index++;
    return index;
  }

  return { getIndex, getDay };
}

export function countExpectedDays({ getIndex }: ExpectedDays, { from, to }: Range): number {
  return Math.max(0, getIndex(to + 1) - getIndex(from));
}

/** The last expected day on or before `day`. */
export function getLatestExpectedDay({ getIndex, getDay }: ExpectedDays, day: EpochDay): EpochDay {
  return getDay(getIndex(day + 1) - 1);
}

export function isExpectedDay(expectedDays: ExpectedDays, day: EpochDay): boolean {
  return getLatestExpectedDay(expectedDays, day) === day;
}
