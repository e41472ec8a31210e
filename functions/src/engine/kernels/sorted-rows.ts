import type { Codes, Grouping } from '../table';

/** A row's group is `merged.codes[rowCodes[row]]`. */
export interface MergedGrouping {
  rowCodes: Codes;
  merged: Grouping;
}

/** A stable counting sort. `codeOrder` lists every code; `rowCounts` holds the count of `rows` by code. */
export function sortRowsByCode(
  rows: Int32Array,
  codes: Codes,
  rowCounts: Int32Array,
  codeOrder: Int32Array,
): Int32Array {
  const offsets = new Int32Array(rowCounts.length);
  let offset = 0;
  for (let i = 0; i < codeOrder.length; i++) {
    const code = codeOrder[i]!;
    offsets[code] = offset;
    offset += rowCounts[code]!;
  }
  const sortedRows = new Int32Array(rows.length);
  for (let i = 0; i < rows.length; i++) {
    const row = rows[i]!;
    sortedRows[offsets[codes[row]!]!++] = row;
  }
  return sortedRows;
}

/** `sortedRows` is ordered by `valueCodes` and holds no blanks, so a group sees each value in one run. */
export function countDistinctValues(
  sortedRows: Int32Array,
  { rowCodes, merged: { codes, groupCount } }: MergedGrouping,
  valueCodes: Codes,
): Int32Array {
  const distinctCounts = new Int32Array(groupCount);
  const lastValueCodes = new Int32Array(groupCount);
  for (let i = 0; i < sortedRows.length; i++) {
    const row = sortedRows[i]!;
    const group = codes[rowCodes[row]!]!;
    const valueCode = valueCodes[row]!;
    distinctCounts[group]! += +(lastValueCodes[group] !== valueCode);
    lastValueCodes[group] = valueCode;
  }
  return distinctCounts;
}

/** `sortedRows` is ordered by `values` and holds no blanks. A group without values gets NaN. */
export function findMedians(
  sortedRows: Int32Array,
  { rowCodes, merged: { codes, groupCount } }: MergedGrouping,
  values: Float64Array,
  valueCounts: Int32Array,
): Float64Array {
  const medians = new Float64Array(groupCount).fill(NaN);
  const distancesToMiddle = valueCounts.map((valueCount) => (valueCount - 1) >> 1);
  for (let i = 0; i < sortedRows.length; i++) {
    const row = sortedRows[i]!;
    const group = codes[rowCodes[row]!]!;
    const distance = distancesToMiddle[group]!--;
    if (distance === 0) {
      medians[group] = values[row]!;
    } else if (distance === -1 && valueCounts[group]! % 2 === 0) {
      medians[group] = medians[group]! / 2 + values[row]! / 2;
    }
  }
  return medians;
}
