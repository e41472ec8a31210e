import { type Field, findField } from '@core/datasets/fields';
import type { NamedMetric } from '@core/metrics/metrics';
import { isBudgetTarget, type MetricTarget } from '@core/metrics/targets';
import { acceptsLookedUpField, type AggregateName } from '@core/queries/aggregations';
import type { Calendar } from '@core/time/calendar';

import { AGGREGATE_FUNCTIONS, isAggregateName } from '../aggregations/registry';
import { bindFormula, type Formula } from '../formulas/compile-formula';
import {
  bindCall,
  bindLiteral,
  bindToday,
  type Call,
  type Expression,
  listInputs,
  mapInputs,
} from '../formulas/expression';
import { combineValues } from '../formulas/kernels';
import { type CallNode, createFormulaError, parseFormula, type SyntaxNode } from '../formulas/syntax';
import { createVector, type Vector } from '../formulas/vectors';
import {
  createMetric,
  hasTargetTerm,
  isAdditiveExpression,
  isExtensiveExpression,
  listRowTerms,
  type Metric,
} from './metric';
import { type BindingScope, expandMetric, resolveMetric } from './named-metrics';
import type { Restriction, Term } from './terms';

/** What the names in a metric can refer to. */
export interface MetricScope {
  fields: readonly Field[];
  /** The date that `closing` goes by. */
  mainDate: Field | null;
  metrics: readonly NamedMetric[];
  /** For `today()`. It may be absent if a metric is only checked. */
  calendar?: Calendar;
}

const MAX_TERMS_PER_METRIC = 20;

/** The functions that take a metric and give another. */
const METRIC_FUNCTIONS = new Map([
  ['where', bindWhere],
  ['closing', bindClosing],
  ['target', bindTarget],
]);
const GROUP_FUNCTION_NAMES = [...Object.keys(AGGREGATE_FUNCTIONS), ...METRIC_FUNCTIONS.keys()];

function createOperandError(node: CallNode, example: string) {
  return createFormulaError('formulaWrongOperands', node, { name: node.name, example });
}

function refuseAggregates(node: SyntaxNode): void {
  if (node.kind !== 'call') return;
  if (GROUP_FUNCTION_NAMES.includes(node.name)) {
    throw createFormulaError('formulaNestedAggregate', node, { name: node.name });
  }
  node.operands.forEach(refuseAggregates);
}

function bindRowOperand(node: SyntaxNode, { fields, calendar }: MetricScope): Formula {
  // A lone field may be a widget's measure, whose author has seen no formula.
  if (node.kind === 'field' && !findField(fields, node.name)) {
    throw createFormulaError('fieldNotFound', node, { field: node.name });
  }
  refuseAggregates(node);
  return bindFormula(node, fields, calendar?.today);
}

/** Throws if an operand of `node` is a lone field that does not hold numbers. */
function requireNumberFields(node: CallNode, { fields }: MetricScope): void {
  for (const operand of node.operands) {
    const field = operand.kind === 'field' ? findField(fields, operand.name) : undefined;
    if (field && field.type !== 'number') {
      throw createFormulaError('measureNotNumeric', operand, { field: field.name });
    }
  }
}

function refuseRepeatedValues(node: CallNode, name: AggregateName, operands: readonly Formula[]): void {
  if (acceptsLookedUpField(name)) return;
  operands.forEach(({ expression }, index) => {
    if (expression.kind === 'input' && expression.input.isLookedUp) {
      throw createFormulaError('lookupNotAggregable', node.operands[index]!, {
        field: expression.input.name,
      });
    }
  });
}

function bindAggregate(node: CallNode, name: AggregateName, scope: MetricScope): Expression<Term> {
  const { signatures, acceptsOperands, example } = AGGREGATE_FUNCTIONS[name];
  const operands = node.operands.map((operand) => bindRowOperand(operand, scope));
  const type = signatures[operands.map(({ expression }) => expression.type).join()];
  if (!type && !signatures.text) requireNumberFields(node, scope);
  if (!type || acceptsOperands?.(...operands) === false) throw createOperandError(node, example);
  refuseRepeatedValues(node, name, operands);
  return { kind: 'input', type, input: { name, operands, restrictions: [] } };
}

function restrictTerms(expression: Expression<Term>, restriction: Restriction): Expression<Term> {
  return mapInputs(expression, (term) => ({ ...term, restrictions: [restriction, ...term.restrictions] }));
}

function bindWhere(node: CallNode, scope: BindingScope): Expression<Term> {
  const example = 'where(sum([amount]), [region] = "North")';
  const [metricNode, conditionNode, extraNode] = node.operands;
  if (!metricNode || !conditionNode || extraNode) throw createOperandError(node, example);
  const expression = bindNode(metricNode, scope);
  const condition = bindRowOperand(conditionNode, scope);
  if (condition.expression.type !== 'condition') throw createOperandError(node, example);
  return restrictTerms(expression, { kind: 'where', condition });
}

