import { range } from 'd3-array';

import { FIRST_VALUE_CODE } from './dictionary';
import { sortInSteps } from './kernels/sort-in-steps';
import { getOrEncodeInSteps, memoizeByColumn } from './memoize';
import { runSteps, type Steps } from './steps';
import type { TextColumn } from './table';
import { createPositionComparator, getValuePositions } from './value-order';

const DIGIT_RUNS = /\d+/g;
const PADDED_DIGIT_COUNT = 12;
/** Bounds the memory that the keys take. */
const KEY_PREFIX_LENGTH = 40;
const KEYS_PER_STEP = 8_192;

/** Alphabetical, with "Store 2" before "Store 10". The locale is fixed, so every user gets one order. */
export const compareAlphabetically = new Intl.Collator('en', { numeric: true }).compare;

/** A string whose code units sort nearly as `compareAlphabetically` sorts `label`. */
function createApproximateKey(label: string): string {
  return label
    .slice(0, KEY_PREFIX_LENGTH)
    .toLowerCase()
    .replace(DIGIT_RUNS, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}

/** By the column's order of values, and otherwise alphabetically. */
export function createTextComparator(column: TextColumn): (left: string, right: string) => number {
  const comparePositions = createPositionComparator(getValuePositions(column));
  return (left, right) => comparePositions(left, right) || compareAlphabetically(left, right);
}

function* orderLabels(column: TextColumn): Steps<Int32Array> {
  const { labels } = column;
  const compareText = createTextComparator(column);
  const keys: string[] = [];
  for (const label of labels) if (keys.push(createApproximateKey(label)) % KEYS_PER_STEP === 0) yield;
  // The collator is slow, and a merge sort calls it far less often on nearly sorted input.
  const codes = yield* sortInSteps(range(FIRST_VALUE_CODE, labels.length), (left, right) =>
    keys[left]! < keys[right]! ? -1 : Number(keys[left] !== keys[right]),
  );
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
