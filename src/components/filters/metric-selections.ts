import type { FilterableField, MetricChoice } from '@core/api/facets';
import type { Field } from '@core/datasets/fields';
import {
  type ConditionKind,
  type Filter,
  isThresholdKind,
  type MetricCondition,
} from '@core/queries/filters';
import { isSameMetric } from '@core/queries/metric-filters';

const DEFAULT_VALUES: Record<ConditionKind, number> = {
  top: 10,
  bottom: 10,
  above: 0,
  below: 0,
  inactive: 90,
};

/** The metrics whose dataset has `field`. One without a dataset is of the only one. */
export function listFieldMetrics(
  metrics: readonly MetricChoice[],
  field: FilterableField | undefined,
): MetricChoice[] {
  return metrics.filter(
    ({ reference: { datasetId } }) => !datasetId || field?.datasetIds?.includes(datasetId),
  );
}

/** A metric whose own filters name dates sees only part of the recent rows, so it cannot tell who is inactive. */
export function listUsableMetrics(metrics: readonly MetricChoice[], kind: ConditionKind) {
  return metrics
    .filter(
      ({ reference: { filters = [] }, hasMainDate }) =>
        kind !== 'inactive' ||
        (hasMainDate && !filters.some(({ type, relative }) => type === 'date' || relative)),
    )
    .map(({ reference }) => reference);
}

/** A condition of `kind` that keeps what still makes sense of `previous`. Undefined if no metric suits `kind`. */
export function createCondition(
  kind: ConditionKind,
  metrics: readonly MetricChoice[],
  previous?: MetricCondition,
): MetricCondition | undefined {
  const references = listUsableMetrics(metrics, kind);
  const metric =
    references.find((reference) => previous && isSameMetric(reference, previous.metric)) ?? references[0];
  const keepsValue =
    previous &&
    ![kind, previous.kind].includes('inactive') &&
    isThresholdKind(kind) === isThresholdKind(previous.kind);
  return metric && { kind, value: keepsValue ? previous.value : DEFAULT_VALUES[kind], metric };
}

export function createMetricSelection({ name, type }: Field, condition: MetricCondition): Filter {
  return { field: name, type, op: 'metric', values: [], condition };
}
