import type { PastError } from '@core/forecast/forecast';
import { mean, sum } from 'd3-array';

/** One prediction of a back-test beside what happened. */
export interface Outcome {
  actual: number;
  error: number;
  /** The expected size of `error`, up to a factor that the back-test calibrates. */
  spread: number;
}

export interface BackTest extends PastError {
  /** Half the width of the 80% band of a prediction whose spread is 1. */
  marginPerSpread: number;
}

/** A back-test that is further off, as a fraction of the actual values, is little better than predicting zero. */
export const MAX_PAST_ERROR = 0.75;
/** In mean absolute errors. 80% of normal errors lie within 1.6; heavy-tailed errors need slightly less. */
const BAND_HALF_WIDTH = 1.55;
/** Divided by the sample size, it widens the band as Student's t widens a normal one. */
const SAMPLING_ALLOWANCE = 0.7;

/** `sampleSize` is the number of independent errors that `outcomes` are worth. */
export function summarizeOutcomes(outcomes: readonly Outcome[], sampleSize: number): BackTest {
  const errorSum = sum(outcomes, ({ error }) => Math.abs(error));
  const deviation = mean(outcomes, ({ error, spread }) => Math.abs(error) / spread)!;
  return {
    pastError: errorSum / sum(outcomes, ({ actual }) => Math.abs(actual)) || 0,
    meanError: errorSum / outcomes.length,
    marginPerSpread: BAND_HALF_WIDTH * (1 + SAMPLING_ALLOWANCE / sampleSize) * deviation,
  };
}
