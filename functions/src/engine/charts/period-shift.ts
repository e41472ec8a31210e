import {
  addPeriods,
  type EpochDay,
  getDateParts,
  getPeriodStart,
  type Grain,
  type WeekStart,
} from '@core/time/calendar';

import type { Range } from '../ranges';
import { createPeriodSequence } from './periods';

/** How far back a comparison looks. */
export interface Shift {
  unit: Grain;
  count: number;
}

export const YEAR_SHIFT: Shift = { unit: 'year', count: 1 };

function isInMonths({ unit }: Shift): boolean {
  return unit !== 'day' && unit !== 'week';
}

function isMonthStart(day: EpochDay): boolean {
  return getDateParts(day).dayOfMonth === 1;
}

/** A range from the 1st moves back by whole months, unless it is one day or whole weeks; any other by its length. */
export function inferShift({ from, to }: Range, weekStart: WeekStart): Shift {
  const dayCount = to - from + 1;
  const isWholeWeeks = dayCount % 7 === 0 && getPeriodStart(from, 'week', weekStart) === from;
  const isMonthly = isMonthStart(from) && (isMonthStart(to + 1) || (dayCount > 1 && !isWholeWeeks));
  if (!isMonthly) return { unit: 'day', count: dayCount };
  return { unit: 'month', count: createPeriodSequence([{ from, to }], 'month', weekStart).length };
}

/** A whole last month maps to a whole month, so that all of June stands against all of May. */
export function shiftRange({ from, to }: Range, shift: Shift): Range {
  const shiftDay = (day: EpochDay) => addPeriods(day, shift.unit, -shift.count);
  const endsWithWholeMonth = isMonthStart(to + 1) && from <= addPeriods(to + 1, 'month', -1);
  return { from: shiftDay(from), to: endsWithWholeMonth ? shiftDay(to + 1) - 1 : shiftDay(to) };
}

/** Weekly periods move by the nearest number of whole weeks, so each keeps its length and weekdays. */
export function alignShift(shift: Shift, grain: Grain, anchor: EpochDay): Shift {
  if (grain !== 'week' || !isInMonths(shift)) return shift;
  return { unit: 'week', count: Math.round((anchor - addPeriods(anchor, shift.unit, -shift.count)) / 7) };
}

/** The days that `period` is compared with, or null for a day that the earlier month lacks. */
export function shiftPeriod(period: Range, grain: Grain, shift: Shift): Range | null {
  if (grain !== 'day' || !isInMonths(shift)) return shiftRange(period, shift);
  const day = addPeriods(period.from, shift.unit, -shift.count);
  return getDateParts(day).dayOfMonth === getDateParts(period.from).dayOfMonth
    ? { from: day, to: day }
    : null;
}
