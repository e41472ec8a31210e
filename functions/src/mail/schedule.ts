import type { MailSchedule } from '@core/mail/mail-settings';
import { type EpochDay, getDateParts, getPeriodStart, ISO_CALENDAR, MS_PER_DAY } from '@core/time/calendar';
import { type IsoDateTime, MS_PER_SECOND, parseIsoDateTime, SECONDS_PER_HOUR } from '@core/time/date-time';

/** What a clock in `timeZone` shows at an instant. Swedish writes it as ISO 8601 does. */
export function getWallTime(epochMs: number, timeZone: string): IsoDateTime {
  return new Date(epochMs).toLocaleString('sv-SE', { timeZone });
}

function getWallMs(epochMs: number, timeZone: string): number {
  return parseIsoDateTime(getWallTime(epochMs, timeZone)) * MS_PER_SECOND;
}

/** The first instant at which a clock in `timeZone` shows `hour` on `day`, or has skipped it. */
function getZonedInstant(day: EpochDay, hour: number, timeZone: string): number {
  const wallMs = day * MS_PER_DAY + hour * SECONDS_PER_HOUR * MS_PER_SECOND;
  const offsets = [wallMs - MS_PER_DAY, wallMs + MS_PER_DAY].map(
    (instant) => getWallMs(instant, timeZone) - instant,
  );
  const instants = offsets.map((offset) => wallMs - offset);
  return Math.min(...instants.filter((instant) => getWallMs(instant, timeZone) >= wallMs));
}

type Schedule = Pick<MailSchedule, 'frequency' | 'hour'> & Partial<MailSchedule>;

function isScheduledDay({ frequency, weekday, dayOfMonth }: Schedule, day: EpochDay): boolean {
  if (frequency === 'weekly') return day - getPeriodStart(day, 'week', ISO_CALENDAR) === weekday;
  return frequency === 'daily' || getDateParts(day).dayOfMonth === dayOfMonth;
}

/** The first instant of `schedule` after `afterMs`. */
export function getNextScheduledTime(
  schedule: MailSchedule | { frequency: 'daily'; hour: number },
  timeZone: string,
  afterMs: number,
): number {
  for (let day = Math.floor(getWallMs(afterMs, timeZone) / MS_PER_DAY); ; day++) {
    if (!isScheduledDay(schedule, day)) continue;
    const instant = getZonedInstant(day, schedule.hour, timeZone);
    if (instant > afterMs) return instant;
  }
}
