import { getGroupFilters } from '@/utils/group-filters';
import { describe, expect, it } from 'vitest';

import { createTable, filterBetween, filterIn, listPairs, listValues, runWidget } from './support/run-widget';

const createSales = (rows) => createTable({ channel: 'text', amount: 'number' }, rows);
const createChannels = (count) =>
  createSales(Array.from({ length: count }, (_unused, index) => [`channel ${index}`, index + 1]));
const BY_CHANNEL = { dimension: 'channel' };
const TOP_TWO = { ...BY_CHANNEL, options: { topCount: 2 } };

describe('ranking', () => {
  const table = createSales([
    ['c', 5],
    ['d', null],
    [null, 5],
    ['a', -1],
    ['b', 5],
    ['e', 9],
  ]);

  it('puts the largest first, ties by label with the blank last, and null at the end', () => {
    const { groups } = runWidget(table, BY_CHANNEL);
    expect(groups.map(({ label }) => label)).toEqual(['e', 'b', 'c', null, 'a', 'd']);
  });

  it('keeps the smallest groups when sorted by smallest', () => {
    const result = runWidget(table, { ...BY_CHANNEL, options: { sort: 'smallest', topCount: 2 } });
    expect(listValues(result)).toEqual([-1, 5, 19]);
  });

  it('keeps the largest groups and lists them alphabetically when sorted by label', () => {
    const stores = createSales([
      ['Store 10', 9],
      ['store 2', 8],
      ['Épicerie', 7],
      ['A', 1],
      ['B', 1],
    ]);
    const { groups } = runWidget(stores, { ...BY_CHANNEL, options: { sort: 'label', topCount: 3 } });
    expect(groups.map(({ label }) => label)).toEqual(['Épicerie', 'store 2', 'Store 10', 'Other']);
  });

  it('runs a line over numbers in numeric order', () => {
    const hours = createTable({ hour: 'number', amount: 'number' }, [
      [10, 3],
      [9, 1],
      [11, 2],
    ]);
    expect(listValues(runWidget(hours, { type: 'line', dimension: 'hour' }))).toEqual([1, 3, 2]);
  });

  it('ranks after filtering, with shares of the whole', () => {
    const monthly = createTable({ day: 'date', channel: 'text', amount: 'number' }, [
      ['2026-01-10', 'A', 900],
      ['2026-02-10', 'A', 12],
      ['2026-02-10', 'B', 50],
      ['2026-02-10', 'C', 30],
      ['2026-02-10', 'D', 8],
    ]);
    const { groups } = runWidget(monthly, TOP_TWO, {
      filters: [filterBetween('day', '2026-02-01', '2026-02-28')],
    });
    expect(groups).toMatchObject([
      { label: 'B', share: 0.5 },
      { label: 'C', share: 0.3 },
      { other: true, share: 0.2 },
    ]);
  });

  it('gives no shares if a group is negative', () => {
    expect(runWidget(table, BY_CHANNEL).groups[0]).not.toHaveProperty('share');
  });
});

describe('Other', () => {
  it.each([
    ['avg', 20],
    ['min', 10],
    ['max', 50],
    ['median', 10],
    ['distinct', 2],
    ['count', 4],
  ])('computes %s from its rows', (aggregation, expected) => {
    const table = createSales([
      ...[90, 91, 92, 93].map((amount) => ['A', amount]),
      ...[80, 81, 82, 83].map((amount) => ['B', amount]),
      ...[10, 10, 10].map((amount) => ['C', amount]),
      ['D', 50],
    ]);
    expect(runWidget(table, { ...TOP_TWO, aggregation }).groups[2]).toMatchObject({
      other: true,
      value: expected,
    });
  });

  const rows = [
    ['Web', 9],
    ['Other', 8],
    ['Fax', 2],
    ['Post', 1],
  ];

  it('is distinct from a value named Other', () => {
    const { groups } = runWidget(createSales(rows), TOP_TWO);
    expect(groups.map(({ value, other }) => [value, other])).toEqual([
      [9, undefined],
      [8, undefined],
      [3, true],
    ]);
  });

  it('opens its groups', () => {
    const result = runWidget(createSales(rows), TOP_TWO);
    const filters = getGroupFilters(result, result.groups[2]);
    expect(listPairs(runWidget(createSales(rows), TOP_TWO, { filters }))).toEqual(rows.slice(2));
  });

  it('never hides a single group', () => {
    expect(listPairs(runWidget(createSales(rows.slice(0, 3)), TOP_TWO))).toEqual(rows.slice(0, 3));
  });

  it('is absent at 50 groups', () => {
    expect(listPairs(runWidget(createChannels(50), BY_CHANNEL)).slice(49)).toEqual([['channel 0', 1]]);
  });

  it('is the 50th of 51 groups', () => {
    expect(listPairs(runWidget(createChannels(51), BY_CHANNEL)).slice(49)).toEqual([['Other', 3]]);
  });
});

