import { mean } from 'simple-statistics';

import type { Grain } from '@core/time/calendar';
import type { TimeSeries } from './points';

/** Periods in the window. Seven days and four quarters each cancel a whole season. */
export const MOVING_AVERAGE_WINDOWS: Record<Grain, number> = {
  day: 7,
  week: 4,
  month: 3,
  quarter: 4,
  year: 3,
};

/** The trailing mean. Null at a gap, before the first full window, and where most of a window is missing. */
export function getMovingAverage(series: TimeSeries, windowLength: number): (number | null)[] {
  return series.map((value, index) => {
    if (value === null || index + 1 < windowLength) return null;
    const windowValues = series.slice(index + 1 - windowLength, index + 1).filter((item) => item !== null);
    return windowValues.length > windowLength / 2 ? mean(windowValues) : null;
  });
}
