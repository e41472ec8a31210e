import { fieldRenameSchema, type RenamesByDataset } from '@core/datasets/field-references';
import { max } from 'd3-array';
import { useMemo } from 'react';
import { z } from 'zod';

import { NO_RENAMES } from '@/contexts/field-renames-context';
import { fetchFieldRenames } from '@/services/field-renames';

import { useCachedRead } from './use-cached-read';
import { useDatasetVersionDocuments } from './use-dataset-versions';
import type { PublishedDashboardsRead } from './use-published-dashboards';

const entriesSchema = z.array(z.tuple([z.string(), z.array(fieldRenameSchema)]));

/** The version documents of the datasets in which a field was ever renamed. Undefined while they load. */
export function useRenamedDatasets() {
  const { data = [], status } = useDatasetVersionDocuments();
  return status === 'loading' ? undefined : data.filter(({ namesVersion }) => namesVersion > 0);
}

/** Undefined until they are first known. A workspace without renames makes no request. */
export function useWorkspaceRenames(
  workspaceId: string | undefined,
  { data: dashboards = [], status: dashboardStatus }: PublishedDashboardsRead,
): RenamesByDataset | undefined {
  const datasets = useRenamedDatasets() ?? [];
  const isEnabled = datasets.length > 0;
  const { data, status } = useCachedRead({
    key: ['field-renames'],
    // Which names a viewer may know depends on the published dashboards.
    revision: [
      datasets.map(({ id, namesVersion }) => [id, namesVersion]),
      dashboards.length,
      max(dashboards, ({ updatedAt }) => updatedAt),
    ],
    read: () =>
      fetchFieldRenames(
        workspaceId ?? '',
        datasets.map(({ id }) => id),
      ),
    schema: entriesSchema,
    isEnabled,
    isPaused: dashboardStatus === 'loading',
  });
  const renames = useMemo(() => (data ? new Map(data) : NO_RENAMES), [data]);
  return isEnabled && status === 'loading' ? undefined : renames;
}
