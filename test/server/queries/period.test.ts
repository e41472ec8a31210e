import { createPeriodFilter } from '@core/queries/period-filters';
import { DATE_PRESETS } from '@core/time/date-presets';
import { getDatabase } from '@server/platform/firebase';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

const FIELDS = [
  { name: 'region', type: 'text' },
  { name: 'amount', type: 'number' },
  { name: 'Month', type: 'date' },
];
/** North has the month's number as its amount, and South 100. */
const ROWS = [1, 2, 3, 4, 5, 6].flatMap((month) => [
  { region: 'North', amount: month, Month: `2020-0${month}-01` },
  { region: 'South', amount: 100, Month: `2020-0${month}-01` },
]);
const MAY = createPeriodFilter({ from: '2020-05-01', to: '2020-05-31' });
const FEBRUARY = { from: '2020-02-01', to: '2020-02-29' };
const NORTH = { field: 'region', type: 'text', op: 'in', values: ['North'], scope: 'local' };

let team;
let datasetId;

beforeAll(async () => {
  team = await createTeam();
  await team.admin.call('updateWorkspace', { workspaceId: team.workspaceId, fiscalYearStartMonth: 3 });
  datasetId = await createDataset(team.analyst, team.workspaceId, { fields: FIELDS, rows: ROWS });
});

/** Returns the saved dashboard, and a function that queries its KPI as the viewer. */
async function publishKpi({ openFields = ['region', 'Month'], defaultView, ...overrides } = {}) {
  const widget = createWidgetDefinition(datasetId, { type: 'kpi', dimension: null, ...overrides });
  const viewerFields = { [widget.datasetId]: openFields };
  const saved = await createDashboard(team.analyst, team.workspaceId, {
    widgets: [widget],
    viewerFields,
    defaultView,
  });
  const queryKpi = (request) => team.viewer.call('aggregate', { widgetId: saved.widgetIds[0], ...request });
  return { ...saved, widget, queryKpi };
}

