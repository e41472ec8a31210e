import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';

import { createTable, filterIn, runSummary } from './support/run-widget';

const SALES = createTable({ region: 'text', store: 'text', amount: 'number', day: 'date' }, [
  ['North', 'Store 10', 4, '2026-02-10'],
  ['North', 'Store 2', 5, '2026-01-05'],
  ['South', 'Store 3', 8, '2026-02-20'],
  [null, 'Store 4', 20, null],
  ['West', 'Store 5', null, '2026-01-06'],
]);
const metrics = ['sum([amount])', 'count()'];

function listLabels({ rows }) {
  return rows.map(({ labels }) => labels.at(-1));
}

describe('the order of groups', () => {
  it('is by the first metric, descending, by default', () => {
    const result = runSummary(SALES, { dimensions: ['region'], metrics });
    expect(listLabels(result)).toEqual([null, 'North', 'South', 'West']);
  });

  it('is by date for periods by default', () => {
    const result = runSummary(SALES, { dimensions: [{ field: 'day', grain: 'month' }], metrics });
    expect(listLabels(result)).toEqual(['2026-01-01', '2026-02-01', null]);
  });

  it.each([
    ['metric', 0, 'asc', ['South', 'North', null, 'West']],
    ['metric', 1, 'desc', ['North', 'South', 'West', null]],
    ['dimension', 0, 'desc', ['West', 'South', 'North', null]],
  ])('by %s %d %s ends with the blank', (by, index, direction, expected) => {
    const result = runSummary(SALES, { dimensions: ['region'], metrics, order: { by, index, direction } });
    expect(listLabels(result)).toEqual(expected);
  });

  it('is alphabetical without metrics', () => {
    const result = runSummary(SALES, { dimensions: ['store'], metrics: [] });
    expect(listLabels(result)).toEqual(['Store 2', 'Store 3', 'Store 4', 'Store 5', 'Store 10']);
  });

  it('ranks outer groups by their subtotals', () => {
    const result = runSummary(SALES, { dimensions: ['region', 'store'], metrics });
    expect(listLabels(result)).toEqual(['Store 4', 'Store 2', 'Store 10', 'Store 3', 'Store 5']);
  });
});

it('gives one row without dimensions', () => {
  expect(runSummary(SALES, { metrics })).toMatchObject({
    rows: [{ labels: [], values: [37, 5] }],
    totals: [37, 5],
    groupCount: 1,
  });
});

it('gives no groups if no row passes the filters', () => {
  const result = runSummary(SALES, { dimensions: ['region'], metrics }, { filters: [filterIn('store')] });
  expect(result).toMatchObject({ rows: [], totals: [null, 0], groupCount: 0 });
});

describe('three dimensions of 20,000 values each', () => {
  const ROW_COUNT = 20_000;
  const table = createTable(
    { customer: 'number', product: 'number', amount: 'number' },
    range(ROW_COUNT).map((row) => [row, (row * 7) % ROW_COUNT, ROW_COUNT - row]),
  );
  const query = { dimensions: ['customer', 'product', 'amount'], metrics };

  it('have only the groups that occur', () => {
    expect(runSummary(table, query).groupCount).toBe(ROW_COUNT);
  });

  it('give the last page for an index past the end', () => {
    const { pageIndex, rows } = runSummary(table, query, { pageIndex: 9_999 });
    expect([pageIndex, rows.at(-1)]).toEqual([399, { labels: ['19999', '19993', '1'], values: [1, 1] }]);
  });
});
