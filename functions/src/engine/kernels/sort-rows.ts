import { listAllRows } from './filter-rows';

/**
 * A stable counting sort, four rows at a time for the reason given in accumulate.ts. `rowCounts` holds
 * the count of `rows` by code, and `codeOrder` lists at least the codes that occur in them.
 */
export function sortRowsByCode(
  rows: Int32Array,
  codes: Uint32Array,
  rowCounts: Int32Array,
  codeOrder = listAllRows(rowCounts.length),
): Int32Array {
  const offsets = new Int32Array(rowCounts.length);
  for (let rank = 0, offset = 0; rank < codeOrder.length; rank++) {
    const code = codeOrder[rank]!;
    offsets[code] = offset;
    offset += rowCounts[code]!;
  }
  const sortedRows = new Int32Array(rows.length);
  let i = 0;
  for (const end = rows.length - 3; i < end; i += 4) {
    const code0 = codes[rows[i]!]!;
    const code1 = codes[rows[i + 1]!]!;
    const code2 = codes[rows[i + 2]!]!;
    const code3 = codes[rows[i + 3]!]!;
    const index0 = offsets[code0]!++;
    const index1 = offsets[code1]!++;
    const index2 = offsets[code2]!++;
    const index3 = offsets[code3]!++;
    sortedRows[index0] = rows[i]!;
    sortedRows[index1] = rows[i + 1]!;
    sortedRows[index2] = rows[i + 2]!;
    sortedRows[index3] = rows[i + 3]!;
  }
  for (; i < rows.length; i++) sortedRows[offsets[codes[rows[i]!]!]!++] = rows[i]!;
  return sortedRows;
}
