// A few large rows make the mean of skewed amounts erratic. The mean of their logarithms stays near normal.
import type { AggregateName } from '@core/queries/aggregations';

import type { GroupedRows } from '../aggregations/aggregate-function';
import { decodeFixedPoint } from '../fixed-point';
import type { Formula } from '../formulas/compile-formula';
import { getNumberColumn } from '../formulas/formula-columns';
import { memoizeByColumn } from '../memoize';
import { listRowTerms, type Metric } from '../metrics/metric';
import { countValues, scanSums } from '../scans';
import type { NumberColumn } from '../table';
import { mapGroups, toGroupValues } from './group-values';

const AGGREGATE_NAMES: AggregateName[] = ['sum', 'avg'];
/** Below this fraction of the mean magnitude the scale is linear, so that it takes zero and negative values. */
const LINEAR_SHARE = 0.2;
const DECIMAL_PLACES = 4;

/** NaN is skipped. */
function computeMeanMagnitude(values: Float64Array): number {
  let total = 0;
  let count = 0;
  for (let row = 0; row < values.length; row++) {
    if (Number.isNaN(values[row])) continue;
    total += Math.abs(values[row]!);
    count++;
  }
  return total / count;
}

const compressValues = memoizeByColumn(({ values }: NumberColumn): NumberColumn => {
  const unit = LINEAR_SHARE * (computeMeanMagnitude(values) || 1);
  const precision = 10 ** DECIMAL_PLACES;
  const compressed = new Float64Array(values.length);
  for (let row = 0; row < values.length; row++)
    compressed[row] = Math.round(precision * Math.asinh(values[row]! / unit)) / precision;
  return { type: 'number', values: compressed, decimalPlaces: DECIMAL_PLACES };
});

/** The measure of a metric that is one plain sum or average. */
export function findPlainMeasure({ expression }: Metric): Formula | undefined {
  const [term] = expression.kind === 'input' ? listRowTerms(expression) : [];
  return term && AGGREGATE_NAMES.includes(term.name) && term.restrictions.length === 0
    ? term.operands[0]
    : undefined;
}

/** By group: the mean of `measure` on a logarithmic scale. NaN where a group has no value. */
export function computeTypicalRows({ table, selection, grouping }: GroupedRows, measure: Formula): number[] {
  const column = compressValues(getNumberColumn(table, measure));
  const valueCounts = countValues(selection, grouping, column);
  const sums = toGroupValues(decodeFixedPoint(scanSums(selection, grouping, column)));
  return mapGroups(sums, (total, group) => total / valueCounts[group]!);
}
