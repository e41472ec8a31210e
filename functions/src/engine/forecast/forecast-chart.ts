import type { Estimate, ForecastRefusal } from '@core/forecast/forecast';
import type { ChartResult } from '@core/queries/results';
import { formatIsoDate } from '@core/time/calendar';

import type { ChartData } from '../charts/chart';
import type { ChartQuery } from '../charts/chart-query';
import { type DateField, getDateScope } from '../charts/date-scope';
import { computeChartHistory } from '../charts/period-history';
import { getTimeAxis } from '../charts/time-axis';
import { groupByValue } from '../dictionary';
import { formatDayRange, getEnclosingRange } from '../ranges';
import { countRows } from '../scans';
import type { Steps } from '../steps';
import { isCovered } from '../time/date-profile';
import { isRateSeries } from '../trend/adjust-series';
import { forecastHistory, listFuturePeriods } from './forecast-history';

type ForecastData = Pick<ChartResult, 'forecast' | 'forecastNotes'>;

function createRefusal(refusal: ForecastRefusal): ForecastData {
  return { forecast: [], forecastNotes: { refusal } };
}

/** The `periodCount` periods after the last complete one of `chart`, whose axis is `field`. */
export function* forecastChart(
  query: ChartQuery,
  { field, chart, periodCount }: { field: DateField; chart: ChartData; periodCount: number },
): Steps<ForecastData> {
  const { metric, selection, options } = query;
  const grain = chart.timeline?.grain;
  const isRunningTotal = options.transform === 'running-total' && metric.isAdditive;
  if (grain === 'hour' || (options.transform && !isRunningTotal)) return createRefusal('unsupported');
  const scope = getDateScope(query, field);
  if (!scope || !grain) return createRefusal('short');
  const axis = getTimeAxis(query, scope, countRows(selection, groupByValue(scope.column)));
  const history = computeChartHistory(query, scope, axis);
  if (!history) return createRefusal('short');

  const periods = listFuturePeriods(scope, history, { grain, maxCount: periodCount });
  if (!periods[0] || isCovered(scope.profile, periods[0])) return createRefusal('past');
  const forecast = yield* forecastHistory(scope, history, { metric, periods, subject: 'period' });
  if ('refusal' in forecast) return createRefusal(forecast.refusal);

  const lastLabel = formatIsoDate(history.periods.at(-1)!.from);
  const openingValue = isRunningTotal
    ? (chart.groups.find(({ label }) => label === lastLabel)?.value ?? 0)
    : 0;
  const maxValue = !metric.isAdditive && isRateSeries(history.series) ? 1 : Infinity;
  const toChartValue = (value: number) => Math.min(openingValue + value, maxValue);
  const getEstimate = (step: number): Estimate =>
    isRunningTotal ? forecast.estimateSum(0, step + 1) : forecast.periods[step]!;
  return {
    forecast: periods.map(({ from }, step) => {
      const { value, lower, upper } = getEstimate(step);
      return {
        label: formatIsoDate(from),
        value: toChartValue(value),
        lower: toChartValue(lower),
        upper: toChartValue(upper),
      };
    }),
    forecastNotes: {
      refusal: null,
      range: formatDayRange(getEnclosingRange(periods)),
      ...(metric.isAdditive && !isRunningTotal && { total: forecast.estimateSum(0, periods.length) }),
      ...forecast.errors,
    },
  };
}
