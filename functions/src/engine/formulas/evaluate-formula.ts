import { FIRST_DAY, LAST_DAY } from '@core/time/calendar';
import { MAX_MAGNITUDE } from '@core/common/limits';

import { buildDateColumn, buildTextColumn } from '../build-column';
import { type Column, getColumn, type Table } from '../table';
import type { Formula } from './compile-formula';
import { evaluateExpression } from './expression';
import { QUOTIENT_PLACES, removeResidue } from './operations';
import { getIndexMask, toVector } from './vectors';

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
  const vector = evaluateExpression(formula.expression, (field) => toVector(getColumn(table, field)));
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
