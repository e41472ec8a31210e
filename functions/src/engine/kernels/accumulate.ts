import type { Grouping } from '../table';

export interface Counts {
  rowCounts: Int32Array;
  /** Rows whose measure is blank. */
  blankCounts: Int32Array;
}

export function accumulateRowCounts(rows: Int32Array, { codes, groupCount }: Grouping): Int32Array {
  const rowCounts = new Int32Array(groupCount);
  for (let i = 0; i < rows.length; i++) rowCounts[codes[rows[i]!]!]!++;
  return rowCounts;
}

export function accumulateSums(
  rows: Int32Array,
  { codes, groupCount }: Grouping,
  values: Float64Array,
): Counts & { sums: Float64Array } {
  const rowCounts = new Int32Array(groupCount);
  const blankCounts = new Int32Array(groupCount);
  const sums = new Float64Array(groupCount);
  for (let i = 0; i < rows.length; i++) {
    const row = rows[i]!;
    const group = codes[row]!;
    const value = values[row]!;
    rowCounts[group]!++;
    if (Number.isNaN(value)) blankCounts[group]!++;
    else sums[group]! += value;
  }
  return { rowCounts, blankCounts, sums };
}

/** The least `sign` × value of each group, or Infinity if it has no value. A `sign` of −1 finds maxima. */
export function accumulateMinima(
  rows: Int32Array,
  { codes, groupCount }: Grouping,
  values: Float64Array,
  sign: number,
): { rowCounts: Int32Array; minima: Float64Array } {
  const rowCounts = new Int32Array(groupCount);
  const minima = new Float64Array(groupCount).fill(Infinity);
  for (let i = 0; i < rows.length; i++) {
    const row = rows[i]!;
    const group = codes[row]!;
    const value = sign * values[row]!;
    rowCounts[group]!++;
    if (value < minima[group]!) minima[group] = value;
  }
  return { rowCounts, minima };
}

export function mergeCounts(counts: Int32Array, { codes, groupCount }: Grouping): Int32Array {
  const merged = new Int32Array(groupCount);
  for (let i = 0; i < counts.length; i++) merged[codes[i]!]! += counts[i]!;
  return merged;
}

export function mergeSums(sums: Float64Array, { codes, groupCount }: Grouping): Float64Array {
  const merged = new Float64Array(groupCount);
  for (let i = 0; i < sums.length; i++) merged[codes[i]!]! += sums[i]!;
  return merged;
}
