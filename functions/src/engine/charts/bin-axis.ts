import { DomainError } from '@core/errors/domain-error';
import { pairs, range, tickStep } from 'd3-array';

import { roundToPlaces } from '../decimals';
import { BLANK_CODE, findCodeRange, getSortedValues, groupCodesByRange } from '../dictionary';
import type { NumberColumn } from '../table';
import type { Axis, GroupHeader } from './axis';

const TARGET_BIN_COUNT = 15;
/** A narrower bin's edges would have more digits than a double holds. */
const MIN_RELATIVE_BIN_WIDTH = 1e-13;

/** Round edges from at most `min` to above `max`. A bin is never narrower than the last decimal place. */
export function listBinEdges(
  min: number,
  max: number,
  decimalPlaces: number,
  binCount = TARGET_BIN_COUNT,
): number[] {
  const minWidth = Math.max(10 ** -decimalPlaces, Math.max(-min, max) * MIN_RELATIVE_BIN_WIDTH);
  const width = tickStep(0, Math.max(max / binCount - min / binCount, minWidth), 1);
  // Edges are built from decimal digits, because 3 * 0.1 is not the 0.3 that a row holds.
  const [digit, exponent] = width.toExponential(0).split('e');
  const edges = range(Math.floor(min / width) - 1, Math.floor(max / width) + 3).map((index) =>
    Number(`${index * Number(digit)}e${exponent}`),
  );
  return edges.slice(
    edges.findLastIndex((edge) => edge <= min),
    edges.findIndex((edge) => edge > max) + 1,
  );
}

/** An inclusive bound that admits exactly the column's values below `edge`: 199.99 for an edge of 200. */
function getLastValue(column: NumberColumn, edge: number): number {
  const [edgeCode] = findCodeRange(column, { from: edge, to: edge });
  const largestValue = getSortedValues(column)[edgeCode - 1]!;
  const roundValue = roundToPlaces(edge - 10 ** -column.decimalPlaces, column.decimalPlaces);
  return roundValue >= largestValue && roundValue < edge ? roundValue : largestValue;
}

/** Equal bins over the selected values, in ascending order, then the blanks. */
export function createBinAxis(column: NumberColumn, rowCounts: Int32Array): Axis {
  const values = getSortedValues(column);
  const isSelected = (rowCount: number, code: number) => code !== BLANK_CODE && rowCount > 0;
  const min = values[rowCounts.findIndex(isSelected)];
  const max = values[rowCounts.findLastIndex(isSelected)];
  const edges = min === undefined || max === undefined ? [] : listBinEdges(min, max, column.decimalPlaces);
  if (!edges.every(Number.isFinite)) throw new DomainError('resultOutOfRange');

  const bins = pairs(edges, (from, to) => ({ from, to, last: getLastValue(column, to) }));
  const headers = bins.map((bin): GroupHeader => ({ label: String(bin.from), bin }));
  if (rowCounts[BLANK_CODE]! > 0) headers.push({ label: null });
  const groups = groupCodesByRange(
    column,
    bins.map(({ from, last }) => ({ from, to: last })),
  );
  return { headers, groups, getRunningGroups: () => groups, isContinuous: true };
}
