import { DomainError } from '@core/errors/domain-error';
import type { BudgetFields } from '@core/metrics/budget-fields';
import type { MetricTarget } from '@core/metrics/targets';
import type { Grain } from '@core/time/calendar';

import { compileMetric, type MetricScope } from '../metrics/compile-metric';
import { hasTargetTerm, listRowTerms, type Metric } from '../metrics/metric';
import type { Table } from '../table';

interface CompiledBudget extends BudgetFields {
  metric: Metric;
}

/** The rows that a target is aggregated from: another dataset's, or one for each period of a fixed target. */
export interface Budget extends CompiledBudget {
  table: Table;
  /** The period that one row covers. Default: the cadence of `mainDate`. */
  period?: Grain;
}

/** By `getTargetKey`. A budget that the caller cannot read is absent. */
export type Budgets = ReadonlyMap<string, Budget>;

export function getTargetKey(target: MetricTarget): string {
  return JSON.stringify(target);
}

/** Validates a target's formula against the budget dataset's `scope`. */
export function compileBudget(formula: string, scope: MetricScope): CompiledBudget {
  const metric = compileMetric(formula, scope);
  if (hasTargetTerm(metric.expression)) throw new DomainError('budgetUsesTarget');
  const measures = listRowTerms(metric.expression).flatMap(({ operands }) =>
    operands.flatMap(({ inputs }) => inputs),
  );
  return {
    fields: scope.fields,
    mainDate: scope.mainDate,
    measureNames: measures.map(({ name }) => name),
    metric,
  };
}
