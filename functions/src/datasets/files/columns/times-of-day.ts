import {
  getSecondOfDay,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  toEpochSecond,
} from '@core/time/date-time';

import { createDateParser } from '../cells/date-text';

const parseUtcDateTime = createDateParser('UTC', { keepsTime: true });

/** The distances between two times of day that are one local time in winter and in summer. */
const CLOCK_CHANGE_SECONDS = [0, SECONDS_PER_HOUR, SECONDS_PER_DAY - SECONDS_PER_HOUR];

/** A full hour, or the minute before one, as in 23:59:59. */
function isPlaceholderTime(secondOfDay: number): boolean {
  const secondOfHour = secondOfDay % SECONDS_PER_HOUR;
  return secondOfHour === 0 || secondOfHour >= SECONDS_PER_HOUR - SECONDS_PER_MINUTE;
}

/** False for the dates of exports that give every day one time, such as midnight, possibly of another zone. */
export function hasRealTimes(dateTexts: readonly string[]): boolean {
  const values = new Set(
    dateTexts.flatMap(
      (text) => parseUtcDateTime(text).readings.find((reading) => !Number.isNaN(reading)) ?? [],
    ),
  );
  if (values.size > new Set([...values].map(Math.floor)).size) return true;
  const times = [...new Set([...values].map((value) => getSecondOfDay(toEpochSecond(value))))];
  const [first = 0, second = first] = times;
  return (
    times.length > 2 ||
    !times.every(isPlaceholderTime) ||
    !CLOCK_CHANGE_SECONDS.includes(Math.abs(second - first))
  );
}
