import type { ValueCount } from '@core/api/facets';
import type { CellValue } from '@core/datasets/fields';

interface ValueRowData {
  value: CellValue;
  /** Undefined until the server has counted a value that is not on the loaded pages. */
  count: number | undefined;
}

/** `pinnedValues`, then the rest of `values`. `pinnedCounts` supplies counts that `values` lacks. */
export function pinValues(
  pinnedValues: readonly CellValue[],
  values: readonly ValueCount[],
  pinnedCounts: readonly ValueCount[],
): ValueRowData[] {
  const counts = new Map<CellValue, number>(
    [...pinnedCounts, ...values].map(({ value, count }) => [value, count]),
  );
  const orderedValues = new Set([...pinnedValues, ...values.map(({ value }) => value)]);
  return [...orderedValues].map((value) => ({ value, count: counts.get(value) }));
}

export function getMaxCount(rows: readonly ValueRowData[]): number {
  return rows.reduce((maxCount, { count = 0 }) => Math.max(maxCount, count), 0);
}
