import { useCallback, useEffect, useMemo } from 'react';

import type { Filter } from '@core/queries/filters';
import { globalFilterSchema } from '@/schemas/global-filter';
import { getMemberId } from '@core/workspaces/workspaces';

import { useWorkspace } from '@/contexts/workspace-context';
import { saveGlobalFilter } from '@/services/global-filters';
import {
  replaceUnsavedGlobalFilter,
  setUnsavedGlobalFilter,
  type UnsavedGlobalFilter,
  useGlobalFilterStore,
} from '@/stores/global-filter-store';
import { getFilterListSignature } from '@/utils/filter-signature';

import { useIsOffline } from './use-is-offline';
import { useLiveDocument } from './use-live-read';
import { useWrite } from './use-write';

const NO_FILTERS: Filter[] = [];

interface GlobalFilters {
  /** False while the stored filter is loading; a query sent before would show unfiltered numbers. */
  isReady: boolean;
  filters: Filter[];
  /** Takes effect at once. Offline it lasts for the session and is never written later. */
  setFilters: (filters: Filter[]) => void;
}

/** The user's global filter in the open workspace. */
export function useGlobalFilters(): GlobalFilters {
  const { workspaceId, userId } = useWorkspace();
  const isOffline = useIsOffline();
  const stored = useLiveDocument({
    collection: 'globalFilters',
    id: getMemberId(workspaceId, userId),
    schema: globalFilterSchema,
  });
  const storedFilters = stored.data?.filters ?? NO_FILTERS;
  const storedSignature = useMemo(() => getFilterListSignature(storedFilters), [storedFilters]);

  const unsaved = useGlobalFilterStore((state) => state.unsaved[workspaceId]);
  useEffect(() => {
    if (unsaved && !unsaved.isSaving && unsaved.storedSignature !== storedSignature) {
      replaceUnsavedGlobalFilter(workspaceId, unsaved, undefined);
    }
  }, [workspaceId, unsaved, storedSignature]);

  const { mutate: save } = useWrite(async (change: UnsavedGlobalFilter) => {
    try {
      await saveGlobalFilter({ workspaceId, userId, filters: change.filters });
      // The listener may report the commit later than the transaction does.
      replaceUnsavedGlobalFilter(workspaceId, change, { ...change, isSaving: false });
    } catch (error) {
      replaceUnsavedGlobalFilter(workspaceId, change, undefined);
      throw error;
    }
  });

  const setFilters = useCallback(
    (filters: Filter[]) => {
      const change = { filters, storedSignature, isSaving: !isOffline };
      setUnsavedGlobalFilter(workspaceId, change);
      if (change.isSaving) save(change);
    },
    [workspaceId, storedSignature, isOffline, save],
  );

  return { isReady: stored.status !== 'loading', filters: unsaved?.filters ?? storedFilters, setFilters };
}
