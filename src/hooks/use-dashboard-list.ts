import { countDaysUntilPurge } from '@core/dashboards/dashboard-writes';
import { type Dashboard, dashboardSchema } from '@core/dashboards/dashboards';
import { hasPermission } from '@core/workspaces/permissions';

import { useWorkspace } from '@/contexts/workspace-context';
import type { ReadState } from '@/lib/read-state';

import { useLiveQuery } from './use-live-read';
import { useNow } from './use-now';
import { usePublishedDashboards } from './use-published-dashboards';

/** The dashboards that the user can open or restore, latest first: all for an admin, else own and published ones. */
export function useDashboardList(): ReadState<Dashboard[]> {
  const { workspaceId, userId, role } = useWorkspace();
  const nowMs = useNow();
  const isAdmin = hasPermission(role, 'administer');
  const modifiableRead = useLiveQuery({
    collection: 'dashboards',
    schema: dashboardSchema,
    where: isAdmin ? { workspaceId } : { workspaceId, ownerId: userId },
  });
  const { data: publishedDashboards = [] } = usePublishedDashboards();

  const dashboards = modifiableRead.data
    ?.concat(isAdmin ? [] : publishedDashboards.filter(({ ownerId }) => ownerId !== userId))
    .filter(({ archivedAt }) => archivedAt === null || countDaysUntilPurge(archivedAt, nowMs) > 0)
    .sort((left, right) => right.updatedAt - left.updatedAt);
  return { ...modifiableRead, data: dashboards };
}
