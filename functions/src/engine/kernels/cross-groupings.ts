import type { Grouping } from '../table';
import type { MergedGrouping } from './sorted-rows';

/** Gives each of `rows` the group `outerGroup * innerGroupCount + innerGroup`, which must fit 16 bits. */
export function crossGroupings(rows: Int32Array, outer: MergedGrouping, inner: MergedGrouping): Grouping {
  const {
    rowCodes: outerCodes,
    merged: { codes: outerGroups },
  } = outer;
  const {
    rowCodes: innerCodes,
    merged: { codes: innerGroups, groupCount: innerCount },
  } = inner;
  const codes = new Uint16Array(outerCodes.length);
  for (let i = 0; i < rows.length; i++) {
    const row = rows[i]!;
    codes[row] = outerGroups[outerCodes[row]!]! * innerCount + innerGroups[innerCodes[row]!]!;
  }
  return { codes, groupCount: outer.merged.groupCount * innerCount };
}
