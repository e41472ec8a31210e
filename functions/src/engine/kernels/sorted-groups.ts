// Kernels for a sorted grouping, in which each group is one slice of the ascending `rows`.
// They read no codes and accumulate in registers.
import type { Extremes } from './accumulate';

/** The index of the first of the ascending `rows`, from `start` on, that is at least `row`. */
export function findRowIndex(rows: Int32Array, row: number, start = 0): number {
  if (start === rows.length || rows[start]! >= row) return start;
  // Rows are distinct, which bounds the search. If none is filtered out, the bound is the answer.
  let high = Math.min(rows.length, start + row - rows[start]!);
  if (rows[high - 1]! < row) return high;
  for (let low = start; low < high;) {
    const middle = (low + high) >> 1;
    if (rows[middle]! < row) low = middle + 1;
    else high = middle;
  }
  return high;
}

/** The number of `rows` in each group. */
export function countSortedGroups(rows: Int32Array, groupEnds: Int32Array): Int32Array {
  const rowCounts = new Int32Array(groupEnds.length);
  for (let group = 0, start = 0; group < rowCounts.length; group++) {
    const end = findRowIndex(rows, groupEnds[group]!, start);
    rowCounts[group] = end - start;
    start = end;
  }
  return rowCounts;
}

function sumSlice(values: Int32Array, start: number, end: number): number {
  let sum = 0;
  let row = start;
  for (; row < end - 3; row += 4) {
    sum += values[row]! + values[row + 1]! + values[row + 2]! + values[row + 3]!;
  }
  for (; row < end; row++) sum += values[row]!;
  return sum;
}

function sumRows(values: Int32Array, rows: Int32Array, start: number, end: number): number {
  let sum = 0;
  let i = start;
  for (; i < end - 3; i += 4) {
    sum += values[rows[i]!]! + values[rows[i + 1]!]! + values[rows[i + 2]!]! + values[rows[i + 3]!]!;
  }
  for (; i < end; i++) sum += values[rows[i]!]!;
  return sum;
}

export function sumSortedGroups(rows: Int32Array, rowCounts: Int32Array, values: Int32Array): Float64Array {
  const sums = new Float64Array(rowCounts.length);
  for (let group = 0, start = 0; group < sums.length; group++) {
    const end = start + rowCounts[group]!;
    if (start === end) continue;
    const firstRow = rows[start]!;
    const endRow = rows[end - 1]! + 1;
    const isContiguous = endRow - firstRow === end - start;
    sums[group] = isContiguous ? sumSlice(values, firstRow, endRow) : sumRows(values, rows, start, end);
    start = end;
  }
  return sums;
}

function isOutside(value: number, min: number, max: number): boolean {
  return value < min || value > max;
}

/** NaN is skipped. A group without values gets infinite extremes. */
export function findSortedGroupExtremes(
  rows: Int32Array,
  rowCounts: Int32Array,
  values: Float64Array,
): Extremes {
  const minimums = new Float64Array(rowCounts.length);
  const maximums = new Float64Array(rowCounts.length);
  for (let group = 0, i = 0; group < rowCounts.length; group++) {
    let min = Infinity;
    let max = -Infinity;
    for (const end = i + rowCounts[group]!; i < end; i++) {
      // Few rows set a new extreme, so the others are skipped four at a time.
      while (
        i < end - 4 &&
        !isOutside(values[rows[i]!]!, min, max) &&
        !isOutside(values[rows[i + 1]!]!, min, max) &&
        !isOutside(values[rows[i + 2]!]!, min, max) &&
        !isOutside(values[rows[i + 3]!]!, min, max)
      ) {
        i += 4;
      }
      const value = values[rows[i]!]!;
      if (value < min) min = value;
      if (value > max) max = value;
    }
    minimums[group] = min;
    maximums[group] = max;
  }
  return { min: minimums, max: maximums };
}
