// Each kernel writes every row and advances only past matches, since a branch per row would be
// mispredicted. They take four rows at a time for the reason given in accumulate.ts.

/** Ranges of indexes as a flat list: each start is followed by its exclusive end. */
export type Slices = readonly number[];

let allRows = new Int32Array(0);
let scratch = new Int32Array(0);

/** Each append would otherwise outgrow the shared arrays. */
function allocateWithReserve(length: number) {
  return new Int32Array(Math.ceil(length * 1.125));
}

/** The row indexes 0 to `rowCount` − 1, as a view of one shared array. */
export function listAllRows(rowCount: number): Int32Array {
  if (allRows.length < rowCount) {
    const rows = allocateWithReserve(rowCount);
    for (let row = 0; row < rows.length; row++) rows[row] = row;
    allRows = rows;
  }
  return allRows.subarray(0, rowCount);
}

/** Whether `rows` is a view of `listAllRows`, and so consecutive. Other consecutive rows are not detected. */
export function isRowRange(rows: Int32Array): boolean {
  return rows.buffer === allRows.buffer;
}

/** The index of the first of the ascending, distinct `rows`, from `start` on, that is at least `row`. */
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

/** Whether the ascending, distinct `rows` list every index of `values`, so that a kernel need not read them. */
function isAllRows(rows: Int32Array, values: ArrayLike<number>): boolean {
  return rows.length === values.length;
}

function getScratch(length: number): Int32Array {
  if (scratch.length < length) scratch = allocateWithReserve(length);
  return scratch;
}

/** The first `count` of the ascending `matches`, which are scratch space. */
function copyMatches(matches: Int32Array, count: number): Int32Array {
  const isConsecutive = count > 0 && matches[count - 1]! - matches[0]! === count - 1;
  return isConsecutive ? listAllRows(matches[0]! + count).subarray(matches[0]) : matches.slice(0, count);
}

/** Writes those of four rows that `mask` keeps to `matches` from `index0` on. Returns the next index. */
function appendMatches(
  matches: Int32Array,
  index0: number,
  codes: Uint32Array,
  mask: Uint8Array,
  row0: number,
  row1: number,
  row2: number,
  row3: number,
): number {
  const index1 = index0 + mask[codes[row0]!]!;
  const index2 = index1 + mask[codes[row1]!]!;
  const index3 = index2 + mask[codes[row2]!]!;
  const nextIndex = index3 + mask[codes[row3]!]!;
  matches[index0] = row0;
  matches[index1] = row1;
  matches[index2] = row2;
  matches[index3] = row3;
  return nextIndex;
}

/** Keeps the rows whose code has a 1 in `mask`. */
export function filterByMask(rows: Int32Array, codes: Uint32Array, mask: Uint8Array): Int32Array {
  const matches = getScratch(rows.length);
  const end = rows.length - 3;
  let matchCount = 0;
  let i = 0;
  if (isAllRows(rows, codes)) {
    for (; i < end; i += 4)
      matchCount = appendMatches(matches, matchCount, codes, mask, i, i + 1, i + 2, i + 3);
  }
  for (; i < end; i += 4) {
    matchCount = appendMatches(
      matches,
      matchCount,
      codes,
      mask,
      rows[i]!,
      rows[i + 1]!,
      rows[i + 2]!,
      rows[i + 3]!,
    );
  }
  for (; i < rows.length; i++) if (mask[codes[rows[i]!]!]) matches[matchCount++] = rows[i]!;
  return copyMatches(matches, matchCount);
}

/** Those of `codes` whose entry in `counts` is not 0. */
export function filterCounted(codes: Int32Array, counts: Int32Array | Uint8Array): Int32Array {
  const countedCodes = new Int32Array(codes.length);
  let length = 0;
  for (let i = 0; i < codes.length; i++) if (counts[codes[i]!] !== 0) countedCodes[length++] = codes[i]!;
  return countedCodes.subarray(0, length);
}

/** The parts of `slices` whose codes have a 1 in `mask`. */
export function filterSlicesByMask(slices: Slices, codes: Uint32Array, mask: Uint8Array): Slices {
  const matches: number[] = [];
  for (let slice = 0; slice < slices.length; slice += 2) {
    const end = slices[slice + 1]!;
    let previousBit = 0;
    for (let i = slices[slice]!; i < end; i++) {
      const bit = mask[codes[i]!]!;
      if (bit !== previousBit) matches.push(i);
      previousBit = bit;
    }
    if (previousBit === 1) matches.push(end);
  }
  return matches;
}

function matchRange(value: number, from: number, to: number): number {
  return +(value >= from) & +(value <= to);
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
  const isUnfiltered = isAllRows(rows, values);
  let matchCount = 0;
  let i = 0;
  for (const end = rows.length - 3; i < end; i += 4) {
    const row0 = isUnfiltered ? i : rows[i]!;
    const row1 = isUnfiltered ? i + 1 : rows[i + 1]!;
    const row2 = isUnfiltered ? i + 2 : rows[i + 2]!;
    const row3 = isUnfiltered ? i + 3 : rows[i + 3]!;
    const index0 = matchCount;
    const index1 = index0 + (matchRange(values[row0]!, from, to) ^ inversion);
    const index2 = index1 + (matchRange(values[row1]!, from, to) ^ inversion);
    const index3 = index2 + (matchRange(values[row2]!, from, to) ^ inversion);
    matchCount = index3 + (matchRange(values[row3]!, from, to) ^ inversion);
    matches[index0] = row0;
    matches[index1] = row1;
    matches[index2] = row2;
    matches[index3] = row3;
  }
  for (; i < rows.length; i++) {
    if (matchRange(values[rows[i]!]!, from, to) ^ inversion) matches[matchCount++] = rows[i]!;
  }
  return copyMatches(matches, matchCount);
}
