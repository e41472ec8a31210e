import { useMemo, useState } from 'react';

import type { CrosstabOrder } from '@core/queries/crosstab';
import type { Filter } from '@core/queries/filters';
import type { WidgetResult } from '@core/queries/results';
import type { TimeGrain } from '@core/time/date-time';
import { hasQuery, type RowSort } from '@core/widgets/widgets';

import { type DatasetQueryState, useDatasetQuery } from '@/hooks/use-dataset-query';
import { type Freshness, useFreshness } from '@/hooks/use-freshness';

import { createLegendStore } from '../charts/legend-state';
import { useForecast } from '../forecast/use-forecast';
import type { WidgetSnapshot } from '../widget-actions';
import { getWidgetQuery, type QueryableWidget, type ReaderOptions } from '../widget-query';

export interface WidgetRead extends Pick<DatasetQueryState<WidgetResult>, 'status' | 'error' | 'isStale'> {
  widget: QueryableWidget;
  /** The grain that the viewer chose, which a stale result does not have yet. */
  grain: TimeGrain | undefined;
  /** The result to draw. While it is stale, its filters are the earlier ones that it answers. */
  snapshot: WidgetSnapshot | undefined;
  freshness: Freshness;
  /** Present after a failure. */
  retry: (() => void) | undefined;
  pageIndex: number;
  setPageIndex: (pageIndex: number) => void;
  /** The order that the viewer chose, in place of the widget's own. */
  rowSort: RowSort | undefined;
  setRowSort: (rowSort: RowSort) => void;
  /** As `rowSort`, for a summary table or pivot. */
  groupSort: CrosstabOrder | undefined;
  setGroupSort: (groupSort: CrosstabOrder) => void;
}

export type WidgetPage = Pick<WidgetRead, 'pageIndex' | 'rowSort' | 'groupSort'>;

/** Queries a widget and holds its page and sort. The returned object changes only when its content does. */
export function useWidgetRead(
  widget: QueryableWidget,
  filters: Filter[],
  { grain, comparison }: ReaderOptions = {},
  initialPage: Partial<WidgetPage> = {},
): WidgetRead {
  const [rowSort, setRowSort] = useState(initialPage.rowSort);
  const [groupSort, setGroupSort] = useState(initialPage.groupSort);
  const viewKey = useMemo(
    () => JSON.stringify([filters, grain, rowSort, groupSort]),
    [filters, grain, rowSort, groupSort],
  );
  const [pageIndex, setPageIndex] = useState(initialPage.pageIndex ?? 0);
  const [pagedViewKey, setPagedViewKey] = useState(viewKey);
  // Other filters, another grain or another order start again at the first page.
  if (pagedViewKey !== viewKey) {
    setPagedViewKey(viewKey);
    setPageIndex(0);
  }

  const request = {
    ...getWidgetQuery(widget, filters, { grain, comparison }),
    ...(pageIndex > 0 && { pageIndex }),
    ...(rowSort && { rowSort }),
    ...(groupSort && { groupSort }),
  };
  const options = {
    datasetIds: widget.datasetId ? [widget.datasetId] : [],
    definition: widget,
    isEnabled: hasQuery(widget),
  };
  const query = useDatasetQuery<'widget'>(request, options);
  const { status, error, isStale } = query;
  const { result, missingForecast } = useForecast({ request, ...options }, query);
  const freshness = useFreshness()(query);
  const [legend] = useState(createLegendStore);
  const [settledFilters, setSettledFilters] = useState(filters);
  if (!isStale && settledFilters !== filters) setSettledFilters(filters);
  const snapshot = useMemo(
    () => result && { widget, filters: settledFilters, result, grain, rowSort, legend, missingForecast },
    [widget, settledFilters, result, grain, rowSort, legend, missingForecast],
  );
  const retry = error ? query.retry : undefined;

  return useMemo(
    () => ({
      widget,
      grain,
      snapshot,
      status,
      error,
      isStale,
      freshness,
      retry,
      pageIndex,
      setPageIndex,
      rowSort,
      setRowSort,
      groupSort,
      setGroupSort,
    }),
    [widget, grain, snapshot, status, error, isStale, freshness, retry, pageIndex, rowSort, groupSort],
  );
}
