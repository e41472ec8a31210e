import { describe, expect, it } from 'vitest';

import { createTable, listValues, runWidget } from './support/run-widget';

const createAmounts = (amounts) =>
  createTable(
    { amount: 'number' },
    amounts.map((amount) => [amount]),
  );
const computeTotal = (amounts, aggregation = 'sum') =>
  runWidget(createAmounts(amounts), { type: 'kpi', aggregation }).total;

describe('blank values', () => {
  it.each([
    ['sum', 12],
    ['count', 3],
    ['avg', 4],
    ['min', 2],
    ['max', 8],
    ['distinct', 2],
    ['median', 2],
  ])('are skipped by %s', (aggregation, expected) => {
    expect(computeTotal([2, null, 8, 2], aggregation)).toBe(expected);
  });

  it.each(['sum', 'avg', 'min', 'max', 'median'])('alone make %s null', (aggregation) => {
    expect(computeTotal([null], aggregation)).toBeNull();
  });

  it('count as rows if there is no measure', () => {
    expect(
      runWidget(createAmounts([1, null]), { type: 'kpi', aggregation: 'count', measure: null }).total,
    ).toBe(2);
  });
});

describe('float residue', () => {
  it('does not reach a sum', () => {
    expect(computeTotal([1.1, 2.2, -3.3])).toBe(0);
  });

  it('does not reach an average', () => {
    expect(computeTotal([0.1, 0.2, 0.3], 'avg')).toBe(0.2);
  });

  it('does not reach a median', () => {
    expect(computeTotal([0.1, 0.2], 'median')).toBe(0.15);
  });

  it('does not reach the median of large values that nearly cancel', () => {
    expect(computeTotal([-9_000_000_000_000.01, 9_000_000_000_000.02], 'median')).toBe(0.005);
  });

  it('does not build up over 200,000 large amounts', () => {
    const amounts = [...Array(100_000).fill(1_000_000_000_000.01), ...Array(100_000).fill(-1e12)];
    expect(computeTotal(amounts)).toBe(1_000);
  });

  it('does not swallow a small value between huge ones', () => {
    expect(computeTotal([1e100, 0.07, -1e100])).toBe(0.07);
  });

  it('does not reach a sum of 17-digit values', () => {
    expect(computeTotal([0.30000000000000004, 1234.5678901234567, -1234.8678901234])).toBe(5.670004e-11);
  });

  it('does not reach a sum of tiny values', () => {
    expect(computeTotal([1.1e-30, 2.2e-30])).toBe(3.3e-30);
  });

  it('does not appear when values have more decimal places than their column', () => {
    const table = createAmounts([1 / 3, 1 / 3, 1 / 3]);
    table.columns.get('amount').decimalPlaces = 6;
    expect(runWidget(table, { type: 'kpi' }).total).toBe(1);
  });

  it('does not appear when such values are mixed with ones too large to scale', () => {
    const table = createAmounts([1e12, 1 / 3, 1 / 3, 1 / 3, -1e12]);
    table.columns.get('amount').decimalPlaces = 6;
    expect(runWidget(table, { type: 'kpi' }).total).toBe(1);
  });
});

describe('a sum of large integers', () => {
  it.each([1e9 - 1, 1e9, 2 ** 31, 2 ** 50 - 1, 2 ** 50])('is exact at the limb boundary %d', (amount) => {
    expect(computeTotal([amount, amount, -amount, 1])).toBe(amount + 1);
  });

  it('is exact if group sums exceed the safe integers and cancel in the total', () => {
    const amount = 2 ** 50 - 1;
    const table = createTable({ region: 'text', amount: 'number' }, [
      ...Array(101).fill(['North', amount]),
      ...Array(101).fill(['South', -amount]),
      ['South', 3],
    ]);
    expect(runWidget(table, { dimension: 'region' }).total).toBe(3);
  });
});

describe('a ratio', () => {
  const table = createTable({ region: 'text', profit: 'number', amount: 'number' }, [
    ['North', 0.5, 1],
    ['North', 0.5, 9],
    ['South', 2, 0],
  ]);
  const result = runWidget(table, {
    dimension: 'region',
    aggregation: 'ratio',
    measure: 'profit',
    options: { denominator: 'amount' },
  });

  it('divides sums, and is null where the denominator is zero', () => {
    expect(listValues(result)).toEqual([0.1, null]);
  });

  it('has its total computed from all rows', () => {
    expect(result.total).toBe(0.3);
  });
});

describe('transforms', () => {
  const table = createTable({ day: 'date', amount: 'number' }, [
    ['2026-03-01', 0.1],
    ['2026-03-03', 0.2],
    ['2026-03-04', 0.1],
    [null, 0.4],
  ]);
  const runLine = (aggregation, transform) =>
    listValues(runWidget(table, { type: 'line', dimension: 'day', aggregation, options: { transform } }));

  it('carry a running total over empty periods and leave undated rows out of it', () => {
    expect(runLine('sum', 'running-total')).toEqual([0.1, 0.1, 0.3, 0.4, 0.4]);
  });

  it('count a repeated value once in a running distinct count', () => {
    expect(runLine('distinct', 'running-total')).toEqual([1, 1, 2, 2, 1]);
  });

  it('give shares of the total of all rows', () => {
    expect(runLine('sum', 'share-of-total')).toEqual([0.125, 0, 0.25, 0.125, 0.5]);
  });
});

describe('an invalid widget', () => {
  const table = createTable({ region: 'text', amount: 'number' }, []);

  it.each([
    ['measureNotNumeric', { measure: 'region' }],
    ['measureMissing', { measure: null }],
    ['fieldNotFound', { dimension: 'country' }],
    ['dimensionMissing', { dimension: null }],
    ['denominatorMissing', { aggregation: 'ratio' }],
    ['dateFieldNotDate', { type: 'kpi', options: { dateField: 'region' } }],
    ['columnsMissing', { type: 'table', dimension: null, measure: null }],
  ])('is refused with %s', (reason, overrides) => {
    expect(() => runWidget(table, { dimension: 'region', ...overrides })).toThrow(
      expect.objectContaining({ reason }),
    );
  });
});
