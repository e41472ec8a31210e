import { hash } from 'node:crypto';

import { MONTHS_PER_YEAR } from '@core/time/calendar';
import { range } from 'd3-array';

import { createSharedCache } from '../../memory/shared-cache';
import { allocateFloat64, copyToFloat64 } from '../pooled-arrays';
import { selectQuantile } from '../statistics';
import { type AdjustedSeries, adjustSeries, type PeriodSeries } from './adjust-series';
import { appendLateTurn } from './late-turn';
import {
  findOnset,
  isWithinNoise,
  levelAfterStep,
  mergeSlopesAfterTurn,
  type Onset,
  refitShownPoints,
  hasStrayLastPoint,
  toLevel,
} from './latest-stretch';
import { hasSafeMagnitude, type Point, toPoints } from './line-fit';
import { estimateWeights } from './noise';
import {
  exceedsTail,
  findExcursions,
  findOutliers,
  type FittedPoint,
  clampPoints,
  SHARED_FRACTION,
  isMostlyZero,
  omitPoints,
  selectTrustedPoints,
} from './outliers';
import { MIN_CYCLE_COUNT } from './seasons';
import { findSegments, getFittedValue, type Segment } from './segments';

interface SeriesWindow {
  /** Earlier periods lie outside the date filter. They only show what is usual. */
  firstFilteredIndex: number;
  /** The first period on the chart, which ends with the series. */
  firstShownIndex: number;
}

export interface UnusualPoint {
  index: number;
  /** What trend and season would have given. */
  usualValue: number;
  /** Otherwise a large row or two of skewed amounts could explain it. */
  isCertain: boolean;
}

export interface SeriesAnalysis {
  /** In order. The last is the latest stretch. */
  segments: Segment[];
  onset: Onset | null;
  /** Among the shown periods, in order. */
  unusualPoints: UnusualPoint[];
  /** Whether the segments describe the values without their yearly season. */
  hasYearlySeason: boolean;
}

const MIN_POINT_COUNT = 4;
const WEEKS_PER_YEAR = 52;
/** Seasons are read from the whole series, and the rest from this many periods. */
const MAX_FITTED_PERIOD_COUNT = 366;
const MAX_EXCURSION_LENGTHS = { days: 7, coarser: 4 };
const MIN_TURN_LENGTHS = { months: 2, finer: 3 };
/** A season's swing may differ by this fraction from one year to the next. */
const SEASON_VARIATION = 0.5;

/** Gives each point its level from a fit that outliers cannot bend, and its weight. */
function fitRobustly(points: readonly Point[], series: PeriodSeries, adjusted: AdjustedSeries) {
  const { trustedPoints } = selectTrustedPoints(points, adjusted);
  let segments = findSegments(trustedPoints, adjusted);
  if (hasStrayLastPoint(segments, trustedPoints))
    segments = findSegments(trustedPoints.slice(0, -1), adjusted);
  const excursions = findExcursions(segments, points.at(-1)!, getMaxExcursionLength(series));
  const isWithin = ({ firstIndex, lastIndex }: Segment, { index }: Point) =>
    firstIndex <= index && index <= lastIndex;
  if (excursions.length > 0) {
    const otherPoints = trustedPoints.filter((point) => !excursions.some((run) => isWithin(run, point)));
    segments = findSegments(otherPoints, adjusted);
  }

  const levels = allocateFloat64(points.length);
  for (let i = 0; i < levels.length; i++)
    levels[i] = getFittedValue(segments, points[i]!.index, points[i]!.value);
  const weights = estimateWeights(points, levels, {
    factors: adjusted.factors,
    sampleSizes: series.sampleSizes,
  });
  const fittedPoints = points.map(({ index, value }, position): FittedPoint => ({
    index,
    value,
    weight: weights[position]!,
    level: levels[position]!,
  }));
  return {
    fittedPoints,
    excursions: excursions.map((run) => fittedPoints.filter((point) => isWithin(run, point))),
  };
}

function getMaxExcursionLength({ weekLength }: PeriodSeries): number {
  return weekLength > 1 ? MAX_EXCURSION_LENGTHS.days : MAX_EXCURSION_LENGTHS.coarser;
}

