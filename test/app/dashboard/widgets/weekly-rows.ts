import { addPeriods, formatIsoDate, parseIsoDate } from '@core/time/calendar';
import { createDailyRows } from '@test/engine/support/run-widget';

/** Daily rows from Monday 5 January that add up to each of `weeklyTotals`. */
export function createWeeklyRows(weeklyTotals) {
  return weeklyTotals.flatMap((total, index) =>
    createDailyRows(formatIsoDate(addPeriods(parseIsoDate('2026-01-05'), 'week', index)), 7, total / 7),
  );
}

export const RISING_ROWS = createWeeklyRows([700, 770, 840, 910, 980, 1050, 1120, 1190]);
