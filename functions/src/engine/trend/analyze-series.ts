import { max, median, range } from 'd3-array';

import { type AdjustedSeries, adjustSeries, type PeriodSeries } from './adjust-series';
import { findOnset, type Onset } from './latest-stretch';
import { getLineValue, type Point, toPoints } from './line-fit';
import { estimateNoiseScales } from './noise';
import {
  dropSuspects,
  findExcursions,
  findOutliers,
  type FittedPoint,
  clampPoints,
  SHARED_FRACTION,
} from './outliers';
import { MIN_CYCLE_COUNT } from './seasons';
import { findSegments, getFittedValue, type Segment } from './segments';

interface SeriesWindow {
  /** Earlier periods lie outside the date filter. They only show what is usual. */
  firstFilteredIndex: number;
  /** The first period on the chart, which ends with the series. */
  firstShownIndex: number;
}

export interface SeriesAnalysis {
  /** In order. The last is the latest stretch. */
  segments: Segment[];
  onset: Onset | null;
  /** Among the shown periods. `usualValue` is what trend and season would have given. */
  unusualPoints: { index: number; usualValue: number }[];
  /** Whether the segments describe the values without their yearly season. */
  hasYearlySeason: boolean;
}

const MIN_POINT_COUNT = 4;
/** Sums of squares of values beyond this power of ten, or its inverse, do not fit a double. */
const MAX_EXPONENT = 120;
/** Seasons are read from the whole series, and the rest from this many periods. */
const MAX_FITTED_PERIOD_COUNT = 366;
const MAX_EXCURSION_LENGTHS = { days: 7, coarser: 4 };
/** A season's swing may differ by this fraction from one year to the next. */
const SEASON_VARIATION = 0.5;

/** Gives each point its level from a fit that outliers cannot bend, and its weight. */
function fitRobustly(points: readonly Point[], series: PeriodSeries, adjusted: AdjustedSeries) {
  const trustedPoints = dropSuspects(points, adjusted);
  let segments = findSegments(trustedPoints, adjusted);
  const excursions = findExcursions(segments, getMaxExcursionLength(series));
  const isWithin = ({ firstIndex, lastIndex }: Segment, { index }: Point) =>
    firstIndex <= index && index <= lastIndex;
  if (excursions.length > 0) {
    const otherPoints = trustedPoints.filter((point) => !excursions.some((run) => isWithin(run, point)));
    segments = findSegments(otherPoints, adjusted);
  }

  const levels = points.map((point) => getFittedValue(segments, point));
  const scales = estimateNoiseScales(
    points.map(({ index, value }, position) => ({
      residual: value - levels[position]!,
      level: levels[position]!,
      seasonFactor: adjusted.factors[index]!,
      sampleSize: series.sampleSizes?.[index] || 1,
    })),
  );
  const fittedPoints = points.map(({ index, value }, position): FittedPoint => ({
    index,
    value,
    weight: 1 / scales[position]! ** 2,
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

/** Whether about the same time of another year stood out likewise, as a holiday does. */
function recursYearly(
  { index, value, level }: FittedPoint,
  series: PeriodSeries,
  values: Float64Array,
): boolean {
  const { yearLength } = series;
  if (yearLength < 2) return false;
  // A holiday moves by up to one week, or two days, against a whole number of periods.
  const tolerance = Math.min(2, Math.round(yearLength / 52));
  const radius = getMaxExcursionLength(series) + 1;
  return [index - Math.round(yearLength), index + Math.round(yearLength)]
    .flatMap((center) => range(center - tolerance, center + tolerance + 1))
    .filter((other) => other >= 0 && other < values.length)
    .some((other) => {
      const otherLevel = median(values.subarray(Math.max(0, other - radius), other + radius + 1)) ?? NaN;
      return (values[other]! - otherLevel) / (value - level) >= SHARED_FRACTION;
    });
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
  if (!isExplained || series.weekLength > 1) return segment;
  return { ...segment, slope: 0, intercept: getLineValue(segment, (firstIndex + lastIndex) / 2) };
}

/** What can be claimed of a series. Null if too few of its filtered periods have a value. */
export function analyzeSeries(series: PeriodSeries, window: SeriesWindow): SeriesAnalysis | null {
  if (Math.abs(Math.log10(max(series.values, Math.abs) || 1)) > MAX_EXPONENT) return null;
  const adjusted = adjustSeries(series, window.firstShownIndex);
  const points = toPoints(adjusted.values, adjusted.values.length - MAX_FITTED_PERIOD_COUNT);
  const isFiltered = ({ index }: Point) => index >= window.firstFilteredIndex;
  if (points.filter(isFiltered).length < MIN_POINT_COUNT) return null;

  const { fittedPoints, excursions } = fitRobustly(points, series, adjusted);
  const isInteger = points.every(({ index }) => Number.isInteger(series.values[index]));
  const outliers = findOutliers(fittedPoints, excursions, { ...adjusted, isInteger });
  const ordinaryPoints = fittedPoints.filter((point) => !outliers.includes(point));

  const trendPoints = clampPoints(ordinaryPoints, adjusted).filter(isFiltered);
  if (trendPoints.length < MIN_POINT_COUNT - 1) return null;
  const segments = findSegments(trendPoints, adjusted);
  if (adjusted.hasYearlySeason) segments.push(levelSeasonalSlope(segments.pop()!, series, adjusted));

  // Daily business data nearly always has a weekday pattern, which under two weeks cannot reveal.
  const canMark = series.values.length >= MIN_CYCLE_COUNT * series.weekLength;
  const unusualPoints = (canMark ? outliers : [])
    .filter((point) => point.index >= window.firstShownIndex && !recursYearly(point, series, adjusted.values))
    .map((point) => {
      const deviation = (point.value - getFittedValue(segments, point)) * adjusted.factors[point.index]!;
      return { index: point.index, usualValue: series.values[point.index]! - deviation };
    });
  return {
    segments,
    onset: findOnset(trendPoints, segments),
    unusualPoints,
    hasYearlySeason: adjusted.hasYearlySeason,
  };
}
