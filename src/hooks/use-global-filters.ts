import { useCallback } from 'react';

import type { Filter } from '@core/queries/filters';
import { getMemberId } from '@core/workspaces/workspaces';

import { useWorkspace } from '@/contexts/workspace-context';
import { globalFilterSchema } from '@/schemas/global-filter';
import { changeGlobalFilter, useGlobalFilterChange } from '@/stores/global-filter-store';

import { useLiveDocument } from './use-live-read';

const NO_FILTERS: Filter[] = [];

interface GlobalFilters {
  /** False while the stored filter is loading; a query sent before would show unfiltered numbers. */
  isReady: boolean;
  filters: Filter[];
  /** Takes effect at once. `GlobalFilterSync` saves it as soon as the device is online. */
  setFilters: (filters: Filter[]) => void;
}

/** The global filter as the server last reported it. */
export function useStoredGlobalFilters(): Omit<GlobalFilters, 'setFilters'> {
  const { workspaceId, userId } = useWorkspace();
  const { data, status } = useLiveDocument({
    collection: 'globalFilters',
    id: getMemberId(workspaceId, userId),
    schema: globalFilterSchema,
  });
  return { isReady: status !== 'loading', filters: data?.filters ?? NO_FILTERS };
}

/** The user's global filter in the active workspace. */
export function useGlobalFilters(): GlobalFilters {
  const { workspaceId } = useWorkspace();
  const stored = useStoredGlobalFilters();
  const change = useGlobalFilterChange(workspaceId);
  const setFilters = useCallback(
    (filters: Filter[]) => changeGlobalFilter(workspaceId, filters),
    [workspaceId],
  );
  return { isReady: stored.isReady, filters: change?.filters ?? stored.filters, setFilters };
}
