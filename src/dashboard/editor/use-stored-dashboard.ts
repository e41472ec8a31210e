import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import type { StoredDashboard } from '@core/dashboards/dashboard-writes';
import { DomainError } from '@core/errors/domain-error';
import { canModify } from '@core/workspaces/permissions';

import { useWorkspace } from '@/contexts/workspace-context';
import { useWrite } from '@/hooks/use-write';
import { fetchStoredDashboard } from '@/services/dashboards';

/** Reads a dashboard once per editor: a live read would move the revision on which the edits are based. */
export function useStoredDashboard(dashboardId: string) {
  const actor = useWorkspace();
  return useQuery({
    queryKey: ['editor', useId()],
    queryFn: async () => {
      const stored = await fetchStoredDashboard(dashboardId);
      const isEditable =
        stored.dashboard.workspaceId === actor.workspaceId && canModify(actor, stored.dashboard);
      if (!isEditable) throw new DomainError('notOwner');
      return stored;
    },
    staleTime: 'static',
    gcTime: 0,
  });
}

/** A mutation that reads the dashboard's latest revision. A failure shows a toast. */
export function useDashboardReload(dashboardId: string, onSuccess: (latest: StoredDashboard) => void) {
  return useWrite(() => fetchStoredDashboard(dashboardId), { onSuccess });
}
