import {
  addPeriods,
  type EpochDay,
  getDateParts,
  getMonthNumber,
  type Grain,
  GRAINS,
  type Interval,
  isMonthStart,
} from '@core/time/calendar';
import { mean, medianIndex, pairs, range, sum } from 'd3-array';

import {
  countExpectedDays,
  DAYS_PER_WEEK,
  type ExpectedDays,
  expectPeriodicDays,
  expectWeekdays,
  getMeanDayCount,
  getWeekday,
  isExpectedDay,
  MEAN_DAYS_PER_PERIOD,
} from './expected-days';

/** The rhythm in which a date field has rows. Irregular dates are expected on any day. */
export interface Cadence extends ExpectedDays {
  /** One day for daily, weekday and irregular dates. No grain is finer than its unit. */
  interval: Interval;
  /** Below 7 if rows come only on certain weekdays. */
  weekdayCount: number;
  /** The finest grain at which most periods have rows. */
  denseGrain: Grain;
}

/** A cadence can change over the years, so only this many neighbouring dates define it. */
export const CADENCE_SAMPLE_SIZE = 400;

const ONE_DAY: Interval = { unit: 'day', count: 1 };
const ALL_WEEKDAYS = range(DAYS_PER_WEEK);
const MONTHS_PER_UNIT = [
  ['year', 12],
  ['quarter', 3],
  ['month', 1],
] as const;
/** `toleranceDays` allows for holidays, and for dates such as a month's last working day or last Friday. */
const LOOSE_INTERVALS: (Interval & { toleranceDays: number })[] = [
  { unit: 'week', count: 1, toleranceDays: 1 },
  { unit: 'week', count: 2, toleranceDays: 0 },
  { unit: 'week', count: 4, toleranceDays: 0 },
  { unit: 'month', count: 1, toleranceDays: 5 },
  { unit: 'quarter', count: 1, toleranceDays: 7 },
  { unit: 'quarter', count: 2, toleranceDays: 7 },
  { unit: 'year', count: 1, toleranceDays: 7 },
];
const MIN_LOOSE_DATE_COUNT = 3;
const MIN_REGULAR_GAP_SHARE = 0.8;
const MIN_PATTERN_DATE_COUNT = 8;
/** A weekday is not expected if it has at most this share of the dates of the most frequent one. */
const MAX_UNEXPECTED_WEEKDAY_SHARE = 0.2;
/** Two weeks of Monday to Friday just reach it. */
const MIN_WEEKDAY_SCORE = 3.2;
/** A group with rows on a smaller share of its weekdays may lack the other weekdays by chance. */
const MIN_PATTERN_DENSITY = 0.5;

/** Dates that all have the same day of the month, or all end a month. Two of them are evidence enough. */
function findExactInterval(days: readonly EpochDay[]): Interval | null {
  const { dayOfMonth, month } = getDateParts(days[0]!);
  const isSameDayOfMonth = days.every((day) => getDateParts(day).dayOfMonth === dayOfMonth);
  if (!isSameDayOfMonth && !days.every((day) => isMonthStart(day + 1))) return null;
  // Two dates in the middle of a year are as likely to be two months of a monthly series.
  if (days.length === 2 && month !== 1 && month !== 12) return { unit: 'month', count: 1 };
  const monthGaps = pairs(days.map(getMonthNumber), (earlier, later) => later - earlier);
  const shortestGap = Math.min(...monthGaps);
  const monthCount = monthGaps.every((gap) => gap % shortestGap === 0) ? shortestGap : 1;
  const [unit, monthsPerUnit] = MONTHS_PER_UNIT.find(([, length]) => monthCount % length === 0)!;
  return { unit, count: monthCount / monthsPerUnit };
}

/** At least half of the gaps are one interval long, and nearly all are a multiple of it. */
function findLooseInterval(gaps: readonly number[]): Interval | null {
  const match = LOOSE_INTERVALS.find((interval) => {
    const length = getMeanDayCount(interval);
    const isMultiple = (gap: number) =>
      Math.abs(gap - (Math.round(gap / length) || 1) * length) <= Math.max(interval.toleranceDays, 1);
    return (
      mean(gaps, (gap) => Number(Math.abs(gap - length) <= interval.toleranceDays))! > 0.5 &&
      mean(gaps, (gap) => Number(isMultiple(gap)))! >= MIN_REGULAR_GAP_SHARE
    );
  });
  return match ? { unit: match.unit, count: match.count } : null;
}

