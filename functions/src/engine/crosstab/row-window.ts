// Which outer and inner groups an answer holds, and in what order.
import { ROWS_PER_PAGE } from '@core/common/limits';
import type { CrosstabResult } from '@core/queries/crosstab';
import { getGroupKey } from '@core/queries/group-key';
import type { Query } from '@core/queries/query';
import { bisectLeft, bisectRight } from 'd3-array';

import { type Comparator, sortRange } from '../kernels/sort-range';
import { clampPageIndex } from '../table-page';
import { findLeaves } from './cell-sets';
import type { Cube } from './cube';

/** The inner groups that come with each outer group of a page, so that it opens at once and offline. */
const PREVIEW_LIMITS = { groupCount: 12, valueCount: 10_000 };
/** A chunk of an export ends at either limit. */
const CHUNK_LIMITS = { rowCount: 2_000, valueCount: 40_000 };

/** The groups of one row dimension that are shown, ascending, and their order. */
export interface RankedLevel {
  groups: Int32Array;
  compare: Comparator;
}

export interface RowReference {
  levelIndex: number;
  group: number;
  childCount?: number;
}

interface RowWindow extends Pick<CrosstabResult, 'groupCount' | 'pageIndex'> {
  references: RowReference[];
}

type WindowRequest = Pick<Query<'crosstab'>, 'pageIndex' | 'pageSize' | 'parentKey' | 'rowOffset'>;

function createRowTree({ levels }: Cube, outer: RankedLevel, inner: RankedLevel | undefined) {
  const innerGroups = inner?.groups ?? new Int32Array(0);
  const innerLeaves = inner && findLeaves(levels[1]!.groups);
  // Ascending, because inner groups are numbered by outer group first.
  const parents = innerGroups.map((group) => levels[0]!.groups.codes[innerLeaves![group]!]!);
  const getChildren = (parent: number) =>
    innerGroups.subarray(bisectLeft(parents, parent), bisectRight(parents, parent));

  return {
    countChildren: (parent: number) => getChildren(parent).length,
    listOuterRows: (start: number, end: number) =>
      Array.from(sortRange(outer.groups, outer.compare, start, end), (group): RowReference => ({
        levelIndex: 0,
        group,
        ...(inner && { childCount: getChildren(group).length }),
      })),
    listInnerRows: (parent: number, start: number, end: number): RowReference[] =>
      inner
        ? Array.from(sortRange(getChildren(parent), inner.compare, start, end), (group) => ({
            levelIndex: 1,
            group,
          }))
        : [],
  };
}

/** The rows from `start` up to `end` of the table with every outer group open. */
function listChunkRows(tree: ReturnType<typeof createRowTree>, start: number, end: number): RowReference[] {
  const references: RowReference[] = [];
  let position = 0;
  for (const parent of tree.listOuterRows(0, end)) {
    if (position >= end) break;
    if (position >= start) references.push(parent);
    const firstChild = position + 1;
    position = firstChild + (parent.childCount ?? 0);
    if (position > start)
      references.push(...tree.listInnerRows(parent.group, Math.max(0, start - firstChild), end - firstChild));
  }
  return references;
}

export function selectRowWindow(
  cube: Cube,
  [outer, inner]: readonly RankedLevel[],
  { pageIndex: requestedIndex, pageSize = ROWS_PER_PAGE, parentKey, rowOffset }: WindowRequest,
  valuesPerRow: number,
): RowWindow {
  if (!outer) return { references: [], groupCount: 0, pageIndex: 0 };
  const tree = createRowTree(cube, outer, inner);

  function selectPage(
    groupCount: number,
    listRows: (start: number, end: number) => RowReference[],
  ): RowWindow {
    const pageIndex = clampPageIndex(requestedIndex, groupCount, pageSize);
    return { references: listRows(pageIndex * pageSize, (pageIndex + 1) * pageSize), groupCount, pageIndex };
  }

  if (rowOffset !== undefined) {
    const chunkSize = Math.min(CHUNK_LIMITS.rowCount, Math.ceil(CHUNK_LIMITS.valueCount / valuesPerRow));
    return {
      references: listChunkRows(tree, rowOffset, rowOffset + chunkSize),
      groupCount: outer.groups.length,
      pageIndex: 0,
    };
  }
  if (parentKey !== undefined) {
    const getKey = (group: number) =>
      getGroupKey({ label: cube.dimensions[0]!.getLabel(cube.levels[0]!.valueCodes[group]!) });
    const parent = outer.groups.find((group) => getKey(group) === parentKey) ?? -1;
    return selectPage(tree.countChildren(parent), (start, end) => tree.listInnerRows(parent, start, end));
  }
  return selectPage(outer.groups.length, (start, end) => {
    const parents = tree.listOuterRows(start, end);
    const previewCount = Math.min(
      PREVIEW_LIMITS.groupCount,
      Math.floor(PREVIEW_LIMITS.valueCount / (parents.length * valuesPerRow)),
    );
    return parents.flatMap((parent) => [parent, ...tree.listInnerRows(parent.group, 0, previewCount)]);
  });
}
