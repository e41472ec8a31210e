import { getDefinitionHash, widgetDefinitionSchema } from '@core/widgets/widgets';
import { getDatabase } from '@server/platform/firebase';
import { createDashboard, createDataset, createWidgetDefinition, SMALL_ORDERS } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

const NORTH = { field: 'region', op: 'in', values: ['North'] };

let team;
let datasetId;
let widget;

beforeAll(async () => {
  team = await createTeam();
  datasetId = await createDataset(team.analyst, team.workspaceId);
  widget = createWidgetDefinition(datasetId);
});

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

async function publishWidgets(...widgets) {
  const { widgetIds } = await createDashboard(team.analyst, team.workspaceId, { widgets });
  return widgetIds;
}

describe('a widget request', () => {
  it('answers a stored widget', async () => {
    const [widgetId] = await publishWidgets(widget);
    expect(await team.viewer.call('aggregate', { widgetId })).toMatchObject({
      groups: [
        { label: 'North', value: 15 },
        { label: 'South', value: 7 },
      ],
      total: 22,
      notApplied: [],
      datasetId,
      definitionHash: getDefinitionHash(widgetDefinitionSchema.parse(widget)),
    });
  });

  it("keeps a stored widget's own filters whatever the caller sends", async () => {
    const [widgetId] = await publishWidgets({ ...widget, localFilters: [NORTH] });
    const filters = [{ field: 'region', op: 'in', values: ['North', 'South'], scope: 'local' }];
    expect(await team.viewer.call('aggregate', { widgetId, filters })).toMatchObject({ total: 15 });
  });

  it('reads null properties as absent', async () => {
    const filters = [{ field: 'amount', op: 'between', values: [6, null], type: null, scope: null }];
    const result = await team.analyst.call('aggregate', { widgetId: null, widget, filters });
    expect(result.total).toBe(17);
  });

  it('names a filter on a missing field as not applied', async () => {
    const filters = [{ field: 'country', op: 'eq', values: ['Peru'] }];
    const result = await team.analyst.call('aggregate', { widget, filters });
    expect(result).toMatchObject({ total: 22, notApplied: ['country'] });
  });

  it("uses the caller's grain", async () => {
    const line = { ...widget, type: 'line', dimension: 'day', options: { grain: 'day' } };
    const { groups } = await team.analyst.call('aggregate', { widget: line, grain: 'month' });
    expect(groups).toMatchObject([{ label: '2026-06-01', value: 22 }]);
  });

  it('breaks a KPI down by a field', async () => {
    const kpi = { ...widget, type: 'kpi', dimension: null, aggregation: 'avg' };
    const { groups } = await team.analyst.call('aggregate', { widget: kpi, breakdownBy: 'REGION' });
    expect(groups.map(({ value }) => value)).toEqual([7.5, 7]);
  });

  it.each([
    ['Year', ['1990', '2026']],
    ['Store ID', ['460', '101']],
  ])('breaks down by each value of the number field %s, not by ranges', async (breakdownBy, expected) => {
    const datasetId = await createDataset(team.analyst, team.workspaceId, {
      fields: ['Year', 'Store ID', 'amount'].map((name) => ({ name, type: 'number' })),
      rows: [
        { Year: 1990, 'Store ID': 101, amount: 1 },
        { Year: 2026, 'Store ID': 460, amount: 2 },
      ],
    });
    const kpi = createWidgetDefinition(datasetId, { type: 'kpi', dimension: null });
    const { groups } = await team.analyst.call('aggregate', { widget: kpi, breakdownBy });
    expect(groups.map(({ label }) => label)).toEqual(expected);
  });

  it('includes appended rows at once, under a higher version', async () => {
    const growing = createWidgetDefinition(await createDataset(team.analyst, team.workspaceId));
    const before = await team.analyst.call('aggregate', { widget: growing });
    const rows = [{ region: 'South', amount: 1.5, day: '2026-06-04' }];
    await team.analyst.call('appendRows', { datasetId: growing.datasetId, batchId: 'june-4', rows });
    const after = await team.analyst.call('aggregate', { widget: growing });
    expect(after.total).toBe(23.5);
    expect(after.datasetVersion).toBeGreaterThan(before.datasetVersion);
  });

  it('answers a dataset without rows', async () => {
    const emptyId = await createDataset(team.analyst, team.workspaceId, { fields: SMALL_ORDERS.fields });
    const line = createWidgetDefinition(emptyId, { type: 'line', dimension: 'day' });
    const result = await team.analyst.call('aggregate', { widget: line });
    expect(result).toMatchObject({ groups: [], total: null, rowCount: 0 });
  });
});

