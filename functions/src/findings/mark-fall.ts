// A chart tests each of its 50 periods in both directions. Asking only whether the latest ones have fallen takes less
// evidence at the same rate of false alarms. Rises are left to the chart, since amounts are skewed upwards.
import type { Trend } from '@core/trend/trend';
import { greatest, max, mean, min, range, sum } from 'd3-array';
import { linearRegression, linearRegressionLine } from 'simple-statistics';

import { getAutocorrelation, getVarianceInflation, toNormalScore } from '../engine/statistics';
import type { CompletePeriod } from './periods';

const MAX_FALL_LENGTH = 4;
const MIN_BASELINE_LENGTH = 12;
/** Every period of a fall lies below this many periods before it, which a rise that levels off does not. */
const NEIGHBOR_COUNT = 6;
/** Normal noise passes it, for any of the lengths, in about one week of a thousand. */
const MIN_SCORE = 3.3;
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

/** The last `length` periods against the straight line through the earlier ones. Empty if they are no fall. */
function testFall(periods: readonly CompletePeriod[], trend: Trend, length: number) {
  const points = periods.map((period, index) => ({ ...period, index }));
  const fall = points.slice(-length);
  const baseline = points.slice(0, -length).filter((point) => !trend.unusual.includes(point.range.from));
  const neighbors = baseline.slice(-NEIGHBOR_COUNT);
  if (baseline.length < MIN_BASELINE_LENGTH || isSeasonal(neighbors, fall)) return [];
  if (max(fall, ({ value }) => value)! >= min(neighbors, ({ value }) => value)!) return [];

  const getUsualValue = linearRegressionLine(
    linearRegression(baseline.map(({ index, value }) => [index, value])),
  );
  const residuals = baseline.map(({ index, value }) => value - getUsualValue(index));
  const degreesOfFreedom = baseline.length - 2;
  const noise = Math.max(
    Math.sqrt(sum(residuals, (residual) => residual ** 2) / degreesOfFreedom),
    MIN_RELATIVE_NOISE * mean(baseline, ({ value }) => Math.abs(value))!,
  );
  const [baselineIndex, fallIndex] = [
    mean(baseline, ({ index }) => index)!,
    mean(fall, ({ index }) => index)!,
  ];
  const leverage =
    1 / baseline.length +
    (fallIndex - baselineIndex) ** 2 / sum(baseline, ({ index }) => (index - baselineIndex) ** 2);
  const inflation = getVarianceInflation(getAutocorrelation(residuals), MAX_AUTOCORRELATION);
  const standardError = noise * Math.sqrt(Math.min(inflation / length, 1) + inflation * leverage);
  const statistic = (getUsualValue(fallIndex) - mean(fall, ({ value }) => value)!) / standardError;
  const score = toNormalScore(statistic, degreesOfFreedom);
  const marks = fall.map((point) => [point.range.from, getUsualValue(point.index)] as const);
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
