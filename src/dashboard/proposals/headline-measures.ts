import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { isNamedLikeIdentifier } from '@core/datasets/field-roles';
import { findField } from '@core/datasets/fields';
import { formatMeasure } from '@core/metrics/measures';
import { AGGREGATION_TRAITS } from '@core/queries/aggregations';
import type { WidgetMeasure } from '@core/widgets/crosstab-options';

import { findRevenueField, hasMeaning } from './field-meanings';
import { listFieldMeasures, ROW_COUNT, toWidgetMeasure } from './measure-choices';
import type { MetricOutline } from './metric-suggestions';

export interface HeadlineMeasure extends WidgetMeasure, Pick<MetricOutline, 'formula' | 'isAdditive'> {}

/** Fewer rows may hold the same number by chance. */
const MIN_CONSTANT_ROW_COUNT = 10;

function isConstant({ distinctCount, valueCount }: FieldProfile): boolean {
  return distinctCount === 1 && valueCount >= MIN_CONSTANT_ROW_COUNT;
}

/** Calls and tickets have a date and an id each, and their number is the first question. Readings have no id. */
function listsEvents(fields: readonly FieldProfile[]): boolean {
  return (
    fields.some(({ type }) => type === 'date') &&
    fields.some(
      (field) =>
        field.type !== 'date' && isNamedLikeIdentifier(field) && field.distinctCount === field.valueCount,
    )
  );
}

/** What a dataset's dashboard should show, best first: revenue or else the best total, metrics, other numbers, rows. */
export function listHeadlineMeasures(
  fields: readonly FieldProfile[],
  metrics: readonly MetricOutline[],
): [HeadlineMeasure, ...HeadlineMeasure[]] {
  const named = metrics.map(({ name, formula, isAdditive }) => ({
    measure: { metric: name },
    formula,
    isAdditive,
  }));
  // The total of a constant only restates the row count, and a metric with a field's name says how to total that field.
  const skippedFields = fields.filter(
    (field) => (isConstant(field) && field !== findRevenueField(fields)) || findField(metrics, field.name),
  );
  const plain = listFieldMeasures(fields)
    .filter(({ field }) => !findField(skippedFields, field ?? ''))
    .map((measure) => ({
      ...toWidgetMeasure(measure, fields),
      formula: formatMeasure(measure),
      isAdditive: AGGREGATION_TRAITS[measure.aggregation].isAdditive,
    }))
    .filter(({ formula }) => !named.some((metric) => metric.formula === formula));
  const rowCount = { measure: ROW_COUNT, formula: formatMeasure(ROW_COUNT), isAdditive: true };
  const measures = [...named, ...plain];
  const lead =
    named.find(({ measure }) => hasMeaning({ name: measure.metric }, 'revenue')) ??
    measures.find(({ isAdditive }) => isAdditive) ??
    named[0] ??
    (listsEvents(fields) ? undefined : plain[0]) ??
    rowCount;
  return [lead, ...[...measures, rowCount].filter((measure) => measure !== lead)];
}
