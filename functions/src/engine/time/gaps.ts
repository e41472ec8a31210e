import type { Calendar } from '@core/time/calendar';
import { bisectLeft, bisectRight, sum } from 'd3-array';

import type { Range } from '../ranges';
import type { Cadence } from './cadence';
import { countExpectedDays } from './expected-days';
import { getWholePeriod } from './periods';

/** One or two days without rows are low values, not missing data. */
const MIN_GAP_DAY_COUNT = 3;
/** Where fewer of the other expected days than this are empty, any run of empty ones is a gap. */
const DENSE_EMPTY_SHARE = 0.05;
const SIGNIFICANCE_LEVEL = 0.005;
/** A period that loses more of its expected days to a gap has no usable value. */
export const MAX_GAP_SHARE = 0.1;

/** The runs of expected days in `range` without one of the ascending `datedDays` that are too long for chance. */
export function findGaps(cadence: Cadence, datedDays: Int32Array, range: Range, calendar: Calendar): Range[] {
  const runs: { firstIndex: number; length: number }[] = [];
  const days = datedDays.subarray(bisectLeft(datedDays, range.from), bisectRight(datedDays, range.to));
  for (let i = 0; i <= days.length; i++) {
    const day = i < days.length ? days[i]! : range.to + 1;
    const runStart = i > 0 ? days[i - 1]! + 1 : range.from;
    if (runStart === day) continue;
    const firstIndex = cadence.getIndex(runStart);
    const length = cadence.getIndex(day) - firstIndex;
    if (length > 0) runs.push({ firstIndex, length });
  }

  const { unit } = cadence.interval;
  const dayCount = countExpectedDays(cadence, range);
  const emptyDayCount = sum(runs, ({ length }) => length);
  const isGap = (length: number) => {
    const emptyShare = (emptyDayCount - length) / (dayCount - length);
    const isImprobable =
      emptyShare < DENSE_EMPTY_SHARE || dayCount * emptyShare ** length < SIGNIFICANCE_LEVEL;
    return isImprobable && (unit !== 'day' || length >= MIN_GAP_DAY_COUNT);
  };
  const getUnitAt = (index: number) => getWholePeriod(cadence.getDay(index), unit, calendar);
  return runs
    .filter(({ length }) => isGap(length))
    .map((run) => ({
      from: getUnitAt(run.firstIndex).from,
      to: getUnitAt(run.firstIndex + run.length - 1).to,
    }));
}

/** The expected days of `range` that lie in one of `gaps`. */
export function countGapDays(cadence: Cadence, gaps: readonly Range[], range: Range): number {
  let dayCount = 0;
  for (const gap of gaps) {
    const overlap = { from: Math.max(gap.from, range.from), to: Math.min(gap.to, range.to) };
    if (overlap.from <= overlap.to) dayCount += countExpectedDays(cadence, overlap);
  }
  return dayCount;
}
