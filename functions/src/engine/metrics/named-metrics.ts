import { findField } from '@core/datasets/fields';
import { DomainError, type ErrorReason } from '@core/errors/domain-error';
import type { NamedMetric } from '@core/metrics/metrics';

import type { Expression } from '../formulas/expression';
import { createFormulaError, parseFormula, type SyntaxNode } from '../formulas/syntax';
import type { MetricScope } from './compile-metric';
import type { Term } from './terms';

/** Metrics that each use the one before twice would otherwise double a formula's size at every step. */
const MAX_EXPANSION_COUNT = 50;
/** These are faults of the whole formula, not of the metric in which they were noticed. */
const EXPANSION_ERRORS: ErrorReason[] = ['formulaCycle', 'formulaTooManyMetrics'];

/** The state of one compilation. */
export interface BindingScope extends MetricScope {
  /** The named metrics being expanded, outermost first. */
  path: readonly NamedMetric[];
  expansions: { count: number };
}

export function resolveMetric(
  node: SyntaxNode & { kind: 'field' },
  { fields, metrics }: MetricScope,
): NamedMetric {
  const metric = findField(metrics, node.name);
  if (metric) return metric;
  // A field has no single value for a group of rows.
  const reason = findField(fields, node.name) ? 'formulaNeedsAggregate' : 'formulaUnknownMetric';
  throw createFormulaError(reason, node, { text: `[${node.name}]` });
}

/** Binds the formula of `metric`. A mistake inside it is reported at `reference`, and without its details. */
export function expandMetric(
  metric: NamedMetric,
  reference: SyntaxNode,
  scope: BindingScope,
  bindNode: (node: SyntaxNode, scope: BindingScope) => Expression<Term>,
): Expression<Term> {
  const path = [...scope.path, metric];
  if (scope.path.includes(metric)) {
    const names = path.slice(path.indexOf(metric)).map(({ name }) => name);
    throw createFormulaError('formulaCycle', reference, { path: names.join(' → ') });
  }
  if (++scope.expansions.count > MAX_EXPANSION_COUNT) {
    throw createFormulaError('formulaTooManyMetrics', reference, { limit: MAX_EXPANSION_COUNT });
  }
  try {
    return bindNode(parseFormula(metric.formula), { ...scope, path });
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    throw EXPANSION_ERRORS.includes(error.reason)
      ? createFormulaError(error.reason, reference, error.parameters)
      : createFormulaError('formulaBrokenMetric', reference, { metric: metric.name });
  }
}
