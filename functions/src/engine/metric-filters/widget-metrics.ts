import { isMetricFilter, type MetricReference } from '@core/queries/filters';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import type { WidgetDefinition } from '@core/widgets/widgets';

/**
 * The metrics that `widget` publishes to the filter sheet and to metric filters. One that has a metric filter of
 * its own publishes none, since it shows its numbers only for the values that pass it.
 */
export function listWidgetMetrics(widget: WidgetDefinition): MetricReference[] {
  const { datasetId, localFilters } = widget;
  if (localFilters.some(isMetricFilter)) return [];
  return listWidgetMeasures(widget).map(({ measure, format }) => ({
    measure,
    ...(localFilters.length > 0 && { filters: localFilters }),
    ...(datasetId && { datasetId }),
    ...(format && { format }),
  }));
}
