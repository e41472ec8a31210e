import type { NumberFacet } from '@core/api/facets';

import { type Bins, countBins, createBins } from '../kernels/count-bins';
import { filterByRange, listAllRows } from '../kernels/filter-rows';
import { takeNumbers } from '../kernels/take-rows';
import { getOrEncode, memoizeByColumn } from '../memoize';
import { UNBOUNDED_RANGE } from '../ranges';
import type { NumberColumn } from '../table';
import type { FieldRows } from './field-rows';
import { chooseHistogramScale, type Distribution } from './histogram-scale';

const SAMPLE_SIZE = 500;

function findExtent(values: Float64Array): { min: number; max: number } {
  let min = Infinity;
  let max = -Infinity;
  for (let i = 0; i < values.length; i++) {
    const value = values[i]!;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return { min, max };
}

/** Evenly spaced values, without blanks. */
function takeSample(values: Float64Array): Float64Array {
  const sampleSize = Math.min(SAMPLE_SIZE, values.length);
  const sample = new Float64Array(sampleSize);
  for (let i = 0; i < sampleSize; i++) sample[i] = values[Math.floor((i * values.length) / sampleSize)]!;
  if (!sample.includes(NaN)) return sample;
  const filledRows = filterByRange(listAllRows(values.length), values, UNBOUNDED_RANGE, false);
  return takeSample(takeNumbers(values, filledRows));
}

function describeValues({ values, decimalPlaces }: NumberColumn): Distribution {
  return { ...findExtent(values), decimalPlaces, sample: takeSample(values).sort() };
}

const describeColumn = memoizeByColumn(describeValues);

function describeDomain({ column, domainRows }: FieldRows<NumberColumn>): Distribution {
  return domainRows
    ? describeValues({ ...column, values: takeNumbers(column.values, domainRows) })
    : describeColumn(column);
}

function mergeDistributions(left: Distribution, right: Distribution): Distribution {
  return {
    min: Math.min(left.min, right.min),
    max: Math.max(left.max, right.max),
    decimalPlaces: Math.max(left.decimalPlaces, right.decimalPlaces),
    sample: Float64Array.from([...left.sample, ...right.sample]).sort(),
  };
}

/** Null if every value is blank. */
function chooseBins(distribution: Distribution): Bins | null {
  return distribution.sample.length === 0 ? null : createBins(chooseHistogramScale(distribution));
}

const getColumnBins = memoizeByColumn((column: NumberColumn) => ({
  bins: chooseBins(describeColumn(column)),
}));

/** The counts of all rows depend on no filter, so they are kept. */
function countPartBins({ column, selection: { rows } }: FieldRows<NumberColumn>, bins: Bins): Int32Array {
  const scanRows = () => countBins(rows, column.values, bins);
  return rows.length === column.values.length
    ? getOrEncode(`bins:${JSON.stringify(bins.scale)}`, [column], scanRows)
    : scanRows();
}

export function computeNumberFacet(name: string, parts: readonly FieldRows<NumberColumn>[]): NumberFacet {
  const distributions = parts.map(describeDomain);
  const distribution = distributions.reduce(mergeDistributions);
  const { min, max, decimalPlaces } = distribution;
  const isWholeColumn = parts.length === 1 && !parts[0]!.domainRows;
  const bins = isWholeColumn ? getColumnBins(parts[0]!.column).bins : chooseBins(distribution);
  if (!bins) return { type: 'number', name, decimalPlaces, histogram: null };

  const counts = new Array<number>(bins.scale.binCount).fill(0);
  for (const part of parts) {
    const partCounts = countPartBins(part, bins);
    for (let bin = 0; bin < counts.length; bin++) counts[bin]! += partCounts[bin]!;
  }
  return { type: 'number', name, decimalPlaces, histogram: { min, max, counts, ...bins.scale } };
}
