import type { Field } from '@core/datasets/fields';

import { getOrEncode } from '../memoize';
import { type Column, getColumn, type NumberColumn, type Table } from '../table';
import type { Formula } from './compile-formula';
import { evaluateFormula } from './evaluate-formula';
import type { Expression } from './expression';

function getExpressionKey(expression: Expression<Field>): string {
  if (expression.kind === 'literal') return JSON.stringify([expression.type, expression.value]);
  if (expression.kind === 'input') return JSON.stringify(expression.input.name);
  return `${expression.name}(${expression.operands.map(getExpressionKey).join()})`;
}

/**
 * Evaluates `formula` once for each version of its input columns. Scans are shared by a column's identity, so
 * `fieldName` keeps apart the columns of calculated fields that have equal formulas.
 */
export function calculateColumn(table: Table, formula: Formula, fieldName = ''): Column {
  const key =
    JSON.stringify([fieldName, formula.type, table.rowCount]) + getExpressionKey(formula.expression);
  const inputs = formula.inputs.map((field) => getColumn(table, field));
  return getOrEncode(key, inputs, () => evaluateFormula(formula, table));
}

/** The values of `formula`: a field's own column, or a calculated one. */
export function getFormulaColumn(table: Table, formula: Formula): Column {
  const { expression } = formula;
  return expression.kind === 'input' ? getColumn(table, expression.input) : calculateColumn(table, formula);
}

/** As `getFormulaColumn`, with dates as epoch days. `formula` must not give text. */
export function getNumberColumn(table: Table, formula: Formula): NumberColumn {
  const column =
    formula.type === 'date'
      ? calculateColumn(table, { ...formula, type: 'number' })
      : getFormulaColumn(table, formula);
  if (column.type !== 'number')
    throw new Error(`Expected a number or date formula, but its type is ${formula.type}`);
  return column;
}
