import type { ParsedInput } from '@core/api/callables';
import { memberSchema } from '@core/workspaces/workspaces';
import { getAuth } from 'firebase-admin/auth';

import type { Caller } from '../platform/callable';
import { deleteDocuments } from '../platform/delete-documents';
import { getAdminApp, getDatabase, parseDocument } from '../platform/firebase';
import { PERSONAL_COLLECTIONS, queryByUser } from './member-documents';
import { removeMember, requireSecondAdmin } from './members';

export async function setDisplayName({ displayName }: ParsedInput<'setDisplayName'>, caller: Caller) {
  await getDatabase().runTransaction(async (transaction) => {
    const memberships = await transaction.get(queryByUser('members', caller.userId));
    for (const membership of memberships.docs) transaction.update(membership.ref, { displayName });
  });
}

export async function deleteAccount(caller: Caller) {
  const { docs } = await queryByUser('members', caller.userId).get();
  const memberships = docs.map((snapshot) => parseDocument(memberSchema, snapshot));
  // Checked for all workspaces first, so that a refusal leaves every membership in place.
  await getDatabase().runTransaction(
    async (transaction) => {
      for (const { workspaceId, role } of memberships) {
        if (role === 'admin') await requireSecondAdmin(transaction, workspaceId);
      }
    },
    { readOnly: true },
  );
  for (const membership of memberships) await removeMember(membership, caller);
  // Covers what an interrupted removal left behind.
  for (const collection of PERSONAL_COLLECTIONS)
    await deleteDocuments(queryByUser(collection, caller.userId));
  await deleteDocuments(getDatabase().collection('loaderKeys').where('createdBy', '==', caller.userId));
  await getAuth(getAdminApp()).deleteUser(caller.userId);
}
