import { mapMetricFormula } from '@core/metrics/metric-references';
import { compileMetric } from '@server/engine/metrics/compile-metric';
import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';

import { createScope, createTable, runRows, runSummary, runWidget } from '../support/run-widget';

const TABLE = createTable({ region: 'text', order: 'text', amount: 'number', day: 'date' }, [
  ['North', 'A', 10, '2026-06-01'],
  ['North', 'A', 5, '2026-06-01'],
  ['South', 'B', 9, '2026-06-02'],
]);
const metrics = [
  { name: 'Revenue', formula: 'sum([amount])', format: { style: 'currency', currency: 'USD' } },
  { name: 'Orders', formula: 'distinct([order])' },
  { name: 'Average order', formula: '[Revenue] / [Orders]', goodDirection: 'down' },
  { name: 'amount', formula: 'sum([amount]) * 2' },
  { name: 'Broken', formula: 'sum([salary])' },
];

function captureError(formula, namedMetrics = metrics) {
  try {
    compileMetric(formula, createScope(TABLE, { metrics: namedMetrics }));
  } catch (error) {
    return error;
  }
}

describe('a reference to a named metric', () => {
  it.each([
    ['[average ORDER]', 12],
    ['where([Average order], [region] = "North")', 15],
    ['[amount] + sum([amount])', 72],
  ])('gives %s the value %d', (formula, expected) => {
    expect(runSummary(TABLE, { metrics: [formula] }, { metrics }).totals).toEqual([expected]);
  });

  it('describes the metric in a chart without its formula', () => {
    const result = runWidget(
      TABLE,
      { dimension: 'region', options: { metric: 'Average order' } },
      { metrics },
    );
    expect(result.metric).toEqual({ name: 'Average order', goodDirection: 'down', isAdditive: false });
  });

  it('describes each metric of a summary', () => {
    expect(runSummary(TABLE, { metrics: ['[Revenue]', '[Revenue] + 1'] }, { metrics }).metrics).toEqual([
      { name: 'Revenue', format: metrics[0].format, goodDirection: 'up', isAdditive: true },
      { name: null, goodDirection: 'up', isAdditive: false },
    ]);
  });

  it('locates an unknown name', () => {
    expect(captureError('1 + [Revenu]')).toMatchObject({
      reason: 'formulaUnknownMetric',
      parameters: { start: 4, end: 12 },
    });
  });

  it('locates a broken metric without revealing its fields', () => {
    expect(captureError('1 + [Broken]').parameters).toEqual({ metric: 'Broken', start: 4, end: 12 });
  });

  it('names the metrics of a cycle', () => {
    const cycle = [
      { name: 'A', formula: '[B] + 1' },
      { name: 'B', formula: '[A] * 2' },
    ];
    expect(captureError('[A]', cycle).message).toContain('A → B → A');
  });

  it('stops expanding metrics that double at every step', () => {
    const chain = range(60).map((index) => ({
      name: `M${index}`,
      formula: index === 0 ? '1' : `[M${index - 1}] + [M${index - 1}]`,
    }));
    expect(captureError('[M59]', chain).reason).toBe('formulaTooManyMetrics');
  });
});

describe('the rows behind a metric', () => {
  it.each([
    ['[Average order]', [10, 5, 9]],
    ['where([Revenue], [region] = "North")', [10, 5]],
    ['where([Revenue], [amount] = 10) - where([Revenue], [amount] = 9)', [10, 9]],
    ['closing([Revenue])', [9]],
  ])('of %s are those that it reads', (metric, expected) => {
    const { table, rowCount } = runRows(TABLE, { columns: ['amount'], metric }, { metrics });
    expect([table.rows.flat(), rowCount]).toEqual([expected, expected.length]);
  });
});

it('tells fields from metrics when it maps the references of a formula', () => {
  const mapField = (name) => (name === 'a' ? 'field' : name.toUpperCase());
  expect(
    mapMetricFormula('WHERE([a], if([a] = "(,[a]", 1, 2) > 1) / sum (([a])) + target([a])', mapField),
  ).toBe('WHERE([A], if([field] = "(,[a]", 1, 2) > 1) / sum (([field])) + target([A])');
});
