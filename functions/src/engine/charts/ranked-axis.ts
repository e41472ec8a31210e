import { MAX_GROUPS } from '@core/common/limits';
import type { GroupOrder } from '@core/queries/query';
import { OTHER_LABEL } from '@core/queries/results';

import type { Aggregate } from '../aggregate';
import { BLANK_CODE, decodeLabel } from '../dictionary';
import { compareAlphabetically } from '../kernels/compare-labels';
import { createTextComparator } from '../label-order';
import { allocateFloat64, allocateUint32 } from '../pooled-arrays';
import { isYearColumn } from '../profile';
import { selectValue } from '../statistics';
import type { Column } from '../table';
import { hasValueOrder } from '../value-order';
import type { Axis, GroupHeader } from './axis';

type RankedValues = Pick<Aggregate, 'rowCounts' | 'computeValues'>;
type CodeComparator = (left: number, right: number) => number;

const BUCKETS_PER_RANK = 3;

function compareCodeUnits(left: string, right: string): number {
  return left < right ? -1 : 1;
}

/** Orders distinct codes by their values, with the blank last. */
function createLabelComparator(
  column: Column,
  compareText: (left: string, right: string) => number,
): CodeComparator {
  return (left, right) => {
    if (left === BLANK_CODE || right === BLANK_CODE) return right - left;
    return column.type === 'text' ? compareText(column.labels[left]!, column.labels[right]!) : left - right;
  };
}

/**
 * A score that at least `limit` groups reach, and seldom many more: the `limit`th highest among the maximums of
 * interleaved buckets. Few groups then have to be inserted into the ranking.
 */
function estimateCutoffScore(
  values: Float64Array,
  rowCounts: Int32Array,
  sign: number,
  limit: number,
): number {
  const bucketCount = BUCKETS_PER_RANK * limit;
  if (values.length <= bucketCount / 2) return -Infinity;
  const maxScores = allocateFloat64(bucketCount).fill(-Infinity);
  for (let start = 0; start < values.length; start += bucketCount) {
    for (let code = start, end = Math.min(start + bucketCount, values.length); code < end; code++) {
      const score = sign * values[code]!;
      if (score > maxScores[code - start]! && rowCounts[code] !== 0) maxScores[code - start] = score;
    }
  }
  return selectValue(maxScores, bucketCount - limit);
}

/** The first `limit` non-empty groups by descending `sign` × value, with null values last. */
function findTopCodes(
  byValue: RankedValues,
  sign: number,
  limit: number,
  breakTie: CodeComparator,
): number[] {
  const { rowCounts } = byValue;
  const values = byValue.computeValues();
  const topCodes: number[] = [];
  const topScores: number[] = [];
  let cutoffScore = estimateCutoffScore(values, rowCounts, sign, limit);
  for (let code = 0; code < values.length; code++) {
    // Of 100,000 groups, nearly all lose against the last one that is kept.
    if (sign * values[code]! < cutoffScore || rowCounts[code] === 0) continue;
    const score = Number.isNaN(values[code]) ? -Infinity : sign * values[code]!;
    if (score < cutoffScore) continue;
    if (topCodes.length === limit && (cutoffScore - score || breakTie(code, topCodes[limit - 1]!)) > 0)
      continue;
    let rank = 0;
    for (let end = topCodes.length; rank < end;) {
      const middle = (rank + end) >> 1;
      if ((topScores[middle]! - score || breakTie(code, topCodes[middle]!)) > 0) rank = middle + 1;
      else end = middle;
    }
    for (let i = Math.min(topCodes.length, limit - 1); i > rank; i--) {
      topCodes[i] = topCodes[i - 1]!;
      topScores[i] = topScores[i - 1]!;
    }
    topCodes[rank] = code;
    topScores[rank] = score;
    if (topCodes.length === limit) cutoffScore = topScores[limit - 1]!;
  }
  return topCodes;
}

/** The last `limit` non-empty groups of a number column, from the highest value down. */
function findHighestCodes({ rowCounts }: RankedValues, limit: number): number[] {
  return [...rowCounts.keys()]
    .filter((code) => rowCounts[code]! > 0)
    .reverse()
    .slice(0, limit);
}

function getDefaultOrder(column: Column): Omit<GroupOrder, 'index'> {
  return hasValueOrder(column) ? { by: 'dimension', direction: 'asc' } : { by: 'metric', direction: 'desc' };
}

/**
 * Keeps `topCount` values by name and merges the rest into Other, unless the rest is a single value.
 * Without `order`, they run in their own order if they have one, and otherwise from the largest.
 */
export function createRankedAxis(
  column: Column,
  byValue: RankedValues,
  { order = getDefaultOrder(column), topCount }: { order?: Omit<GroupOrder, 'index'>; topCount: number },
): Axis {
  const breakTie = createLabelComparator(column, compareCodeUnits);
  const keepsSmallest = order.by === 'metric' && order.direction === 'asc';
  // Like periods, too many years lose the earliest. Keeping the largest would leave holes in the series.
  const keepsLatest = order.by === 'dimension' && topCount === MAX_GROUPS - 1 && isYearColumn(column);
  const topCodes = keepsLatest
    ? findHighestCodes(byValue, topCount + 2)
    : findTopCodes(byValue, keepsSmallest ? -1 : 1, topCount + 2, breakTie);
  const hasOther = topCodes.length > topCount + 1;
  const namedCodes = hasOther ? topCodes.slice(0, topCount) : topCodes;
  if (order.by === 'dimension') {
    namedCodes.sort(
      createLabelComparator(
        column,
        column.type === 'text' ? createTextComparator(column) : compareAlphabetically,
      ),
    );
    if (order.direction === 'desc') namedCodes.reverse();
  }

  const codes = allocateUint32(byValue.rowCounts.length).fill(namedCodes.length);
  namedCodes.forEach((code, index) => (codes[code] = index));
  const headers = namedCodes.map((code): GroupHeader => ({ label: decodeLabel(column, code) }));
  if (hasOther) headers.push({ label: OTHER_LABEL, other: true });
  const groups = { codes, groupCount: headers.length + 1 };
  return { headers, groups, getRunningGroups: () => groups, isContinuous: false };
}
