import type { CountedValue } from '@core/api/fields';

import { decodeValue, groupByValue } from './dictionary';
import { accumulateRowCounts } from './kernels/accumulate';
import { listAllRows } from './kernels/filter-rows';
import { sortRange } from './kernels/sort-range';
import { type Column, getRowCount } from './table';

/** By code of `groupByValue(column)`: how many of `rows` have that value. */
export function countRowsByValue(column: Column, rows = listAllRows(getRowCount(column))): Int32Array {
  return accumulateRowCounts(rows, groupByValue(column));
}

/** The values of up to `limit` of `codes`, the most frequent first. */
export function listFrequentValues(
  column: Column,
  rowCounts: Int32Array,
  codes: ArrayLike<number>,
  limit: number,
): CountedValue[] {
  const compare = (left: number, right: number) => rowCounts[right]! - rowCounts[left]! || left - right;
  return Array.from(sortRange(Int32Array.from(codes), compare, 0, limit), (code) => ({
    value: decodeValue(column, code),
    rowCount: rowCounts[code]!,
  }));
}
