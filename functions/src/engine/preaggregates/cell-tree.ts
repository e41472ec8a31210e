// A cell tree cuts sorted rows into pages, and gives each page a cell for every group that occurs in it. Its next
// level does the same to those cells. A slice of rows then takes a few cells of each level, and the rows at its ends.
import { createSharedCache } from '../../memory/shared-cache';
import { createStates, type Reducer } from '../kernels/accumulate';
import { findRowIndex, type Slices } from '../kernels/filter-rows';
import { pickSampleRows } from '../kernels/regroup-rows';
import { permuteValues, takeGroups } from '../kernels/take-rows';
import { getPrefixId } from '../lineage';
import { getObjectId } from '../memoize';
import { type Column, getRowCount, type Grouping } from '../table';
import { getOwnColumn } from '../targets/extended-table';
import { sliceGrouping, type SortOrder } from './sort-order';

/** Its items are the sorted rows, or the cells of the level below. The last few may be in no page. */
interface CellLevel {
  /** Page `i` has the items from `itemOffsets[i]` up to `itemOffsets[i + 1]`, and likewise its cells. */
  itemOffsets: Int32Array;
  cellOffsets: Int32Array;
  /** The group of each cell. */
  codes: Uint32Array;
}

export interface CellTree {
  /** Identifies the pages and cells, which do not depend on how the groups are numbered. */
  key: string;
  /** Indexed by position in the sort order. */
  byPosition: Grouping;
  levels: CellLevel[];
  /** A row of every group, and its code. They reveal whether a load has renumbered the groups. */
  sampleRows: Int32Array;
  sampleCodes: Uint32Array;
  /** The `getObjectId` of the codes that last passed that test. */
  verifiedCodesId: number;
}

/** A page ends once it has this many items for each of its cells, so a level is at most that fraction of the last. */
const ITEMS_PER_CELL = 8;

const trees = createSharedCache<CellTree>();
const cellStates = createSharedCache<Float64Array[]>();

/** A page may end only at one of the ascending `boundaries`, of which the first is 0. */
function createLevel(itemCodes: Uint32Array, groupCount: number, boundaries: Int32Array): CellLevel {
  const itemOffsets = [0];
  const cellOffsets = [0];
  const codes = new Uint32Array(Math.floor(itemCodes.length / ITEMS_PER_CELL) + groupCount);
  const lastPages = new Int32Array(groupCount).fill(-1);
  for (let boundary = 1, item = 0, cellCount = 0, page = 0; boundary < boundaries.length; boundary++) {
    for (const end = boundaries[boundary]!; item < end; item++) {
      const code = itemCodes[item]!;
      if (lastPages[code] === page) continue;
      lastPages[code] = page;
      codes[cellCount++] = code;
    }
    if (item - itemOffsets[page]! < ITEMS_PER_CELL * (cellCount - cellOffsets[page]!)) continue;
    itemOffsets.push(item);
    cellOffsets.push(cellCount);
    page++;
  }
  return {
    itemOffsets: new Int32Array(itemOffsets),
    cellOffsets: new Int32Array(cellOffsets),
    codes: codes.slice(0, cellOffsets.at(-1)),
  };
}

function createTree(key: string, order: SortOrder, grouping: Grouping): CellTree {
  const byRow = sliceGrouping(grouping, order.block);
  const byPosition = { codes: permuteValues(byRow.codes, order.positions), groupCount: byRow.groupCount };
  const levels: CellLevel[] = [];
  let level = createLevel(byPosition.codes, byRow.groupCount, order.levels.at(-1)!.rowOffsets);
  for (; level.codes.length > 0; level = createLevel(level.codes, byRow.groupCount, level.cellOffsets))
    levels.push(level);
  const sampleRows = pickSampleRows(byRow);
  const sampleCodes = takeGroups(byRow, sampleRows).codes;
  return { key, byPosition, levels, sampleRows, sampleCodes, verifiedCodesId: getObjectId(grouping.codes) };
}

/** Whether `grouping` numbers its groups as `tree` does. */
function verifyCodes(tree: CellTree, { block }: SortOrder, { codes }: Grouping): boolean {
  const codesId = getObjectId(codes);
  if (tree.verifiedCodesId === codesId) return true;
  if (!tree.sampleRows.every((row, index) => codes[block.start + row] === tree.sampleCodes[index]))
    return false;
  tree.verifiedCodesId = codesId;
  return true;
}

