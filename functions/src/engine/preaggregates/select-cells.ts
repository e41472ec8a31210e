import { sum } from 'd3-array';

import { groupByValue } from '../dictionary';
import { filterSlicesByMask, type Slices } from '../kernels/filter-rows';
import { getPrefixId, getRangeLength, listBlocks } from '../lineage';
import { memoizeOn } from '../memoize';
import { type ColumnFilter, createMask, type Selection } from '../selection';
import type { Column, Grouping } from '../table';
import { admitBuild } from './admission';
import { type Cells, getCellTree, groupCells, isCellTreeCached } from './cells';

/** The cells of one block that hold the selected rows. */
export interface SelectedCells {
  cells: Cells;
  slices: Slices;
}

/**
 * Filtered columns come first, so that the cells of a selection lie together. Among them dates come last, because a
 * range of dates is then one slice. The order of the others is fixed, so that it does not follow that of the filters.
 */
function listKeyColumns(
  filters: readonly ColumnFilter[],
  groupedColumns: readonly Column[],
  rowCount: number,
) {
  const getId = (column: Column) => getPrefixId(column, rowCount);
  const filteredColumns = filters
    .map(({ column }) => column)
    .sort(
      (left, right) =>
        Number(left.type === 'date') - Number(right.type === 'date') || (getId(left) < getId(right) ? -1 : 1),
    );
  return new Map([...filteredColumns, ...groupedColumns].map((column) => [getId(column), column]));
}

/** `filtersByLevel` is parallel to `levels`. */
function filterCells(levels: readonly Cells[], filtersByLevel: readonly ColumnFilter[][]): SelectedCells {
  let slices: Slices = [0, 1];
  levels.forEach((cells, level) => {
    slices = slices.map((parentCell) => cells.offsets[parentCell]!);
    for (const { column, condition } of filtersByLevel[level]!) {
      slices = filterSlicesByMask(
        slices,
        groupCells(cells, groupByValue(column)).codes,
        createMask(column, condition),
      );
    }
  });
  return { cells: levels.at(-1)!, slices };
}

/**
 * The cells that hold exactly the rows of `selection`, each within one group of `grouping`. Null if no pre-aggregate
 * serves them, so that the rows must be scanned. `measure` is the column that the scan reads, if any.
 */
export function selectCells(
  selection: Selection,
  grouping: Grouping,
  measure?: Column,
): SelectedCells[] | null {
  const { definition, scans } = selection;
  const groupedColumns = grouping.groupCount === 1 ? [] : grouping.columns;
  if (!definition || !groupedColumns || definition.tableRowCount === 0) return null;
  const { filters, tableRowCount } = definition;
  const columnsById = listKeyColumns(filters, groupedColumns, tableRowCount);
  const keyColumns = [...columnsById.values()];
  const leadColumn = keyColumns[0] ?? measure;
  if (!leadColumn) return null;

  const keyIds = [...columnsById.keys()];
  const shared = memoizeOn(
    selection.identity,
    `cells:${keyIds.join()}`,
    (): { parts?: SelectedCells[] } => ({}),
  );
  if (shared.parts) return shared.parts;

  const blocks = listBlocks(leadColumn, tableRowCount);
  const missingRowCount = sum(blocks, (block) =>
    isCellTreeCached(block, keyColumns) ? 0 : getRangeLength(block),
  );
  if (missingRowCount > 0 && !admitBuild({ keyColumns, tableRowCount, missingRowCount }, scans)) return null;
  const trees = blocks.map((block) => getCellTree(block, keyColumns));
  if (!trees.every((levels) => levels !== null)) return null;

  const filtersByKey = keyIds.map((id) =>
    filters.filter(({ column }) => getPrefixId(column, tableRowCount) === id),
  );
  shared.parts = trees.map((levels) => filterCells(levels, [[], ...filtersByKey]));
  return shared.parts;
}
