import { OTHER_LABEL } from '@core/results';
import type { WidgetOptions } from '@core/widgets';

import type { Aggregate } from '../aggregate';
import { BLANK_CODE, decodeValue } from '../dictionary';
import type { Column } from '../table';
import { compareAlphabetically } from '../table-page';
import type { Axis, GroupHeader } from './axis';

type CodeComparator = (left: number, right: number) => number;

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

/** The first `limit` non-empty groups by descending `sign` × value, with null values last. */
function findTopCodes(byValue: Aggregate, sign: number, limit: number, breakTie: CodeComparator): number[] {
  const { rowCounts } = byValue;
  const values = byValue.computeValues();
  const getScore = (code: number) => (Number.isNaN(values[code]) ? -Infinity : sign * values[code]!);
  const compare: CodeComparator = (left, right) => getScore(right) - getScore(left) || breakTie(left, right);
  // Most of 100,000 groups lose against the worst one that was kept, so few are ever sorted.
  const candidates: number[] = [];
  let cutoffCode: number | undefined;
  let cutoffScore = -Infinity;
  for (let code = 0; code < values.length; code++) {
    if (sign * values[code]! < cutoffScore || rowCounts[code] === 0) continue;
    if (cutoffCode !== undefined && compare(code, cutoffCode) > 0) continue;
    if (candidates.push(code) < 2 * limit) continue;
    candidates.sort(compare).splice(limit);
    cutoffCode = candidates[limit - 1]!;
    cutoffScore = getScore(cutoffCode);
  }
  return candidates.sort(compare).slice(0, limit);
}

/** Keeps `topCount` values by name and merges the rest into Other, unless the rest is a single value. */
export function createRankedAxis(
  column: Column,
  byValue: Aggregate,
  { sort, topCount }: Required<Pick<WidgetOptions, 'sort' | 'topCount'>>,
): Axis {
  const breakTie = createLabelComparator(column, compareCodeUnits);
  const topCodes = findTopCodes(byValue, sort === 'smallest' ? -1 : 1, topCount + 2, breakTie);
  const hasOther = topCodes.length > topCount + 1;
  const namedCodes = hasOther ? topCodes.slice(0, topCount) : topCodes;
  if (sort === 'label') namedCodes.sort(createLabelComparator(column, compareAlphabetically));

  const codes = new Uint16Array(byValue.rowCounts.length).fill(namedCodes.length);
  namedCodes.forEach((code, index) => (codes[code] = index));
  const headers = namedCodes.map((code): GroupHeader => ({
    label: decodeValue(column, code)?.toString() ?? null,
  }));
  if (hasOther) headers.push({ label: OTHER_LABEL, other: true });
  const groups = { codes, groupCount: headers.length + 1 };
  return { headers, groups, runningGroups: groups, isContinuous: false };
}
