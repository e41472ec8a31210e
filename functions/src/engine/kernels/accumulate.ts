// The loops take four rows at a time and read their groups before updating any. A processor may hold
// back loads until the addresses of earlier stores are known, which makes the plain loop three times slower.
// Each kernel's first loop serves an unfiltered selection, whose row indexes need not be read.
import type { Grouping } from '../table';
import { isAllRows, type Slices } from './filter-rows';

export type Extremes = Record<'min' | 'max', Float64Array>;

function countFour(counts: Int32Array, group0: number, group1: number, group2: number, group3: number): void {
  counts[group0]!++;
  counts[group1]!++;
  counts[group2]!++;
  counts[group3]!++;
}

export function accumulateRowCounts(rows: Int32Array, { codes, groupCount }: Grouping): Int32Array {
  const counts = new Int32Array(groupCount);
  const end = rows.length - 3;
  let i = 0;
  if (isAllRows(rows, codes)) {
    for (; i < end; i += 4) countFour(counts, codes[i]!, codes[i + 1]!, codes[i + 2]!, codes[i + 3]!);
  }
  for (; i < end; i += 4) {
    countFour(counts, codes[rows[i]!]!, codes[rows[i + 1]!]!, codes[rows[i + 2]!]!, codes[rows[i + 3]!]!);
  }
  for (; i < rows.length; i++) counts[codes[rows[i]!]!]!++;
  return counts;
}

function addFour(
  sums: Float64Array,
  codes: Uint32Array,
  values: Int32Array,
  row0: number,
  row1: number,
  row2: number,
  row3: number,
): void {
  const group0 = codes[row0]!;
  const group1 = codes[row1]!;
  const group2 = codes[row2]!;
  const group3 = codes[row3]!;
  const value0 = values[row0]!;
  const value1 = values[row1]!;
  const value2 = values[row2]!;
  const value3 = values[row3]!;
  sums[group0]! += value0;
  sums[group1]! += value1;
  sums[group2]! += value2;
  sums[group3]! += value3;
}

export function accumulateSums(
  rows: Int32Array,
  { codes, groupCount }: Grouping,
  values: Int32Array,
): Float64Array {
  const sums = new Float64Array(groupCount);
  const end = rows.length - 3;
  let i = 0;
  if (isAllRows(rows, codes)) for (; i < end; i += 4) addFour(sums, codes, values, i, i + 1, i + 2, i + 3);
  for (; i < end; i += 4) addFour(sums, codes, values, rows[i]!, rows[i + 1]!, rows[i + 2]!, rows[i + 3]!);
  for (; i < rows.length; i++) sums[codes[rows[i]!]!]! += values[rows[i]!]!;
  return sums;
}

function updateExtremes(min: Float64Array, max: Float64Array, group: number, value: number): void {
  if (value < min[group]!) min[group] = value;
  if (value > max[group]!) max[group] = value;
}

function updateFour(
  min: Float64Array,
  max: Float64Array,
  codes: Uint32Array,
  values: Float64Array,
  row0: number,
  row1: number,
  row2: number,
  row3: number,
): void {
  const group0 = codes[row0]!;
  const group1 = codes[row1]!;
  const group2 = codes[row2]!;
  const group3 = codes[row3]!;
  const value0 = values[row0]!;
  const value1 = values[row1]!;
  const value2 = values[row2]!;
  const value3 = values[row3]!;
  updateExtremes(min, max, group0, value0);
  updateExtremes(min, max, group1, value1);
  updateExtremes(min, max, group2, value2);
  updateExtremes(min, max, group3, value3);
}

/** NaN is skipped. A group without values keeps infinite extremes. */
export function accumulateExtremes(
  rows: Int32Array,
  { codes, groupCount }: Grouping,
  values: Float64Array,
): Extremes {
  const min = new Float64Array(groupCount).fill(Infinity);
  const max = new Float64Array(groupCount).fill(-Infinity);
  const end = rows.length - 3;
  let i = 0;
  if (isAllRows(rows, codes))
    for (; i < end; i += 4) updateFour(min, max, codes, values, i, i + 1, i + 2, i + 3);
  for (; i < end; i += 4)
    updateFour(min, max, codes, values, rows[i]!, rows[i + 1]!, rows[i + 2]!, rows[i + 3]!);
  for (; i < rows.length; i++) updateExtremes(min, max, codes[rows[i]!]!, values[rows[i]!]!);
  return { min, max };
}

/** Adds up neighbouring groups first, because they mostly merge into the same period, or into Other. */
export function mergeSums(
  sums: Float64Array,
  { codes, groupCount }: Grouping,
  slices: Slices = [0, sums.length],
): Float64Array {
  const merged = new Float64Array(groupCount);
  for (let slice = 0; slice < slices.length; slice += 2) {
    for (let i = slices[slice]!, end = slices[slice + 1]!; i < end;) {
      const group = codes[i]!;
      let sum = sums[i++]!;
      while (i < end && codes[i] === group) sum += sums[i++]!;
      merged[group]! += sum;
    }
  }
  return merged;
}

export function mergeExtremes(
  values: Float64Array,
  { codes, groupCount }: Grouping,
  extreme: keyof Extremes,
  slices: Slices = [0, values.length],
  merged: Float64Array = new Float64Array(groupCount).fill(extreme === 'max' ? -Infinity : Infinity),
): Float64Array {
  const sign = extreme === 'max' ? 1 : -1;
  for (let slice = 0; slice < slices.length; slice += 2) {
    for (let i = slices[slice]!, end = slices[slice + 1]!; i < end; i++) {
      const group = codes[i]!;
      if (sign * values[i]! > sign * merged[group]!) merged[group] = values[i]!;
    }
  }
  return merged;
}

export function mergeCounts(
  counts: Int32Array,
  { codes, groupCount }: Grouping,
  slices: Slices = [0, counts.length],
  merged: Int32Array = new Int32Array(groupCount),
): Int32Array {
  for (let slice = 0; slice < slices.length; slice += 2) {
    for (let i = slices[slice]!, end = slices[slice + 1]!; i < end;) {
      const group = codes[i]!;
      let count = counts[i++]!;
      while (i < end && codes[i] === group) count += counts[i++]!;
      merged[group]! += count;
    }
  }
  return merged;
}
