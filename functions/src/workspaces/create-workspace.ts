import { hash, randomUUID } from 'node:crypto';

import type { ParsedInput } from '@core/api/callables';
import { DomainError } from '@core/errors/domain-error';
import { FieldValue } from 'firebase-admin/firestore';

import type { Caller } from '../platform/callable';
import { getDatabase } from '../platform/firebase';
import { getMemberRef, getWorkspaceRef } from '../platform/membership';
import { commitWithinQuota, type Quota } from '../platform/quota';
import { consumeRateLimit, type RateLimit } from '../platform/rate-limit';
import { canCreateWorkspace } from './creator-domains';
import { buildMemberDocument } from './member-documents';

const MAX_WORKSPACES_PER_ACCOUNT = 10;
const WORKSPACE_ID_LENGTH = 24;
/** The quota ignores deleted workspaces, so this bounds a cycle of creating and deleting. */
const CREATE_LIMIT: RateLimit = { name: 'createWorkspace', maxCount: 100, windowMinutes: 60 };

/** `workspaceId` itself is not counted, so that the request for the last allowed workspace can be repeated. */
function getWorkspaceQuota(userId: string, workspaceId: string): Quota {
  return {
    id: `workspaces_${userId}`,
    hasCapacity: async () => {
      const { docs } = await getDatabase().collection('workspaces').where('createdBy', '==', userId).get();
      const others = docs.filter((workspace) => workspace.id !== workspaceId && !workspace.get('isDeleted'));
      return others.length < MAX_WORKSPACES_PER_ACCOUNT;
    },
    error: new DomainError('tooManyWorkspaces', { limit: MAX_WORKSPACES_PER_ACCOUNT }),
  };
}

export async function createWorkspace(
  { name, timeZone, requestId }: ParsedInput<'createWorkspace'>,
  caller: Caller,
  creatorDomains: string,
) {
  const { userId, email } = caller;
  if (!canCreateWorkspace(email, creatorDomains)) throw new DomainError('workspaceCreationNotAllowed');
  await consumeRateLimit(CREATE_LIMIT, email);

  const workspaceId = hash('sha256', `${userId}:${requestId ?? randomUUID()}:${name}`).slice(
    0,
    WORKSPACE_ID_LENGTH,
  );
  const workspaceRef = getWorkspaceRef(workspaceId);
  const member = await buildMemberDocument(workspaceId, caller, 'admin');
  await commitWithinQuota(getWorkspaceQuota(userId, workspaceId), async (transaction) => {
    // Read without a lock: `create` fails if a concurrent repeat commits first, and the retry ends here.
    if ((await workspaceRef.get()).exists) return;
    transaction.create(workspaceRef, {
      name,
      timeZone,
      weekStart: 'monday',
      createdBy: userId,
      createdAt: FieldValue.serverTimestamp(),
    });
    transaction.create(getMemberRef(workspaceId, userId), member);
  });
  return { workspaceId };
}
