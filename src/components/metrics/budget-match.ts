import { greatest } from 'd3-array';

import { type Dataset, getMainDateField, listFields } from '@core/datasets/datasets';
import { isNamedLikeAmount } from '@core/datasets/field-roles';
import { type Field, findField } from '@core/datasets/fields';
import { findBudgetField } from '@core/metrics/budget-fields';
import type { Measure } from '@core/metrics/measures';
import { isBudgetTarget } from '@core/metrics/targets';

import { getLikelyMeasure } from './metric-definition';

/** The fields of `actuals` by which `budget` can be aligned. `measureNames` are the budget's aggregated fields. */
export function listMatchedFields(
  actuals: Dataset,
  budget: Dataset,
  measureNames: readonly string[] = [],
): Field[] {
  const budgetFields = {
    fields: listFields(budget),
    mainDate: getMainDateField(budget) ?? null,
    measureNames,
  };
  const mainDate = getMainDateField(actuals) ?? null;
  return listFields(actuals).filter((field) => findBudgetField(budgetFields, field, mainDate));
}

/** Of `candidates`, the one that shares most fields with `dataset`. `sizeSign` breaks ties: 1 prefers more rows. */
export function findLikelyCounterpart(
  dataset: Dataset,
  candidates: readonly Dataset[],
  sizeSign: 1 | -1,
): Dataset | undefined {
  const countMatches = (candidate: Dataset) => listMatchedFields(dataset, candidate).length;
  return greatest(
    candidates,
    (left, right) => countMatches(left) - countMatches(right) || sizeSign * (left.rowCount - right.rowCount),
  );
}

/** What `budget` is most likely for: a metric that has it already, a namesake of one of its amounts, or the main total. */
export function chooseActualMeasure(actuals: Dataset, budget: Dataset): Measure {
  const { metrics } = actuals;
  const fields = listFields(actuals);
  const isBudgeted = ({ name }: { name: string }) => findField(listFields(budget), name)?.type === 'number';
  const budgetedMetric =
    metrics.find(({ target }) => isBudgetTarget(target) && target.datasetId === budget.id) ??
    metrics.find(isBudgeted);
  if (budgetedMetric) return { metric: budgetedMetric.name };

  const budgetedFields = fields.filter((field) => isBudgeted(field) && isNamedLikeAmount(field));
  if (budgetedFields.length > 0) return getLikelyMeasure(budgetedFields);
  const total = metrics.find(({ isAdditive }) => isAdditive);
  return total ? { metric: total.name } : getLikelyMeasure(fields);
}
