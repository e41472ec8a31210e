import { type PropsWithChildren, useEffect, useMemo } from 'react';

import { QuerySourcesContext } from '@/contexts/query-sources-context';
import { useOptionalWorkspace } from '@/contexts/workspace-context';
import { useThrottledDatasetVersions } from '@/hooks/use-dataset-versions';
import { usePublishedDashboards } from '@/hooks/use-published-dashboards';
import { restartListeners } from '@/lib/listeners';

export function QuerySourcesProvider({ children }: PropsWithChildren) {
  const datasetVersions = useThrottledDatasetVersions(useOptionalWorkspace()?.workspaceId);
  const { data: dashboards, status } = usePublishedDashboards();
  const isLoading = status === 'loading';
  const sources = useMemo(
    () =>
      datasetVersions && !isLoading ? { datasetVersions, publishedDashboards: dashboards ?? [] } : undefined,
    [datasetVersions, dashboards, isLoading],
  );

  // A refused listener has ended, so only this list shows that its dashboard was published again.
  const publishedIds = dashboards?.map(({ id }) => id).join();
  useEffect(() => restartListeners(({ phase }) => phase === 'failed'), [publishedIds]);

  return <QuerySourcesContext value={sources}>{children}</QuerySourcesContext>;
}
