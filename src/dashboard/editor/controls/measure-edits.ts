import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { appendSuffix, findField } from '@core/datasets/fields';
import { getWidgetMeasure, isPlainMeasure, type Measure } from '@core/metrics/measures';
import type { NamedMetric } from '@core/metrics/metrics';
import { hasDimension, mergeOptions, type WidgetDefinition } from '@core/widgets/widgets';

import { createDefinition } from '@/components/metrics/metric-definition';
import type { MetricSeed } from '@/components/metrics/metric-sheet';

import { changeMeasure } from './chart-edits';

/** Drops the options that the metric now decides. */
export function changeToMetric(definition: WidgetDefinition, metric: string): WidgetDefinition {
  return mergeOptions(
    { ...definition, measure: null, aggregation: 'count' },
    { metric, denominator: undefined, format: undefined, goodDirection: undefined, target: undefined },
  );
}

/** `definition` with a named metric, or with a field and the aggregation that suits it. */
export function selectMeasure(
  definition: WidgetDefinition,
  measure: Measure,
  { fields, metrics }: { fields: readonly FieldProfile[]; metrics: readonly NamedMetric[] },
): WidgetDefinition {
  if (isPlainMeasure(measure)) {
    return changeMeasure(mergeOptions(definition, { metric: undefined }), measure.field, fields);
  }
  const changed = changeToMetric(definition, measure.metric);
  return findField(metrics, measure.metric)?.isAdditive
    ? changed
    : mergeOptions(changed, { transform: undefined, seriesLayout: undefined });
}

/** The widget's measure with its format, good direction and target, as the start of a new metric. */
export function createMetricSeed(definition: WidgetDefinition): MetricSeed {
  const { metric, format, goodDirection, target } = definition.options;
  return {
    // The title of a chart also names its dimension.
    name: hasDimension(definition) || metric ? '' : appendSuffix(definition.title, ''),
    definition: createDefinition(getWidgetMeasure(definition)),
    format,
    goodDirection,
    target: target === undefined ? null : { value: target },
  };
}
