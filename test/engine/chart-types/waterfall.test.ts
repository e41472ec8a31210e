import { describe, expect, it } from 'vitest';

import { createTable, filterBetween, runWidget } from '../support/run-widget';
import { createRequest, SALES } from '../targets/support';

const FEBRUARY = filterBetween('day', '2026-02-01', '2026-02-28');

describe('from the previous period', () => {
  const AMOUNTS = { A: [10, 50], B: [40, 10], C: [5, 6], D: [5, 7], E: [null, 4], F: [2, null] };
  const STORES = createTable(
    { day: 'date', store: 'text', amount: 'number', customer: 'text' },
    Object.entries(AMOUNTS)
      .flatMap(([store, amounts]) =>
        amounts.map((amount, index) => [`2026-0${index + 1}-01`, store, amount, 'Ann']),
      )
      .filter(([, , amount]) => amount !== null),
  );
  const runWaterfall = (widget, filter = FEBRUARY) =>
    runWidget(STORES, { type: 'waterfall', dimension: 'store', ...widget }, { filters: [filter] });

  it('runs from the largest rise to the largest fall, with new and lost groups', () => {
    expect(runWaterfall({}).steps.map(({ label }) => label)).toEqual(['A', 'E', 'D', 'C', 'F', 'B']);
  });

  it('merges all but the largest differences into Other', () => {
    expect(runWaterfall({ options: { topCount: 2 } }).steps).toMatchObject([
      { label: 'A' },
      { label: 'B' },
      { other: true, base: 12, current: 17 },
    ]);
  });

  it.each(['avg([amount])', 'distinct([customer])'])('has totals but no steps for %s', (formula) => {
    expect(runWaterfall({ formula })).toMatchObject({ total: { base: expect.any(Number) }, steps: [] });
  });

  it('has no total if the data begins in the period', () => {
    expect(runWaterfall({}, filterBetween('day', '2026-01-01', '2026-01-31')).total).toBeNull();
  });
});

describe('from the budget', () => {
  function runWaterfall(dimension, filter) {
    const widget = { type: 'waterfall', dimension, options: { metric: 'Revenue', base: 'target' } };
    return runWidget(SALES, widget, createRequest({ filters: [filter] }));
  }

  it('has steps for the groups without a budget and without sales', () => {
    expect(runWaterfall('region', FEBRUARY)).toMatchObject({
      total: { base: 392, current: 420 },
      steps: [
        { label: 'South', base: 0, current: 140 },
        { label: 'North', base: 336, current: 280 },
        { label: 'West', base: 56, current: 0 },
      ],
    });
  });

  it('starts from the budget so far in an unfinished month', () => {
    expect(runWaterfall('region', filterBetween('day', '2026-03-01', '2026-03-31')).total).toEqual({
      base: 200,
      current: 150,
    });
  });

  it('has no total if the budget lacks the dimension', () => {
    expect(runWaterfall('product', FEBRUARY)).toMatchObject({
      total: null,
      target: { missingFields: ['product'] },
    });
  });
});
