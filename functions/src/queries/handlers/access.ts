import { hidesRows } from '@core/access/row-rules';
import type { DatasetsResult, RestrictionsResult } from '@core/api/access';
import type { ParsedQueryRequest } from '@core/api/queries';
import { listBudgetDatasetIds } from '@core/metrics/dataset-metrics';

import type { DataSource } from '../data-source';
import type { QueryContext } from '../query-context';

export async function describeRestriction(
  source: DataSource,
): Promise<RestrictionsResult['datasets'][number]> {
  const { filterLists, hasRestrictedSource } = source.getRestriction();
  const budgets = await Promise.all(listBudgetDatasetIds(source).map(source.openBudget));
  const hasRestrictedBudget = budgets.some((budget) => budget && hidesRows(budget.getRestriction()));
  return { ...source.stamp, filterLists, hasRestrictedSource: hasRestrictedSource || hasRestrictedBudget };
}

export async function queryRestrictions(
  { workspaceId, datasetIds }: ParsedQueryRequest<'restrictions'>,
  context: QueryContext,
): Promise<RestrictionsResult> {
  const sources = await context.authorizeDatasets(workspaceId, datasetIds);
  const sourcesById = new Map(sources.map((source) => [source.stamp.datasetId, source]));
  return { datasets: await Promise.all(Array.from(sourcesById.values(), describeRestriction)) };
}

export async function queryDatasets(
  { workspaceId, datasetIds }: ParsedQueryRequest<'datasets'>,
  context: QueryContext,
): Promise<DatasetsResult> {
  const datasets: DatasetsResult['datasets'] = [];
  // One at a time, because each loads the columns of its rules.
  for (const { stamp, describeDataset } of await context.authorizeDatasets(workspaceId, [
    ...new Set(datasetIds),
  ])) {
    const dataset = await describeDataset();
    if (dataset) datasets.push({ ...stamp, dataset });
  }
  return { datasets };
}
