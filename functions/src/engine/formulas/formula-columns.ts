import type { Field } from '@core/datasets/fields';

import { recordDerivation } from '../lineage';
import { assignEncoding, type EncodingOwner, getOrEncodeInSteps, memoizeByColumn } from '../memoize';
import { runSteps, type Steps } from '../steps';
import { type Column, type DateColumn, getColumn, type NumberColumn, type Table } from '../table';
import type { Formula } from './compile-formula';
import { evaluateFormula } from './evaluate-formula';
import type { Expression } from './expression';
import { toVector } from './vectors';
import { WINDOW_FUNCTIONS } from './window-functions';

function getExpressionKey(expression: Expression<Field>): string {
  if (expression.kind === 'literal') return JSON.stringify([expression.type, expression.value]);
  if (expression.kind === 'input') return JSON.stringify(expression.input.name);
  return `${expression.name}(${expression.operands.map(getExpressionKey).join()})`;
}

function hasWindowCall(expression: Expression<Field>): boolean {
  return (
    expression.kind === 'call' &&
    (WINDOW_FUNCTIONS.has(expression.name) || expression.operands.some(hasWindowCall))
  );
}

function* createColumn(table: Table, formula: Formula, inputs: readonly Column[]): Steps<Column> {
  const column = yield* evaluateFormula(formula, table);
  if (hasWindowCall(formula.expression)) return column;
  // Results are rounded to the decimal places of whole columns, which a load may change.
  const places = [column, ...inputs].map((each) => (each.type === 'number' ? each.decimalPlaces : null));
  return recordDerivation(
    column,
    JSON.stringify([formula.type, places]) + getExpressionKey(formula.expression),
    inputs,
  );
}

/**
 * Evaluates `formula` once for each version of its input columns. `field` is the calculated field whose formula it
 * is: scans are shared by a column's identity, so fields with equal formulas get separate columns.
 */
export function calculateColumn(table: Table, formula: Formula, field?: EncodingOwner): Steps<Column> {
  const key =
    JSON.stringify([field?.id, formula.type, table.rowCount]) + getExpressionKey(formula.expression);
  const inputs = formula.inputs.map((input) => getColumn(table, input));
  if (field) assignEncoding(key, inputs, field);
  return getOrEncodeInSteps(key, inputs, () => createColumn(table, formula, inputs));
}

/** The values of `formula`: a field's own column, or a calculated one. */
export function getFormulaColumn(table: Table, formula: Formula): Column {
  const { expression } = formula;
  return expression.kind === 'input'
    ? getColumn(table, expression.input)
    : runSteps(calculateColumn(table, formula));
}

const convertDates = memoizeByColumn((column: DateColumn): NumberColumn => ({
  type: 'number',
  values: toVector(column).values,
  decimalPlaces: 0,
}));

/** As `getFormulaColumn`, with dates as epoch days and times as epoch seconds. `formula` must not give text. */
export function getNumberColumn(table: Table, formula: Formula): NumberColumn {
  const column = getFormulaColumn(table, formula);
  if (column.type === 'text') throw new Error('Expected a number or date formula, but its type is text');
  return column.type === 'date' ? convertDates(column) : column;
}
