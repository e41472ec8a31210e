import { createDailyRows, createTable } from '@test/engine/support/run-widget';
import { expect, it } from 'vitest';

import { analyzeTable } from './propose-dashboard';

/** Two rows a day from 1 January to 14 July 2025. */
const DAILY_ROWS = createDailyRows('2025-01-01', 195, 1).flatMap((row) => [row, row]);

async function proposeFilter(rows, { today = '2025-07-15', dateName = 'Date' } = {}) {
  return (await analyzeTable(createTable({ [dateName]: 'date', Amount: 'number' }, rows), today)).period
    ?.filter;
}

it('proposes "last month" for current data', async () => {
  expect((await proposeFilter(DAILY_ROWS)).relative).toEqual({
    unit: 'month',
    count: 1,
    end: 'previous-period',
  });
});

it('takes the last month of monthly figures as complete', async () => {
  const rows = ['01', '02', '03', '04'].map((month) => [`2025-${month}-01`, 1]);
  expect((await proposeFilter(rows, { today: '2025-05-10' })).relative.unit).toBe('month');
});

it('proposes a quarter if a month has few rows', async () => {
  const rows = createDailyRows('2025-01-01', 365, 1).filter((_row, index) => index % 2 === 0);
  expect((await proposeFilter(rows, { today: '2026-02-10' })).relative.unit).toBe('quarter');
});

it.each([
  ['data that ends before last month does', DAILY_ROWS, { today: '2025-08-15' }],
  ['old data with a stray date in last month', [...DAILY_ROWS, ['2026-03-31', 1]], { today: '2026-04-10' }],
  ['under three complete months', DAILY_ROWS.slice(0, 150), { today: '2025-03-17' }],
  ['many dates in the future', DAILY_ROWS, { today: '2025-05-10' }],
  ['many blank dates', [...DAILY_ROWS, ...Array(50).fill([null, 1])], {}],
  ['a date that is no event', DAILY_ROWS, { dateName: 'Hire date' }],
])('proposes no period for %s', async (_name, rows, options) => {
  expect(await proposeFilter(rows, options)).toBeUndefined();
});
