import { group, sort } from 'd3-array';

import { groupAll, groupByValue, groupSeparately } from './dictionary';
import { encodePairs, type Pairs } from './kernels/regroup-rows';
import { getOrEncode } from './memoize';
import type { Column, Grouping } from './table';

const MIN_ROWS_PER_COMPOSITE_GROUP = 6;

/** For some columns, the grouping to use in place of `groupByValue(column)`. */
export type DimensionGroupings = ReadonlyMap<Column, Grouping>;

/** Whether it pays to reduce `rowCount` rows to pairs of groups before working on them. */
export function hasFewPairs(outer: Grouping, inner: Grouping, rowCount: number): boolean {
  return outer.groupCount * inner.groupCount <= rowCount / 2;
}

/** A composite key of two groupings. It holds no counts or values, and is kept like a column's encoding. */
export function getPairs(outer: Grouping, inner: Grouping): Pairs {
  if (outer.groupCount === 1) {
    return { byRow: inner, toOuter: groupAll(inner.groupCount), toInner: groupSeparately(inner.groupCount) };
  }
  if (inner.groupCount === 1) {
    return { byRow: outer, toOuter: groupSeparately(outer.groupCount), toInner: groupAll(outer.groupCount) };
  }
  return getOrEncode('pairs', [outer.codes, inner.codes], () => encodePairs(outer, inner));
}

/** Whether merging the groups of `composite` takes less time than scanning `rowCount` rows again. */
export function isRollupFaster(composite: Grouping, rowCount: number): boolean {
  return composite.groupCount * MIN_ROWS_PER_COMPOSITE_GROUP <= rowCount;
}

/** Returns `groupings` in order, with neighbours set to roll up from a composite while it stays small. */
function combineGroupings(groupings: Grouping[]): Grouping[] {
  const [outer, inner, ...rest] = groupings;
  if (!outer || !inner) return groupings;
  const rowCount = outer.codes.length;
  const pairs = hasFewPairs(outer, inner, rowCount) && getPairs(outer, inner);
  if (!pairs || !isRollupFaster(pairs.byRow, rowCount)) {
    return [outer, ...combineGroupings([inner, ...rest])];
  }
  const { byRow, toOuter, toInner } = pairs;
  const [source = byRow, ...combinedRest] = combineGroupings([byRow, ...rest]);
  return [
    { ...outer, rollup: { source, target: toOuter } },
    { ...inner, rollup: { source, target: toInner } },
    ...combinedRest,
  ];
}

/** Lets the dimensions with few values among `columns` share one scan for each measure. */
export function groupDimensions(columns: readonly Column[]): DimensionGroupings {
  const dimensions = [...new Set(columns)]
    .map((column) => ({ column, grouping: groupByValue(column) }))
    // Scanning sorted groups is faster still.
    .filter(({ grouping }) => !grouping.groupEnds);
  const smallestFirst = sort(dimensions, ({ grouping }) => grouping.groupCount);
  const groupings = new Map<Column, Grouping>();
  // A call may span datasets, and only columns of one length can be crossed.
  for (const members of group(smallestFirst, ({ grouping }) => grouping.codes.length).values()) {
    const combined = combineGroupings(members.map(({ grouping }) => grouping));
    members.forEach(({ column }, index) => groupings.set(column, combined[index]!));
  }
  return groupings;
}
