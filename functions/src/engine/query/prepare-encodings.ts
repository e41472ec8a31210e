import { groupByValue } from '../dictionary';
import { calculateColumn, getFormulaColumn } from '../formulas/formula-columns';
import { sortLabelCodesInSteps } from '../label-order';
import { findLabelsContaining } from '../label-search';
import { listRowTerms } from '../metrics/metric';
import type { RowTerm } from '../metrics/terms';
import type { Predicate } from '../predicates';
import type { Steps } from '../steps';
import { type Column, getColumn, hasType, type Table } from '../table';
import { getOwnTable } from '../targets/extended-table';
import type { ShapePlan } from './plan';

/** These sort their measure's values. */
const HOLISTIC_AGGREGATES: readonly RowTerm['name'][] = ['median', 'percentile', 'distinct'];

function* prepareTerm(table: Table, { name, operands, restrictions }: RowTerm): Steps<void> {
  const conditions = restrictions.filter((restriction) => restriction.kind === 'where');
  for (const formula of [...operands, ...conditions.map(({ condition }) => condition)]) {
    if (formula.expression.kind === 'call') yield* calculateColumn(table, formula);
  }
  if (operands[0] && HOLISTIC_AGGREGATES.includes(name)) {
    groupByValue(getFormulaColumn(table, operands[0]));
    yield;
  }
}

/** Builds the slow encodings that a plan reads in steps, so that its `compute` finds them in the cache. */
export function* prepareEncodings(
  table: Table,
  { metrics = [], sortedFields = [] }: ShapePlan<unknown>,
): Steps<void> {
  for (const { expression } of metrics)
    for (const term of listRowTerms(expression)) yield* prepareTerm(getOwnTable(table), term);
  for (const field of sortedFields)
    if (hasType(field, 'text')) yield* sortLabelCodesInSteps(getColumn(table, field));
}

/** As `prepareEncodings`, for the searches of a `contains` filter on `column`. */
export function* prepareFilter(column: Column, { op, values }: Predicate): Steps<void> {
  if (op !== 'contains' || column.type !== 'text') return;
  for (const text of values) yield* findLabelsContaining(column, String(text));
}
