import type { Member } from '@core/workspaces/workspaces';

import { removeEntries, retainCacheScopes } from '@/lib/cache/entries';
import { getAccountScope, getMemberScope, getRoleScope } from '@/lib/cache/scopes';
import { getFirebase } from '@/lib/firebase';
import { restartListeners } from '@/lib/listeners';
import { retainGlobalFilterChanges } from '@/stores/global-filter-store';
import { retainViews } from '@/stores/view-store';

import { removeSharedFiles } from './shared-files';

/** Firebase Auth ends the session when a reload finds the account deleted or disabled. */
export async function verifyAccount(): Promise<void> {
  try {
    await getFirebase().auth.currentUser?.reload();
  } catch {
    // Either the session has just ended, or the request failed and says nothing about the account.
  }
}

/** A running listener may not notice a change of access, so each one is authorised and answered again. */
export function checkAccess(): void {
  // A failed listener is left out: its next refusal would request another check.
  restartListeners(({ phase }) => phase !== 'failed');
  void verifyAccount();
}

/** Removes from the device whatever was read under a membership, role or access that `members` no longer have. */
export async function retainWorkspaceData(
  userId: string,
  members: readonly Member[],
  viewedUserId?: string,
): Promise<void> {
  const workspaceIds = members.map(({ workspaceId }) => workspaceId);
  retainGlobalFilterChanges(workspaceIds);
  retainViews(workspaceIds);
  const scopes = new Set([
    getAccountScope(userId),
    ...members.flatMap((member) => [
      getRoleScope(member),
      getMemberScope(member),
      getMemberScope(member, viewedUserId),
    ]),
  ]);
  const removedCount = await retainCacheScopes((scope) => scopes.has(scope));
  if (removedCount > 0) removeSharedFiles();
}

/** In the cache key of the portal's value lists and findings, which draw on every dashboard. */
const PORTAL_SOURCE_KEY_PART = '"source":{"workspaceId"';

/** The keys of a dashboard's documents, answers and images all contain its id. */
export function removeDashboardData(scope: string, dashboardIds: readonly string[]): Promise<void> {
  return removeEntries(scope, (key) =>
    [...dashboardIds, PORTAL_SOURCE_KEY_PART].some((part) => key.includes(part)),
  );
}
