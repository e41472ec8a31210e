import type { DateProfile } from '../engine/time/date-profile';
import { getWholePeriod } from '../engine/time/periods';
import { getZonedInstant } from '../mail/schedule';
import type { DataSource } from '../queries/data-source';

/**
 * The first day that may still lack rows, or Infinity. A false alarm costs more than a late one, so unlike a date
 * profile this trusts no row count. If `loadedAt` is `closingHour` or later, the load is taken to hold its whole day.
 */
export function getFirstUnsettledDay(
  profile: DateProfile,
  calendar: DataSource['calendar'],
  { loadedAt, closingHour }: { loadedAt: number; closingHour: number },
): number {
  const lastUnit = getWholePeriod(profile.lastDay, profile.cadence.interval.unit, calendar);
  return loadedAt >= getZonedInstant(lastUnit.to, closingHour, calendar.timeZone) ? Infinity : lastUnit.from;
}
