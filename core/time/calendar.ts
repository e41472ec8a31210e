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
export type WeekStart = z.infer<typeof weekStartSchema>;

/** The workspace's calendar. Callers pass it in; nothing here reads the device's clock or zone. */
export interface Calendar {
  today: EpochDay;
  weekStart: WeekStart;
}

export const isoDateSchema = z.iso.date();

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;
const MONTHS_PER_GRAIN = { month: 1, quarter: 3, year: 12 } as const;
/** 1970-01-01 was a Thursday: its zero-based index within the week, for each week start. */
const EPOCH_WEEKDAY_INDEX = { monday: 3, sunday: 4, saturday: 5 } as const;

/** `month` is 1–12. Values out of range carry into the next larger unit. */
export function toEpochDay(year: number, month: number, dayOfMonth: number): EpochDay {
  // Date.UTC would map the years 0–99 to 1900–1999.
  return new Date(0).setUTCFullYear(year, month - 1, dayOfMonth) / MS_PER_DAY;
}

/** The days that an ISO date can name. */
export const FIRST_DAY = toEpochDay(1, 1, 1);
export const LAST_DAY = toEpochDay(9999, 12, 31);

export function getDateParts(day: EpochDay): { year: number; month: number; dayOfMonth: number } {
  const date = new Date(day * MS_PER_DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, dayOfMonth: date.getUTCDate() };
}

/** Ignores a time after the date. */
export function parseIsoDate(isoDate: IsoDate): EpochDay {
  return Date.parse(isoDate.replace(/[ T].*/, '')) / MS_PER_DAY;
}

export function formatIsoDate(day: EpochDay): IsoDate {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, -'T00:00:00.000Z'.length);
}

export function getPeriodStart(day: EpochDay, grain: Grain, weekStart: WeekStart): EpochDay {
  if (grain === 'day') return day;
  if (grain === 'week') {
    const weekdayIndex = EPOCH_WEEKDAY_INDEX[weekStart];
    return Math.floor((day + weekdayIndex) / 7) * 7 - weekdayIndex;
  }
  const { year, month } = getDateParts(day);
  return toEpochDay(year, month - ((month - 1) % MONTHS_PER_GRAIN[grain]), 1);
}

/** A day of the month that the target month lacks becomes that month's last day. */
export function addPeriods(day: EpochDay, grain: Grain, periodCount: number): EpochDay {
  if (grain === 'day') return day + periodCount;
  if (grain === 'week') return day + 7 * periodCount;
  const { year, month, dayOfMonth } = getDateParts(day);
  const targetMonth = month + periodCount * MONTHS_PER_GRAIN[grain];
  return Math.min(toEpochDay(year, targetMonth, dayOfMonth), toEpochDay(year, targetMonth + 1, 0));
}

export function getPeriodEnd(day: EpochDay, grain: Grain, weekStart: WeekStart): EpochDay {
  return addPeriods(getPeriodStart(day, grain, weekStart), grain, 1) - 1;
}
