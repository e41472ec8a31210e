import { range } from 'd3-array';
import { expect, test } from 'vitest';

import { createTable } from '../support/run-widget';
import { runChange } from './run-change';

const FIELD_TYPES = { period: 'number', region: 'text', amount: 'number' };

/** Each argument maps regions to the amounts of their rows. */
function createPeriods(previous, current) {
  const rows = [previous, current].flatMap((amountsByRegion, period) =>
    Object.entries(amountsByRegion).flatMap(([region, amounts]) =>
      amounts.map((amount) => [period, region, amount]),
    ),
  );
  return createTable(FIELD_TYPES, rows);
}

test('contributions to a sum are exact, including groups of one period only', () => {
  const table = createPeriods({ North: [0.1, 0.1], South: [5, 5] }, { North: [0.1, 0.2], '': [1, 1] });
  const { change, breakdowns } = runChange(table);
  expect(change).toBe(-7.9);
  expect(breakdowns[0].contributors).toEqual([
    { label: 'South', previous: 10, current: 0, contribution: -10 },
    { label: null, previous: 0, current: 2, contribution: 2 },
    { label: 'North', previous: 0.2, current: 0.3, contribution: 0.1 },
  ]);
});

test('groups beyond the first six are merged into a remainder', () => {
  const createAmounts = (getAmount) =>
    Object.fromEntries(range(10).map((index) => [`r${index}`, [getAmount(index)]]));
  const { breakdowns } = runChange(
    createPeriods(
      createAmounts(() => 1),
      createAmounts((index) => 1 + index),
    ),
  );
  expect(breakdowns[0].contributors.at(-1)).toEqual({
    label: 'Other',
    otherCount: 4,
    previous: 4,
    current: 10,
    contribution: 6,
  });
});

test('an average that moves only because weights shift is all mix', () => {
  const table = createPeriods({ North: [10], South: [20] }, { North: [10], South: [20, 20, 20] });
  expect(runChange(table, { aggregation: 'avg' }).breakdowns[0].effects).toEqual({ mix: 2.5, rate: 0 });
});

test('an average that moves at constant weights is all rate', () => {
  const table = createPeriods({ North: [10], South: [20] }, { North: [10], South: [30] });
  expect(runChange(table, { aggregation: 'avg' }).breakdowns[0].effects).toEqual({ mix: 0, rate: 5 });
});

test.each(['min', 'max', 'median', 'distinct'])('%s has no contributions', (aggregation) => {
  const table = createPeriods({ North: [10], South: [20] }, { North: [10], South: [30] });
  const { method, breakdowns } = runChange(table, { aggregation });
  expect(method).toBe('none');
  expect(breakdowns[0].contributors.map(({ contribution }) => contribution)).toEqual([null, null]);
});

test('an average has no change when a period has no rows', () => {
  const table = createPeriods({}, { North: [10, 10], South: [30, 30] });
  expect(runChange(table, { aggregation: 'avg' })).toMatchObject({ change: null, method: 'none' });
});

test('identifiers are never offered, even when they repeat', () => {
  const rows = range(1200).map((index) => [
    index % 2,
    `r${index % 3}`,
    index,
    `o${index}`,
    `c${index % 100}`,
  ]);
  const table = createTable({ ...FIELD_TYPES, order: 'text', 'Customer ID': 'text' }, rows);
  expect(runChange(table).breakdowns.map(({ field }) => field.name)).toEqual(['region']);
});

test('groups are listed by the size of their change if none explains most of it', () => {
  const table = createPeriods(
    { North: Array(20).fill(10), South: Array(20).fill(10), West: [10] },
    { North: Array(20).fill(15), South: Array(20).fill(14), West: [80] },
  );
  expect(runChange(table).breakdowns[0].contributors.map(({ label }) => label)).toEqual([
    'North',
    'South',
    'West',
  ]);
});
