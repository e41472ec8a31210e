// Classical decomposition. In every array here, NaN is a period without a usable value.
import { count, mean, quantileSorted, range } from 'd3-array';

import { getAutocorrelation, getVarianceInflation } from '../statistics';

/** A season is told from a one-off only when nearly all of it has been seen twice. */
export const MIN_CYCLE_COUNT = 1.9;

const MIN_CORRELATION = 0.15;
const MIN_SEASON_SCORE = 2.5;
const MAX_AUTOCORRELATION = 0.9;
const MIN_EFFECTIVE_PAIR_COUNT = 2;
/** A long cycle may be smoothed over this fraction of it on either side. */
const SMOOTHING_RADIUS_SHARE = 1 / 40;
const TRIMMED_SHARE = 0.1;

export interface Season {
  /** By period: a fraction of the level if `isRelative`, otherwise an amount. They average zero over a cycle. */
  effects: Float64Array;
  isRelative: boolean;
  /** The share of the degrees of freedom that estimating it leaves. */
  freeShare: number;
  /** The t statistic of how well the cycles predict each other. */
  score: number;
  /** Whether they do so better than chance. */
  isSignificant: boolean;
}

/** The mean of each window of `length` periods that starts `offset` periods earlier, cut at the ends. */
function computeWindowMeans(values: Float64Array, offset: number, length: number): Float64Array {
  const sums = new Float64Array(values.length + 1);
  const counts = new Int32Array(values.length + 1);
  for (let i = 0; i < values.length; i++) {
    sums[i + 1] = sums[i]! + (values[i]! || 0);
    counts[i + 1] = counts[i]! + Number(!Number.isNaN(values[i]));
  }
  const means = new Float64Array(values.length);
  for (let i = 0; i < values.length; i++) {
    const start = Math.max(i - offset, 0);
    const end = Math.min(i - offset + length, values.length);
    means[i] = (sums[end]! - sums[start]!) / (counts[end]! - counts[start]!);
  }
  return means;
}

/** The centred mean over one cycle, continued in a straight line for the half cycle at either end. */
function computeLevels(values: Float64Array, cycleLength: number): Float64Array {
  const length = Math.round(cycleLength);
  const first = length >> 1;
  const last = values.length - length + first;
  const levels = computeWindowMeans(values, first, length);
  const span = Math.min(length, last - first);
  const firstSlope = (levels[first + span]! - levels[first]!) / span;
  const lastSlope = (levels[last]! - levels[last - span]!) / span;
  for (let i = 0; i < first; i++) levels[i] = levels[first]! + firstSlope * (i - first);
  for (let i = last + 1; i < levels.length; i++) levels[i] = levels[last]! + lastSlope * (i - last);
  return levels;
}

/** For each phase, its period in every cycle. A cycle of 52.18 weeks leaves a 53rd week out now and then. */
function listPhaseIndexes(periodCount: number, cycleLength: number): number[][] {
  const phases = range(Math.floor(cycleLength)).map((): number[] => []);
  for (let age = 0; age < periodCount; age += cycleLength) {
    const lastIndex = periodCount - 1 - Math.round(age);
    for (let phase = 0; phase < phases.length && phase <= lastIndex; phase++) {
      phases[phase]!.push(lastIndex - phase);
    }
  }
  return phases;
}

/** How well the other cycles of `smoothed` predict `deviations`: their correlation, and its t statistic. */
function crossValidate(deviations: Float64Array, smoothed: Float64Array, phases: readonly number[][]) {
  const errors = new Float64Array(deviations.length).fill(NaN);
  const sums = { products: 0, deviationSquares: 0, predictionSquares: 0, count: 0 };
  for (const indexes of phases) {
    if (indexes.length < 2) continue;
    const phaseSum = indexes.reduce((total, index) => total + smoothed[index]!, 0);
    for (const index of indexes) {
      const prediction = (phaseSum - smoothed[index]!) / (indexes.length - 1);
      errors[index] = deviations[index]! - prediction;
      sums.products += deviations[index]! * prediction;
      sums.deviationSquares += deviations[index]! ** 2;
      sums.predictionSquares += prediction ** 2;
      sums.count += 1;
    }
  }
  const correlation = sums.products / Math.sqrt(sums.deviationSquares * sums.predictionSquares) || 0;
  const inflation = getVarianceInflation(getAutocorrelation(errors), MAX_AUTOCORRELATION);
  const pairCount = Math.max(sums.count / 2 / inflation - 1, MIN_EFFECTIVE_PAIR_COUNT);
  const unexplainedShare = Math.max(1 - correlation ** 2, Number.EPSILON);
  return { correlation, score: correlation * Math.sqrt(pairCount / unexplainedShare) };
}

