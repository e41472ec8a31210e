import { allocateFloat64, copyToFloat64 } from '../pooled-arrays';
import { MIN_SEGMENT_LENGTH } from './breakpoint';
import { toPoints } from './line-fit';
import type { NoiseLimits } from './noise';
import { selectTrustedPoints } from './outliers';
import { estimateSeason, type Season } from './seasons';
import { findSegments, getFittedValue } from './segments';
import { summarizeValues } from './summarize-values';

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
/** The standard deviation that rounding to whole numbers adds. */
const ROUNDING_NOISE = Math.sqrt(1 / 12);
/** A period that the season all but empties, such as a shop's Sunday, says nothing about the level. */
export const MIN_SEASON_FACTOR = 0.1;
/** No year repeats the last exactly, so noise is taken as at least this fraction of the yearly swing. */
const MIN_SEASON_ERROR = 0.07;
const SEGMENT_PENALTY = 9;
const SEASON_PENALTY = 12;
/** Cycles that predict each other this well are a season, even if segments could trace each of them. */
const CERTAIN_SEASON = { cycleCount: 3, score: 5 };
const BACKFIT = { maxPassCount: 5, minGain: 5 };

/** Whether every value lies from 0 to 1, as that of a share does. */
export function isRateSeries({ values }: PeriodSeries): boolean {
  const { min, max } = summarizeValues(values);
  return min >= 0 && max <= 1;
}

function divideValues(values: Float64Array, divisors: Float64Array): Float64Array {
  const quotients = allocateFloat64(values.length);
  for (let i = 0; i < values.length; i++) quotients[i] = values[i]! / divisors[i]!;
  return quotients;
}

/** The sum of the absolute second differences. */
function getRoughness(values: Float64Array): number {
  let roughness = 0;
  for (let i = 2; i < values.length; i++) {
    roughness += Math.abs(values[i]! - values[i - 1]! - (values[i - 1]! - values[i - 2]!)) || 0;
  }
  return roughness;
}

/** A sum of daily sales grows with the month's length; an average or a rent does not. The smoother reading wins. */
export function getLengthFactors({ values, dayCounts }: PeriodSeries): Float64Array {
  const factors = allocateFloat64(dayCounts.length).fill(1);
  if (dayCounts.every((dayCount) => dayCount === dayCounts[0])) return factors;
  const usedDayCounts = dayCounts.filter((_dayCount, index) => !Number.isNaN(values[index]));
  const meanDayCount =
    usedDayCounts.reduce((total, dayCount) => total + dayCount, 0) / usedDayCounts.length || 1;
  dayCounts.forEach((dayCount, index) => (factors[index] = dayCount / meanDayCount));
  return getRoughness(divideValues(values, factors)) < getRoughness(values) ? factors : factors.fill(1);
}

/** Periods whose effect equals `baseEffect` keep their values. */
function removeSeason(series: AdjustedSeries, season: Season, baseEffect: number): AdjustedSeries {
  const { effects, isRelative } = season;
  const values = copyToFloat64(series.values);
  const factors = copyToFloat64(series.factors);
  const baseFactor = Math.max(1 + baseEffect, MIN_SEASON_FACTOR);
  for (let i = 0; i < values.length; i++) {
    if (isRelative) {
      const factor = 1 + effects[i]! < MIN_SEASON_FACTOR ? NaN : (1 + effects[i]!) / baseFactor;
      values[i]! /= factor;
      factors[i]! *= factor;
    } else {
      values[i]! += baseEffect - effects[i]!;
    }
  }
  return { ...series, values, factors, freeShare: series.freeShare * season.freeShare };
}

/** The level of each period by segments, and what that description costs in log-likelihood and penalties. */
function fitLevels(series: AdjustedSeries, splitDepth?: number) {
  const { weightedPoints: points, trustedPoints } = selectTrustedPoints(toPoints(series.values), series);
  if (points.length < MIN_SEGMENT_LENGTH) return { levels: series.values, cost: Infinity, segmentCount: 0 };
  const segments = findSegments(trustedPoints, series, { splitDepth });
  const levels = allocateFloat64(series.values.length);
  for (let i = 0; i < levels.length; i++) levels[i] = getFittedValue(segments, i, series.values[i]!);
  let logScaleSum = 0;
  let errorSum = 0;
  for (const { index, value, weight } of points) {
    logScaleSum -= Math.log(weight) / 2;
    errorSum += Math.abs(value - levels[index]!) * Math.sqrt(weight);
  }
  const error = (Math.exp(logScaleSum / points.length) * errorSum) / points.length;
  const noise = Math.max(error / Math.sqrt(series.freeShare), series.minNoise);
  return {
    levels,
    cost: points.length * Math.log(noise) + SEGMENT_PENALTY * segments.length,
    segmentCount: segments.length,
  };
}

