import { type FieldMapper, mapFilterFields } from '../datasets/field-references';
import { getFieldKey } from '../datasets/fields';
import { isPlainMeasure, type Measure } from '../metrics/measures';
import { mapMeasure } from '../metrics/metric-references';
import type { Filter, MetricDefinition, MetricReference } from './filters';

export const ROW_COUNT_MEASURE: Measure = { field: null, aggregation: 'count' };

export function mapMetricDefinition(
  { measure, filters }: MetricDefinition,
  mapField: FieldMapper,
): MetricDefinition {
  return {
    measure: mapMeasure(measure, mapField),
    ...(filters && { filters: mapFilterFields(filters, mapField) }),
  };
}

/** Equal for definitions of the same number within one dataset. */
export function getMetricKey(definition: MetricDefinition): string {
  const { measure, filters = [] } = mapMetricDefinition(definition, getFieldKey);
  return JSON.stringify([
    isPlainMeasure(measure) ? [measure.aggregation, measure.field, measure.denominator] : measure.metric,
    filters.map(({ field, op, values, relative, exclude = false }) => [
      field,
      op,
      values,
      relative && [relative.unit, relative.count, relative.end],
      exclude,
    ]),
  ]);
}

export function isSameMetric(left: MetricReference, right: MetricReference): boolean {
  return left.datasetId === right.datasetId && getMetricKey(left) === getMetricKey(right);
}

export function countsAllRows(definition: MetricDefinition): boolean {
  return getMetricKey(definition) === getMetricKey({ measure: ROW_COUNT_MEASURE });
}

/** `filter` with its metric, if it has one, passed through `mapMetric`. */
export function mapFilterMetric(
  filter: Filter,
  mapMetric: (metric: MetricReference) => MetricReference,
): Filter {
  const { condition } = filter;
  if (!condition) return filter;
  const metric = mapMetric(condition.metric);
  return metric === condition.metric ? filter : { ...filter, condition: { ...condition, metric } };
}

/** As `mapFilterFields`, and also within the metrics of a widget's own `filters`. */
export function mapOwnFilters(filters: readonly Filter[], mapField: FieldMapper): Filter[] {
  return mapFilterFields(filters, mapField).map((filter) =>
    mapFilterMetric(filter, (metric) => ({ ...metric, ...mapMetricDefinition(metric, mapField) })),
  );
}
