import { quickselect } from 'd3-array';

export type Comparator = (left: number, right: number) => number;

/** Moves the `count` items that sort first to the front of `items`, in any order. */
function partition(items: Int32Array, count: number, compare: Comparator): Int32Array {
  if (count > 0 && count < items.length) {
    quickselect(items, count, 0, items.length - 1, (left, right) => compare(Number(left), Number(right)));
  }
  return items;
}

/** The `count` items that sort first, in any order. Most others are dismissed by a single comparison. */
function selectFirst(items: Int32Array, count: number, compare: Comparator): Int32Array {
  const buffer = partition(items.slice(0, 2 * count + 2), count, compare);
  // Everything before `buffer[count]` sorts before it, so nothing after it can be among the first.
  let length = count + 1;
  for (let i = buffer.length; i < items.length; i++) {
    if (compare(items[i]!, buffer[count]!) > 0) continue;
    buffer[length++] = items[i]!;
    if (length < buffer.length) continue;
    partition(buffer, count, compare);
    length = count + 1;
  }
  return partition(buffer.subarray(0, length), count, compare).subarray(0, count);
}

/** What sorting `items` would put from `start` up to `end`, in linear time. `compare` must be a total order. */
export function sortRange(items: Int32Array, compare: Comparator, start: number, end: number): Int32Array {
  return partition(selectFirst(items, end, compare), start, compare)
    .subarray(start)
    .sort(compare);
}
