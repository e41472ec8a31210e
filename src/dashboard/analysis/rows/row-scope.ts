import type { Figure } from '@core/api/queries';
import type { ValueFormat } from '@core/datasets/value-format';
import type { Filter } from '@core/queries/filters';
import { ROW_COUNT_MEASURE } from '@core/queries/metric-filters';
import { buildQueryBase } from '@core/widgets/query-builders';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import type { WidgetDefinition } from '@core/widgets/widgets';

import type { RowSelection } from '@/dashboard/widget-actions';

/** The rows behind one number. */
export interface RowScope {
  datasetId: string;
  figure: Figure;
  /** Default: that of the figure's metric or field. */
  format?: ValueFormat;
  filters: Filter[];
  /** Compared periods in date order, of which the user sees one at a time. */
  periods?: { name: string; filter: Filter }[];
}

/** The rows behind one of the widget's measures under a reader's `filters`. */
export function getWidgetRowScope(widget: WidgetDefinition, filters: Filter[], metricIndex = 0): RowScope {
  const { datasetId, filters: ownFilters, window } = buildQueryBase(widget);
  const entry = listWidgetMeasures(widget)[metricIndex];
  const figure = { measure: entry?.measure ?? ROW_COUNT_MEASURE, filters: ownFilters, window };
  return { datasetId, figure, format: entry?.format, filters };
}

export function getGroupRowScope({ widget, filters, groupFilters, metricIndex }: RowSelection): RowScope {
  return getWidgetRowScope(widget, [...filters, ...groupFilters], metricIndex);
}
