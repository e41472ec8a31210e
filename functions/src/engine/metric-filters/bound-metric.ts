import type { FieldRename } from '@core/datasets/field-references';
import type { Field } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import { formatMeasure } from '@core/metrics/measures';
import type { MetricReference } from '@core/queries/filters';
import { getMetricKey } from '@core/queries/metric-filters';
import { resolveMetricNames } from '@core/queries/pinned-filters';
import type { DatasetStamp } from '@core/queries/results';
import type { WidgetDefinition } from '@core/widgets/widgets';
import { listWidgetMetrics } from '@server/engine/metric-filters/widget-metrics';

import type { FilterGrant } from '../granted-filters';
import { compileMetric } from '../metrics/compile-metric';
import { describeMetric, hasTargetTerm, type Metric } from '../metrics/metric';
import { compileOwnFilters, type Predicate } from '../predicates';
import type { QueryScope } from '../query/plan';
import type { Steps } from '../steps';
import type { Table } from '../table';

/** What binding a caller's filters needs of a dataset. */
export interface FilterSource extends QueryScope, Pick<FilterGrant, 'defaultFilters'> {
  stamp: DatasetStamp;
  renames: readonly FieldRename[];
  canBuild: boolean;
  getOpenFields: () => Promise<readonly Field[]>;
  readWidgets: () => Promise<readonly WidgetDefinition[]>;
  openSibling: (datasetId: string) => Promise<FilterSource | null>;
  loadTable: (fieldNames: readonly string[], prepare?: (table: Table) => Steps<unknown>) => Promise<Table>;
}

export interface BoundMetric {
  /** Under current names, and with the format that applies. */
  reference: MetricReference;
  metric: Metric;
  /** The rows that it reads. */
  predicates: Predicate[];
}

/** Null if `reference` does not fit the dataset, or reads a target, which has no rows to filter. */
export function bindMetric(reference: MetricReference, scope: QueryScope): BoundMetric | null {
  try {
    const metric = compileMetric(formatMeasure(reference.measure), scope);
    if (hasTargetTerm(metric.expression)) return null;
    const format = reference.format ?? describeMetric(metric).format;
    return {
      reference: { ...reference, ...(format && { format }) },
      metric,
      predicates: compileOwnFilters(reference.filters ?? [], scope.fields, scope.calendar),
    };
  } catch (error) {
    if (error instanceof DomainError) return null;
    throw error;
  }
}

/** Binds a caller's metric. Null also if the caller is a viewer and no widget of their dashboard shows it. */
export async function authorizeMetric(
  requested: MetricReference,
  source: FilterSource,
): Promise<BoundMetric | null> {
  const reference = { ...requested, ...resolveMetricNames(requested, source.renames) };
  if (source.canBuild) return bindMetric(reference, source);
  const key = getMetricKey(reference);
  const published = (await source.readWidgets())
    .flatMap(listWidgetMetrics)
    .find((candidate) => getMetricKey(candidate) === key);
  return published ? bindMetric(published, source) : null;
}

export function listMetricFieldNames({ metric, predicates }: BoundMetric): string[] {
  return [...metric.inputs, ...predicates.map(({ field }) => field)].map(({ name }) => name);
}
