import { count, mean, median, quantile, range } from 'd3-array';

import { getLengthFactors, MIN_SEASON_FACTOR, type PeriodSeries } from '../trend/adjust-series';
import { toPoints } from '../trend/line-fit';
import { MEDIAN_WINDOW_LENGTH, smoothByMedian } from '../trend/outliers';
import { estimateSeason, MIN_CYCLE_COUNT } from '../trend/seasons';
import { extrapolateLevels, fitLevel } from './smoothing';

/** Arrays are by predicted period. */
export interface Prediction {
  values: number[];
  /** The size of each period's noise, in a unit that the back-test calibrates. */
  noiseScales: number[];
  /** The fraction of each period's noise that persists in all later ones. */
  persistence: number;
}

/** By period, past and future: a value is its level times its factor, plus its offset. */
interface Pattern {
  factors: Float64Array;
  offsets: Float64Array;
}

/** A season with this score is applied by half, since its estimate is half noise. */
const HALF_WEIGHT_SCORE = 1.6;
/** No value is taken to lie further from its neighbours than `ratio` times this quantile of those distances. */
const ONE_OFF_LIMIT = { quantile: 0.9, ratio: 3 };
/** Noise grows with this power of the predicted value. */
const NOISE_EXPONENT = 0.5;
/** Of the mean value. Noise does not vanish where the prediction does. */
const MIN_NOISE_LEVEL = 0.1;
/** The fraction of a year that must have been seen twice before the last year counts. */
const MIN_REPEATED_SHARE = 0.25;
const MIN_REPEATED_COUNT = 3;

function removePattern(values: Float64Array, { factors, offsets }: Pattern): Float64Array {
  return values.map((value, index) =>
    factors[index]! < MIN_SEASON_FACTOR ? NaN : (value - offsets[index]!) / factors[index]!,
  );
}

function addSeason(values: Float64Array, pattern: Pattern, cycleLength: number): Pattern {
  const season = estimateSeason(removePattern(values, pattern), cycleLength);
  if (!season) return pattern;
  const weight = 1 / (1 + (HALF_WEIGHT_SCORE / season.score) ** 2);
  const getEffect = (index: number) => {
    const cycleCount = Math.max(0, Math.ceil((index + 1 - values.length) / cycleLength));
    return weight * season.effects[index - Math.round(cycleCount * cycleLength)]!;
  };
  const { factors, offsets } = pattern;
  return season.isRelative
    ? { offsets, factors: factors.map((factor, index) => factor * (1 + getEffect(index))) }
    : { factors, offsets: offsets.map((offset, index) => offset + factors[index]! * getEffect(index)) };
}

/** The last two periods stay if both lie far out on the same side, unless they are days, which may be holidays. */
function clampOneOffs(values: Float64Array, isByDay: boolean): Float64Array {
  const points = toPoints(values);
  if (points.length <= MEDIAN_WINDOW_LENGTH) return values;
  const levels = smoothByMedian(points);
  const distances = points.map(({ value }, position) => value - levels[position]!);
  const limit = ONE_OFF_LIMIT.ratio * quantile(distances, ONE_OFF_LIMIT.quantile, Math.abs)!;
  const hasNewLevel =
    !isByDay && [1, -1].some((sign) => distances.slice(-2).every((distance) => sign * distance > limit));
  const clamped = values.slice();
  (hasNewLevel ? points.slice(0, -2) : points).forEach(({ index }, position) => {
    clamped[index] = levels[position]! + Math.min(Math.max(distances[position]!, -limit), limit);
  });
  return clamped;
}

/**
 * For a series too short for a yearly season: moves `levels` towards the values of a year earlier, by as much as
 * those have helped to predict the periods that were seen twice.
 */
function blendPreviousYear(values: Float64Array, levels: number[], yearLength: number): number[] {
  if (values.length >= MIN_CYCLE_COUNT * yearLength) return levels;
  const lag = Math.round(yearLength);
  const changes = values.subarray(lag).map((value, index) => value - values[index]!);
  if (changes.length < MIN_REPEATED_SHARE * lag || count(changes) < MIN_REPEATED_COUNT) return levels;

  const growth = fitLevel(changes);
  const baseline = fitLevel(changes.map((change, index) => values[index]! + change));
  const weight = baseline.squaredError / (baseline.squaredError + growth.squaredError);
  return levels.map((level, step) => {
    const distance = values[values.length - lag + (step % lag)]! - level;
    // Only what holds with and without the growth since then, so that a step is not taken a second time.
    return level + (weight * median([0, distance, distance + growth.level])! || 0);
  });
}

/** Predicts the periods for which `series.dayCounts` runs on beyond `series.values`. */
export function predictSeries(series: PeriodSeries): Prediction {
  const { values, dayCounts, weekLength, yearLength } = series;
  let pattern: Pattern = { factors: getLengthFactors(series), offsets: new Float64Array(dayCounts.length) };
  for (const cycleLength of [weekLength, yearLength]) pattern = addSeason(values, pattern, cycleLength);

  const indexes = range(values.length, dayCounts.length);
  const isNonNegative = !values.some((value) => value < 0);
  const adjusted = clampOneOffs(removePattern(values, pattern), weekLength > 1);
  const extrapolation = extrapolateLevels(adjusted, indexes.length, isNonNegative);
  const levels = blendPreviousYear(adjusted, extrapolation.levels, yearLength);
  const predicted = indexes.map(
    (index, step) => levels[step]! * pattern.factors[index]! + pattern.offsets[index]!,
  );
  const meanValue = mean(values, Math.abs) || 1;
  return {
    values: predicted.map((value) => (isNonNegative ? Math.max(value, 0) : value)),
    noiseScales: predicted.map((value) =>
      isNonNegative ? Math.max(value / meanValue, MIN_NOISE_LEVEL) ** NOISE_EXPONENT : 1,
    ),
    persistence: extrapolation.levelGain,
  };
}
