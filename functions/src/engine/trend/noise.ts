import { allocateFloat64 } from '../pooled-arrays';
import { selectQuantile } from '../statistics';
import type { Point } from './line-fit';

export interface NoiseLimits {
  /** The lowest standard deviation to assume, so that a trifle in otherwise exact data proves nothing. */
  minNoise: number;
  /** The share of the degrees of freedom that estimating the seasons has left. */
  freeShare: number;
}

/** The median absolute difference of two standard normal values. */
const MEDIAN_NORMAL_DIFFERENCE = 0.954;
/** Of the mean level. Noise does not vanish where the level does. */
const MIN_LEVEL_SHARE = 0.2;
/** Models of the noise whose log-likelihood is this close to the best one remain plausible. */
const LIKELIHOOD_MARGIN = 1.5;
/** A logarithm is slow, and the product of this many scales cannot overflow. */
const SCALES_PER_LOGARITHM = 32;

/** The standard deviation that the differences between neighbours suggest. Turns and steps hardly affect it. */
export function estimateLocalNoise(points: readonly Point[], { minNoise }: NoiseLimits): number {
  const differences = allocateFloat64(points.length - 1);
  for (let i = 1; i < points.length; i++) {
    const weight = Math.min(points[i - 1]!.weight, points[i]!.weight);
    differences[i - 1] = (points[i]!.value - points[i - 1]!.value) * Math.sqrt(weight);
  }
  const drift = selectQuantile(differences, 0.5);
  for (let i = 0; i < differences.length; i++) differences[i] = Math.abs(differences[i]! - drift);
  return Math.max(selectQuantile(differences, 0.5) / MEDIAN_NORMAL_DIFFERENCE, minNoise);
}

/** By index in the series. */
interface NoiseSources {
  /** What each value was divided by to remove the season. */
  factors: Float64Array;
  /** The rows behind each average. */
  sampleSizes?: ArrayLike<number>;
}

function getMeanMagnitude(values: Float64Array): number {
  let total = 0;
  for (let i = 0; i < values.length; i++) total += Math.abs(values[i]!);
  return total / values.length;
}

/** By position: noise may be constant, grow with the level as that of a count or a percentage does, or shrink with the rows. */
function listScaleModels(
  points: readonly Point[],
  levels: Float64Array,
  { factors, sampleSizes }: NoiseSources,
): Float64Array[] {
  const meanLevel = getMeanMagnitude(levels) || 1;
  const constant = allocateFloat64(points.length);
  const count = allocateFloat64(points.length);
  const percentage = allocateFloat64(points.length);
  const average = allocateFloat64(points.length);
  for (let i = 0; i < points.length; i++) {
    const { index } = points[i]!;
    const levelShare = Math.max(Math.abs(levels[i]!) / meanLevel, MIN_LEVEL_SHARE);
    constant[i] = 1 / factors[index]!;
    count[i] = Math.sqrt(levelShare / factors[index]!);
    percentage[i] = levelShare;
    average[i] = sampleSizes ? 1 / Math.sqrt(sampleSizes[index] || 1) : 1;
  }
  return [constant, count, percentage, average];
}

/** The cost is the negative log-likelihood of Laplace noise, which an outlier sways less than normal noise. */
function fitScaleModel(errors: Float64Array, scales: Float64Array) {
  let errorSum = 0;
  let logSum = 0;
  let product = 1;
  for (let i = 0; i < errors.length; i++) {
    errorSum += errors[i]! / scales[i]!;
    product *= scales[i]!;
    if (i % SCALES_PER_LOGARITHM > 0) continue;
    logSum += Math.log(product);
    product = 1;
  }
  const size = errorSum / errors.length || 1;
  return { scales, size, cost: errors.length * Math.log(size) + logSum + Math.log(product) };
}

/** By position: the weight of each point about its level, from the largest noise that a plausible model gives it. */
export function estimateWeights(
  points: readonly Point[],
  levels: Float64Array,
  sources: NoiseSources,
): Float64Array {
  const errors = allocateFloat64(points.length);
  for (let i = 0; i < errors.length; i++) errors[i] = Math.abs(points[i]!.value - levels[i]!);
  const models = listScaleModels(points, levels, sources).map((scales) => fitScaleModel(errors, scales));
  const lowestCost = models.reduce((lowest, { cost }) => Math.min(lowest, cost), Infinity);
  const noises = allocateFloat64(points.length);
  for (const { cost, size, scales } of models) {
    if (cost <= lowestCost + LIKELIHOOD_MARGIN)
      for (let i = 0; i < noises.length; i++) noises[i] = Math.max(noises[i]!, size * scales[i]!);
  }
  const meanNoise = getMeanMagnitude(noises);
  const weights = allocateFloat64(points.length);
  for (let i = 0; i < noises.length; i++) weights[i] = (meanNoise / noises[i]!) * (meanNoise / noises[i]!);
  return weights;
}