/** Fits segments without the season and the season about the segments in turn, until the cost stops falling. */
function backfitSeason(
  series: AdjustedSeries,
  firstSeason: Season,
  cycleLength: number,
  splitDepth?: number,
) {
  let season: Season | null = firstSeason;
  let cost = Infinity;
  for (
    let pass = 0, gain = Infinity;
    season && pass < BACKFIT.maxPassCount && gain > BACKFIT.minGain;
    pass++
  ) {
    const fit = fitLevels(removeSeason(series, season, 0), splitDepth);
    gain = cost - fit.cost;
    cost = fit.cost;
    season = estimateSeason(series.values, cycleLength, fit.levels);
  }
  return season?.isSignificant ? { season, cost: cost + SEASON_PENALTY } : null;
}

/**
 * A moving average smears a step over a year, which distorts the season or even fakes one. So the season is
 * estimated again about segments, and kept only if it describes the series better than segments alone.
 */
function findYearlySeason(series: AdjustedSeries, cycleLength: number): Season | null {
  const firstSeason = estimateSeason(series.values, cycleLength);
  if (!firstSeason) return null;
  const fit = backfitSeason(series, firstSeason, cycleLength);
  const hasManyCycles = series.values.length >= CERTAIN_SEASON.cycleCount * cycleLength;
  if (fit && hasManyCycles && fit.season.score > CERTAIN_SEASON.score) return fit.season;
  const plainFit = fitLevels(series);
  if (fit && fit.cost < plainFit.cost) return fit.season;
  // Many segments can trace a season themselves, and then leave none to estimate. Two cannot.
  const twoSegmentFit = plainFit.segmentCount > 2 && backfitSeason(series, firstSeason, cycleLength, 1);
  return twoSegmentFit && twoSegmentFit.cost < plainFit.cost ? twoSegmentFit.season : null;
}

/** The values keep the level of the periods from `firstShownIndex` on, so that they match the chart. */
export function adjustSeries(series: PeriodSeries, firstShownIndex: number): AdjustedSeries {
  const factors = getLengthFactors(series);
  const { meanMagnitude, areIntegers } = summarizeValues(series.values);
  const meanLevel = meanMagnitude || 1;
  const values = divideValues(series.values, factors);
  // From 99.98% to 99.92% is no trifle: the rest has quadrupled.
  const noiseBase = (isRateSeries(series) && Math.min(meanLevel, 1 - meanLevel)) || meanLevel;
  let adjusted: AdjustedSeries = {
    values,
    seasonalValues: values,
    factors,
    hasYearlySeason: false,
    minNoise: Math.max(MIN_RELATIVE_NOISE * noiseBase, areIntegers ? ROUNDING_NOISE : 0),
    freeShare: 1,
  };
  const weekdays = estimateSeason(adjusted.values, series.weekLength);
  if (weekdays?.isSignificant) adjusted = removeSeason(adjusted, weekdays, 0);
  const year =
    series.weekLength > 1
      ? estimateSeason(adjusted.values, series.yearLength)
      : findYearlySeason(adjusted, series.yearLength);
  if (!year?.isSignificant) return adjusted;
  const swing = Math.sqrt(summarizeValues(year.effects).meanSquare) * (year.isRelative ? meanLevel : 1);
  if (swing < adjusted.minNoise) return adjusted;
  const minNoise = Math.max(adjusted.minNoise, MIN_SEASON_ERROR * swing);
  const shownEffect = summarizeValues(year.effects.subarray(firstShownIndex)).mean || 0;
  return {
    ...removeSeason(adjusted, year, shownEffect),
    seasonalValues: adjusted.values,
    hasYearlySeason: true,
    minNoise,
  };
}
