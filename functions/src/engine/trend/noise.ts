import { max, mean, min, pairs } from 'd3-array';
import { median } from 'simple-statistics';

import type { Point } from './line-fit';

export interface NoiseLimits {
  /** The lowest standard deviation to assume, so that a trifle in otherwise exact data proves nothing. */
  minNoise: number;
  /** The share of the degrees of freedom that estimating the seasons has left. */
  freeShare: number;
}

/** The median absolute difference of two standard normal values. */
const MEDIAN_NORMAL_DIFFERENCE = 0.954;
/** Noise may be constant, or grow with the level as that of a count or of a percentage does. */
const LEVEL_EXPONENTS = [0, 0.5, 1];
/** Of the mean level. Noise does not vanish where the level does. */
const MIN_LEVEL_SHARE = 0.2;
/** Models of the noise whose log-likelihood is this close to the best one remain plausible. */
const LIKELIHOOD_MARGIN = 1.5;

/** The standard deviation that the differences between neighbours suggest. Turns and steps hardly affect it. */
export function estimateLocalNoise(points: readonly Point[], { minNoise }: NoiseLimits): number {
  const differences = pairs(
    points,
    (earlier, later) => (later.value - earlier.value) * Math.sqrt(Math.min(earlier.weight, later.weight)),
  );
  const drift = median(differences);
  const spread = median(differences.map((difference) => Math.abs(difference - drift)));
  return Math.max(spread / MEDIAN_NORMAL_DIFFERENCE, minNoise);
}

interface NoiseSample {
  residual: number;
  /** The fitted value, without the season. */
  level: number;
  /** What the value was divided by to remove the season. */
  seasonFactor: number;
  /** The rows behind an average, or 1. */
  sampleSize: number;
}

/** The size of each sample's noise relative to the others: the largest that a plausible model gives it. */
export function estimateNoiseScales(samples: readonly NoiseSample[]): number[] {
  const meanLevel = mean(samples, ({ level }) => Math.abs(level)) || 1;
  const candidates = [
    ...LEVEL_EXPONENTS.map((exponent) =>
      samples.map(({ level, seasonFactor }) => {
        const levelShare = Math.max(Math.abs(level) / meanLevel, MIN_LEVEL_SHARE);
        return (levelShare * seasonFactor) ** exponent / seasonFactor;
      }),
    ),
    samples.map(({ sampleSize }) => 1 / Math.sqrt(sampleSize)),
  ];
  // The likelihood is that of Laplace noise, which an outlier sways less than normal noise.
  const models = candidates.map((scales) => {
    const size = mean(samples, ({ residual }, position) => Math.abs(residual) / scales[position]!) || 1;
    return { scales, size, cost: samples.length * (Math.log(size) + mean(scales, Math.log)!) };
  });
  const lowestCost = min(models, ({ cost }) => cost)!;
  const plausibleModels = models.filter(({ cost }) => cost <= lowestCost + LIKELIHOOD_MARGIN);
  const sizes = samples.map((_sample, position) =>
    max(plausibleModels, ({ scales, size }) => size * scales[position]!)!,
  );
  const meanSize = mean(sizes)!;
  return sizes.map((size) => size / meanSize);
}
