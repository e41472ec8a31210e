import { greatest } from 'd3-array';

import { type Dataset, getMainDateField, listFields } from '@core/datasets/datasets';
import type { Field } from '@core/datasets/fields';
import { findBudgetField } from '@core/metrics/budget-fields';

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
