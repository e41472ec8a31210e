import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { formatMeasure, isPlainMeasure } from '@core/metrics/measures';
import { AGGREGATION_TRAITS } from '@core/queries/aggregations';
import type { WidgetMeasure } from '@core/widgets/crosstab-options';

import { hasMeaning } from './field-meanings';
import { listFieldMeasures, ROW_COUNT, toWidgetMeasure } from './measure-choices';
import type { MetricOutline } from './metric-suggestions';

export interface HeadlineMeasure extends WidgetMeasure, Pick<MetricOutline, 'formula' | 'isAdditive'> {}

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
  const plain = listFieldMeasures(fields)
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
