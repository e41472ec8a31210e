// An outage is a gap of the whole dataset that no holiday explains: its rows are missing, not zero.
import { addPeriods, getPeriodStart, ISO_CALENDAR } from '@core/time/calendar';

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
/** Among fewer dates, an outage needs this many for each of its days. */
const MIN_DATES_PER_OUTAGE_DAY = 2;

function countDays({ from, to }: Range): number {
  return to - from + 1;
}

function hasOverlap(first: Range, second: Range): boolean {
  return first.from <= second.to && second.from <= first.to;
}

/** Whether the range holds a day from 25 December to 1 January. */
function overlapsChristmasWeek({ from, to }: Range): boolean {
  return from <= getPeriodStart(to + DAYS_PER_WEEK, 'year', ISO_CALENDAR);
}

/** A holiday is under a week or recurs in an adjacent year. Without such a year, only a Christmas closure is one. */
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
  return isRecurring || (!hasAdjacentYear && dayCount <= MAX_VACATION_DAYS && overlapsChristmasWeek(gap));
}

/** The gaps of the whole dataset, and those of them that are outages. */
export function getDatasetGaps({ profile, calendar }: DateContext): { gaps: Range[]; outages: Range[] } {
  const datasetProfile = profile.unfiltered ?? profile;
  return memoizeOn(datasetProfile, `gaps:${calendar.weekStart}:${calendar.fiscalYearStartMonth}`, () => {
    const { cadence, days, extent, lastDay } = datasetProfile;
    const dataRange = { from: extent.from, to: lastDay };
    const gaps = findGaps(cadence, days, dataRange, calendar);
    const hasEnoughDates = (gap: Range) =>
      cadence.interval.unit !== 'day' ||
      days.length >= Math.min(MIN_DENSE_DATE_COUNT, MIN_DATES_PER_OUTAGE_DAY * countDays(gap));
    return { gaps, outages: gaps.filter((gap) => hasEnoughDates(gap) && !isHoliday(gap, gaps, dataRange)) };
  });
}

/** Whether `range` touches an outage or lies in a holiday, so that it cannot stand against a whole one. */
export function lacksRows(context: DateContext, range: Range): boolean {
  const { cadence, days } = context.profile.unfiltered ?? context.profile;
  const { gaps, outages } = getDatasetGaps(context);
  const gapDayCount = countGapDays(cadence, gaps, range);
  if (gapDayCount === 0) return false;
  const dayCount = countExpectedDays(cadence, range);
  const maxEdgeCount = days.length < MIN_DENSE_DATE_COUNT ? 0 : MAX_EDGE_SHARE * dayCount;
  return dayCount - gapDayCount <= maxEdgeCount || countGapDays(cadence, outages, range) > 0;
}
