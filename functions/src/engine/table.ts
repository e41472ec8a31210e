import { type Field, type FieldType, findField, getBaseType } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';

import type { TableExtension } from './targets/extended-table';

/** One dictionary index per row. Index 0 is the blank. */
export type Codes = Uint8Array | Uint16Array | Uint32Array;

export interface TextColumn {
  type: 'text';
  codes: Codes;
  /** By code. `labels[0]` is the empty string; the rest are those of the rows, in order of first occurrence. */
  labels: string[];
  /** The field's own order of values. It may list values that `labels` lacks. */
  valueOrder?: readonly string[];
}

export interface DateColumn {
  type: 'date';
  codes: Codes;
  /** Epoch days by code. `days[0]` is unused; the rest are those of the rows, ascending. */
  days: Int32Array;
  /** Of a `datetime` field: by row, the seconds since midnight. 0 for a blank. */
  seconds?: Int32Array;
}

export interface NumberColumn {
  type: 'number';
  /** NaN is the blank. */
  values: Float64Array;
  /** The most decimal places of any value; sums are rounded to them. */
  decimalPlaces: number;
  /** The values are epoch seconds, and their groups are labelled as times. Never stored. */
  isTime?: true;
}

/** Immutable, so derived data may be memoised on a column's identity. */
export type Column = TextColumn | DateColumn | NumberColumn;

/** One version of a dataset, with only the columns that a query needs. */
export interface Table {
  rowCount: number;
  fields: readonly Field[];
  /** By the field's exact name. */
  columns: ReadonlyMap<string, Column>;
  /** Set if the rows of budgets follow the dataset's own. */
  extension?: TableExtension;
}

/** Assigns each row, or each group of a finer grouping, to a group below `groupCount`. */
export interface Grouping {
  /** Always one array type, so that the kernels are compiled for it alone. */
  codes: Uint32Array;
  groupCount: number;
  /**
   * Set if two rows share a group exactly when these columns are equal in them, so that a pre-aggregate can serve it.
   * Omit it from a grouping that is cached, which would otherwise keep the columns alive.
   */
  columns?: readonly Column[];
}

type ColumnOf<Type extends FieldType> = Type extends 'datetime'
  ? DateColumn
  : Extract<Column, { type: Type }>;

export function getColumn<Type extends FieldType>(
  table: Table,
  field: { name: string; type: Type },
): ColumnOf<Type> {
  const column = table.columns.get(field.name);
  if (column?.type !== getBaseType(field.type))
    throw new Error(`The table has no ${field.type} column "${field.name}"`);
  return column as ColumnOf<Type>;
}

/** The type of the dataset field that holds `column`. */
export function getColumnType(column: Column): FieldType {
  return column.type === 'date' && column.seconds ? 'datetime' : column.type;
}

export function getRowCount(column: Column): number {
  return column.type === 'number' ? column.values.length : column.codes.length;
}

export function hasType<Type extends FieldType>(field: Field, type: Type): field is Field & { type: Type } {
  return field.type === type;
}

export function requireField(fields: readonly Field[], fieldName: string): Field {
  const field = findField(fields, fieldName);
  if (!field) throw new DomainError('fieldNotFound', { field: fieldName });
  return field;
}
