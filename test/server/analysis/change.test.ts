import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { beforeAll, describe, expect, test } from 'vitest';

const JANUARY = { from: '2026-01-01', to: '2026-01-31' };
const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const APRIL = { from: '2026-04-01', to: '2026-04-30' };
const APRIL_FILTER = { field: 'day', op: 'between', values: [APRIL.from, APRIL.to] };

let team;
let datasetId;

beforeAll(async () => {
  team = await createTeam();
  const fields = Object.entries({ day: 'date', region: 'text', seller: 'text', amount: 'number' });
  datasetId = await createDataset(team.analyst, team.workspaceId, {
    fields: fields.map(([name, type]) => ({ name, type })),
    rows: [
      ['2026-01-01', 'North', 'Ann', 900],
      ['2026-03-01', 'North', 'Ann', 8],
      ['2026-03-02', 'South', 'Ben', 90],
      ['2026-04-01', 'North', 'Ann', 10],
      ['2026-04-30', 'South', 'Ben', 2],
    ],
  });
});

async function createRequest({ widget = {}, viewerFields = ['day', 'region'], ...request } = {}) {
  const { widgetIds } = await createDashboard(team.analyst, team.workspaceId, {
    widgets: [createWidgetDefinition(datasetId, { type: 'kpi', dimension: null, ...widget })],
    viewerFields: { [datasetId]: viewerFields },
  });
  return { kind: 'change', widgetId: widgetIds[0], previous: MARCH, current: APRIL, ...request };
}

test('a date filter does not remove the earlier period', async () => {
  const result = await team.viewer.call('aggregate', await createRequest({ filters: [APRIL_FILTER] }));
  expect(result).toMatchObject({ previous: { value: 98 }, current: { value: 12 }, change: -86 });
});

test('other filters narrow both periods', async () => {
  const filters = [{ field: 'region', op: 'eq', values: ['North'] }];
  expect((await team.viewer.call('aggregate', await createRequest({ filters }))).change).toBe(2);
});

test.each([
  ['viewer', ['region']],
  ['analyst', ['region', 'seller']],
])('a %s gets breakdowns by %j', async (role, expected) => {
  const { breakdowns } = await team[role].call('aggregate', await createRequest());
  expect(breakdowns.map(({ field }) => field.name)).toEqual(expected);
});

test('a viewer cannot compare by a closed date field', async () => {
  const request = await createRequest({ viewerFields: ['region'] });
  await expect(team.viewer.call('aggregate', request)).rejects.toMatchObject({
    details: { reason: 'changeNeedsDateField' },
  });
});

test('a viewer can explain the comparison of a widget that has its own date filter', async () => {
  const request = await createRequest({ widget: { localFilters: [APRIL_FILTER] } });
  expect((await team.viewer.call('aggregate', request)).change).toBe(-86);
});

test('a viewer cannot reach other dates outside the widget’s own filter', async () => {
  const request = await createRequest({ widget: { localFilters: [APRIL_FILTER] }, previous: JANUARY });
  await expect(team.viewer.call('aggregate', request)).rejects.toMatchObject({ code: 'permission-denied' });
});

test('a viewer cannot reach the earlier period of a widget that shows no comparison', async () => {
  const request = await createRequest({
    widget: { type: 'bar', dimension: 'region', localFilters: [APRIL_FILTER] },
  });
  await expect(team.viewer.call('aggregate', request)).rejects.toMatchObject({ code: 'permission-denied' });
});

describe('a summary table', () => {
  const AMOUNT = { measure: { field: 'amount', aggregation: 'sum' } };
  const ROW_COUNT = { measure: { aggregation: 'count' } };
  const createTable = (measures, localFilters = []) => ({
    type: 'summary',
    dimension: 'region',
    localFilters,
    options: { measures },
  });

  test('explains the metric at metricIndex', async () => {
    const request = await createRequest({ widget: createTable([ROW_COUNT, AMOUNT]), metricIndex: 1 });
    expect((await team.viewer.call('aggregate', request)).change).toBe(-86);
  });

  test('lets a viewer leave its own dates only for a metric that shows its change', async () => {
    const widget = createTable([ROW_COUNT, { ...AMOUNT, calculations: ['previous-period'] }], [APRIL_FILTER]);
    const request = await createRequest({ widget });
    const { results } = await team.viewer.call('aggregate', {
      requests: [request, { ...request, metricIndex: 1 }],
    });
    expect(results).toMatchObject([{ error: { reason: 'changeOutsideWidget' } }, { change: -86 }]);
  });
});

describe('without ranges', () => {
  async function requestChange(filter) {
    const { kind, widgetId } = await createRequest();
    return team.viewer.call('aggregate', { kind, widgetId, filters: [filter] });
  }

  test('the filtered period stands against the one before', async () => {
    expect(await requestChange(APRIL_FILTER)).toMatchObject({ previous: MARCH, current: APRIL, change: -86 });
  });

  test('the first period of the data is refused', async () => {
    await expect(
      requestChange({ ...APRIL_FILTER, values: [JANUARY.from, JANUARY.to] }),
    ).rejects.toMatchObject({ details: { reason: 'changeNeedsBase' } });
  });
});

test.each(['table', 'image'])('a %s widget reveals no change of its unused measure', async (type) => {
  const request = await createRequest({ widget: { type, options: { columns: ['region'] } } });
  await expect(team.viewer.call('aggregate', request)).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('a filter on a single day does not remove the day before', async () => {
  const request = await createRequest({
    filters: [{ field: 'day', op: 'eq', values: ['2026-03-02'] }],
    previous: { from: '2026-03-01', to: '2026-03-01' },
    current: { from: '2026-03-02', to: '2026-03-02' },
  });
  expect((await team.viewer.call('aggregate', request)).change).toBe(82);
});

test('dateField selects the field that the periods apply to', async () => {
  const deliveriesId = await createDataset(team.analyst, team.workspaceId, {
    fields: [
      { name: 'ordered', type: 'date' },
      { name: 'delivered', type: 'date' },
      { name: 'amount', type: 'number' },
    ],
    rows: [
      ['2026-03-01', '2026-03-02', 1],
      ['2026-03-30', '2026-04-02', 6],
    ],
  });
  const widget = createWidgetDefinition(deliveriesId, { type: 'kpi', dimension: null });
  const request = { kind: 'change', widget, dateField: 'delivered', previous: MARCH, current: APRIL };
  expect((await team.analyst.call('aggregate', request)).change).toBe(5);
});
