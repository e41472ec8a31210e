import { type PropsWithChildren, useEffect } from 'react';

import { useConnectionMonitor } from '@/hooks/use-connection-monitor';
import { useThrottledDatasetVersions } from '@/hooks/use-dataset-versions';
import { useMemberships } from '@/hooks/use-memberships';
import { useSelectedWorkspace } from '@/hooks/use-selected-workspace';
import { retainCacheScopes } from '@/lib/cache/entries';
import { getAccountScope, getMemberScope } from '@/lib/cache/scopes';

import { CacheScopeContext } from '@/contexts/cache-scope-context';
import { DatasetVersionsContext } from '@/contexts/dataset-versions-context';
import { SessionContext } from '@/contexts/session-context';
import { useOptionalWorkspace, WorkspaceContext } from '@/contexts/workspace-context';
import type { Session } from '@/stores/session-store';

function DatasetVersionsProvider({ children }: PropsWithChildren) {
  const versions = useThrottledDatasetVersions(useOptionalWorkspace()?.workspaceId);
  return <DatasetVersionsContext value={versions}>{children}</DatasetVersionsContext>;
}

/** Provides the session and the open workspace, and removes the cached data of a workspace when access ends. */
export function AccountProviders({ session, children }: PropsWithChildren<{ session: Session | null }>) {
  const accountScope = getAccountScope(session?.userId ?? '');
  const { data: memberships, phase } = useMemberships(session?.userId);
  const openWorkspace = useSelectedWorkspace().data ?? null;

  useConnectionMonitor(session && phase);
  useEffect(() => {
    if (!memberships) return;
    const scopes = new Set([accountScope, ...memberships.map(getMemberScope)]);
    void retainCacheScopes((scope) => scopes.has(scope));
  }, [accountScope, memberships]);

  return (
    <SessionContext value={session}>
      <WorkspaceContext value={openWorkspace}>
        <CacheScopeContext value={openWorkspace ? getMemberScope(openWorkspace.member) : accountScope}>
          <DatasetVersionsProvider>{children}</DatasetVersionsProvider>
        </CacheScopeContext>
      </WorkspaceContext>
    </SessionContext>
  );
}
