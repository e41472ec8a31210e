import { addPeriods, type EpochDay, getPeriodStart, type Grain, type WeekStart } from '@core/time/calendar';
import { range as listIntegers, sum } from 'd3-array';

import { getEnclosingRange, intersectRanges, type Range } from '../ranges';

const MEAN_DAYS_PER_PERIOD = { day: 1, week: 7, month: 30.436875, quarter: 91.310625, year: 365.2425 };

/** `from` and `to` are the period's first and last charted day. */
export interface Period extends Range {
  start: EpochDay;
  isPartial: boolean;
}

/** The periods that hold a charted day, in date order, without materialising thousands of them. */
export interface PeriodSequence {
  length: number;
  slice: (start: number, end: number) => Period[];
}

function countIntegers(ranges: readonly Range[]): number {
  return sum(ranges, ({ from, to }) => to - from + 1);
}

export function createPeriodSequence(dayRanges: Range[], grain: Grain, weekStart: WeekStart): PeriodSequence {
  const origin = getPeriodStart(0, grain, weekStart);
  const getOrdinal = (day: EpochDay) =>
    Math.round((getPeriodStart(day, grain, weekStart) - origin) / MEAN_DAYS_PER_PERIOD[grain]);

  const ordinalRanges: Range[] = [];
  for (const days of dayRanges) {
    const from = Math.max(getOrdinal(days.from), (ordinalRanges.at(-1)?.to ?? -Infinity) + 1);
    const to = getOrdinal(days.to);
    if (from <= to) ordinalRanges.push({ from, to });
  }

  function createPeriod(ordinal: number): Period {
    const start = addPeriods(origin, grain, ordinal);
    const nextStart = addPeriods(origin, grain, ordinal + 1);
    const chartedDays = intersectRanges(dayRanges, [{ from: start, to: nextStart - 1 }]);
    const { from, to } = getEnclosingRange(chartedDays);
    return { from, to, start, isPartial: countIntegers(chartedDays) < nextStart - start };
  }

  function slice(start: number, end: number): Period[] {
    const ordinals: number[] = [];
    let offset = 0;
    for (const { from, to } of ordinalRanges) {
      ordinals.push(
        ...listIntegers(from + Math.max(start - offset, 0), Math.min(from + end - offset, to + 1)),
      );
      offset += to - from + 1;
    }
    return ordinals.map(createPeriod);
  }

  return { length: countIntegers(ordinalRanges), slice };
}
