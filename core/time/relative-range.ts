import { z } from 'zod';

import {
  addPeriods,
  type Calendar,
  type DateRange,
  formatIsoDate,
  getPeriodEnd,
  getPeriodStart,
  intervalSchema,
} from './calendar';

/**
 * `count` consecutive periods. Last 7 days is `{day, 7, today}`, year to date `{year, 1, today}`,
 * this month `{month, 1, current-period}` and the last 13 whole weeks `{week, 13, previous-period}`.
 */
export const relativeRangeSchema = intervalSchema.extend({
  end: z.enum(['today', 'current-period', 'previous-period']).default('today'),
});
export type RelativeRange = z.infer<typeof relativeRangeSchema>;

export function resolveRelativeRange({ unit, count, end }: RelativeRange, calendar: Calendar): DateRange {
  const currentPeriod = getPeriodStart(calendar.today, unit, calendar);
  const lastPeriod = end === 'previous-period' ? addPeriods(currentPeriod, unit, -1) : currentPeriod;
  const lastDay = end === 'today' ? calendar.today : getPeriodEnd(lastPeriod, unit, calendar);
  return { from: formatIsoDate(addPeriods(lastPeriod, unit, 1 - count)), to: formatIsoDate(lastDay) };
}
