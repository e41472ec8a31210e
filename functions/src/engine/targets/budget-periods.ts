import {
  addPeriods,
  type Calendar,
  type EpochDay,
  type Grain,
  type Interval,
  isMonthStart,
} from '@core/time/calendar';

import { FIRST_VALUE_CODE } from '../dictionary';
import type { Range } from '../ranges';
import type { DateColumn } from '../table';
import { detectCadence } from '../time/cadence';
import { getLatestExpectedDay } from '../time/expected-days';
import { getWholePeriod } from '../time/periods';

/** Fewer dates may all fall on the first of a month by chance. */
const MIN_MONTHLY_DATE_COUNT = 3;

function isMonthEnd(day: EpochDay): boolean {
  return isMonthStart(day + 1);
}

/** The length of time that one budget row covers. `days` are distinct, ascending and not empty. */
function detectInterval(days: readonly EpochDay[]): Interval {
  if (days.length === 1 && (isMonthStart(days[0]!) || isMonthEnd(days[0]!)))
    return { unit: 'month', count: 1 };
  const { unit, count } = detectCadence(days).interval;
  // Budgets come by fortnight and half-year, whereas January and March only lack February.
  return { unit, count: unit === 'week' || (unit === 'quarter' && count === 2) ? count : 1 };
}

/** A quarter or year starts in its date's month, or ends on it, so that a fiscal one needs no setting. */
function getCoveredDays(day: EpochDay, { unit, count }: Interval, calendar: Calendar): Range {
  const isInMonths = unit !== 'day' && unit !== 'week';
  if (isInMonths && isMonthEnd(day)) return { from: addPeriods(day + 1, unit, -count), to: day };
  const { from } = getWholePeriod(day, isInMonths ? 'month' : unit, calendar);
  return { from, to: addPeriods(from, unit, count) - 1 };
}

/** The days that each date of a budget stands for, by code. Null for the blank. */
export function listBudgetPeriods(
  column: DateColumn,
  period: Grain | undefined,
  calendar: Calendar,
): (Range | null)[] {
  const days = [...column.days.subarray(FIRST_VALUE_CODE)];
  if (days.length === 0) return [null];
  const interval = period ? { unit: period, count: 1 } : detectInterval(days);
  return [null, ...days.map((day) => getCoveredDays(day, interval, calendar))];
}

/**
 * Returns the date under which the actuals record a day. A monthly ledger dates all of May on its first or last
 * day, so May's budget must pass or fail a date filter together with that day.
 */
export function createDateMapper(actualDates: DateColumn): (day: EpochDay) => EpochDay {
  const days = actualDates.days.subarray(FIRST_VALUE_CODE);
  const areStarts = days.every(isMonthStart);
  if (days.length < MIN_MONTHLY_DATE_COUNT || !(areStarts || days.every(isMonthEnd))) return (day) => day;
  const cadence = detectCadence([...days]);
  return (day) => (areStarts ? getLatestExpectedDay(cadence, day) : cadence.getDay(cadence.getIndex(day)));
}
