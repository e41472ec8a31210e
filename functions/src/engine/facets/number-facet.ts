import { range, sum } from 'd3-array';
import { isEqual } from 'ohash';

import type { HistogramScale, NumberFacet } from '@core/api/facets';
import { removeFloatResidue } from '@core/common/float-residue';

import { filterByRange } from '../kernels/filter-rows';
import { memoizeByColumn } from '../memoize';
import { countRows } from '../scans';
import type { Grouping, NumberColumn } from '../table';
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

/** Groups rows by bin. One more group, the last, takes the blanks. */
function encodeBins({ values }: NumberColumn, { start, binWidth, binCount }: HistogramScale): Grouping {
  const firstBin = Math.round(start / binWidth);
  const lastIndex = binCount - 1;
  const lowerEdges = new Float64Array(binCount).map((_zero, index) =>
    index === 0 ? -Infinity : removeFloatResidue((firstBin + index) * binWidth),
  );
  const codes = new Uint32Array(values.length);
  for (let row = 0; row < values.length; row++) {
    const value = values[row]!;
    // Arithmetic finds the nearest edge and a comparison picks its side, so rounding never misplaces a value.
    const position = value / binWidth - firstBin + 0.5;
    const edgeIndex = position < lastIndex ? Math.max(position, 0) | 0 : lastIndex;
    codes[row] = Number.isNaN(value) ? binCount : edgeIndex - +(value < lowerEdges[edgeIndex]!);
  }
  return { codes, groupCount: binCount + 1 };
}

/** The bins of a column on its own, which most requests use: one dataset, with all of its rows in scope. */
const getDefaultBins = memoizeByColumn((column: NumberColumn) => {
  const scale = chooseHistogramScale(describeDomain({ column, domainRows: null }));
  return { scale, grouping: encodeBins(column, scale) };
});

function countBins({ column, selection }: FieldRows<NumberColumn>, scale: HistogramScale): Int32Array {
  const defaultBins = getDefaultBins(column);
  return countRows(
    selection,
    isEqual(scale, defaultBins.scale) ? defaultBins.grouping : encodeBins(column, scale),
  );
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
