// What a cloud of points supports: a straight line, and the few points that lie far from the rest.
import { MIN_FIT_POINTS, type ScatterFit } from '@core/queries/scatter';
import { extent, mean, median, range, rank, sort } from 'd3-array';
import { linearRegression, sampleCorrelation } from 'simple-statistics';

import { sortRange } from '../kernels/sort-range';
import { getCriticalScore, toNormalScore, toStudentScore } from '../statistics';

/** Parallel coordinates, all finite. */
export interface Cloud {
  x: Float64Array;
  y: Float64Array;
}

/** A larger cloud is judged by evenly spaced points, but each of its points can be an outlier. */
const MAX_SAMPLE_SIZE = 5_000;
const SIGNIFICANCE_LEVEL = 0.01;
/** A weaker relation is real in a large cloud, but a line would overstate it. */
const MIN_CORRELATION = 0.3;
const MAX_OUTLIER_COUNT = 5;
const MIN_POINTS_PER_OUTLIER = 6;
/** How much further out than the next point an outlier lies. Without such a gap, it is only the end of a tail. */
const MIN_OUTLIER_GAP = 1.4;
/** Normal noise has a standard deviation of these multiples of its median and mean absolute deviation. */
const DEVIATION_FACTORS = { median: 1.4826, mean: 1.2533 };
/** The median absolute deviation is as precise as the standard deviation of this fraction of the points. */
const MEDIAN_EFFICIENCY = 0.37;
/** Of the spread of `y`. A point that is nearer than this to an exact line does not look apart from it. */
const MIN_RESIDUAL_SPREAD = 0.05;

function pickValues(values: Float64Array, indexes: readonly number[]): number[] {
  return indexes.map((index) => values[index]!);
}

/** Spearman's correlation, or 0 if chance explains it. */
function getSignificantCorrelation({ x, y }: Cloud, indexes: readonly number[], level: number): number {
  const [xRanks = [], yRanks = []] = [x, y].map((values) => [...rank(pickValues(values, indexes))]);
  const correlation = sampleCorrelation(xRanks, yRanks);
  const degreesOfFreedom = indexes.length - 2;
  const statistic = correlation * Math.sqrt(degreesOfFreedom / Math.max(1 - correlation ** 2, 0));
  return Math.abs(toNormalScore(statistic, degreesOfFreedom)) > getCriticalScore(level) ? correlation : 0;
}

/** 1 if `y` rises with `x`, −1 if it falls, and 0 if it does neither or turns. `sample` is ordered by `x`. */
function findDirection(cloud: Cloud, sample: readonly number[]): number {
  if (sample.length < MIN_FIT_POINTS) return 0;
  const correlation = getSignificantCorrelation(cloud, sample, SIGNIFICANCE_LEVEL);
  const halves = [sample.slice(0, sample.length / 2), sample.slice(sample.length / 2)];
  const hasTurn = halves.some(
    (half) => getSignificantCorrelation(cloud, half, 5 * SIGNIFICANCE_LEVEL) * correlation < 0,
  );
  return hasTurn || Math.abs(correlation) < MIN_CORRELATION ? 0 : Math.sign(correlation);
}

/** Theil's estimate, which outliers do not move: the median slope between points half the sample apart. */
function getResistantSlope({ x, y }: Cloud, sample: readonly number[]): number {
  const slopes = sample.slice(Math.ceil(sample.length / 2)).map((right, position) => {
    const left = sample[position]!;
    return (y[right]! - y[left]!) / (x[right]! - x[left]!);
  });
  return median(slopes.filter(Number.isFinite)) ?? 0;
}

function describeSpread(values: Float64Array, sample: readonly number[], minSpread = 0) {
  const center = median(pickValues(values, sample))!;
  const deviations = sample.map((index) => Math.abs(values[index]! - center));
  // The median deviation is 0 if most values are equal.
  const spread = DEVIATION_FACTORS.median * median(deviations)! || DEVIATION_FACTORS.mean * mean(deviations)!;
  return { values, center, spread: Math.max(spread, minSpread) };
}

/** By point: its largest standard score in `x`, in `y` and, if there is a line, in its distance from that. */
function scorePoints(cloud: Cloud, sample: readonly number[], hasLine: boolean): Float64Array {
  const vertical = describeSpread(cloud.y, sample);
  const axes = [describeSpread(cloud.x, sample), vertical];
  if (hasLine) {
    const slope = getResistantSlope(cloud, sample);
    const residuals = cloud.y.map((value, index) => value - slope * cloud.x[index]!);
    axes.push(describeSpread(residuals, sample, MIN_RESIDUAL_SPREAD * vertical.spread));
  }
  const scores = new Float64Array(cloud.x.length);
  for (const { values, center, spread } of axes.filter((axis) => axis.spread > 0)) {
    for (let i = 0; i < scores.length; i++)
      scores[i] = Math.max(scores[i]!, Math.abs(values[i]! - center) / spread);
  }
  return scores;
}

/** Furthest first. */
function findOutliers(scores: Float64Array): number[] {
  const maxCount = Math.min(MAX_OUTLIER_COUNT, Math.floor(scores.length / MIN_POINTS_PER_OUTLIER));
  const minScore = toStudentScore(
    getCriticalScore((5 * SIGNIFICANCE_LEVEL) / scores.length),
    MEDIAN_EFFICIENCY * scores.length + 2,
  );
  const furthest = [
    ...sortRange(
      Int32Array.from(scores.keys()),
      (left, right) => scores[right]! - scores[left]! || left - right,
      0,
      maxCount + 1,
    ),
  ];
  const lastPosition = range(maxCount).findLast((position) => {
    const [score = 0, nextScore = 0] = pickValues(scores, furthest.slice(position, position + 2));
    return score >= Math.max(minScore, MIN_OUTLIER_GAP * nextScore);
  });
  return furthest.slice(0, (lastPosition ?? -1) + 1);
}

function fitLine(cloud: Cloud, indexes: readonly number[], direction: number): ScatterFit | undefined {
  const [x, y] = [pickValues(cloud.x, indexes), pickValues(cloud.y, indexes)];
  const correlation = sampleCorrelation(x, y) || 0;
  if (correlation * direction < MIN_CORRELATION) return undefined;
  const { m: slope, b: intercept } = linearRegression(x.map((value, position) => [value, y[position]!]));
  const [from = 0, to = 0] = extent(x);
  return { slope, intercept, correlation, x: [from, to] };
}

export function analyzeCloud(cloud: Cloud): { outlierIndexes: number[]; fit?: ScatterFit } {
  const pointCount = cloud.x.length;
  if (pointCount < MIN_POINTS_PER_OUTLIER) return { outlierIndexes: [] };
  const sample = sort(
    range(0, pointCount, Math.ceil(pointCount / MAX_SAMPLE_SIZE)),
    (index) => cloud.x[index],
  );
  const direction = findDirection(cloud, sample);
  const outlierIndexes = findOutliers(scorePoints(cloud, sample, direction !== 0));
  const fit = fitLine(
    cloud,
    sample.filter((index) => !outlierIndexes.includes(index)),
    direction,
  );
  return { outlierIndexes, ...(fit && { fit }) };
}
