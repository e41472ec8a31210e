import type { DateProfile } from '../engine/time/date-profile';
import { getWholePeriod } from '../engine/time/periods';
import { getZonedInstant } from '../mail/schedule';
import type { DataSource } from '../queries/data-source';

/**
 * The first day that may still lack rows, or Infinity. A load at 02:00 brings two hours of that day, which a chart
 * takes for a complete day after midnight, even if the next load has not come. If `loadedAt` is `closingHour` or
 * later, the load is taken to hold its whole day.
 */
export function getFirstUnsettledDay(
  profile: DateProfile,
  calendar: DataSource['calendar'],
  { loadedAt, closingHour }: { loadedAt: number; closingHour: number },
): number {
  const lastUnit = getWholePeriod(profile.lastDay, profile.cadence.interval.unit, calendar);
  return loadedAt >= getZonedInstant(lastUnit.to, closingHour, calendar.timeZone) ? Infinity : lastUnit.from;
}
