import type { Figures, ValueCount } from '@core/api/facets';
import type { CellValue } from '@core/datasets/fields';

/** Has no figures until the server has counted a value that is not on the loaded pages. */
export interface ValueRowData extends Partial<Figures> {
  value: CellValue;
}

/** `pinnedValues`, then the rest of `values`. `pinnedCounts` supplies figures that `values` lacks. */
export function pinValues(
  pinnedValues: readonly CellValue[],
  values: readonly ValueCount[],
  pinnedCounts: readonly ValueCount[],
): ValueRowData[] {
  const rowsByValue = new Map([...pinnedCounts, ...values].map((row) => [row.value, row]));
  const orderedValues = new Set([...pinnedValues, ...values.map(({ value }) => value)]);
  return [...orderedValues].map((value) => rowsByValue.get(value) ?? { value });
}

/** The number that is shown and drawn: the metric, or else the row count. */
export function getShownNumber({ count, metricValue }: Partial<Figures>): number {
  return (metricValue === undefined ? count : metricValue) ?? 0;
}

export function getMaxMagnitude(rows: readonly Partial<Figures>[]): number {
  return rows.reduce((maxMagnitude, row) => Math.max(maxMagnitude, Math.abs(getShownNumber(row))), 0);
}
