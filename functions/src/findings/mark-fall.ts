// A chart tests each of its 50 periods in both directions. Asking only whether the latest ones have fallen takes less
// evidence at the same rate of false alarms. Rises are left to the chart, since amounts are skewed upwards.
import type { Trend } from '@core/trend/trend';
import { greatest, max, mean, min, range } from 'd3-array';

import { getAutocorrelation, getVarianceInflation, toNormalScore } from '../engine/statistics';
import {
  createMomentReader,
  fitLine,
  getLeverage,
  getLineValue,
  getSquaredError,
  type Moments,
  type Point,
} from '../engine/trend/line-fit';
import type { CompletePeriod } from './periods';

const MAX_FALL_LENGTH = 4;
const MIN_BASELINE_LENGTH = 12;
/** Every period of a fall lies below this many periods before it, which a rise that levels off does not. */
const NEIGHBOR_COUNT = 6;
/** Normal noise passes it, for any of the lengths, in about one week of a thousand. */
const MIN_SCORE = 3.3;
const MIN_SLOPE_SCORE = 2;
const MAX_AUTOCORRELATION = 0.9;
/** Of the level, so that a trifle in otherwise exact data is no fall. */
const MIN_RELATIVE_NOISE = 0.005;
/** A fall is seasonal if the same periods of last year had this share of it. */
const MIN_SEASONAL_SHARE = 0.5;

function isSeasonal(neighbors: readonly CompletePeriod[], fall: readonly CompletePeriod[]): boolean {
  const getDrop = (getValue: (period: CompletePeriod) => number | null | undefined) =>
    1 - (mean(fall, getValue) ?? NaN) / (mean(neighbors, getValue) ?? NaN);
  return getDrop(({ previous }) => previous) / getDrop(({ value }) => value) >= MIN_SEASONAL_SHARE;
}

/** Fitting a slope that is not there makes the usual value at the end four times as uncertain. */
function showsSlope(moments: Moments): boolean {
  const variance = getSquaredError(moments, true) / (moments.weight - 2);
  return getSquaredError(moments, false) - getSquaredError(moments, true) > MIN_SLOPE_SCORE ** 2 * variance;
}

/** The autocorrelation less one standard error, since independent noise gives a positive value half the time. */
function getEvidentAutocorrelation(residuals: readonly number[]): number {
  return getAutocorrelation(residuals) - 1 / Math.sqrt(residuals.length);
}

/** The last `length` periods against the level or line of the earlier ones. Empty if they are no fall. */
function testFall(periods: readonly CompletePeriod[], trend: Trend, length: number) {
  const points = periods.map((period, index) => ({ ...period, index, weight: 1 }));
  const fall = points.slice(-length);
  const baseline = points.slice(0, -length).filter((point) => !trend.unusual.includes(point.range.from));
  const neighbors = baseline.slice(-NEIGHBOR_COUNT);
  if (baseline.length < MIN_BASELINE_LENGTH || isSeasonal(neighbors, fall)) return [];
  if (max(fall, ({ value }) => value)! >= min(neighbors, ({ value }) => value)!) return [];

  const moments = createMomentReader(baseline)(0, baseline.length);
  const hasSlope = showsSlope(moments);
  const line = fitLine(moments, hasSlope);
  const degreesOfFreedom = baseline.length - 1 - Number(hasSlope);
  const noise = Math.max(
    Math.sqrt(getSquaredError(moments, hasSlope) / degreesOfFreedom),
    MIN_RELATIVE_NOISE * mean(baseline, ({ value }) => Math.abs(value))!,
  );
  const getResidual = ({ index, value }: Point) => value - getLineValue(line, index);
  const leverage = getLeverage(
    moments,
    hasSlope,
    mean(fall, ({ index }) => index)!,
  );
  const inflation = getVarianceInflation(
    getEvidentAutocorrelation(baseline.map(getResidual)),
    MAX_AUTOCORRELATION,
  );
  const standardError = noise * Math.sqrt(Math.min(inflation / length, 1) + inflation * leverage);
  const score = toNormalScore(-mean(fall, getResidual)! / standardError, degreesOfFreedom);
  const marks = fall.map((point) => [point.range.from, getLineValue(line, point.index)] as const);
  return score >= MIN_SCORE ? [{ score, marks }] : [];
}

/** `trend` with the latest `periods` among its unusual ones, if they are clearly lower than those before. */
export function markFall(periods: readonly CompletePeriod[], trend: Trend): Trend {
  const falls = range(1, MAX_FALL_LENGTH + 1).flatMap((length) => testFall(periods, trend, length));
  const usualValues = new Map([
    ...trend.unusual.map((label, index) => [label, trend.usualValues[index]!] as const),
    ...(greatest(falls, ({ score }) => score)?.marks ?? []),
  ]);
  return { ...trend, unusual: [...usualValues.keys()], usualValues: [...usualValues.values()] };
}
