import {
  hasDimension,
  showsMeasure,
  type WidgetDefinition,
  widgetDefinitionSchema,
} from '@core/widgets/widgets';

import type { MeasureDefinition } from '../measure-label';

/** The widget's measure without grouping, transform or comparison. For a widget of rows, their count. */
export function getPlainMeasure(widget: WidgetDefinition): MeasureDefinition {
  if (!showsMeasure(widget)) return { title: '', measure: null, aggregation: 'count', options: {} };
  const { metric, format, denominator, goodDirection } = widget.options;
  return {
    // The title of a chart also names its dimension.
    title: hasDimension(widget) ? '' : widget.title,
    measure: widget.measure,
    aggregation: widget.aggregation,
    options: { metric, format, denominator, goodDirection, comparison: 'none' },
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
