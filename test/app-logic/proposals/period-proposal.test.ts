import { createDailyRows, createTable } from '@test/engine/support/run-widget';
import { expect, it } from 'vitest';

import { analyzeTable } from './propose-dashboard';

/** Two rows a day from 1 January to 14 July 2025. */
const DAILY_ROWS = createDailyRows('2025-01-01', 195, 1).flatMap((row) => [row, row]);

async function proposeFilter(rows, { today, dateName = 'Date' } = {}) {
  return (await analyzeTable(createTable({ [dateName]: 'date', Amount: 'number' }, rows), today)).period
    ?.filter;
}

it('proposes "last month" for current data', async () => {
  expect((await proposeFilter(DAILY_ROWS, { today: '2025-07-15' })).relative).toEqual({
    unit: 'month',
    count: 1,
    end: 'previous-period',
  });
});

it('proposes the last complete month of older data', async () => {
  expect((await proposeFilter(DAILY_ROWS)).values).toEqual(['2025-06-01', '2025-06-30']);
});

it('is not misled by a stray date', async () => {
  expect((await proposeFilter([...DAILY_ROWS, ['2026-03-31', 1]])).values).toEqual([
    '2025-06-01',
    '2025-06-30',
  ]);
});

it('takes the last month of monthly figures as complete', async () => {
  const rows = ['01', '02', '03', '04'].map((month) => [`2025-${month}-01`, 1]);
  expect((await proposeFilter(rows)).values).toEqual(['2025-04-01', '2025-04-30']);
});

it('proposes a quarter if a month has few rows', async () => {
  const rows = createDailyRows('2025-01-01', 365, 1).filter((_row, index) => index % 2 === 0);
  expect((await proposeFilter(rows)).values).toEqual(['2025-10-01', '2025-12-31']);
});

it.each([
  ['under three complete months', DAILY_ROWS.slice(0, 150), {}],
  ['many dates in the future', DAILY_ROWS, { today: '2025-05-10' }],
  ['many blank dates', [...DAILY_ROWS, ...Array(50).fill([null, 1])], {}],
  ['a date that is no event', DAILY_ROWS, { dateName: 'Hire date' }],
])('proposes no period for %s', async (_name, rows, options) => {
  expect(await proposeFilter(rows, options)).toBeUndefined();
});
