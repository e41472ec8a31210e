import { scaleColumn, type ScaledValues } from './decimals';
import { BLANK_CODE, FIRST_VALUE_CODE, groupByValue } from './dictionary';
import { accumulateMinima, accumulateRowCounts, accumulateSums, type Counts } from './kernels/accumulate';
import { filterByMask, listAllRows } from './kernels/filter-rows';
import { sortRowsByCode } from './kernels/sorted-rows';
import { getObjectId } from './memoize';
import { type Selection, shareScan } from './selection';
import type { Column, Grouping, NumberColumn } from './table';

// Each function here is one kernel's pass over a selection. Its result is shared, so never modify it.

function getScanKey(name: string, ...inputs: object[]): string {
  return `${name}:${inputs.map(getObjectId).join()}`;
}

export function countRows(selection: Selection, grouping: Grouping): Int32Array {
  if (grouping.groupCount === 1) return Int32Array.of(selection.rows.length);
  return shareScan(selection, getScanKey('count', grouping.codes), () =>
    accumulateRowCounts(selection.rows, grouping),
  );
}

/** Other scans count rows as they go, which saves a later `countRows` its pass. */
function shareRowCounts(selection: Selection, grouping: Grouping, rowCounts: Int32Array): void {
  shareScan(selection, getScanKey('count', grouping.codes), () => rowCounts);
}

export function scanSums(
  selection: Selection,
  grouping: Grouping,
  column: NumberColumn,
): Counts & ScaledValues {
  return shareScan(selection, getScanKey('sum', grouping.codes, column), () => {
    const { limbs, places } = scaleColumn(column);
    const passes = limbs.map((limb) => accumulateSums(selection.rows, grouping, limb));
    const { rowCounts, blankCounts } = passes[0]!;
    shareRowCounts(selection, grouping, rowCounts);
    return { rowCounts, blankCounts, limbs: passes.map(({ sums }) => sums), places };
  });
}

export function scanMinima(selection: Selection, grouping: Grouping, column: NumberColumn, sign: number) {
  return shareScan(selection, getScanKey(`min${sign}`, grouping.codes, column), () => {
    const state = accumulateMinima(selection.rows, grouping, column.values, sign);
    shareRowCounts(selection, grouping, state.rowCounts);
    return state;
  });
}

export function countBlanks(selection: Selection, grouping: Grouping, column: Column): Int32Array {
  if (column.type === 'number') return scanSums(selection, grouping, column).blankCounts;
  return shareScan(selection, getScanKey('blanks', grouping.codes, column), () => {
    const mask = new Uint8Array(groupByValue(column).groupCount).fill(1, BLANK_CODE, FIRST_VALUE_CODE);
    return accumulateRowCounts(filterByMask(selection.rows, column.codes, mask), grouping);
  });
}

/** Splits a selection into its blank rows and the others, which are in the order of their codes. */
export function sortByValue(selection: Selection, column: Column) {
  return shareScan(selection, getScanKey('sort', column), () => {
    const byValue = groupByValue(column);
    const rowCounts = countRows(selection, byValue);
    const rows = sortRowsByCode(selection.rows, byValue.codes, rowCounts, listAllRows(byValue.groupCount));
    const blankCount = rowCounts[BLANK_CODE];
    return { blankRows: rows.subarray(0, blankCount), sortedRows: rows.subarray(blankCount) };
  });
}