/** Leaves out those of `weekdays` that have fewer dates than chance explains (a hypergeometric test). */
function findExpectedWeekdays(days: readonly EpochDay[] | Int32Array, weekdays = ALL_WEEKDAYS): number[] {
  const counts = ALL_WEEKDAYS.map(() => 0);
  for (let i = 0; i < days.length; i++) counts[getWeekday(days[i]!)]!++;
  const maxRareCount = MAX_UNEXPECTED_WEEKDAY_SHARE * Math.max(...counts);
  const rareWeekdays = weekdays.filter((weekday) => counts[weekday]! <= maxRareCount);
  if (rareWeekdays.length === 0) return weekdays;

  const span = { from: days[0]!, to: days.at(-1)! };
  const dayCount = countExpectedDays(expectWeekdays(weekdays), span);
  const dateCount = sum(weekdays, (weekday) => counts[weekday]);
  const rareShare = countExpectedDays(expectWeekdays(rareWeekdays), span) / dayCount;
  const shortfall = dateCount * rareShare - sum(rareWeekdays, (weekday) => counts[weekday]);
  const variance = (dateCount * rareShare * (1 - rareShare) * (dayCount - dateCount)) / (dayCount - 1);
  return shortfall > MIN_WEEKDAY_SCORE * Math.sqrt(variance)
    ? weekdays.filter((weekday) => !rareWeekdays.includes(weekday))
    : weekdays;
}

/** One of `days` per interval, with a day filled in for each interval that has none. */
function listPeriodicDays(days: readonly EpochDay[], interval: Interval): EpochDay[] {
  const periodicDays = [days[0]!];
  for (const day of days) {
    const previousDay = periodicDays.at(-1)!;
    // An extra date between two regular ones rounds down, and is left out.
    const intervalCount = Math.floor((day - previousDay) / getMeanDayCount(interval) + 0.3);
    for (let step = 1; step < intervalCount; step++) {
      periodicDays.push(addPeriods(previousDay, interval.unit, step * interval.count));
    }
    if (intervalCount > 0) periodicDays.push(day);
  }
  return periodicDays;
}

/** `days` are distinct, ascending and not empty. */
export function detectCadence(days: readonly EpochDay[]): Cadence {
  const sample = days.slice(-CADENCE_SAMPLE_SIZE);
  const gaps = pairs(sample, (earlier, later) => later - earlier);
  const interval =
    (sample.length > 1 ? findExactInterval(sample) : null) ??
    (sample.length >= MIN_LOOSE_DATE_COUNT ? findLooseInterval(gaps) : null);
  if (interval) {
    const expectedDays = expectPeriodicDays(listPeriodicDays(days, interval), interval);
    return { ...expectedDays, interval, weekdayCount: DAYS_PER_WEEK, denseGrain: interval.unit };
  }

  const hasPattern = sample.length >= MIN_PATTERN_DATE_COUNT;
  const weekdays = hasPattern ? findExpectedWeekdays(sample) : ALL_WEEKDAYS;
  const medianGap = hasPattern ? gaps[medianIndex(gaps)]! : 1;
  return {
    ...expectWeekdays(weekdays),
    interval: ONE_DAY,
    weekdayCount: weekdays.length,
    denseGrain: GRAINS.find((grain) => medianGap <= 2 * MEAN_DAYS_PER_PERIOD[grain]) ?? 'year',
  };
}

/** The daily `cadence` with only the weekdays on which the ascending `days` fall. Unchanged if they fall on all. */
export function narrowCadence(cadence: Cadence, days: Int32Array): Cadence {
  const sample = days.subarray(-CADENCE_SAMPLE_SIZE);
  if (sample.length < MIN_LOOSE_DATE_COUNT) return cadence;
  // The first seven epoch days equal their weekdays.
  const datasetWeekdays = ALL_WEEKDAYS.filter((weekday) => isExpectedDay(cadence, weekday));
  const weekdays = findExpectedWeekdays(sample, datasetWeekdays);
  if (weekdays.length === cadence.weekdayCount) return cadence;

  const expectedDays = expectWeekdays(weekdays);
  const dayCount = countExpectedDays(expectedDays, { from: sample[0]!, to: sample.at(-1)! });
  return sample.length >= MIN_PATTERN_DENSITY * dayCount
    ? { ...cadence, ...expectedDays, weekdayCount: weekdays.length }
    : cadence;
}
