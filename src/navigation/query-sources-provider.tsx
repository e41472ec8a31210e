import { type PropsWithChildren, useEffect, useMemo } from 'react';

import { FieldRenamesContext, NO_RENAMES } from '@/contexts/field-renames-context';
import { QuerySourcesContext } from '@/contexts/query-sources-context';
import { useOptionalWorkspace } from '@/contexts/workspace-context';
import { useThrottledDatasetVersions } from '@/hooks/use-dataset-versions';
import { usePublishedDashboards } from '@/hooks/use-published-dashboards';
import { useWorkspaceRenames } from '@/hooks/use-workspace-renames';
import { restartListeners } from '@/lib/listeners';

export function QuerySourcesProvider({ children }: PropsWithChildren) {
  const workspaceId = useOptionalWorkspace()?.workspaceId;
  const versions = useThrottledDatasetVersions(workspaceId);
  const renames = useWorkspaceRenames(workspaceId);
  const { data: dashboards, status } = usePublishedDashboards();
  const isLoading = status === 'loading' || !renames;
  const sources = useMemo(
    () => (versions && !isLoading ? { ...versions, publishedDashboards: dashboards ?? [] } : undefined),
    [versions, dashboards, isLoading],
  );

  const joinedDatasetIds = [...new Set(dashboards?.flatMap(({ datasetIds }) => datasetIds))].sort().join();
  const fieldRenames = useMemo(
    () => ({ renames: renames ?? NO_RENAMES, portalDatasetIds: joinedDatasetIds.split(',').filter(Boolean) }),
    [renames, joinedDatasetIds],
  );

  // A refused listener has ended, so only this list shows that its dashboard was published again.
  const publishedIds = dashboards?.map(({ id }) => id).join();
  useEffect(() => restartListeners(({ phase }) => phase === 'failed'), [publishedIds]);

  return (
    <QuerySourcesContext value={sources}>
      <FieldRenamesContext value={fieldRenames}>{children}</FieldRenamesContext>
    </QuerySourcesContext>
  );
}
