import { z } from 'zod';

import type { DateRange, IsoDate } from '../time/calendar';

const MAX_FORECAST_PERIODS = 100;

export const forecastPeriodsSchema = z.int().min(1).max(MAX_FORECAST_PERIODS);

/** A predicted value. The actual one lies from `lower` to `upper` in 80% of cases. */
export interface Estimate {
  value: number;
  lower: number;
  upper: number;
}

export interface ForecastPoint extends Estimate {
  /** The period's first day. */
  label: IsoDate;
}

/**
 * Why there is no forecast: too few complete periods, a back-test that was too far off, a chart that ends before
 * the data does, rows that have stopped, or hours and shares, which have none.
 */
export type ForecastRefusal = 'short' | 'erratic' | 'past' | 'stopped' | 'unsupported';

export type ForecastNotes =
  | { refusal: ForecastRefusal }
  | {
      refusal: null;
      /** The days that are forecast. For a KPI, its whole period. */
      range: DateRange;
      /** The sum over `range`, if the metric adds up. */
      total?: Estimate;
      /** The absolute errors of the back-test, as a fraction of the actual values. */
      pastError: number;
    };
