import { groups } from 'd3-array';

import { groupByValue } from '../dictionary';
import { filterSlicesByMask, type Slices } from '../kernels/filter-rows';
import { takeGroups } from '../kernels/take-rows';
import { getPrefixId } from '../lineage';
import { getOrEncode, memoizeByColumn } from '../memoize';
import { getOperandRanges } from '../predicates';
import { EMPTY_RANGE, type Range } from '../ranges';
import { type ColumnFilter, createMask } from '../selection';
import type { Column } from '../table';
import { type KeyLevel, sliceGrouping, type SortOrder } from './sort-order';

/** A column to sort by, and all filters on it. */
export interface SortKey {
  column: Column;
  filters: ColumnFilter[];
}

/** The leading rows, which a load leaves as they are. */
const CARDINALITY_SAMPLE_SIZE = 4_096;
/** With more slices than both of these allow, finding them takes longer than a scan. */
const SMALL_SLICE_COUNT = 1_000;
const MIN_ROWS_PER_SLICE = 50;

const estimateCardinality = memoizeByColumn((column: Column) => ({
  valueCount:
    column.type === 'number'
      ? new Set(column.values.subarray(0, CARDINALITY_SAMPLE_SIZE)).size
      : groupByValue(column).groupCount,
}));

function isRangeKey({ filters }: SortKey): boolean {
  return filters.every(({ condition }) => condition.op === 'between');
}

/**
 * A range on the last key is one slice for each selected combination of the earlier keys. So lists of values come
 * first, and then ranges, the one with the most values last. The order does not follow that of `filters`.
 */
export function listSortKeys(filters: readonly ColumnFilter[], rowCount: number): SortKey[] {
  const getRank = (key: SortKey) => (isRangeKey(key) ? estimateCardinality(key.column).valueCount : 0);
  return groups(filters, ({ column }) => getPrefixId(column, rowCount))
    .map(([, ofColumn]): SortKey => ({ column: ofColumn[0]!.column, filters: ofColumn }))
    .sort(
      (left, right) =>
        getRank(left) - getRank(right) ||
        (getPrefixId(left.column, 1) < getPrefixId(right.column, 1) ? -1 : 1),
    );
}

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
  const maxSliceCount = Math.max(SMALL_SLICE_COUNT, tableRowCount / MIN_ROWS_PER_SLICE);
  let nodes: Slices = [0, 1];
  for (let depth = 1; depth <= keys.length; depth++) {
    if (countSlicedItems(nodes) > maxSliceCount) return null;
    nodes = listChildren(nodes, order.levels[depth]!);
    for (const filter of keys[depth - 1]!.filters) nodes = filterNodes(nodes, order, depth, filter);
  }
  return listRowSlices(nodes, order.levels[keys.length]!);
}
