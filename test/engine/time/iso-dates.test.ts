import {
  FIRST_DAY,
  formatIsoDate,
  LAST_DAY,
  MS_PER_DAY,
  parseIsoDate,
  toEpochDay,
} from '@core/time/calendar';
import { cross, range } from 'd3-array';
import { expect, it } from 'vitest';

it.each([
  ['every 101st day of all years', range(FIRST_DAY, LAST_DAY, 101)],
  ...['1899', '1999', '2099', '2399'].map((year) => {
    const firstDay = parseIsoDate(`${year}-01-01`);
    return [`every day of six years from ${year}`, range(firstDay, firstDay + 6 * 366)];
  }),
])('formats %s as Date does', (_name, days) => {
  expect(days.map(formatIsoDate)).toEqual(
    days.map((day) => new Date(day * MS_PER_DAY).toISOString().slice(0, 10)),
  );
});

it.each([0, 1, 99, 1900, 1970, 2000, 2024, 9999])(
  'carries months and days of the year %i as Date does',
  (year) => {
    const dates = cross(range(-13, 27), [-1, 0, 1, 29, 31, 400]);
    expect(dates.map(([month, dayOfMonth]) => toEpochDay(year, month, dayOfMonth))).toEqual(
      dates.map(
        ([month, dayOfMonth]) => new Date(0).setUTCFullYear(year, month - 1, dayOfMonth) / MS_PER_DAY,
      ),
    );
  },
);
