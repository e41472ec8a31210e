// An outage is a gap of the whole dataset that no holiday explains: its rows are missing, not zero.
import { addPeriods } from '@core/time/calendar';

import { memoizeOn } from '../memoize';
import type { Range } from '../ranges';
import type { DateContext } from './align-ranges';
import { countExpectedDays, DAYS_PER_WEEK } from './expected-days';
import { countGapDays, findGaps } from './gaps';

/** Three weeks and a weekend. */
const MAX_VACATION_DAYS = 23;
/** Easter moves by up to five weeks from year to year. */
const MAX_HOLIDAY_DRIFT_DAYS = 35;
/** A long weekend in one year does not explain a missing month in the next. */
const MIN_RECURRENCE_SHARE = 1 / 3;
/** A range with rows on no more than this share of its days lies in a gap but for its edge. */
const MAX_EDGE_SHARE = 0.1;
/** Fewer dates do not show that a few dated days in a month are unusual. */
const MIN_DENSE_DATE_COUNT = 90;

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

/** The gaps of the whole dataset, and those of them that are outages. */
export function getDatasetGaps({ profile, calendar }: DateContext): { gaps: Range[]; outages: Range[] } {
  return memoizeOn(profile, `gaps:${calendar.weekStart}:${calendar.fiscalYearStartMonth}`, () => {
    const { cadence, days, extent, lastDay } = profile;
    const dataRange = { from: extent.from, to: lastDay };
    const gaps = findGaps(cadence, days, dataRange, calendar);
    const hasFewDates = cadence.interval.unit === 'day' && days.length < MIN_DENSE_DATE_COUNT;
    return { gaps, outages: hasFewDates ? [] : gaps.filter((gap) => !isHoliday(gap, gaps, dataRange)) };
  });
}

/** Whether `range` touches an outage or lies in a holiday, so that it cannot stand against a whole one. */
export function lacksRows(context: DateContext, range: Range): boolean {
  const { cadence, days } = context.profile;
  const { gaps, outages } = getDatasetGaps(context);
  const gapDayCount = countGapDays(cadence, gaps, range);
  if (gapDayCount === 0) return false;
  const dayCount = countExpectedDays(cadence, range);
  const maxEdgeCount = days.length < MIN_DENSE_DATE_COUNT ? 0 : MAX_EDGE_SHARE * dayCount;
  return dayCount - gapDayCount <= maxEdgeCount || countGapDays(cadence, outages, range) > 0;
}
