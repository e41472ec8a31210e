import type { ParsedInput } from '@core/api/callables';
import { listReferenceTargets } from '@core/datasets/datasets';
import { createFieldId, findField, findFieldById } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import { toStoredFormula } from '@core/metrics/dataset-metrics';
import { listMetricIds } from '@core/metrics/metric-references';
import { MAX_METRICS_PER_DATASET, type NamedMetric, namedMetricSchema } from '@core/metrics/metrics';
import { type BudgetTarget, getTargetKind, isBudgetTarget } from '@core/metrics/targets';

import { changeDataset } from '../datasets/dataset-access';
import { linkDataset } from '../datasets/lookups/linked-dataset';
import { applyDatasetChanges, findDataset, type StoredDataset } from '../datasets/stored-dataset';
import { compileMetric } from '../engine/metrics/compile-metric';
import { isExtensiveExpression } from '../engine/metrics/metric';
import { compileBudget } from '../engine/targets/budget';
import type { Caller } from '../platform/callable';
import { checkMetrics, getMetricScope } from './check-metrics';

type SaveInput = ParsedInput<'saveMetric'>;

async function toStoredBudget(target: BudgetTarget, workspaceId: string): Promise<BudgetTarget> {
  const stored = await findDataset(target.datasetId);
  if (stored?.workspaceId !== workspaceId || stored.archivedAt !== null)
    throw new DomainError('budgetNotFound');
  const { dataset } = await linkDataset(stored);
  compileBudget(target.formula, getMetricScope(dataset));
  return { ...target, formula: toStoredFormula(target.formula, dataset) };
}

/** A metric with default settings and an id that no metric has ever had. */
function createBlankMetric(dataset: StoredDataset, name: string): NamedMetric {
  if (dataset.metrics.length >= MAX_METRICS_PER_DATASET) {
    throw new DomainError('metricLimit', { limit: MAX_METRICS_PER_DATASET });
  }
  const usedIds = listMetricIds([...listReferenceTargets(dataset), ...dataset.deletedFields]);
  const id = createFieldId(
    usedIds.map((usedId) => ({ id: usedId })),
    name,
  );
  return namedMetricSchema.parse({ id, name, formula: '', isAdditive: false });
}

/** The stored metric that `input` changes, or a blank one. */
function findEditedMetric(dataset: StoredDataset, { name, newName, isNew }: SaveInput): NamedMetric {
  const stored = findField(dataset.metrics, name);
  const namesake = findField(dataset.metrics, newName ?? name);
  if (!stored && newName !== undefined) throw new DomainError('metricNotFound', { metric: name });
  if (namesake && (isNew || namesake !== stored))
    throw new DomainError('metricNameTaken', { metric: namesake.name });
  return stored ?? createBlankMetric(dataset, name);
}

function upsertMetric(dataset: StoredDataset, metric: NamedMetric): StoredDataset {
  const index = dataset.metrics.findIndex(({ id }) => id === metric.id);
  return {
    ...dataset,
    metrics: index < 0 ? [...dataset.metrics, metric] : dataset.metrics.with(index, metric),
  };
}

async function applyMetricSave(dataset: StoredDataset, input: SaveInput): Promise<NamedMetric[]> {
  const edited = findEditedMetric(dataset, input);
  const { format = edited.format, goodDirection = edited.goodDirection, target = edited.target } = input;
  const metric = {
    ...edited,
    name: input.newName ?? edited.name,
    format,
    goodDirection,
    target:
      input.target && isBudgetTarget(target) ? await toStoredBudget(target, dataset.workspaceId) : target,
  };
  const formula = toStoredFormula(input.formula, upsertMetric(dataset, metric));
  const next = upsertMetric(dataset, { ...metric, formula });

  // The caller's own text is compiled, so that a mistake is located in it.
  const scope = getMetricScope(next);
  const { expression } = compileMetric(input.formula, scope, findFieldById(scope.metrics, metric.id));
  if (target && getTargetKind(target) === 'period') {
    if (!scope.mainDate) throw new DomainError('targetNeedsDateField');
    if (!isExtensiveExpression(expression)) throw new DomainError('targetNeedsTotal');
  }
  return checkMetrics(dataset, next);
}

export function saveMetric(input: SaveInput, { userId }: Caller): Promise<void> {
  return changeDataset(input.datasetId, userId, async (stored) => ({
    metrics: await applyMetricSave((await linkDataset(stored)).dataset, input),
  }));
}

export function removeMetric(
  { datasetId, name }: ParsedInput<'removeMetric'>,
  { userId }: Caller,
): Promise<void> {
  return changeDataset(datasetId, userId, (dataset) => {
    const removed = findField(dataset.metrics, name);
    if (!removed) throw new DomainError('metricNotFound', { metric: name });
    const metrics = dataset.metrics.filter((metric) => metric !== removed);
    return { metrics: checkMetrics(dataset, applyDatasetChanges(dataset, { metrics })) };
  });
}
