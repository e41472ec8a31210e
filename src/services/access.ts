import type { Member } from '@core/workspaces/workspaces';

import { retainCacheScopes } from '@/lib/cache/entries';
import { getAccountScope, getMemberScope } from '@/lib/cache/scopes';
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

/** Removes from the device whatever was read under a membership or role that is not in `members`. */
export async function retainWorkspaceData(userId: string, members: readonly Member[]): Promise<void> {
  const workspaceIds = members.map(({ workspaceId }) => workspaceId);
  retainGlobalFilterChanges(workspaceIds);
  retainViews(workspaceIds);
  const scopes = new Set([getAccountScope(userId), ...members.map(getMemberScope)]);
  const removedCount = await retainCacheScopes((scope) => scopes.has(scope));
  if (removedCount > 0) removeSharedFiles();
}
