import { mean } from 'd3-array';

import { allocateFloat64, copyToFloat64 } from '../pooled-arrays';
import { getCriticalScore, selectQuantile, toStudentScore } from '../statistics';
import { getLineValue, type Point } from './line-fit';
import { estimateLocalNoise, estimateWeights, type NoiseLimits } from './noise';
import type { Segment } from './segments';

/** A point beside the value that the segments give it. */
export interface FittedPoint extends Point {
  level: number;
}

interface Outliers {
  outliers: FittedPoint[];
  /** Too far out for normal noise, but not for skewed noise. */
  suspects: FittedPoint[];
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
/** A deviation counts as shared when another point deviates the same way by this fraction of it. */
export const SHARED_FRACTION = 0.5;
/** Where most values are zero, any activity would be extreme unless it has been seen this often. */
const MIN_NONZERO_COUNT = 20;
/** In heavy-tailed noise, the largest of 50 deviations is rarely this many times the next. More points lower it. */
const TAIL_RATIO = { value: 3, pointCount: 50, exponent: 0.3 };

function getMedianOfThree(first: number, second: number, third: number): number {
  return Math.max(Math.min(first, second), Math.min(Math.max(first, second), third));
}

/** Of two indexes, that of the lower value. It takes no branch, which noise would make unpredictable. */
function getLowerIndex(values: Float64Array, left: number, right: number): number {
  return left + (right - left) * Number(values[right]! < values[left]!);
}

function getUpperIndex(values: Float64Array, left: number, right: number): number {
  return left + right - getLowerIndex(values, left, right);
}

/** Neither the lowest nor the highest of the four neighbours of `i` can be the median of all five. */
function getWindowMedian(values: Float64Array, i: number): number {
  const first = getUpperIndex(
    values,
    getLowerIndex(values, i - 2, i - 1),
    getLowerIndex(values, i + 1, i + 2),
  );
  const second = getLowerIndex(
    values,
    getUpperIndex(values, i - 2, i - 1),
    getUpperIndex(values, i + 1, i + 2),
  );
  const upper = getLowerIndex(values, getUpperIndex(values, first, second), i);
  return values[getUpperIndex(values, getLowerIndex(values, first, second), upper)]!;
}

/** The running median of five, which keeps steps and slopes, with Tukey's rule at each end. It needs six `points`. */
export function smoothByMedian(points: readonly Point[]): Float64Array {
  const values = allocateFloat64(points.length);
  for (let i = 0; i < values.length; i++) values[i] = points[i]!.value;
  const levels = allocateFloat64(values.length);
  const lastCenter = values.length - 3;
  for (let i = 2; i <= lastCenter; i++) levels[i] = getWindowMedian(values, i);
  for (const position of [0, 1, lastCenter + 1, lastCenter + 2]) {
    const center = position < 2 ? 2 : lastCenter;
    const level = levels[center]!;
    const outwardSlope = level - levels[center + Math.sign(center - position)]!;
    const extrapolated = level + 2 * Math.abs(position - center) * outwardSlope;
    levels[position] = getMedianOfThree(values[position]!, level, extrapolated);
  }
  return levels;
}

/**
 * The points for a first fit. A running median weighs them, so that the larger noise of a high level is not taken
 * for movement. Single points and pairs that lie far from it are left out, so that they cannot bend the fit.
 */
export function selectTrustedPoints(
  points: readonly Point[],
  series: NoiseLimits & { factors: Float64Array },
): { weightedPoints: readonly Point[]; trustedPoints: readonly Point[] } {
  if (points.length < MIN_POINT_COUNT) return { weightedPoints: points, trustedPoints: points };
  const levels = smoothByMedian(points);
  const weights = estimateWeights(points, levels, { factors: series.factors });
  const weightedPoints = points.map(({ index, value }, position) => ({
    index,
    value,
    weight: weights[position]!,
  }));
  const maxDeviation = SUSPECT_SCORE * estimateLocalNoise(weightedPoints, series);
  const kept = weightedPoints.filter(
    ({ value, weight }, position) => Math.abs(value - levels[position]!) * Math.sqrt(weight) <= maxDeviation,
  );
  return { weightedPoints, trustedPoints: kept.length >= points.length / 2 ? kept : weightedPoints };
}

/** The short segments that jump away from a level and back to it, such as a campaign week. `lastPoint` alone may be back. */
export function findExcursions(segments: readonly Segment[], lastPoint: Point, maxLength: number): Segment[] {
  const getLength = ({ firstIndex, lastIndex }: Segment) => lastIndex - firstIndex + 1;
  const { index, value } = lastPoint;
  const lastLevel = { firstIndex: index, lastIndex: index, slope: 0, intercept: value, startsWithJump: true };
  return segments.filter((segment, order) => {
    const before = segments[order - 1];
    const after = segments[order + 1] ?? (index > segment.lastIndex ? lastLevel : undefined);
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

function getDeviation(point: FittedPoint): number {
  return Math.abs(getResidual(point));
}

function listDeviations(points: readonly FittedPoint[]): Float64Array {
  const deviations = allocateFloat64(points.length);
  for (let i = 0; i < points.length; i++) deviations[i] = getDeviation(points[i]!);
  return deviations;
}

function getMedianDeviation(points: readonly FittedPoint[]): number {
  return selectQuantile(listDeviations(points), 0.5);
}

function sumSquaredResiduals(points: readonly FittedPoint[]): number {
  let total = 0;
  for (const { value, level, weight } of points) total += weight * (value - level) * (value - level);
  return total;
}

/** Moves far points towards their level, so that skewed noise fakes no turn or step. */
export function clampPoints(points: readonly FittedPoint[], limits: NoiseLimits): Point[] {
  const noise = getResidualNoise(points, limits);
  const robustLimit = CLAMP_SCORES.robust * getMedianDeviation(points);
  const limit = getMedianOfThree(CLAMP_SCORES.min * noise, robustLimit, CLAMP_SCORES.max * noise);
  return points.map(({ index, value, weight, level }) => {
    const maxDeviation = limit / Math.sqrt(weight);
    return { index, value: Math.min(Math.max(value, level - maxDeviation), level + maxDeviation), weight };
  });
}

/** The standard deviation of the weighted residuals. */
function getResidualNoise(points: readonly FittedPoint[], limits: NoiseLimits): number {
  const squaredError = sumSquaredResiduals(points);
  return Math.max(Math.sqrt(squaredError / getDegreesOfFreedom(points.length, limits)), limits.minNoise);
}

function getDegreesOfFreedom(pointCount: number, { freeShare }: NoiseLimits): number {
  return Math.max(1, freeShare * (pointCount - 2));
}

/** Amounts are skewed away from zero, so a deviation in that direction must also be extreme on a logarithmic scale. */
function isBeyondSkew({ value, level, weight }: FittedPoint, noise: number, criticalScore: number): boolean {
  const ratio = value / level;
  if (ratio >= 0 && ratio < 1) return true;
  const relativeNoise = noise / Math.sqrt(weight) / Math.abs(level);
  return Math.log1p(Math.abs(ratio - 1)) > criticalScore * Math.log1p(relativeNoise);
}

function getTailRatio(pointCount: number): number {
  return TAIL_RATIO.value * (TAIL_RATIO.pointCount / pointCount) ** TAIL_RATIO.exponent;
}

/** Whether `point` deviates too much further than all other `points` even for heavy-tailed noise. */
export function exceedsTail(point: FittedPoint, points: readonly FittedPoint[]): boolean {
  const maxDeviation = getDeviation(point) / getTailRatio(points.length);
  return (
    points.length >= MIN_POINT_COUNT &&
    points.every((other) => other === point || getDeviation(other) < maxDeviation)
  );
}

/** The generalised extreme Studentized deviate test, in which several outliers cannot mask each other. */
function findExtremePoints(points: readonly FittedPoint[], limits: NoiseLimits): Outliers {
  const maxCount = Math.ceil(MAX_OUTLIER_SHARE * points.length);
  const deviations = listDeviations(points);
  const minDeviation = selectQuantile(copyToFloat64(deviations), 1 - (maxCount + 1) / points.length);
  const ranked = points
    .filter((_point, position) => deviations[position]! >= minDeviation)
    .sort((left, right) => getDeviation(right) - getDeviation(left));
  const tailRatio = getTailRatio(points.length);
  let squaredError =
    sumSquaredResiduals(points.filter((_point, position) => deviations[position]! < minDeviation)) +
    sumSquaredResiduals(ranked.slice(maxCount));
  let suspects: FittedPoint[] | undefined;
  for (let count = maxCount; count > 0; count--) {
    const degreesOfFreedom = getDegreesOfFreedom(points.length - count, limits);
    const noise = Math.max(Math.sqrt(squaredError / degreesOfFreedom), limits.minNoise);
    const deviation = getDeviation(ranked[count - 1]!);
    squaredError += deviation * deviation;
    // Student's t only widens the score, and is slow to compute.
    if (deviation <= CRITICAL_SCORE * noise) continue;
    const criticalScore = toStudentScore(CRITICAL_SCORE, degreesOfFreedom);
    if (deviation <= criticalScore * noise) continue;

    suspects ??= ranked.slice(0, count);
    const isCertain = (point: FittedPoint) =>
      getDeviation(point) > tailRatio * getDeviation(ranked[count]!) ||
      isBeyondSkew(point, noise, criticalScore);
    if (!isCertain(ranked[count - 1]!)) continue;
    const outliers = ranked.slice(0, count).filter(isCertain);
    return { outliers, suspects: suspects.filter((point) => !outliers.includes(point)) };
  }
  return { outliers: [], suspects: suspects ?? [] };
}

/** The points that noise does not explain. `excursions` are runs of `points` that are judged as one. */
export function findOutliers(
  points: readonly FittedPoint[],
  excursions: readonly FittedPoint[][],
  limits: NoiseLimits,
): Outliers {
  if (points.length < MIN_POINT_COUNT) return { outliers: [], suspects: [] };
  const singlePoints = omitPoints(points, excursions.flat());
  const { outliers, suspects } = findExtremePoints(singlePoints, limits);
  if (outliers.length + suspects.length + excursions.length === 0) return { outliers, suspects };
  const ordinaryPoints = omitPoints(singlePoints, outliers);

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
    return getDeviation(point) > LOCAL_NOISE.ratio * getMedianDeviation(neighbors);
  };
  const minExcursion = MIN_EXCURSION_SCORE * getResidualNoise(ordinaryPoints, limits);
  return {
    outliers: [
      ...outliers.filter(isIsolated).filter(exceedsLocalNoise),
      ...excursions.filter((run) => Math.abs(mean(run, getResidual)!) > minExcursion).flat(),
    ],
    suspects: suspects.filter(isIsolated).filter(exceedsLocalNoise),
  };
}

export function isMostlyZero(points: readonly Point[]): boolean {
  return points.filter(({ value }) => value !== 0).length < Math.min(points.length / 2, MIN_NONZERO_COUNT);
}

export function omitPoints(
  points: readonly FittedPoint[],
  omitted: readonly FittedPoint[],
): readonly FittedPoint[] {
  return omitted.length > 0 ? points.filter((point) => !omitted.includes(point)) : points;
}
