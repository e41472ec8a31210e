import { addPeriods, type Calendar, type EpochDay, getDateParts, getPeriodStart } from '@core/time/calendar';

import type { Range } from '../ranges';
import { DAYS_PER_WEEK, type Interval } from './expected-days';

export const YEAR_SHIFT: Interval = { unit: 'year', count: 1 };

export function isInMonths({ unit }: Pick<Interval, 'unit'>): boolean {
  return unit !== 'day' && unit !== 'week';
}

export function isMonthStart(day: EpochDay): boolean {
  return getDateParts(day).dayOfMonth === 1;
}

export function getMonthNumber(day: EpochDay): number {
  const { year, month } = getDateParts(day);
  return year * 12 + month - 1;
}

/** A range from the 1st moves back by whole months, unless it is one day or whole weeks; any other by its length. */
export function inferShift({ from, to }: Range, { weekStart }: Calendar): Interval {
  const dayCount = to - from + 1;
  const isWholeWeeks = dayCount % DAYS_PER_WEEK === 0 && getPeriodStart(from, 'week', weekStart) === from;
  const isMonthly = isMonthStart(from) && (isMonthStart(to + 1) || (dayCount > 1 && !isWholeWeeks));
  if (!isMonthly) return { unit: 'day', count: dayCount };
  return { unit: 'month', count: getMonthNumber(to) - getMonthNumber(from) + 1 };
}

/** A day that the earlier month lacks becomes that month's last day. */
export function shiftDay(day: EpochDay, { unit, count }: Interval): EpochDay {
  return addPeriods(day, unit, -count);
}

/**
 * Moves the boundary before `day` back by `shift`. Adjacent ranges stay adjacent, so 28 February takes in a
 * leap day, and a day that the earlier month lacks is left with an empty range.
 */
export function shiftBoundary(day: EpochDay, shift: Interval): EpochDay {
  const shifted = shiftDay(day, shift);
  const isLacking = isInMonths(shift) && getDateParts(shifted).dayOfMonth !== getDateParts(day).dayOfMonth;
  return isLacking ? shifted + 1 : shifted;
}
