import { type Dataset, listFieldRenames } from '../datasets/datasets';
import { createIdMapper, createNameMapper } from '../datasets/field-references';
import { mapMetricFormula } from './metric-references';
import type { NamedMetric } from './metrics';
import { isBudgetTarget } from './targets';

/** A metric formula on `dataset` with ids in place of names. */
export function toStoredFormula(formula: string, dataset: Dataset): string {
  return mapMetricFormula(formula, createIdMapper(listFieldRenames(dataset)));
}

/** The dataset's metrics with current names in `formula`. A budget's formula stays as it is stored. */
export function listMetrics(dataset: Dataset, renames = listFieldRenames(dataset)): NamedMetric[] {
  // Every query lists its dataset's metrics, and few datasets have a rename.
  if (renames.length === 0) return dataset.metrics;
  const toName = createNameMapper(renames);
  return dataset.metrics.map((metric) => ({ ...metric, formula: mapMetricFormula(metric.formula, toName) }));
}

export function listBudgetDatasetIds({ metrics }: Pick<Dataset, 'metrics'>): string[] {
  return [...new Set(metrics.flatMap(({ target }) => (isBudgetTarget(target) ? target.datasetId : [])))];
}
