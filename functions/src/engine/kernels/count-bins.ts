import type { HistogramScale } from '@core/api/facets';
import { removeFloatResidue } from '@core/common/float-residue';

export interface Bins {
  scale: HistogramScale;
  /** The first bin also takes all lower values, and the last all higher ones. */
  lowerEdges: Float64Array;
}

function getFirstBin({ start, binWidth }: HistogramScale): number {
  return Math.round(start / binWidth);
}

export function createBins(scale: HistogramScale): Bins {
  const lowerEdges = new Float64Array(scale.binCount).fill(-Infinity);
  for (let bin = 1; bin < lowerEdges.length; bin++)
    lowerEdges[bin] = removeFloatResidue((getFirstBin(scale) + bin) * scale.binWidth);
  return { scale, lowerEdges };
}

/**
 * The bin of `value`, counted from 1, or 0 for NaN. Arithmetic finds the nearest edge and a comparison picks its
 * side, so rounding never misplaces a value. Outliers are clamped by masks, since a branch would be mispredicted.
 */
function findBin(value: number, lowerEdges: Float64Array, binWidth: number, offset: number): number {
  const lastEdge = lowerEdges.length - 1;
  const position = value / binWidth + offset;
  const isAbove = +(position >= lastEdge);
  const isWithin = +(position > 0) & ~isAbove;
  const edge = (position & -isWithin) | (lastEdge & -isAbove);
  return edge + +(value >= lowerEdges[edge]!);
}

/** How many of `rows` have a value in each bin. Takes four at a time for the reason given in accumulate.ts. */
export function countBins(rows: Int32Array, values: Float64Array, { scale, lowerEdges }: Bins): Int32Array {
  const counts = new Int32Array(lowerEdges.length + 1);
  const binCounts = counts.subarray(1);
  const { binWidth } = scale;
  const offset = 0.5 - getFirstBin(scale);
  let i = 0;
  for (const end = rows.length - 3; i < end; i += 4) {
    const bin0 = findBin(values[rows[i]!]!, lowerEdges, binWidth, offset);
    const bin1 = findBin(values[rows[i + 1]!]!, lowerEdges, binWidth, offset);
    const bin2 = findBin(values[rows[i + 2]!]!, lowerEdges, binWidth, offset);
    const bin3 = findBin(values[rows[i + 3]!]!, lowerEdges, binWidth, offset);
    counts[bin0]!++;
    counts[bin1]!++;
    counts[bin2]!++;
    counts[bin3]!++;
  }
  for (; i < rows.length; i++) counts[findBin(values[rows[i]!]!, lowerEdges, binWidth, offset)]!++;
  return binCounts;
}
