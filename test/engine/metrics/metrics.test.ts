import { aggregateRows } from '@server/engine/aggregate';
import { createScanCache } from '@server/engine/memoize';
import { compileMetric } from '@server/engine/metrics/compile-metric';
import { selectRows } from '@server/engine/selection';
import { describe, expect, it } from 'vitest';

import { runChange } from '../change/run-change';
import {
  createScope,
  createTable,
  listPairs,
  listValues,
  runSummary,
  runWidget,
} from '../support/run-widget';

const ORDERS = createTable(
  { order: 'text', region: 'text', kind: 'text', price: 'number', quantity: 'number', day: 'date' },
  [
    ['A', 'North', 'sale', 1.1, 3, '2026-03-01'],
    ['A', 'North', 'sale', 0.2, 1, '2026-03-01'],
    ['B', 'North', 'refund', 0.5, 1, '2026-03-03'],
    ['C', 'South', 'sale', 10, 2, '2026-03-02'],
    ['D', 'South', 'sale', null, 4, null],
  ],
);
const REFUNDS = 'where(sum([price]), [kind] = "refund")';

function computeTotal(formula, table = ORDERS) {
  return runSummary(table, { metrics: [formula] }).totals[0];
}

function computeByLabel(formula, dimension, table = ORDERS) {
  const { rows } = runSummary(table, { dimensions: [dimension], metrics: [formula] });
  return Object.fromEntries(rows.map(({ labels, values }) => [labels[0], values[0]]));
}

it.each([
  ['count()', 5],
  ['count([price])', 4],
  ['SUM([Price] * [quantity])', 24],
  ['sum([price] * [quantity]) / distinct([order])', 6],
  ['sum([price]) - 11.7', 0.1],
  ['sum(1)', 5],
  ['avg([kind] = "sale")', 0.8],
  ['ratio([quantity], [quantity] * 4)', 0.25],
  ['max([price]) - min([price])', 9.8],
  ['days(min([day]), max([day]))', 2],
  ['median([price])', 0.8],
  ['percentile([price], 0.9)', 7.33],
  ['percentile([price], 0)', 0.2],
  ['percentile([price], 1)', 10],
  ['distinct(if([price] > 1, "large", "small"))', 2],
  ['where(count(), [region] = "north")', 3],
  ['where(where(count(), [region] = "North"), [day] >= "2026-03-02")', 1],
  ['where(count(), not([price] > 1))', 2],
  ['where(sum([price]) / count(), [kind] = "refund")', 0.5],
  ['where(sum([price]), [region] = "West")', null],
  ['sum([price]) / where(count(), [region] = "West")', null],
  ['round(avg([price]), 1)', 3],
  ['if(count() > 4, max([quantity]), 0)', 4],
  ['0.19', 0.19],
])('%s gives %j', (formula, expected) => {
  expect(computeTotal(formula)).toBe(expected);
});

it.each([
  ['[price] * 2', 'formulaNeedsAggregate', 0, 7],
  ['[Revenue]', 'formulaUnknownMetric', 0, 9],
  ['sum([cost])', 'fieldNotFound', 4, 10],
  ['sum([cost] * 2)', 'formulaUnknownField', 4, 10],
  ['sum([region])', 'measureNotNumeric', 4, 12],
  ['max([day])', 'measureNotNumeric', 4, 9],
  ['max([day]) + 1', 'formulaNotNumeric', 0, 14],
  ['sum([price] - avg([price]))', 'formulaNestedAggregate', 14, 25],
  ['where(count(), sum([price]) > 1)', 'formulaNestedAggregate', 15, 26],
  ['where(count(), [price])', 'formulaWrongOperands', 0, 22],
  ['where(count())', 'formulaWrongOperands', 0, 11],
  ['count([price] > 1)', 'formulaWrongOperands', 0, 17],
  ['sum()', 'formulaWrongOperands', 0, 3],
  ['percentile([price], 90)', 'formulaWrongOperands', 0, 22],
  ['percentile([price], -0.1)', 'formulaWrongOperands', 0, 24],
  ['percentile([price], [quantity])', 'formulaWrongOperands', 0, 30],
  ['constructor([price])', 'formulaUnknownFunction', 0, 19],
  [Array(21).fill('count()').join('+'), 'formulaTooManyAggregates', 0, 167],
])('%j is refused as %s at %d–%d', (formula, reason, start, end) => {
  const parameters = expect.objectContaining({ start, end });
  expect(() => computeTotal(formula)).toThrow(expect.objectContaining({ reason, parameters }));
});

