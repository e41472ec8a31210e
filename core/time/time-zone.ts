import { z } from 'zod';

import { type Calendar, type CalendarRules, type EpochDay, MS_PER_DAY, toEpochDay } from './calendar';

function createZonedFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: 'numeric', day: 'numeric' });
}

function isTimeZone(timeZone: string): boolean {
  try {
    createZonedFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Expected an IANA time zone such as Europe/Berlin');

/** Returns a function that gives the calendar day of an instant in `timeZone`. */
export function createZonedDayConverter(timeZone: string): (epochMs: number) => EpochDay {
  const zonedFormat = createZonedFormat(timeZone);
  return (epochMs) => {
    const [month, dayOfMonth, year] = zonedFormat.format(epochMs).split('/');
    return toEpochDay(Number(year), Number(month), Number(dayOfMonth));
  };
}

/** By workspace time zone. Every query needs a converter, and its `Intl` format is slow to construct. */
const dayConverters = new Map<string, (epochMs: number) => EpochDay>();

export function getCalendar(
  { timeZone, weekStart, fiscalYearStartMonth }: CalendarRules & { timeZone: string },
  nowMs: number,
): Calendar {
  const toZonedDay = dayConverters.get(timeZone) ?? createZonedDayConverter(timeZone);
  dayConverters.set(timeZone, toZonedDay);
  return { today: toZonedDay(nowMs), weekStart, fiscalYearStartMonth };
}

/** A load from this hour on is taken to hold its whole day. */
const LOAD_CLOSING_HOUR = 20;

/** The first day that a load at `loadedAtMs` cannot hold whole: its own, or from `closingHour` the next. */
export function getLoadDay(
  rules: CalendarRules & { timeZone: string },
  loadedAtMs: number,
  closingHour = LOAD_CLOSING_HOUR,
): EpochDay {
  return getCalendar(rules, loadedAtMs + (MS_PER_DAY * (24 - closingHour)) / 24).today;
}
