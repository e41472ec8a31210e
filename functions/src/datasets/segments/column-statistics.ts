import { extent, sum } from 'd3-array';
import { z } from 'zod';

import { memoizeOn } from '../../engine/memoize';
import { type Column, getColumnType, getRowCount } from '../../engine/table';
import { estimateBytes } from '../../memory/estimate-bytes';
import { createValueReader, getDictionarySize } from './column-values';
import { RowIndex } from './row-index';

const MAX_BOUND_LENGTH = 64;

const boundSchema = z.union([z.string(), z.number(), z.null()]);

export const columnStatisticsSchema = z.object({
  blankCount: z.int(),
  /** Without the blank. */
  distinctCount: z.int(),
  /** A number, an epoch day, or `toTextBound` of a text. Null if every cell is blank. */
  min: boundSchema,
  max: boundSchema,
  /** 0 unless the column holds numbers. */
  decimalPlaces: z.int(),
  /** The approximate memory that the column takes once it is loaded. */
  decodedBytes: z.int(),
  /** The characters of all cells together. 0 unless the column holds text. */
  textLength: z.int().default(0),
});
export type ColumnStatistics = z.infer<typeof columnStatisticsSchema>;

/** A short, well-formed text such that `a <= b` implies `toTextBound(a) <= toTextBound(b)`. */
function toTextBound(label: string): string {
  return label.slice(0, MAX_BOUND_LENGTH).replace(/[\uD800-\uFFFF].*/s, '\uFFFD');
}

function findBounds(column: Column): readonly (string | number | undefined)[] {
  switch (column.type) {
    case 'text':
      return extent(column.labels.slice(1)).map((label) => label && toTextBound(label));
    case 'date':
      return extent(column.days.subarray(1));
    case 'number':
      return extent(column.values);
  }
}

function countDistinctValues(column: Column, blankCount: number): number {
  if (column.type === 'number' || getColumnType(column) === 'datetime') {
    return new RowIndex([column]).distinctCount - Math.sign(blankCount);
  }
  return getDictionarySize(column) - 1;
}

function scanColumn(column: Column): ColumnStatistics {
  const readValue = createValueReader(column);
  let blankCount = 0;
  for (let row = getRowCount(column) - 1; row >= 0; row--) if (readValue(row) === null) blankCount++;
  const [min = null, max = null] = findBounds(column);
  return {
    blankCount,
    distinctCount: countDistinctValues(column, blankCount),
    min,
    max,
    decimalPlaces: column.type === 'number' ? column.decimalPlaces : 0,
    decodedBytes: estimateBytes(column),
    textLength: column.type === 'text' ? sum(column.codes, (code) => column.labels[code]!.length) : 0,
  };
}

/** Memoised, since planning a load asks several times about each incoming column. */
export function computeStatistics(column: Column): ColumnStatistics {
  return memoizeOn(column, 'statistics', () => scanColumn(column));
}

export type ValueBounds = Pick<ColumnStatistics, 'min' | 'max' | 'blankCount'>;

/** False means that two columns have no value in common, counting the blank as a value. */
export function mayShareValues(left: ValueBounds, right: ValueBounds): boolean {
  if (left.blankCount > 0 && right.blankCount > 0) return true;
  if (left.min === null || left.max === null || right.min === null || right.max === null) return false;
  return left.min <= right.max && right.min <= left.max;
}
