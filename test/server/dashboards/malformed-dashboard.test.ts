// An owner writes a dashboard directly, and the rules cannot check everything inside its lists and maps.
import { dashboardSchema } from '@core/dashboards/dashboards';
import { getDashboardCollection } from '@server/dashboards/dashboard-access';
import { parseDocument } from '@server/platform/firebase';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { describe, expect, test } from 'vitest';

describe.each([
  ['title', { title: '\u00a0' }],
  ['widgetIds', { widgetIds: [7] }],
  ['datasetIds', { datasetIds: ['__name__'] }],
  ['leadWidget', { leadWidget: { type: 'bar', options: { topCount: -1 } } }],
  ['viewerFields', { viewerFields: { 'not an id': 7 } }],
  ['revision', { revision: 2 ** 60 }],
])('a dashboard with a malformed %s', (_fieldName, changes) => {
  test.each(['draft', 'archived'])('is readable, and an admin can set its state to %s', async (state) => {
    const { admin, analyst, workspaceId } = await createTeam();
    const { dashboardId } = await createDashboard(analyst, workspaceId);
    const dashboardRef = getDashboardCollection().doc(dashboardId);
    await dashboardRef.update(changes);

    await admin.call('setDashboardState', { dashboardId, state });
    expect(parseDocument(dashboardSchema, await dashboardRef.get()).state).toBe(state);
  });
});

test('a malformed list of open fields opens none to viewers', async () => {
  const { analyst, viewer, workspaceId } = await createTeam();
  const datasetId = await createDataset(analyst, workspaceId);
  const widgets = [createWidgetDefinition(datasetId)];
  const { dashboardId } = await createDashboard(analyst, workspaceId, { widgets });
  await getDashboardCollection()
    .doc(dashboardId)
    .update({ viewerFields: { [datasetId]: ['region', 7] } });

  expect((await viewer.call('aggregate', { kind: 'facets', source: { dashboardId } })).fields).toEqual([]);
});
