// Each function here is a kernel's pass over a selection. Its result is shared, so never modify it.
import { scaleColumn, type ScaledValues } from './decimals';
import { BLANK_CODE, groupByValue } from './dictionary';
import { accumulateExtremes, accumulateRowCounts, accumulateSums } from './kernels/accumulate';
import { listAllRows } from './kernels/filter-rows';
import { findRunExtremes, measureRuns, sumRuns } from './kernels/runs';
import { sortRowsByCode } from './kernels/sort-rows';
import { getObjectId, memoizeByColumn } from './memoize';
import { filterRows, type Selection, shareScan } from './selection';
import type { Column, Grouping, NumberColumn } from './table';

const listBlankRows = memoizeByColumn((column: Column) =>
  column.type === 'number'
    ? listAllRows(column.values.length).filter((row) => Number.isNaN(column.values[row]))
    : listAllRows(column.codes.length).filter((row) => column.codes[row] === BLANK_CODE),
);

function getScanKey(name: string, grouping: Grouping, column: Column): string {
  return `${name}:${getObjectId(grouping.codes)}:${getObjectId(column)}`;
}

export function countRows(selection: Selection, grouping: Grouping): Int32Array {
  return shareScan(selection, `count:${getObjectId(grouping.codes)}`, () =>
    grouping.isSorted ? measureRuns(selection.rows, grouping) : accumulateRowCounts(selection.rows, grouping),
  );
}

/** Null if the column has no blanks. */
export function countBlanks(selection: Selection, grouping: Grouping, column: Column): Int32Array | null {
  const blankRows = listBlankRows(column);
  if (blankRows.length === 0) return null;
  const { length: rowCount } = column.type === 'number' ? column.values : column.codes;
  const blanks =
    selection.rows.length === rowCount
      ? { ...selection, rows: blankRows }
      : filterRows(selection, column, { op: 'in', values: [null], isExcluded: false });
  return countRows(blanks, grouping);
}

export function scanSums(selection: Selection, grouping: Grouping, column: NumberColumn): ScaledValues {
  return shareScan(selection, getScanKey('sum', grouping, column), () => {
    const { limbs, places } = scaleColumn(column);
    const sums = limbs.map((limb) =>
      grouping.isSorted
        ? sumRuns(selection.rows, countRows(selection, grouping), limb)
        : accumulateSums(selection.rows, grouping, limb),
    );
    return { limbs: sums, places };
  });
}

export function scanExtremes(selection: Selection, grouping: Grouping, column: NumberColumn) {
  return shareScan(selection, getScanKey('extremes', grouping, column), () =>
    grouping.isSorted
      ? findRunExtremes(selection.rows, countRows(selection, grouping), column.values)
      : accumulateExtremes(selection.rows, grouping, column.values),
  );
}

/** The selected rows that have a value in `column`, in the order of their codes. */
export function sortByValue(selection: Selection, column: Column): Int32Array {
  return shareScan(selection, `sort:${getObjectId(column)}`, () => {
    const byValue = groupByValue(column);
    const rowCounts = countRows(selection, byValue);
    return sortRowsByCode(selection.rows, byValue.codes, rowCounts).subarray(rowCounts[BLANK_CODE]);
  });
}
