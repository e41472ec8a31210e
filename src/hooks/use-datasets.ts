import { type Dataset, datasetSchema } from '@core/datasets/datasets';
import { hasPermission } from '@core/workspaces/permissions';
import { mustFilterByAccess } from '@core/workspaces/workspaces';
import { useMemo } from 'react';

import { useWorkspace } from '@/contexts/workspace-context';
import type { Constraints } from '@/services/live-sources';
import { compareNames } from '@/utils/compare-names';

import { useDatasetQuery } from './use-dataset-query';
import { useDatasetVersionDocuments } from './use-dataset-versions';
import { type LiveReadState, useLiveQuery } from './use-live-read';

/** The datasets with row rules that are not among `documents`, as the server describes them to the analyst. */
function useRestrictedDatasets(documents: readonly Dataset[] | undefined) {
  const { workspaceId } = useWorkspace();
  const { data: versions = [] } = useDatasetVersionDocuments();
  const datasetIds = versions
    .filter(
      ({ id, hasRowRules }) => documents && hasRowRules && !documents.some((dataset) => dataset.id === id),
    )
    .map(({ id }) => id);
  const isEnabled = datasetIds.length > 0;
  const read = useDatasetQuery<'datasets'>(
    { kind: 'datasets', workspaceId, datasetIds },
    { datasetIds, isEnabled },
  );
  return isEnabled ? read : null;
}

/** The datasets that the user may read, archived ones too, by name. Empty for a viewer. */
export function useAllDatasets(): LiveReadState<Dataset[]> {
  const { workspace, workspaceId, member, userId, role } = useWorkspace();
  const canRead = hasPermission(role, 'build');
  const isFiltered = mustFilterByAccess(workspace, member);
  const anyOf: Constraints[] | undefined = isFiltered ? [{ rowRules: null }, { ownerId: userId }] : undefined;
  const read = useLiveQuery(
    canRead ? { collection: 'datasets', where: { workspaceId }, anyOf, schema: datasetSchema } : null,
  );
  const restrictedRead = useRestrictedDatasets(isFiltered ? read.data : undefined);
  const restricted = restrictedRead?.data?.datasets;
  const datasets = useMemo(
    () =>
      canRead
        ? read.data
            ?.concat(restricted?.map(({ dataset }) => dataset) ?? [])
            .sort((first, second) => compareNames(first.name, second.name))
        : [],
    [canRead, read.data, restricted],
  );

  if (restrictedRead && !restricted) {
    // After a failure, the other datasets can still be used.
    const { status, error } = restrictedRead;
    return { ...read, status, error, data: status === 'loading' ? undefined : datasets };
  }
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
