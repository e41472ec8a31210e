import { extent, fsum, sum } from 'd3-array';

import type { SummaryRows } from './summary-rows';

/**
 * What the file itself gives as the total of a number column: its grand total, or else the sum of subtotals
 * that cover every row. Undefined if it gives none, or a mean or a rate in its place.
 */
export function findFileTotal(
  values: number[],
  { totals, unprovenRowIndexes, omittedRowIndexes }: SummaryRows,
): number | undefined {
  if (totals.size + unprovenRowIndexes.length === 0) return undefined;
  const getValue = (rowIndex: number) => values[rowIndex] ?? NaN;
  const summaryRowIndexes = new Set([...totals.keys(), ...unprovenRowIndexes, ...omittedRowIndexes]);
  const dataValues = values.filter(
    (value, rowIndex) => !summaryRowIndexes.has(rowIndex) && !Number.isNaN(value),
  );
  const sums = [...totals].filter(
    ([rowIndex, { kind }]) => kind === 'sum' && !Number.isNaN(getValue(rowIndex)),
  );

  const grandRowIndexes = sums.filter(([, { isGrand }]) => isGrand).map(([rowIndex]) => rowIndex);
  const subtotals = sums.filter(([, { followsTotal }]) => !followsTotal);
  const coversEveryRow =
    subtotals.length > 0 && sum(subtotals, ([, { rowCount }]) => rowCount) >= dataValues.length;
  const grandTotal = [...grandRowIndexes, ...unprovenRowIndexes]
    .map(getValue)
    .find((value) => !Number.isNaN(value));
  const parts =
    grandTotal === undefined
      ? subtotals.filter(() => coversEveryRow).map(([rowIndex]) => getValue(rowIndex))
      : [grandTotal];

  const [min = 0, max = 0] = extent(dataValues);
  const fileTotal = fsum(parts);
  const isNearSum = Math.abs(fileTotal - fsum(dataValues)) <= 0.02 * Math.abs(fileTotal);
  return parts.length > 0 && (isNearSum || parts.some((part) => part < min || part > max))
    ? fileTotal
    : undefined;
}
