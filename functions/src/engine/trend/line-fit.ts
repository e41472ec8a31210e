import { max } from 'd3-array';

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

export function hasSafeMagnitude(values: Float64Array): boolean {
  return Math.abs(Math.log10(max(values, Math.abs) || 1)) <= MAX_EXPONENT;
}

/** Equally weighted points for the values from `firstIndex` on that are not NaN. */
export function toPoints(values: Float64Array, firstIndex = 0): Point[] {
  const points: Point[] = [];
  for (let index = Math.max(firstIndex, 0); index < values.length; index++) {
    if (!Number.isNaN(values[index])) points.push({ index, value: values[index]!, weight: 1 });
  }
  return points;
}

/** A plain array, because a typed one takes longer to allocate than these few sums take to compute. */
function accumulateWeighted(points: readonly Point[], getTerm: (point: Point) => number): number[] {
  const sums = [0];
  let sum = 0;
  for (const point of points) sums.push((sum += point.weight * getTerm(point)));
  return sums;
}

/** Prefix sums make each read take constant time. */
export function createMomentReader(points: readonly Point[]): MomentReader {
  // Squares are taken about the last point, which keeps their differences precise.
  const origin = points.at(-1)!;
  const weights = accumulateWeighted(points, () => 1);
  const xs = accumulateWeighted(points, ({ index }) => index - origin.index);
  const ys = accumulateWeighted(points, ({ value }) => value - origin.value);
  const xxs = accumulateWeighted(points, ({ index }) => (index - origin.index) ** 2);
  const yys = accumulateWeighted(points, ({ value }) => (value - origin.value) ** 2);
  const xys = accumulateWeighted(
    points,
    ({ index, value }) => (index - origin.index) * (value - origin.value),
  );
  return (start, end) => {
    const weight = weights[end]! - weights[start]!;
    const x = xs[end]! - xs[start]!;
    const y = ys[end]! - ys[start]!;
    return {
      weight,
      meanIndex: origin.index + x / weight,
      meanValue: origin.value + y / weight,
      indexSpread: xxs[end]! - xxs[start]! - (x * x) / weight,
      valueSpread: yys[end]! - yys[start]! - (y * y) / weight,
      covariation: xys[end]! - xys[start]! - (x * y) / weight,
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
  return Math.max(0, valueSpread - (hasSlope ? covariation ** 2 / indexSpread : 0));
}

/** The variance of the fitted value at `index`, in units of the noise variance. */
export function getLeverage(moments: Moments, hasSlope: boolean, index: number): number {
  return 1 / moments.weight + (hasSlope ? (index - moments.meanIndex) ** 2 / moments.indexSpread : 0);
}

/** The best line that has `value` at `index`. */
export function fitLineThrough(moments: Moments, hasSlope: boolean, index: number, value: number): Line {
  const indexOffset = moments.meanIndex - index;
  const covariation = moments.covariation + moments.weight * indexOffset * (moments.meanValue - value);
  const slope = hasSlope ? covariation / (moments.indexSpread + moments.weight * indexOffset ** 2) : 0;
  return { slope, intercept: value - slope * index };
}
