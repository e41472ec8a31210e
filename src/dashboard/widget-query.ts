import type { QueryRequest } from '@core/api/queries';
import type { Grain } from '@core/calendar';
import type { Filter } from '@core/filters';
import type { WidgetDefinition } from '@core/widgets';

/** A stored widget has an `id`. One without is an unsaved definition. */
export type QueryableWidget = WidgetDefinition & { id?: string };

/** The request for a widget's first page. */
export function getWidgetQuery(
  widget: QueryableWidget,
  filters: Filter[],
  grain?: Grain,
): QueryRequest<'widget'> {
  return {
    kind: 'widget',
    ...(widget.id ? { widgetId: widget.id } : { widget }),
    filters,
    ...(grain && { grain }),
  };
}
