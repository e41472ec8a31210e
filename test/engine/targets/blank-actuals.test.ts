import { describe, expect, it } from 'vitest';

import { createDailyRows, createTable, filterBetween, filterIn, runWidget } from '../support/run-widget';
import { createRequest } from './support';

describe('a region with a budget and only blank amounts', () => {
  const sales = createTable({ day: 'date', amount: 'number', region: 'text' }, [
    ...createDailyRows('2026-01-01', 69, 10).map((row) => [...row, 'North']),
    ['2026-02-10', null, 'West'],
  ]);
  const filters = [filterBetween('day', '2026-02-01', '2026-02-28'), filterIn('region', 'West')];

  it('has reached none of it in a KPI', () => {
    const kpi = { type: 'kpi', options: { metric: 'Revenue' } };
    expect(runWidget(sales, kpi, createRequest({ filters })).target).toMatchObject({ actual: 0, value: 56 });
  });

  it('has all of it as its variance', () => {
    const measures = [{ measure: { metric: 'Revenue' }, calculations: ['variance'] }];
    const summary = { type: 'summary', dimension: 'region', options: { measures } };
    expect(runWidget(sales, summary, createRequest({ filters })).rows[0].values).toEqual([-56]);
  });
});
