import { listWidgetMeasures, toMeasureProperties } from '@core/widgets/widget-measures';
import { hasDimension, type WidgetDefinition } from '@core/widgets/widgets';

import type { MeasureDefinition } from '@core/wording/measure-label';

/** One of the widget's measures without grouping, transform or comparison. For a widget of rows, their count. */
export function getPlainMeasure(widget: WidgetDefinition, metricIndex = 0): MeasureDefinition {
  const entry = listWidgetMeasures(widget)[metricIndex];
  if (!entry) return { title: '', measure: null, aggregation: 'count', options: {} };
  const { options, ...properties } = toMeasureProperties(entry);
  return {
    // The title of a chart also names its dimension.
    title: hasDimension(widget) ? '' : widget.title,
    ...properties,
    options: { ...options, comparison: 'none' },
  };
}

export function getDatasetIds({ datasetId }: WidgetDefinition): string[] {
  return datasetId === null ? [] : [datasetId];
}
