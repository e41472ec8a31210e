// Times are those of the workspace's wall clock. Like days they have no zone, so every day has 24 hours.
import { z } from 'zod';

import { GRAINS, isoDateSchema } from './calendar';

/** Seconds since 1970-01-01 00:00:00. */
export type EpochSecond = number;

/** `YYYY-MM-DD HH:MM:SS`, the form of ISO 8601 that spreadsheets read. It sorts among plain ISO dates. */
export type IsoDateTime = string;

export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3_600;
export const SECONDS_PER_DAY = 86_400;
export const MS_PER_SECOND = 1_000;

/** What a query may group by, from finest to coarsest. On a field without times, `hour` groups by day. */
export const TIME_GRAINS = ['hour', ...GRAINS] as const;
export const timeGrainSchema = z.enum(TIME_GRAINS);
export type TimeGrain = z.infer<typeof timeGrainSchema>;

const DATE_AND_TIME = /^(.{10})[ T](?:[01]\d|2[0-3])(?::[0-5]\d){1,2}$/;

/** Also accepts a `T` before the time, and a time without seconds. */
export function isIsoDateTime(value: unknown): boolean {
  const datePart = typeof value === 'string' ? DATE_AND_TIME.exec(value)?.[1] : undefined;
  return datePart !== undefined && isoDateSchema.safeParse(datePart).success;
}

/** A plain ISO date gives its midnight. */
export function parseIsoDateTime(text: IsoDateTime): EpochSecond {
  const [date, time = '00:00'] = text.split(/[ T]/);
  return Date.parse(`${date}T${time}Z`) / MS_PER_SECOND;
}

export function formatIsoDateTime(second: EpochSecond): IsoDateTime {
  return new Date(second * MS_PER_SECOND).toISOString().slice(0, -'.000Z'.length).replace('T', ' ');
}

/** `days` counts from the epoch, and its fraction is the time of day. */
export function toEpochSecond(days: number): EpochSecond {
  return Math.round(days * SECONDS_PER_DAY);
}

export function getSecondOfDay(second: EpochSecond): number {
  return second - Math.floor(second / SECONDS_PER_DAY) * SECONDS_PER_DAY;
}
