// Each scan reduces a selection to one state per group: from a pre-aggregate if one serves it, and otherwise from the
// rows. Its result is shared, so never modify it.
import { BLANK_CODE, FIRST_VALUE_CODE, groupAll, groupByValue, groupSeparately } from './dictionary';
import { addFixedPoints, compactLimbSums, encodeFixedPoint, type FixedPoint } from './fixed-point';
import {
  accumulateExtremes,
  accumulateRowCounts,
  accumulateSums,
  type Extremes,
  mergeCounts,
  mergeExtremes,
  mergeSums,
} from './kernels/accumulate';
import { filterByMask, filterByRange, listAllRows, type Slices } from './kernels/filter-rows';
import { findSortedGroupExtremes, countSortedGroups, sumSortedGroups } from './kernels/sorted-groups';
import { sortRowsByCode } from './kernels/sort-rows';
import { encodeBlocks, getPrefixId, getRangeLength, type RowRange } from './lineage';
import { getObjectId, memoizeByColumn } from './memoize';
import { getCellStates, groupCells } from './preaggregates/cells';
import { selectCells } from './preaggregates/select-cells';
import { UNBOUNDED_RANGE } from './ranges';
import { type Selection, shareScan } from './selection';
import { type Column, type Grouping, type NumberColumn } from './table';

/** The states of one block's cells, which of them are selected, and the groups into which they merge. */
interface CellStates<States> {
  states: States;
  slices: Slices;
  target: Grouping;
}

interface Scan<States> {
  /** With the values of `column`, it determines the states. */
  name: string;
  column?: Column;
  /** `rows` and the indexes of `grouping.codes` count from the start of `block`. Default: the table's first row. */
  reduceRows: (rows: Int32Array, grouping: Grouping, block?: RowRange) => States;
  /** Adds `cells` to the `merged` states of earlier blocks, which it may modify. */
  mergeCells: (cells: CellStates<States>, merged?: States) => States;
}

function computeStates<States extends object>(
  selection: Selection,
  grouping: Grouping,
  scan: Scan<States>,
): States {
  const { name, column, reduceRows, mergeCells } = scan;
  const { parts = [], edges = [] } = selectCells(selection, grouping, column) ?? {};
  let merged: States | undefined;
  for (const { cells, slices } of parts) {
    const { block, byRow } = cells;
    const key = column ? `${name}:${getPrefixId(column, block.end)}` : name;
    const states = getCellStates(cells, key, () =>
      reduceRows(listAllRows(getRangeLength(block)), byRow, block),
    );
    merged = mergeCells({ states, slices, target: groupCells(cells, grouping) }, merged);
  }
  for (const rows of edges) {
    const target = groupSeparately(grouping.groupCount);
    merged = mergeCells(
      { states: reduceRows(rows, grouping), slices: [0, target.groupCount], target },
      merged,
    );
  }
  return merged ?? reduceRows(selection.rows, grouping);
}

/** All groupings with a single group are equal. */
export function getGroupingId({ codes, groupCount }: Grouping): number | string {
  return groupCount === 1 ? 'all' : getObjectId(codes);
}

function runScan<States extends object>(
  selection: Selection,
  grouping: Grouping,
  scan: Scan<States>,
): States {
  const key = `${scan.name}:${getGroupingId(grouping)}:${scan.column ? getObjectId(scan.column) : ''}`;
  return shareScan(selection, key, () => computeStates(selection, grouping, scan));
}

const ROW_COUNT_SCAN: Scan<Int32Array> = {
  name: 'rows',
  reduceRows: (rows, grouping) =>
    grouping.groupEnds ? countSortedGroups(rows, grouping.groupEnds) : accumulateRowCounts(rows, grouping),
  mergeCells: ({ states, slices, target }, merged) => mergeCounts(states, target, slices, merged),
};

export function countRows(selection: Selection, grouping: Grouping): Int32Array {
  return runScan(selection, grouping, ROW_COUNT_SCAN);
}

/** Unlike `selection.rows.length`, it lists no rows where a pre-aggregate can count them. */
export function countSelectedRows(selection: Selection): number {
  const { definition } = selection;
  return definition ? countRows(selection, groupAll(definition.tableRowCount))[0]! : selection.rows.length;
}

