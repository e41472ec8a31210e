// A listener pays one read per document. So it covers only the dashboards that changed last, and the server, which
// holds the whole portal in memory, lists the others.
import { range, sort, sum } from 'd3-array';
import { useEffect, useMemo } from 'react';

import { EVERYONE } from '@core/access/groups';
import { type CatalogEntry, catalogEntrySchema } from '@core/api/portal';
import { type Dashboard, dashboardSchema } from '@core/dashboards/dashboards';
import { hasPermission } from '@core/workspaces/permissions';
import { type Member, mustFilterByAccess } from '@core/workspaces/workspaces';

import { useOptionalWorkspace } from '@/contexts/workspace-context';
import { refreshReads } from '@/lib/refresh-reads';
import type { Constraints } from '@/services/live-sources';
import { fetchCatalog } from '@/services/portal';

import { createSharedRead } from './shared-read';
import { type CachedReadState, useCachedRead } from './use-cached-read';
import { useDatasetVersionDocuments } from './use-dataset-versions';
import { type LiveReadState, useLiveDocument, useLiveQuery } from './use-live-read';

export const LIVE_DASHBOARD_COUNT = 20;
/** Firestore accepts 30, but evaluates the rules for each, within a limit on expressions. */
const GROUPS_PER_QUERY = 10;
const catalogSchema = catalogEntrySchema.array();

/** The lists that firestore.rules allows `member`, which together hold all that they may read. */
function listAudienceConstraints({ userId, role, groupIds }: Member): Constraints[] {
  const allIds = [EVERYONE, ...groupIds];
  const byAudience = range(0, allIds.length, GROUPS_PER_QUERY).map((start) => ({
    audience: allIds.slice(start, start + GROUPS_PER_QUERY),
  }));
  return hasPermission(role, 'build') ? [...byAudience, { ownerId: userId }] : byAudience;
}

function useLatestListener(): LiveReadState<Dashboard[]> {
  const { workspace, member } = useOptionalWorkspace() ?? {};
  const read = useLiveQuery(
    workspace && member
      ? {
          collection: 'dashboards',
          where: { workspaceId: workspace.id, state: 'published' },
          anyOf: mustFilterByAccess(workspace, member) ? listAudienceConstraints(member) : undefined,
          latest: { field: 'updatedAt', count: LIVE_DASHBOARD_COUNT },
          schema: dashboardSchema,
        }
      : null,
  );
  const data = useMemo(
    () => read.data && sort(read.data, ({ updatedAt }) => -updatedAt).slice(0, LIVE_DASHBOARD_COUNT),
    [read.data],
  );
  return { ...read, data };
}

/** At most `LIVE_DASHBOARD_COUNT` published dashboards as they are stored, last changed first. */
export const [LatestDashboardsProvider, useLatestDashboards] = createSharedRead(useLatestListener);

/** Every save or Publish puts its dashboard among the latest, which renews the catalog. */
export function usePortalCatalog(isEnabled: boolean): CachedReadState<CatalogEntry[]> {
  const workspaceId = useOptionalWorkspace()?.workspaceId;
  const versions = useDatasetVersionDocuments();
  return useCachedRead({
    key: ['portal-catalog'],
    revision: [
      useLatestDashboards().data?.map(({ id, revision }) => [id, revision]),
      sum(versions.data ?? [], ({ namesVersion }) => namesVersion),
    ],
    read: () => fetchCatalog(workspaceId ?? ''),
    schema: catalogSchema,
    isEnabled,
    isPaused: versions.status === 'loading',
  });
}

/** Listens to a dashboard that only the catalog lists, and renews the portal when it is unpublished. */
export function useUnpublishMonitor(dashboardId: string): void {
  const { data, phase } = useLiveDocument({
    collection: 'dashboards',
    id: dashboardId,
    schema: dashboardSchema,
  });
  const isUnpublished = phase === 'synced' && data?.state !== 'published';
  useEffect(() => {
    if (isUnpublished) void refreshReads();
  }, [isUnpublished]);
}
