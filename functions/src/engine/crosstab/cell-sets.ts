import { groupAll } from '../dictionary';
import { crossGroupings, mergeGroupings } from '../kernels/regroup-rows';
import type { Grouping } from '../table';
import type { Cube, CubeDimension } from './cube';

/** Some cells that have the same dimensions, such as the outer groups of one page. */
export interface CellSet {
  dimensions: CubeDimension[];
  cellCount: number;
  /** Gives each leaf its cell. The leaves of no cell get groups from `cellCount` on. */
  byCell: Grouping;
  getCode: (dimension: CubeDimension, cell: number) => number;
}

/** Numbers the `selected` ones of `groupCount` groups in their order. One more group takes all others. */
export function selectGroups(selected: Int32Array, groupCount: number): Grouping {
  const codes = new Uint32Array(groupCount).fill(selected.length);
  selected.forEach((group, index) => (codes[group] = index));
  return { codes, groupCount: selected.length + 1 };
}

/** For each group of `leafGroups`, one of its leaves. */
export function findLeaves({ codes, groupCount }: Grouping): Int32Array {
  const leaves = new Int32Array(groupCount);
  for (let leaf = 0; leaf < codes.length; leaf++) leaves[codes[leaf]!] = leaf;
  return leaves;
}

export function createTotalSet({ byRow }: Cube): CellSet {
  return { dimensions: [], cellCount: 1, byCell: groupAll(byRow.groupCount), getCode: () => 0 };
}

/** One cell for each of `groups`, which belong to the level at `levelIndex`. */
export function createRowSet({ dimensions, levels }: Cube, levelIndex: number, groups: Int32Array): CellSet {
  const levelGroups = levels[levelIndex]!.groups;
  const byCell = mergeGroupings(levelGroups, selectGroups(groups, levelGroups.groupCount));
  const leaves = findLeaves(byCell);
  return {
    dimensions: dimensions.slice(0, levelIndex + 1),
    cellCount: groups.length,
    byCell,
    getCode: ({ byValue }, cell) => byValue.codes[leaves[cell]!]!,
  };
}

/** Divides each cell of `set` by `pivot`, into the cells from `cell * pivot.byValue.groupCount` on. */
export function crossWithPivot(set: CellSet, pivot: CubeDimension): CellSet {
  const codeCount = pivot.byValue.groupCount;
  return {
    dimensions: [...set.dimensions, pivot],
    cellCount: set.cellCount * codeCount,
    byCell: crossGroupings(set.byCell, pivot.byValue),
    getCode: (dimension, cell) =>
      dimension === pivot ? cell % codeCount : set.getCode(dimension, Math.floor(cell / codeCount)),
  };
}
