import { type Field, findField } from '@core/datasets/fields';
import type { AggregateName } from '@core/queries/aggregations';

import { AGGREGATE_FUNCTIONS, isAggregateName } from '../aggregations/registry';
import { bindFormula, type Formula } from '../formulas/compile-formula';
import {
  bindCall,
  bindLiteral,
  type Call,
  type Expression,
  listInputs,
  mapInputs,
} from '../formulas/expression';
import { combineValues } from '../formulas/kernels';
import { type CallNode, createFormulaError, parseFormula, type SyntaxNode } from '../formulas/syntax';
import { createVector, type Vector } from '../formulas/vectors';
import { createMetric, isAdditiveExpression, type Metric } from './metric';
import type { Restriction, Term } from './terms';

/** What the names in a metric can refer to. */
export interface MetricScope {
  fields: readonly Field[];
  /** The date that `closing` goes by. */
  mainDate: Field | null;
}

const MAX_TERMS_PER_METRIC = 20;

/** The functions that take a metric and give another. */
const METRIC_FUNCTIONS = new Map([
  ['where', bindWhere],
  ['closing', bindClosing],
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

function bindRowOperand(node: SyntaxNode, { fields }: MetricScope): Formula {
  // A lone field may be a widget's measure, whose author has seen no formula.
  if (node.kind === 'field' && !findField(fields, node.name)) {
    throw createFormulaError('fieldNotFound', node, { field: node.name });
  }
  refuseAggregates(node);
  return bindFormula(node, fields);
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

function bindAggregate(node: CallNode, name: AggregateName, scope: MetricScope): Expression<Term> {
  const { signatures, acceptsOperands, example } = AGGREGATE_FUNCTIONS[name];
  const operands = node.operands.map((operand) => bindRowOperand(operand, scope));
  const type = signatures[operands.map(({ expression }) => expression.type).join()];
  if (!type && !signatures.text) requireNumberFields(node, scope);
  if (!type || acceptsOperands?.(...operands) === false) throw createOperandError(node, example);
  return { kind: 'input', type, input: { name, operands, restrictions: [] } };
}

function restrictTerms(expression: Expression<Term>, restriction: Restriction): Expression<Term> {
  return mapInputs(expression, (term) => ({ ...term, restrictions: [restriction, ...term.restrictions] }));
}

function bindWhere(node: CallNode, scope: MetricScope): Expression<Term> {
  const example = 'where(sum([amount]), [region] = "North")';
  const [metricNode, conditionNode, extraNode] = node.operands;
  if (!metricNode || !conditionNode || extraNode) throw createOperandError(node, example);
  const expression = bindNode(metricNode, scope);
  const condition = bindRowOperand(conditionNode, scope);
  if (condition.expression.type !== 'condition') throw createOperandError(node, example);
  return restrictTerms(expression, { kind: 'where', condition });
}

function bindClosing(node: CallNode, scope: MetricScope): Expression<Term> {
  const [metricNode, extraNode] = node.operands;
  if (!metricNode || extraNode) throw createOperandError(node, 'closing(sum([stock]))');
  if (!scope.mainDate) throw createFormulaError('formulaNeedsDateField', node);
  const expression = bindNode(metricNode, scope);
  const measures = listInputs(expression).map(({ operands }) => operands[0] ?? null);
  return restrictTerms(expression, { kind: 'closing', dateField: scope.mainDate, measures });
}

function fillBlanks({ values, decimalPlaces }: Vector, other: Vector): Vector {
  const filledValues = combineValues(values, other.values, (value, otherValue) =>
    Number.isNaN(value) && !Number.isNaN(otherValue) ? 0 : value,
  );
  return createVector(filledValues, decimalPlaces);
}

/**
 * Between two totals, a blank one counts as 0: sales less refunds is the sales where nothing was refunded.
 * Otherwise the groups of an additive metric would not add up to its total.
 */
function skipBlankTotals(call: Call<Term>): Call<Term> {
  if (!['+', '-'].includes(call.name) || !call.operands.every(isAdditiveExpression)) return call;
  const evaluate = (left: Vector, right: Vector, third: Vector) =>
    call.operation.evaluate(fillBlanks(left, right), fillBlanks(right, left), third);
  return { ...call, operation: { ...call.operation, evaluate } };
}

/** A name outside any aggregate. A field has no single value for a group of rows. */
function bindReference(node: SyntaxNode & { name: string }, { fields }: MetricScope): Expression<Term> {
  const reason = findField(fields, node.name) ? 'formulaNeedsAggregate' : 'formulaUnknownField';
  throw createFormulaError(reason, node, { text: `[${node.name}]` });
}

function bindNode(node: SyntaxNode, scope: MetricScope): Expression<Term> {
  if (node.kind === 'literal') return bindLiteral(node.value);
  if (node.kind === 'field') return bindReference(node, scope);
  if (isAggregateName(node.name)) return bindAggregate(node, node.name, scope);
  const bindFunction = METRIC_FUNCTIONS.get(node.name);
  if (bindFunction) return bindFunction(node, scope);
  return skipBlankTotals(bindCall(node, (operand) => bindNode(operand, scope), GROUP_FUNCTION_NAMES));
}

/** Throws a `DomainError` that locates the first mistake. A condition as the whole metric gives 1 or 0. */
export function compileMetric(text: string, scope: MetricScope): Metric {
  const node = parseFormula(text);
  const expression = bindNode(node, scope);
  const wholeFormula = { start: 0, end: text.length };
  if (expression.type !== 'number' && expression.type !== 'condition') {
    if (node.kind === 'call') requireNumberFields(node, scope);
    throw createFormulaError('formulaNotNumeric', wholeFormula);
  }
  if (listInputs(expression).length > MAX_TERMS_PER_METRIC) {
    throw createFormulaError('formulaTooManyAggregates', wholeFormula, { limit: MAX_TERMS_PER_METRIC });
  }
  return createMetric(expression);
}
