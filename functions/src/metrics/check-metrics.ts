import { findFieldById } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import type { NamedMetric } from '@core/metrics/metrics';

import type { StoredDataset } from '../datasets/stored-dataset';
import { compileMetric, type MetricScope } from '../engine/metrics/compile-metric';
import type { Metric } from '../engine/metrics/metric';
import { createTableProvider } from '../queries/table-provider';

/** For validation only, which loads no column and so needs no looked-up dataset. */
export function getMetricScope(dataset: StoredDataset): MetricScope {
  return createTableProvider({ dataset, sources: new Map() });
}

/** Null if there is no metric `id`, or its formula does not fit `scope`. */
function compileById(scope: MetricScope, id: string): Metric | null {
  const metric = findFieldById(scope.metrics, id);
  try {
    return metric ? compileMetric(metric.formula, scope, metric) : null;
  } catch (error) {
    if (error instanceof DomainError) return null;
    throw error;
  }
}

/** The metrics of `next` with `isAdditive` derived anew. Throws if one that works in `previous` no longer does. */
export function checkMetrics(previous: StoredDataset, next: StoredDataset): NamedMetric[] {
  const [previousScope, nextScope] = [getMetricScope(previous), getMetricScope(next)];
  return next.metrics.map((metric) => {
    const compiled = compileById(nextScope, metric.id);
    if (!compiled && compileById(previousScope, metric.id)) {
      throw new DomainError('metricInUse', { metric: metric.name });
    }
    return { ...metric, isAdditive: (compiled ?? metric).isAdditive };
  });
}
