import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import type { StoredDashboard } from '@core/dashboards/dashboard-writes';
import { DomainError } from '@core/errors/domain-error';
import { canModify } from '@core/workspaces/permissions';

import { useWorkspace } from '@/contexts/workspace-context';
import { useDashboardStorage } from '@/hooks/use-dashboard-storage';
import { useWrite } from '@/hooks/use-write';

/** Reads a dashboard once per editor: a live read would move the revision on which the edits are based. */
export function useStoredDashboard(dashboardId: string) {
  const actor = useWorkspace();
  const { isReady, fetchDashboard } = useDashboardStorage();
  const { data, error, refetch, ...query } = useQuery({
    queryKey: ['editor', useId()],
    queryFn: () => fetchDashboard(dashboardId),
    enabled: isReady,
    staleTime: 'static',
    gcTime: 0,
  });
  const isFetching = query.isFetching || !isReady;
  // Checked on every render, because the role can change while the editor is on the stack.
  if (data && !(data.dashboard.workspaceId === actor.workspaceId && canModify(actor, data.dashboard))) {
    return { data: undefined, error: new DomainError('notOwner'), isFetching, refetch };
  }
  return { data, error, isFetching, refetch };
}

/** A mutation that reads the dashboard's latest revision. A failure shows a toast. */
export function useDashboardReload(dashboardId: string, onSuccess: (latest: StoredDashboard) => void) {
  const { fetchDashboard } = useDashboardStorage();
  return useWrite(() => fetchDashboard(dashboardId), { onSuccess });
}