describe('the fiscal year', () => {
  const sendQuery = (query) =>
    team.analyst.call('aggregate', { kind: 'query', datasetId, metrics: ['count()'], ...query });

  it('bounds the quarters of a query', async () => {
    expect((await sendQuery({ dimensions: [{ field: 'Month', grain: 'quarter' }] })).rows).toEqual([
      { labels: ['2019-12-01'], values: [4] },
      { labels: ['2020-03-01'], values: [6] },
      { labels: ['2020-06-01'], values: [2] },
    ]);
  });

  it('bounds a relative filter', async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2020-07-15') });
    onTestFinished(() => vi.useRealTimers());
    expect((await sendQuery({ filters: [createPeriodFilter(DATE_PRESETS.yearToDate)] })).totals).toEqual([8]);
  });

  it('is kept by null, which the Firebase SDK sends for undefined', async () => {
    await team.admin.call('updateWorkspace', { workspaceId: team.workspaceId, fiscalYearStartMonth: null });
    const { rows } = await sendQuery({ dimensions: [{ field: 'Month', grain: 'year' }] });
    expect(rows.map(({ labels }) => labels)).toEqual([['2019-03-01'], ['2020-03-01']]);
  });

  it.each([0, 13, 1.5])('cannot start in month %d', async (fiscalYearStartMonth) => {
    const update = team.admin.call('updateWorkspace', {
      workspaceId: team.workspaceId,
      fiscalYearStartMonth,
    });
    await expect(update).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('a period', () => {
  it('applies to the main date, whatever its name', async () => {
    const { queryKpi } = await publishKpi();
    expect(await queryKpi({ filters: [MAY] })).toMatchObject({
      total: 105,
      notApplied: [],
      periodField: 'Month',
    });
  });

  it('is skipped if the main date is closed', async () => {
    const { queryKpi } = await publishKpi({ openFields: [] });
    expect(await queryKpi({ filters: [MAY] })).toMatchObject({ total: 621, notApplied: ['@period'] });
  });

  it('keeps a widget’s window in its breakdown', async () => {
    const { queryKpi } = await publishKpi({ options: { window: { unit: 'year', count: 1 } } });
    expect(await queryKpi({ filters: [MAY], breakdownBy: 'region' })).toMatchObject({
      groups: [{ value: 300 }, { value: 12 }],
      applied: [{ field: 'Month', values: ['2020-03-01', '2020-05-31'] }],
    });
  });
});

describe('a widget’s own year-to-date filter', () => {
  const localFilters = [{ field: 'Month', op: 'between', values: [], relative: DATE_PRESETS.yearToDate }];

  it('follows a viewer’s period and comparison into an earlier year that another widget shows', async () => {
    const widgets = [{ type: 'kpi', dimension: null, localFilters }, {}].map((widget) =>
      createWidgetDefinition(datasetId, widget),
    );
    const { widgetIds } = await createDashboard(team.analyst, team.workspaceId, { widgets });
    const request = { widgetId: widgetIds[0], filters: [MAY], comparison: FEBRUARY };
    expect(await team.viewer.call('aggregate', request)).toMatchObject({
      total: 312,
      comparisonChoice: FEBRUARY,
    });
  });

  it('withholds an earlier year that no widget shows', async () => {
    const { queryKpi } = await publishKpi({ localFilters });
    const { rowCount, comparisonChoice } = await queryKpi({ filters: [MAY], comparison: FEBRUARY });
    expect([rowCount, comparisonChoice]).toEqual([0, undefined]);
  });
});

describe('a default filter on a closed field', () => {
  let dashboard;
  beforeAll(async () => {
    dashboard = await publishKpi({ openFields: [], defaultView: { filters: [NORTH, MAY] } });
  });

  it('applies for a viewer', async () => {
    expect(await dashboard.queryKpi({ filters: [NORTH, MAY] })).toMatchObject({ total: 5, notApplied: [] });
  });

  it('narrows the filter sheet’s count without listing the field', async () => {
    const request = { kind: 'facets', source: { dashboardId: dashboard.dashboardId }, selections: [NORTH] };
    expect(await team.viewer.call('aggregate', request)).toMatchObject({ rowCount: 6, fields: [] });
  });

  it.each([
    { ...NORTH, values: ['South'] },
    { ...NORTH, values: ['North', 'South'] },
    { ...NORTH, exclude: true },
    createPeriodFilter(FEBRUARY),
  ])('does not open the field to %j', async (filter) => {
    expect(await dashboard.queryKpi({ filters: [filter] })).toMatchObject({
      total: 621,
      notApplied: [filter.field],
    });
  });

  it('does not apply on another dashboard', async () => {
    const { queryKpi } = await publishKpi({ openFields: [] });
    expect((await queryKpi({ filters: [NORTH] })).notApplied).toEqual(['region']);
  });

  it('follows a rename of its field', async () => {
    const ownDatasetId = await createDataset(team.analyst, team.workspaceId, {
      name: 'Copy',
      fields: FIELDS,
      rows: ROWS,
    });
    const { queryKpi } = await publishKpi({
      datasetId: ownDatasetId,
      openFields: [],
      defaultView: { filters: [NORTH] },
    });
    await team.analyst.call('saveField', { datasetId: ownDatasetId, name: 'region', newName: 'area' });
    expect((await queryKpi({ filters: [{ ...NORTH, field: 'area' }] })).total).toBe(21);
  });
});

describe('a default filter by a metric that no widget shows', () => {
  const metric = { measure: { field: 'amount', aggregation: 'max' } };
  const topRegion = {
    field: 'region',
    op: 'metric',
    values: [],
    condition: { kind: 'top', value: 1, metric },
  };
  let dashboard;
  beforeAll(async () => {
    dashboard = await publishKpi({ defaultView: { filters: [topRegion] } });
  });

  it('applies for a viewer', async () => {
    expect(await dashboard.queryKpi({ filters: [topRegion] })).toMatchObject({ total: 600, notApplied: [] });
  });

  it('does not open the metric to another condition', async () => {
    const filter = { ...topRegion, condition: { kind: 'above', value: 50, metric } };
    expect((await dashboard.queryKpi({ filters: [filter] })).notApplied).toEqual(['region']);
  });
});

it('keeps the default view when a save omits it', async () => {
  const { dashboardId, revision, widget } = await publishKpi({ defaultView: { filters: [MAY] } });
  await createDashboard(team.analyst, team.workspaceId, {
    dashboardId,
    baseRevision: revision,
    widgets: [widget],
  });
  const snapshot = await getDatabase().doc(`dashboards/${dashboardId}`).get();
  expect(snapshot.get('defaultView')).toEqual({ filters: [MAY], pinnedFields: [] });
});

describe('a viewer’s comparison', () => {
  it('replaces the widget’s own', async () => {
    const { queryKpi } = await publishKpi();
    expect((await queryKpi({ filters: [MAY], comparison: FEBRUARY })).comparison.previous).toEqual({
      ...FEBRUARY,
      value: 102,
    });
  });

  it('can be nothing', async () => {
    const { queryKpi } = await publishKpi();
    expect((await queryKpi({ filters: [MAY], comparison: 'none' })).comparison).toBeUndefined();
  });

  it.each([
    ['a closed date field', { openFields: ['region'] }],
    [
      'dates that the widget leaves out',
      { localFilters: [{ field: 'Month', op: 'between', values: ['2020-06-01', '2020-06-30'] }] },
    ],
  ])('does not reach %s', async (_name, overrides) => {
    const { queryKpi } = await publishKpi(overrides);
    expect((await queryKpi({ comparison: FEBRUARY })).comparison.previous.from).toBe('2020-05-01');
  });
});
