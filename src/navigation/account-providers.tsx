import type { PropsWithChildren } from 'react';

import { JANUARY } from '@core/time/calendar';

import { CacheScopeContext } from '@/contexts/cache-scope-context';
import { SessionContext } from '@/contexts/session-context';
import { WorkspaceContext } from '@/contexts/workspace-context';
import { useAccessMonitor } from '@/hooks/use-access-monitor';
import { useConnectionMonitor } from '@/hooks/use-connection-monitor';
import { DatasetVersionsProvider } from '@/hooks/use-dataset-versions';
import { StoredGlobalFiltersProvider } from '@/hooks/use-global-filters';
import { useMemberships } from '@/hooks/use-memberships';
import { LatestDashboardsProvider } from '@/hooks/use-portal-catalog';
import { PortalChoicesProvider } from '@/hooks/use-portal-choices';
import { useSelectedWorkspace } from '@/hooks/use-selected-workspace';
import { FiscalYearContext } from '@/i18n/fiscal-year-context';
import { getAccountScope, getMemberScope } from '@/lib/cache/scopes';
import type { Session } from '@/stores/session-store';

import { GlobalFilterSync } from './global-filter-sync';
import { QuerySourcesProvider } from './query-sources-provider';

function SharedReadProviders({ children }: PropsWithChildren) {
  return (
    <DatasetVersionsProvider>
      <LatestDashboardsProvider>
        <StoredGlobalFiltersProvider>
          <PortalChoicesProvider>{children}</PortalChoicesProvider>
        </StoredGlobalFiltersProvider>
      </LatestDashboardsProvider>
    </DatasetVersionsProvider>
  );
}

/** Provides the session and the active workspace, and keeps both in step with the server. */
export function AccountProviders({ session, children }: PropsWithChildren<{ session: Session | null }>) {
  const memberships = useMemberships(session?.userId);
  const activeWorkspace = useSelectedWorkspace().data ?? null;
  const cacheScope = activeWorkspace
    ? getMemberScope(activeWorkspace.member, activeWorkspace.viewedMember?.userId)
    : getAccountScope(session?.userId ?? '');

  useConnectionMonitor(session && memberships.phase);
  useAccessMonitor(session?.userId, memberships);

  return (
    <SessionContext value={session}>
      <WorkspaceContext value={activeWorkspace}>
        <CacheScopeContext value={cacheScope}>
          <FiscalYearContext value={activeWorkspace?.calendar.fiscalYearStartMonth ?? JANUARY}>
            <SharedReadProviders>
              <QuerySourcesProvider>{children}</QuerySourcesProvider>
              {activeWorkspace && <GlobalFilterSync key={activeWorkspace.workspaceId} />}
            </SharedReadProviders>
          </FiscalYearContext>
        </CacheScopeContext>
      </WorkspaceContext>
    </SessionContext>
  );
}
