import type { ParsedInput } from '@core/api/callables';

import { purgeDashboard } from '../dashboards/purge-dashboards';
import { purgeDataset } from '../datasets/purge-datasets';
import type { Caller } from '../platform/callable';
import { deleteDocuments } from '../platform/delete-documents';
import { getDatabase } from '../platform/firebase';
import { getWorkspaceRef, requireMember } from '../platform/membership';
import { PERSONAL_COLLECTIONS, queryByWorkspace } from './member-documents';

/** Ends all access at once. The content takes minutes to delete, so `purgeDeletedWorkspaces` does that. */
export async function deleteWorkspace({ workspaceId }: ParsedInput<'deleteWorkspace'>, caller: Caller) {
  await getDatabase().runTransaction(async (transaction) => {
    await requireMember(workspaceId, caller.userId, 'administer', transaction);
    const members = await transaction.get(queryByWorkspace('members', workspaceId));
    const invites = await transaction.get(queryByWorkspace('invites', workspaceId));
    for (const { ref } of [...members.docs, ...invites.docs]) transaction.delete(ref);
    transaction.update(getWorkspaceRef(workspaceId), { isDeleted: true });
  });
}

async function listIds(collection: string, workspaceId: string): Promise<string[]> {
  const { docs } = await queryByWorkspace(collection, workspaceId).select().get();
  return docs.map(({ id }) => id);
}

export async function purgeDeletedWorkspaces(): Promise<void> {
  const deleted = await getDatabase().collection('workspaces').where('isDeleted', '==', true).get();
  for (const { id: workspaceId, ref } of deleted.docs) {
    await deleteDocuments(queryByWorkspace('globalFilters', workspaceId));
    await deleteDocuments(queryByWorkspace('portalChoices', workspaceId));
    await deleteDocuments(queryByWorkspace('portalSnapshots', workspaceId));
    for (const collection of ['mailSettings', ...PERSONAL_COLLECTIONS])
      await deleteDocuments(queryByWorkspace(collection, workspaceId));
    await deleteDocuments(queryByWorkspace('groups', workspaceId));
    for (const dashboardId of await listIds('dashboards', workspaceId)) await purgeDashboard(dashboardId);
    for (const datasetId of await listIds('datasets', workspaceId)) await purgeDataset(datasetId);
    // Deleted last, so that an interrupted purge is found again.
    await ref.delete();
  }
}