describe('blanks', () => {
  const table = createSales([
    [null, 1],
    ['', 2],
    ['(blank)', 4],
    ['West', 8],
  ]);

  it('are one group, apart from text that reads like their label', () => {
    expect(listPairs(runWidget(table, BY_CHANNEL))).toEqual([
      ['West', 8],
      ['(blank)', 4],
      [null, 3],
    ]);
  });

  it('open only their own rows', () => {
    const result = runWidget(table, BY_CHANNEL);
    const filters = getGroupFilters(result, result.groups[2]);
    expect(runWidget(table, { type: 'kpi' }, { filters })).toMatchObject({ rowCount: 2, total: 3 });
  });
});

it('opens the rows of a group under the global filter', () => {
  const table = createTable({ region: 'text', product: 'text', amount: 'number' }, [
    ['North', 'Tea', 3],
    ['North', 'Jam', 4],
    ['South', 'Tea', 20],
  ]);
  const north = filterIn('region', 'North');
  const result = runWidget(table, { dimension: 'product' }, { filters: [north] });
  const filters = [north, ...getGroupFilters(result, result.groups[1])];
  expect(runWidget(table, { type: 'table', dimension: 'product' }, { filters }).table.rows).toEqual([
    ['Tea', 3],
  ]);
});

describe('bins', () => {
  const runHistogram = (amounts) =>
    runWidget(
      createTable(
        { amount: 'number' },
        amounts.map((amount) => [amount]),
      ),
      {
        dimension: 'amount',
        measure: null,
        aggregation: 'count',
        options: { isBinned: true },
      },
    );

  it('have round edges and include empty bins, then the blanks', () => {
    const result = runHistogram([3, 10, 19.99, 142, null]);
    expect(result.groups[1].bin).toEqual({ from: 10, to: 20, last: 19.99 });
    expect(listValues(result)).toEqual([1, 2, ...Array(12).fill(0), 1, 1]);
  });

  it('put a value on a decimal edge into the bin that starts there', () => {
    const { groups } = runHistogram([0, 0.3, 0.7, 1.4]);
    expect(groups.filter(({ value }) => value > 0).map(({ label }) => label)).toEqual([
      '0',
      '0.3',
      '0.7',
      '1.4',
    ]);
  });

  it('are no narrower than 1 for whole numbers', () => {
    expect(runHistogram([1, 2, 3]).groups.map(({ label }) => label)).toEqual(['1', '2', '3']);
  });

  it.each([0, -7.5, 1e100, 1e-200])('hold the single value %s in one bin', (amount) => {
    expect(listValues(runHistogram([amount, amount]))).toEqual([2]);
  });
});

describe('a split', () => {
  const table = createTable({ region: 'text', product: 'text', amount: 'number' }, [
    ...['a', 'b', 'c', 'd', 'e'].map((product) => ['North', product, 100]),
    ['North', 'f', 10],
    ['North', 'f', 10],
    ['North', 'g', 40],
    ['South', 'a', 100],
  ]);
  const { split } = runWidget(table, {
    dimension: 'region',
    aggregation: 'avg',
    options: { splitBy: 'product' },
  });

  it('keeps five series and computes Other from its rows', () => {
    expect(split.series.slice(5)).toEqual([{ label: 'Other', other: true, values: [null, 20] }]);
  });

  it('lists values parallel to the groups', () => {
    expect(split.series[1]).toEqual({ label: 'b', values: [null, 100] });
  });
});

describe('more years than groups', () => {
  const rows = Array.from({ length: 60 }, (_unused, index) => [1967 + index, 60 - index]);
  const years = createTable({ year: 'number', amount: 'number' }, rows);

  it('keeps the latest years of a line, not the largest', () => {
    const { groups } = runWidget(years, { type: 'line', dimension: 'year' });
    expect(groups.slice(-2).map(({ label }) => label)).toEqual(['2026', 'Other']);
  });

  it('keeps the largest years of a top N in label order', () => {
    const { groups } = runWidget(years, { dimension: 'year', options: { sort: 'label', topCount: 2 } });
    expect(groups.map(({ label }) => label)).toEqual(['1967', '1968', 'Other']);
  });
});
