import { datasetVersionSchema } from '@core/datasets/dataset-versions';
import { useEffect, useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import type { QuerySources } from '@/contexts/query-sources-context';
import { useOptionalWorkspace } from '@/contexts/workspace-context';

import { createSharedRead } from './shared-read';
import { useLiveQuery } from './use-live-read';

/** However often rows arrive, mounted screens query at most once in this interval. */
const REFETCH_INTERVAL_MS = 2_000;

function useVersionListener() {
  const workspaceId = useOptionalWorkspace()?.workspaceId;
  return useLiveQuery(
    workspaceId
      ? { collection: 'datasetVersions', where: { workspaceId }, schema: datasetVersionSchema }
      : null,
  );
}

export const [DatasetVersionsProvider, useDatasetVersionDocuments] = createSharedRead(useVersionListener);

export type DatasetVersionsRead = ReturnType<typeof useDatasetVersionDocuments>;

/** The workspace's dataset versions by id, throttled. Undefined until they are first known. */
export function useThrottledDatasetVersions(
  workspaceId: string | undefined,
  { data, status }: DatasetVersionsRead,
): Pick<QuerySources, 'datasetVersions' | 'lookupDatasetIds'> | undefined {
  const isLoading = status === 'loading';
  const latest = useMemo(() => {
    if (isLoading) return undefined;
    const versions = {
      datasetVersions: new Map(data?.map(({ id, version }) => [id, version])),
      lookupDatasetIds: new Map(data?.map(({ id, lookupDatasetIds }) => [id, lookupDatasetIds])),
    };
    return { workspaceId, versions };
  }, [workspaceId, isLoading, data]);
  const [throttled, throttle] = useDebounce(latest, REFETCH_INTERVAL_MS, {
    leading: true,
    maxWait: REFETCH_INTERVAL_MS,
  });
  // The library's timer would outlive the component.
  useEffect(() => () => void throttle.flush(), [throttle]);
  // A workspace's first versions are not held back, because its first queries wait for them.
  return (throttled?.workspaceId === workspaceId ? throttled : latest)?.versions;
}
