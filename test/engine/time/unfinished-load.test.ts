import { parseIsoDate } from '@core/time/calendar';
import { getLoadDay } from '@core/time/time-zone';
import { describe, expect, it } from 'vitest';

import {
  createRows,
  findPeriod,
  isFirstOfMonth,
  isLastWorkingDay,
  listDates,
  runDatedWidget,
  THIS_MONTH,
} from '../support/dated-rows';

const MONTHS = listDates('2026-01-01', '2026-12-31').filter(isFirstOfMonth);

/** Ten rows of 100 for each date. */
function createOrders(lastDate) {
  return listDates('2026-10-01', lastDate).flatMap((date) => Array(10).fill([date, 100]));
}

function runLineAfterLoad(rows, loadDay) {
  return runDatedWidget(rows, { type: 'line', dimension: 'day', options: { grain: 'day' } }, [], { loadDay });
}

describe('a day that had two of its ten rows at the latest load', () => {
  const rows = createOrders('2027-01-07').slice(0, -8);

  it('stays unfinished, not unusual', () => {
    const result = runLineAfterLoad(rows, '2027-01-07');
    expect(findPeriod(result, '2027-01-07').partial).toBe(true);
    expect(result.trend.unusual).toEqual([]);
  });

  it('stays out of a comparison', () => {
    const { comparison } = runDatedWidget(rows, { type: 'kpi' }, [THIS_MONTH], { loadDay: '2027-01-07' });
    expect(comparison).toMatchObject({ previous: { value: 6_000 }, current: { value: 6_000 } });
  });
});

it.each([
  ['ten rows', createOrders('2026-12-10')],
  ['one row', createRows(listDates('2026-10-01', '2026-12-10'), 1_000)],
])('with %s a day, fills in no zeros up to a row that was dated ahead at its load', (_description, rows) => {
  const result = runLineAfterLoad([...rows, ['2027-01-05', 50]], '2026-12-11');
  expect(result.groups.filter(({ rowCount }) => rowCount === 0)).toEqual([]);
});

it('leaves a month unfinished whose row was loaded in its middle', () => {
  expect(findPeriod(runLineAfterLoad(createRows(MONTHS, 5), '2026-12-10'), '2026-12-01').partial).toBe(true);
});

it.each([
  [
    'a weak day that was loaded afterwards',
    createOrders('2027-01-07').slice(0, -8),
    '2027-01-08',
    '2027-01-07',
  ],
  ['a day that had all its rows', createOrders('2027-01-07'), '2027-01-07', '2027-01-07'],
  ['a day of a plan', createOrders('2027-01-31'), '2026-12-01', '2027-01-07'],
  ['a month that was loaded afterwards', createRows(MONTHS, 5), '2027-01-02', '2026-12-01'],
  ['a month of a plan', createRows(MONTHS, 5), '2026-03-10', '2026-12-01'],
  [
    'a month that is dated and loaded on its last working day',
    createRows(listDates('2026-01-01', '2026-10-31').filter(isLastWorkingDay), 5),
    '2026-10-30',
    '2026-10-01',
  ],
])('completes %s', (_description, rows, loadDay, label) => {
  expect(findPeriod(runLineAfterLoad(rows, loadDay), label)).not.toHaveProperty('partial');
});

it.each([
  ['2027-01-07T18:59:00Z', 'Europe/Berlin', '2027-01-07'],
  ['2027-01-07T19:00:00Z', 'Europe/Berlin', '2027-01-08'],
  ['2027-01-08T02:00:00Z', 'America/Los_Angeles', '2027-01-07'],
])('takes a load at %s in %s as made during %s', (time, timeZone, expected) => {
  expect(getLoadDay({ timeZone, weekStart: 'monday' }, Date.parse(time))).toBe(parseIsoDate(expected));
});
