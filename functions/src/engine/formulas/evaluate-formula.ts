import { MAX_MAGNITUDE } from '@core/common/limits';
import { FIRST_DAY, LAST_DAY } from '@core/time/calendar';
import { SECONDS_PER_DAY } from '@core/time/date-time';

import { buildDateColumn, buildDateTimeColumn } from '../build-column';
import { BLANK_CODE } from '../dictionary';
import type { Steps } from '../steps';
import { type Column, getColumn, type Table, type TextColumn } from '../table';
import type { Formula } from './compile-formula';
import { evaluateInSteps } from './expression';
import { QUOTIENT_PLACES, removeResidue } from './operations';
import { getIndexMask, toVector, type Vector } from './vectors';

const ROWS_PER_STEP = 16_384;

function areValuesValid(values: Float64Array, min: number, max: number): boolean {
  for (let i = 0; i < values.length; i++) {
    const value = values[i]!;
    if (value < min || value > max || Object.is(value, -0)) return false;
  }
  return true;
}

/** One value per row. Values outside `min` to `max` become blank, and negative zero becomes zero. */
function expandToRows(values: Float64Array, rowCount: number, min: number, max: number): Float64Array {
  if (values.length === rowCount && areValuesValid(values, min, max)) return values;
  const rows = new Float64Array(rowCount);
  const mask = getIndexMask(values);
  for (let i = 0; i < rowCount; i++) {
    const value = values[i & mask]!;
    rows[i] = value >= min && value <= max ? value + 0 : Number.NaN;
  }
  return rows;
}

/** The labels of `vector` may be padded, repeated or unused; those of a column are not. */
function* encodeTexts({ values, labels }: Vector, rowCount: number): Steps<TextColumn> {
  const codesByText = new Map([['', BLANK_CODE]]);
  const codesByIndex = new Int32Array(labels.length).fill(-1);
  const codes = new Uint32Array(rowCount);
  const mask = getIndexMask(values);
  for (let row = 0; row < rowCount; row++) {
    if (row % ROWS_PER_STEP === 0) yield;
    const index = values[row & mask]!;
    if (codesByIndex[index] === -1) {
      const text = labels[index]!.trim().toWellFormed();
      if (!codesByText.has(text)) codesByText.set(text, codesByText.size);
      codesByIndex[index] = codesByText.get(text)!;
    }
    codes[row] = codesByIndex[index] ?? BLANK_CODE;
  }
  return { type: 'text', codes, labels: [...codesByText.keys()] };
}

/** `table` must hold the columns of `formula.inputs`. */
export function* evaluateFormula(formula: Formula, table: Table): Steps<Column> {
  const { rowCount } = table;
  const vector = yield* evaluateInSteps(formula.expression, (field) => toVector(getColumn(table, field)));
  if (formula.type === 'date')
    return buildDateColumn(expandToRows(vector.values, rowCount, FIRST_DAY, LAST_DAY));
  if (formula.type === 'datetime') {
    const lastSecond = (LAST_DAY + 1) * SECONDS_PER_DAY - 1;
    return buildDateTimeColumn(
      expandToRows(vector.values, rowCount, FIRST_DAY * SECONDS_PER_DAY, lastSecond),
    );
  }
  if (formula.type === 'number') {
    const values = expandToRows(removeResidue(vector), rowCount, -MAX_MAGNITUDE, MAX_MAGNITUDE);
    return {
      type: 'number',
      values,
      decimalPlaces: vector.decimalPlaces === Infinity ? QUOTIENT_PLACES : vector.decimalPlaces,
    };
  }
  return yield* encodeTexts(vector, rowCount);
}
