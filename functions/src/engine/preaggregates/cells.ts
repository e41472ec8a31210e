// A pre-aggregate divides a block of rows into cells, one for each combination of values of its keys, and keeps
// each scan's state by cell. Each key subdivides the cells of those before it, so they form a tree.
import { createSharedCache } from '../../memory/shared-cache';
import { groupAll } from '../dictionary';
import { numberPairs, pickSampleRows, takeGroups } from '../kernels/regroup-rows';
import { getRangeLength, type RowRange } from '../lineage';
import { getObjectId, getOrEncode } from '../memoize';
import type { Grouping } from '../table';
import { type CellKey, getKeyId, groupByKey } from './keys';

export interface Cells {
  id: string;
  /** The rows below count from its start. */
  block: RowRange;
  /** Gives each row its cell. */
  byRow: Grouping;
  /** One row of each cell. It stands in for the cell's values, whose dictionary codes a load may change. */
  sampleRows: Int32Array;
  /** Cell `i` of the previous key is divided into the cells from `offsets[i]` up to `offsets[i + 1]`. */
  offsets: Int32Array;
}

/** Up to this many cells are worth their memory even with one row each, because a filter finds them without a pass. */
const SMALL_CELL_COUNT = 200_000;
const MIN_ROWS_PER_CELL = 3;

/** `cells` is null if there are too many of them. */
const divisions = createSharedCache<{ cells: Cells | null }>();
const cellStates = createSharedCache();

function createRoot(block: RowRange): Cells {
  return {
    id: `${block.start}-${block.end}`,
    block,
    byRow: groupAll(getRangeLength(block)),
    sampleRows: Int32Array.of(0),
    offsets: Int32Array.of(0, 1),
  };
}

function sliceGrouping({ codes, groupCount }: Grouping, { start, end }: RowRange): Grouping {
  return { codes: codes.subarray(start, end), groupCount };
}

function divideCells(parent: Cells, key: CellKey): Cells | null {
  const { block } = parent;
  const byRow = numberPairs(parent.byRow, sliceGrouping(groupByKey(key), block));
  const cellCount = byRow.groupCount;
  if (cellCount > SMALL_CELL_COUNT && cellCount * MIN_ROWS_PER_CELL > getRangeLength(block)) return null;

  const sampleRows = pickSampleRows(byRow);
  const parentCells = takeGroups(parent.byRow, sampleRows).codes;
  const offsets = new Int32Array(parent.byRow.groupCount + 1);
  for (let cell = 0; cell < cellCount; cell++) offsets[parentCells[cell]! + 1] = cell + 1;
  return { id: String(getObjectId(sampleRows)), block, byRow, sampleRows, offsets };
}

function getDivisionKey({ id, block }: Cells, key: CellKey): string {
  return `${id}/${getKeyId(key, block.end)}`;
}

/** Whether `getCellTree` would answer without reading rows. */
export function isCellTreeCached(block: RowRange, keys: readonly CellKey[]): boolean {
  let parent = createRoot(block);
  for (const key of keys) {
    const division = divisions.get(getDivisionKey(parent, key));
    if (!division?.cells) return division !== undefined;
    parent = division.cells;
  }
  return true;
}

/** `block` as one cell, and then as divided by each of `keys` in turn. Null if that gives too many cells. */
export function getCellTree(block: RowRange, keys: readonly CellKey[]): Cells[] | null {
  const levels = [createRoot(block)];
  for (const key of keys) {
    const parent = levels.at(-1)!;
    const { cells } = divisions.getOrCompute(getDivisionKey(parent, key), () => ({
      cells: divideCells(parent, key),
    }));
    if (!cells) return null;
    levels.push(cells);
  }
  return levels;
}

/** How `cells` merge into the groups of `grouping`, which must give all rows of a cell the same group. */
export function groupCells({ id, block, sampleRows }: Cells, grouping: Grouping): Grouping {
  if (grouping.groupCount === 1) return groupAll(sampleRows.length);
  return getOrEncode(`cell-groups:${id}`, [grouping.codes], () =>
    takeGroups(sliceGrouping(grouping, block), sampleRows),
  );
}

/** Keeps the states of `cells` across calls. `key` must identify `reduceRows` and the values that it reads. */
export function getCellStates<States extends object>(
  { id }: Cells,
  key: string,
  reduceRows: () => States,
): States {
  return cellStates.getOrCompute(`${id}/${key}`, reduceRows) as States;
}
