import { allocateFloat64 } from '../pooled-arrays';

export interface Point {
  /** Position in the series. */
  index: number;
  value: number;
  /** Inversely proportional to the variance of the point's noise. */
  weight: number;
}

/** The weighted means of some points, and their sums of squared or multiplied deviations. */
export interface Moments {
  weight: number;
  meanIndex: number;
  meanValue: number;
  indexSpread: number;
  valueSpread: number;
  covariation: number;
}

export interface Line {
  /** Change per period. Exactly 0 for a level. */
  slope: number;
  /** The value at index 0. */
  intercept: number;
}

/** Gives the moments of `points[start]` to `points[end - 1]`. */
export type MomentReader = (start: number, end: number) => Moments;

/** Sums of squares of values beyond this power of ten, or its inverse, do not fit a double. */
const MAX_EXPONENT = 120;
/** The weighted sums of 1, x, y, x², y² and xy. */
const SUM_COUNT = 6;

export function hasSafeMagnitude(values: Float64Array): boolean {
  let magnitude = 0;
  for (let i = 0; i < values.length; i++) magnitude = Math.max(magnitude, Math.abs(values[i]!) || 0);
  return Math.abs(Math.log10(magnitude || 1)) <= MAX_EXPONENT;
}

/** Equally weighted points for the values from `firstIndex` on that are not NaN. */
export function toPoints(values: Float64Array, firstIndex = 0): Point[] {
  const points: Point[] = [];
  for (let index = Math.max(firstIndex, 0); index < values.length; index++) {
    if (!Number.isNaN(values[index])) points.push({ index, value: values[index]!, weight: 1 });
  }
  return points;
}

/** Prefix sums make each read take constant time. */
export function createMomentReader(points: readonly Point[]): MomentReader {
  // Squares are taken about the last point, which keeps their differences precise.
  const origin = points.at(-1)!;
  const sums = allocateFloat64(SUM_COUNT * (points.length + 1));
  for (let position = 0; position < points.length; position++) {
    const { index, value, weight } = points[position]!;
    const x = index - origin.index;
    const y = value - origin.value;
    const i = SUM_COUNT * position;
    const j = i + SUM_COUNT;
    sums[j] = sums[i]! + weight;
    sums[j + 1] = sums[i + 1]! + weight * x;
    sums[j + 2] = sums[i + 2]! + weight * y;
    sums[j + 3] = sums[i + 3]! + weight * x * x;
    sums[j + 4] = sums[i + 4]! + weight * y * y;
    sums[j + 5] = sums[i + 5]! + weight * x * y;
  }
  return (start, end) => {
    const i = SUM_COUNT * start;
    const j = SUM_COUNT * end;
    const weight = sums[j]! - sums[i]!;
    const meanX = (sums[j + 1]! - sums[i + 1]!) / weight;
    const meanY = (sums[j + 2]! - sums[i + 2]!) / weight;
    return {
      weight,
      meanIndex: origin.index + meanX,
      meanValue: origin.value + meanY,
      indexSpread: sums[j + 3]! - sums[i + 3]! - weight * meanX * meanX,
      valueSpread: sums[j + 4]! - sums[i + 4]! - weight * meanY * meanY,
      covariation: sums[j + 5]! - sums[i + 5]! - weight * meanX * meanY,
    };
  };
}

/** Weighted least squares. */
export function fitLine(moments: Moments, hasSlope: boolean): Line {
  const slope = hasSlope ? moments.covariation / moments.indexSpread : 0;
  return { slope, intercept: moments.meanValue - slope * moments.meanIndex };
}

export function getLineValue({ slope, intercept }: Line, index: number): number {
  return intercept + slope * index;
}

export function getSquaredError(
  { valueSpread, covariation, indexSpread }: Moments,
  hasSlope: boolean,
): number {
  return Math.max(0, valueSpread - (hasSlope ? (covariation * covariation) / indexSpread : 0));
}

/** The variance of the fitted value at `index`, in units of the noise variance. */
export function getLeverage(moments: Moments, hasSlope: boolean, index: number): number {
  const offset = index - moments.meanIndex;
  return 1 / moments.weight + (hasSlope ? (offset * offset) / moments.indexSpread : 0);
}

/** The best line that has `value` at `index`. */
export function fitLineThrough(moments: Moments, hasSlope: boolean, index: number, value: number): Line {
  const indexOffset = moments.meanIndex - index;
  const covariation = moments.covariation + moments.weight * indexOffset * (moments.meanValue - value);
  const slope = hasSlope ? covariation / (moments.indexSpread + moments.weight * indexOffset ** 2) : 0;
  return { slope, intercept: value - slope * index };
}
