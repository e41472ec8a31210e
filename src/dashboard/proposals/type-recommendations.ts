import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { hasCalendarValues } from '@core/datasets/code-fields';
import { findField } from '@core/datasets/fields';
import { isPlainMeasure } from '@core/metrics/measures';
import type { NamedMetric } from '@core/metrics/metrics';
import { MIN_FIT_POINTS } from '@core/queries/scatter';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import {
  isAdditive,
  listDimensionNames,
  WIDGET_TYPES,
  type WidgetDefinition,
  type WidgetType,
} from '@core/widgets/widgets';

import { findStageField } from '../widgets/funnel/funnel-defaults';
import { findWeekFields } from '../widgets/heatmap/heatmap-defaults';
import { findCustomerField } from '../widgets/retention/retention-defaults';
import { rankFields } from './field-ranking';

/** Whether each type suits. One without an entry is never recommended. */
type Suitability = Partial<Record<WidgetType, boolean>>;

function isTimeAxis(field: FieldProfile): boolean {
  return field.type === 'date' || hasCalendarValues(field);
}

function assessChoice(
  definition: WidgetDefinition,
  fields: readonly FieldProfile[],
  metrics: readonly NamedMetric[],
): Suitability {
  const measures = listWidgetMeasures(definition).map(({ measure }) => measure);
  const lead = measures[0]!;
  const dimensions = listDimensionNames(definition).flatMap((name) => findField(fields, name) ?? []);
  const categories = dimensions.filter((field) => !isTimeAxis(field));
  const hasTime = categories.length < dimensions.length;
  const isByCategory = categories.length > 0 && !hasTime;
  const hasSeveralMeasures = measures.length > 1;
  const addsUp = isPlainMeasure(lead) ? isAdditive(lead) : findField(metrics, lead.metric)?.isAdditive;
  const countedName = isPlainMeasure(lead) && lead.aggregation === 'distinct' ? lead.field : null;
  return {
    line: hasTime && !hasSeveralMeasures,
    bar: isByCategory && !hasSeveralMeasures,
    kpi: dimensions.length === 0 && !hasSeveralMeasures,
    summary: isByCategory,
    pivot: dimensions.length > 1,
    combo: dimensions.length === 1 && (hasSeveralMeasures || hasTime),
    multiples: hasTime && categories.length > 0,
    heatmap: dimensions.length > 1 || dimensions.some((field) => field.hasTime),
    retention:
      dimensions.some(({ type }) => type === 'date') && countedName === findCustomerField(fields)?.name,
    scatter: hasSeveralMeasures && categories.some(({ distinctCount }) => distinctCount >= MIN_FIT_POINTS),
    funnel: findStageField(categories) !== undefined,
    waterfall: isByCategory && addsUp && fields.some(({ type }) => type === 'date'),
  };
}

/** Only the types that something particular calls for. A summary or a combo would suit nearly any dataset. */
function assessDataset(fields: readonly FieldProfile[]): Suitability {
  const { timeAxes, categories } = rankFields(fields);
  return {
    line: timeAxes.length > 0,
    bar: categories.length > 0,
    heatmap: timeAxes.some(({ hasTime }) => hasTime) || findWeekFields(fields) !== undefined,
    retention: timeAxes.some(({ type }) => type === 'date') && findCustomerField(fields) !== undefined,
    funnel: findStageField(fields) !== undefined,
  };
}

/** The types that suit the fields of `chosen` or, until the author has chosen any, the dataset. */
export function recommendTypes(
  chosen: WidgetDefinition | null,
  fields: readonly FieldProfile[],
  metrics: readonly NamedMetric[],
): WidgetType[] {
  const suitability =
    chosen && listWidgetMeasures(chosen).length > 0
      ? assessChoice(chosen, fields, metrics)
      : assessDataset(fields);
  return WIDGET_TYPES.filter((type) => suitability[type]);
}
