import { mean, median, sum } from 'd3-array';

import { getCriticalScore, toStudentScore } from '../statistics';
import { getLineValue, type Point } from './line-fit';
import { estimateLocalNoise, estimateNoiseScales, type NoiseLimits } from './noise';
import type { Segment } from './segments';

/** A point beside the value that the segments give it. */
export interface FittedPoint extends Point {
  level: number;
}

const MIN_POINT_COUNT = 8;
export const MEDIAN_WINDOW_LENGTH = 5;
/** Normal noise passes it in 2% of charts of 50 periods. */
const CRITICAL_SCORE = getCriticalScore(0.02 / 50);
const SUSPECT_SCORE = 3;
/** In a turbulent spell, an outlier must be `ratio` times the median deviation of the points within `radius`. */
const LOCAL_NOISE = { radius: 7, ratio: 3.5 };
const MIN_EXCURSION_SCORE = 3;
/** `robust` is in median deviations, and its bounds are in standard deviations. */
const CLAMP_SCORES = { robust: 5, min: 1.2, max: 2.5 };
const MAX_OUTLIER_SHARE = 0.1;
/** The standard deviation that rounding to whole numbers adds. */
const ROUNDING_NOISE = Math.sqrt(1 / 12);
/** A deviation counts as shared when another point deviates the same way by this fraction of it. */
export const SHARED_FRACTION = 0.5;
/** Where most values are zero, any activity would be extreme unless it has been seen this often. */
const MIN_NONZERO_COUNT = 20;
/** In heavy-tailed noise, the largest of 50 deviations is rarely this many times the next. More points lower it. */
const TAIL_RATIO = { value: 3, pointCount: 50, exponent: 0.3 };

function getMedianOfThree(first: number, second: number, third: number): number {
  return Math.max(Math.min(first, second), Math.min(Math.max(first, second), third));
}

/** The running median of five, which keeps steps and slopes, with Tukey's rule for the two values at each end. */
export function smoothByMedian(values: readonly number[]): number[] {
  const getWindowMedian = (center: number) => {
    const [a, b, c, d] = [values[center - 2]!, values[center - 1]!, values[center + 1]!, values[center + 2]!];
    const lower = Math.max(Math.min(a, b), Math.min(c, d));
    return getMedianOfThree(values[center]!, lower, Math.min(Math.max(a, b), Math.max(c, d)));
  };
  return values.map((value, position) => {
    const center = Math.min(Math.max(position, 2), values.length - 3);
    const level = getWindowMedian(center);
    if (center === position) return level;
    const outwardSlope = level - getWindowMedian(center + Math.sign(center - position));
    return getMedianOfThree(value, level, level + 2 * Math.abs(position - center) * outwardSlope);
  });
}

/** Weights from a running median, so that a first fit does not take the larger noise of a high level for movement. */
export function weighRoughly(points: readonly Point[], seasonFactors: Float64Array): readonly Point[] {
  if (points.length < MIN_POINT_COUNT) return points;
  const levels = smoothByMedian(points.map(({ value }) => value));
  const scales = estimateNoiseScales(
    points.map(({ index, value }, position) => ({
      residual: value - levels[position]!,
      level: levels[position]!,
      seasonFactor: seasonFactors[index]!,
      sampleSize: 1,
    })),
  );
  return points.map(({ index, value }, position) => ({ index, value, weight: 1 / scales[position]! ** 2 }));
}

/** Leaves out single points and pairs that lie far from their neighbours, so that they cannot bend a first fit. */
export function dropSuspects(points: readonly Point[], limits: NoiseLimits): readonly Point[] {
  if (points.length < MIN_POINT_COUNT) return points;
  const smoothed = smoothByMedian(points.map(({ value }) => value));
  const maxDeviation = SUSPECT_SCORE * estimateLocalNoise(points, limits);
  const kept = points.filter(
    ({ value, weight }, position) =>
      Math.abs(value - smoothed[position]!) * Math.sqrt(weight) <= maxDeviation,
  );
  return kept.length >= points.length / 2 ? kept : points;
}

/** The short segments that jump away from a level and back to it, such as a campaign week. */
export function findExcursions(segments: readonly Segment[], maxLength: number): Segment[] {
  const getLength = ({ firstIndex, lastIndex }: Segment) => lastIndex - firstIndex + 1;
  return segments.filter((segment, order) => {
    const [before, after] = [segments[order - 1], segments[order + 1]];
    if (!before || !after || getLength(segment) > Math.min(maxLength, getLength(before) + getLength(after))) {
      return false;
    }
    const level = getLineValue(segment, (segment.firstIndex + segment.lastIndex) / 2);
    const departure = level - getLineValue(before, before.lastIndex);
    const returnShare = (level - getLineValue(after, after.firstIndex)) / departure;
    const hasJumps = segment.startsWithJump && after.startsWithJump;
    return hasJumps && returnShare > SHARED_FRACTION && returnShare < 1 / SHARED_FRACTION;
  });
}

function getResidual({ value, level, weight }: FittedPoint): number {
  return (value - level) * Math.sqrt(weight);
}

function getMedianDeviation(points: readonly FittedPoint[]): number {
  return median(points, (point) => Math.abs(getResidual(point))) ?? 0;
}

