import { describe, expect, it } from 'vitest';

import { isWorkingDay, listDates } from '../support/dated-rows';
import { createTable, filterBetween, filterIn, runWidget } from '../support/run-widget';
import { createRequest, SALES } from '../targets/support';
import { findRow, listRows, runCrosstab } from './run-crosstab';

const FEBRUARY = filterBetween('day', '2026-02-01', '2026-02-28');
const MARCH = filterBetween('day', '2026-03-01', '2026-03-31');

function runVariance(query, filters, table = SALES) {
  const defaults = {
    dimensions: ['region'],
    metrics: ['[Revenue]'],
    calculations: ['value', 'target', 'variance'],
  };
  return runCrosstab(table, { ...defaults, ...query }, createRequest({ filters }));
}

describe('a complete month', () => {
  it('holds each group against its own budget', () => {
    expect(listRows(runVariance({}, [FEBRUARY]))).toEqual([
      ['North', 280, 336, -56],
      ['South', 140, null, null],
      ['West', null, 56, -56],
    ]);
  });

  it('has targets only above a dimension that the budget lacks', () => {
    expect(listRows(runVariance({ dimensions: ['region', 'product'] }, [FEBRUARY]))).toEqual([
      ['North', 280, 336, -56],
      ['North', 'Tent', 280, null, null],
      ['South', 140, null, null],
      ['South', null, 140, null, null],
      ['West', null, 56, -56],
    ]);
  });

  it('has no target in the cells of a pivot that the budget lacks', () => {
    const { total } = runVariance({ pivot: { field: 'product' }, calculations: ['target'] }, [FEBRUARY]);
    expect([...total.cells, total].map(({ values }) => values[0])).toEqual([null, null, 392]);
  });

  it('has no target under a filter that the budget lacks', () => {
    expect(listRows(runVariance({}, [FEBRUARY, filterIn('product', 'Tent')]))).toEqual([
      ['North', 280, null, null],
    ]);
  });

  it('lists no budget-only group unless a column shows the target', () => {
    expect(runVariance({ calculations: ['value'] }, [FEBRUARY]).groupCount).toBe(2);
  });
});

describe('an unfinished month', () => {
  it('shows the whole budget, and the variance on the complete days', () => {
    expect(findRow(runVariance({}, [MARCH]), 'North').values).toEqual([100, 620, -100]);
  });

  it('names those days', () => {
    expect(runVariance({}, [MARCH]).columns[2].elapsedRange).toEqual({
      from: '2026-03-01',
      to: '2026-03-10',
    });
  });

  it.each([
    ['2026-03-10', true],
    ['2026-02-28', false],
  ])('with rows up to %s has isProrated %s', (lastDate, expected) => {
    const rows = listDates('2026-01-01', lastDate).map((day) => [day, 10, 'North']);
    const table = createTable({ day: 'date', amount: 'number', region: 'text' }, rows);
    expect(runVariance({}, [], table).columns[2].target.isProrated).toBe(expected);
  });

  it('is followed by months without a variance', () => {
    const result = runVariance({ dimensions: [{ field: 'day', grain: 'month' }] }, []);
    expect(findRow(result, '2026-04-01').values).toEqual([null, 300, null]);
  });

  it('of working days has the pace of a KPI', () => {
    const rows = listDates('2026-01-01', '2026-03-10')
      .filter(isWorkingDay)
      .map((day) => [day, 10, 'North']);
    const table = createTable({ day: 'date', amount: 'number', region: 'text' }, rows);
    const { pace } = runWidget(
      table,
      { type: 'kpi', formula: '[Revenue]' },
      createRequest({ filters: [MARCH] }),
    ).target;
    expect(runVariance({}, [MARCH], table).total.operands[2]).toEqual({
      current: pace.actual,
      base: pace.value,
    });
  });
});

it('leaves the columns blank for a metric without a target', () => {
  expect(runVariance({ metrics: ['sum([amount])'] }, [FEBRUARY]).total.values).toEqual([420, null, null]);
});
