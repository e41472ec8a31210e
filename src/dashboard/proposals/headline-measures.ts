import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { findField } from '@core/datasets/fields';
import { formatMeasure, isPlainMeasure } from '@core/metrics/measures';
import { AGGREGATION_TRAITS } from '@core/queries/aggregations';
import type { WidgetMeasure } from '@core/widgets/crosstab-options';

import { findRevenueField, hasMeaning } from './field-meanings';
import { listFieldMeasures, ROW_COUNT, toWidgetMeasure } from './measure-choices';
import type { MetricOutline } from './metric-suggestions';

export interface HeadlineMeasure extends WidgetMeasure, Pick<MetricOutline, 'formula' | 'isAdditive'> {}

/** Fewer rows may hold the same number by chance. */
const MIN_CONSTANT_ROW_COUNT = 10;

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
  const isTelling = (field: FieldProfile) =>
    (field.distinctCount > 1 ||
      field.valueCount < MIN_CONSTANT_ROW_COUNT ||
      field === findRevenueField(fields)) &&
    !findField(metrics, field.name);
  const plain = listFieldMeasures(fields.filter(isTelling))
    .map((measure) => ({
      ...toWidgetMeasure(measure, fields),
      formula: formatMeasure(measure),
      isAdditive: isPlainMeasure(measure) && AGGREGATION_TRAITS[measure.aggregation].isAdditive,
    }))
    .filter(({ formula }) => !named.some((metric) => metric.formula === formula));
  const rowCount = { measure: ROW_COUNT, formula: formatMeasure(ROW_COUNT), isAdditive: true };
  const measures = [...named, ...plain];
  const lead =
    named.find(({ measure }) => hasMeaning({ name: measure.metric }, 'revenue')) ??
    measures.find(({ isAdditive }) => isAdditive) ??
    measures[0] ??
    rowCount;
  return [lead, ...[...measures, rowCount].filter((measure) => measure !== lead)];
}