/** Those of `rows`, which count from the start of `block`, that are blank in `column`. */
function listBlankRows(rows: Int32Array, column: Column, block?: RowRange): Int32Array {
  if (column.type === 'number') {
    return filterByRange(rows, column.values.subarray(block?.start, block?.end), UNBOUNDED_RANGE, true);
  }
  const { codes, groupCount } = groupByValue(column);
  const mask = new Uint8Array(groupCount).fill(1, BLANK_CODE, FIRST_VALUE_CODE);
  return filterByMask(rows, codes.subarray(block?.start, block?.end), mask);
}

const countBlanks = memoizeByColumn((column: Column) =>
  encodeBlocks('blanks', column, (block) => ({
    blankCount: listBlankRows(listAllRows(getRangeLength(block)), column, block).length,
  })),
);

export function hasBlanks(column: Column): boolean {
  return countBlanks(column).some(({ blankCount }) => blankCount > 0);
}

/** Subtracts the blanks, which are usually few, and which all groupings of `selection` find in one pass. */
export function countValues(selection: Selection, grouping: Grouping, column: Column): Int32Array {
  const blankCounts = runScan<Int32Array>(selection, grouping, {
    name: 'blanks',
    column,
    reduceRows(rows, byRow, block) {
      const key = `blank-rows:${getObjectId(rows)}:${getObjectId(column)}`;
      const blankRows = shareScan(selection, key, () => listBlankRows(rows, column, block));
      return ROW_COUNT_SCAN.reduceRows(blankRows, byRow);
    },
    mergeCells: ROW_COUNT_SCAN.mergeCells,
  });
  const valueCounts = countRows(selection, grouping).slice();
  for (let group = 0; group < valueCounts.length; group++) valueCounts[group]! -= blankCounts[group]!;
  return valueCounts;
}

export function scanSums(selection: Selection, grouping: Grouping, column: NumberColumn): FixedPoint {
  const sums = runScan<FixedPoint>(selection, grouping, {
    name: `sums:${column.decimalPlaces}`,
    column,
    reduceRows(rows, byRow, block) {
      const { limbs, places } = encodeFixedPoint(column, block);
      const rowCounts = byRow.groupEnds && countSortedGroups(rows, byRow.groupEnds);
      const sumLimb = (limb: Int32Array) =>
        rowCounts ? sumSortedGroups(rows, rowCounts, limb) : accumulateSums(rows, byRow, limb);
      return { limbs: limbs.map(sumLimb), places };
    },
    mergeCells({ states: { limbs, places }, slices, target }, merged) {
      const blockSums = { limbs: limbs.map((limb) => mergeSums(limb, target, slices)), places };
      return merged ? addFixedPoints(merged, blockSums) : blockSums;
    },
  });
  return { limbs: compactLimbSums(sums.limbs), places: sums.places };
}

export function scanExtremes(selection: Selection, grouping: Grouping, column: NumberColumn): Extremes {
  return runScan<Extremes>(selection, grouping, {
    name: 'extremes',
    column,
    reduceRows(rows, byRow, block) {
      const values = column.values.subarray(block?.start, block?.end);
      return byRow.groupEnds
        ? findSortedGroupExtremes(rows, countSortedGroups(rows, byRow.groupEnds), values)
        : accumulateExtremes(rows, byRow, values);
    },
    mergeCells: ({ states, slices, target }, merged) => ({
      min: mergeExtremes(states.min, target, 'min', slices, merged?.min),
      max: mergeExtremes(states.max, target, 'max', slices, merged?.max),
    }),
  });
}

/** The selected rows that have a value in `column`, in the order of their codes. */
export function sortByValue(selection: Selection, column: Column): Int32Array {
  return shareScan(selection, `sort:${getObjectId(column)}`, () => {
    const { rows } = selection;
    const byValue = groupByValue(column);
    const rowCounts = accumulateRowCounts(rows, byValue);
    return sortRowsByCode(rows, byValue.codes, rowCounts).subarray(rowCounts[BLANK_CODE]);
  });
}
