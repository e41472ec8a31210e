import { type PropsWithChildren, useEffect, useMemo } from 'react';

import { createNameConverter } from '@core/dashboards/dashboard-fields';

import { FieldRenamesContext, NO_RENAMES } from '@/contexts/field-renames-context';
import { QuerySourcesContext } from '@/contexts/query-sources-context';
import { RestrictionsContext } from '@/contexts/restrictions-context';
import { useOptionalWorkspace } from '@/contexts/workspace-context';
import { useDatasetVersionDocuments, useThrottledDatasetVersions } from '@/hooks/use-dataset-versions';
import { usePublishedDashboards } from '@/hooks/use-published-dashboards';
import { useWithdrawnDashboardCleanup } from '@/hooks/use-withdrawn-dashboards';
import { useWorkspaceRenames } from '@/hooks/use-workspace-renames';
import { useWorkspaceRestrictions } from '@/hooks/use-workspace-restrictions';
import { retryRefusedListeners } from '@/lib/listeners';

export function QuerySourcesProvider({ children }: PropsWithChildren) {
  const workspaceId = useOptionalWorkspace()?.workspaceId;
  const versionsRead = useDatasetVersionDocuments();
  const dashboardsRead = usePublishedDashboards();
  const { data: dashboards, status } = dashboardsRead;
  const versions = useThrottledDatasetVersions(workspaceId, versionsRead);
  const renames = useWorkspaceRenames(workspaceId, dashboardsRead);
  const restrictions = useWorkspaceRestrictions(versionsRead, dashboardsRead);
  useWithdrawnDashboardCleanup(dashboards);
  const isLoading = status === 'loading';
  const sources = useMemo(() => {
    if (!versions || !renames || isLoading) return undefined;
    return {
      ...versions,
      publishedDashboards: dashboards?.map(createNameConverter(renames).convertDashboard) ?? [],
    };
  }, [versions, renames, dashboards, isLoading]);

  const joinedDatasetIds = [...new Set(dashboards?.flatMap(({ datasetIds }) => datasetIds))].sort().join();
  const fieldRenames = useMemo(
    () => ({ renames: renames ?? NO_RENAMES, portalDatasetIds: joinedDatasetIds.split(',').filter(Boolean) }),
    [renames, joinedDatasetIds],
  );

  // A refused listener has ended, so only this list shows that its dashboard was published again.
  const publishedIds = dashboards?.map(({ id }) => id).join();
  useEffect(() => retryRefusedListeners(), [publishedIds]);

  return (
    <QuerySourcesContext value={sources}>
      <FieldRenamesContext value={fieldRenames}>
        <RestrictionsContext value={restrictions}>{children}</RestrictionsContext>
      </FieldRenamesContext>
    </QuerySourcesContext>
  );
}
