import type { CellValue } from '@core/datasets/fields';
import { formatIsoDate } from '@core/time/calendar';
import { formatIsoDateTime } from '@core/time/date-time';
import { assertNever } from '@server/engine/assert-never';
import { bisectLeft, bisectRight } from 'd3-array';

import { listAllRows } from './kernels/filter-rows';
import { rankNumbers } from './kernels/rank-numbers';
import { memoizeByColumn } from './memoize';
import { allocateUint32 } from './pooled-arrays';
import { EMPTY_RANGE, type Range } from './ranges';
import type { Column, DateColumn, Grouping, NumberColumn, TextColumn } from './table';
import { readTime } from './time-columns';

export const BLANK_CODE = 0;
export const FIRST_VALUE_CODE = 1;

/** The number of codes, including `BLANK_CODE`. */
export function getDictionarySize(column: TextColumn | DateColumn): number {
  return column.type === 'text' ? column.labels.length : column.days.length;
}

const encodeNumbers = memoizeByColumn(({ values }: NumberColumn) => rankNumbers(values));

const groupByCode = memoizeByColumn((column: TextColumn | DateColumn): Grouping => ({
  codes: new Uint32Array(column.codes),
  groupCount: getDictionarySize(column),
}));

export const getCodesByLabel = memoizeByColumn(
  ({ labels }: TextColumn) => new Map(labels.map((label, code) => [label, code])),
);

/** Epoch days or numbers by code, ascending from `FIRST_VALUE_CODE`. */
export function getSortedValues(column: DateColumn | NumberColumn): Int32Array | Float64Array {
  return column.type === 'date' ? column.days : encodeNumbers(column).sortedValues;
}

/** Groups rows by the distinct values of `column`. The group `BLANK_CODE` holds the blanks. */
export function groupByValue(column: Column): Grouping {
  const { codes, groupCount }: Grouping =
    column.type === 'number' ? encodeNumbers(column) : groupByCode(column);
  return { codes, groupCount, columns: [column] };
}

/** The value of one group of `groupByValue(column)`. */
export function decodeValue(column: Column, code: number): CellValue {
  if (code === BLANK_CODE) return null;
  switch (column.type) {
    case 'text':
      return column.labels[code]!;
    case 'date':
      return formatIsoDate(column.days[code]!);
    case 'number': {
      const value = getSortedValues(column)[code]!;
      return column.isTime ? formatIsoDateTime(value) : value;
    }
    default:
      return assertNever(column);
  }
}

/** A group's label in a result: its value as text, or null for the blanks. */
export function decodeLabel(column: Column, code: number): string | null {
  return decodeValue(column, code)?.toString() ?? null;
}

export function readCell(column: Column, row: number): CellValue {
  if (column.type === 'date' && column.seconds && column.codes[row] !== BLANK_CODE) {
    return formatIsoDateTime(readTime(column, row));
  }
  if (column.type !== 'number') return decodeValue(column, column.codes[row]!);
  const value = column.values[row]!;
  return Number.isNaN(value) ? null : value;
}

/** The codes of the values within `range`: the first, and the one after the last. */
export function findCodeRange(column: DateColumn | NumberColumn, { from, to }: Range): [number, number] {
  const values = getSortedValues(column);
  return [bisectLeft(values, from, FIRST_VALUE_CODE), bisectRight(values, to, FIRST_VALUE_CODE)];
}

/**
 * Merges the groups of `groupByValue(column)` into one group for each of the disjoint, ascending `ranges`.
 * A null range stays empty. One more group, the last, takes all other values and the blanks.
 */
export function groupCodesByRange(
  column: DateColumn | NumberColumn,
  ranges: readonly (Range | null)[],
): Grouping {
  const values = getSortedValues(column);
  const codes = allocateUint32(values.length).fill(ranges.length);
  for (let index = 0, code = FIRST_VALUE_CODE; index < ranges.length; index++) {
    const { from, to } = ranges[index] ?? EMPTY_RANGE;
    for (; code < values.length && values[code]! <= to; code++)
      if (values[code]! >= from) codes[code] = index;
  }
  return { codes, groupCount: ranges.length + 1 };
}

let zeroCodes = new Uint32Array(0);

/** Puts `length` rows or groups into a single group, with a view of one shared array as its codes. */
export function groupAll(length: number): Grouping {
  if (zeroCodes.length < length) zeroCodes = new Uint32Array(length);
  return { codes: zeroCodes.subarray(0, length), groupCount: 1 };
}

/** Leaves each of `length` groups on its own. */
export function groupSeparately(length: number): Grouping {
  return { codes: new Uint32Array(listAllRows(length)), groupCount: length };
}
