import { sum } from 'd3-array';

import { filterSlicesByMask, type Slices } from '../kernels/filter-rows';
import { getRangeLength, listBlocks } from '../lineage';
import { memoizeOn } from '../memoize';
import { getOperandRanges } from '../predicates';
import { EMPTY_RANGE, type Range } from '../ranges';
import { type ColumnFilter, createMask, isNumberRange, type Selection, shareScan } from '../selection';
import type { Column, Grouping } from '../table';
import { admitBuild } from './admission';
import { type Cells, getCellTree, groupCells, isCellTreeCached } from './cells';
import { type CellKey, getKeyId, groupByKey } from './keys';
import { createBinMask, listEdgeRows } from './number-bins';

/** Each selected row is in exactly one of these cells or edges. */
interface CellSelection {
  /** For each block, the cells whose rows are all selected. */
  parts: { cells: Cells; slices: Slices }[];
  /** The selected rows of the cells that a number range cuts through. */
  edges: Int32Array[];
}

function toKey(filter: ColumnFilter): CellKey {
  return isNumberRange(filter)
    ? { column: filter.column, isBinned: true }
    : { column: filter.column, isBinned: false };
}

function getRange({ condition }: ColumnFilter): Range {
  return getOperandRanges(condition)[0] ?? EMPTY_RANGE;
}

/**
 * Filtered columns come first, so that the cells of a selection lie together. Among them dates come last, because a
 * range of dates is then one slice. The order of the others is fixed, so that it does not follow that of the filters.
 */
function listKeys(
  filters: readonly ColumnFilter[],
  groupedColumns: readonly Column[],
  rowCount: number,
): Map<string, CellKey> {
  const isDate = ({ column }: CellKey) => Number(column.type === 'date');
  const filteredKeys = filters
    .map(toKey)
    .sort((left, right) => isDate(left) - isDate(right) || (getKeyId(left, 1) < getKeyId(right, 1) ? -1 : 1));
  const groupedKeys = groupedColumns.map((column): CellKey => ({ column, isBinned: false }));
  return new Map([...filteredKeys, ...groupedKeys].map((key) => [getKeyId(key, rowCount), key]));
}

/** `filtersByLevel` is parallel to `levels`. */
function filterCells(levels: readonly Cells[], filtersByLevel: readonly ColumnFilter[][]): Slices {
  let slices: Slices = [0, 1];
  levels.forEach((cells, level) => {
    slices = slices.map((parentCell) => cells.offsets[parentCell]!);
    for (const filter of filtersByLevel[level]!) {
      const { column, condition } = filter;
      const mask = isNumberRange(filter)
        ? createBinMask(getRange(filter), condition.isExcluded)
        : createMask(column, condition);
      slices = filterSlicesByMask(slices, groupCells(cells, groupByKey(toKey(filter))).codes, mask);
    }
  });
  return slices;
}

function selectEdges(selection: Selection, filters: readonly ColumnFilter[]): Int32Array[] {
  return filters
    .filter(isNumberRange)
    .flatMap((filter) => listEdgeRows(filter.column, getRange(filter)))
    .map((rows) => selection.selectAmong(rows).rows)
    .filter((rows) => rows.length > 0);
}

/**
 * The rows of `selection` as cells that each lie within one group of `grouping`. Null if no pre-aggregate serves
 * them, so that all must be scanned. `measure` is the column that the scan reads, if any.
 */
export function selectCells(
  selection: Selection,
  grouping: Grouping,
  measure?: Column,
): CellSelection | null {
  const { definition, scans } = selection;
  const groupedColumns = grouping.groupCount === 1 ? [] : grouping.columns;
  if (!definition || !groupedColumns || definition.tableRowCount === 0) return null;
  const { filters, tableRowCount } = definition;
  const keysById = listKeys(filters, groupedColumns, tableRowCount);
  const keyIds = [...keysById.keys()];
  const shared = memoizeOn(
    selection.identity,
    `cells:${keyIds.join()}`,
    (): { found?: CellSelection } => ({}),
  );
  if (shared.found) return shared.found;

  const keys = [...keysById.values()];
  const leadColumn = keys[0]?.column ?? measure;
  if (!leadColumn) return null;
  const blocks = listBlocks(leadColumn, tableRowCount);
  const missingRowCount = sum(blocks, (block) => (isCellTreeCached(block, keys) ? 0 : getRangeLength(block)));
  if (missingRowCount > 0 && !admitBuild({ keys, tableRowCount, missingRowCount }, scans)) return null;
  const trees = blocks.map((block) => getCellTree(block, keys));
  if (!trees.every((levels) => levels !== null)) return null;

  const filtersByKey = keyIds.map((id) =>
    filters.filter((filter) => getKeyId(toKey(filter), tableRowCount) === id),
  );
  shared.found = {
    parts: trees.map((levels) => ({
      cells: levels.at(-1)!,
      slices: filterCells(levels, [[], ...filtersByKey]),
    })),
    edges: shareScan(selection, 'edges', () => selectEdges(selection, filters)),
  };
  return shared.found;
}
