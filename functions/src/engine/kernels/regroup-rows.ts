import type { Grouping } from '../table';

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

/** The groupings that merge the pairs of `crossGroupings(outer, inner)` back into each side's groups. */
export function uncrossGroupings(outer: Grouping, inner: Grouping): [Grouping, Grouping] {
  const outerCodes = new Uint32Array(outer.groupCount * inner.groupCount);
  const innerCodes = new Uint32Array(outerCodes.length);
  for (let outerGroup = 0, pair = 0; outerGroup < outer.groupCount; outerGroup++) {
    for (let innerGroup = 0; innerGroup < inner.groupCount; innerGroup++, pair++) {
      outerCodes[pair] = outerGroup;
      innerCodes[pair] = innerGroup;
    }
  }
  return [
    { codes: outerCodes, groupCount: outer.groupCount },
    { codes: innerCodes, groupCount: inner.groupCount },
  ];
}

/** Whether it pays to reduce `rowCount` rows to pairs of groups before working on them. */
export function hasFewPairs(outer: Grouping, inner: Grouping, rowCount: number): boolean {
  return outer.groupCount * inner.groupCount <= rowCount / 2;
}
