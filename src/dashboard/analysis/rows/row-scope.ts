import type { Filter } from '@core/queries/filters';
import type { WidgetDefinition } from '@core/widgets/widgets';

import type { GroupSelection } from '@/dashboard/widget-actions';

import { createTotalWidget } from '../derived-widgets';

/** The rows behind one number. */
export interface RowScope {
  /** An unsaved KPI whose value is that number. */
  widget: WidgetDefinition;
  filters: Filter[];
  /** Compared periods in date order, of which the user sees one at a time. */
  periods?: { name: string; filter: Filter }[];
}

export function getGroupRowScope({ widget, filters, groupFilters }: GroupSelection): RowScope {
  // A table's `measure` only names a column; its number is the row count.
  const measuredWidget: WidgetDefinition =
    widget.type === 'table' ? { ...widget, measure: null, aggregation: 'count' } : widget;
  return { widget: createTotalWidget(measuredWidget), filters: [...filters, ...groupFilters] };
}
