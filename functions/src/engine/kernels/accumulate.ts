// The loops take four rows at a time and read their groups before updating any. A processor may hold
// back loads until the addresses of earlier stores are known, which makes the plain loop three times slower.
import type { Grouping } from '../table';
import { isAllRows, listAllRows } from './filter-rows';

export function accumulateRowCounts(rows: Int32Array, { codes, groupCount }: Grouping): Int32Array {
  const rowCounts = new Int32Array(groupCount);
  const isFiltered = !isAllRows(rows);
  let i = 0;
  for (const end = rows.length - 3; i < end; i += 4) {
    let row0 = i;
    let row1 = i + 1;
    let row2 = i + 2;
    let row3 = i + 3;
    if (isFiltered) {
      row0 = rows[row0]!;
      row1 = rows[row1]!;
      row2 = rows[row2]!;
      row3 = rows[row3]!;
    }
    const group0 = codes[row0]!;
    const group1 = codes[row1]!;
    const group2 = codes[row2]!;
    const group3 = codes[row3]!;
    rowCounts[group0]!++;
    rowCounts[group1]!++;
    rowCounts[group2]!++;
    rowCounts[group3]!++;
  }
  for (; i < rows.length; i++) rowCounts[codes[rows[i]!]!]!++;
  return rowCounts;
}

export function accumulateSums(
  rows: Int32Array,
  { codes, groupCount }: Grouping,
  values: Float64Array,
): Float64Array {
  const sums = new Float64Array(groupCount);
  const isFiltered = !isAllRows(rows);
  let i = 0;
  for (const end = rows.length - 3; i < end; i += 4) {
    let row0 = i;
    let row1 = i + 1;
    let row2 = i + 2;
    let row3 = i + 3;
    if (isFiltered) {
      row0 = rows[row0]!;
      row1 = rows[row1]!;
      row2 = rows[row2]!;
      row3 = rows[row3]!;
    }
    const group0 = codes[row0]!;
    const group1 = codes[row1]!;
    const group2 = codes[row2]!;
    const group3 = codes[row3]!;
    // Neighbours often share a group, and separate additions to one sum would wait for each other.
    if (((group0 ^ group1) | (group0 ^ group2) | (group0 ^ group3)) === 0) {
      sums[group0]! += values[row0]! + values[row1]! + values[row2]! + values[row3]!;
    } else {
      sums[group0]! += values[row0]!;
      sums[group1]! += values[row1]!;
      sums[group2]! += values[row2]!;
      sums[group3]! += values[row3]!;
    }
  }
  for (; i < rows.length; i++) sums[codes[rows[i]!]!]! += values[rows[i]!]!;
  return sums;
}

function updateExtremes(min: Float64Array, max: Float64Array, group: number, value: number): void {
  if (value < min[group]!) min[group] = value;
  if (value > max[group]!) max[group] = value;
}

/** NaN is skipped. A group without values keeps infinite extremes. */
export function accumulateExtremes(
  rows: Int32Array,
  { codes, groupCount }: Grouping,
  values: Float64Array,
): Record<'min' | 'max', Float64Array> {
  const min = new Float64Array(groupCount).fill(Infinity);
  const max = new Float64Array(groupCount).fill(-Infinity);
  const isFiltered = !isAllRows(rows);
  let i = 0;
  for (const end = rows.length - 3; i < end; i += 4) {
    let row0 = i;
    let row1 = i + 1;
    let row2 = i + 2;
    let row3 = i + 3;
    if (isFiltered) {
      row0 = rows[row0]!;
      row1 = rows[row1]!;
      row2 = rows[row2]!;
      row3 = rows[row3]!;
    }
    updateExtremes(min, max, codes[row0]!, values[row0]!);
    updateExtremes(min, max, codes[row1]!, values[row1]!);
    updateExtremes(min, max, codes[row2]!, values[row2]!);
    updateExtremes(min, max, codes[row3]!, values[row3]!);
  }
  for (; i < rows.length; i++) updateExtremes(min, max, codes[rows[i]!]!, values[rows[i]!]!);
  return { min, max };
}

export function mergeSums(sums: Float64Array, target: Grouping): Float64Array {
  return accumulateSums(listAllRows(sums.length), target, sums);
}

export function mergeCounts(counts: Int32Array, { codes, groupCount }: Grouping): Int32Array {
  const merged = new Int32Array(groupCount);
  // Neighbouring groups mostly merge into the same period, or into Other.
  for (let i = 0; i < counts.length;) {
    const group = codes[i]!;
    let count = 0;
    while (i < counts.length && codes[i] === group) count += counts[i++]!;
    merged[group]! += count;
  }
  return merged;
}
