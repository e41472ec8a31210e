import { type EpochDay, getMonthNumber, type Grain, isMonthStart } from '@core/time/calendar';

import type { Range } from '../ranges';
import { type AlignedRanges, cutToData, type DateContext } from './align-ranges';
import { countExpectedDays } from './expected-days';
import { isInMonths, shiftBoundary } from './period-shift';
import { getWholePeriod, type Period } from './periods';

/**
 * The base of each of `periods`, at the same distance from the start of its range. The two ranges may differ in
 * length, so a period has no base unless `previous` holds all of its counterpart.
 */
export function divideGivenRanges(
  context: DateContext,
  { current, previous }: AlignedRanges,
  periods: readonly Period[],
  grain: Grain,
): (Range | null)[] {
  const { cadence } = context.profile;
  const isByMonth = isInMonths({ unit: grain }) && isMonthStart(current.from) && isMonthStart(previous.from);
  const monthCount = getMonthNumber(current.from) - getMonthNumber(previous.from);
  const indexOffset = cadence.getIndex(current.from) - cadence.getIndex(previous.from);

  function mapBoundary(day: EpochDay): EpochDay {
    if (isByMonth) return shiftBoundary(day, { unit: 'month', count: monthCount });
    const counterpart = cadence.getDay(cadence.getIndex(day) - indexOffset);
    return Math.max(previous.from, getWholePeriod(counterpart, cadence.interval.unit, context.calendar).from);
  }

  return periods.map((period) => {
    const from = mapBoundary(period.from);
    const end = mapBoundary(cutToData(context, period).to + 1) - 1;
    const isWhole =
      end <= previous.to || countExpectedDays(cadence, { from: previous.to + 1, to: end }) === 0;
    const to = Math.min(end, previous.to);
    return isWhole && from <= to ? { from, to } : null;
  });
}