it.each([
  [`sum([price]) - ${REFUNDS}`, true],
  ['-1.19 * sum([price]) / 100', true],
  ['sum([price]) + 1', false],
  ['sum([price]) * count()', false],
  ['1 / count()', false],
  ['closing(count())', false],
])('%s is additive: %j', (formula, expected) => {
  expect(compileMetric(formula, createScope(ORDERS)).isAdditive).toBe(expected);
});

it('refuses a metric whose states would not fit the memory', () => {
  const metric = compileMetric(Array(20).fill('count()').join('+'), createScope(ORDERS));
  const grouping = { codes: new Uint32Array(ORDERS.rowCount), groupCount: 1_000_000 };
  expect(() => aggregateRows(ORDERS, selectRows(ORDERS, [], createScanCache()), grouping, metric)).toThrow(
    expect.objectContaining({ reason: 'metricHasTooManyGroups' }),
  );
});

it('subtracts nothing where a total has no rows', () => {
  expect(computeByLabel(`sum([price]) - ${REFUNDS}`, 'region')).toEqual({ North: 1.3, South: 10 });
});

it('leaves a difference blank where an average has no rows', () => {
  const formula = 'avg([price]) - where(avg([price]), [kind] = "refund")';
  expect(computeByLabel(formula, 'region')).toEqual({ North: 0.1, South: null });
});

describe('closing', () => {
  const CLOSING_STOCK = 'closing(sum([stock]))';
  const STOCK = createTable({ day: 'date', store: 'text', stock: 'number' }, [
    ['2026-01-15', 'East', 100],
    ['2026-01-31', 'East', 10],
    ['2026-01-31', 'West', 20],
    ['2026-02-27', 'East', 4],
    ['2026-02-28', 'East', null],
    [null, 'West', 1_000],
  ]);

  it('takes the last date with a value in each period', () => {
    expect(computeByLabel(CLOSING_STOCK, { field: 'day', grain: 'month' }, STOCK)).toEqual({
      '2026-01-01': 30,
      '2026-02-01': 4,
      null: null,
    });
  });

  it('has the last period as its total, not the sum of the periods', () => {
    const query = { dimensions: [{ field: 'day', grain: 'month' }], metrics: [CLOSING_STOCK] };
    expect(runSummary(STOCK, query).totals).toEqual([4]);
  });

  it('gives a group the value that a filter on it gives', () => {
    expect(computeByLabel(CLOSING_STOCK, 'store', STOCK)).toEqual({ East: 4, West: 20 });
  });

  it.each([
    ['where(closing(count([stock])), [store] = "West")', 1],
    ['closing(where(count([stock]), [store] = "West"))', 0],
  ])('applies %s from the outside in', (formula, expected) => {
    expect(computeTotal(formula, STOCK)).toBe(expected);
  });

  it('is refused without a date field', () => {
    expect(() => computeTotal(CLOSING_STOCK, createTable({ stock: 'number' }, []))).toThrow(
      expect.objectContaining({ reason: 'formulaNeedsDateField' }),
    );
  });
});

describe('in a chart', () => {
  it('Other is computed from its rows', () => {
    const widget = { formula: 'sum([quantity]) / count()', dimension: 'order', options: { topCount: 1 } };
    expect(listPairs(runWidget(ORDERS, widget))).toEqual([
      ['D', 4],
      ['Other', 1.75],
    ]);
  });

  it('a sum is 0 in a period whose rows all fail its condition', () => {
    const localFilters = [{ field: 'day', op: 'between', values: ['2026-03-01', null] }];
    const widget = { formula: REFUNDS, type: 'line', dimension: 'day', localFilters };
    expect(listValues(runWidget(ORDERS, widget))).toEqual([0, 0, 0.5]);
  });
});

it.each([
  ['sum([amount]) - count()', 'additive'],
  ['100 * sum([amount]) / count()', 'mix-rate'],
  ['sum([amount]) / max([amount])', 'none'],
])('a change in %s is explained by the method %s', (formula, expected) => {
  const table = createTable({ period: 'number', amount: 'number' }, [
    [0, 2],
    [1, 5],
  ]);
  expect(runChange(table, { formula }).method).toBe(expected);
});
