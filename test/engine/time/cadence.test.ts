import { parseIsoDate } from '@core/time/calendar';
import { detectCadence } from '@server/engine/time/cadence';
import { getDateProfile } from '@server/engine/time/date-profile';
import { expect, it } from 'vitest';

import { isFirstOfMonth, isFriday, isLastWorkingDay, isWorkingDay, listDates } from '../support/dated-rows';

const DATES = listDates('2025-01-01', '2026-12-31');
const FRIDAYS = DATES.filter(isFriday);

it.each([
  ['every day', DATES, 'day', 1],
  ['Fridays', FRIDAYS, 'week', 1],
  ['Fridays, once a day early', FRIDAYS.with(-1, '2026-12-24'), 'week', 1],
  ['every other Friday', FRIDAYS.filter((_date, index) => index % 2 === 0), 'week', 2],
  [
    'every two weeks, at times a day later',
    DATES.filter((_date, index) => [0, 14, 28].includes(index % 43)),
    'week',
    2,
  ],
  ['the 1st, with a month missing', DATES.filter(isFirstOfMonth).toSpliced(5, 1), 'month', 1],
  [
    'the 1st, with one correction',
    DATES.filter((date) => isFirstOfMonth(date) || date === '2026-03-12'),
    'month',
    1,
  ],
  ['the last working day', DATES.filter(isLastWorkingDay), 'month', 1],
  ['the ends of quarters', ['2026-03-31', '2026-06-30', '2026-09-30'], 'quarter', 1],
  ['every fifth year', ['2010-01-01', '2015-01-01', '2020-01-01'], 'year', 5],
  ['a few unrelated days', ['2026-01-05', '2026-01-07', '2026-02-20'], 'day', 1],
])('reads the interval of rows dated %s', (_description, dates, unit, count) => {
  expect(detectCadence(dates.map(parseIsoDate)).interval).toEqual({ unit, count });
});

it.each([
  ['two working weeks', listDates('2026-06-01', '2026-06-12').filter(isWorkingDay), 5],
  ['working days and one Saturday', DATES.filter((date) => isWorkingDay(date) || date === '2026-12-19'), 5],
  ['one working week', listDates('2026-06-01', '2026-06-05'), 7],
])('counts the expected weekdays of %s', (_description, dates, expected) => {
  expect(detectCadence(dates.map(parseIsoDate)).weekdayCount).toBe(expected);
});

it('prefers months for rows dated twice a month', () => {
  const dates = DATES.filter((date) => /-(01|16)$/.test(date));
  expect(detectCadence(dates.map(parseIsoDate)).denseGrain).toBe('month');
});

it('ignores dictionary entries that no row uses', () => {
  const column = { type: 'date', days: Int32Array.of(0, 100, 101, 102), codes: Uint8Array.of(1, 2) };
  expect(getDateProfile(column, { today: 200 }).extent).toEqual({ from: 100, to: 101 });
});
