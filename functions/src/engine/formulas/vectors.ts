import type { FieldType } from '@core/datasets/fields';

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

/** `values[row & mask]` reads a row of a column and the only value of a constant alike, without a branch. */
export function getIndexMask(values: Float64Array): number {
  return values.length === 1 ? 0 : -1;
}

/** An array for the result of combining `operands`; it is a constant only if all of them are. */
export function allocateResult(...operands: Float64Array[]): Float64Array {
  return new Float64Array(operands.find((values) => values.length !== 1)?.length ?? 1);
}
