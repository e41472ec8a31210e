import type { ParsedInput } from '@core/api/callables';
import { DomainError } from '@core/errors/domain-error';
import { canModify } from '@core/workspaces/permissions';
import { workspaceSchema } from '@core/workspaces/workspaces';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { findMemberKeyRefs } from '../datasets/loader/loader-keys';
import { readVerifiedEmails } from '../platform/accounts';
import type { Caller } from '../platform/callable';
import { deleteDocuments } from '../platform/delete-documents';
import { getDatabase, parseDocument } from '../platform/firebase';
import { getMemberRef, getWorkspaceRef, requireMember } from '../platform/membership';
import { INVITE_VALIDITY_MS } from './invites';
import {
  getRemovalRef,
  PERSONAL_COLLECTIONS,
  queryByUser,
  queryByWorkspace,
  type StoredMember,
  storedMemberSchema,
} from './member-documents';

async function readMember(
  transaction: Transaction,
  workspaceId: string,
  userId: string,
): Promise<StoredMember> {
  const snapshot = await transaction.get(getMemberRef(workspaceId, userId));
  if (!snapshot.exists) throw new DomainError('memberNotFound');
  return parseDocument(storedMemberSchema, snapshot);
}

/** Reading the admins in the transaction serialises two admins who demote each other at once. */
export async function requireSecondAdmin(transaction: Transaction, workspaceId: string): Promise<void> {
  const admins = await transaction.get(queryByWorkspace('members', workspaceId).where('role', '==', 'admin'));
  if (admins.size > 1) return;
  const workspace = parseDocument(workspaceSchema, await transaction.get(getWorkspaceRef(workspaceId)));
  throw new DomainError('lastAdmin', { workspace: workspace.name });
}

/** A former admin has seen every open invite, so all of them are revoked. */
async function endAdminRole(transaction: Transaction, workspaceId: string): Promise<void> {
  await requireSecondAdmin(transaction, workspaceId);
  const invites = await transaction.get(queryByWorkspace('invites', workspaceId));
  for (const invite of invites.docs) transaction.delete(invite.ref);
}

/** Addresses are read from Authentication on demand, so that Firestore holds none. */
export async function listMemberEmails({ workspaceId }: ParsedInput<'listMemberEmails'>, caller: Caller) {
  await requireMember(workspaceId, caller.userId, 'administer');
  const { docs } = await queryByWorkspace('members', workspaceId).get();
  const userIds = docs.map((snapshot) => parseDocument(storedMemberSchema, snapshot).userId);
  return { emails: await readVerifiedEmails(userIds) };
}

export async function setMemberRole(
  { workspaceId, userId, role }: ParsedInput<'setMemberRole'>,
  caller: Caller,
) {
  await getDatabase().runTransaction(async (transaction) => {
    await requireMember(workspaceId, caller.userId, 'administer', transaction);
    const member = await readMember(transaction, workspaceId, userId);
    // A loader key survives only if both the old and the new role allow it.
    const keyRefs = await findMemberKeyRefs(
      transaction,
      member,
      (dataset) => !canModify(member, dataset) || !canModify({ userId, role }, dataset),
    );
    // A notice can quote cells of a dataset that the new role does not see.
    const notices =
      role === member.role || role === 'admin'
        ? null
        : await transaction.get(queryByUser('loadNotices', userId).where('workspaceId', '==', workspaceId));
    if (member.role === 'admin' && role !== 'admin') await endAdminRole(transaction, workspaceId);
    notices?.forEach(({ ref }) => transaction.delete(ref));
    for (const keyRef of keyRefs) transaction.delete(keyRef);
    transaction.update(getMemberRef(workspaceId, userId), { role, accessChangedAt: Timestamp.now() });
  });
}

/** The member's dashboards and datasets stay for the admins; loader keys and all that is personal go. */
export async function removeMember({ workspaceId, userId }: ParsedInput<'removeMember'>, caller: Caller) {
  const database = getDatabase();
  const memberRef = getMemberRef(workspaceId, userId);
  await database.runTransaction(async (transaction) => {
    await requireMember(
      workspaceId,
      caller.userId,
      userId === caller.userId ? 'view' : 'administer',
      transaction,
    );
    const member = await readMember(transaction, workspaceId, userId);
    const keyRefs = await findMemberKeyRefs(transaction, member);
    if (member.role === 'admin') await endAdminRole(transaction, workspaceId);
    for (const keyRef of keyRefs) transaction.delete(keyRef);
    transaction.delete(memberRef);
    transaction.delete(database.collection('globalFilters').doc(memberRef.id));
    transaction.delete(database.collection('portalChoices').doc(memberRef.id));
    transaction.delete(database.collection('mailSettings').doc(memberRef.id));
    const nowMs = Date.now();
    transaction.set(getRemovalRef(member.removalId), {
      removedAt: Timestamp.fromMillis(nowMs),
      // By then every invite that predates the removal has expired.
      expiresAt: Timestamp.fromMillis(nowMs + INVITE_VALIDITY_MS),
    });
  });
  for (const collection of PERSONAL_COLLECTIONS)
    await deleteDocuments(queryByUser(collection, userId).where('workspaceId', '==', workspaceId));
}
