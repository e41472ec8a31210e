import { range, sum } from 'd3-array';

import type { HistogramScale, NumberFacet } from '@core/api/facets';
import { removeFloatResidue } from '@core/common/float-residue';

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
  const sample = new Float64Array(sampleSize).map(
    (_zero, index) => values[Math.floor((index * values.length) / sampleSize)]!,
  );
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

function accumulateBins(
  rows: Int32Array,
  values: Float64Array,
  { start, binWidth, binCount }: HistogramScale,
): Int32Array {
  const firstBin = Math.round(start / binWidth);
  const lastIndex = binCount - 1;
  const lowerEdges = new Float64Array(binCount).map((_zero, index) =>
    index === 0 ? -Infinity : removeFloatResidue((firstBin + index) * binWidth),
  );
  const counts = new Int32Array(binCount);
  for (let i = 0; i < rows.length; i++) {
    const value = values[rows[i]!]!;
    if (Number.isNaN(value)) continue;
    // Arithmetic finds the nearest edge and a comparison picks its side, so rounding never misplaces a value.
    const position = value / binWidth - firstBin + 0.5;
    const edgeIndex = position < 0 ? 0 : position < lastIndex ? position | 0 : lastIndex;
    counts[edgeIndex - +(value < lowerEdges[edgeIndex]!)]!++;
  }
  return counts;
}

/** The counts of all rows depend on no filter, so they are kept. */
function countBins(
  { column, selection: { rows } }: FieldRows<NumberColumn>,
  scale: HistogramScale,
): Int32Array {
  const scanRows = () => accumulateBins(rows, column.values, scale);
  return rows.length === column.values.length
    ? getOrEncode(`bins:${JSON.stringify(scale)}`, [column], scanRows)
    : scanRows();
}

export function computeNumberFacet(name: string, parts: readonly FieldRows<NumberColumn>[]): NumberFacet {
  const distributions = parts.map(describeDomain);
  const distribution = distributions.reduce(mergeDistributions);
  const { min, max, decimalPlaces } = distribution;
  if (distribution.sample.length === 0) return { type: 'number', name, decimalPlaces, histogram: null };

  const scale = chooseHistogramScale(distribution);
  const partCounts = parts
    .filter((_part, index) => distributions[index]!.sample.length > 0)
    .map((part) => countBins(part, scale));
  const counts = range(scale.binCount).map((bin) => sum(partCounts, (binCounts) => binCounts[bin]));
  return { type: 'number', name, decimalPlaces, histogram: { ...scale, min, max, counts } };
}
