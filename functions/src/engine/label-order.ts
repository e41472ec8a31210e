import { FIRST_VALUE_CODE } from './dictionary';
import { presortLabels } from './kernels/presort-labels';
import { sortInSteps } from './kernels/sort-in-steps';
import { getOrEncodeInSteps, memoizeByColumn } from './memoize';
import { runSteps, type Steps } from './steps';
import type { TextColumn } from './table';
import { createPositionComparator, getValuePositions } from './value-order';

/** Alphabetical, with "Store 2" before "Store 10". The locale is fixed, so every user gets one order. */
export const compareAlphabetically = new Intl.Collator('en', { numeric: true }).compare;

/** By the column's order of values, and otherwise alphabetically. */
export function createTextComparator(column: TextColumn): (left: string, right: string) => number {
  const comparePositions = createPositionComparator(getValuePositions(column));
  return (left, right) => comparePositions(left, right) || compareAlphabetically(left, right);
}

function* orderLabels(column: TextColumn): Steps<Int32Array> {
  const { labels } = column;
  const compareText = createTextComparator(column);
  // The collator is slow, and a merge sort calls it far less often on nearly sorted input.
  const codes = Array.from((yield* presortLabels(labels)).subarray(FIRST_VALUE_CODE));
  return new Int32Array(
    yield* sortInSteps(codes, (left, right) => compareText(labels[left]!, labels[right]!) || left - right),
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
