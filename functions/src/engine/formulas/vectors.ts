import type { FieldType } from '@core/datasets/fields';

import { BLANK_CODE } from '../dictionary';
import type { Steps } from '../steps';
import type { Column, Grouping } from '../table';
import { getTimeColumn } from '../time-columns';

/**
 * An intermediate result: one value per row, or a single value for a constant. NaN is the blank. Dates are
 * epoch days, times are epoch seconds, conditions are 1 or 0, and texts are indexes into `labels`.
 */
export interface Vector {
  values: Float64Array;
  decimalPlaces: number;
  labels: readonly string[];
}

export type ValueType = FieldType | 'condition';

/** An operator or function, for some types of operands. */
export interface Operation {
  /** The result type by comma-joined operand types. */
  signatures: Partial<Record<string, ValueType>>;
  /** Shown when no signature fits. */
  example: string;
  evaluate: (first: Vector, second: Vector, third: Vector) => Vector | Steps<Vector>;
}

export function createVector(values: Float64Array, decimalPlaces = 0): Vector {
  return { values, decimalPlaces, labels: [] };
}

export function toVector(column: Column): Vector {
  if (column.type === 'number') return createVector(column.values, column.decimalPlaces);
  if (column.type === 'date' && column.seconds) return createVector(getTimeColumn(column).values);
  const codes = new Float64Array(column.codes);
  if (column.type === 'text') return { values: codes, decimalPlaces: 0, labels: column.labels };
  for (let i = 0; i < codes.length; i++)
    codes[i] = codes[i] === BLANK_CODE ? Number.NaN : column.days[codes[i]!]!;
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

/** Groups the rows of `vector` by their entry in `values`. Equal texts may have several entries. */
export function groupEntries({ values, labels }: Vector): Grouping {
  const codes = new Uint32Array(values.length);
  if (labels.length > 0) {
    for (let row = 0; row < codes.length; row++)
      codes[row] = Number.isNaN(values[row]) ? labels.length : values[row]!;
    return { codes, groupCount: labels.length + 1 };
  }
  const codesByValue = new Map<number, number>();
  for (let row = 0; row < codes.length; row++) {
    const code = codesByValue.get(values[row]!) ?? codesByValue.size;
    if (code === codesByValue.size) codesByValue.set(values[row]!, code);
    codes[row] = code;
  }
  return { codes, groupCount: codesByValue.size };
}
