import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import type { Filter } from '@core/queries/filters';
import { pinFilters, restoreFilters } from '@core/queries/pinned-filters';
import { getGroupFilters } from '@/utils/group-filters';
import { MAX_FILTERS_PER_REQUEST } from '@core/common/limits';
import type { ChartResult, Group, Series } from '@core/queries/results';
import { TIME_GRAINS, type TimeGrain } from '@core/time/date-time';

import { useFieldRenames } from '@/contexts/field-renames-context';
import { showToast } from '@/lib/toast';
import { getDashboardQueries } from '../widget-query';
import {
  addDrills,
  EMPTY_VIEW,
  mapViewFilters,
  setFilters,
  setGrains,
  toViewSnapshot,
  type ViewSnapshot,
  type ViewState,
} from '@/stores/view-state';
import { fromSavedView, type SavedView } from '../bookmarks/saved-view';
import { saveView, useViewStore } from '@/stores/view-store';
import { getFilterListSignature } from '@/utils/filter-signature';
import { isGlobalFilter } from '@/utils/filter-scope';

import { useDashboard } from '@/hooks/use-dashboard';
import type { DatasetQuery } from '@/hooks/use-dataset-query';
import { useGlobalFilters } from '@/hooks/use-global-filters';
import { useViewGuard } from '@/hooks/use-offline-availability';

function getFinerGrain({ timeline }: ChartResult, group: Group): TimeGrain | undefined {
  if (!timeline || group.label === null || group.other) return undefined;
  const grain = TIME_GRAINS[TIME_GRAINS.indexOf(timeline.grain) - 1];
  return grain === 'hour' && !timeline.grains.includes(grain) ? undefined : grain;
}

/**
 * The filters and grains under which the user sees a dashboard, and the actions that change them.
 * `filters` holds the global, dashboard and drill filters, in that order. Do not query before `isReady`.
 */
export function useDashboardView(dashboardId: string) {
  const { t } = useTranslation(['filters', 'common']);
  const { isReady, filters: globalFilters, setFilters: setGlobalFilters } = useGlobalFilters();
  const content = useDashboard(dashboardId).data;
  const widgets = content?.widgets;
  const datasetIds = content?.dashboard.datasetIds;
  const renames = useFieldRenames();
  const guardView = useViewGuard();
  const pinnedFilters = useViewStore(
    useShallow(({ views }) => toViewSnapshot(views[dashboardId] ?? EMPTY_VIEW).filters),
  );
  const filters = useMemo(
    () => [...globalFilters, ...restoreFilters(pinnedFilters, renames, datasetIds ?? [])],
    [globalFilters, pinnedFilters, renames, datasetIds],
  );
  const grains = useViewStore(
    useShallow(({ views }) => toViewSnapshot(views[dashboardId] ?? EMPTY_VIEW).grains),
  );

  const actions = useMemo(() => {
    function getQueries(snapshot: ViewSnapshot): DatasetQuery[] {
      return getDashboardQueries(widgets ?? [], snapshot);
    }

    function getCurrentView(): ViewState {
      const view = useViewStore.getState().views[dashboardId] ?? EMPTY_VIEW;
      return mapViewFilters(view, (viewFilters) => restoreFilters(viewFilters, renames, datasetIds ?? []));
    }

    function withGlobalFilters(view: ViewState, nextGlobalFilters = globalFilters): ViewSnapshot {
      const snapshot = toViewSnapshot(view);
      return { ...snapshot, filters: pinFilters([...nextGlobalFilters, ...snapshot.filters], renames) };
    }

    function splitByOwner(allFilters: Filter[]): [ViewState, Filter[]] {
      const viewFilters = allFilters.filter((filter) => !isGlobalFilter(filter));
      return [setFilters(getCurrentView(), viewFilters), allFilters.filter(isGlobalFilter)];
    }

    function showView(view: ViewState, nextGlobalFilters = globalFilters, onGlobalChange?: () => void): void {
      const snapshot = withGlobalFilters(view, nextGlobalFilters);
      const currentCount = withGlobalFilters(getCurrentView()).filters.length;
      if (snapshot.filters.length > Math.max(MAX_FILTERS_PER_REQUEST, currentCount)) {
        showToast(t('tooManyFilters', { count: MAX_FILTERS_PER_REQUEST }), { tone: 'error' });
        return;
      }
      guardView(getQueries(snapshot), () => {
        saveView(
          dashboardId,
          mapViewFilters(view, (viewFilters) => pinFilters(viewFilters, renames)),
        );
        if (getFilterListSignature(nextGlobalFilters) !== getFilterListSignature(globalFilters)) {
          setGlobalFilters(nextGlobalFilters);
          onGlobalChange?.();
        }
      });
    }

    return {
      setGrain: (widgetKey: string, grain: TimeGrain) => {
        showView(setGrains(getCurrentView(), { [widgetKey]: grain }));
      },
      /** Narrows the dashboard to `group`. A period also moves its widget to the next finer grain. */
      drillDown: (widgetKey: string, result: ChartResult, group: Group, series?: Series) => {
        const view = addDrills(getCurrentView(), getGroupFilters(result, group, series));
        const grain = getFinerGrain(result, group);
        showView(grain ? setGrains(view, { [widgetKey]: grain }) : view);
      },
      addDrill: (drillFilters: Filter[]) => {
        showView(addDrills(getCurrentView(), drillFilters));
      },
      /** Removes the dashboard and drill filters. */
      clearFilters: () => {
        showView(setFilters(getCurrentView(), []));
      },
      /** Replaces the filters of all three scopes. */
      replaceFilters: (allFilters: Filter[]) => {
        showView(...splitByOwner(allFilters));
      },
      /** A change of the global filter reaches every dashboard, so it is announced and can be undone. */
      applyBookmark: (bookmark: SavedView & { name: string }) => {
        const previousView = getCurrentView();
        const restorePreviousView = () => {
          saveView(dashboardId, previousView);
          setGlobalFilters(globalFilters);
        };
        showView(fromSavedView(bookmark), bookmark.globalFilters, () => {
          showToast(t('bookmarks.globalChanged', { name: bookmark.name }), {
            tone: 'info',
            action: { label: t('common:undo'), onPress: restorePreviousView },
          });
        });
      },
      /** The queries that the widgets would send after `replaceFilters(allFilters)`. */
      getFilterQueries: (allFilters: Filter[]) => getQueries(withGlobalFilters(...splitByOwner(allFilters))),
      /** The queries that the widgets would send after `applyBookmark(bookmark)`. */
      getBookmarkQueries: (bookmark: SavedView) =>
        getQueries(withGlobalFilters(fromSavedView(bookmark), bookmark.globalFilters)),
    };
  }, [dashboardId, widgets, datasetIds, renames, globalFilters, setGlobalFilters, guardView, t]);

  return useMemo(() => ({ isReady, filters, grains, ...actions }), [isReady, filters, grains, actions]);
}

export type DashboardView = ReturnType<typeof useDashboardView>;
