// An outage is a gap of the whole dataset that no holiday explains: its rows are missing, not zero.
import { addPeriods, type Calendar } from '@core/time/calendar';

import { memoizeOn } from '../memoize';
import type { Range } from '../ranges';
import { type DateContext, MIN_DENSE_DATE_COUNT } from './align-ranges';
import type { DateProfile } from './date-profile';
import { DAYS_PER_WEEK } from './expected-days';
import { findGaps } from './gaps';

/** Three weeks and a weekend. */
const MAX_VACATION_DAYS = 23;
/** Easter moves by up to five weeks from year to year. */
const MAX_HOLIDAY_DRIFT_DAYS = 35;
/** A long weekend in one year does not explain a missing month in the next. */
const MIN_RECURRENCE_SHARE = 1 / 3;

function countDays({ from, to }: Range): number {
  return to - from + 1;
}

function hasOverlap(first: Range, second: Range): boolean {
  return first.from <= second.to && second.from <= first.to;
}

/** A holiday is under a week or recurs in an adjacent year. Without such a year, its length decides. */
function isHoliday(gap: Range, gaps: readonly Range[], dataRange: Range): boolean {
  const dayCount = countDays(gap);
  if (dayCount < DAYS_PER_WEEK) return true;
  const anniversaries = [-1, 1].map((offset) => ({
    from: addPeriods(gap.from, 'year', offset),
    to: addPeriods(gap.to, 'year', offset),
  }));
  const isRecurring = anniversaries.some(({ from, to }) => {
    const season = { from: from - MAX_HOLIDAY_DRIFT_DAYS, to: to + MAX_HOLIDAY_DRIFT_DAYS };
    return gaps.some(
      (other) =>
        other !== gap && hasOverlap(other, season) && countDays(other) >= MIN_RECURRENCE_SHARE * dayCount,
    );
  });
  const hasAdjacentYear = anniversaries.some(({ from, to }) => dataRange.from <= from && to <= dataRange.to);
  return isRecurring || (!hasAdjacentYear && dayCount <= MAX_VACATION_DAYS);
}

function findOutages({ cadence, days, extent, lastDay }: DateProfile, calendar: Calendar): Range[] {
  if (cadence.interval.unit === 'day' && days.length < MIN_DENSE_DATE_COUNT) return [];
  const dataRange = { from: extent.from, to: lastDay };
  const gaps = findGaps(cadence, days, dataRange, calendar);
  return gaps.filter((gap) => !isHoliday(gap, gaps, dataRange));
}

/** Whether rows are missing on some days of `range`, so that it cannot stand against a whole one. */
export function overlapsOutage({ profile, calendar }: DateContext, range: Range): boolean {
  const outages = memoizeOn(profile, `outages:${JSON.stringify(calendar)}`, () =>
    findOutages(profile, calendar),
  );
  return outages.some((outage) => hasOverlap(outage, range));
}
