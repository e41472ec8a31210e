import { MAX_DISPLAY_NAME_LENGTH } from '@core/common/limits';
import type { Role } from '@core/workspaces/permissions';
import { memberSchema } from '@core/workspaces/workspaces';
import { type DocumentReference, FieldValue, type Query } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { Caller } from '../platform/callable';
import { computeDigest } from '../platform/digest';
import { getDatabase, parseDocument } from '../platform/firebase';

export const storedMemberSchema = memberSchema.extend({ removalId: z.string() });
export type StoredMember = z.infer<typeof storedMemberSchema>;

/** Their documents belong to one member, and end with the membership. */
export const PERSONAL_COLLECTIONS = ['alerts', 'bookmarks', 'loadNotices', 'outbox'];

export function queryByWorkspace(collection: string, workspaceId: string): Query {
  return getDatabase().collection(collection).where('workspaceId', '==', workspaceId);
}

export function queryByUser(collection: string, userId: string): Query {
  return getDatabase().collection(collection).where('userId', '==', userId);
}

/** Derived from the address, so that deleting the account and signing up again does not evade a removal. */
export function getRemovalId(workspaceId: string, caller: Caller): string {
  return computeDigest(`${workspaceId}:${caller.email.toLowerCase()}`);
}

export function getRemovalRef(removalId: string): DocumentReference {
  return getDatabase().collection('removals').doc(removalId);
}

/** The name that the caller uses in other workspaces, or else the part of the address before the `@`. */
async function findDisplayName({ userId, email }: Caller): Promise<string> {
  const [membership] = (await queryByUser('members', userId).limit(1).get()).docs;
  if (membership) return parseDocument(memberSchema, membership).displayName;
  return email.slice(0, Math.min(email.lastIndexOf('@'), MAX_DISPLAY_NAME_LENGTH));
}

export async function buildMemberDocument(workspaceId: string, caller: Caller, role: Role) {
  return {
    workspaceId,
    userId: caller.userId,
    displayName: await findDisplayName(caller),
    role,
    joinedAt: FieldValue.serverTimestamp(),
    removalId: getRemovalId(workspaceId, caller),
  };
}