/** Moves far points towards their level, so that skewed noise fakes no turn or step. */
export function clampPoints(points: readonly FittedPoint[], limits: NoiseLimits): Point[] {
  const noise = getResidualNoise(points, limits);
  const robustLimit = CLAMP_SCORES.robust * getMedianDeviation(points);
  const limit = getMedianOfThree(CLAMP_SCORES.min * noise, robustLimit, CLAMP_SCORES.max * noise);
  return points.map(({ index, value, weight, level }) => {
    const maxDeviation = limit / Math.sqrt(weight);
    return { index, weight, value: Math.min(Math.max(value, level - maxDeviation), level + maxDeviation) };
  });
}

/** The standard deviation of the weighted residuals. */
function getResidualNoise(points: readonly FittedPoint[], limits: NoiseLimits): number {
  const squaredError = sum(points, (point) => getResidual(point) ** 2);
  return Math.max(Math.sqrt(squaredError / getDegreesOfFreedom(points.length, limits)), limits.minNoise);
}

function getDegreesOfFreedom(pointCount: number, { freeShare }: NoiseLimits): number {
  return Math.max(1, freeShare * (pointCount - 2));
}

/**
 * Amounts are skewed away from zero, so a deviation in that direction must also be extreme on a logarithmic
 * scale, or else exceed `tailLimit`.
 */
function isExtreme(point: FittedPoint, noise: number, criticalScore: number, tailLimit: number): boolean {
  const { value, level, weight } = point;
  const size = Math.abs(getResidual(point));
  if (size <= criticalScore * noise) return false;
  const ratio = value / level;
  if ((ratio >= 0 && ratio < 1) || size > tailLimit) return true;
  const relativeNoise = noise / Math.sqrt(weight) / Math.abs(level);
  return Math.log1p(Math.abs(ratio - 1)) > criticalScore * Math.log1p(relativeNoise);
}

/** The generalised extreme Studentized deviate test, in which several outliers cannot mask each other. */
function findExtremePoints(points: readonly FittedPoint[], limits: NoiseLimits): FittedPoint[] {
  const ranked = points.toSorted((left, right) => Math.abs(getResidual(right)) - Math.abs(getResidual(left)));
  const tailRatio = TAIL_RATIO.value * (TAIL_RATIO.pointCount / points.length) ** TAIL_RATIO.exponent;
  const maxCount = Math.ceil(MAX_OUTLIER_SHARE * points.length);
  let squaredError = sum(ranked.slice(maxCount), (point) => getResidual(point) ** 2);
  for (let count = maxCount; count > 0; count--) {
    const degreesOfFreedom = getDegreesOfFreedom(points.length - count, limits);
    const noise = Math.max(Math.sqrt(squaredError / degreesOfFreedom), limits.minNoise);
    const criticalScore = toStudentScore(CRITICAL_SCORE, degreesOfFreedom);
    const tailLimit = tailRatio * Math.abs(getResidual(ranked[count]!));
    const passesTest = (point: FittedPoint) => isExtreme(point, noise, criticalScore, tailLimit);
    if (passesTest(ranked[count - 1]!)) return ranked.slice(0, count).filter(passesTest);
    squaredError += getResidual(ranked[count - 1]!) ** 2;
  }
  return [];
}

/** The points that noise does not explain, in order. `excursions` are runs of `points` that are judged as one. */
export function findOutliers(
  points: readonly FittedPoint[],
  excursions: readonly FittedPoint[][],
  { isInteger, ...seriesLimits }: NoiseLimits & { isInteger: boolean },
): FittedPoint[] {
  const nonzeroCount = sum(points, ({ value }) => Number(value !== 0));
  if (points.length < MIN_POINT_COUNT || nonzeroCount < Math.min(points.length / 2, MIN_NONZERO_COUNT))
    return [];

  const limits = {
    ...seriesLimits,
    minNoise: Math.max(seriesLimits.minNoise, isInteger ? ROUNDING_NOISE : 0),
  };
  const excursionPoints = new Set(excursions.flat());
  const singlePoints = points.filter((point) => !excursionPoints.has(point));
  const extremePoints = new Set(findExtremePoints(singlePoints, limits));
  const ordinaryPoints = singlePoints.filter((point) => !extremePoints.has(point));

  // A deviation that an ordinary neighbour shares is a curve that the lines miss.
  const isIsolated = ({ index, value, level }: FittedPoint) =>
    [
      ordinaryPoints.findLast((neighbor) => neighbor.index < index),
      ordinaryPoints.find((neighbor) => neighbor.index > index),
    ].every((neighbor) => !neighbor || (neighbor.value - neighbor.level) / (value - level) < SHARED_FRACTION);
  const exceedsLocalNoise = (point: FittedPoint) => {
    const neighbors = singlePoints.filter(
      (other) => other !== point && Math.abs(other.index - point.index) <= LOCAL_NOISE.radius,
    );
    return Math.abs(getResidual(point)) > LOCAL_NOISE.ratio * getMedianDeviation(neighbors);
  };
  const minExcursion = MIN_EXCURSION_SCORE * getResidualNoise(ordinaryPoints, limits);
  return [
    ...[...extremePoints].filter(isIsolated).filter(exceedsLocalNoise),
    ...excursions.filter((run) => Math.abs(mean(run, getResidual)!) > minExcursion).flat(),
  ].sort((left, right) => left.index - right.index);
}
