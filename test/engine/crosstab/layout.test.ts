import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';

import { createDailyRows, createTable, filterBetween, filterIn } from '../support/run-widget';
import { findRow, listRows, runCrosstab } from './run-crosstab';

const SALES = createTable({ region: 'text', store: 'text', amount: 'number', day: 'date' }, [
  ['North', 'Store 10', 4, '2026-02-10'],
  ['North', 'Store 2', 5, '2026-01-05'],
  ['South', 'Store 3', 8, '2026-02-20'],
  [null, 'Store 4', 3, null],
]);
const BY_MONTH = { field: 'day', grain: 'month' };
/** 120 regions, of which the largest has 130 stores. */
const MANY_STORES = createTable({ region: 'text', store: 'text', amount: 'number' }, [
  ...range(130).map((index) => ['Region 0', `Store ${index}`, 1000 - index]),
  ...range(1, 120).map((index) => [`Region ${index}`, 'Store 0', 120 - index]),
]);
const NESTED = { dimensions: ['region', 'store'] };

const listLabels = ({ rows }) => rows.map(({ labels }) => labels.at(-1));
const listHeaderLabels = ({ pivot }) => pivot.headers.map(({ label }) => label);
const listCellValues = ({ cells }) => cells.map(({ values }) => values[0]);

describe('nested rows', () => {
  it('follow each subtotal with its inner groups', () => {
    expect(listRows(runCrosstab(SALES, NESTED)).slice(0, 4)).toEqual([
      ['North', 9],
      ['North', 'Store 2', 5],
      ['North', 'Store 10', 4],
      ['South', 8],
    ]);
  });

  it('page through the outer groups, however many inner groups they have', () => {
    const { rows, groupCount } = runCrosstab(MANY_STORES, NESTED, { pageIndex: 2 });
    expect([groupCount, rows[0].labels]).toEqual([120, ['Region 100']]);
  });

  it('count the inner groups that a page leaves out', () => {
    expect(runCrosstab(MANY_STORES, NESTED).rows[0].childCount).toBe(130);
  });

  it('page through the inner groups of parentKey', () => {
    const result = runCrosstab(MANY_STORES, { ...NESTED, parentKey: '"Region 0"' }, { pageIndex: 2 });
    expect(listLabels(result)).toEqual(range(100, 130).map((index) => `Store ${index}`));
  });

  it('have no inner groups for a parentKey that no group has', () => {
    expect(runCrosstab(SALES, { ...NESTED, parentKey: '"East"' })).toMatchObject({ rows: [], groupCount: 0 });
  });

  it('continue an export in the middle of an outer group', () => {
    const result = runCrosstab(MANY_STORES, { ...NESTED, rowOffset: 130 });
    expect(listLabels(result).slice(0, 3)).toEqual(['Store 129', 'Region 1', 'Store 0']);
  });

  it('are empty if no row passes the filters', () => {
    const result = runCrosstab(SALES, { ...NESTED, pivot: BY_MONTH }, { filters: [filterIn('store')] });
    expect(result).toMatchObject({ rows: [], total: { values: [null], cells: [] } });
  });
});

describe('the order of rows', () => {
  it('is by label, with the blank last', () => {
    const result = runCrosstab(SALES, { dimensions: ['region'], order: { direction: 'desc' } });
    expect(listLabels(result)).toEqual(['South', 'North', null]);
  });

  it('is by the cells under one pivot header', () => {
    const order = { columnIndex: 0, headerKey: '"2026-02-01"', direction: 'desc' };
    expect(listLabels(runCrosstab(SALES, { dimensions: ['region'], pivot: BY_MONTH, order }))).toEqual([
      'South',
      'North',
      null,
    ]);
  });

  it('is the default if the column no longer exists', () => {
    const result = runCrosstab(SALES, {
      dimensions: ['region'],
      order: { columnIndex: 5, direction: 'asc' },
    });
    expect(listLabels(result)).toEqual(['North', 'South', null]);
  });

  it('is chronological for year numbers by default', () => {
    const table = createTable({ year: 'number', amount: 'number' }, [
      [2025, 9],
      [2024, 1],
    ]);
    expect(listLabels(runCrosstab(table, { dimensions: ['year'] }))).toEqual(['2024', '2025']);
  });
});

describe('a pivot', () => {
  const query = { dimensions: ['region'], pivot: BY_MONTH };
  const DAYS = createTable({ day: 'date', amount: 'number' }, createDailyRows('2026-01-01', 365, 1));

  it('has a cell for every header', () => {
    expect(listCellValues(findRow(runCrosstab(SALES, query), 'South'))).toEqual([null, 8, null]);
  });

  it('computes the totals of its columns from their rows', () => {
    const { total } = runCrosstab(SALES, { ...query, metrics: ['avg([amount])'] });
    expect([...listCellValues(total), ...total.values]).toEqual([5, 6, 3, 5]);
  });

  it('merges the smallest values into Other', () => {
    const result = runCrosstab(SALES, {
      dimensions: ['region'],
      pivot: { field: 'store', maxHeaderCount: 3 },
    });
    expect([listHeaderLabels(result), listCellValues(result.total)]).toEqual([
      ['Store 3', 'Store 2', 'Other'],
      [8, 5, 7],
    ]);
  });

  it('merges the earliest periods into Other', () => {
    const result = runCrosstab(DAYS, { pivot: { ...BY_MONTH, maxHeaderCount: 3 } });
    expect([listHeaderLabels(result), listCellValues(result.total)]).toEqual([
      ['Other', '2026-11-01', '2026-12-01'],
      [304, 30, 31],
    ]);
  });

  it('marks a period that a filter cuts short', () => {
    const { pivot } = runCrosstab(
      DAYS,
      { pivot: BY_MONTH },
      { filters: [filterBetween('day', '2026-03-10', '2026-04-30')] },
    );
    expect(pivot.headers).toEqual([{ label: '2026-03-01', partial: true }, { label: '2026-04-01' }]);
  });

  it.each([
    ['2026-01-01', 'month'],
    ['2026-12-01', 'week'],
    ['2026-12-25', 'day'],
  ])('from %s chooses the grain %s', (from, expected) => {
    const { pivot } = runCrosstab(
      DAYS,
      { pivot: { field: 'day' } },
      { filters: [filterBetween('day', from, null)] },
    );
    expect(pivot.dimension.grain).toBe(expected);
  });

  it('is never finer than the cadence', () => {
    const table = createTable(
      { day: 'date', amount: 'number' },
      range(1, 7).map((month) => [`2026-0${month}-01`, 1]),
    );
    expect(runCrosstab(table, { pivot: { field: 'day', grain: 'week' } }).pivot.dimension.grain).toBe(
      'month',
    );
  });
});

describe('a share', () => {
  it('of an inner group is of the grand total', () => {
    expect(
      findRow(runCrosstab(SALES, { ...NESTED, calculations: ['share'] }), 'North', 'Store 2').values,
    ).toEqual([0.25]);
  });

  it('of a pivot cell is of the total of its column', () => {
    const result = runCrosstab(SALES, { dimensions: ['region'], pivot: BY_MONTH, calculations: ['share'] });
    expect(listCellValues(findRow(result, 'North'))).toEqual([1, 4 / 12, null]);
  });

  it('of an average is blank', () => {
    const result = runCrosstab(SALES, {
      dimensions: ['region'],
      metrics: ['avg([amount])'],
      calculations: ['share'],
    });
    expect(findRow(result, 'North').values).toEqual([null]);
  });
});
