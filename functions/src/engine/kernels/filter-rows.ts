import type { Codes } from '../table';

// Each kernel writes every row and advances only past matches: a branch per row would be mispredicted.

let allRows = new Int32Array(0);
let scratch = new Int32Array(0);

/** The row indexes 0 to `rowCount` − 1, as a view of one shared array. */
export function listAllRows(rowCount: number): Int32Array {
  if (allRows.length < rowCount) allRows = new Int32Array(rowCount).map((_zero, index) => index);
  return allRows.subarray(0, rowCount);
}

function getScratch(length: number): Int32Array {
  if (scratch.length < length) scratch = new Int32Array(length);
  return scratch;
}

/** Keeps the rows whose code has a 1 in `mask`. */
export function filterByMask(rows: Int32Array, codes: Codes, mask: Uint8Array): Int32Array {
  const matches = getScratch(rows.length);
  let matchCount = 0;
  for (let i = 0; i < rows.length; i++) {
    const row = rows[i]!;
    matches[matchCount] = row;
    matchCount += mask[codes[row]!]!;
  }
  return matches.slice(0, matchCount);
}

/** Keeps the rows whose value is within `from` and `to`, or with `isExcluded` all others, blanks included. */
export function filterByRange(
  rows: Int32Array,
  values: Float64Array,
  { from, to }: { from: number; to: number },
  isExcluded: boolean,
): Int32Array {
  const matches = getScratch(rows.length);
  const inversion = Number(isExcluded);
  let matchCount = 0;
  for (let i = 0; i < rows.length; i++) {
    const row = rows[i]!;
    const value = values[row]!;
    matches[matchCount] = row;
    matchCount += (+(value >= from) & +(value <= to)) ^ inversion;
  }
  return matches.slice(0, matchCount);
}
