import { getPeriodStart, ISO_CALENDAR, type IsoDate, parseIsoDate } from '@core/time/calendar';
import { formatIsoDateTime, type IsoDateTime, SECONDS_PER_DAY, SECONDS_PER_HOUR } from '@core/time/date-time';
import { range } from 'd3-array';
import { randomPoisson } from 'd3-random';

export interface WeeklyRhythm {
  dayCount: number;
  firstHour: number;
  /** From `firstHour` on. */
  eventsPerHour: number[];
  /** Monday first. */
  weekdayFactors: number[];
}

/** Random events on the `dayCount` days before `today`, in the order of their hours. */
export function generateEvents<Event>(
  rhythm: WeeklyRhythm,
  today: IsoDate,
  random: () => number,
  createEvent: (time: IsoDateTime) => Event,
): Event[] {
  const createCounter = randomPoisson.source(random);
  return range(parseIsoDate(today) - rhythm.dayCount, parseIsoDate(today)).flatMap((day) => {
    const weekdayFactor = rhythm.weekdayFactors[day - getPeriodStart(day, 'week', ISO_CALENDAR)]!;
    return rhythm.eventsPerHour.flatMap((eventCount, index) => {
      const hourStart = day * SECONDS_PER_DAY + (rhythm.firstHour + index) * SECONDS_PER_HOUR;
      return range(createCounter(eventCount * weekdayFactor)()).map(() =>
        createEvent(formatIsoDateTime(hourStart + Math.floor(random() * SECONDS_PER_HOUR))),
      );
    });
  });
}
