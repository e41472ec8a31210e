import type { Aggregate } from '../aggregate';
import { findDecimalPlaces } from '../build-column';
import { interpolateDecimals, roundToPlaces } from '../decimals';
import type { Formula } from '../formulas/compile-formula';
import { getNumberColumn } from '../formulas/formula-columns';
import { sortByValue } from '../scans';
import type { AggregateFunction, GroupedRows } from './aggregate-function';
import { scanCounts } from './states/counts';
import { aggregateSortedRows } from './states/holistic';

/** Interpolates between the two values around `fraction` of the way from the smallest to the largest. */
function aggregatePercentile(
  { table, selection, grouping }: GroupedRows,
  measure: Formula,
  fraction: number,
): Aggregate {
  const column = getNumberColumn(table, measure);
  const { values } = column;
  const weightPlaces = findDecimalPlaces(Float64Array.of(fraction));
  const places = column.decimalPlaces + weightPlaces;
  const counts = scanCounts(selection, grouping, column);
  return aggregateSortedRows(sortByValue(selection, column), grouping, counts, (rows, start, end) => {
    if (start === end) return NaN;
    if (end - start === 1) return values[rows[start]!]!;
    const rank = roundToPlaces(fraction * (end - start - 1), weightPlaces);
    const lower = values[rows[start + Math.floor(rank)]!]!;
    const upper = values[rows[start + Math.ceil(rank)]!]!;
    const weight = roundToPlaces(rank - Math.floor(rank), weightPlaces);
    return interpolateDecimals(lower, upper, places, weight, weightPlaces);
  });
}

/** NaN unless `formula` is a number literal. */
function readConstant({ expression }: Formula): number {
  return expression.kind === 'literal' ? Number(expression.value) : NaN;
}

export const PERCENTILE: AggregateFunction = {
  signatures: { 'number,number': 'number' },
  example: 'percentile([amount], 0.9)',
  // A literal has no sign.
  acceptsOperands: (_measure, fraction) => readConstant(fraction) <= 1,
  aggregate: (rows, measure, fraction) => aggregatePercentile(rows, measure, readConstant(fraction)),
};

export const MEDIAN: AggregateFunction = {
  signatures: { number: 'number' },
  example: 'median([amount])',
  aggregate: (rows, measure) => aggregatePercentile(rows, measure, 0.5),
};
