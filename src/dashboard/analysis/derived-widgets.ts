import { listWidgetMeasures, toMeasureProperties } from '@core/widgets/widget-measures';
import { hasDimension, type WidgetDefinition, widgetDefinitionSchema } from '@core/widgets/widgets';

import type { MeasureDefinition } from '@core/wording/measure-label';

/** The widget's first measure without grouping, transform or comparison. For a widget of rows, their count. */
export function getPlainMeasure(widget: WidgetDefinition): MeasureDefinition {
  const [entry] = listWidgetMeasures(widget);
  if (!entry) return { title: '', measure: null, aggregation: 'count', options: {} };
  const { options, ...properties } = toMeasureProperties(entry);
  return {
    // The title of a chart also names its dimension.
    title: hasDimension(widget) ? '' : widget.title,
    ...properties,
    options: { ...options, comparison: 'none' },
  };
}

/** An unsaved KPI of the widget's plain measure under its own filters and window. */
export function createTotalWidget(widget: WidgetDefinition): WidgetDefinition {
  const { datasetId, localFilters } = widget;
  const measure = getPlainMeasure(widget);
  const options = { ...measure.options, window: widget.options.window };
  return widgetDefinitionSchema.parse({ ...measure, type: 'kpi', datasetId, localFilters, options });
}

export function getDatasetIds({ datasetId }: WidgetDefinition): string[] {
  return datasetId === null ? [] : [datasetId];
}
