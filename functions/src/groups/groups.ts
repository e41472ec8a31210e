import { MAX_GROUPS_PER_WORKSPACE } from '@core/access/groups';
import type { ParsedInput } from '@core/api/callables';
import { DomainError } from '@core/errors/domain-error';
import { type Member, memberSchema } from '@core/workspaces/workspaces';
import { FieldValue, type Query, type Transaction } from 'firebase-admin/firestore';

import { enableAccessLimits } from '../access/enable-access-limits';
import type { Caller } from '../platform/callable';
import { getDatabase, parseDocument } from '../platform/firebase';
import { requireMember } from '../platform/membership';
import { commitWithinQuota, type Quota } from '../platform/quota';
import { queryByWorkspace } from '../workspaces/member-documents';
import { getGroupCollection, readMembers, requireGroups, writeAccessChange } from './group-documents';

function queryByGroup(collection: 'members' | 'invites', groupId: string): Query {
  return getDatabase().collection(collection).where('groupIds', 'array-contains', groupId);
}

async function readGroupMembers(transaction: Transaction, groupId: string): Promise<Member[]> {
  const { docs } = await transaction.get(queryByGroup('members', groupId));
  return docs.map((snapshot) => parseDocument(memberSchema, snapshot));
}

function removeFromGroup(transaction: Transaction, member: Member, groupId: string): void {
  writeAccessChange(
    transaction,
    member,
    member.groupIds.filter((id) => id !== groupId),
  );
}

function getGroupQuota(workspaceId: string): Quota {
  return {
    id: `groups_${workspaceId}`,
    hasCapacity: async () => {
      const usage = await queryByWorkspace('groups', workspaceId).count().get();
      return usage.data().count < MAX_GROUPS_PER_WORKSPACE;
    },
    error: new DomainError('groupLimit', { limit: MAX_GROUPS_PER_WORKSPACE }),
  };
}

export async function saveGroup(input: ParsedInput<'saveGroup'>, caller: Caller) {
  const { workspaceId, name } = input;
  // Only the server chooses an id, so a new group never inherits the rules and audiences of a deleted one.
  const groupId = input.groupId ?? getGroupCollection().doc().id;
  const userIds = new Set(input.userIds);

  async function writeGroup(transaction: Transaction): Promise<void> {
    await requireMember(workspaceId, caller.userId, 'administer', transaction);
    if (input.groupId) await requireGroups(transaction, workspaceId, [groupId]);
    const currentMembers = await readGroupMembers(transaction, groupId);
    const currentIds = new Set(currentMembers.map(({ userId }) => userId));
    const addedMembers = await readMembers(
      transaction,
      workspaceId,
      [...userIds].filter((id) => !currentIds.has(id)),
    );

    transaction.set(getGroupCollection().doc(groupId), {
      workspaceId,
      name,
      updatedAt: FieldValue.serverTimestamp(),
    });
    for (const member of addedMembers) writeAccessChange(transaction, member, [...member.groupIds, groupId]);
    for (const member of currentMembers)
      if (!userIds.has(member.userId)) removeFromGroup(transaction, member, groupId);
  }

  if (input.groupId) {
    await getDatabase().runTransaction(writeGroup);
  } else {
    await requireMember(workspaceId, caller.userId, 'administer');
    await enableAccessLimits(workspaceId);
    await commitWithinQuota(getGroupQuota(workspaceId), writeGroup);
  }
  return { groupId };
}

export function deleteGroup(
  { workspaceId, groupId }: ParsedInput<'deleteGroup'>,
  caller: Caller,
): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    await requireMember(workspaceId, caller.userId, 'administer', transaction);
    const group = await transaction.get(getGroupCollection().doc(groupId));
    if (group.get('workspaceId') !== workspaceId) return;
    const members = await readGroupMembers(transaction, groupId);
    const invites = await transaction.get(queryByGroup('invites', groupId));

    transaction.delete(group.ref);
    for (const member of members) removeFromGroup(transaction, member, groupId);
    for (const { ref } of invites.docs)
      transaction.update(ref, { groupIds: FieldValue.arrayRemove(groupId) });
  });
}

export function setMemberGroups(
  { workspaceId, userId, groupIds }: ParsedInput<'setMemberGroups'>,
  caller: Caller,
): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    await requireMember(workspaceId, caller.userId, 'administer', transaction);
    await requireGroups(transaction, workspaceId, groupIds);
    const [member] = await readMembers(transaction, workspaceId, [userId]);
    writeAccessChange(transaction, member!, groupIds);
  });
}
