import { extent, sum } from 'd3-array';
import { z } from 'zod';

import { getDictionarySize } from '../../engine/dictionary';
import { memoizeOn } from '../../engine/memoize';
import { computeNumberStatistics } from '../../engine/number-statistics';
import type { Column, DateColumn, TextColumn } from '../../engine/table';
import { estimateBytes } from '../../memory/estimate-bytes';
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

function scanDictionaryColumn(column: TextColumn | DateColumn): Omit<ColumnStatistics, 'decodedBytes'> {
  const { codes } = column;
  const rowCounts = new Int32Array(getDictionarySize(column));
  for (let row = 0; row < codes.length; row++) rowCounts[codes[row]!]!++;
  const blankCount = rowCounts[0]!;
  const counts = { blankCount, distinctCount: rowCounts.length - 1, decimalPlaces: 0 };
  if (column.type === 'text') {
    const [min = null, max = null] = extent(column.labels.slice(1)).map(
      (label) => label && toTextBound(label),
    );
    const textLength = sum(column.labels, (label, code) => label.length * rowCounts[code]!);
    return { ...counts, min, max, textLength };
  }
  const [min = null, max = null] = extent(column.days.subarray(1));
  const distinctCount = column.seconds
    ? new RowIndex([column]).distinctCount - Math.sign(blankCount)
    : counts.distinctCount;
  return { ...counts, distinctCount, min, max, textLength: 0 };
}

function scanColumn(column: Column): ColumnStatistics {
  const decodedBytes = estimateBytes(column);
  return column.type === 'number'
    ? { decodedBytes, textLength: 0, ...computeNumberStatistics(column) }
    : { decodedBytes, ...scanDictionaryColumn(column) };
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
