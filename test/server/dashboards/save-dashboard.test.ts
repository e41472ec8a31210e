import { formatImageUrl, splitImage } from '@core/dashboards/dashboard-images';
import { getDatabase } from '@server/platform/firebase';
import { createDashboard, createWidgetDefinition } from '@test/support/content';
import { createTeam, createUser } from '@test/support/server';
import { beforeEach, describe, expect, it } from 'vitest';

const readDocument = async (path) => (await getDatabase().doc(path).get()).data();
const expectRefusal = (call, reason) => expect(call).rejects.toMatchObject({ details: { reason } });
const createWidget = (key) => createWidgetDefinition('orders', { key });
const [IMAGE_PART] = splitImage('photo', Buffer.from('pixels').toString('base64'));

let team;
let dashboardId;

beforeEach(async () => {
  team = await createTeam();
  const widgets = [createWidget('first'), createWidget('second')];
  ({ dashboardId } = await createDashboard(team.analyst, team.workspaceId, { widgets, isPublished: false }));
});

const readDashboard = () => readDocument(`dashboards/${dashboardId}`);
const setState = (user, state) => user.call('setDashboardState', { dashboardId, state });
const saveImagePart = (user) => user.call('saveImagePart', { dashboardId, part: IMAGE_PART });

function saveDashboard(user, changes = {}) {
  const { workspaceId } = team;
  return user.call('saveDashboard', {
    workspaceId,
    dashboardId,
    baseRevision: 1,
    title: 'Edited',
    widgets: [],
    ...changes,
  });
}

function setRole({ userId }, role) {
  return team.admin.call('setMemberRole', { workspaceId: team.workspaceId, userId, role });
}

describe.each([
  ['saveDashboard', saveDashboard],
  ['setDashboardState', (user) => setState(user, 'published')],
  ['saveImagePart', saveImagePart],
])('access to %s', (_name, call) => {
  it('refuses an analyst who is not the owner', async () => {
    await setRole(team.viewer, 'analyst');
    await expectRefusal(call(team.viewer), 'notOwner');
  });

  it('refuses an owner who has become a viewer', async () => {
    await setRole(team.analyst, 'viewer');
    await expectRefusal(call(team.analyst), 'roleNotAllowed');
  });

  it('refuses a user outside the workspace', async () => {
    await expectRefusal(call(await createUser()), 'notMember');
  });

  it('refuses an archived dashboard', async () => {
    await setState(team.admin, 'archived');
    await expectRefusal(call(team.admin), 'dashboardDeleted');
  });
});

describe('saveDashboard', () => {
  it("keeps the owner when an admin saves another's dashboard", async () => {
    await saveDashboard(team.admin);
    expect(await readDashboard()).toMatchObject({
      title: 'Edited',
      ownerId: team.analyst.userId,
      revision: 2,
    });
  });

  it("authorises by the dashboard's workspace, not by the given workspaceId", async () => {
    const { admin, workspaceId } = await createTeam();
    await expectRefusal(saveDashboard(admin, { workspaceId }), 'notMember');
  });

  it('refuses to create a dashboard for a viewer', async () => {
    await expectRefusal(createDashboard(team.viewer, team.workspaceId), 'roleNotAllowed');
  });

  it('creates a dashboard under newDashboardId', async () => {
    const newDashboardId = crypto.randomUUID();
    const saved = await createDashboard(team.analyst, team.workspaceId, { newDashboardId });
    expect(saved.dashboardId).toBe(newDashboardId);
  });

  it('never overwrites the dashboard that has newDashboardId', async () => {
    const { admin, workspaceId } = await createTeam();
    await expectRefusal(
      createDashboard(admin, workspaceId, { newDashboardId: dashboardId }),
      'dashboardConflict',
    );
  });

  it('deletes the document of a removed widget', async () => {
    const { widgetIds } = await saveDashboard(team.admin, { widgets: [createWidget('second')] });
    expect(widgetIds).toEqual([`${dashboardId}_1`]);
    expect(await readDocument(`widgets/${dashboardId}_0`)).toBeUndefined();
  });

  it('refuses the second save of one revision and keeps the first', async () => {
    await saveDashboard(team.analyst, { title: 'First' });
    await expectRefusal(saveDashboard(team.admin, { title: 'Second' }), 'dashboardConflict');
    expect((await readDashboard()).title).toBe('First');
  });

  it('refuses a 21st widget', async () => {
    const widgets = Array.from({ length: 21 }, () => createWidget());
    await expect(saveDashboard(team.admin, { widgets })).rejects.toMatchObject({
      message: expect.stringContaining('at most 20 widgets'),
    });
  });

  it('deletes the image of a removed widget', async () => {
    const imageUrl = formatImageUrl({ dashboardId, ...IMAGE_PART });
    await saveImagePart(team.admin);
    await saveDashboard(team.admin, { widgets: [{ type: 'image', imageUrl }] });
    await saveDashboard(team.admin, { baseRevision: 2 });
    expect(await readDocument(`dashboards/${dashboardId}/images/photo_0`)).toBeUndefined();
  });
});

describe('setDashboardState', () => {
  it("lets an admin publish another's draft", async () => {
    await setState(team.admin, 'published');
    expect(await readDashboard()).toMatchObject({ state: 'published', revision: 2 });
  });

  it('restores an archived dashboard as a draft', async () => {
    await setState(team.admin, 'archived');
    await setState(team.admin, 'draft');
    expect(await readDashboard()).toMatchObject({ state: 'draft', archivedAt: null });
  });

  it('keeps the time of archiving when the call is repeated', async () => {
    await setState(team.admin, 'archived');
    const archived = await readDashboard();
    await setState(team.admin, 'archived');
    expect(await readDashboard()).toEqual(archived);
  });
});

describe('saveImagePart', () => {
  it('stores the part as base64 text', async () => {
    await saveImagePart(team.admin);
    expect(await readDocument(`dashboards/${dashboardId}/images/photo_0`)).toMatchObject(IMAGE_PART);
  });
});
