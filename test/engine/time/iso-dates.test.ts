import { FIRST_DAY, formatIsoDate, LAST_DAY, MS_PER_DAY, parseIsoDate } from '@core/time/calendar';
import { range } from 'd3-array';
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
