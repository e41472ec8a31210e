import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { beforeAll, describe, expect, test } from 'vitest';

let team;
let datasetId;

beforeAll(async () => {
  team = await createTeam();
  const { admin, analyst, workspaceId } = team;
  datasetId = await createDataset(analyst, workspaceId);
  await analyst.call('saveCalculatedField', { datasetId, name: 'gross', formula: '[amount] * 1.1' });
  const widgets = [
    { title: 'Unrelated' },
    { title: 'Measure', measure: 'gross' },
    { title: 'Filter', localFilters: [{ field: 'gross', op: 'between', values: [6, null] }] },
    { title: 'Column', type: 'table', options: { columns: ['region', 'gross'] } },
  ].map((overrides) => createWidgetDefinition(datasetId, overrides));

  await createDashboard(analyst, workspaceId, { title: 'Sales', widgets });
  await createDashboard(admin, workspaceId, { widgets: [widgets[1]], isPublished: false });
  const { dashboardId } = await createDashboard(analyst, workspaceId, { widgets });
  await analyst.call('setDashboardState', { dashboardId, state: 'archived' });
});

function listBrokenWidgets(change = {}) {
  return team.analyst.call('listBrokenWidgets', { datasetId, name: 'gross', ...change });
}

const listTitles = ({ widgets }) =>
  widgets.map(({ dashboardTitle, widget }) => `${dashboardTitle}: ${widget.title}`);

test('a deletion breaks every widget that uses the field, outside deleted dashboards', async () => {
  expect(listTitles(await listBrokenWidgets())).toEqual(['Sales: Measure', 'Sales: Filter', 'Sales: Column']);
});

test('another type breaks only the widgets that need the old one', async () => {
  expect(listTitles(await listBrokenWidgets({ type: 'date' }))).toEqual(['Sales: Measure', 'Sales: Filter']);
});

test("a widget in another member's draft is counted and not named", async () => {
  expect((await listBrokenWidgets()).hiddenCount).toBe(1);
});

describe('a widget on a dataset that looks up another', () => {
  let source;

  beforeAll(async () => {
    const { analyst, workspaceId } = team;
    const fields = ['region', 'manager', 'office'].map((name) => ({ name, type: 'text' }));
    source = {
      datasetId: await createDataset(analyst, workspaceId, { fields, rows: [['North', 'Ana', 'Oslo']] }),
    };
    await analyst.call('saveLookup', {
      datasetId,
      field: 'region',
      lookupDatasetId: source.datasetId,
      lookupField: 'region',
      fields: ['manager', 'office'],
    });
    const widgets = [createWidgetDefinition(datasetId, { title: 'By manager', dimension: 'manager' })];
    await createDashboard(analyst, workspaceId, { title: 'Teams', widgets });
  });

  test('is named when the field that it looks up is deleted', async () => {
    expect(listTitles(await listBrokenWidgets({ ...source, name: 'manager' }))).toEqual([
      'Teams: By manager',
    ]);
  });

  test('is not named for a field that it does not use', async () => {
    expect(listTitles(await listBrokenWidgets({ ...source, name: 'office' }))).toEqual([]);
  });

  test('counts as a use of the other dataset', async () => {
    expect(await team.analyst.call('getDatasetUsage', source)).toEqual({ widgetCount: 1, dashboardCount: 1 });
  });
});
