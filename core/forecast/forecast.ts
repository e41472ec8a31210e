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

/** How far off the back-test's predictions were. */
export interface PastError {
  /** The absolute errors as a fraction of the actual values. */
  pastError: number;
  /** The mean absolute error, in the metric's unit. */
  meanError: number;
}

export type ForecastNotes =
  | { refusal: ForecastRefusal }
  | (PastError & {
      refusal: null;
      /** The days that are forecast. For a KPI, its whole period. */
      range: DateRange;
      /** The value over `range`. A chart has it only if the metric adds up. */
      total?: Estimate;
    });
