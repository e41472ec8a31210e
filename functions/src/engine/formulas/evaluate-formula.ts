import { FIRST_DAY, LAST_DAY } from '@core/time/calendar';
import { MAX_MAGNITUDE } from '@core/common/limits';

import { buildDateColumn, buildNumberColumn, buildTextColumn } from '../build-column';
import { BLANK_CODE } from '../dictionary';
import { type Column, getColumn, type Table } from '../table';
import type { Expression, Formula } from './compile-formula';
import { QUOTIENT_PLACES, removeResidue } from './operations';
import { createVector, getIndexMask, type Vector } from './vectors';

function toVector(column: Column): Vector {
  if (column.type === 'number') return createVector(column.values, column.decimalPlaces);
  const codes = new Float64Array(column.codes);
  if (column.type === 'text') return { values: codes, decimalPlaces: 0, labels: column.labels };
  for (let i = 0; i < codes.length; i++) codes[i] = codes[i] === BLANK_CODE ? NaN : column.days[codes[i]!]!;
  return createVector(codes);
}

function evaluateExpression(expression: Expression, table: Table): Vector {
  if (expression.kind === 'field') return toVector(getColumn(table, expression.field));
  if (expression.kind === 'literal') {
    const { value } = expression;
    return toVector(
      typeof value === 'number'
        ? buildNumberColumn([value])
        : buildTextColumn([value.trim().normalize('NFC')]),
    );
  }
  // The operation's signature has fixed the number of operands.
  const operands = expression.operands.map((operand) => evaluateExpression(operand, table)) as [
    Vector,
    Vector,
    Vector,
  ];
  const result = expression.operation.evaluate(...operands);
  return expression.type === 'date' && result.decimalPlaces > 0
    ? createVector(removeResidue(result).map(Math.floor))
    : result;
}

/** One value per row. Values outside `min` to `max` become blank, and negative zero becomes zero. */
function expandToRows(values: Float64Array, rowCount: number, min: number, max: number): Float64Array {
  const rows = new Float64Array(rowCount);
  const mask = getIndexMask(values);
  for (let i = 0; i < rowCount; i++) {
    const value = values[i & mask]!;
    rows[i] = value >= min && value <= max ? value + 0 : NaN;
  }
  return rows;
}

/** `table` must hold the columns of `formula.inputs`. */
export function evaluateFormula(formula: Formula, table: Table): Column {
  const { rowCount } = table;
  const vector = evaluateExpression(formula.expression, table);
  if (formula.type === 'date')
    return buildDateColumn([...expandToRows(vector.values, rowCount, FIRST_DAY, LAST_DAY)]);
  if (formula.type === 'number') {
    const values = expandToRows(removeResidue(vector), rowCount, -MAX_MAGNITUDE, MAX_MAGNITUDE);
    return {
      type: 'number',
      values,
      decimalPlaces: vector.decimalPlaces === Infinity ? QUOTIENT_PLACES : vector.decimalPlaces,
    };
  }
  // The branches of an `if` can repeat a label, so the labels are encoded anew.
  const dictionary = buildTextColumn(vector.labels);
  const codes = new Uint32Array(rowCount);
  const mask = getIndexMask(vector.values);
  for (let i = 0; i < rowCount; i++) codes[i] = dictionary.codes[vector.values[i & mask]!]!;
  return { ...dictionary, codes };
}
