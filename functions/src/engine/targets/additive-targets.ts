import { mapInputs } from '../formulas/expression';
import { createMetric, getQuotientParts, hasTargetTerm, type Metric } from '../metrics/metric';
import type { Table } from '../table';
import { getTargetKey } from './budget';

/**
 * `metric` with a budget of 0 for each group that has none, if it is then a sum or a quotient of sums, as a variance
 * and an attainment are. Its total must have a value, which then stays the same.
 */
export function fillBlankTargets({ extension }: Table, metric: Metric): Metric {
  if (!hasTargetTerm(metric.expression)) return metric;
  const filled = createMetric(
    mapInputs(metric.expression, (term) =>
      term.name === 'target'
        ? { ...term, isAdditive: extension?.budgets.get(getTargetKey(term.target))?.budget.metric.isAdditive }
        : term,
    ),
  );
  return filled.isAdditive || getQuotientParts(filled) ? filled : metric;
}
