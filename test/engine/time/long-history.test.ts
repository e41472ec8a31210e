import { describe, expect, it } from 'vitest';

import {
  createRows,
  findPeriod,
  LAST_MONTH,
  listDates,
  runDatedWidget,
  runKpi,
  runLine,
  THIS_MONTH,
} from '../support/dated-rows';
import { filterBetween, filterRelative, listValues } from '../support/run-widget';

describe('four years of rows', () => {
  const rows = createRows(listDates('2023-01-01', '2027-01-08'), 10);

  it('name the base of each point without a date filter', () => {
    expect(findPeriod(runLine(rows), '2026-12-01').previousRange).toEqual({
      from: '2025-12-01',
      to: '2025-12-31',
    });
  });

  it('keep the total of all rows in a KPI', () => {
    expect(runKpi(rows)).toMatchObject({
      total: 14_690,
      comparison: { current: { from: '2026-12-01', value: 310 } },
    });
  });

  it.each([
    ['no filter', []],
    ['last month', [LAST_MONTH]],
    ['this month', [THIS_MONTH]],
    ['the last 30 days', [filterRelative('day', { unit: 'day', count: 30 })]],
  ])('end the sparkline with the compared ranges under %s', (_description, filters) => {
    const { sparkline, comparison } = runKpi(rows, filters);
    expect(sparkline.groups.slice(-2)).toMatchObject(
      [comparison.previous, comparison.current].map(({ from, value }) => ({ label: from, value })),
    );
  });

  it("keep the sparkline within the widget's own dates", () => {
    const { sparkline } = runDatedWidget(rows, { type: 'kpi', localFilters: [LAST_MONTH] });
    expect(sparkline.range).toEqual({ from: '2026-12-01', to: '2026-12-31' });
  });
});

it('draws the running total of a year that has only one year before it', () => {
  const rows = createRows(listDates('2025-01-01', '2027-01-08'), 10);
  const april = filterBetween('day', '2026-04-01', '2026-04-30');
  const { sparkline } = runKpi(rows, [april], { window: { unit: 'year', count: 1 } });
  expect(listValues(sparkline)).toEqual([310, 590, 900, 1_200]);
});
