import { type DateRange, getPeriodEnd, getPeriodStart, type Grain, parseIsoDate } from '@core/time/calendar';

/** Periods that have a name of their own, such as "March 2026". None depends on the week start. */
const NAMED_GRAINS = ['month', 'quarter', 'year'] as const;

/** The grain of the month, quarter or year that `range` covers exactly, if there is one. */
export function findWholePeriodGrain(range: DateRange): Grain | undefined {
  const from = parseIsoDate(range.from);
  const to = parseIsoDate(range.to);
  return NAMED_GRAINS.find(
    (grain) => getPeriodStart(from, grain, 'monday') === from && getPeriodEnd(from, grain, 'monday') === to,
  );
}
