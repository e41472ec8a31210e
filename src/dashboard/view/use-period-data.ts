import { isEqual } from 'ohash';
import { useMemo, useState } from 'react';

import type { StoredWidget } from '@core/widgets/stored-widgets';

import { useDatasetQueries, usePrefetchedDatasetQueries } from '@/hooks/use-dataset-query';

import { getDashboardQueries } from '../widget-query';
import type { DashboardView } from './use-dashboard-view';

/**
 * Names the main dates of `widgets`, and fetches the widgets for the periods before and after, so that a
 * step is drawn from the device. That call follows the one for the period on screen, which it would slow down.
 */
export function usePeriodData(widgets: readonly StoredWidget[], view: DashboardView) {
  const queries = useMemo(() => (view.isReady ? getDashboardQueries(widgets, view) : []), [widgets, view]);
  const reads = useDatasetQueries(queries);
  const isAnswered = view.isReady && reads.every(({ status }) => status !== 'loading');
  // A failing widget retries for as long as it is shown, so it must not hold up the others.
  const isCurrent =
    isAnswered && reads.every((read) => read.error !== null || !(read.isFetching || read.isOutdated));

  const neighbourQueries = useMemo(() => {
    const snapshots = isCurrent ? [view.getStepSnapshot(-1), view.getStepSnapshot(1)] : [];
    return snapshots.flatMap((snapshot) => (snapshot ? getDashboardQueries(widgets, snapshot) : []));
  }, [isCurrent, widgets, view]);
  usePrefetchedDatasetQueries(neighbourQueries);

  // The last answers count while new ones load, so that the bar keeps its layout. Before any, dates are assumed.
  const [mainDateNames, setMainDateNames] = useState<string[] | null>(null);
  const answeredNames = [...new Set(reads.flatMap(({ data }) => data?.periodField ?? []))];
  const areNamesKnown = isAnswered && (answeredNames.length > 0 || reads.every(({ data }) => data));
  if (areNamesKnown && !isEqual(mainDateNames, answeredNames)) setMainDateNames(answeredNames);
  return { hasDates: mainDateNames?.length !== 0, mainDateNames: mainDateNames ?? [] };
}
