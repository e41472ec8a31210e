import { DomainError } from '@core/errors/domain-error';
import type { Query } from '@core/queries/query';

/** The metric at `metricIndex` of a widget's query as a single value, under the widget's own filters and window. */
export function buildMetricQuery(query: Query, metricIndex = 0): Query<'chart'> {
  const metric = 'metrics' in query ? query.metrics[metricIndex] : undefined;
  if (!metric) {
    throw new DomainError('invalidInput', {
      detail: `The widget shows no metric at metricIndex ${metricIndex}`,
    });
  }
  const { datasetId, filters, window } = query;
  return {
    shape: 'chart',
    datasetId,
    dimensions: [],
    metrics: [metric],
    filters,
    window,
    pageIndex: 0,
    comparison: 'none',
  };
}
