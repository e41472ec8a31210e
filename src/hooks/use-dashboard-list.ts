import { countDaysUntilPurge } from '@core/dashboards/dashboard-writes';
import { type Dashboard, dashboardSchema } from '@core/dashboards/dashboards';
import { hasPermission } from '@core/workspaces/permissions';

import { useWorkspace } from '@/contexts/workspace-context';
import type { ReadState } from '@/lib/read-state';

import { useLiveQuery } from './use-live-read';
import { useNow } from './use-now';

const SOURCE = { collection: 'dashboards', schema: dashboardSchema };

/** The dashboards that the user can open or restore, latest first: all for an admin, else own and published ones. */
export function useDashboardList(): ReadState<Dashboard[]> {
  const { workspaceId, userId, role } = useWorkspace();
  const nowMs = useNow();
  const isAdmin = hasPermission(role, 'administer');
  const modifiableRead = useLiveQuery({
    ...SOURCE,
    where: isAdmin ? { workspaceId } : { workspaceId, ownerId: userId },
  });
  const publishedRead = useLiveQuery(
    isAdmin ? null : { ...SOURCE, where: { workspaceId, state: 'published' } },
  );

  const dashboards = modifiableRead.data
    ?.concat(publishedRead.data?.filter(({ ownerId }) => ownerId !== userId) ?? [])
    .filter(({ archivedAt }) => archivedAt === null || countDaysUntilPurge(archivedAt, nowMs) > 0)
    .sort((left, right) => right.updatedAt - left.updatedAt);
  return { ...modifiableRead, data: dashboards };
}
