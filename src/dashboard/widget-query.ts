import type { QueryRequest } from '@core/api/queries';
import type { ComparisonChoice } from '@core/queries/comparisons';
import type { Filter } from '@core/queries/filters';
import type { TimeGrain } from '@core/time/date-time';
import { isSupported, type StoredWidget } from '@core/widgets/stored-widgets';
import { followsComparisonChoice } from '@core/widgets/widget-measures';
import type { WidgetDefinition } from '@core/widgets/widgets';

import type { DatasetQuery } from '@/hooks/use-dataset-query';
import type { ViewSnapshot } from '@/stores/view-state';

/** A stored widget has an `id`. One without is an unsaved definition. */
export type QueryableWidget = WidgetDefinition & { id?: string };

/** What a reader chose for a widget in place of its own options. */
export interface ReaderOptions {
  grain?: TimeGrain;
  comparison?: ComparisonChoice;
}

export function getReaderOptions(
  { key }: { key: string },
  { grains, comparison }: ViewSnapshot,
): ReaderOptions {
  return { grain: grains[key], comparison };
}

/** The request for a widget's first page. Its forecast is asked for afterwards, so that no tile waits for it. */
export function getWidgetQuery(
  widget: QueryableWidget,
  filters: Filter[],
  { grain, comparison }: ReaderOptions = {},
): QueryRequest<'widget'> {
  return {
    kind: 'widget',
    ...(widget.id ? { widgetId: widget.id } : { widget }),
    filters,
    ...(grain && { grain }),
    ...(widget.options.forecastPeriods !== undefined && { includesForecast: false }),
    ...(comparison && followsComparisonChoice(widget) && { comparison }),
  };
}

/** `getWidgetQuery` with what the device cache needs. Equal arguments share one cache entry. */
export function getWidgetDatasetQuery(
  widget: QueryableWidget,
  filters: Filter[],
  options?: ReaderOptions,
): DatasetQuery<'widget'> {
  return {
    request: getWidgetQuery(widget, filters, options),
    datasetIds: widget.datasetId ? [widget.datasetId] : [],
    definition: widget,
  };
}

/** The queries of all widgets that have a dataset. */
export function getDashboardQueries(
  widgets: readonly StoredWidget[],
  view: ViewSnapshot,
): DatasetQuery<'widget'>[] {
  return widgets
    .filter(isSupported)
    .filter((widget) => widget.datasetId !== null)
    .map((widget) => getWidgetDatasetQuery(widget, view.filters, getReaderOptions(widget, view)));
}
