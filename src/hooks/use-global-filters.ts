import { useCallback, useMemo } from 'react';

import type { Filter } from '@core/queries/filters';
import { pinFilters, restoreFilters } from '@core/queries/pinned-filters';
import { getMemberId } from '@core/workspaces/workspaces';

import { useFieldRenames, usePortalDatasetIds } from '@/contexts/field-renames-context';
import { useOptionalWorkspace, useWorkspace } from '@/contexts/workspace-context';
import { globalFilterSchema } from '@/schemas/global-filter';
import { changeGlobalFilter, useGlobalFilterChange } from '@/stores/global-filter-store';

import { createSharedRead } from './shared-read';
import { useLiveDocument } from './use-live-read';

const NO_FILTERS: Filter[] = [];

interface GlobalFilters {
  /** False while the stored filter is loading; a query sent before would show unfiltered numbers. */
  isReady: boolean;
  filters: Filter[];
  /** Takes effect at once. `GlobalFilterSync` saves it as soon as the device is online. */
  setFilters: (filters: Filter[]) => void;
}

function useGlobalFilterListener(): Omit<GlobalFilters, 'setFilters'> {
  const owner = useOptionalWorkspace();
  const { data, status } = useLiveDocument(
    owner && {
      collection: 'globalFilters',
      id: getMemberId(owner.workspaceId, owner.userId),
      schema: globalFilterSchema,
    },
  );
  return { isReady: status !== 'loading', filters: data?.filters ?? NO_FILTERS };
}

/** The global filter as the server last reported it. */
export const [StoredGlobalFiltersProvider, useStoredGlobalFilters] =
  createSharedRead(useGlobalFilterListener);

/** The user's global filter in the active workspace. */
export function useGlobalFilters(): GlobalFilters {
  const { workspaceId } = useWorkspace();
  const stored = useStoredGlobalFilters();
  const change = useGlobalFilterChange(workspaceId);
  const renames = useFieldRenames();
  const datasetIds = usePortalDatasetIds();
  const pinnedFilters = change?.filters ?? stored.filters;
  const filters = useMemo(
    () => restoreFilters(pinnedFilters, renames, datasetIds),
    [pinnedFilters, renames, datasetIds],
  );
  const setFilters = useCallback(
    (nextFilters: Filter[]) => changeGlobalFilter(workspaceId, pinFilters(nextFilters, renames)),
    [workspaceId, renames],
  );
  return { isReady: stored.isReady, filters, setFilters };
}
