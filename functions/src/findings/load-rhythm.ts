import type { OverdueLoad } from '@core/findings/findings';
import { type EpochDay, MS_PER_DAY } from '@core/time/calendar';
import { max, median, pairs, sort } from 'd3-array';

import { detectCadence } from '../engine/time/cadence';
import { countExpectedDays } from '../engine/time/expected-days';

/** The days with a load that make a rhythm. It takes two weeks to see that weekends have none. */
const MIN_LOAD_DAY_COUNTS = { daily: 10, periodic: 3 };
/** A load may be late by `days`, plus `intervalShare` of the time between two loads. */
const GRACE = { days: 0.05, intervalShare: 0.12 };
/** Loads that are missing for both this many days and this many intervals have been given up. */
const MAX_ABSENCE = { days: 45, intervalCount: 3 };

/** How far the time of day varies from one load to the next, in days. */
function getTimeVariation(loadTimes: readonly number[]): number {
  const intervals = pairs(loadTimes, (earlier, later) => (later - earlier) / MS_PER_DAY);
  return max(intervals, (interval) => Math.abs(interval - Math.round(interval))) ?? 0;
}

/** When the next load is overdue. Null unless the ascending `loadTimes`, in epoch milliseconds, have a rhythm. */
export function predictNextLoad(
  loadTimes: readonly number[],
  toZonedDay: (epochMs: number) => EpochDay,
): { overdueAt: number; usualDayCount: number } | null {
  const days = [...new Set(loadTimes.map((time) => toZonedDay(time)))];
  if (days.length < MIN_LOAD_DAY_COUNTS.periodic) return null;
  const cadence = detectCadence(days);
  if (cadence.interval.unit === 'day' && days.length < MIN_LOAD_DAY_COUNTS.daily) return null;

  // The longest gap may have been an outage. Twice the next one leaves room for loads without a fixed rhythm.
  const gaps = pairs(days, (earlier, later) =>
    countExpectedDays(cadence, { from: earlier + 1, to: later - 1 }),
  );
  const toleratedGap = 2 * sort(gaps).at(-2)!;
  const [lastDay, lastLoadAt] = [days.at(-1)!, loadTimes.at(-1)!];
  const dueDay = cadence.getDay(cadence.getIndex(lastDay + 1) + toleratedGap);
  const usualDayCount = Math.round(median(pairs(days, (earlier, later) => later - earlier))!);
  const graceDays = GRACE.days + GRACE.intervalShare * usualDayCount + getTimeVariation(loadTimes);
  return { overdueAt: lastLoadAt + Math.round((dueDay - lastDay + graceDays) * MS_PER_DAY), usualDayCount };
}

/** Null unless the ascending `loadTimes`, in epoch milliseconds, have a rhythm by which the next load is late. */
export function detectOverdueLoad(
  loadTimes: readonly number[],
  nowMs: number,
  toZonedDay: (epochMs: number) => EpochDay,
): OverdueLoad | null {
  const prediction = predictNextLoad(loadTimes, toZonedDay);
  if (!prediction || nowMs <= prediction.overdueAt) return null;
  const { usualDayCount } = prediction;
  const lastLoadAt = loadTimes.at(-1)!;
  const elapsedDays = (nowMs - lastLoadAt) / MS_PER_DAY;
  const isAbandoned = elapsedDays > Math.max(MAX_ABSENCE.days, MAX_ABSENCE.intervalCount * usualDayCount);
  if (isAbandoned) return null;
  return { lastLoadAt, elapsedDayCount: toZonedDay(nowMs) - toZonedDay(lastLoadAt), usualDayCount };
}
