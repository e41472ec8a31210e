import { OWN_EMAIL } from '@core/access/row-rules';
import { createDashboard, createDataset } from '@test/support/content';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { NORTH, NOT_SOUTH, publishOrders, setUpGroup } from './support';

const LARGE_ORDERS = { field: 'amount', op: 'between', values: [7, null] };

let team;
let orders;

beforeAll(async () => {
  team = await setUpGroup();
});

beforeEach(async () => {
  orders = await publishOrders(team);
});

/** Gives the metric Revenue a budget for June: North 20, South 80. */
async function addBudget({ regionField = 'region', north = 'North' } = {}) {
  const datasetId = await createDataset(team.owner, team.workspaceId, {
    fields: [
      { name: regionField, type: 'text' },
      { name: 'plan', type: 'number' },
      { name: 'month', type: 'date' },
    ],
    rows: [
      [north, 20, '2026-06-01'],
      ['South', 80, '2026-06-01'],
    ],
  });
  const target = { datasetId, formula: 'sum([plan])' };
  await orders.call('saveMetric', { name: 'Revenue', formula: 'sum([amount])', target });
  return {
    limitTo: (...filters) =>
      team.owner.call('setDatasetAccess', { datasetId, rules: [{ groupId: team.groupId, filters }] }),
  };
}

/** Publishes a KPI of Revenue with `overrides`, and returns its answer. */
async function queryWidget(user, overrides = {}, request = {}) {
  const widget = { type: 'kpi', datasetId: orders.datasetId, options: { metric: 'Revenue' }, ...overrides };
  const { widgetIds } = await createDashboard(team.owner, team.workspaceId, { widgets: [widget] });
  return user.call('aggregate', { widgetId: widgetIds[0], ...request });
}

describe('limited actuals and an open budget', () => {
  test.each([
    ['a list of values', NORTH],
    ['an exclusion', NOT_SOUTH],
  ])('compare a member with their part of the budget under %s', async (_description, filter) => {
    await addBudget();
    await orders.limitTo(filter);
    expect((await queryWidget(team.admin)).target).toMatchObject({ actual: 22, value: 100 });
    expect((await queryWidget(team.viewer)).target).toMatchObject({ actual: 15, value: 20 });
  });

  test('match the member’s own address in the budget', async () => {
    await addBudget({ north: team.viewer.email.toUpperCase() });
    await orders.call('appendRows', { rows: [{ region: team.viewer.email, amount: 3, day: '2026-06-04' }] });
    await orders.limitTo({ ...NORTH, values: [OWN_EMAIL] });
    expect((await queryWidget(team.viewer)).target).toMatchObject({ actual: 3, value: 20 });
  });

  test('list no hidden group as one with a budget and no actuals', async () => {
    await addBudget();
    await orders.limitTo(NORTH);
    const { rows } = await team.analyst.call('aggregate', {
      kind: 'query',
      datasetId: orders.datasetId,
      dimensions: [{ field: 'region' }],
      metrics: ['[Revenue]', 'target([Revenue])'],
    });
    expect(rows).toEqual([{ labels: ['North'], values: [15, 20] }]);
  });

  test('give no target if the budget lacks a field of the rule', async () => {
    await addBudget();
    await orders.limitTo(NORTH, LARGE_ORDERS);
    expect((await queryWidget(team.viewer)).target).toMatchObject({ value: null, isUnavailable: true });
  });
});

describe('a budget with rules of its own', () => {
  test('applies if they select the member’s values under another field name', async () => {
    const budget = await addBudget({ regionField: 'area' });
    await budget.limitTo({ ...NORTH, field: 'area' });
    await orders.limitTo(NORTH);
    expect((await queryWidget(team.viewer)).target).toMatchObject({ actual: 15, value: 20 });
  });

  test('gives no target for actuals that are limited further', async () => {
    await (await addBudget()).limitTo(NORTH);
    await orders.limitTo(NORTH, LARGE_ORDERS);
    expect((await queryWidget(team.viewer)).target).toMatchObject({ value: null });
  });

  test('is compared with open actuals only under a filter on the visible part', async () => {
    await (await addBudget()).limitTo(NORTH);
    expect((await queryWidget(team.viewer)).target).toMatchObject({ value: null });
    expect((await queryWidget(team.viewer, {}, { filters: [NORTH] })).target).toMatchObject({
      actual: 15,
      value: 20,
    });
  });
});

describe('a fixed target', () => {
  beforeEach(() => orders.limitTo(NORTH));

  test.each([
    ['sum([amount])', { value: 100, period: 'month' }, undefined],
    ['sum([amount])', { value: 100 }, undefined],
    ['distinct([day])', { value: 100 }, undefined],
    ['avg([amount])', { value: 100 }, 100],
  ])('of %s, %j, is %s for a restricted member', async (formula, target, expected) => {
    await orders.call('saveMetric', { name: 'Revenue', formula, target });
    expect((await queryWidget(team.admin)).target.value).toBe(100);
    expect((await queryWidget(team.viewer)).target?.value).toBe(expected);
  });

  test.each([
    ['sum', 'viewer', true],
    ['avg', 'viewer', false],
    ['sum', 'admin', false],
  ])('typed into a KPI of a %s is omitted for the %s: %s', async (aggregation, role, expected) => {
    const result = await queryWidget(team[role], {
      measure: 'amount',
      aggregation,
      options: { target: 100 },
    });
    expect('omitsWidgetTarget' in result).toBe(expected);
  });

  test.each([
    ['sum', NORTH, true],
    ['avg', NORTH, false],
    ['sum', { field: 'day', op: 'between', values: ['2026-06-01', '2026-06-30'] }, false],
  ])(
    "typed into a KPI of a %s is omitted under the reader's filter %j: %s",
    async (aggregation, filter, expected) => {
      const widget = { measure: 'amount', aggregation, options: { target: 100 } };
      const result = await queryWidget(team.admin, widget, { filters: [filter] });
      expect('omitsWidgetTarget' in result).toBe(expected);
    },
  );

  test("typed into a KPI stays under the dashboard's default filter", async () => {
    const filters = [{ ...NORTH, type: 'text' }];
    const widget = { type: 'kpi', datasetId: orders.datasetId, measure: 'amount', aggregation: 'sum' };
    const { widgetIds } = await createDashboard(team.owner, team.workspaceId, {
      widgets: [{ ...widget, options: { target: 100 } }],
      defaultView: { filters },
    });
    const result = await team.admin.call('aggregate', { widgetId: widgetIds[0], filters });
    expect([result.total, result.omitsWidgetTarget]).toEqual([15, undefined]);
  });

  test('typed into a KPI of a sum is offered for no alert of a restricted member', async () => {
    const widget = { measure: 'amount', aggregation: 'sum', options: { target: 100 } };
    const request = { kind: 'alert', span: null };
    expect((await queryWidget(team.admin, widget, request)).hasTarget).toBe(true);
    expect((await queryWidget(team.viewer, widget, request)).hasTarget).toBe(false);
  });
});
