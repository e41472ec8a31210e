import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_FILTERS_PER_REQUEST } from '@core/common/limits';
import type { ComparisonChoice } from '@core/queries/comparisons';
import type { Filter } from '@core/queries/filters';
import { isPeriodFilter, type StepDirection } from '@core/queries/period-filters';
import { pinFilters, restoreFilters } from '@core/queries/pinned-filters';
import type { ResultHeader } from '@core/queries/results';
import type { TimeGrain } from '@core/time/date-time';
import type { StoredWidget } from '@core/widgets/stored-widgets';

import { useFieldRenames } from '@/contexts/field-renames-context';
import { useWorkspace } from '@/contexts/workspace-context';
import type { DashboardContent } from '@/hooks/use-dashboard';
import { useQueryPrefetcher } from '@/hooks/use-dataset-query';
import { useGlobalFilters } from '@/hooks/use-global-filters';
import { useViewGuard } from '@/hooks/use-offline-availability';
import { showToast } from '@/lib/toast';
import type { ReaderView } from '@/schemas/reader-view';
import {
  addDrills,
  mapViewFilters,
  setFilters,
  setGrains,
  toViewSnapshot,
  type ViewSnapshot,
  type ViewState,
} from '@/stores/view-state';
import { getViewKey, saveView, useViewStore } from '@/stores/view-store';
import { isGlobalFilter } from '@/utils/filter-scope';
import { getFilterListSignature } from '@/utils/filter-signature';

import { listDefaultFilters, replacesDefaultPeriod, splitPeriods } from '@core/dashboards/default-filters';
import { fromSavedView, type SavedView } from '../bookmarks/saved-view';
import { getDashboardQueries } from '../widget-query';
import { useWidgetLayout } from '../widget-rows';
import { generalizeDrill, replacePeriod, stepReportingPeriod } from './period-changes';
import { addDefaults, subtractDefaults } from './view-defaults';

/** A dashboard's view together with the global filter. */
interface FullView {
  view: ViewState;
  globalFilters: Filter[];
}

function listFilters({ view, globalFilters }: FullView): Filter[] {
  return [...globalFilters, ...toViewSnapshot(view).filters];
}

/** Replaces the filters of all three scopes. */
function withFilters({ view }: FullView, filters: readonly Filter[]): FullView {
  return {
    view: setFilters(
      view,
      filters.filter((filter) => !isGlobalFilter(filter)),
    ),
    globalFilters: filters.filter(isGlobalFilter),
  };
}

/** A period of a widget with a window may lie outside the reporting period, so the view moves to it instead. */
function withDrills(
  current: FullView,
  drillFilters: Filter[],
  result: ResultHeader,
  grains: ViewState['grains'] = {},
): FullView {
  const drills = drillFilters.map((filter) => generalizeDrill(filter, result));
  const { periods, others } = splitPeriods(drills);
  if (periods.length > 0 && result.applied.some(({ window }) => window)) {
    const moved = withFilters(current, replacePeriod(listFilters(current), periods.at(-1)));
    return { ...moved, view: addDrills(moved.view, others) };
  }
  return { ...current, view: setGrains(addDrills(current.view, drills), grains) };
}

