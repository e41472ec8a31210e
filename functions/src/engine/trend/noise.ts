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
  const differences: number[] = [];
  for (let i = 1; i < points.length; i++) {
    const weight = Math.min(points[i - 1]!.weight, points[i]!.weight);
    differences.push((points[i]!.value - points[i - 1]!.value) * Math.sqrt(weight));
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

function getMeanMagnitude(values: readonly number[]): number {
  let total = 0;
  for (let i = 0; i < values.length; i++) total += Math.abs(values[i]!);
  return total / values.length;
}

/** By position: noise may be constant, grow with the level as that of a count or a percentage does, or shrink with the rows. */
function listScaleModels(
  points: readonly Point[],
  levels: readonly number[],
  { factors, sampleSizes }: NoiseSources,
): number[][] {
  const meanLevel = getMeanMagnitude(levels) || 1;
  const constant = new Array<number>(points.length);
  const count = new Array<number>(points.length);
  const percentage = new Array<number>(points.length);
  const average = new Array<number>(points.length);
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
function fitScaleModel(points: readonly Point[], levels: readonly number[], scales: readonly number[]) {
  let errorSum = 0;
  let logSum = 0;
  let product = 1;
  for (let i = 0; i < points.length; i++) {
    errorSum += Math.abs(points[i]!.value - levels[i]!) / scales[i]!;
    product *= scales[i]!;
    if (i % SCALES_PER_LOGARITHM > 0) continue;
    logSum += Math.log(product);
    product = 1;
  }
  const size = errorSum / points.length || 1;
  return { scales, size, cost: points.length * Math.log(size) + logSum + Math.log(product) };
}

/** By position: the weight of each point about its level, from the largest noise that a plausible model gives it. */
export function estimateWeights(
  points: readonly Point[],
  levels: readonly number[],
  sources: NoiseSources,
): number[] {
  const models = listScaleModels(points, levels, sources).map((scales) =>
    fitScaleModel(points, levels, scales),
  );
  const lowestCost = Math.min(...models.map(({ cost }) => cost));
  const plausibleModels = models.filter(({ cost }) => cost <= lowestCost + LIKELIHOOD_MARGIN);
  const noises = new Array<number>(points.length);
  for (let i = 0; i < noises.length; i++) {
    let noise = 0;
    for (let j = 0; j < plausibleModels.length; j++)
      noise = Math.max(noise, plausibleModels[j]!.size * plausibleModels[j]!.scales[i]!);
    noises[i] = noise;
  }
  const meanNoise = getMeanMagnitude(noises);
  const weights = new Array<number>(points.length);
  for (let i = 0; i < noises.length; i++) weights[i] = (meanNoise / noises[i]!) * (meanNoise / noises[i]!);
  return weights;
}
