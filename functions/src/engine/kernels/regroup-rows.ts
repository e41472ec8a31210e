import type { Grouping } from '../table';
import { accumulateRowCounts } from './accumulate';
import { listAllRows } from './filter-rows';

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

/** Numbers the pairs of groups that occur, ordered by outer group and then by inner group. */
export function encodePairs(outer: Grouping, inner: Grouping): Pairs {
  const crossed = crossGroupings(outer, inner);
  const rowCounts = accumulateRowCounts(listAllRows(crossed.codes.length), crossed);
  const pairs: number[] = [];
  const codeByPair = new Uint32Array(crossed.groupCount);
  for (let pair = 0; pair < codeByPair.length; pair++) {
    codeByPair[pair] = pairs.length;
    if (rowCounts[pair]! > 0) pairs.push(pair);
  }
  const outerCodes = Uint32Array.from(pairs, (pair) => Math.floor(pair / inner.groupCount));
  const innerCodes = Uint32Array.from(pairs, (pair) => pair % inner.groupCount);
  return {
    byRow: mergeGroupings(crossed, { codes: codeByPair, groupCount: pairs.length }),
    toOuter: { codes: outerCodes, groupCount: outer.groupCount },
    toInner: { codes: innerCodes, groupCount: inner.groupCount },
  };
}
