import { loadPortalSnapshot } from '@server/queries/portal-snapshot';
import { setUpGroup } from '@test/server/access/support';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';
import { range } from 'd3-array';
import { Transaction } from 'firebase-admin/firestore';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

let team;
let datasetId;

beforeEach(async () => {
  team = await setUpGroup();
  datasetId = await createDataset(team.owner, team.workspaceId);
});
afterEach(() => vi.restoreAllMocks());

function publishDashboard(dashboard = {}) {
  const widgets = [createWidgetDefinition(datasetId, { title: 'Takings' })];
  return createDashboard(team.owner, team.workspaceId, { widgets, ...dashboard });
}

async function listEntries() {
  return (await team.viewer.call('aggregate', { kind: 'catalog', workspaceId: team.workspaceId })).entries;
}

test('the catalog holds neither drafts nor dashboards for another audience', async () => {
  await publishDashboard({ title: 'Open' });
  await publishDashboard({ isPublished: false });
  await publishDashboard({ audience: [await team.saveGroup([])] });
  expect(await listEntries()).toMatchObject([{ dashboard: { title: 'Open' } }]);
});

test('the catalog gives a renamed field its current name', async () => {
  await publishDashboard();
  await team.owner.call('saveField', { datasetId, name: 'amount', newName: 'Net sales' });
  expect(await listEntries()).toMatchObject([{ names: ['Takings', 'Net sales', 'region'] }]);
});

test('a dashboard’s definitions are those of its latest save', async () => {
  const { dashboardId, revision } = await publishDashboard();
  const listWidgets = async () =>
    (await team.viewer.call('aggregate', { kind: 'definitions', dashboardId })).widgets;
  expect(await listWidgets()).toMatchObject([{ title: 'Takings' }]);

  const widgets = [createWidgetDefinition(datasetId, { title: 'Net sales' })];
  const { widgetIds } = await publishDashboard({ dashboardId, baseRevision: revision, widgets });

  expect(await listWidgets()).toMatchObject([{ id: widgetIds[0], title: 'Net sales' }]);
});

test.each([
  [undefined, 'Finance'],
  [' Board ', 'Board'],
  ['', undefined],
])('a save with the collection %j leaves %j', async (collection, expected) => {
  const { dashboardId, revision } = await publishDashboard({ collection: 'Finance' });
  await publishDashboard({ dashboardId, baseRevision: revision, collection });
  expect((await listEntries())[0].dashboard.collection).toBe(expected);
});

test('a large portal is read from its snapshot, and after a change only that dashboard’s widgets are', async () => {
  for (const index of range(20)) await publishDashboard({ title: `Report ${index}` });
  const entries = await loadPortalSnapshot(team.workspaceId, 'before');
  await publishDashboard();
  const runQuery = vi.spyOn(Transaction.prototype, 'get');

  expect(await loadPortalSnapshot(team.workspaceId, 'before')).toEqual(entries);
  expect(runQuery).not.toHaveBeenCalled();

  expect(await loadPortalSnapshot(team.workspaceId, 'after')).toHaveLength(21);
  expect(runQuery).toHaveBeenCalledTimes(2);
});
