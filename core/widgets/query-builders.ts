import { formatFieldReference } from '../datasets/formulas';
import { DomainError } from '../errors/domain-error';
import type { Aggregation } from '../queries/aggregations';
import type { Filter } from '../queries/filters';
import type { ChartDimension, GroupOrder, Query } from '../queries/query';
import type { SharedOptions } from './shared-options';
import type { WidgetTraits } from './type-contract';

interface DataDefinition {
  datasetId: string | null;
  localFilters: Filter[];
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
export function buildQueryBase({ datasetId, localFilters }: DataDefinition) {
  if (!datasetId) throw new DomainError('widgetHasNoDataset');
  return { datasetId, filters: localFilters, pageIndex: 0 };
}

/** The metric formula of a widget's measure and aggregation, such as `sum([amount])`. */
function buildMetricFormula({ aggregation, measure, options }: ChartDefinition): string {
  if (!measure && aggregation !== 'count') throw new DomainError('measureMissing');
  const fieldNames = measure ? [measure] : [];
  if (aggregation === 'ratio') {
    if (!options.denominator) throw new DomainError('denominatorMissing');
    fieldNames.push(options.denominator);
  }
  return `${aggregation}(${fieldNames.map(formatFieldReference).join(', ')})`;
}

/** The widget's metric over all of its rows. */
export function buildValueQuery(definition: ChartDefinition, traits: WidgetTraits): Query<'chart'> {
  const { comparison = traits.defaultComparison, dateField } = definition.options;
  return {
    shape: 'chart',
    ...buildQueryBase(definition),
    dimensions: [],
    metrics: [buildMetricFormula(definition)],
    comparison,
    dateField,
  };
}

/** The widget's metric by its dimension and, if it is split, by series. */
export function buildAxisQuery(definition: ChartDefinition, traits: WidgetTraits): Query<'chart'> {
  const { dimension: field, options } = definition;
  if (!field) throw new DomainError('dimensionMissing');
  const { grain, isBinned, topCount, splitBy, sort, transform } = options;
  const axis: ChartDimension = { field, grain, isBinned, topCount, isSequential: traits.isSequential };
  return {
    ...buildValueQuery(definition, traits),
    dimensions: splitBy ? [axis, { field: splitBy }] : [axis],
    order: sort && GROUP_ORDERS[sort],
    transform,
  };
}
