import type { Grouping } from '../table';
import { accumulateRowCounts } from './accumulate';
import { listAllRows } from './filter-rows';
import { sortRowsByCode } from './sort-rows';

export interface Pairs {
  /** Gives each row its pair of groups. */
  byRow: Grouping;
  /** These two merge the pairs back into each side's groups. */
  toOuter: Grouping;
  toInner: Grouping;
}

/** Gives each row the group into which `target` merges its group in `source`. */
export function mergeGroupings({ codes: sourceCodes }: Grouping, target: Grouping): Grouping {
  const targetCodes = target.codes;
  const codes = new Uint32Array(sourceCodes.length);
  for (let row = 0; row < codes.length; row++) codes[row] = targetCodes[sourceCodes[row]!]!;
  return { codes, groupCount: target.groupCount };
}

/** Gives each row the group `outerGroup * inner.groupCount + innerGroup`. */
export function crossGroupings(outer: Grouping, inner: Grouping): Grouping {
  const outerCodes = outer.codes;
  const { codes: innerCodes, groupCount: innerCount } = inner;
  const codes = new Uint32Array(outerCodes.length);
  for (let row = 0; row < codes.length; row++) codes[row] = outerCodes[row]! * innerCount + innerCodes[row]!;
  return { codes, groupCount: outer.groupCount * innerCount };
}

/** Takes memory for every possible pair. */
function numberPairsByCounting(outer: Grouping, inner: Grouping): Grouping {
  const crossed = crossGroupings(outer, inner);
  const rowCounts = accumulateRowCounts(listAllRows(crossed.codes.length), crossed);
  const codes = new Uint32Array(crossed.groupCount);
  let groupCount = 0;
  for (let pair = 0; pair < codes.length; pair++) if (rowCounts[pair]! > 0) codes[pair] = groupCount++;
  return mergeGroupings(crossed, { codes, groupCount });
}

/** Slower, but takes memory only for each row. */
function numberPairsBySorting(outer: Grouping, inner: Grouping): Grouping {
  const rows = listAllRows(outer.codes.length);
  const byInner = sortRowsByCode(rows, inner.codes, accumulateRowCounts(rows, inner));
  const sortedRows = sortRowsByCode(byInner, outer.codes, accumulateRowCounts(rows, outer));
  const codes = new Uint32Array(rows.length);
  let groupCount = 0;
  for (let i = 0, previousPair = -1; i < sortedRows.length; i++) {
    const row = sortedRows[i]!;
    const pair = outer.codes[row]! * inner.groupCount + inner.codes[row]!;
    if (pair !== previousPair) groupCount++;
    codes[row] = groupCount - 1;
    previousPair = pair;
  }
  return { codes, groupCount };
}

/** How the groups of `fine` merge into those of `coarse`. Each must lie within one group of `coarse`. */
function findMergeTarget(fine: Grouping, coarse: Grouping): Grouping {
  const codes = new Uint32Array(fine.groupCount);
  for (let row = 0; row < fine.codes.length; row++) codes[fine.codes[row]!] = coarse.codes[row]!;
  return { codes, groupCount: coarse.groupCount };
}

/** Numbers the pairs of groups that occur, ordered by outer group and then by inner group. */
export function encodePairs(outer: Grouping, inner: Grouping): Pairs {
  const isSparse = outer.groupCount * inner.groupCount > outer.codes.length;
  const byRow = isSparse ? numberPairsBySorting(outer, inner) : numberPairsByCounting(outer, inner);
  return { byRow, toOuter: findMergeTarget(byRow, outer), toInner: findMergeTarget(byRow, inner) };
}
