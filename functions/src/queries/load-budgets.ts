import { createNameMapper } from '@core/datasets/field-references';
import type { Field } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import { findBudgetField } from '@core/metrics/budget-fields';
import { mapMetricFormula } from '@core/metrics/metric-references';
import { type BudgetTarget, isBudgetTarget, type MetricTarget } from '@core/metrics/targets';
import type { DatasetStamp } from '@core/queries/results';

import { hidesComparedBudget, mapLimitsToBudget } from '../access/target-limits';
import type { Predicate } from '../engine/predicates';
import { type Budget, type Budgets, compileBudget, getTargetKey } from '../engine/targets/budget';
import type { DataSource } from './data-source';

interface BudgetRequest {
  targets: readonly MetricTarget[];
  fields: readonly Field[];
  /** The filters of the rows that the budgets are compared with. Absent if they are only listed. */
  comparedPredicates?: readonly Predicate[];
}

/** Null if the budget's fields have changed so that the formula no longer fits them. */
function compileStoredBudget({ formula }: BudgetTarget, source: DataSource) {
  try {
    return compileBudget(mapMetricFormula(formula, createNameMapper(source.renames)), source);
  } catch (error) {
    if (error instanceof DomainError) return null;
    throw error;
  }
}

/**
 * Reads the budgets among `targets`, each through its own table provider and with the columns that match `fields`.
 * One is left out if row rules give the caller different parts of it and of `source`.
 * `stamp` is that of `source` with the budgets' versions added.
 */
export async function loadBudgets(
  source: DataSource,
  { targets, fields, comparedPredicates }: BudgetRequest,
): Promise<{ budgets: Budgets; stamp: DatasetStamp }> {
  const budgets = new Map<string, Budget>();
  const stamp = { ...source.stamp };

  async function loadBudget(target: BudgetTarget): Promise<void> {
    const budgetSource = await source.openBudget(target.datasetId);
    if (!budgetSource) return;
    const { datasetId, datasetVersion, lookupVersions } = budgetSource.stamp;
    stamp.lookupVersions = { ...stamp.lookupVersions, ...lookupVersions, [datasetId]: datasetVersion };
    const compiled = compileStoredBudget(target, budgetSource);
    if (!compiled) return;
    const budget = { ...compiled, limits: budgetSource.limits };
    const limits = mapLimitsToBudget(source, budget);
    if (!limits || (comparedPredicates && hidesComparedBudget(source, budget, comparedPredicates))) return;
    const matches = fields.flatMap((field) => findBudgetField(compiled, field, source.mainDate) ?? []);
    const table = await budgetSource.loadTableWithin(
      [...matches, ...compiled.metric.inputs].map(({ name }) => name),
      limits,
    );
    budgets.set(getTargetKey(target), { ...compiled, table, period: target.period });
  }

  await Promise.all(targets.filter(isBudgetTarget).map(loadBudget));
  return { budgets, stamp };
}
