import { addPeriods, type EpochDay, getDateParts, type Interval } from '@core/time/calendar';

export const YEAR_SHIFT: Interval = { unit: 'year', count: 1 };

export function isInMonths({ unit }: Pick<Interval, 'unit'>): boolean {
  return unit !== 'day' && unit !== 'week';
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
