import { sort } from 'd3-array';

import { type FacetContext, type FacetMetric, type MetricChoice } from '@core/api/facets';
import { isNamedLikeIdentifier } from '@core/datasets/field-roles';
import type { MetricReference } from '@core/queries/filters';
import { getMetricKey, ROW_COUNT_MEASURE } from '@core/queries/metric-filters';
import { listWidgetMetrics } from '@server/engine/metric-filters/widget-metrics';

import { authorizeMetric, bindMetric, type BoundMetric } from '../metric-filters/bound-metric';
import { type FacetDataset, findOpenMainDate } from './facet-dataset';

export interface DatasetMetric extends BoundMetric {
  dataset: FacetDataset;
}

/** For an author, who has no widgets at hand: the named metrics, the sum of each quantity, and the row count. */
function listDatasetReferences({ metrics, fields }: FacetDataset): MetricReference[] {
  const quantities = fields.filter(
    (field) => field.type === 'number' && !field.isHidden && !isNamedLikeIdentifier(field),
  );
  // A sum would have the same label as a metric that is named after its field.
  const unnamedQuantities = quantities.filter(({ name }) => !metrics.some((metric) => metric.name === name));
  return [
    ...metrics.map(({ name }) => ({ metric: name })),
    ...unnamedQuantities.map(({ name }) => ({ field: name, aggregation: 'sum' as const })),
    ROW_COUNT_MEASURE,
  ].map((measure) => ({ measure }));
}

function listWidgetReferences({ widgets }: FacetDataset): MetricReference[] {
  const references = widgets.flatMap(listWidgetMetrics);
  const keys = references.map(getMetricKey);
  return references.filter((_reference, index) => keys.indexOf(keys[index]!) === index);
}

/** In the order of the widgets. Those with dates of their own come last, since they hardly follow the period. */
export function listSourceMetrics(
  { source, metric }: FacetContext,
  datasets: readonly FacetDataset[],
): DatasetMetric[] {
  if (!metric || 'workspaceId' in source) return [];
  const listReferences = 'dashboardId' in source ? listWidgetReferences : listDatasetReferences;
  const metrics = datasets.flatMap((dataset) =>
    listReferences(dataset)
      .flatMap((reference) => bindMetric(reference, dataset) ?? [])
      .map((bound) => ({ ...bound, dataset })),
  );
  return sort(metrics, ({ predicates }) => predicates.some(({ field }) => field.type === 'date'));
}

/**
 * Null if the request names no metric that the caller may use. The portal has none, because it would combine one
 * dashboard's metric with another's open fields.
 */
export async function findRequestedMetric(
  request: FacetContext,
  datasets: readonly FacetDataset[],
): Promise<DatasetMetric | null> {
  const { source, metric } = request;
  if (!metric || metric === 'rows' || 'workspaceId' in source) return null;
  if (metric === 'lead') return listSourceMetrics(request, datasets)[0] ?? null;
  const dataset = datasets.find(({ stamp }) => stamp.datasetId === (metric.datasetId ?? stamp.datasetId));
  const bound = dataset && (await authorizeMetric(metric, dataset));
  return bound ? { ...bound, dataset } : null;
}

export function describeChoice({ reference, dataset }: DatasetMetric): MetricChoice {
  return { reference, hasMainDate: findOpenMainDate(dataset) !== null };
}

export function describeFacetMetric({ reference, metric }: BoundMetric): FacetMetric {
  return { reference, isAdditive: metric.isAdditive };
}