function bindClosing(node: CallNode, scope: BindingScope): Expression<Term> {
  const example = 'closing(sum([stock]))';
  const [metricNode, extraNode] = node.operands;
  if (!metricNode || extraNode) throw createOperandError(node, example);
  if (!scope.mainDate) throw createFormulaError('formulaNeedsDateField', node);
  const expression = bindNode(metricNode, scope);
  if (hasTargetTerm(expression)) throw createOperandError(node, example);
  const measures = listRowTerms(expression).map(({ operands }) => operands[0] ?? null);
  return restrictTerms(expression, { kind: 'closing', dateField: scope.mainDate, measures });
}

/** A rate's level holds for every group. Any other target is aggregated, and exists only for its own fields. */
export function createTargetExpression(target: MetricTarget, metric: Expression<Term>): Expression<Term> {
  if (!isBudgetTarget(target) && !target.period && !isExtensiveExpression(metric))
    return bindLiteral(target.value);
  return { kind: 'input', type: 'number', input: { name: 'target', target, restrictions: [] } };
}

function bindTarget(node: CallNode, scope: BindingScope): Expression<Term> {
  const [metricNode, extraNode] = node.operands;
  if (metricNode?.kind !== 'field' || extraNode) throw createOperandError(node, 'target([Revenue])');
  const { target } = resolveMetric(metricNode, scope);
  // Blank, so that whatever shows a target keeps working when it is taken away.
  return target ? createTargetExpression(target, bindNode(metricNode, scope)) : bindLiteral(NaN);
}

function fillBlanks({ values, decimalPlaces }: Vector, other: Vector): Vector {
  const filledValues = combineValues(values, other.values, (value, otherValue) =>
    Number.isNaN(value) && !Number.isNaN(otherValue) ? 0 : value,
  );
  return createVector(filledValues, decimalPlaces);
}

/**
 * Between two totals, a blank one counts as 0: sales less refunds is the sales where nothing was refunded.
 * Otherwise the groups of an additive metric would not add up to its total. A blank total also counts as 0
 * beside a target, whereas a blank target stays blank.
 */
function skipBlankTotals(call: Call<Term>): Call<Term> {
  const addsTotals = ['+', '-'].includes(call.name) && call.operands.every(isAdditiveExpression);
  if (call.operands.length !== 2 || !(addsTotals || call.operands.some(hasTargetTerm))) return call;
  const [isLeftTotal, isRightTotal] = call.operands.map(isAdditiveExpression);
  const evaluate = (left: Vector, right: Vector, third: Vector) =>
    call.operation.evaluate(
      isLeftTotal ? fillBlanks(left, right) : left,
      isRightTotal ? fillBlanks(right, left) : right,
      third,
    );
  return { ...call, operation: { ...call.operation, evaluate } };
}

function bindNode(node: SyntaxNode, scope: BindingScope): Expression<Term> {
  if (node.kind === 'literal') return bindLiteral(node.value);
  if (node.kind === 'field') return expandMetric(resolveMetric(node, scope), node, scope, bindNode);
  if (node.name === 'today') return bindToday(node, scope.calendar?.today);
  if (isAggregateName(node.name)) return bindAggregate(node, node.name, scope);
  const bindFunction = METRIC_FUNCTIONS.get(node.name);
  if (bindFunction) return bindFunction(node, scope);
  return skipBlankTotals(bindCall(node, (operand) => bindNode(operand, scope), GROUP_FUNCTION_NAMES));
}

/**
 * Throws a `DomainError` that locates the first mistake. A condition as the whole metric gives 1 or 0.
 * `owner` is the named metric whose formula `text` is.
 */
export function compileMetric(text: string, scope: MetricScope, owner?: NamedMetric): Metric {
  const node = parseFormula(text);
  const { fields, mainDate, metrics, calendar } = scope;
  const expression = bindNode(node, {
    fields,
    mainDate,
    metrics,
    calendar,
    path: owner ? [owner] : [],
    expansions: { count: owner ? 1 : 0 },
  });
  const wholeFormula = { start: 0, end: text.length };
  if (expression.type !== 'number' && expression.type !== 'condition') {
    if (node.kind === 'call') requireNumberFields(node, scope);
    throw createFormulaError('formulaNotNumeric', wholeFormula);
  }
  if (listInputs(expression).length > MAX_TERMS_PER_METRIC) {
    throw createFormulaError('formulaTooManyAggregates', wholeFormula, { limit: MAX_TERMS_PER_METRIC });
  }
  return {
    named: node.kind === 'field' ? resolveMetric(node, scope) : undefined,
    ...createMetric(expression),
  };
}
