import { getAdminApp, getDatabase } from '@server/platform/firebase';
import { getMemberRef } from '@server/platform/membership';
import { queryByUser, queryByWorkspace } from '@server/workspaces/member-documents';
import { createDashboard, createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { getAuth } from 'firebase-admin/auth';
import { beforeEach, expect, test } from 'vitest';

let workspaceId, admin, analyst, viewer;

beforeEach(async () => {
  ({ workspaceId, admin, analyst, viewer } = await createTeam());
});

async function readValues(query, property) {
  return (await query.get()).docs.map((snapshot) => snapshot.get(property));
}

test.each(['setMemberRole', 'removeMember', 'deleteAccount'])(
  '%s is refused for the last admin',
  async (name) => {
    const input = { workspaceId, userId: admin.userId, role: 'viewer' };
    await expect(admin.call(name, input)).rejects.toThrow('“Sales Ops” needs an admin');
  },
);

test.each(['setMemberRole', 'removeMember'])(
  'one admin remains when two call %s on themselves at once',
  async (name) => {
    await admin.call('setMemberRole', { workspaceId, userId: analyst.userId, role: 'admin' });
    await Promise.allSettled(
      [admin, analyst].map(({ call, userId }) => call(name, { workspaceId, userId, role: 'viewer' })),
    );
    const roles = await readValues(queryByWorkspace('members', workspaceId), 'role');
    expect(roles.filter((role) => role === 'admin')).toHaveLength(1);
  },
);

test('a viewer can leave', async () => {
  await viewer.call('removeMember', { workspaceId, userId: viewer.userId });
  expect(await readValues(queryByUser('members', viewer.userId), 'role')).toEqual([]);
});

test('a viewer cannot raise their own role', async () => {
  const input = { workspaceId, userId: viewer.userId, role: 'admin' };
  await expect(viewer.call('setMemberRole', input)).rejects.toMatchObject({ code: 'permission-denied' });
});

test('a removed member’s dashboard stays for the admin to manage', async () => {
  const { dashboardId } = await createDashboard(analyst, workspaceId);
  await admin.call('removeMember', { workspaceId, userId: analyst.userId });
  await admin.call('setDashboardState', { dashboardId, state: 'draft' });
  expect(await readValues(queryByWorkspace('dashboards', workspaceId), 'state')).toEqual(['draft']);
});

test.each(['bookmarks', 'globalFilters', 'portalChoices'])(
  'a removed member’s %s are deleted',
  async (collection) => {
    const { userId } = viewer;
    await getDatabase().collection(collection).doc(`${workspaceId}_${userId}`).set({ workspaceId, userId });
    await admin.call('removeMember', { workspaceId, userId });
    expect(await readValues(queryByUser(collection, userId), 'userId')).toEqual([]);
  },
);

test('a display name applies to present and later memberships', async () => {
  await viewer.call('setDisplayName', { displayName: ' Vera Ruiz ' });
  await viewer.call('createWorkspace', { name: 'Second' });
  expect(await readValues(queryByUser('members', viewer.userId), 'displayName')).toEqual([
    'Vera Ruiz',
    'Vera Ruiz',
  ]);
});

test('deleting an account removes the user and their memberships', async () => {
  await viewer.call('deleteAccount', {});
  expect(await readValues(queryByUser('members', viewer.userId), 'role')).toEqual([]);
  await expect(getAuth(getAdminApp()).getUser(viewer.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('a refused account deletion leaves every membership in place', async () => {
  await viewer.call('createWorkspace', { name: 'Own workspace' });
  await expect(viewer.call('deleteAccount', {})).rejects.toThrow('“Own workspace”');
  expect(await readValues(queryByUser('members', viewer.userId), 'role')).toHaveLength(2);
});

test.each([
  'createWorkspace',
  'redeemInvite',
  'setDisplayName',
  'deleteAccount',
  'removeMember',
  'aggregate',
])('%s asks a deleted account to sign in', async (name) => {
  const { code } = await admin.call('createInvite', { workspaceId, role: 'viewer' });
  await viewer.call('deleteAccount', {});
  const requests = [{ kind: 'facets', source: { workspaceId } }];
  const input = { requests, name: 'Finance', code, displayName: 'Vera', workspaceId, userId: viewer.userId };
  await expect(viewer.call(name, input)).rejects.toMatchObject({ details: { reason: 'signInRequired' } });
});

test('an admin gets the address of each member', async () => {
  const { emails } = await admin.call('listMemberEmails', { workspaceId });
  expect(emails).toEqual(
    Object.fromEntries([admin, analyst, viewer].map(({ userId, email }) => [userId, email])),
  );
});

test('an address that a member changed and did not verify is not listed', async () => {
  await getAuth(getAdminApp()).updateUser(viewer.userId, {
    email: `ceo.${viewer.email}`,
    emailVerified: false,
  });
  const { emails } = await admin.call('listMemberEmails', { workspaceId });
  expect(emails).not.toHaveProperty(viewer.userId);
});

test('a promotion revokes a loader key that the old role could not use', async () => {
  const datasetId = await createDataset(analyst, workspaceId);
  await analyst.call('createLoaderKey', { datasetId });
  await getMemberRef(workspaceId, analyst.userId).update({ role: 'viewer' });
  await admin.call('setMemberRole', { workspaceId, userId: analyst.userId, role: 'analyst' });
  const keys = getDatabase().collection('loaderKeys').where('datasetId', '==', datasetId);
  expect(await readValues(keys, 'createdBy')).toEqual([]);
});
