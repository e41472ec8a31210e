import { type WidgetDefinition, widgetDefinitionSchema } from '@core/widgets/widgets';

/** An unsaved KPI of the widget's plain measure under its own filters: no grouping, transform or comparison. */
export function createTotalWidget({
  type,
  title,
  datasetId,
  measure,
  aggregation,
  localFilters,
  options: { format, denominator, goodDirection },
}: WidgetDefinition): WidgetDefinition {
  return {
    type: 'kpi',
    // Only a KPI's title names the measure alone.
    title: type === 'kpi' ? title : '',
    datasetId,
    dimension: null,
    measure,
    aggregation,
    localFilters,
    imageUrl: null,
    options: { format, denominator, goodDirection, comparison: 'none' },
  };
}

/** The bar widget that the server answers a `breakdownBy` request as. */
export function createBreakdownWidget(widget: WidgetDefinition, dimension: string | null): WidgetDefinition {
  return widgetDefinitionSchema.parse({ ...createTotalWidget(widget), type: 'bar', dimension });
}

export function getDatasetIds({ datasetId }: WidgetDefinition): string[] {
  return datasetId === null ? [] : [datasetId];
}
