import { getWidgetMeasure, type Measure } from '../metrics/measures';
import { isMetricFilter, type MetricReference } from '../queries/filters';
import { showsMeasure, type WidgetDefinition } from './widgets';

/** The numbers that `widget` displays. */
function listShownMeasures(widget: WidgetDefinition): Measure[] {
  return showsMeasure(widget) ? [getWidgetMeasure(widget)] : [];
}

/**
 * The metrics that `widget` publishes to the filter sheet and to metric filters. One that has a metric filter of
 * its own publishes none, since it shows its numbers only for the values that pass it.
 */
export function listWidgetMetrics(widget: WidgetDefinition): MetricReference[] {
  const { datasetId, localFilters, options } = widget;
  if (localFilters.some(isMetricFilter)) return [];
  return listShownMeasures(widget).map((measure) => ({
    measure,
    ...(localFilters.length > 0 && { filters: localFilters }),
    ...(datasetId && { datasetId }),
    ...(options.format && { format: options.format }),
  }));
}
