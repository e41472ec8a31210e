import { sum } from 'd3-array';

import { filterSlicesByMask, type Slices } from '../kernels/filter-rows';
import { getPrefixId, getRangeLength, listBlocks } from '../lineage';
import { memoizeOn } from '../memoize';
import { getOperandRanges } from '../predicates';
import { EMPTY_RANGE, type Range } from '../ranges';
import { type ColumnFilter, createMask, isNumberRange, type Selection, shareScan } from '../selection';
import type { Column, Grouping } from '../table';
import { admitBuild } from './admission';
import { type Cells, getCellTree, groupCells, isCellTreeCached } from './cells';
import { type CellKey, getKeyId, groupByKey } from './keys';
import { createBinMask, listEdgeRows, type RangeColumn } from './range-bins';

/** Each selected row is in exactly one of these cells or edges. */
interface CellSelection {
  /** For each block, the cells whose rows are all selected. */
  parts: { cells: Cells; slices: Slices }[];
  /** The selected rows of the cells that a binned range cuts through. */
  edges: Int32Array[];
}

type RangeFilter = ColumnFilter & { column: RangeColumn };

function isDateRange(filter: ColumnFilter): filter is RangeFilter {
  return filter.column.type === 'date' && filter.condition.op === 'between';
}

/**
 * The filter to serve by bins, or null for none, in the order to try. A number range always needs them. A date range
 * does if its days give too many cells, and can have them unless the rows are grouped by those days.
 */
function listBinningOptions(
  filters: readonly ColumnFilter[],
  groupedColumns: readonly Column[],
  rowCount: number,
): (RangeFilter | null)[] {
  const numberRange = filters.find(isNumberRange);
  if (numberRange) return [numberRange];
  const dateRange = filters.find(isDateRange);
  if (!dateRange) return [null];
  const dateId = getPrefixId(dateRange.column, rowCount);
  return groupedColumns.some((column) => getPrefixId(column, rowCount) === dateId)
    ? [null]
    : [null, dateRange];
}

function toKey(filter: ColumnFilter, binnedFilter: RangeFilter | null): CellKey {
  return filter === binnedFilter
    ? { column: binnedFilter.column, isBinned: true }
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
  filterKeys: readonly CellKey[],
  groupedColumns: readonly Column[],
  rowCount: number,
): Map<string, CellKey> {
  const isDate = ({ column }: CellKey) => Number(column.type === 'date');
  const filteredKeys = filterKeys.toSorted(
    (left, right) => isDate(left) - isDate(right) || (getKeyId(left, 1) < getKeyId(right, 1) ? -1 : 1),
  );
  const groupedKeys = groupedColumns.map((column): CellKey => ({ column, isBinned: false }));
  return new Map([...filteredKeys, ...groupedKeys].map((key) => [getKeyId(key, rowCount), key]));
}

/** `filtersByLevel` is parallel to `levels`. */
function filterCells(
  levels: readonly Cells[],
  filtersByLevel: readonly ColumnFilter[][],
  binnedFilter: RangeFilter | null,
): Slices {
  let slices: Slices = [0, 1];
  levels.forEach((cells, level) => {
    slices = slices.map((parentCell) => cells.offsets[parentCell]!);
    for (const filter of filtersByLevel[level]!) {
      const { column, condition } = filter;
      const mask =
        filter === binnedFilter
          ? createBinMask(binnedFilter.column, getRange(filter), condition.isExcluded)
          : createMask(column, condition);
      slices = filterSlicesByMask(
        slices,
        groupCells(cells, groupByKey(toKey(filter, binnedFilter))).codes,
        mask,
      );
    }
  });
  return slices;
}

/** `binnedFilter` is the same for every grouping of `selection` that has one. */
function selectEdges(selection: Selection, binnedFilter: RangeFilter): Int32Array[] {
  return shareScan(selection, 'edges', () =>
    listEdgeRows(binnedFilter.column, getRange(binnedFilter))
      .map((rows) => selection.selectAmong(rows).rows)
      .filter((rows) => rows.length > 0),
  );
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
  for (const binnedFilter of listBinningOptions(filters, groupedColumns, tableRowCount)) {
    const filterKeys = filters.map((filter) => toKey(filter, binnedFilter));
    const keysById = listKeys(filterKeys, groupedColumns, tableRowCount);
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
    const missingRowCount = sum(blocks, (block) =>
      isCellTreeCached(block, keys) ? 0 : getRangeLength(block),
    );
    if (missingRowCount > 0 && !admitBuild({ keys, tableRowCount, missingRowCount }, scans)) return null;
    const trees = blocks.map((block) => getCellTree(block, keys));
    if (!trees.every((levels) => levels !== null)) continue;

    const filtersByKey = keyIds.map((id) =>
      filters.filter((_filter, index) => getKeyId(filterKeys[index]!, tableRowCount) === id),
    );
    shared.found = {
      parts: trees.map((levels) => ({
        cells: levels.at(-1)!,
        slices: filterCells(levels, [[], ...filtersByKey], binnedFilter),
      })),
      edges: binnedFilter ? selectEdges(selection, binnedFilter) : [],
    };
    return shared.found;
  }
  return null;
}
