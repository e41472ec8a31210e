import type { HistogramScale, NumberFacet } from '@core/api/facets';
import { removeFloatResidue } from '@core/float-residue';

import { filterByRange } from '../kernels/filter-rows';
import type { NumberColumn } from '../table';
import { createDomainSummary, type FieldRows } from './field-rows';
import { chooseHistogramScale, type Distribution } from './histogram-scale';

const SAMPLE_SIZE = 500;
const ANY_NUMBER = { from: -Infinity, to: Infinity };

const describeDomain = createDomainSummary(({ values, decimalPlaces }: NumberColumn, rows): Distribution => {
  const filledRows = filterByRange(rows, values, ANY_NUMBER, false);
  let min = Infinity;
  let max = -Infinity;
  for (let i = 0; i < filledRows.length; i++) {
    const value = values[filledRows[i]!]!;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  const sampleSize = Math.min(SAMPLE_SIZE, filledRows.length);
  const sample = new Float64Array(sampleSize).map(
    (_zero, index) => values[filledRows[Math.floor((index * filledRows.length) / sampleSize)]!]!,
  );
  return { min, max, decimalPlaces, sample: sample.sort() };
});

function mergeDistributions(left: Distribution, right: Distribution): Distribution {
  return {
    min: Math.min(left.min, right.min),
    max: Math.max(left.max, right.max),
    decimalPlaces: Math.max(left.decimalPlaces, right.decimalPlaces),
    sample: Float64Array.from([...left.sample, ...right.sample]).sort(),
  };
}

function accumulateBinCounts(
  counts: Int32Array,
  rows: Int32Array,
  values: Float64Array,
  { start, binWidth }: HistogramScale,
): void {
  const firstBin = Math.round(start / binWidth);
  const lastIndex = counts.length - 1;
  const binsPerUnit = 1 / binWidth;
  const lowerEdges = Float64Array.from(counts, (_count, index) =>
    index === 0 ? -Infinity : removeFloatResidue((firstBin + index) * binWidth),
  );
  for (let i = 0; i < rows.length; i++) {
    const value = values[rows[i]!]!;
    if (Number.isNaN(value)) continue;
    // Arithmetic finds the nearest edge and a comparison picks its side, so rounding never misplaces a value.
    const position = value * binsPerUnit - firstBin + 0.5;
    const edgeIndex = position < lastIndex ? Math.max(position, 0) | 0 : lastIndex;
    counts[edgeIndex - +(value < lowerEdges[edgeIndex]!)]!++;
  }
}

export function computeNumberFacet(name: string, parts: readonly FieldRows<NumberColumn>[]): NumberFacet {
  const distribution = parts.map(describeDomain).reduce(mergeDistributions);
  const { min, max, decimalPlaces } = distribution;
  if (distribution.sample.length === 0) return { type: 'number', name, decimalPlaces, histogram: null };

  const scale = chooseHistogramScale(distribution);
  const counts = new Int32Array(scale.binCount);
  for (const { selection, column } of parts)
    accumulateBinCounts(counts, selection.rows, column.values, scale);
  return { type: 'number', name, decimalPlaces, histogram: { ...scale, min, max, counts: [...counts] } };
}
