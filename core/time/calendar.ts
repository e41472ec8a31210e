import { z } from 'zod';

/** Days since 1970-01-01. A day has no time zone, so arithmetic on it never shifts a date. */
export type EpochDay = number;

/** `YYYY-MM-DD`. */
export type IsoDate = string;

/** Both ends are included. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

/** Ordered from finest to coarsest. */
export const GRAINS = ['day', 'week', 'month', 'quarter', 'year'] as const;
export const grainSchema = z.enum(GRAINS);
export type Grain = z.infer<typeof grainSchema>;

export const WEEK_STARTS = ['monday', 'saturday', 'sunday'] as const;
export const weekStartSchema = z.enum(WEEK_STARTS);
type WeekStart = z.infer<typeof weekStartSchema>;

/** A length of calendar time. */
export const intervalSchema = z.object({ unit: grainSchema, count: z.int().min(1).max(999) });
export type Interval = z.infer<typeof intervalSchema>;

export const JANUARY = 1;
export const MONTHS_PER_YEAR = 12;
export const monthSchema = z.int().min(JANUARY).max(MONTHS_PER_YEAR);

/** Where weeks, quarters and years begin. */
export interface CalendarRules {
  weekStart: WeekStart;
  /** 1–12; default January. */
  fiscalYearStartMonth?: number;
}

export const ISO_CALENDAR: CalendarRules = { weekStart: 'monday' };

/** The workspace's calendar. Callers pass it in; nothing here reads the device's clock or zone. */
export interface Calendar extends CalendarRules {
  today: EpochDay;
  /** The day that was still running when the queried dataset was last loaded. */
  loadDay?: EpochDay;
}

export const isoDateSchema = z.iso.date();

export const dateRangeSchema = z
  .object({ from: isoDateSchema, to: isoDateSchema })
  .refine(({ from, to }) => from <= to, '"from" must not be after "to"');

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;
const MONTHS_PER_GRAIN = { month: 1, quarter: 3, year: MONTHS_PER_YEAR } as const;
const DAYS_PER_ERA = 146_097;
/** The days from 0000-03-01 to 1970-01-01. */
const EPOCH_DAY_NUMBER = 719_468;
/** 1970-01-01 was a Thursday: its zero-based index within the week, for each week start. */
const EPOCH_WEEKDAY_INDEX = { monday: 3, sunday: 4, saturday: 5 } as const;

/**
 * `month` is 1–12. Values out of range carry into the next larger unit. The inverse of `getDateParts`.
 * https://howardhinnant.github.io/date_algorithms.html#days_from_civil
 */
export function toEpochDay(year: number, month: number, dayOfMonth: number): EpochDay {
  const monthNumber = year * MONTHS_PER_YEAR + month - 3;
  const marchYear = Math.floor(monthNumber / MONTHS_PER_YEAR);
  const monthsSinceMarch = monthNumber - marchYear * MONTHS_PER_YEAR;
  const leapDayCount = Math.floor(marchYear / 4) - Math.floor(marchYear / 100) + Math.floor(marchYear / 400);
  const dayOfYear = Math.floor((153 * monthsSinceMarch + 2) / 5) + dayOfMonth - 1;
  return 365 * marchYear + leapDayCount + dayOfYear - EPOCH_DAY_NUMBER;
}

/** The days that an ISO date can name. */
export const FIRST_DAY = toEpochDay(1, 1, 1);
export const LAST_DAY = toEpochDay(9999, 12, 31);

/**
 * A `Date` takes ten times as long, and a dashboard's answer holds about a thousand dates.
 * https://howardhinnant.github.io/date_algorithms.html#civil_from_days
 */
