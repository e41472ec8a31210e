import { z } from 'zod';

import { type Calendar, type EpochDay, toEpochDay, type WeekStart } from './calendar';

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

export function getCalendar(workspace: { timeZone: string; weekStart: WeekStart }, nowMs: number): Calendar {
  return { today: createZonedDayConverter(workspace.timeZone)(nowMs), weekStart: workspace.weekStart };
}
