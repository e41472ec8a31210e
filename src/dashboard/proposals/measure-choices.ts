import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { inferMeasureOptions } from '@core/datasets/field-roles';
import { findField } from '@core/datasets/fields';
import { isPlainMeasure, type Measure, type PlainMeasure } from '@core/metrics/measures';
import type { NamedMetric } from '@core/metrics/metrics';
import { AGGREGATION_TRAITS } from '@core/queries/aggregations';
import type { WidgetMeasure } from '@core/widgets/crosstab-options';

import { findUnitCostField, hasMeaning } from './field-meanings';
import { rankFields } from './field-ranking';
import { getDefaultAggregation } from './widget-defaults';

export const ROW_COUNT: Measure = { field: null, aggregation: 'count' };

/** `measure` with the format and good direction that its field has, or that the field's name states. */
export function toWidgetMeasure(measure: Measure, fields: readonly FieldProfile[]): WidgetMeasure {
  const keepsUnit = isPlainMeasure(measure) && AGGREGATION_TRAITS[measure.aggregation].keepsUnit;
  const field = keepsUnit ? findField(fields, measure.field ?? '') : undefined;
  return { measure, ...(field && inferMeasureOptions(field)) };
}

function getUsualAggregation(field: FieldProfile, fields: readonly FieldProfile[]) {
  return hasMeaning(field, 'cost') && field === findUnitCostField(fields)
    ? 'avg'
    : getDefaultAggregation(field);
}

/** Each number that measures something, with the aggregation that suits it, best first. */
export function listFieldMeasures(fields: readonly FieldProfile[]): PlainMeasure[] {
  return rankFields(fields).measures.map((field) => ({
    field: field.name,
    aggregation: getUsualAggregation(field, fields),
  }));
}

/** The measures that people commonly ask for: metrics, each number's sum and average, rows, and distinct counts. */
export function listMeasureChoices(
  fields: readonly FieldProfile[],
  metrics: readonly NamedMetric[],
): Measure[] {
  const { measures } = rankFields(fields);
  const countedFields = fields.filter(
    (field) => !field.isHidden && field.type !== 'date' && !measures.includes(field),
  );
  return [
    ...metrics.map(({ name }) => ({ metric: name })),
    ...listFieldMeasures(fields),
    ROW_COUNT,
    ...measures.map((field): Measure => ({
      field: field.name,
      aggregation: getUsualAggregation(field, fields) === 'sum' ? 'avg' : 'sum',
    })),
    ...countedFields.map(({ name }): Measure => ({ field: name, aggregation: 'distinct' })),
  ];
}
