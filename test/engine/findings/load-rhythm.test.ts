import { MS_PER_DAY } from '@core/time/calendar';
import { createZonedDayConverter } from '@core/time/time-zone';
import { detectOverdueLoad } from '@server/findings/load-rhythm';
import { range } from 'd3-array';
import { expect, test } from 'vitest';

const FRIDAY_NIGHT = Date.parse('2026-06-12T02:00Z');

function listLoadTimes(ages) {
  return ages.map((age) => FRIDAY_NIGHT - age * MS_PER_DAY).reverse();
}

const NIGHTLY = listLoadTimes(range(20));
const ON_WORKING_DAYS = listLoadTimes(range(26).filter((age) => age % 7 < 5));
const WEEKLY = listLoadTimes([0, 7, 14, 21]);

function detectAt(loadTimes, time) {
  return detectOverdueLoad(loadTimes, Date.parse(`2026-${time}:00Z`), createZonedDayConverter('UTC'));
}

test.each([
  ['a nightly load that is an hour late', NIGHTLY, '06-13T03'],
  ['a load of working days on Sunday', ON_WORKING_DAYS, '06-14T20'],
  ['a weekly load on its own day', WEEKLY, '06-19T18'],
  ['three days of trying out', listLoadTimes([0, 1, 2]), '06-20T09'],
  ['loads at no fixed interval', listLoadTimes([0, 2, 11, 12, 17, 29, 32, 40, 41, 51]), '06-24T09'],
  ['loads that were given up months ago', NIGHTLY, '10-01T09'],
])('%s: nothing is overdue', (_description, loadTimes, time) => {
  expect(detectAt(loadTimes, time)).toBeNull();
});

test.each([
  ['a nightly load on the next morning', NIGHTLY, '06-13T08', 1, 1],
  ['a load of working days on Monday morning', ON_WORKING_DAYS, '06-15T08', 3, 1],
  ['a weekly load a day late', WEEKLY, '06-20T08', 8, 7],
])('%s is overdue', (_description, loadTimes, time, elapsedDayCount, usualDayCount) => {
  expect(detectAt(loadTimes, time)).toEqual({ lastLoadAt: FRIDAY_NIGHT, elapsedDayCount, usualDayCount });
});
