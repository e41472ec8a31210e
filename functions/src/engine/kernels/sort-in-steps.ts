import type { Steps } from '../steps';
import type { Comparator } from './sort-range';

const ITEMS_PER_STEP = 4_096;

/** A stable merge sort. Like the built-in one, it compares about once per item if `items` are nearly sorted. */
export function* sortInSteps(items: number[], compare: Comparator): Steps<number[]> {
  yield;
  if (items.length <= ITEMS_PER_STEP) return items.toSorted(compare);
  const left = yield* sortInSteps(items.slice(0, items.length >> 1), compare);
  const right = yield* sortInSteps(items.slice(left.length), compare);
  if (compare(left.at(-1)!, right[0]!) <= 0) return left.concat(right);

  const merged: number[] = [];
  let [leftIndex, rightIndex] = [0, 0];
  while (leftIndex < left.length && rightIndex < right.length) {
    merged.push(
      compare(left[leftIndex]!, right[rightIndex]!) <= 0 ? left[leftIndex++]! : right[rightIndex++]!,
    );
    if (merged.length % ITEMS_PER_STEP === 0) yield;
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}
