import { groupAll, groupSeparately } from './dictionary';
import { encodePairs, type Pairs } from './kernels/regroup-rows';
import { getOrEncode } from './memoize';
import type { Grouping } from './table';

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
  const pairs = getOrEncode('pairs', [outer.codes, inner.codes], () => encodePairs(outer, inner));
  const columns = outer.columns && inner.columns && [...outer.columns, ...inner.columns];
  return { ...pairs, byRow: { ...pairs.byRow, columns } };
}
