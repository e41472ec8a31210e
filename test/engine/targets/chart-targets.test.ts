import { describe, expect, it } from 'vitest';

import { createDailyRows, createTable, filterBetween, filterIn, runWidget } from '../support/run-widget';
import { BUDGET_FIELD_TYPES, createRequest, SALES } from './support';

const FEBRUARY = filterBetween('day', '2026-02-01', '2026-02-28');
const MARCH = filterBetween('day', '2026-03-01', '2026-03-31');
const BY_MONTH = { dimension: 'day', options: { grain: 'month' } };
const FEBRUARY_BUDGET = createTable(BUDGET_FIELD_TYPES, [['2026-02-01', 'North', 400]]);

function runRevenue({ options, ...widget }, { table = SALES, ...request } = {}) {
  return runWidget(table, { ...widget, options: { metric: 'Revenue', ...options } }, createRequest(request));
}

function listTargets({ groups }) {
  return groups.map(({ label, value, target }) => [label, value, target?.value]);
}

describe('a KPI', () => {
  const getTarget = (request) => runRevenue({ type: 'kpi' }, request).target;

  it('follows the filters', () => {
    expect(getTarget({ filters: [FEBRUARY, filterIn('region', 'North')] })).toMatchObject({
      actual: 280,
      value: 336,
      isUnfinished: false,
      hasUncoveredRows: false,
    });
  });

  it('takes the month that it compares if no date is filtered', () => {
    expect(getTarget()).toMatchObject({
      actual: 420,
      value: 392,
      range: { from: '2026-02-01', to: '2026-02-28' },
    });
  });

  it('judges the pace of an unfinished month without today', () => {
    expect(getTarget({ filters: [MARCH], today: '2026-03-10' })).toMatchObject({
      actual: 150,
      value: 620,
      isUnfinished: true,
      pace: { actual: 135, value: 180 },
    });
  });

  it('judges pace by working days if there are no rows at weekends', () => {
    const rows = createDailyRows('2026-01-01', 61, 10).filter(([day]) => new Date(day).getUTCDay() % 6 > 0);
    const table = createTable({ day: 'date', amount: 'number' }, rows);
    const { pace } = getTarget({ table, filters: [MARCH], today: '2026-03-03' });
    expect(pace).toEqual({ actual: 10, value: expect.closeTo(620 / 22, 9) });
  });

  it('holds only the budgeted days against the budget', () => {
    const filters = [filterBetween('day', '2026-01-01', '2026-02-28')];
    expect(getTarget({ budget: FEBRUARY_BUDGET, filters })).toMatchObject({
      actual: 420,
      value: 400,
      hasUncoveredRows: true,
    });
  });

  it('does not count the months before the data as a shortfall', () => {
    const table = createTable({ day: 'date', amount: 'number' }, createDailyRows('2026-02-03', 26, 10));
    const filters = [filterBetween('day', '2026-01-01', '2026-02-28')];
    expect(getTarget({ table, filters })).toMatchObject({ actual: 260, value: 392, isCut: true });
  });

  it('holds a closing balance against the budget of the month that the data has reached', () => {
    const metric = {
      formula: 'closing(sum([amount]))',
      target: { datasetId: 'budget', formula: 'closing(sum([Amount]))' },
    };
    expect(getTarget({ metric, filters: [filterBetween('day', '2026-01-01', '2026-12-31')] })).toMatchObject({
      actual: 15,
      value: 620,
    });
  });

  it('holds the latest month against a level', () => {
    expect(getTarget({ metric: { formula: 'avg([amount])', target: { value: 8 } } })).toMatchObject({
      kind: 'level',
      actual: 7.5,
      value: 8,
    });
  });
});

describe('a chart', () => {
  it.each([{ type: 'kpi' }, { type: 'line', dimension: 'day' }])(
    'is otherwise the same with a target: $type',
    (widget) => {
      const removeTargets = (result) =>
        JSON.parse(JSON.stringify(result, (key, value) => (key.startsWith('target') ? undefined : value)));
      const filters = [FEBRUARY];
      expect(removeTargets(runRevenue(widget, { filters }))).toEqual(
        removeTargets(runRevenue(widget, { filters, metric: { target: null } })),
      );
    },
  );

  it('shows a group with a budget and no actuals', () => {
    expect(listTargets(runRevenue({ dimension: 'region' }, { filters: [FEBRUARY] }))).toEqual([
      ['North', 280, 336],
      ['South', 140, undefined],
      ['West', null, 56],
    ]);
  });

  it('gives Other the budget of the groups in it', () => {
    const result = runRevenue({ dimension: 'region', options: { topCount: 1 } }, { filters: [FEBRUARY] });
    expect(listTargets(result).at(-1)).toEqual(['Other', 140, 56]);
  });

  it('has no target by a field that the budget lacks', () => {
    const { groups, target } = runRevenue({ dimension: 'product' });
    expect([groups.filter((group) => group.target), target.missingFields]).toEqual([[], ['product']]);
  });

  it('shows the budgeted months to come', () => {
    expect(listTargets(runRevenue(BY_MONTH))).toEqual([
      ['2026-01-01', 465, 310],
      ['2026-02-01', 420, 392],
      ['2026-03-01', 150, 620],
      ['2026-04-01', null, 300],
    ]);
  });

  it('adds up the target of a running total', () => {
    const { groups } = runRevenue({
      dimension: 'day',
      options: { grain: 'month', transform: 'running-total' },
    });
    expect(groups.map(({ target }) => target.value)).toEqual([310, 702, 1322, 1622]);
  });

  it('marks the share that a week gets of its month', () => {
    const { groups } = runRevenue({ dimension: 'day', options: { grain: 'week' } }, { filters: [FEBRUARY] });
    expect(groups[1].target).toEqual({ value: 98, isProrated: true });
  });

  it('gives no target to a period that the budget covers only in part', () => {
    const result = runRevenue(
      { dimension: 'day', options: { grain: 'quarter' } },
      { budget: FEBRUARY_BUDGET },
    );
    expect(listTargets(result)).toEqual([['2026-01-01', 1035, undefined]]);
  });

  it('gives each bar its value on the budgeted days', () => {
    expect(runRevenue({ dimension: 'region' }, { budget: FEBRUARY_BUDGET }).groups[0]).toMatchObject({
      value: 690,
      target: { actual: 280, value: 400 },
    });
  });

  it('draws a formula that reads a target', () => {
    const result = runRevenue(
      { dimension: 'region', formula: '[Revenue] / target([Revenue])' },
      { filters: [FEBRUARY] },
    );
    expect(result.groups.map(({ label, value }) => [label, value])).toEqual([
      ['North', 280 / 336],
      ['West', 0],
      ['South', null],
    ]);
  });
});
