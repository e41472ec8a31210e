import { quickselect } from 'd3-array';

export type Comparator = (left: number, right: number) => number;

/** Moves the `count` items that sort first to the front of `items`, in any order. */
function partition(items: Int32Array, count: number, compare: Comparator): Int32Array {
  if (count > 0 && count < items.length) {
    quickselect(items, count, 0, items.length - 1, (left, right) => compare(Number(left), Number(right)));
  }
  return items;
}

/** What sorting `items` would put from `start` up to `end`, in linear time. `compare` must be a total order. */
export function sortRange(items: Int32Array, compare: Comparator, start: number, end: number): Int32Array {
  const head = partition(items.slice(), end, compare).subarray(0, end);
  return partition(head, start, compare).subarray(start).sort(compare);
}