describe("the workspace's time zone", () => {
  async function createBerlinWidget() {
    const { analyst, workspaceId } = await createTeam({ timeZone: 'Europe/Berlin' });
    const rows = [
      { region: 'North', amount: 4, day: '2026-04-30T21:30Z' },
      { region: 'North', amount: 6, day: '2026-04-30T22:30Z' },
    ];
    const id = await createDataset(analyst, workspaceId, { rows });
    return { analyst, line: createWidgetDefinition(id, { type: 'line', dimension: 'day' }) };
  }

  it('decides the month of a timestamp', async () => {
    const { analyst, line } = await createBerlinWidget();
    const { groups } = await analyst.call('aggregate', { widget: line, grain: 'month' });
    expect(groups).toMatchObject([
      { label: '2026-04-01', value: 4 },
      { label: '2026-05-01', value: 6 },
    ]);
  });

  it('decides which day is today', async () => {
    const { analyst, line } = await createBerlinWidget();
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2026-04-30T22:30Z') });
    const filters = [{ field: 'day', op: 'between', values: [], relative: { unit: 'day', count: 1 } }];
    const result = await analyst.call('aggregate', { widget: line, filters });
    expect(result).toMatchObject({ today: '2026-05-01', total: 6 });
  });
});

describe('rows and profiles', () => {
  it("lists every field of the rows under the caller's and the widget's filters", async () => {
    const { table } = await team.analyst.call('aggregate', {
      kind: 'rows',
      widget: { ...widget, localFilters: [NORTH] },
      filters: [{ field: 'amount', op: 'between', values: [6, null] }],
    });
    expect(table).toEqual({
      columns: SMALL_ORDERS.fields,
      rows: [['North', 10, '2026-06-01']],
      pageIndex: 0,
    });
  });

  it('profiles each field', async () => {
    const { fields } = await team.analyst.call('aggregate', { kind: 'profile', datasetId });
    expect(fields).toMatchObject([
      { name: 'region', distinctCount: 2, min: null },
      { name: 'amount', min: 5, max: 10 },
      { name: 'day', min: '2026-06-01', max: '2026-06-03' },
    ]);
  });
});

describe('a batch', () => {
  it('fails only its bad requests', async () => {
    const requests = [
      { widget: { ...widget, measure: 'region' } },
      { widget },
      { widgetId: 'missing_0' },
      7,
      null,
    ];
    const { results } = await team.analyst.call('aggregate', { requests });
    expect(results).toMatchObject([
      { error: { code: 'invalid-argument', reason: 'measureNotNumeric' } },
      { total: 22 },
      { error: { code: 'not-found', reason: 'widgetNotFound' } },
      { error: { reason: 'invalidInput' } },
      { error: { reason: 'invalidInput' } },
    ]);
  });

  it('fails only the widget whose document is invalid', async () => {
    const widgetIds = await publishWidgets(widget, widget);
    await getDatabase()
      .doc(`widgets/${widgetIds[0]}`)
      .update({ options: { topCount: 'many' } });
    const requests = widgetIds.map((widgetId) => ({ widgetId, filters: [NORTH] }));
    const { results } = await team.viewer.call('aggregate', { requests });
    expect(results).toMatchObject([{ error: { reason: 'invalidInput' } }, { total: 15 }]);
  });

  it('answers with the new definition as soon as a published dashboard is saved again', async () => {
    const { dashboardId, revision, widgetIds } = await createDashboard(team.analyst, team.workspaceId, {
      widgets: [widget],
    });
    const request = { widgetId: widgetIds[0] };
    await team.viewer.call('aggregate', request);
    const widgets = [{ ...widget, aggregation: 'max' }];
    await createDashboard(team.analyst, team.workspaceId, { dashboardId, baseRevision: revision, widgets });
    expect(await team.viewer.call('aggregate', request)).toMatchObject({ total: 10 });
  });

  it('reads a draft’s widget on every call, since its owner may write it alone', async () => {
    const { widgetIds } = await createDashboard(team.analyst, team.workspaceId, {
      widgets: [widget],
      state: 'draft',
    });
    const request = { widgetId: widgetIds[0] };
    await team.analyst.call('aggregate', request);
    await getDatabase().doc(`widgets/${widgetIds[0]}`).update({ aggregation: 'max' });
    expect(await team.analyst.call('aggregate', request)).toMatchObject({ total: 10 });
  });
});

describe('limits', () => {
  const values = Array.from({ length: 1_001 }, (_unused, index) => `value ${index}`);

  it.each([
    ['at most 50 requests', () => ({ requests: Array(51).fill({ widget }) })],
    ['at most 50 filters', () => ({ widget, filters: Array(51).fill(NORTH) })],
    ['at most 1000 values', () => ({ widget, filters: [{ ...NORTH, values }] })],
    ['1000 characters', () => ({ widget, filters: [{ ...NORTH, values: ['x'.repeat(1_001)] }] })],
    ['Exactly one of widgetId and widget', () => ({ widget, widgetId: 'sales_0' })],
  ])('refuses a request and names the limit: %s', async (message, createInput) => {
    await expect(team.analyst.call('aggregate', createInput())).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining(message),
    });
  });
});

describe('a request for the portal’s facets', () => {
  it('does not read the dashboards again after listing them', async () => {
    await publishWidgets(widget);
    const getAll = vi.spyOn(getDatabase(), 'getAll');
    await team.viewer.call('aggregate', { kind: 'facets', source: { workspaceId: team.workspaceId } });
    const collections = new Set(getAll.mock.calls.flat().map((ref) => ref.parent?.id));
    expect([collections.has('datasets'), collections.has('dashboards')]).toEqual([true, false]);
  });
});
