import { useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { restoreFilters } from '@core/queries/pinned-filters';

import { useFieldRenames } from '@/contexts/field-renames-context';
import { useWorkspace } from '@/contexts/workspace-context';
import type { DashboardContent } from '@/hooks/use-dashboard';
import { useGlobalFilters } from '@/hooks/use-global-filters';
import { queryClient } from '@/lib/query-client';
import type { StoredViews } from '@/schemas/reader-view';
import { mapViewFilters, toViewSnapshot } from '@/stores/view-state';
import { getViewKey, useViewStore } from '@/stores/view-store';

import { listDefaultFilters } from '@core/dashboards/default-filters';
import { useViewActions } from './use-view-actions';
import { addDefaults } from './view-defaults';

/** A change that has started a call renders in the next task. The call thus leaves first, and overlaps the render. */
function subscribeToViews(onChange: () => void): () => void {
  return useViewStore.subscribe(() => (queryClient.isFetching() > 0 ? setTimeout(onChange) : onChange()));
}

function useStoredViews<Selected>(select: (state: StoredViews) => Selected): Selected {
  return useSyncExternalStore(subscribeToViews, () => select(useViewStore.getState()));
}

/**
 * The filters, grains and comparison under which the user sees a dashboard, and the actions that change them.
 * `filters` holds the global, dashboard and drill filters, in that order. Do not query before `isReady`.
 */
export function useDashboardView(dashboardId: string, content: DashboardContent | null | undefined) {
  const { isReady, filters: globalFilters } = useGlobalFilters();
  const dashboard = content?.dashboard;
  const renames = useFieldRenames();
  const actions = useViewActions(dashboardId, content);
  const defaultFilters = useMemo(
    () => listDefaultFilters(dashboard, globalFilters),
    [dashboard, globalFilters],
  );

  const viewKey = getViewKey(dashboardId, useWorkspace().viewedMember);
  const stored = useStoredViews(({ views }) => views[viewKey]);
  const state = useMemo(
    () =>
      mapViewFilters(addDefaults(stored, defaultFilters), (pinned) =>
        restoreFilters(pinned, renames, dashboard?.datasetIds ?? []),
      ),
    [stored, defaultFilters, renames, dashboard],
  );
  // Selected apart from `state`, so that one widget's new grain does not redraw all others.
  const pinnedFilters = useStoredViews(
    useShallow(({ views }) => toViewSnapshot(addDefaults(views[viewKey], defaultFilters)).filters),
  );
  const filters = useMemo(
    () => [...globalFilters, ...restoreFilters(pinnedFilters, renames, dashboard?.datasetIds ?? [])],
    [globalFilters, pinnedFilters, renames, dashboard],
  );

  return useMemo(
    () => ({ ...toViewSnapshot(state), isReady, filters, globalFilters, state, defaultFilters, ...actions }),
    [isReady, filters, globalFilters, state, defaultFilters, actions],
  );
}

export type DashboardView = ReturnType<typeof useDashboardView>;
