import { groups } from 'd3-array';

import { groupByValue } from '../dictionary';
import { getPrefixId } from '../lineage';
import { memoizeByColumn } from '../memoize';
import type { ColumnFilter } from '../selection';
import type { Column } from '../table';

/** A column to sort by, and all filters on it. */
export interface SortKey {
  column: Column;
  filters: ColumnFilter[];
}

/** The sample is the leading rows, so an append does not change the estimate. */
const SAMPLE_SIZE = 4_096;
const SMALL_SLICE_COUNT = 1_000;
const MIN_ROWS_PER_SLICE = 50;
const EXPECTED_RANGE_SELECTIVITY = 1 / 4;

/** With more slices, finding them takes longer than a scan. */
export function getMaxSliceCount(rowCount: number): number {
  return Math.max(SMALL_SLICE_COUNT, rowCount / MIN_ROWS_PER_SLICE);
}

/** The fewer numbers repeat within the sample, the more lie outside it. */
const estimateCardinality = memoizeByColumn((column: Column) => {
  if (column.type !== 'number') return { valueCount: groupByValue(column).groupCount };
  const sampledCount = new Set(column.values.subarray(0, SAMPLE_SIZE)).size;
  return { valueCount: (sampledCount * SAMPLE_SIZE) / (SAMPLE_SIZE - sampledCount + 1) };
});

function estimateCombinations(keys: readonly SortKey[]): number {
  return keys.reduce((count, { column }) => count * estimateCardinality(column).valueCount, 1);
}

function isRangeKey({ filters }: SortKey): boolean {
  return filters.every(({ condition }) => condition.op === 'between');
}

/**
 * A range on the last key is one slice for each selected combination of the earlier keys. So lists of values come
 * first, and then ranges, the one with the most values last. The order does not follow that of `filters`.
 * Null if the earlier keys have too many combinations for sorting to pay.
 */
export function listSortKeys(filters: readonly ColumnFilter[], rowCount: number): SortKey[] | null {
  const getRank = (key: SortKey) => (isRangeKey(key) ? estimateCombinations([key]) : 0);
  const keys = groups(filters, ({ column }) => getPrefixId(column, rowCount))
    .map(([, ofColumn]): SortKey => ({ column: ofColumn[0]!.column, filters: ofColumn }))
    .sort(
      (left, right) =>
        getRank(left) - getRank(right) ||
        (getPrefixId(left.column, 1) < getPrefixId(right.column, 1) ? -1 : 1),
    );
  const earlierKeys = keys.slice(0, -1);
  const sliceCount = EXPECTED_RANGE_SELECTIVITY * estimateCombinations(earlierKeys.filter(isRangeKey));
  const maxSliceCount = getMaxSliceCount(rowCount);
  const isWorthSorting =
    sliceCount <= maxSliceCount && estimateCombinations(earlierKeys) <= maxSliceCount * MIN_ROWS_PER_SLICE;
  return isWorthSorting ? keys : null;
}
