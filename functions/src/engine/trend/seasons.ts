// Classical decomposition. In every array here, NaN is a period without a usable value.
import { mean } from 'd3-array';
import { quickselect } from 'simple-statistics';

import { allocateFloat64, allocateInt32 } from '../pooled-arrays';
import { getAutocorrelation, getVarianceInflation, selectQuantile } from '../statistics';
import { summarizeValues } from './summarize-values';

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
  const means = allocateFloat64(values.length);
  const sums = allocateFloat64(values.length + 1);
  const counts = allocateInt32(values.length + 1);
  for (let i = 0; i < values.length; i++) {
    sums[i + 1] = sums[i]! + (values[i]! || 0);
    counts[i + 1] = counts[i]! + Number(!Number.isNaN(values[i]));
  }
  for (let i = 0; i < values.length; i++) {
    const start = Math.max(i - offset, 0);
    const end = Math.min(i - offset + length, values.length);
    means[i] = (sums[end]! - sums[start]!) / (counts[end]! - counts[start]!);
  }
  return means;
}

function smoothByMean(values: Float64Array, radius: number): Float64Array {
  return radius === 0 ? values : computeWindowMeans(values, radius, 2 * radius + 1);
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

/** The period of a phase in a cycle is that cycle's last index less the phase, if that is not negative. */
interface Cycles {
  lastIndexes: number[];
  phaseCount: number;
}

/** A cycle of 52.18 weeks leaves a 53rd week out now and then. */
function divideIntoCycles(periodCount: number, cycleLength: number): Cycles {
  const lastIndexes: number[] = [];
  for (let age = 0; age < periodCount; age += cycleLength)
    lastIndexes.push(periodCount - 1 - Math.round(age));
  return { lastIndexes, phaseCount: Math.floor(cycleLength) };
}

function hasValueAt(values: Float64Array, index: number): boolean {
  return index >= 0 && !Number.isNaN(values[index]);
}

/** How well the other cycles, smoothed over `radius`, predict `deviations`: their correlation, and its t statistic. */
function crossValidate(deviations: Float64Array, radius: number, { lastIndexes, phaseCount }: Cycles) {
  const smoothed = smoothByMean(deviations, radius);
  const errors = allocateFloat64(deviations.length).fill(NaN);
  const sums = { products: 0, deviationSquares: 0, predictionSquares: 0, count: 0 };
  for (let phase = 0; phase < phaseCount; phase++) {
    let phaseSum = 0;
    let cycleCount = 0;
    for (const lastIndex of lastIndexes) {
      if (!hasValueAt(deviations, lastIndex - phase)) continue;
      phaseSum += smoothed[lastIndex - phase]!;
      cycleCount += 1;
    }
    for (const lastIndex of lastIndexes) {
      const index = lastIndex - phase;
      if (cycleCount < 2 || !hasValueAt(deviations, index)) continue;
      const prediction = (phaseSum - smoothed[index]!) / (cycleCount - 1);
      errors[index] = deviations[index]! - prediction;
      sums.products += deviations[index]! * prediction;
      sums.deviationSquares += deviations[index]! * deviations[index]!;
      sums.predictionSquares += prediction * prediction;
      sums.count += 1;
    }
  }
  const correlation = sums.products / Math.sqrt(sums.deviationSquares * sums.predictionSquares) || 0;
  const inflation = getVarianceInflation(getAutocorrelation(errors), MAX_AUTOCORRELATION);
  const pairCount = Math.max(sums.count / 2 / inflation - 1, MIN_EFFECTIVE_PAIR_COUNT);
  const unexplainedShare = Math.max(1 - correlation ** 2, Number.EPSILON);
  return { radius, correlation, score: correlation * Math.sqrt(pairCount / unexplainedShare) };
}

/** A trimmed mean. Of only two cycles it takes what they share, so that an event in one is not mirrored in the other. */
function getTypicalDeviation(deviations: number[]): number {
  if (deviations.length < 2) return NaN;
  if (deviations.length === 2) deviations.push(0);
  const start = Math.ceil(TRIMMED_SHARE * deviations.length);
  const end = deviations.length - start;
  quickselect(deviations, start);
  quickselect(deviations, end, start);
  let total = 0;
  for (let i = start; i < end; i++) total += deviations[i]!;
  return total / (end - start);
}

function computeEffects(
  deviations: Float64Array,
  radius: number,
  { lastIndexes, phaseCount }: Cycles,
): Float64Array {
  const smoothed = smoothByMean(deviations, radius);
  const phaseEffects: number[] = [];
  for (let phase = 0; phase < phaseCount; phase++) {
    const phaseDeviations: number[] = [];
    for (const lastIndex of lastIndexes) {
      if (hasValueAt(deviations, lastIndex - phase)) phaseDeviations.push(smoothed[lastIndex - phase]!);
    }
    phaseEffects.push(getTypicalDeviation(phaseDeviations));
  }
  const meanEffect = mean(phaseEffects) ?? 0;
  const effects = allocateFloat64(smoothed.length).fill(NaN);
  for (const lastIndex of lastIndexes) {
    for (let phase = 0; phase < phaseCount && phase <= lastIndex; phase++) {
      if (hasValueAt(deviations, lastIndex - phase))
        effects[lastIndex - phase] = phaseEffects[phase]! - meanEffect;
    }
  }
  for (let i = 0; i < effects.length; i++)
    if (Number.isNaN(effects[i])) effects[i] = i > 0 ? effects[i - 1]! : 0;
  return effects;
}

/** Centred on zero. A peak of the season recurs in every cycle, so the limit keeps it and cuts only one-offs. */
function clampOneOffs(deviations: Float64Array, cycleLength: number): Float64Array {
  const magnitudes = allocateFloat64(deviations.length);
  let valueCount = 0;
  for (let i = 0; i < deviations.length; i++)
    if (hasValueAt(deviations, i)) magnitudes[valueCount++] = Math.abs(deviations[i]!);
  const limit = selectQuantile(magnitudes.subarray(0, valueCount), 1 - 1 / cycleLength);
  const clamped = allocateFloat64(deviations.length);
  for (let i = 0; i < clamped.length; i++) clamped[i] = Math.min(Math.max(deviations[i]!, -limit), limit);
  const center = summarizeValues(clamped).mean;
  for (let i = 0; i < clamped.length; i++) clamped[i]! -= center;
  return clamped;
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
  const { count, nonzeroCount, min } = summarizeValues(values);
  if (nonzeroCount <= cycleLength) return null;

  const levels = fittedLevels ?? computeLevels(values, cycleLength);
  const isRelative = min >= 0 && summarizeValues(levels).min >= 0;
  const deviations = allocateFloat64(values.length);
  for (let i = 0; i < values.length; i++) {
    deviations[i] = isRelative ? values[i]! / (levels[i]! || NaN) - 1 : values[i]! - levels[i]!;
  }
  const cycles = divideIntoCycles(values.length, cycleLength);
  const clamped = clampOneOffs(deviations, cycleLength);
  const [best] = [...new Set([0, Math.round(SMOOTHING_RADIUS_SHARE * cycleLength)])]
    .map((radius) => crossValidate(clamped, radius, cycles))
    .filter(({ correlation, score }) => correlation > MIN_CORRELATION || score > MIN_SEASON_SCORE)
    .sort((left, right) => right.correlation - left.correlation);
  if (!best) return null;
  return {
    effects: computeEffects(deviations, best.radius, cycles),
    isRelative,
    freeShare: 1 - (cycles.phaseCount - 1) / (2 * best.radius + 1) / count,
    score: best.score,
    isSignificant: best.score > MIN_SEASON_SCORE,
  };
}
