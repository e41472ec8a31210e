import { getDatabase } from '@server/platform/firebase';
import { getWorkspaceRef } from '@server/platform/membership';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';
import { createUser, server } from '@test/support/server';
import { beforeEach, expect, test } from 'vitest';

let admin;
let workspaceId;

beforeEach(async () => {
  admin = await createUser('admin');
  ({ workspaceId } = await admin.call('createWorkspace', { name: 'Sales Ops' }));
});

async function readWorkspace() {
  return (await getWorkspaceRef(workspaceId).get()).data();
}

test('a workspace starts in UTC with Monday weeks', async () => {
  expect(await readWorkspace()).toMatchObject({
    timeZone: 'UTC',
    weekStart: 'monday',
    createdBy: admin.userId,
  });
});

test('a null time zone, which is how the callable client sends undefined, means UTC', async () => {
  ({ workspaceId } = await admin.call('createWorkspace', { name: 'Sales Ops', timeZone: null }));
  expect((await readWorkspace()).timeZone).toBe('UTC');
});

test.each([{ name: ' ab ' }, { name: 'a'.repeat(61) }, { name: 'Sales', timeZone: 'Mars/Olympus' }])(
  'createWorkspace refuses %j',
  async (input) => {
    await expect(admin.call('createWorkspace', input)).rejects.toMatchObject({ code: 'invalid-argument' });
  },
);

test('an admin sets name, week start and zone', async () => {
  const settings = { name: 'Finance', weekStart: 'sunday', timeZone: 'Europe/Berlin' };
  await admin.call('updateWorkspace', { workspaceId, ...settings });
  expect(await readWorkspace()).toMatchObject(settings);
});

test('the zone is fixed once there are rows', async () => {
  await createDataset(admin, workspaceId);
  await expect(admin.call('updateWorkspace', { workspaceId, timeZone: 'Asia/Tokyo' })).rejects.toThrow(
    'time zone',
  );
});

test('deleting a workspace ends access at once', async () => {
  const widget = createWidgetDefinition(await createDataset(admin, workspaceId));
  await admin.call('deleteWorkspace', { workspaceId });
  await expect(admin.call('aggregate', { widget })).rejects.toMatchObject({ code: 'permission-denied' });
});

test('the purge removes a deleted workspace with its content', async () => {
  const datasetId = await createDataset(admin, workspaceId);
  const { dashboardId, widgetIds } = await createDashboard(admin, workspaceId, {
    widgets: [createWidgetDefinition(datasetId)],
  });
  await admin.call('deleteWorkspace', { workspaceId });
  await server.purgeWorkspaces.run({});

  const database = getDatabase();
  const paths = [
    `workspaces/${workspaceId}`,
    `datasets/${datasetId}`,
    `dashboards/${dashboardId}`,
    `widgets/${widgetIds[0]}`,
  ];
  const snapshots = await database.getAll(...paths.map((path) => database.doc(path)));
  expect(snapshots.filter((snapshot) => snapshot.exists).map(({ ref }) => ref.path)).toEqual([]);
});

test('the purge leaves other workspaces alone', async () => {
  await server.purgeWorkspaces.run({});
  expect(await readWorkspace()).toMatchObject({ name: 'Sales Ops' });
});
