import { DomainError } from '@core/errors/domain-error';
import { hasPermission, type Permission } from '@core/workspaces/permissions';
import { getMemberId, type Member, memberSchema } from '@core/workspaces/workspaces';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { getDatabase, parseDocument } from './firebase';

export function getWorkspaceRef(workspaceId: string): DocumentReference {
  return getDatabase().collection('workspaces').doc(workspaceId);
}

export function getMemberRef(workspaceId: string, userId: string): DocumentReference {
  return getDatabase().collection('members').doc(getMemberId(workspaceId, userId));
}

/** Returns `member`; throws if it is null or if its role lacks `permission`. */
export function authorizeMember(member: Member | null, permission: Permission): Member {
  if (!member) throw new DomainError('notMember');
  if (!hasPermission(member.role, permission)) throw new DomainError('roleNotAllowed');
  return member;
}

/** Reads the membership on every call, so that a role change or removal takes effect at once. */
export async function requireMember(
  workspaceId: string,
  userId: string,
  permission: Permission,
  transaction?: Transaction,
): Promise<Member> {
  const memberRef = getMemberRef(workspaceId, userId);
  const snapshot = await (transaction ? transaction.get(memberRef) : memberRef.get());
  return authorizeMember(snapshot.exists ? parseDocument(memberSchema, snapshot) : null, permission);
}
