import type { ForecastNotes } from '@core/forecast/forecast';

import { readValues } from '../charts/axis';
import type { ChartQuery } from '../charts/chart-query';
import { aggregateDays, type DateScope } from '../charts/date-scope';
import { computePeriodHistory } from '../charts/period-history';
import { groupCodesByRange } from '../dictionary';
import { formatDayRange, type Range } from '../ranges';
import type { Steps } from '../steps';
import { countExpectedDays } from '../time/expected-days';
import { getWholePeriod } from '../time/periods';
import { forecastHistory, listFuturePeriods } from './forecast-history';

/** The period that is still running and expects more rows. A year to date stands for its year. */
export function findRunningPeriod(scope: DateScope): Range | null {
  const { filteredRanges, wholeDayRanges, step, calendar, profile } = scope;
  const [filtered] = filteredRanges;
  if (!filtered || filteredRanges.length > 1 || wholeDayRanges) return null;
  if (!Number.isFinite(filtered.to - filtered.from) || filtered.to < calendar.today) return null;

  const unit = step?.count === 1 ? getWholePeriod(calendar.today, step.unit, calendar) : null;
  const period = unit?.from === filtered.from && filtered.to === calendar.today ? unit : filtered;
  const remaining = { from: profile.coverage.to + 1, to: period.to };
  // A range that ends today, such as the last 30 days, has moved on before it could finish.
  return calendar.today < period.to &&
    period.from < remaining.from &&
    countExpectedDays(profile.cadence, remaining) > 0
    ? period
    : null;
}

/** The complete days of `period` plus a forecast of the others. `total` is the sum of all its rows so far. */
export function* forecastSum(
  query: ChartQuery,
  scope: DateScope,
  { period, total }: { period: Range; total: number | null },
): Steps<ForecastNotes> {
  const { cadence, coverage, lastDay } = scope.profile;
  const grain = cadence.interval.unit;
  const lastCompleteDay = Math.min(getWholePeriod(coverage.to + 1, grain, scope.calendar).from - 1, lastDay);
  const history = computePeriodHistory(query, scope, { grain, lastCompleteDay, lastShownDay: period.to });
  if (!history) return { refusal: 'short' };
  // A forecast longer than its history is refused, so a range that ends in 9999 need not be listed.
  const maxCount = history.periods.length + 1;
  const periods = listFuturePeriods(scope, history, { grain, maxCount, lastDay: period.to });
  const forecast = yield* forecastHistory(scope, history, { metric: query.metric, periods, subject: 'sum' });
  if ('refusal' in forecast) return forecast;

  const elapsed = { from: period.from, to: coverage.to };
  const inElapsed = aggregateDays(query, scope, elapsed).merge(groupCodesByRange(scope.column, [elapsed]));
  const actual = readValues(inElapsed, query.metric, true)[0] ?? 0;
  const firstOpenDay = cadence.getDay(cadence.getIndex(coverage.to + 1));
  const rest = forecast.estimateSum(
    periods.findIndex(({ to }) => to >= firstOpenDay),
    periods.length,
  );
  // A sum of amounts that are never negative cannot end below what it shows already.
  const minValue = history.series.values.some((value) => value < 0) ? -Infinity : (total ?? 0);
  const addActual = (value: number) => Math.max(actual + value, minValue);
  // The back-test's relative error is that of the remaining days, and the elapsed ones have none.
  const predictedShare = Math.abs(rest.value) / (Math.abs(actual) + Math.abs(rest.value) || 1);
  return {
    refusal: null,
    range: formatDayRange(period),
    total: { value: addActual(rest.value), lower: addActual(rest.lower), upper: addActual(rest.upper) },
    ...forecast.errors,
    pastError: predictedShare * forecast.errors.pastError,
  };
}
