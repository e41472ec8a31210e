// Each function here is a kernel's pass over a selection. Its result is shared, so never modify it.
import { isRollupFaster } from './composite-groupings';
import { BLANK_CODE, groupByValue } from './dictionary';
import { compactLimbSums, encodeFixedPoint, type FixedPoint, mergeFixedPoint } from './fixed-point';
import {
  accumulateExtremes,
  accumulateRowCounts,
  accumulateSums,
  type Extremes,
  mergeCounts,
  mergeExtremes,
} from './kernels/accumulate';
import { listAllRows } from './kernels/filter-rows';
import { findSortedGroupExtremes, countSortedGroups, sumSortedGroups } from './kernels/sorted-groups';
import { sortRowsByCode } from './kernels/sort-rows';
import { getObjectId, memoizeByColumn } from './memoize';
import { findMatchingRows, type Selection, shareScan } from './selection';
import { type Column, getRowCount, type Grouping, type NumberColumn } from './table';

const listBlankRows = memoizeByColumn((column: Column) =>
  findMatchingRows(listAllRows(getRowCount(column)), column, { op: 'in', values: [null], isExcluded: false }),
);

/** All groupings with a single group are equal. */
function getGroupingKey({ codes, groupCount }: Grouping): number | string {
  return groupCount === 1 ? 'all' : getObjectId(codes);
}

function getScanKey(name: string, grouping: Grouping, column: Column): string {
  return `${name}:${getGroupingKey(grouping)}:${getObjectId(column)}`;
}

function findRollup({ rows }: Selection, { rollup }: Grouping): Grouping['rollup'] {
  return rollup && isRollupFaster(rollup.source, rows.length) ? rollup : undefined;
}

export function countRows(selection: Selection, grouping: Grouping): Int32Array {
  return shareScan(selection, `count:${getGroupingKey(grouping)}`, () => {
    const rollup = findRollup(selection, grouping);
    if (rollup) return mergeCounts(countRows(selection, rollup.source), rollup.target);
    return grouping.groupEnds
      ? countSortedGroups(selection.rows, grouping.groupEnds)
      : accumulateRowCounts(selection.rows, grouping);
  });
}

export function hasBlanks(column: Column): boolean {
  return listBlankRows(column).length > 0;
}

/** Blanks are usually few, so it filters and counts those, and subtracts them. */
export function countValues(selection: Selection, grouping: Grouping, column: Column): Int32Array {
  return shareScan(selection, getScanKey('values', grouping, column), () => {
    const blankCounts = countRows(selection.selectAmong(listBlankRows(column)), grouping);
    const counts = countRows(selection, grouping).slice();
    for (let group = 0; group < counts.length; group++) counts[group]! -= blankCounts[group]!;
    return counts;
  });
}

export function scanSums(selection: Selection, grouping: Grouping, column: NumberColumn): FixedPoint {
  return shareScan(selection, getScanKey('sum', grouping, column), () => {
    const rollup = findRollup(selection, grouping);
    if (rollup) return mergeFixedPoint(scanSums(selection, rollup.source, column), rollup.target);
    const { limbs, places } = encodeFixedPoint(column);
    const sums = limbs.map((limb) =>
      grouping.groupEnds
        ? sumSortedGroups(selection.rows, countRows(selection, grouping), limb)
        : accumulateSums(selection.rows, grouping, limb),
    );
    return { limbs: compactLimbSums(sums), places };
  });
}

export function scanExtremes(selection: Selection, grouping: Grouping, column: NumberColumn): Extremes {
  return shareScan(selection, getScanKey('extremes', grouping, column), () => {
    const rollup = findRollup(selection, grouping);
    if (rollup) {
      const { min, max } = scanExtremes(selection, rollup.source, column);
      return { min: mergeExtremes(min, rollup.target, 'min'), max: mergeExtremes(max, rollup.target, 'max') };
    }
    return grouping.groupEnds
      ? findSortedGroupExtremes(selection.rows, countRows(selection, grouping), column.values)
      : accumulateExtremes(selection.rows, grouping, column.values);
  });
}

/** The selected rows that have a value in `column`, in the order of their codes. */
export function sortByValue(selection: Selection, column: Column): Int32Array {
  return shareScan(selection, `sort:${getObjectId(column)}`, () => {
    const byValue = groupByValue(column);
    const rowCounts = countRows(selection, byValue);
    return sortRowsByCode(selection.rows, byValue.codes, rowCounts).subarray(rowCounts[BLANK_CODE]);
  });
}
