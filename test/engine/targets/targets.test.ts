import { describe, expect, it } from 'vitest';

import { createTable, filterBetween, filterIn, runSummary } from '../support/run-widget';
import { BUDGET_FIELD_TYPES, createRequest, SALES } from './support';

const MONTH = { field: 'day', grain: 'month' };
const FEBRUARY = filterBetween('day', '2026-02-01', '2026-02-28');

function summarize(query, { table = SALES, ...request } = {}) {
  return runSummary(table, { metrics: ['target([Revenue])'], ...query }, createRequest(request));
}

function listRows({ rows }) {
  return rows.map(({ labels, values }) => [...labels, ...values]);
}

function computeTarget(request) {
  return summarize({}, request).totals[0];
}

describe('a budget', () => {
  it('is aligned by fields of the same name, and shows a group without actuals', () => {
    const metrics = ['[Revenue]', 'target([Revenue])', '[Revenue] - target([Revenue])'];
    const result = summarize({ dimensions: ['region'], metrics }, { filters: [FEBRUARY] });
    expect(listRows(result)).toEqual([
      ['North', 280, 336, -56],
      ['South', 140, null, null],
      ['West', null, 56, -56],
    ]);
    expect(result).toMatchObject({ totals: [420, 392, 28], groupCount: 3, rowCount: 56 });
  });

  it('is aligned by main date, whatever the two fields are called', () => {
    expect(listRows(summarize({ dimensions: [MONTH] }))).toEqual([
      ['2026-01-01', 310],
      ['2026-02-01', 392],
      ['2026-03-01', 620],
      ['2026-04-01', 300],
    ]);
  });

  it('gives part of a month its share of the days, and says so', () => {
    expect(summarize({}, { filters: [filterBetween('day', '2026-01-22', '2026-02-07')] })).toMatchObject({
      totals: [100 + 98],
      targetNotes: { isProrated: true },
    });
  });

  it.each([false, true])('gives no target under a filter that it lacks (exclude: %s)', (exclude) => {
    expect(summarize({}, { filters: [{ ...filterIn('product', 'Tent'), exclude }] })).toMatchObject({
      totals: [null],
      targetNotes: { missingFields: ['product'] },
    });
  });

  it('is not filtered by its own amounts', () => {
    expect(computeTarget({ filters: [filterBetween('amount', 0, 400)] })).toBeNull();
  });

  it('gives no target under a dimension that it lacks, not even to the blanks', () => {
    expect(listRows(summarize({ dimensions: ['product'] }))).toEqual([
      ['Tent', null],
      [null, null],
    ]);
  });

  it('gives the subtotals above a dimension that it lacks', () => {
    const { subtotals, totals } = summarize(
      { dimensions: ['region', 'product'], includeSubtotals: true },
      { filters: [FEBRUARY] },
    );
    expect([listRows({ rows: subtotals }), totals]).toEqual([
      [
        ['North', 336],
        ['South', null],
      ],
      [392],
    ]);
  });

  it.each([
    ['[region] = "West"', 56],
    ['[product] <> "Tent"', null],
  ])('follows the condition %s around it', (condition, expected) => {
    expect(summarize({ metrics: [`where(target([Revenue]), ${condition})`] }).totals).toEqual([expected]);
  });

  it('without dates has a target only while no date is filtered', () => {
    const budget = createTable({ Region: 'text', Amount: 'number' }, [['North', 900]]);
    expect([computeTarget({ budget }), computeTarget({ budget, filters: [FEBRUARY] })]).toEqual([900, null]);
  });

  it.each([
    ['one month', ['2026-02-01'], 1],
    ['month ends', ['2026-01-31', '2026-02-28'], 1],
    ['quarters', ['2026-01-01', '2026-04-01', '2026-07-01'], 28 / 90],
    ['fiscal years', ['2024-04-01', '2025-04-01', '2026-04-01'], 28 / 365],
    ['days', ['2026-01-31', '2026-02-01', '2026-02-02'], 2],
  ])('reads the period of a row from its dates: %s', (_name, dates, expectedShare) => {
    const budget = createTable(
      BUDGET_FIELD_TYPES,
      dates.map((date) => [date, 'North', 1]),
    );
    expect(computeTarget({ budget, filters: [FEBRUARY] })).toBeCloseTo(expectedShare, 12);
  });

  it('keeps a month whole for actuals that have one date a month', () => {
    const table = createTable(
      { day: 'date', amount: 'number' },
      ['01', '02', '03'].map((month) => [`2026-${month}-01`, 1]),
    );
    const filters = [filterBetween('day', '2026-01-15', '2026-02-10')];
    expect(listRows(summarize({ dimensions: ['day'] }, { table, filters }))).toEqual([['2026-02-01', 392]]);
  });

  it.each([
    ['day', 14],
    ['hour', null],
  ])('gives a time of day by %s the target %s', (grain, expected) => {
    const table = createTable({ day: 'datetime', amount: 'number' }, [['2026-02-01 00:30:00', 1]]);
    expect(
      summarize({ dimensions: [{ field: 'day', grain }] }, { table, filters: [FEBRUARY] }).rows[0].values,
    ).toEqual([expected]);
  });

  it('does not prorate an average, and reads each row once', () => {
    const metric = { target: { datasetId: 'budget', formula: 'avg([Amount])' } };
    expect(computeTarget({ metric, filters: [filterBetween('day', '2026-01-30', '2026-02-20')] })).toBe(234);
  });

  it('leaves no residue in a variance of cents', () => {
    const table = createTable({ day: 'date', amount: 'number' }, [['2026-01-05', 1_000_000.1]]);
    const budget = createTable(BUDGET_FIELD_TYPES, [['2026-01-01', 'North', 1_000_000.05]]);
    expect(summarize({ metrics: ['[Revenue] - target([Revenue])'] }, { table, budget }).totals).toEqual([
      0.05,
    ]);
  });

  it.each([
    ['no rows', { budget: createTable(BUDGET_FIELD_TYPES, []) }, false],
    ['been deleted', { budgets: {} }, true],
  ])('gives no target if it has %s', (_name, request, isUnavailable) => {
    expect(summarize({ dimensions: ['region'] }, request)).toMatchObject({
      totals: [null],
      targetNotes: { isUnavailable },
    });
  });

  it('is shown before any actuals are loaded', () => {
    expect(
      summarize({ dimensions: [MONTH] }, { table: createTable({ day: 'date', amount: 'number' }, []) })
        .groupCount,
    ).toBe(4);
  });
});

describe('a fixed target', () => {
  const metric = { target: { value: 280, period: 'month' } };

  it.each([
    ['the months of the data', [], 840],
    ['a filtered year', [filterBetween('day', '2026-01-01', '2026-12-31')], 3360],
    ['a week', [filterBetween('day', '2026-02-02', '2026-02-08')], 70],
    ['one region', [filterIn('region', 'North')], null],
  ])('per month gives %s its due', (_name, filters, expected) => {
    expect(computeTarget({ metric, filters })).toBe(expected);
  });

  it('refuses more periods than it can spread', () => {
    expect(() =>
      computeTarget({ metric, filters: [filterBetween('day', '0001-01-01', '9999-12-31')] }),
    ).toThrow('too many groups or periods');
  });

  it.each([
    ['avg([amount])', 8],
    ['sum([amount])', null],
  ])('as a level of %s gives each region %s', (formula, expected) => {
    const result = summarize({ dimensions: ['region'] }, { metric: { formula, target: { value: 8 } } });
    expect([result.rows[0].values, result.totals]).toEqual([[expected], [8]]);
  });
});

it('gives a metric without a target a blank one', () => {
  expect(computeTarget({ metric: { target: null } })).toBeNull();
});