function getMinTurnLength({ yearLength }: PeriodSeries): number {
  return yearLength > MONTHS_PER_YEAR ? MIN_TURN_LENGTHS.finer : MIN_TURN_LENGTHS.months;
}

/** How far the value at `index` lies from the median of its neighbours. */
function getLocalDeviation(values: Float64Array, index: number, series: PeriodSeries): number {
  const radius = getMaxExcursionLength(series) + 1;
  if (index < 0 || index >= values.length) return NaN;
  const neighbors: number[] = [];
  for (let i = Math.max(index - radius, 0); i <= Math.min(index + radius, values.length - 1); i++)
    if (!Number.isNaN(values[i])) neighbors.push(values[i]!);
  return values[index]! - selectQuantile(copyToFloat64(neighbors), 0.5);
}

/** Whether about the same time of another year stood out likewise, as a holiday does. */
function recursYearly(
  { index, value, level }: FittedPoint,
  series: PeriodSeries,
  values: Float64Array,
): boolean {
  const { yearLength, weekLength } = series;
  if (yearLength < 2) return false;
  // A holiday moves by up to one week, or two days, against a whole number of periods.
  const tolerance = Math.min(2, Math.round(yearLength / WEEKS_PER_YEAR));
  const distances = range(-tolerance, tolerance + 1).map((offset) => Math.round(yearLength) + offset);
  // One that keeps its weekday comes 53 weeks later now and then.
  if (weekLength > 1) distances.push((WEEKS_PER_YEAR + 1) * weekLength);
  return distances
    .flatMap((distance) => [index - distance, index + distance])
    .some((other) => getLocalDeviation(values, other, series) / (value - level) >= SHARED_FRACTION);
}

/** Whether a day or week looks like its neighbours, and deviates only from a holiday that other years had there. */
function lacksHoliday(
  { index, value, level }: FittedPoint,
  series: PeriodSeries,
  adjusted: AdjustedSeries,
): boolean {
  if (!adjusted.hasYearlySeason || series.yearLength < WEEKS_PER_YEAR) return false;
  const [seasonal, plain] = [adjusted.seasonalValues, adjusted.values].map(
    (values) => getLocalDeviation(values, index, series) / (value - level),
  );
  return plain! - seasonal! > SHARED_FRACTION && Math.abs(seasonal!) < SHARED_FRACTION;
}

/** A short slope against what the chart shows, which a weaker season would explain, is taken as a level. */
function levelSeasonalSlope(segment: Segment, series: PeriodSeries, adjusted: AdjustedSeries): Segment {
  const { firstIndex, lastIndex, slope } = segment;
  const getSeasonEffect = (index: number) => series.values[index]! - adjusted.values[index]!;
  const offsetFraction =
    (slope * (firstIndex - lastIndex)) / (getSeasonEffect(lastIndex) - getSeasonEffect(firstIndex));
  const isExplained =
    lastIndex - firstIndex < series.yearLength / 2 && offsetFraction > 0 && offsetFraction < SEASON_VARIATION;
  // By day, the effect of the weekday would hide that of the season.
  return isExplained && series.weekLength === 1 ? toLevel(segment) : segment;
}

/** `trendPoints` are the filtered `points`, clamped and without outliers. */
function fitTrend(
  trendPoints: readonly Point[],
  points: readonly Point[],
  { series, adjusted }: { series: PeriodSeries; adjusted: AdjustedSeries },
  { firstShownIndex }: SeriesWindow,
): Segment[] {
  let segments = levelAfterStep(trendPoints, findSegments(trendPoints, adjusted), adjusted, firstShownIndex);
  if (segments.at(-1)!.firstIndex < firstShownIndex) {
    if (isWithinNoise(segments.at(-1)!, points)) segments.push(toLevel(segments.pop()!));
    segments = refitShownPoints(
      trendPoints.filter(({ index }) => index >= firstShownIndex),
      segments,
      adjusted,
    );
  }
  segments = mergeSlopesAfterTurn(segments);
  if (adjusted.hasYearlySeason) segments.push(levelSeasonalSlope(segments.pop()!, series, adjusted));
  return segments;
}

