import { DomainError } from '@core/errors/domain-error';
import { hasPermission } from '@core/workspaces/permissions';
import { type Member, memberSchema } from '@core/workspaces/workspaces';
import { type CollectionReference, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { getDatabase, parseDocument } from '../platform/firebase';
import { getMemberRef } from '../platform/membership';

export function getGroupCollection(): CollectionReference {
  return getDatabase().collection('groups');
}

/** Throws unless each of `groupIds` has a document in the workspace. */
export async function requireGroups(
  transaction: Transaction,
  workspaceId: string,
  groupIds: readonly string[],
): Promise<void> {
  if (groupIds.length === 0) return;
  const snapshots = await transaction.getAll(
    ...Array.from(new Set(groupIds), (id) => getGroupCollection().doc(id)),
  );
  if (snapshots.some((snapshot) => snapshot.get('workspaceId') !== workspaceId))
    throw new DomainError('groupNotFound');
}

/** Throws unless each of `userIds` is a member. */
export async function readMembers(
  transaction: Transaction,
  workspaceId: string,
  userIds: readonly string[],
): Promise<Member[]> {
  if (userIds.length === 0) return [];
  const snapshots = await transaction.getAll(...userIds.map((userId) => getMemberRef(workspaceId, userId)));
  if (snapshots.some(({ exists }) => !exists)) throw new DomainError('memberNotFound');
  return snapshots.map((snapshot) => parseDocument(memberSchema, snapshot));
}

/** Stores the member's `groupIds` and makes their devices drop all cached data, unless they see everything anyway. */
export function writeAccessChange(
  transaction: Transaction,
  member: Member,
  groupIds = member.groupIds,
): void {
  const accessVersion = member.accessVersion + (hasPermission(member.role, 'administer') ? 0 : 1);
  transaction.update(getMemberRef(member.workspaceId, member.userId), {
    groupIds,
    accessVersion,
    accessChangedAt: Timestamp.now(),
  });
}
