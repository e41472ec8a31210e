import { bisectLeft, bisectRight, tickStep } from 'd3-array';

import type { HistogramScale } from '@core/api/facets';
import { removeFloatResidue } from '@core/common/float-residue';

const TARGET_BIN_COUNT = 22;
/** The share of values at each end that is left out when measuring the spread. */
const TAIL_FRACTION = 0.1;
/** A value further than this many spreads from the bulk is an outlier. */
const FENCE_FACTOR = 1.5;
/** Fewer values than this show no bulk that an outlier could lie outside of. */
const MIN_SAMPLE_SIZE = 8;
/** Keeps the scale's width and its outer edges finite. */
const MAX_SCALE_MAGNITUDE = 1e300;

export interface Distribution {
  min: number;
  max: number;
  /** Evenly spaced rows' values, ascending. */
  sample: Float64Array;
  decimalPlaces: number;
}

/** Tukey's fences, on the outer deciles. Null if `sortedValues` has no spread between them. */
function getFences(sortedValues: Float64Array): [number, number] | null {
  if (sortedValues.length < MIN_SAMPLE_SIZE) return null;
  const tailLength = Math.ceil((sortedValues.length - 1) * TAIL_FRACTION);
  const lowDecile = sortedValues[tailLength]!;
  const highDecile = sortedValues.at(-1 - tailLength)!;
  const margin = (highDecile - lowDecile) * FENCE_FACTOR;
  return margin > 0 ? [lowDecile - margin, highDecile + margin] : null;
}

/** The extent of the values without outliers. */
function getBulkExtent({ min, max, sample }: Distribution): [number, number] {
  // Where one value fills most rows, as zero does for discounts, the distinct values show the spread.
  const [lowFence, highFence] = getFences(sample) ??
    getFences(Float64Array.from(new Set(sample))) ?? [min, max];
  return [
    min >= lowFence ? min : sample[bisectLeft(sample, lowFence)]!,
    max <= highFence ? max : sample[bisectRight(sample, highFence) - 1]!,
  ];
}

/** Bin `n` holds the values from `n * binWidth`, included, to the next edge. */
function getBinNumber(value: number, binWidth: number): number {
  return Math.floor(removeFloatResidue(value / binWidth));
}

function clampMagnitude(value: number): number {
  return Math.max(-MAX_SCALE_MAGNITUDE, Math.min(MAX_SCALE_MAGNITUDE, value));
}

/** Round bins over the bulk of the values, so that a few outliers cannot squeeze the rest into one bin. */
export function chooseHistogramScale(distribution: Distribution): HistogramScale {
  const [low = 0, high = 0] = getBulkExtent(distribution).map(clampMagnitude);
  const precision = Number(`1e-${distribution.decimalPlaces}`);
  const roundWidth = tickStep(low, high, TARGET_BIN_COUNT);
  const binWidth = roundWidth > precision ? roundWidth : precision;
  const firstBin = getBinNumber(low, binWidth);
  return { start: firstBin * binWidth, binWidth, binCount: getBinNumber(high, binWidth) - firstBin + 1 };
}
