import type { Grouping } from '../table';
import { accumulateRowCounts } from './accumulate';
import { listAllRows } from './filter-rows';
import { sortRowsByCode } from './sort-rows';
import { takeGroups } from './take-rows';

export interface Pairs {
  /** Gives each row its pair of groups. */
  byRow: Grouping;
  /** These two merge the pairs back into each side's groups. */
  toOuter: Grouping;
  toInner: Grouping;
}

const WORD_BITS = 32;
/** Up to this many pairs, empty groups cost less than finding the pairs that occur. */
const MAX_CROSSED_PAIR_COUNT = 1_024;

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

/** https://graphics.stanford.edu/~seander/bithacks.html#CountBitsSetParallel */
function countBits(word: number): number {
  const twoBitCounts = word - ((word >>> 1) & 0x55555555);
  const fourBitCounts = (twoBitCounts & 0x33333333) + ((twoBitCounts >>> 2) & 0x33333333);
  return Math.imul((fourBitCounts + (fourBitCounts >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Takes one bit for every possible pair. A pair's number is the count of the set bits before its own. */
function numberPairsByBitmap(outer: Grouping, inner: Grouping): Grouping {
  const { codes, groupCount: bitCount } = crossGroupings(outer, inner);
  const words = new Int32Array(Math.ceil(bitCount / WORD_BITS));
  // A shift takes its distance modulo 32, so `1 << pair` is the pair's bit within the word `pair >>> 5`.
  for (let row = 0; row < codes.length; row++) words[codes[row]! >>> 5]! |= 1 << codes[row]!;
  const bitsBefore = new Int32Array(words.length);
  let groupCount = 0;
  for (let index = 0; index < words.length; index++) {
    bitsBefore[index] = groupCount;
    groupCount += countBits(words[index]!);
  }
  for (let row = 0; row < codes.length; row++) {
    const pair = codes[row]!;
    codes[row] = bitsBefore[pair >>> 5]! + countBits(words[pair >>> 5]! & ~(-1 << pair));
  }
  return { codes, groupCount };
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

/** Numbers the pairs of groups that occur, ordered by outer group and then by inner group. */
export function numberPairs(outer: Grouping, inner: Grouping): Grouping {
  const isSparse = outer.groupCount * inner.groupCount > WORD_BITS * outer.codes.length;
  return isSparse ? numberPairsBySorting(outer, inner) : numberPairsByBitmap(outer, inner);
}

/** One row of each group, or row 0 for a group without any. */
export function pickSampleRows({ codes, groupCount }: Grouping): Int32Array {
  const sampleRows = new Int32Array(groupCount);
  for (let row = 0; row < codes.length; row++) sampleRows[codes[row]!] = row;
  return sampleRows;
}

function encodeAllPairs(outer: Grouping, inner: Grouping): Pairs {
  const byRow = crossGroupings(outer, inner);
  const pairs = new Uint32Array(listAllRows(byRow.groupCount));
  return {
    byRow,
    toOuter: {
      codes: pairs.map((pair) => Math.floor(pair / inner.groupCount)),
      groupCount: outer.groupCount,
    },
    toInner: { codes: pairs.map((pair) => pair % inner.groupCount), groupCount: inner.groupCount },
  };
}

/** The pairs are ordered by outer group and then by inner group. Some may have no rows. */
export function encodePairs(outer: Grouping, inner: Grouping): Pairs {
  if (outer.groupCount * inner.groupCount <= Math.min(MAX_CROSSED_PAIR_COUNT, outer.codes.length))
    return encodeAllPairs(outer, inner);
  const byRow = numberPairs(outer, inner);
  const sampleRows = pickSampleRows(byRow);
  return { byRow, toOuter: takeGroups(outer, sampleRows), toInner: takeGroups(inner, sampleRows) };
}
