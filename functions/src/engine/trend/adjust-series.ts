import { deviation, mean, pairs, sum } from 'd3-array';

import { MIN_SEGMENT_LENGTH } from './breakpoint';
import { toPoints } from './line-fit';
import type { NoiseLimits } from './noise';
import { dropSuspects, weighRoughly } from './outliers';
import { estimateSeason, type Season } from './seasons';
import { findSegments, getFittedValue } from './segments';

/** Consecutive periods of one grain. By day, only expected days. */
export interface PeriodSeries {
  /** NaN for a period that is incomplete, lies in a gap or has no value. */
  values: Float64Array;
  /** The expected days of each period. */
  dayCounts: readonly number[];
  /** The rows behind each value, if more rows make it steadier, as they do an average. */
  sampleSizes?: ArrayLike<number>;
  /** Periods per week, or 1 for a grain coarser than days. */
  weekLength: number;
  /** Periods per year; not a whole number for weeks and days. */
  yearLength: number;
}

/** A series without the effects of period length, weekday and time of year. */
export interface AdjustedSeries extends NoiseLimits {
  values: Float64Array;
  /** What each value was divided by. */
  factors: Float64Array;
  /** `values` before the yearly season was removed. */
  seasonalValues: Float64Array;
  hasYearlySeason: boolean;
}

/** Of the mean level. */
const MIN_RELATIVE_NOISE = 0.002;
/** A period that the season all but empties, such as a shop's Sunday, says nothing about the level. */
export const MIN_SEASON_FACTOR = 0.1;
/** No year repeats the last exactly, so noise is taken as at least this fraction of the yearly swing. */
const MIN_SEASON_ERROR = 0.07;
const SEGMENT_PENALTY = 6;
const SEASON_PENALTY = 11;
/** Cycles that predict each other this well are a season, even if segments could trace each of them. */
const CERTAIN_SEASON = { cycleCount: 3, score: 5 };
const BACKFIT_PASS_COUNT = 2;

/** Whether every value lies from 0 to 1, as that of a share does. */
export function isRateSeries({ values }: PeriodSeries): boolean {
  return !values.some((value) => value < 0 || value > 1);
}

function getRoughness(values: Float64Array): number {
  const differences = pairs(values, (earlier, later) => later - earlier);
  return sum(pairs(differences, (earlier, later) => Math.abs(later - earlier)));
}

/** A sum of daily sales grows with the month's length; an average or a rent does not. The smoother reading wins. */
export function getLengthFactors({ values, dayCounts }: PeriodSeries): Float64Array {
  const meanDayCount = mean(dayCounts.filter((_dayCount, index) => !Number.isNaN(values[index]))) ?? 1;
  const factors = new Float64Array(dayCounts.map((dayCount) => dayCount / meanDayCount));
  if (factors.every((factor) => factor === 1)) return factors;
  const isSmoother =
    getRoughness(values.map((value, index) => value / factors[index]!)) < getRoughness(values);
  return isSmoother ? factors : factors.fill(1);
}

/** Periods whose effect equals `baseEffect` keep their values. */
function removeSeason(series: AdjustedSeries, season: Season, baseEffect: number): AdjustedSeries {
  const { effects, isRelative } = season;
  const freeShare = series.freeShare * season.freeShare;
  if (!isRelative) {
    const values = series.values.map((value, index) => value - effects[index]! + baseEffect);
    return { ...series, values, freeShare };
  }
  const factors = effects.map((effect) =>
    1 + effect < MIN_SEASON_FACTOR ? NaN : (1 + effect) / Math.max(1 + baseEffect, MIN_SEASON_FACTOR),
  );
  return {
    ...series,
    values: series.values.map((value, index) => value / factors[index]!),
    factors: series.factors.map((factor, index) => factor * factors[index]!),
    freeShare,
  };
}

/** The level of each period by segments, and what that description costs in log-likelihood and penalties. */
function fitLevels(series: AdjustedSeries): { levels: Float64Array; cost: number } {
  const points = weighRoughly(toPoints(series.values), series.factors);
  if (points.length < MIN_SEGMENT_LENGTH) return { levels: series.values, cost: Infinity };
  const segments = findSegments(dropSuspects(points, series), series);
  const levels = series.values.map((value, index) => getFittedValue(segments, { index, value }));
  const meanScale = Math.exp(mean(points, ({ weight }) => -Math.log(weight) / 2)!);
  const error =
    meanScale *
    mean(points, ({ index, value, weight }) => Math.abs(value - levels[index]!) * Math.sqrt(weight))!;
  const noise = Math.max(error / Math.sqrt(series.freeShare), series.minNoise);
  return { levels, cost: points.length * Math.log(noise) + SEGMENT_PENALTY * segments.length };
}

/**
 * A moving average smears a step over a year, which distorts the season or even fakes one. So the season is
 * estimated again about segments, and kept only if it describes the series better than segments alone.
 */
function backfitSeason(series: AdjustedSeries, cycleLength: number): Season | null {
  let season = estimateSeason(series.values, cycleLength);
  let cost = Infinity;
  for (let pass = 0; season && pass < BACKFIT_PASS_COUNT; pass++) {
    const fit = fitLevels(removeSeason(series, season, 0));
    cost = fit.cost;
    season = estimateSeason(series.values, cycleLength, fit.levels);
  }
  if (!season?.isSignificant) return null;
  const isCertain =
    series.values.length >= CERTAIN_SEASON.cycleCount * cycleLength && season.score > CERTAIN_SEASON.score;
  return isCertain || cost + SEASON_PENALTY < fitLevels(series).cost ? season : null;
}

/** The values keep the level of the periods from `firstShownIndex` on, so that they match the chart. */
export function adjustSeries(series: PeriodSeries, firstShownIndex: number): AdjustedSeries {
  const factors = getLengthFactors(series);
  const meanLevel = mean(series.values, Math.abs) || 1;
  const values = series.values.map((value, index) => value / factors[index]!);
  // From 99.98% to 99.92% is no trifle: the rest has quadrupled.
  const noiseBase = (isRateSeries(series) && Math.min(meanLevel, 1 - meanLevel)) || meanLevel;
  let adjusted: AdjustedSeries = {
    values,
    seasonalValues: values,
    factors,
    hasYearlySeason: false,
    minNoise: MIN_RELATIVE_NOISE * noiseBase,
    freeShare: 1,
  };
  const weekdays = estimateSeason(adjusted.values, series.weekLength);
  if (weekdays?.isSignificant) adjusted = removeSeason(adjusted, weekdays, 0);
  const year =
    series.weekLength > 1
      ? estimateSeason(adjusted.values, series.yearLength)
      : backfitSeason(adjusted, series.yearLength);
  if (!year?.isSignificant) return adjusted;
  const swing = deviation(year.effects)! * (year.isRelative ? meanLevel : 1);
  if (swing < adjusted.minNoise) return adjusted;
  const minNoise = Math.max(adjusted.minNoise, MIN_SEASON_ERROR * swing);
  const shownEffect = mean(year.effects.subarray(firstShownIndex)) ?? 0;
  return {
    ...removeSeason(adjusted, year, shownEffect),
    seasonalValues: adjusted.values,
    hasYearlySeason: true,
    minNoise,
  };
}
