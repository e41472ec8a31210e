import type { Filter } from '@core/queries/filters';
import type { WidgetDefinition } from '@core/widgets/widgets';

import type { RowSelection } from '@/dashboard/widget-actions';

import { createTotalWidget } from '../derived-widgets';

/** The rows behind one number. */
export interface RowScope {
  /** An unsaved KPI whose value is that number. */
  widget: WidgetDefinition;
  filters: Filter[];
  /** Compared periods in date order, of which the user sees one at a time. */
  periods?: { name: string; filter: Filter }[];
}

export function getGroupRowScope({ widget, filters, groupFilters }: RowSelection): RowScope {
  return { widget: createTotalWidget(widget), filters: [...filters, ...groupFilters] };
}
