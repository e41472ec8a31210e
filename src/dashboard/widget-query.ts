import type { QueryRequest } from '@core/api/queries';
import type { Filter } from '@core/queries/filters';
import type { TimeGrain } from '@core/time/date-time';
import { isSupported, type StoredWidget } from '@core/widgets/stored-widgets';
import type { WidgetDefinition } from '@core/widgets/widgets';

import type { DatasetQuery } from '@/hooks/use-dataset-query';
import type { ViewSnapshot } from '@/stores/view-state';

/** A stored widget has an `id`. One without is an unsaved definition. */
export type QueryableWidget = WidgetDefinition & { id?: string };

/** The request for a widget's first page. */
export function getWidgetQuery(
  widget: QueryableWidget,
  filters: Filter[],
  grain?: TimeGrain,
): QueryRequest<'widget'> {
  return {
    kind: 'widget',
    ...(widget.id ? { widgetId: widget.id } : { widget }),
    filters,
    ...(grain && { grain }),
  };
}

/** `getWidgetQuery` with what the device cache needs. Equal arguments share one cache entry. */
export function getWidgetDatasetQuery(
  widget: QueryableWidget,
  filters: Filter[],
  grain?: TimeGrain,
): DatasetQuery<'widget'> {
  return {
    request: getWidgetQuery(widget, filters, grain),
    datasetIds: widget.datasetId ? [widget.datasetId] : [],
    definition: widget,
  };
}

/** The queries of all widgets that have a dataset. `grains` is by widget key. */
export function getDashboardQueries(
  widgets: readonly StoredWidget[],
  { filters, grains }: ViewSnapshot,
): DatasetQuery<'widget'>[] {
  return widgets
    .filter(isSupported)
    .filter((widget) => widget.datasetId !== null)
    .map((widget) => getWidgetDatasetQuery(widget, filters, grains[widget.key]));
}
