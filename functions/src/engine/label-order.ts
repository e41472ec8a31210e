import type { RowSort } from '@core/queries/query';

import { FIRST_VALUE_CODE } from './dictionary';
import { compareAlphabetically } from './kernels/compare-labels';
import { listAllRows } from './kernels/filter-rows';
import { presortLabels } from './kernels/presort-labels';
import { sortInSteps } from './kernels/sort-in-steps';
import { type Comparator, sortRange } from './kernels/sort-range';
import { getOrEncodeInSteps, memoizeByColumn } from './memoize';
import { runSteps, type Steps } from './steps';
import type { TextColumn } from './table';
import { createPositionComparator, getValuePositions } from './value-order';

/** The labels at one end of the order that are sorted for a table's first pages. */
const LEADING_LABEL_COUNT = 256;
const LABELS_PER_STEP = 65_536;

/** By the column's order of values, and otherwise alphabetically. */
export function createTextComparator(column: TextColumn): (left: string, right: string) => number {
  const positions = getValuePositions(column);
  if (positions.size === 0) return compareAlphabetically;
  const comparePositions = createPositionComparator(positions);
  return (left, right) => comparePositions(left, right) || compareAlphabetically(left, right);
}

function createCodeComparator(column: TextColumn): Comparator {
  const { labels } = column;
  const compareText = createTextComparator(column);
  return (left, right) => compareText(labels[left]!, labels[right]!) || left - right;
}

function* orderLabels(column: TextColumn): Steps<Int32Array> {
  // Comparisons are slow, and a merge sort makes far fewer on nearly sorted input.
  const codes = Array.from((yield* presortLabels(column.labels)).subarray(FIRST_VALUE_CODE));
  return new Int32Array(yield* sortInSteps(codes, createCodeComparator(column)));
}

function* selectLeadingLabels(column: TextColumn, direction: RowSort['direction']): Steps<Int32Array> {
  const compareCodes = createCodeComparator(column);
  const allCodes = listAllRows(column.labels.length).subarray(FIRST_VALUE_CODE);
  // Ids tend to be loaded in ascending order. Meeting the leading ones first dismisses the rest by one comparison.
  const [codes, compare]: [Int32Array, Comparator] =
    direction === 'asc'
      ? [allCodes, compareCodes]
      : [allCodes.toReversed(), (left, right) => compareCodes(right, left)];
  let leadingCodes: Int32Array = new Int32Array(0);
  for (let start = 0; start < codes.length; start += LABELS_PER_STEP) {
    const stepCodes = codes.subarray(start, start + LABELS_PER_STEP);
    const candidates = new Int32Array(leadingCodes.length + stepCodes.length);
    candidates.set(leadingCodes);
    candidates.set(stepCodes, leadingCodes.length);
    leadingCodes = sortRange(candidates, compare, 0, LEADING_LABEL_COUNT);
    yield;
  }
  return leadingCodes;
}

/** The first codes of `sortLabelCodes`, or for `desc` its last ones in reverse. They take no full sort. */
export function sortLeadingLabelCodes(
  column: TextColumn,
  direction: RowSort['direction'],
): Steps<Int32Array> {
  return getOrEncodeInSteps(`leadingLabels:${direction}`, [column], () =>
    selectLeadingLabels(column, direction),
  );
}

export function sortLabelCodesInSteps(column: TextColumn): Steps<Int32Array> {
  return getOrEncodeInSteps('labelOrder', [column], () => orderLabels(column));
}

/** The codes of a column's labels in the order of `createTextComparator`, without the blank. */
export function sortLabelCodes(column: TextColumn): Int32Array {
  return runSteps(sortLabelCodesInSteps(column));
}

/** The rank of each label in `sortLabelCodes`, by code. */
export const getLabelRanks = memoizeByColumn((column: TextColumn) => {
  const ranks = new Int32Array(column.labels.length);
  sortLabelCodes(column).forEach((code, rank) => (ranks[code] = rank));
  return ranks;
});
