import { getDatabase } from '@server/platform/firebase';
import { getMemberRef } from '@server/platform/membership';
import { expectRefusal } from '@test/server/datasets/support';
import { createDashboard, createDataset } from '@test/support/content';
import { createTeam, createUser, server } from '@test/support/server';
import { FieldValue } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, test } from 'vitest';

import { NORTH, publishOrders, setUpGroup } from './support';

let team;

beforeEach(async () => {
  team = await setUpGroup();
});

const callAsAdmin = (name, input) => team.admin.call(name, { workspaceId: team.workspaceId, ...input });
const readMember = async ({ userId }) => (await getMemberRef(team.workspaceId, userId).get()).data();

describe('groups', () => {
  test('saving a group replaces its members and keeps their other groups', async () => {
    const otherId = await team.saveGroup([team.viewer]);
    await team.saveGroup([team.analyst, team.owner], team.groupId);

    const members = await Promise.all([team.viewer, team.analyst, team.owner].map(readMember));
    expect(members.map(({ groupIds }) => groupIds)).toEqual([[otherId], [team.groupId], [team.groupId]]);
  });

  test('a group with someone who is not a member is refused whole', async () => {
    await expectRefusal(team.saveGroup([team.owner, await createUser()], team.groupId), 'memberNotFound');
    expect((await readMember(team.viewer)).groupIds).toEqual([team.groupId]);
  });

  test('a group of another workspace is refused wherever a group is named', async () => {
    const { groupId } = await setUpGroup();
    const orders = await publishOrders(team);

    await expectRefusal(team.saveGroup([], groupId), 'groupNotFound');
    await expectRefusal(orders.setRules([{ groupId, filters: [] }]), 'groupNotFound');
    await expectRefusal(
      createDashboard(team.owner, team.workspaceId, { audience: [groupId] }),
      'groupNotFound',
    );
    await expectRefusal(
      callAsAdmin('createInvite', { role: 'viewer', groupIds: [groupId] }),
      'groupNotFound',
    );
    await expectRefusal(
      callAsAdmin('setMemberGroups', { userId: team.viewer.userId, groupIds: [groupId] }),
      'groupNotFound',
    );
  });

  test('a deleted group’s members lose its rows, and its id cannot be used again', async () => {
    const orders = await publishOrders(team);
    await orders.limitTo(NORTH);
    await callAsAdmin('deleteGroup', { groupId: team.groupId });

    expect(await orders.queryTotal(team.viewer)).toBeNull();
    await expectRefusal(team.saveGroup([team.viewer], team.groupId), 'groupNotFound');
  });

  test('an invite puts its holder into those of its groups that still exist', async () => {
    const deletedId = await team.saveGroup([]);
    const { code } = await callAsAdmin('createInvite', {
      role: 'viewer',
      groupIds: [deletedId, team.groupId],
    });
    await callAsAdmin('deleteGroup', { groupId: deletedId });
    const newcomer = await createUser();
    await newcomer.call('redeemInvite', { code });

    expect((await readMember(newcomer)).groupIds).toEqual([team.groupId]);
  });

  test('an invite adds no group to someone who is already a member', async () => {
    const { code } = await callAsAdmin('createInvite', {
      role: 'viewer',
      groupIds: [await team.saveGroup([])],
    });
    await team.viewer.call('redeemInvite', { code });

    expect((await readMember(team.viewer)).groupIds).toEqual([team.groupId]);
  });

  test('the first group gives older documents the properties that lists filter by', async () => {
    const { admin, workspaceId } = await createTeam();
    const datasetRef = getDatabase().doc(`datasets/${await createDataset(admin, workspaceId)}`);
    const dashboardRef = getDatabase().doc(
      `dashboards/${(await createDashboard(admin, workspaceId)).dashboardId}`,
    );
    const readDocuments = async () =>
      (await getDatabase().getAll(datasetRef, dashboardRef)).map((snapshot) => snapshot.data());
    const expected = await readDocuments();
    await datasetRef.update({ rowRules: FieldValue.delete() });
    await dashboardRef.update({ audience: FieldValue.delete() });

    await admin.call('saveGroup', { workspaceId, name: 'East', userIds: [] });

    expect(await readDocuments()).toEqual(expected);
    expect(expected).toMatchObject([{ rowRules: null }, { audience: ['everyone'] }]);
  });

  test('a deleted workspace’s groups are purged', async () => {
    await callAsAdmin('deleteWorkspace', {});
    await server.purgeWorkspaces.run({});

    expect((await getDatabase().doc(`groups/${team.groupId}`).get()).exists).toBe(false);
  });
});

describe('a dashboard’s audience', () => {
  let orders;
  let financeId;

  async function saveDashboard(changes) {
    const { dashboardId, widgets } = orders;
    const baseRevision = (await getDatabase().doc(`dashboards/${dashboardId}`).get()).get('revision');
    await createDashboard(team.owner, team.workspaceId, { dashboardId, baseRevision, widgets, ...changes });
  }

  beforeEach(async () => {
    orders = await publishOrders(team);
    financeId = await team.saveGroup([team.analyst]);
    await saveDashboard({ audience: [financeId] });
  });

  test('decides whose portal lists its values', async () => {
    const request = { kind: 'facets', source: { workspaceId: team.workspaceId }, includeSuggested: true };
    expect(await team.analyst.call('aggregate', request)).toMatchObject({ rowCount: 3 });
    expect(await team.viewer.call('aggregate', request)).toMatchObject({
      datasets: [],
      fields: [],
      facets: [],
    });
  });

  test('applies to the next request of a portal that the server has cached', async () => {
    const queryPortal = () =>
      team.analyst.call('aggregate', { kind: 'facets', source: { workspaceId: team.workspaceId } });
    await queryPortal();
    await saveDashboard({ audience: [await team.saveGroup([])] });
    expect(await queryPortal()).toMatchObject({ datasets: [] });
  });

  test.each([undefined, null])('stays when a save gives %s', async (audience) => {
    await saveDashboard({ audience });
    await expectRefusal(orders.queryTotal(team.viewer), 'dashboardNotReadable');
  });

  test('is everyone again after a save with an empty list', async () => {
    await saveDashboard({ audience: [] });
    expect(await orders.queryTotal(team.viewer)).toBe(22);
  });

  test('admits nobody once its only group is deleted, and can still be saved', async () => {
    await callAsAdmin('deleteGroup', { groupId: financeId });
    await saveDashboard({ audience: [financeId] });

    await expectRefusal(orders.queryTotal(team.analyst), 'dashboardNotReadable');
    await expectRefusal(orders.queryTotal(team.viewer), 'dashboardNotReadable');
  });

  test('binds an analyst who views as someone within it', async () => {
    await team.saveGroup([team.viewer], financeId);
    await expectRefusal(
      orders.queryTotal(team.analyst, { viewAs: team.viewer.userId }),
      'dashboardNotReadable',
    );
  });

  test('binds an admin who views as someone outside it', async () => {
    await expectRefusal(
      orders.queryTotal(team.admin, { viewAs: team.viewer.userId }),
      'dashboardNotReadable',
    );
  });
});