/** The actions read the view when they run, so that they keep their identity while it changes. */
export function useViewActions(dashboardId: string, content: DashboardContent | null | undefined) {
  const { t } = useTranslation(['filters', 'period', 'common']);
  const { workspaceId, calendar, viewedMember } = useWorkspace();
  const viewKey = getViewKey(dashboardId, viewedMember);
  const { filters: globalFilters, setFilters: setGlobalFilters } = useGlobalFilters();
  const renames = useFieldRenames();
  const guardView = useViewGuard();
  const { prefetchQueries, isQueryFresh } = useQueryPrefetcher();
  const { firstWidgets } = useWidgetLayout(content?.widgets);
  /** Null until the reader scrolls. */
  const visibleIdsRef = useRef<string[]>(null);

  return useMemo(() => {
    const { dashboard, widgets = [] } = content ?? {};
    const getStoredView = () => useViewStore.getState().views[viewKey];

    function restoreView(stored: ReaderView | undefined, nextGlobalFilters = globalFilters): FullView {
      const view = addDefaults(stored, listDefaultFilters(dashboard, nextGlobalFilters));
      return {
        view: mapViewFilters(view, (filters) =>
          restoreFilters(filters, renames, dashboard?.datasetIds ?? []),
        ),
        globalFilters: nextGlobalFilters,
      };
    }

    function toStoredView(next: FullView): ReaderView {
      const changes = subtractDefaults(next.view, listDefaultFilters(dashboard, next.globalFilters));
      return mapViewFilters(changes, (filters) => pinFilters(filters, renames));
    }

    const getCurrent = () => restoreView(getStoredView());
    const changesGlobalFilter = (next: FullView) =>
      getFilterListSignature(next.globalFilters) !== getFilterListSignature(globalFilters);

    /** What the widgets will ask for once `next` is stored and read again. */
    function getSnapshot(next: FullView): ViewSnapshot {
      const nextGlobalFilters = changesGlobalFilter(next)
        ? pinFilters(next.globalFilters, renames)
        : globalFilters;
      const restored = restoreView(toStoredView(next), nextGlobalFilters);
      return { ...toViewSnapshot(restored.view), filters: listFilters(restored) };
    }

    const getQueries = (next: FullView) => getDashboardQueries(widgets, getSnapshot(next));

    function getStep(direction: StepDirection, origin = getCurrent()): FullView | null {
      const defaultPeriod = listDefaultFilters(dashboard, origin.globalFilters).find(isPeriodFilter);
      const filters = stepReportingPeriod(listFilters(origin), direction, calendar, defaultPeriod);
      return filters && withFilters(origin, filters);
    }

    function getAdjacentPeriodQueries(steppedWidgets: readonly StoredWidget[], origin = getCurrent()) {
      return [getStep(-1, origin), getStep(1, origin)].flatMap((step) =>
        step ? getDashboardQueries(steppedWidgets, getSnapshot(step)) : [],
      );
    }

    function listVisibleWidgets(): StoredWidget[] {
      const visibleIds = visibleIdsRef.current;
      return visibleIds ? widgets.filter(({ id }) => visibleIds.includes(id)) : firstWidgets;
    }

    const getVisibleQueries = (next: FullView) =>
      getDashboardQueries(listVisibleWidgets(), getSnapshot(next));

    /** For a view that the reader may choose next. Only the tiles on screen, so that a wrong guess costs little. */
    function prefetchCandidate(next: FullView): void {
      prefetchQueries(getVisibleQueries(next));
    }

    /** Sends the call that `useViewReads` would send once `next` is rendered. */
    function prefetchView(next: FullView): void {
      prefetchQueries([...getQueries(next), ...getAdjacentPeriodQueries(firstWidgets, next)]);
    }

    /** With `undoMessage`, a toast offers to undo the change. */
    function showView(next: FullView, undoMessage?: string): void {
      const previous = getCurrent();
      if (listFilters(next).length > Math.max(MAX_FILTERS_PER_REQUEST, listFilters(previous).length)) {
        showToast(t('tooManyFilters', { count: MAX_FILTERS_PER_REQUEST }), { tone: 'error' });
        return;
      }
      function storeView(view: FullView): void {
        saveView(workspaceId, viewKey, toStoredView(view));
        if (changesGlobalFilter(next)) setGlobalFilters(view.globalFilters);
      }
      guardView(getQueries(next), () => {
        // If the tiles on screen have their answers, the call for the others can wait until those are drawn.
        if (!getVisibleQueries(next).every(isQueryFresh)) prefetchView(next);
        storeView(next);
        if (!undoMessage) return;
        showToast(undoMessage, {
          tone: 'info',
          action: { label: t('common:undo'), onPress: () => storeView(previous) },
        });
      });
    }

    function changeView(change: (view: ViewState) => ViewState): void {
      showView({ view: change(getCurrent().view), globalFilters });
    }

    function getBookmarkView(bookmark: SavedView): FullView {
      return { view: fromSavedView(bookmark), globalFilters: bookmark.globalFilters ?? globalFilters };
    }

    return {
      setGrain: (widgetKey: string, grain: TimeGrain) =>
        changeView((view) => setGrains(view, { [widgetKey]: grain })),
      /** Undefined returns to each widget's own. */
      setComparison: (comparison: ComparisonChoice | undefined) =>
        changeView((view) => ({ ...view, comparison })),
      /** Narrows the dashboard to a part of `result`. `grains` are by widget key. */
      addDrill: (drillFilters: Filter[], result: ResultHeader, grains?: ViewState['grains']) => {
        showView(withDrills(getCurrent(), drillFilters, result, grains));
      },
      /** Removes the dashboard and drill filters. */
      clearFilters: () => changeView((view) => setFilters(view, [])),
      /** Replaces the filters of all three scopes. */
      replaceFilters: (filters: Filter[]) => showView(withFilters(getCurrent(), filters)),
      stepPeriod: (direction: StepDirection) => {
        const next = getStep(direction);
        if (next) showView(next);
      },
      /** Keeps the global filter. */
      reset: () => showView(restoreView(undefined), t('period:view.resetDone')),
      /** Removes the global date range that takes the place of the default period. */
      restoreDefaultPeriod: () => {
        const keptFilters = globalFilters.filter(
          (filter) => !dashboard || !replacesDefaultPeriod(dashboard, filter),
        );
        showView(restoreView(undefined, keptFilters), t('period:view.portalRemoved'));
      },
      /** A change of the global filter reaches every dashboard, so it is announced and can be undone. */
      applyBookmark: (bookmark: SavedView & { name: string }) => {
        const next = getBookmarkView(bookmark);
        showView(
          next,
          changesGlobalFilter(next) ? t('bookmarks.globalChanged', { name: bookmark.name }) : undefined,
        );
      },
      canStep: (direction: StepDirection) => getStep(direction) !== null,
      prefetch: () => prefetchView(getCurrent()),
      /** Prepares for `addDrill` with these arguments. */
      prefetchDrill: (drillFilters: Filter[], result: ResultHeader, grains?: ViewState['grains']) => {
        prefetchCandidate(withDrills(getCurrent(), drillFilters, result, grains));
      },
      /** Prepares for `replaceFilters(filters)`. */
      prefetchFilters: (filters: Filter[]) => prefetchCandidate(withFilters(getCurrent(), filters)),
      setVisibleWidgets: (visibleWidgets: readonly StoredWidget[]) => {
        visibleIdsRef.current = visibleWidgets.map(({ id }) => id);
      },
      /** The queries of `steppedWidgets` for the periods before and after, so that a step is drawn from the device. */
      getAdjacentPeriodQueries: (steppedWidgets: readonly StoredWidget[]) =>
        getAdjacentPeriodQueries(steppedWidgets),
      /** The queries that the widgets would send after `replaceFilters(filters)`. */
      getFilterQueries: (filters: Filter[]) => getQueries(withFilters(getCurrent(), filters)),
      /** The queries that the widgets would send after `applyBookmark(bookmark)`. */
      getBookmarkQueries: (bookmark: SavedView) => getQueries(getBookmarkView(bookmark)),
    };
  }, [
    workspaceId,
    viewKey,
    content,
    calendar,
    renames,
    globalFilters,
    setGlobalFilters,
    guardView,
    prefetchQueries,
    isQueryFresh,
    firstWidgets,
    t,
  ]);
}
