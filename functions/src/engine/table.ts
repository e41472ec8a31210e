import type { Field } from '@core/fields';

/** One dictionary index per row. Index 0 is the blank. */
export type Codes = Uint8Array | Uint16Array | Uint32Array;

export interface TextColumn {
  type: 'text';
  codes: Codes;
  /** By code. `labels[0]` is the empty string; the rest are distinct, in order of first occurrence. */
  labels: string[];
}

export interface DateColumn {
  type: 'date';
  codes: Codes;
  /** Epoch days by code. `days[0]` is unused; the rest are distinct and ascending. */
  days: Int32Array;
}

export interface NumberColumn {
  type: 'number';
  /** NaN is the blank. */
  values: Float64Array;
  /** The most decimal places of any value; sums are rounded to them. */
  decimalPlaces: number;
}

/** Immutable, so derived data may be memoised on a column's identity. */
export type Column = TextColumn | DateColumn | NumberColumn;

/** One version of a dataset, with only the columns that a query needs. */
export interface Table {
  rowCount: number;
  fields: readonly Field[];
  /** By the field's exact name. */
  columns: ReadonlyMap<string, Column>;
}
