import { useMemo } from 'react';
import { z } from 'zod';

import { type Restriction, restrictionSchema } from '@core/access/row-rules';
import { hasPermission } from '@core/workspaces/permissions';

import { useOptionalWorkspace } from '@/contexts/workspace-context';
import { fetchRestrictions } from '@/services/groups';

import { useCachedRead } from './use-cached-read';
import type { DatasetVersionsRead } from './use-dataset-versions';
import type { PublishedDashboardsRead } from './use-published-dashboards';

const entriesSchema = z.array(z.tuple([z.string(), restrictionSchema]));
/** After a failed read, so that a part of the data is never presented as all of it. */
const UNKNOWN_RESTRICTION: Restriction = { filterLists: null, hasRestrictedSource: true };

/** The value of `RestrictionsContext`. Admins and workspaces without row rules make no request. */
export function useWorkspaceRestrictions(
  { data: versions = [] }: DatasetVersionsRead,
  { data: dashboards = [], status: dashboardStatus }: PublishedDashboardsRead,
): ReadonlyMap<string, Restriction> {
  const { workspaceId, role } = useOptionalWorkspace() ?? {};
  const candidates = versions.filter(
    ({ hasRowRules, lookupDatasetIds }) => hasRowRules || lookupDatasetIds.length > 0,
  );
  const datasetIds = candidates.map(({ id }) => id);

  const { data, error } = useCachedRead({
    key: ['restrictions'],
    // A change of the rules themselves starts a new cache scope. A viewer is told only of their portal's datasets.
    revision: [
      candidates.map(({ id, namesVersion, lookupDatasetIds }) => [id, namesVersion, lookupDatasetIds]),
      datasetIds.filter((id) => dashboards.some((dashboard) => dashboard.datasetIds.includes(id))),
    ],
    read: () => fetchRestrictions(workspaceId ?? '', datasetIds),
    schema: entriesSchema,
    isEnabled:
      role !== undefined &&
      !hasPermission(role, 'administer') &&
      candidates.some(({ hasRowRules }) => hasRowRules),
    isPaused: dashboardStatus === 'loading',
  });

  const unknownIds = error ? datasetIds.join() : null;
  return useMemo(
    () => new Map(data ?? unknownIds?.split(',').map((id) => [id, UNKNOWN_RESTRICTION])),
    [data, unknownIds],
  );
}
