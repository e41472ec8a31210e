// A forecast's band and its stated error both come from forecasting the series' own past.
import type { Estimate } from '@core/forecast/forecast';
import { count, max, range, sum } from 'd3-array';

import type { Steps } from '../steps';
import type { PeriodSeries } from '../trend/adjust-series';
import { hasSafeMagnitude } from '../trend/line-fit';
import { MIN_CYCLE_COUNT } from '../trend/seasons';
import { type BackTest, type Outcome, summarizeOutcomes } from './back-test';
import { type Prediction, predictSeries } from './predict-series';

export interface SeriesForecast {
  periods: Estimate[];
  /** The sum of the periods from `start` up to, but not including, `end`. */
  estimateSum: (start: number, end: number) => Estimate;
  /** Of single periods, and of their sums. */
  backTests: { period: BackTest; sum: BackTest };
}

const MIN_VALUE_COUNT = 8;
const MIN_WEEK_COUNT = 3;
/** The back-test predicts from at least this many values. */
const MIN_TRAINING_COUNT = 5;
const ORIGIN_COUNTS = { min: 3, max: 10 };
/** The back-test covers this many periods, or weeks of days, if that is more than twice the forecast. */
const MIN_TESTED_LENGTH = 12;
/** The persisting part of an error also misleads the slope, and so grows by this fraction each period. */
const SLOPE_ERROR_RATE = 0.05;

/** The standard deviation of the sum of the periods at `steps`, in the unit of `noiseScales`. */
function getSpread({ noiseScales, persistence }: Prediction, steps: readonly number[]): number {
  const summedSteps = new Set(steps);
  let [variance, laterScale, slopeScale] = [0, 0, 0];
  for (let step = max(steps) ?? -1; step >= 0; step--) {
    const scale = summedSteps.has(step) ? noiseScales[step]! : 0;
    slopeScale += SLOPE_ERROR_RATE * laterScale;
    variance += (scale + persistence * (laterScale + slopeScale)) ** 2;
    laterScale += scale;
  }
  return Math.sqrt(variance);
}

/** The numbers of leading periods from which the back-test predicts. Each knows the seasons, if enough can. */
function listOrigins({ values, weekLength, yearLength }: PeriodSeries, periodCount: number): number[] {
  const { length } = values;
  const seasonLengths = [weekLength, yearLength]
    .map((cycleLength) => Math.ceil(MIN_CYCLE_COUNT * cycleLength))
    .filter((seasonLength) => seasonLength <= length - ORIGIN_COUNTS.min * weekLength);
  const testedLength = Math.max(2 * periodCount, MIN_TESTED_LENGTH * weekLength);
  const firstOrigin = Math.max(length - testedLength, Math.floor(length / 2), ...seasonLengths);
  const stride = Math.max(1, (length - firstOrigin) / ORIGIN_COUNTS.max);
  return range(firstOrigin, length, stride)
    .map(Math.floor)
    .filter((origin) => count(values.subarray(0, origin)) >= MIN_TRAINING_COUNT);
}

/** Empty if none of the periods after `origin` has a value. */
function testOrigin(series: PeriodSeries, origin: number, periodCount: number) {
  const actuals = series.values.subarray(origin, origin + periodCount);
  const knownSteps = range(actuals.length).filter((step) => !Number.isNaN(actuals[step]));
  if (knownSteps.length === 0) return [];
  const prediction = predictSeries({
    ...series,
    values: series.values.subarray(0, origin),
    dayCounts: series.dayCounts.slice(0, origin + actuals.length),
  });
  const compareSum = (steps: number[]): Outcome => {
    const actual = sum(steps, (step) => actuals[step]);
    const error = actual - sum(steps, (step) => prediction.values[step]);
    return { actual, error, spread: getSpread(prediction, steps) };
  };
  return [{ periods: knownSteps.map((step) => compareSum([step])), total: compareSum(knownSteps) }];
}

/** A product that is younger than its dataset has no values at first, and those periods are no history. */
function dropLeadingGap(series: PeriodSeries): PeriodSeries {
  const start = Math.max(
    0,
    series.values.findIndex((value) => !Number.isNaN(value)),
  );
  const { values, dayCounts, weekLength, yearLength } = series;
  return { values: values.subarray(start), dayCounts: dayCounts.slice(start), weekLength, yearLength };
}

/**
 * Forecasts one period for each of `futureDayCounts`, scaled by its entry in `openShares`, if any. Null if the
 * series is too short to test that.
 */
export function* forecastSeries(
  history: PeriodSeries,
  futureDayCounts: readonly number[],
  openShares: readonly number[] = [],
): Steps<SeriesForecast | null> {
  const series = dropLeadingGap(history);
  const { values, dayCounts, weekLength } = series;
  const periodCount = futureDayCounts.length;
  const minValueCount = Math.max(MIN_VALUE_COUNT, MIN_WEEK_COUNT * weekLength, periodCount);
  if (count(values) < minValueCount || !hasSafeMagnitude(values)) return null;
  const tests: ReturnType<typeof testOrigin> = [];
  const origins = listOrigins(series, periodCount);
  for (const origin of origins) {
    tests.push(...testOrigin(series, origin, periodCount));
    yield;
  }
  if (tests.length < ORIGIN_COUNTS.min) return null;

  // Predictions that overlap share their errors, the more so the further they reach.
  const sampleSize = (values.length - origins[0]!) / Math.sqrt(periodCount);
  const periodTest = summarizeOutcomes(
    tests.flatMap(({ periods }) => periods),
    sampleSize,
  );
  const sumTest = summarizeOutcomes(
    tests.map(({ total }) => total),
    sampleSize,
  );
  const prediction = predictSeries({ ...series, dayCounts: [...dayCounts, ...futureDayCounts] });
  const minValue = values.some((value) => value < 0) ? -Infinity : 0;

  function estimateSteps(steps: number[], marginPerSpread: number): Estimate {
    const value = sum(steps, (step) => prediction.values[step]! * (openShares[step] ?? 1));
    const openSteps = steps.filter((step) => openShares[step] !== 0);
    const margin = marginPerSpread * getSpread(prediction, openSteps);
    return { value, lower: Math.max(value - margin, minValue), upper: value + margin };
  }

  // Errors that run in streaks add up to more than single periods suggest.
  const sumMarginPerSpread = Math.max(sumTest.marginPerSpread, periodTest.marginPerSpread);
  return {
    periods: range(periodCount).map((step) => estimateSteps([step], periodTest.marginPerSpread)),
    estimateSum: (start, end) => estimateSteps(range(start, end), sumMarginPerSpread),
    backTests: { period: periodTest, sum: sumTest },
  };
}