export function getDateParts(day: EpochDay): { year: number; month: number; dayOfMonth: number } {
  // An era is 400 years, and its years start in March so that a leap day comes last.
  const dayNumber = Math.floor(day) + EPOCH_DAY_NUMBER;
  const era = Math.floor(dayNumber / DAYS_PER_ERA);
  const dayOfEra = dayNumber - era * DAYS_PER_ERA;
  const leapDayCount =
    Math.floor(dayOfEra / 1_460) - Math.floor(dayOfEra / 36_524) + Math.floor(dayOfEra / (DAYS_PER_ERA - 1));
  const yearOfEra = Math.floor((dayOfEra - leapDayCount) / 365);
  const dayOfYear = dayOfEra - (365 * yearOfEra + Math.floor(yearOfEra / 4) - Math.floor(yearOfEra / 100));
  const monthsSinceMarch = Math.floor((5 * dayOfYear + 2) / 153);
  const month = ((monthsSinceMarch + 2) % MONTHS_PER_YEAR) + 1;
  return {
    year: era * 400 + yearOfEra + (month <= 2 ? 1 : 0),
    month,
    dayOfMonth: dayOfYear - Math.floor((153 * monthsSinceMarch + 2) / 5) + 1,
  };
}

/** Ignores a time after the date. */
export function parseIsoDate(isoDate: IsoDate): EpochDay {
  return Date.parse(isoDate.replace(/[ T].*/, '')) / MS_PER_DAY;
}

/** `-00` to `-31`. */
const DATE_SUFFIXES = Array.from({ length: 32 }, (_unused, value) => `-${String(value).padStart(2, '0')}`);

export function formatIsoDate(day: EpochDay): IsoDate {
  const { year, month, dayOfMonth } = getDateParts(day);
  // `padStart` takes several times as long as the rest.
  const yearDigits = year < 1_000 ? String(year).padStart(4, '0') : String(year);
  return `${yearDigits}${DATE_SUFFIXES[month]}${DATE_SUFFIXES[dayOfMonth]}`;
}

export function isMonthStart(day: EpochDay): boolean {
  return getDateParts(day).dayOfMonth === 1;
}

/** Months since January of the year 0. */
export function getMonthNumber(day: EpochDay): number {
  const { year, month } = getDateParts(day);
  return year * MONTHS_PER_YEAR + month - 1;
}

export function getPeriodStart(day: EpochDay, grain: Grain, rules: CalendarRules): EpochDay {
  const { weekStart, fiscalYearStartMonth = JANUARY } = rules;
  if (grain === 'day') return day;
  if (grain === 'week') {
    const weekdayIndex = EPOCH_WEEKDAY_INDEX[weekStart];
    return Math.floor((day + weekdayIndex) / 7) * 7 - weekdayIndex;
  }
  const { year, month } = getDateParts(day);
  const elapsedMonths = (month + MONTHS_PER_YEAR - fiscalYearStartMonth) % MONTHS_PER_GRAIN[grain];
  return toEpochDay(year, month - elapsedMonths, 1);
}

/** A day of the month that the target month lacks becomes that month's last day. */
export function addPeriods(day: EpochDay, grain: Grain, periodCount: number): EpochDay {
  if (grain === 'day') return day + periodCount;
  if (grain === 'week') return day + 7 * periodCount;
  const { year, month, dayOfMonth } = getDateParts(day);
  const targetMonth = month + periodCount * MONTHS_PER_GRAIN[grain];
  return Math.min(toEpochDay(year, targetMonth, dayOfMonth), toEpochDay(year, targetMonth + 1, 0));
}

export function getPeriodEnd(day: EpochDay, grain: Grain, rules: CalendarRules): EpochDay {
  return addPeriods(getPeriodStart(day, grain, rules), grain, 1) - 1;
}

/** A range from the 1st moves by whole months, unless it is one day or whole weeks; any other by its length. */
export function inferShift({ from, to }: { from: EpochDay; to: EpochDay }, rules: CalendarRules): Interval {
  const dayCount = to - from + 1;
  const isWholeWeeks = dayCount % 7 === 0 && getPeriodStart(from, 'week', rules) === from;
  const isMonthly = isMonthStart(from) && (isMonthStart(to + 1) || (dayCount > 1 && !isWholeWeeks));
  if (!isMonthly) return { unit: 'day', count: dayCount };
  return { unit: 'month', count: getMonthNumber(to) - getMonthNumber(from) + 1 };
}
