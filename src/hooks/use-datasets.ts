import { type Dataset, datasetSchema } from '@core/datasets/datasets';
import { hasPermission } from '@core/workspaces/permissions';
import { useMemo } from 'react';

import { useWorkspace } from '@/contexts/workspace-context';

import { type LiveReadState, useLiveQuery } from './use-live-read';

/** All datasets of the workspace, archived ones too, by name. Empty for a viewer, who may not read them. */
export function useAllDatasets(): LiveReadState<Dataset[]> {
  const { workspaceId, role } = useWorkspace();
  const canRead = hasPermission(role, 'build');
  const read = useLiveQuery(
    canRead ? { collection: 'datasets', where: { workspaceId }, schema: datasetSchema } : null,
  );
  const datasets = useMemo(
    () => (canRead ? read.data?.slice().sort((first, second) => first.name.localeCompare(second.name)) : []),
    [canRead, read.data],
  );
  return { ...read, data: datasets, status: canRead ? read.status : 'ready' };
}

/** The datasets that are not archived, by name. */
export function useDatasets(): LiveReadState<Dataset[]> {
  const read = useAllDatasets();
  const datasets = useMemo(() => read.data?.filter((dataset) => dataset.archivedAt === null), [read.data]);
  return { ...read, data: datasets };
}

/** `data` is null if the workspace has no such dataset, or it is archived. Shares the list's listener. */
export function useDataset(datasetId: string | null | undefined): LiveReadState<Dataset | null> {
  const read = useDatasets();
  return { ...read, data: read.data && (read.data.find((dataset) => dataset.id === datasetId) ?? null) };
}