/** A budget's rows renumber the groups, so queries with and without them would keep replacing each other's tree. */
function getTreeKey({ id, block }: SortOrder, groupedColumns: readonly Column[]): string {
  const columnKeys = groupedColumns.map(
    (column) =>
      `${getPrefixId(column, block.end)}+${getRowCount(column) - getRowCount(getOwnColumn(column))}`,
  );
  return `${id}/${columnKeys.join()}`;
}

export function hasCellTree(order: SortOrder, groupedColumns: readonly Column[]): boolean {
  return trees.get(getTreeKey(order, groupedColumns)) !== undefined;
}

/** `grouping` must have a group for each combination of values in `groupedColumns`. */
export function getCellTree(
  order: SortOrder,
  grouping: Grouping,
  groupedColumns: readonly Column[],
): CellTree {
  const key = getTreeKey(order, groupedColumns);
  const cached = trees.get(key);
  if (cached && verifyCodes(cached, order, grouping)) return cached;
  const tree = createTree(key, order, grouping);
  trees.set(key, tree);
  return tree;
}

/** Divides ascending slices of a level's items into the cells of whole pages, and the items at their edges. */
function splitAtPages(slices: Slices, { itemOffsets, cellOffsets }: CellLevel) {
  const edges: number[] = [];
  const cells: number[] = [];
  for (let slice = 0, firstPage = 0; slice < slices.length; slice += 2) {
    const start = slices[slice]!;
    const end = slices[slice + 1]!;
    firstPage = findRowIndex(itemOffsets, start, firstPage);
    const endPage = findRowIndex(itemOffsets, end + 1, firstPage) - 1;
    if (firstPage < endPage) {
      edges.push(start, itemOffsets[firstPage]!, itemOffsets[endPage]!, end);
      cells.push(cellOffsets[firstPage]!, cellOffsets[endPage]!);
    } else {
      edges.push(start, end);
    }
  }
  return { edges, cells };
}

/** The rows of `slices` as few items: slices of the sorted rows, then slices of the cells of each level. */
export function coverSlices({ levels }: CellTree, slices: Slices): Slices[] {
  const cover = [slices];
  for (const level of levels) {
    const { edges, cells } = splitAtPages(cover.pop()!, level);
    cover.push(edges, cells);
  }
  return cover;
}

/** The states of the cells of each level. */
function computeCellStates<Values>(tree: CellTree, reducer: Reducer<Values>, values: Values): Float64Array[] {
  const { byPosition, levels } = tree;
  const groupStates = createStates(reducer, byPosition.groupCount);
  const statesByLevel: Float64Array[] = [];
  for (const [depth, { itemOffsets, cellOffsets, codes }] of levels.entries()) {
    const states = new Float64Array(codes.length);
    for (let page = 0, cell = 0; cell < codes.length; page++) {
      const items = [itemOffsets[page]!, itemOffsets[page + 1]!];
      if (depth === 0) reducer.reduceRows(groupStates, byPosition.codes, items, values);
      else reducer.mergeStates(groupStates, levels[depth - 1]!.codes, items, statesByLevel[depth - 1]!);
      for (const end = cellOffsets[page + 1]!; cell < end; cell++) {
        states[cell] = groupStates[codes[cell]!]!;
        groupStates[codes[cell]!] = reducer.identity;
      }
    }
    statesByLevel.push(states);
  }
  return statesByLevel;
}

/** Folds the rows of `cover` into `states`. `values` are in the sort order, and their cells' states are kept. */
export function reduceCover<Values extends object | null>(
  states: Float64Array,
  { tree, cover }: { tree: CellTree; cover: readonly Slices[] },
  reducer: Reducer<Values>,
  values: Values,
): void {
  const key = `${tree.key}/${reducer.name}/${values ? getObjectId(values) : ''}`;
  const statesByLevel = cellStates.getOrCompute(key, () => computeCellStates(tree, reducer, values));
  reducer.reduceRows(states, tree.byPosition.codes, cover[0]!, values);
  tree.levels.forEach(({ codes }, depth) =>
    reducer.mergeStates(states, codes, cover[depth + 1]!, statesByLevel[depth]!),
  );
}
