// Where a cell for each number or day would give too many, the cells for a range are divided by bin. Bins that lie
// wholly within the range come from cells, and only the rows of the two bins at its ends are scanned.
import { cumsum } from 'd3-array';

import { BLANK_CODE, FIRST_VALUE_CODE, groupByValue } from '../dictionary';
import { accumulateRowCounts } from '../kernels/accumulate';
import { listAllRows } from '../kernels/filter-rows';
import { mergeGroupings } from '../kernels/regroup-rows';
import { sortRowsByCode } from '../kernels/sort-rows';
import { memoizeByColumn } from '../memoize';
import type { Range } from '../ranges';
import type { DateColumn, Grouping, NumberColumn } from '../table';

export type RangeColumn = DateColumn | NumberColumn;

/** Of a 32-bit float: its sign, its exponent and five more bits, which give 32 bins between two powers of two. */
const BIN_BITS = 14;
const BIN_COUNT = 2 ** BIN_BITS;
const SIGN_BIT = 1 << 31;
const DAYS_PER_BIN = 16;

const floatView = new Float32Array(1);
const bitView = new Int32Array(floatView.buffer);

function getNumberBin(value: number): number {
  // Adding zero turns −0 into 0.
  floatView[0] = value + 0;
  const bits = bitView[0]!;
  // Flipping all bits of a negative float, and the sign bit of any other, orders them as unsigned integers.
  return (bits ^ ((bits >> 31) | SIGN_BIT)) >>> (32 - BIN_BITS);
}

/** Days more than three centuries from 1970 share the outermost bins. */
function getDayBin(day: number): number {
  const bin = Math.floor(day / DAYS_PER_BIN) + BIN_COUNT / 2;
  return Math.min(Math.max(bin, FIRST_VALUE_CODE), BIN_COUNT - 1);
}

/** A bin never decreases as the value increases. It depends on no other value, so a load moves no row to another bin. */
const BIN_FUNCTIONS = { number: getNumberBin, date: getDayBin };

function groupNumbers({ values }: NumberColumn): Grouping {
  const codes = new Uint32Array(values.length);
  for (let row = 0; row < codes.length; row++)
    codes[row] = Number.isNaN(values[row]) ? BLANK_CODE : getNumberBin(values[row]!);
  return { codes, groupCount: BIN_COUNT };
}

function groupDays(column: DateColumn): Grouping {
  const codes = Uint32Array.from(column.days, (day, code) =>
    code === BLANK_CODE ? BLANK_CODE : getDayBin(day),
  );
  return mergeGroupings(groupByValue(column), { codes, groupCount: BIN_COUNT });
}

export const groupByBin = memoizeByColumn((column: RangeColumn) =>
  column.type === 'number' ? groupNumbers(column) : groupDays(column),
);

const sortRowsByBin = memoizeByColumn((column: RangeColumn) => {
  const byBin = groupByBin(column);
  const rows = listAllRows(byBin.codes.length);
  const rowCounts = accumulateRowCounts(rows, byBin);
  return { sortedRows: sortRowsByCode(rows, byBin.codes, rowCounts), ends: cumsum(rowCounts) };
});

/** A 1 for each bin whose values all lie within `range`, or with `isExcluded` all outside it. */
export function createBinMask(column: RangeColumn, { from, to }: Range, isExcluded: boolean): Uint8Array {
  const getBin = BIN_FUNCTIONS[column.type];
  const mask = new Uint8Array(BIN_COUNT)
    .fill(Number(isExcluded))
    .fill(Number(!isExcluded), getBin(from), getBin(to));
  mask[getBin(from)] = mask[getBin(to)] = 0;
  return mask;
}

/** The ascending rows of each bin that holds an end of `range`. */
export function listEdgeRows(column: RangeColumn, { from, to }: Range): Int32Array[] {
  const getBin = BIN_FUNCTIONS[column.type];
  const { sortedRows, ends } = sortRowsByBin(column);
  return Array.from(new Set([getBin(from), getBin(to)]), (bin) =>
    sortedRows.subarray(ends[bin - 1], ends[bin]),
  );
}
