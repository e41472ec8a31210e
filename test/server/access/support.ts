import { addMember } from '@dev/client/session';
import { getMemberRef } from '@server/platform/membership';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';
import { createTeam, createUser } from '@test/support/server';

export const NORTH = { field: 'region', op: 'in', values: ['North'] };
export const NOT_SOUTH = { field: 'region', op: 'in', values: ['South'], exclude: true };

/** A team with a second analyst, `owner`, and a group of its `analyst` and `viewer`. */
export async function setUpGroup() {
  const team = await createTeam();
  const { admin, workspaceId } = team;
  const owner = await createUser('owner');
  await addMember(admin, workspaceId, owner, 'analyst');
  const saveGroup = async (members, groupId?) => {
    const userIds = members.map(({ userId }) => userId);
    return (await admin.call('saveGroup', { workspaceId, groupId, name: 'North', userIds })).groupId;
  };
  return { ...team, owner, saveGroup, groupId: await saveGroup([team.analyst, team.viewer]) };
}

export function readAccessVersions({ workspaceId }, members) {
  return Promise.all(
    members.map(async ({ userId }) => (await getMemberRef(workspaceId, userId).get()).get('accessVersion')),
  );
}

/** A dataset of the team's `owner` with a published bar of amount by region: North 15, South 7 by default. */
export async function publishOrders({ owner, workspaceId, groupId }, dataset = {}) {
  const datasetId = await createDataset(owner, workspaceId, dataset);
  const widgets = [createWidgetDefinition(datasetId)];
  const { dashboardId, widgetIds } = await createDashboard(owner, workspaceId, { widgets });
  const call = (name, input = {}) => owner.call(name, { datasetId, ...input });
  return {
    datasetId,
    dashboardId,
    widgets,
    call,
    setRules: (rules) => call('setDatasetAccess', { rules }),
    /** Sets one rule, for the team's group. */
    limitTo: (...filters) => call('setDatasetAccess', { rules: [{ groupId, filters }] }),
    queryTotal: async (user, request = {}) =>
      (await user.call('aggregate', { widgetId: widgetIds[0], ...request })).total,
  };
}
