import { groupByValue } from '../dictionary';
import { filterSlicesByMask, type Slices } from '../kernels/filter-rows';
import { takeGroups } from '../kernels/take-rows';
import { getOrEncode } from '../memoize';
import { getOperandRanges } from '../predicates';
import { EMPTY_RANGE, type Range } from '../ranges';
import { type ColumnFilter, createMask } from '../selection';
import { getMaxSliceCount, type SortKey } from './sort-keys';
import { type KeyLevel, sliceGrouping, type SortOrder } from './sort-order';

/** The first index from `start` up to `end` whose value is above `bound`, or with `isInclusive` equal to it. */
function findBoundary(
  values: Float64Array,
  start: number,
  end: number,
  bound: number,
  isInclusive: boolean,
): number {
  let low = start;
  for (let high = end; low < high;) {
    const middle = (low + high) >> 1;
    // Both comparisons are false for the leading NaN.
    if (isInclusive ? values[middle]! >= bound : values[middle]! > bound) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Each of `slices` must lie within one parent node. */
function filterNodesByRange(slices: Slices, values: Float64Array, range: Range, isExcluded: boolean): Slices {
  const matches: number[] = [];
  for (let slice = 0; slice < slices.length; slice += 2) {
    const start = slices[slice]!;
    const end = slices[slice + 1]!;
    const rangeStart = findBoundary(values, start, end, range.from, true);
    const rangeEnd = findBoundary(values, rangeStart, end, range.to, false);
    if (isExcluded) matches.push(start, rangeStart, rangeEnd, end);
    else matches.push(rangeStart, rangeEnd);
  }
  return matches;
}

function filterNodes(slices: Slices, order: SortOrder, depth: number, filter: ColumnFilter): Slices {
  const { column, condition } = filter;
  const { values, sampleRows } = order.levels[depth]!;
  if (condition.op === 'between') {
    const [range = EMPTY_RANGE] = getOperandRanges(condition);
    return filterNodesByRange(slices, values, range, condition.isExcluded);
  }
  const { codes } = getOrEncode(`node-codes:${order.id}/${depth}`, [column], () =>
    takeGroups(sliceGrouping(groupByValue(column), order.block), sampleRows),
  );
  return filterSlicesByMask(slices, codes, createMask(column, condition));
}

/** One slice of children for each node in `parents`. */
function listChildren(parents: Slices, { childOffsets }: KeyLevel): Slices {
  const children: number[] = [];
  for (let slice = 0; slice < parents.length; slice += 2) {
    for (let parent = parents[slice]!; parent < parents[slice + 1]!; parent++)
      children.push(childOffsets[parent]!, childOffsets[parent + 1]!);
  }
  return children;
}

/** Joins adjacent slices, and drops empty ones. */
function listRowSlices(nodes: Slices, { rowOffsets }: KeyLevel): Slices {
  const slices: number[] = [];
  for (const node of nodes) {
    const offset = rowOffsets[node]!;
    if (slices.length > 0 && slices[slices.length - 1] === offset) slices.pop();
    else slices.push(offset);
  }
  return slices;
}

export function countSlicedItems(slices: Slices): number {
  let count = 0;
  for (let slice = 0; slice < slices.length; slice += 2) count += slices[slice + 1]! - slices[slice]!;
  return count;
}

/** The positions in `order` that pass the filters of `keys`, its leading keys. Null if they lie too scattered. */
export function findSlices(order: SortOrder, keys: readonly SortKey[], tableRowCount: number): Slices | null {
  let nodes: Slices = [0, 1];
  for (let depth = 1; depth <= keys.length; depth++) {
    if (countSlicedItems(nodes) > getMaxSliceCount(tableRowCount)) return null;
    nodes = listChildren(nodes, order.levels[depth]!);
    for (const filter of keys[depth - 1]!.filters) nodes = filterNodes(nodes, order, depth, filter);
  }
  return listRowSlices(nodes, order.levels[keys.length]!);
}
