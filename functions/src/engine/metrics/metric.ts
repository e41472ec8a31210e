import type { Field } from '@core/datasets/fields';
import type { ValueFormat } from '@core/datasets/value-format';
import { describeNamedMetric, type MetricDescription, type NamedMetric } from '@core/metrics/metrics';
import { type AggregateName, AGGREGATION_TRAITS } from '@core/queries/aggregations';
import type { ResultMetric } from '@core/queries/crosstab';

import { AGGREGATE_FUNCTIONS } from '../aggregations/registry';
import type { Formula } from '../formulas/compile-formula';
import { evaluateExpression, type Expression, listInputs } from '../formulas/expression';
import { createVector } from '../formulas/vectors';
import type { Table } from '../table';
import { getOwnTable } from '../targets/extended-table';
import { getMeasurePlaces, getTermPlaces, listTermFields, type RowTerm, type Term } from './terms';

/** A formula with one number per group of rows. */
export interface Metric {
  expression: Expression<Term>;
  /** The fields that the metric reads, possibly repeated. */
  inputs: Field[];
  /** Whether the values of disjoint groups add up to the value of their union. */
  isAdditive: boolean;
  /** Set if the formula is nothing but a reference to this metric. */
  named?: NamedMetric;
}

const NO_VALUES = new Float64Array(0);

function isConstant(expression: Expression<Term>): boolean {
  return listInputs(expression).length === 0;
}

/** The terms that read the dataset's own rows, from left to right. */
export function listRowTerms(expression: Expression<Term>): RowTerm[] {
  return listInputs(expression).filter((term) => term.name !== 'target');
}

export function hasTargetTerm(expression: Expression<Term>): boolean {
  return listInputs(expression).some(({ name }) => name === 'target');
}

/** By default a target is not additive: groups may have none although their total has one. */
export function isAdditiveTerm(term: Term): boolean {
  if (term.name === 'target') return term.isAdditive ?? false;
  return AGGREGATION_TRAITS[term.name].isAdditive && term.restrictions.every(({ kind }) => kind === 'where');
}

/** Sums and counts are additive, and so are their sums, differences and constant multiples. */
export function isAdditiveExpression(expression: Expression<Term>): boolean {
  if (expression.kind === 'literal') return false;
  if (expression.kind === 'input') return isAdditiveTerm(expression.input);
  const [left, right] = expression.operands;
  if (!left || !right) return false;
  const isLeftAdditive = isAdditiveExpression(left);
  const isRightAdditive = isAdditiveExpression(right);
  switch (expression.name) {
    case '+':
    case '-':
      // The parser reads −x as 0 − x.
      return isRightAdditive && (isLeftAdditive || (left.kind === 'literal' && left.value === 0));
    case '*':
      return (isLeftAdditive && isConstant(right)) || (isRightAdditive && isConstant(left));
    case '/':
      return isLeftAdditive && isConstant(right);
    default:
      return false;
  }
}

/** Whether it grows with its group. A distinct count or a closing balance does, although it does not add up. */
export function isExtensiveExpression(expression: Expression<Term>): boolean {
  const name = expression.kind === 'input' ? expression.input.name : null;
  return isAdditiveExpression(expression) || name === 'distinct' || name === 'sum' || name === 'count';
}

export function createMetric(expression: Expression<Term>): Metric {
  return {
    expression,
    inputs: listInputs(expression).flatMap(listTermFields),
    isAdditive: isAdditiveExpression(expression),
  };
}

function listQuotientOperands(expression: Expression<Term>): Expression<Term>[] {
  if (expression.kind === 'literal') return [];
  if (expression.kind === 'call') return expression.name === '/' ? expression.operands : [];
  const term = expression.input;
  if (term.name === 'target') return [];
  const toExpression = ([name, measure]: [AggregateName, Formula]) => ({
    ...expression,
    input: { ...term, name, operands: [measure] },
  });
  return AGGREGATE_FUNCTIONS[term.name].toQuotient?.(...term.operands).map(toExpression) ?? [];
}

/** The two additive metrics whose quotient is `metric`, or null if there are none. */
export function getQuotientParts({ expression }: Metric): [Metric, Metric] | null {
  const [dividend, divisor] = listQuotientOperands(expression).map(createMetric);
  return dividend?.isAdditive && divisor?.isAdditive ? [dividend, divisor] : null;
}

/** The most decimal places that the metric's values can have. Infinite for an average or any other quotient. */
export function getExactPlaces(table: Table, { expression }: Metric): number {
  const getPlaces = (term: Term) =>
    term.name === 'target' ? Infinity : getTermPlaces(getOwnTable(table), term);
  if (expression.kind === 'input') return getPlaces(expression.input);
  return evaluateExpression(expression, (term) => createVector(NO_VALUES, getPlaces(term))).decimalPlaces;
}

/** The decimal places to report: the exact ones, or else those of the metric's first measure. */
export function getDecimalPlaces(table: Table, metric: Metric): number {
  const exactPlaces = getExactPlaces(table, metric);
  if (Number.isFinite(exactPlaces)) return exactPlaces;
  const [term] = listRowTerms(metric.expression);
  return term ? getMeasurePlaces(getOwnTable(table), term) : 0;
}

/** The format of the field that the metric aggregates, if its values have that field's unit. */
function getMeasureFormat({ expression }: Metric): ValueFormat | undefined {
  const term = expression.kind === 'input' ? expression.input : null;
  if (!term || term.name === 'target' || !AGGREGATION_TRAITS[term.name].keepsUnit) return undefined;
  const measure = term.operands[0]?.expression;
  return measure?.kind === 'input' ? measure.input.format : undefined;
}

export function describeMetric(metric: Metric): MetricDescription {
  const { named, isAdditive } = metric;
  const format = getMeasureFormat(metric);
  const description = named ? describeNamedMetric(named) : { name: null, goodDirection: 'up' as const };
  return { ...(format && { format }), ...description, isAdditive };
}

export function describeResultMetric(table: Table, metric: Metric): ResultMetric {
  const exactDecimals = getExactPlaces(table, metric);
  return {
    ...describeMetric(metric),
    ...(Number.isFinite(exactDecimals) && { exactDecimals }),
    ...(isExtensiveExpression(metric.expression) && { isExtensive: true }),
  };
}
