import { pairs } from 'd3-array';
import { sum } from 'simple-statistics';

import type { Grain } from '../time/calendar';
import { getCriticalValue } from './critical-value';
import { type Fit, fitTrend, getNoiseLevel, MIN_SEASON_COUNT } from './fit';
import { findLevelShift, type LevelShift, MIN_SEGMENT_LENGTH } from './level-shift';
import { findOutliers } from './outliers';
import { type Point, type TimeSeries, toPoints } from './points';

/** The one claim that a series supports. */
export type TrendPattern =
  | { kind: 'too-short' }
  | { kind: 'constant'; value: number }
  | { kind: 'unclear' }
  | { kind: 'linear'; slope: number; intercept: number }
  | ({ kind: 'level-shift' } & LevelShift);

export interface TrendAnalysis {
  pattern: TrendPattern;
  outlierIndexes: number[];
}

const SEASON_LENGTHS: Record<Grain, number> = { day: 7, week: 52, month: 12, quarter: 4, year: 1 };
const MIN_POINT_COUNT = 4;
const SIGNIFICANCE_LEVEL = 0.02;
const MAX_AUTOCORRELATION = 0.9;

/** Residuals that run in streaks carry less evidence than independent ones, which widens the slope's error. */
function getAutocorrelationFactor({ points, squaredError }: Fit): number {
  if (squaredError === 0) return 1;
  const lagProducts = pairs(points, (first, second) => first.residual * second.residual);
  const autocorrelation = Math.min(Math.max(sum(lagProducts) / squaredError, 0), MAX_AUTOCORRELATION);
  return Math.sqrt((1 + autocorrelation) / (1 - autocorrelation));
}

function hasSignificantSlope(fit: Fit): boolean {
  const standardError = (getNoiseLevel(fit) / Math.sqrt(fit.indexSpread)) * getAutocorrelationFactor(fit);
  return Math.abs(fit.slope) > getCriticalValue(SIGNIFICANCE_LEVEL, fit.degreesOfFreedom) * standardError;
}

function getPattern(fit: Fit): TrendPattern {
  const levelShift = findLevelShift(fit);
  if (levelShift) return { kind: 'level-shift', ...levelShift };
  if (hasSignificantSlope(fit)) return { kind: 'linear', slope: fit.slope, intercept: fit.intercept };
  return { kind: 'unclear' };
}

/** A long run of extreme points at either end has not returned to normal: it is a level, not an exception. */
function dropEdgeRuns(points: readonly Point[], suspectIndexes: readonly number[]): number[] {
  const typicalIndexes = points
    .map((point) => point.index)
    .filter((index) => !suspectIndexes.includes(index));
  const edgeRuns = [
    suspectIndexes.filter((index) => index < Math.min(...typicalIndexes)),
    suspectIndexes.filter((index) => index > Math.max(...typicalIndexes)),
  ];
  const levelIndexes = edgeRuns.filter((run) => run.length >= MIN_SEGMENT_LENGTH).flat();
  return suspectIndexes.filter((index) => !levelIndexes.includes(index));
}

/** `yearEarlier` holds the same periods a year before, where known: a peak that it shares is not an outlier. */
export function analyzeTrend(series: TimeSeries, grain: Grain, yearEarlier: TimeSeries = []): TrendAnalysis {
  const points = toPoints(series);
  const [firstPoint] = points;
  if (!firstPoint || points.length < MIN_POINT_COUNT) {
    return { pattern: { kind: 'too-short' }, outlierIndexes: [] };
  }
  if (points.every((point) => point.value === firstPoint.value)) {
    return { pattern: { kind: 'constant', value: firstPoint.value }, outlierIndexes: [] };
  }

  const seasonLength = SEASON_LENGTHS[grain];
  // Daily business data nearly always has a weekly season, and under two weeks cannot reveal it.
  const isSeasonUnknown = grain === 'day' && series.length < MIN_SEASON_COUNT * seasonLength;
  const suspectIndexes = isSeasonUnknown ? [] : findOutliers(points, seasonLength, toPoints(yearEarlier));
  const outlierIndexes = dropEdgeRuns(points, suspectIndexes);
  const typicalPoints = points.filter((point) => !outlierIndexes.includes(point.index));
  return { pattern: getPattern(fitTrend(typicalPoints, seasonLength)), outlierIndexes };
}

/** The pattern's value at `index`, or null where it has no line to draw. */
export function getTrendValue(pattern: TrendPattern, index: number): number | null {
  if (pattern.kind === 'linear') return pattern.intercept + pattern.slope * index;
  if (pattern.kind === 'level-shift') return index < pattern.index ? pattern.levelBefore : pattern.levelAfter;
  return null;
}