/** A trimmed mean. Of only two cycles it takes what they share, so that an event in one is not mirrored in the other. */
function getTypicalDeviation(deviations: number[]): number {
  const sorted = (deviations.length === 2 ? [...deviations, 0] : deviations).sort(
    (left, right) => left - right,
  );
  const trimCount = Math.ceil(TRIMMED_SHARE * sorted.length);
  return mean(sorted.slice(trimCount, -trimCount)) ?? NaN;
}

function computeEffects(smoothed: Float64Array, phases: readonly number[][]): Float64Array {
  const phaseEffects = phases.map((indexes) => getTypicalDeviation(indexes.map((index) => smoothed[index]!)));
  const meanEffect = mean(phaseEffects) ?? 0;
  const effects = new Float64Array(smoothed.length).fill(NaN);
  phases.forEach((indexes, phase) => {
    for (const index of indexes) effects[index] = phaseEffects[phase]! - meanEffect;
  });
  for (let i = 0; i < effects.length; i++) if (Number.isNaN(effects[i])) effects[i] = effects[i - 1] ?? 0;
  return effects;
}

/** Without NaN. d3's `quantile` would copy them through a generator, which takes longer than this sort. */
function sortMagnitudes(values: Float64Array): number[] {
  return Array.from(values.map(Math.abs).sort().subarray(0, count(values)));
}

/**
 * The pattern about `fittedLevels`, by default a moving average, that repeats every `cycleLength` periods.
 * Null if there are too few cycles, or they have nothing in common.
 */
export function estimateSeason(
  values: Float64Array,
  cycleLength: number,
  fittedLevels?: Float64Array,
): Season | null {
  if (cycleLength < 2 || values.length < MIN_CYCLE_COUNT * cycleLength) return null;
  const valueCount = count(values);
  const nonzeroCount = count(values, (value) => value || NaN);
  if (nonzeroCount <= cycleLength) return null;

  const levels = fittedLevels ?? computeLevels(values, cycleLength);
  const isRelative = !values.some((value) => value < 0) && !levels.some((level) => level < 0);
  const deviations = values.map((value, index) =>
    isRelative ? value / (levels[index]! || NaN) - 1 : value - levels[index]!,
  );
  const phases = listPhaseIndexes(values.length, cycleLength).map((indexes) =>
    indexes.filter((index) => !Number.isNaN(deviations[index])),
  );

  // A peak of the season recurs in every cycle, so this limit keeps it and cuts only one-offs.
  const limit = quantileSorted(sortMagnitudes(deviations), 1 - 1 / cycleLength) ?? 0;
  const clamped = deviations.map((deviation) => Math.min(Math.max(deviation, -limit), limit));
  const center = mean(clamped) ?? 0;
  const centered = clamped.map((deviation) => deviation - center);
  const smooth = (series: Float64Array, radius: number) => computeWindowMeans(series, radius, 2 * radius + 1);
  const [best] = [...new Set([0, Math.round(SMOOTHING_RADIUS_SHARE * cycleLength)])]
    .map((radius) => ({ radius, ...crossValidate(centered, smooth(centered, radius), phases) }))
    .filter(({ correlation, score }) => correlation > MIN_CORRELATION || score > MIN_SEASON_SCORE)
    .sort((left, right) => right.correlation - left.correlation);
  if (!best) return null;
  return {
    effects: computeEffects(smooth(deviations, best.radius), phases),
    isRelative,
    freeShare: 1 - (phases.length - 1) / (2 * best.radius + 1) / valueCount,
    score: best.score,
    isSignificant: best.score > MIN_SEASON_SCORE,
  };
}
