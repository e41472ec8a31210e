import type { StoredDashboard } from '@core/dashboards/dashboard-writes';
import type { Dashboard, DashboardState } from '@core/dashboards/dashboards';

import { useWorkspace } from '@/contexts/workspace-context';
import { useDashboardStorage } from '@/hooks/use-dashboard-storage';
import { useWrite } from '@/hooks/use-write';
import { setDashboardState } from '@/services/dashboards';

import { createDraft } from '../editor/draft';
import { useDashboardCopier } from '../editor/use-dashboard-copier';

/** A mutation that moves a dashboard to `state` and leaves its widgets as they are. */
export function useDashboardStateChange(state: DashboardState, onSuccess: () => void) {
  const { userId } = useWorkspace();
  return useWrite((dashboard: Dashboard) => setDashboardState(dashboard, state, userId), { onSuccess });
}

/** A mutation that stores a dashboard's latest revision as a new draft of the user's own. */
export function useDashboardDuplication(onSuccess: (copy: StoredDashboard) => void) {
  const { fetchDashboard } = useDashboardStorage();
  const copyDashboard = useDashboardCopier();
  return useWrite(async ({ id }: Dashboard) => copyDashboard(createDraft(await fetchDashboard(id))), {
    onSuccess,
  });
}
