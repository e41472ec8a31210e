// A target is set for all rows. A member who sees only some is compared with their part of it, or with none.
import { isDeepStrictEqual } from 'node:util';

import type { Field } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import { type BudgetFields, findBudgetField } from '@core/metrics/budget-fields';
import { formatMeasure, getWidgetMeasure } from '@core/metrics/measures';
import type { NamedMetric } from '@core/metrics/metrics';
import { isBudgetTarget } from '@core/metrics/targets';
import type { AppliedFilter, ChartResult } from '@core/queries/results';
import type { WidgetDefinition } from '@core/widgets/widgets';

import type { FilterGrant } from '../engine/granted-filters';
import { compileMetric, type MetricScope } from '../engine/metrics/compile-metric';
import { isExtensiveExpression } from '../engine/metrics/metric';
import { hasTimeOperand, type Predicate } from '../engine/predicates';
import type { RowLimit } from './row-access';

interface LimitedScope extends MetricScope {
  limits: readonly RowLimit[];
}

type WidgetScope = LimitedScope & Pick<FilterGrant, 'defaultFilters'>;

interface LimitedBudget extends BudgetFields {
  limits: readonly RowLimit[];
}

/** Whether a fixed target for `formula` holds only for all rows together. A rate's level holds for any rows. */
function needsAllRows(formula: string, scope: MetricScope): boolean {
  try {
    return isExtensiveExpression(compileMetric(formula, scope).expression);
  } catch (error) {
    if (error instanceof DomainError) return true;
    throw error;
  }
}

/** Whether the reader chose `applied`, and it is no date filter. The author's default filters are part of the target. */
function isNarrowingFilter(applied: AppliedFilter, { defaultFilters = [] }: WidgetScope): boolean {
  if (applied.isOwn || applied.type === 'date') return false;
  const listOperands = ({ op, values, exclude = false, condition }: AppliedFilter) => [
    op,
    values,
    exclude,
    { ...condition, metric: condition?.metric.measure },
  ];
  return !defaultFilters.some(
    ({ field, filter }) =>
      field.name === applied.field && isDeepStrictEqual(listOperands(filter), listOperands(applied)),
  );
}

/** What the widget's result must say of the target that its author typed. */
export function checkWidgetTarget(
  widget: WidgetDefinition,
  scope: WidgetScope,
  applied: readonly AppliedFilter[] = [],
): Pick<ChartResult, 'omitsWidgetTarget'> {
  const isNarrowed = scope.limits.length > 0 || applied.some((filter) => isNarrowingFilter(filter, scope));
  const isOmitted =
    widget.options.target !== undefined &&
    isNarrowed &&
    needsAllRows(formatMeasure(getWidgetMeasure(widget)), scope);
  return isOmitted ? { omitsWidgetTarget: true } : {};
}

/** The metrics of `scope`, without the fixed targets that cover hidden rows. */
export function omitWholeTargets(scope: LimitedScope): NamedMetric[] {
  return scope.metrics.map((metric) =>
    metric.target &&
    !isBudgetTarget(metric.target) &&
    scope.limits.length > 0 &&
    needsAllRows(metric.formula, scope)
      ? { ...metric, target: null }
      : metric,
  );
}

function listPredicates(limits: readonly RowLimit[]): Predicate[] {
  return limits.flatMap(({ rules }) => rules.flatMap(({ predicates }) => predicates));
}

/** Whether every value that passes `inner` also passes `outer`, whatever their fields are. */
function impliesPredicate(inner: Predicate, outer: Predicate): boolean {
  if (inner.op !== outer.op || inner.isExcluded !== outer.isExcluded) return false;
  return inner.op === 'in' && !inner.isExcluded
    ? inner.values.every((value) => outer.values.includes(value))
    : isDeepStrictEqual(inner.values, outer.values);
}

/**
 * The limits of `actuals` on the fields of `budget`. Null if the budget lacks a field that they test, unless its own
 * rules test the same values under another name.
 */
export function mapLimitsToBudget(actuals: LimitedScope, budget: LimitedBudget): RowLimit[] | null {
  const findMatch = (predicate: Predicate) =>
    hasTimeOperand(predicate) ? null : findBudgetField(budget, predicate.field, actuals.mainDate);
  const budgetPredicates = listPredicates(budget.limits);
  const canApply = (predicate: Predicate) =>
    findMatch(predicate) !== null || budgetPredicates.some((own) => impliesPredicate(own, predicate));
  if (!listPredicates(actuals.limits).every(canApply)) return null;

  function mapPredicate(predicate: Predicate): Predicate[] {
    const field = findMatch(predicate);
    return field ? [{ ...predicate, field }] : [];
  }
  return actuals.limits.flatMap((limit) => {
    const rules = limit.rules.map((rule) => ({ ...rule, predicates: rule.predicates.flatMap(mapPredicate) }));
    const admitsAllRows = rules.some(({ predicates }) => predicates.length === 0);
    return admitsAllRows ? [] : { ...limit, rules };
  });
}

/** Whether the rules of `budget` hide the budget of rows of `actuals` that are visible and pass `predicates`. */
export function hidesComparedBudget(
  actuals: LimitedScope,
  budget: LimitedBudget,
  predicates: readonly Predicate[],
): boolean {
  const isCounterpart = (field: Field, budgetField: Field) =>
    findBudgetField(budget, field, actuals.mainDate)?.name === budgetField.name;
  // A rule on a field that only the budget has, such as its version, leaves no actuals without a budget.
  const isImplied = (required: Predicate, applied: readonly Predicate[]) =>
    !actuals.fields.some((field) => isCounterpart(field, required.field)) ||
    applied.some((each) => isCounterpart(each.field, required.field) && impliesPredicate(each, required));
  const isWithin = ({ rules }: RowLimit, applied: readonly Predicate[]) =>
    rules.some((rule) => rule.predicates.every((required) => isImplied(required, applied)));

  return budget.limits.some(
    (budgetLimit) =>
      !isWithin(budgetLimit, predicates) &&
      !actuals.limits.some(({ rules }) =>
        rules.every((rule) => isWithin(budgetLimit, [...rule.predicates, ...predicates])),
      ),
  );
}
