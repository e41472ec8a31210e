import { DomainError } from '../errors/domain-error';
import { formatMeasure, getWidgetMeasure } from '../metrics/measures';
import type { Aggregation } from '../queries/aggregations';
import type { Filter } from '../queries/filters';
import type { GroupOrder, Query } from '../queries/query';
import type { SharedOptions } from './shared-options';
import type { WidgetTraits } from './type-contract';

export interface DataDefinition {
  datasetId: string | null;
  localFilters: Filter[];
  options: Partial<Pick<SharedOptions, 'window'>>;
}

interface ChartDefinition extends DataDefinition {
  dimension: string | null;
  measure: string | null;
  aggregation: Aggregation;
  options: Partial<SharedOptions>;
}

const GROUP_ORDERS: Record<SharedOptions['sort'], GroupOrder> = {
  largest: { by: 'metric', index: 0, direction: 'desc' },
  smallest: { by: 'metric', index: 0, direction: 'asc' },
  label: { by: 'dimension', index: 0, direction: 'asc' },
};

/** What the queries of all widget types have in common. */
export function buildQueryBase({ datasetId, localFilters, options }: DataDefinition) {
  if (!datasetId) throw new DomainError('widgetHasNoDataset');
  return { datasetId, filters: localFilters, window: options.window, pageIndex: 0 };
}

/** The widget's metric with its comparison, order and transform. */
export function buildChartQuery(
  definition: ChartDefinition,
  traits: WidgetTraits,
  { dimensions, sparkline }: Pick<Query<'chart'>, 'dimensions' | 'sparkline'>,
): Query<'chart'> {
  const { sort, comparison = traits.defaultComparison, dateField, transform } = definition.options;
  return {
    shape: 'chart',
    dimensions,
    metrics: [formatMeasure(getWidgetMeasure(definition))],
    order: sort && GROUP_ORDERS[sort],
    comparison,
    dateField,
    transform,
    sparkline,
    ...buildQueryBase(definition),
  };
}

/** The widget's metric by its dimension and, if it is split, by series. */
export function buildAxisQuery(definition: ChartDefinition, traits: WidgetTraits): Query<'chart'> {
  const { dimension: field, options } = definition;
  if (!field) throw new DomainError('dimensionMissing');
  const { grain, isBinned, topCount, splitBy, seriesCount } = options;
  const axis = { field, grain, isBinned, topCount, isSequential: traits.isSequential };
  return buildChartQuery(definition, traits, {
    dimensions: splitBy ? [axis, { field: splitBy, topCount: seriesCount }] : [axis],
  });
}
