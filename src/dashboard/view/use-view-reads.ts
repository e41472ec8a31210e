import { isEqual } from 'ohash';
import { useMemo, useState } from 'react';

import type { StoredWidget } from '@core/widgets/stored-widgets';

import { useDatasetQueries, usePrefetchedDatasetQueries } from '@/hooks/use-dataset-query';
import { useValueAfterPaint } from '@/hooks/use-value-after-paint';

import { usePrefetchedForecasts } from '../forecast/use-prefetched-forecasts';
import { getDashboardQueries } from '../widget-query';
import type { DashboardView } from './use-dashboard-view';

/**
 * Queries all of `widgets`, so that they are cached whole for offline use, and `visibleWidgets` for the neighbouring
 * periods. That is one call, since the server's reads are billed by the call.
 */
export function useViewReads(
  widgets: readonly StoredWidget[] | undefined,
  visibleWidgets: readonly StoredWidget[] | undefined,
  latestView: DashboardView,
) {
  // A change of the view reaches the tiles on screen first. New widgets do not wait, since their view is new too.
  const deferred = useValueAfterPaint(useMemo(() => ({ widgets, view: latestView }), [widgets, latestView]));
  const view = deferred.widgets === widgets ? deferred.view : latestView;
  const isReady = view.isReady && widgets !== undefined;
  const queries = useMemo(
    () => (isReady ? getDashboardQueries(widgets, view) : []),
    [isReady, widgets, view],
  );
  const reads = useDatasetQueries(queries);
  usePrefetchedDatasetQueries(
    useMemo(
      () => (isReady ? view.getAdjacentPeriodQueries(visibleWidgets ?? []) : []),
      [isReady, visibleWidgets, view],
    ),
  );
  const isAnswered = isReady && reads.every(({ status }) => status !== 'loading');
  usePrefetchedForecasts(queries, isAnswered ? reads : []);

  // The last answers count while new ones load, so that the filter bar keeps its layout.
  const [answered, setAnswered] = useState<{ view: DashboardView | null; mainDateNames: string[] | null }>({
    view: null,
    mainDateNames: null,
  });
  const names = [...new Set(reads.flatMap(({ data }) => data?.periodField ?? []))];
  const areNamesKnown = names.length > 0 || reads.every(({ data }) => data);
  const mainDateNames =
    areNamesKnown && !isEqual(answered.mainDateNames, names) ? names : answered.mainDateNames;
  if (isAnswered && (answered.view !== view || answered.mainDateNames !== mainDateNames)) {
    setAnswered({ view, mainDateNames });
  }

  // Deferred, so that the tiles on screen are drawn first.
  return {
    reads,
    /** The last view for which every widget has its answer. */
    answeredView: useValueAfterPaint(answered.view, null),
    /** Null before the first answers. */
    mainDateNames: useValueAfterPaint(isAnswered ? mainDateNames : answered.mainDateNames),
  };
}

export type ViewReads = ReturnType<typeof useViewReads>;
