// Student's t, which simple-statistics lacks. The closed form is within 3% from 4 degrees of freedom.
import { probit } from 'simple-statistics';

const MIN_DEGREES_OF_FREEDOM = 2;

function getShape(degreesOfFreedom: number): { degrees: number; scale: number } {
  const degrees = Math.max(degreesOfFreedom, MIN_DEGREES_OF_FREEDOM);
  return { degrees, scale: (degrees - 1.5) / (degrees - 1) ** 2 };
}

/** The standard score that normal noise exceeds, in either direction, with `probability`. */
export function getCriticalScore(probability: number): number {
  return -probit(probability / 2);
}

/** The t statistic that is as improbable as the standard normal `score`. */
export function toStudentScore(score: number, degreesOfFreedom: number): number {
  const { degrees, scale } = getShape(degreesOfFreedom);
  return Math.sign(score) * Math.sqrt(degrees * Math.expm1(scale * score ** 2));
}

/** The inverse of `toStudentScore`. */
export function toNormalScore(statistic: number, degreesOfFreedom: number): number {
  const { degrees, scale } = getShape(degreesOfFreedom);
  return Math.sign(statistic) * Math.sqrt(Math.log1p(statistic ** 2 / degrees) / scale);
}

/** The lag-1 autocorrelation about zero. NaN is skipped, and residuals below `minNoise` count as uncorrelated. */
export function getAutocorrelation(residuals: ArrayLike<number>, minNoise = 0): number {
  let lagProductSum = 0;
  let squareSum = residuals.length * minNoise ** 2;
  for (let i = 0; i < residuals.length; i++) {
    squareSum += residuals[i]! * residuals[i]! || 0;
    if (i > 0) lagProductSum += residuals[i]! * residuals[i - 1]! || 0;
  }
  return lagProductSum / squareSum || 0;
}

/** How many points of noise with this lag-1 `autocorrelation` carry the evidence of one independent point. */
export function getVarianceInflation(autocorrelation: number, maxAutocorrelation: number): number {
  const clamped = Math.min(Math.max(autocorrelation, 0), maxAutocorrelation);
  return (1 + clamped) / (1 - clamped);
}

/** Moves the values from `start` to `end` that are below `pivot`, or with `takesEqual` not above it, to the front. */
function partitionValues(
  values: Float64Array,
  start: number,
  end: number,
  pivot: number,
  takesEqual: boolean,
): number {
  let boundary = start;
  for (let i = start; i < end; i++) {
    const value = values[i]!;
    values[i] = values[boundary]!;
    values[boundary] = value;
    boundary += takesEqual ? 1 - Number(value > pivot) : Number(value < pivot);
  }
  return boundary;
}

/**
 * The value that sorting would put at `rank`. It reorders `values` so that none after it is smaller. The quickselects
 * of d3 and simple-statistics branch on each comparison, which takes twice as long on noise.
 */
export function selectValue(values: Float64Array, rank: number): number {
  let start = 0;
  let end = values.length;
  while (end - start > 1) {
    const pivot = values[(start + end) >> 1]!;
    let boundary = partitionValues(values, start, end, pivot, false);
    if (boundary === start) {
      boundary = partitionValues(values, start, end, pivot, true);
      if (rank < boundary) break;
    }
    if (rank < boundary) end = boundary;
    else start = boundary;
  }
  return values[rank]!;
}

/** The interpolated quantile of `values`, or 0 of none. It reorders them, which saves the copy that d3 makes. */
export function selectQuantile(values: Float64Array, fraction: number): number {
  if (values.length < 2) return values[0] ?? 0;
  const rank = (values.length - 1) * fraction;
  const lowerRank = Math.min(Math.floor(rank), values.length - 2);
  const lower = selectValue(values, lowerRank);
  if (rank === lowerRank) return lower;
  let upper = Infinity;
  for (let i = lowerRank + 1; i < values.length; i++) if (values[i]! < upper) upper = values[i]!;
  return lower + (upper - lower) * (rank - lowerRank);
}
