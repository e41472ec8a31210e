import { getDatabase } from '@server/platform/firebase';
import { getMemberRef } from '@server/platform/membership';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';
import { callInProcess, createTeam, createUser } from '@test/support/server';
import { beforeEach, describe, expect, it } from 'vitest';

let team;
let widget;
let dashboardId;
let widgetId;

beforeEach(async () => {
  team = await createTeam();
  widget = createWidgetDefinition(await createDataset(team.analyst, team.workspaceId));
  const dashboard = await createDashboard(team.analyst, team.workspaceId, { widgets: [widget] });
  dashboardId = dashboard.dashboardId;
  widgetId = dashboard.widgetIds[0];
});

function expectRefusal(user, request, reason) {
  return expect(user.call('aggregate', request)).rejects.toMatchObject({ details: { reason } });
}

describe('who may query', () => {
  it('refuses a caller who is signed out', async () => {
    await expectRefusal({ call: callInProcess }, { widgetId }, 'signInRequired');
  });

  it('refuses every request of a non-member', async () => {
    const outsider = await createUser();
    await expectRefusal(outsider, { widgetId }, 'notMember');
    await expectRefusal(outsider, { widget }, 'notMember');
    await expectRefusal(outsider, { kind: 'profile', datasetId: widget.datasetId }, 'notMember');
  });

  it('refuses a viewer unsaved widgets, rows and profiles', async () => {
    await expectRefusal(team.viewer, { widget }, 'roleNotAllowed');
    await expectRefusal(team.viewer, { kind: 'rows', widgetId }, 'roleNotAllowed');
    await expectRefusal(team.viewer, { kind: 'profile', datasetId: widget.datasetId }, 'roleNotAllowed');
  });

  it("answers a draft's widget only for those who may edit it", async () => {
    const draft = await createDashboard(team.admin, team.workspaceId, {
      widgets: [widget],
      isPublished: false,
    });
    const request = { widgetId: draft.widgetIds[0] };
    expect(await team.admin.call('aggregate', request)).toMatchObject({ total: 22 });
    await expectRefusal(team.analyst, request, 'dashboardNotReadable');
    await expectRefusal(team.viewer, request, 'dashboardNotReadable');
  });

  it('refuses a widget that its dashboard no longer lists', async () => {
    await getDatabase().doc(`dashboards/${dashboardId}`).update({ widgetIds: [] });
    await expectRefusal(team.viewer, { widgetId }, 'widgetNotFound');
  });
});

describe("a widget's dataset", () => {
  it('counts as removed if it belongs to another workspace', async () => {
    const other = await createTeam();
    const datasetId = await createDataset(other.analyst, other.workspaceId);
    await getDatabase().doc(`widgets/${widgetId}`).update({ datasetId });
    await expectRefusal(team.analyst, { widgetId }, 'dataSourceRemoved');
  });

  it('counts as removed if it does not exist', async () => {
    await getDatabase().doc(`widgets/${widgetId}`).update({ datasetId: 'missing' });
    await expectRefusal(team.viewer, { widgetId }, 'dataSourceRemoved');
  });
});

describe('with a warm cache', () => {
  beforeEach(async () => {
    await team.viewer.call('aggregate', { widgetId });
    await team.analyst.call('aggregate', { widget });
  });

  it('refuses a removed member', async () => {
    await getMemberRef(team.workspaceId, team.viewer.userId).delete();
    await expectRefusal(team.viewer, { widgetId }, 'notMember');
  });

  it('refuses an analyst who became a viewer', async () => {
    await getMemberRef(team.workspaceId, team.analyst.userId).update({ role: 'viewer' });
    await expectRefusal(team.analyst, { widget }, 'roleNotAllowed');
  });

  it('refuses an unpublished dashboard', async () => {
    await team.analyst.call('setDashboardState', { dashboardId, state: 'draft' });
    await expectRefusal(team.viewer, { widgetId }, 'dashboardNotReadable');
  });

  it('refuses an archived dataset', async () => {
    await getDatabase().doc(`datasets/${widget.datasetId}`).update({ archivedAt: new Date() });
    await expectRefusal(team.viewer, { widgetId }, 'dataSourceRemoved');
    await expectRefusal(team.analyst, { widget }, 'dataSourceRemoved');
  });
});
