import type { FieldType } from '@core/datasets/fields';

import { BLANK_CODE } from '../dictionary';
import type { Column } from '../table';

/**
 * An intermediate result: one value per row, or a single value for a constant. NaN is the blank. Dates are
 * epoch days, conditions are 1 or 0, and texts are indexes into `labels`.
 */
export interface Vector {
  values: Float64Array;
  decimalPlaces: number;
  labels: readonly string[];
}

export type ValueType = FieldType | 'condition';

export function createVector(values: Float64Array, decimalPlaces = 0): Vector {
  return { values, decimalPlaces, labels: [] };
}

export function toVector(column: Column): Vector {
  if (column.type === 'number') return createVector(column.values, column.decimalPlaces);
  const codes = new Float64Array(column.codes);
  if (column.type === 'text') return { values: codes, decimalPlaces: 0, labels: column.labels };
  for (let i = 0; i < codes.length; i++) codes[i] = codes[i] === BLANK_CODE ? NaN : column.days[codes[i]!]!;
  return createVector(codes);
}

/** `values[row & mask]` reads a row of a column and the only value of a constant alike, without a branch. */
export function getIndexMask(values: Float64Array): number {
  return values.length === 1 ? 0 : -1;
}

/** An array for the result of combining `operands`; it is a constant only if all of them are. */
export function allocateResult(...operands: Float64Array[]): Float64Array {
  return new Float64Array(operands.find((values) => values.length !== 1)?.length ?? 1);
}
