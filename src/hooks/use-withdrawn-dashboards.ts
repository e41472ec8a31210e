import { useEffect, useRef } from 'react';

import type { Dashboard } from '@core/dashboards/dashboards';
import { canModify } from '@core/workspaces/permissions';

import { useCacheScope } from '@/contexts/cache-scope-context';
import { useOptionalWorkspace } from '@/contexts/workspace-context';
import { removeDashboardData } from '@/services/access';

/** Removes a dashboard's data from the device when it leaves `portalDashboards` and the user can no longer open it. */
export function useWithdrawnDashboardCleanup(portalDashboards: readonly Dashboard[] | undefined): void {
  const scope = useCacheScope();
  const member = useOptionalWorkspace()?.member;
  const previousRef = useRef({ scope, dashboards: portalDashboards ?? [] });

  useEffect(() => {
    if (!portalDashboards || !member) return;
    const previous = previousRef.current;
    previousRef.current = { scope, dashboards: portalDashboards };
    const currentIds = new Set(portalDashboards.map(({ id }) => id));
    const withdrawnIds = previous.dashboards
      .filter((dashboard) => !currentIds.has(dashboard.id) && !canModify(member, dashboard))
      .map(({ id }) => id);
    if (previous.scope === scope && withdrawnIds.length > 0) void removeDashboardData(scope, withdrawnIds);
  }, [portalDashboards, member, scope]);
}
