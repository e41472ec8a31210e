// A number field may have a different value in every row, so for a range its cells are divided by bin. Bins that lie
// wholly within the range come from cells, and only the rows of the two bins at its ends are scanned.
import { cumsum } from 'd3-array';

import { BLANK_CODE } from '../dictionary';
import { accumulateRowCounts } from '../kernels/accumulate';
import { listAllRows } from '../kernels/filter-rows';
import { sortRowsByCode } from '../kernels/sort-rows';
import { memoizeByColumn } from '../memoize';
import type { Range } from '../ranges';
import type { Grouping, NumberColumn } from '../table';

/** Of a 32-bit float: its sign, its exponent and five more bits, which give 32 bins between two powers of two. */
const BIN_BITS = 14;
const BIN_COUNT = 2 ** BIN_BITS;
const SIGN_BIT = 1 << 31;

const floatView = new Float32Array(1);
const bitView = new Int32Array(floatView.buffer);

/** Never decreases as `value` increases. It depends on no other value, so a load moves no row to another bin. */
function getBin(value: number): number {
  // Adding zero turns −0 into 0.
  floatView[0] = value + 0;
  const bits = bitView[0]!;
  // Flipping all bits of a negative float, and the sign bit of any other, orders them as unsigned integers.
  return (bits ^ ((bits >> 31) | SIGN_BIT)) >>> (32 - BIN_BITS);
}

export const groupByBin = memoizeByColumn(({ values }: NumberColumn): Grouping => {
  const codes = new Uint32Array(values.length);
  for (let row = 0; row < codes.length; row++)
    codes[row] = Number.isNaN(values[row]) ? BLANK_CODE : getBin(values[row]!);
  return { codes, groupCount: BIN_COUNT };
});

const sortRowsByBin = memoizeByColumn((column: NumberColumn) => {
  const byBin = groupByBin(column);
  const rows = listAllRows(byBin.codes.length);
  const rowCounts = accumulateRowCounts(rows, byBin);
  return { sortedRows: sortRowsByCode(rows, byBin.codes, rowCounts), ends: cumsum(rowCounts) };
});

/** A 1 for each bin whose values all lie within `range`, or with `isExcluded` all outside it. */
export function createBinMask({ from, to }: Range, isExcluded: boolean): Uint8Array {
  const mask = new Uint8Array(BIN_COUNT)
    .fill(Number(isExcluded))
    .fill(Number(!isExcluded), getBin(from), getBin(to));
  mask[getBin(from)] = mask[getBin(to)] = 0;
  return mask;
}

/** The ascending rows of each bin that holds an end of `range`. */
export function listEdgeRows(column: NumberColumn, { from, to }: Range): Int32Array[] {
  const { sortedRows, ends } = sortRowsByBin(column);
  return Array.from(new Set([getBin(from), getBin(to)]), (bin) =>
    sortedRows.subarray(ends[bin - 1], ends[bin]),
  );
}
