import { DomainError } from '@core/errors/domain-error';
import { hasPermission, type Permission } from '@core/workspaces/permissions';
import { getMemberId, type Member, memberSchema } from '@core/workspaces/workspaces';
import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { getDatabase, parseDocument } from './firebase';

export function getWorkspaceRef(workspaceId: string): DocumentReference {
  return getDatabase().collection('workspaces').doc(workspaceId);
}

export function getMemberRef(workspaceId: string, userId: string): DocumentReference {
  return getDatabase().collection('members').doc(getMemberId(workspaceId, userId));
}

/** Returns the member in `snapshot`; throws if there is none or if the role lacks `permission`. */
export function authorizeMember(snapshot: DocumentSnapshot, permission: Permission): Member {
  if (!snapshot.exists) throw new DomainError('notMember');
  const member = parseDocument(memberSchema, snapshot);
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
  return authorizeMember(await (transaction ? transaction.get(memberRef) : memberRef.get()), permission);
}