function createAnalysis(series: PeriodSeries, window: SeriesWindow): SeriesAnalysis | null {
  if (!hasSafeMagnitude(series.values)) return null;
  const adjusted = adjustSeries(series, window.firstShownIndex);
  const points = toPoints(adjusted.values, adjusted.values.length - MAX_FITTED_PERIOD_COUNT);
  const isFiltered = ({ index }: Point) => index >= window.firstFilteredIndex;
  if (points.filter(isFiltered).length < MIN_POINT_COUNT) return null;

  const { fittedPoints, excursions } = fitRobustly(points, series, adjusted);
  const { outliers, suspects } = findOutliers(fittedPoints, excursions, adjusted);

  const trendPoints = clampPoints(omitPoints(fittedPoints, outliers), adjusted).filter(isFiltered);
  if (trendPoints.length < MIN_POINT_COUNT - 1) return null;
  const fittedSegments = fitTrend(trendPoints, points, { series, adjusted }, window);
  // A season's weaker swing would pass for a turn.
  const turnedSegments = adjusted.hasYearlySeason
    ? null
    : appendLateTurn(fittedSegments, points, getMinTurnLength(series), adjusted);
  const segments = turnedSegments ?? fittedSegments;

  // Daily business data nearly always has a weekday pattern, which under two weeks cannot reveal.
  const canMark = series.values.length >= MIN_CYCLE_COUNT * series.weekLength;
  const liesOffTrend = ({ index, value, level }: FittedPoint) =>
    (value - getFittedValue(segments, index, value)) / (value - level) > SHARED_FRACTION;
  const isShown = ({ index }: Point) => index >= window.firstShownIndex;
  const isInLateTurn = ({ index }: Point) => turnedSegments !== null && index >= segments.at(-1)!.firstIndex;
  const unusualPoints = [...outliers, ...suspects]
    .filter((point) => canMark && isShown(point) && liesOffTrend(point) && !isInLateTurn(point))
    .filter(
      (point) => !recursYearly(point, series, adjusted.values) && !lacksHoliday(point, series, adjusted),
    )
    .sort((left, right) => left.index - right.index)
    .map((point): UnusualPoint => {
      const { index, value } = point;
      const deviation = (value - getFittedValue(segments, index, value)) * adjusted.factors[index]!;
      const isExtreme = outliers.includes(point) || exceedsTail(point, fittedPoints.filter(isShown));
      return {
        index,
        usualValue: series.values[index]! - deviation,
        isCertain: isExtreme && !isMostlyZero(points),
      };
    });
  return {
    segments,
    onset: findOnset(turnedSegments ? points : trendPoints, segments, window.firstShownIndex),
    unusualPoints,
    hasYearlySeason: adjusted.hasYearlySeason,
  };
}

/** By all of their input. An analysis takes longer than its series takes to aggregate, and many views share one. */
const analyses = createSharedCache<{ analysis: SeriesAnalysis | null }>();

function getAnalysisKey(series: PeriodSeries, { firstFilteredIndex, firstShownIndex }: SeriesWindow): string {
  const { values, dayCounts, sampleSizes = [], weekLength, yearLength } = series;
  const settings = [values.length, weekLength, yearLength, firstFilteredIndex, firstShownIndex];
  const numbers = allocateFloat64(settings.length + values.length + dayCounts.length + sampleSizes.length);
  let offset = 0;
  for (const part of [settings, values, dayCounts, sampleSizes]) {
    numbers.set(part, offset);
    offset += part.length;
  }
  return hash('sha256', numbers, 'base64');
}

/** What can be claimed of a series. Null if too few of its filtered periods have a value. Never modify the result. */
export function analyzeSeries(series: PeriodSeries, window: SeriesWindow): SeriesAnalysis | null {
  const key = getAnalysisKey(series, window);
  return analyses.getOrCompute(key, () => ({ analysis: createAnalysis(series, window) })).analysis;
}
