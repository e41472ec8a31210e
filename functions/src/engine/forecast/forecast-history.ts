import type { ForecastRefusal, PastError } from '@core/forecast/forecast';
import { type EpochDay, type Grain, LAST_DAY } from '@core/time/calendar';

import type { PeriodHistory } from '../charts/period-history';
import { isExtensiveExpression, type Metric } from '../metrics/metric';
import type { Range } from '../ranges';
import type { Steps } from '../steps';
import type { DateContext } from '../time/align-ranges';
import { countExpectedDays } from '../time/expected-days';
import { getWholePeriod } from '../time/periods';
import { MAX_PAST_ERROR } from './back-test';
import { getOpenShare } from './closures';
import { forecastSeries, type SeriesForecast } from './forecast-series';

/** The periods with an expected day that follow `history`: `maxCount` of them, or those that begin by `lastDay`. */
export function listFuturePeriods(
  { profile: { cadence }, calendar }: DateContext,
  history: PeriodHistory,
  { grain, maxCount = Infinity, lastDay = LAST_DAY }: { grain: Grain; maxCount?: number; lastDay?: EpochDay },
): Range[] {
  const periods: Range[] = [];
  while (periods.length < maxCount) {
    const previous = periods.at(-1) ?? history.periods.at(-1)!;
    const expectedDay = cadence.getDay(cadence.getIndex(previous.to + 1));
    if (expectedDay > lastDay) break;
    periods.push(getWholePeriod(expectedDay, grain, calendar));
  }
  return periods;
}

interface HistoryForecastRequest {
  metric: Metric;
  periods: readonly Range[];
  /** Which of the back-test's errors decides whether the forecast is good enough to give. */
  subject: keyof SeriesForecast['backTests'];
}

export function* forecastHistory(
  { profile }: DateContext,
  history: PeriodHistory,
  { metric, periods, subject }: HistoryForecastRequest,
): Steps<(SeriesForecast & { errors: PastError }) | { refusal: ForecastRefusal }> {
  if (history.hasStopped) return { refusal: 'stopped' };
  const dayCounts = periods.map((period) => countExpectedDays(profile.cadence, period));
  const openShares = isExtensiveExpression(metric.expression)
    ? periods.map((period) => getOpenShare(history, period))
    : [];
  const forecast = yield* forecastSeries(history.series, dayCounts, openShares);
  if (!forecast) return { refusal: 'short' };
  const { pastError, meanError } = forecast.backTests[subject];
  return pastError > MAX_PAST_ERROR
    ? { refusal: 'erratic' }
    : { ...forecast, errors: { pastError, meanError } };
}
