import type { Field } from '@core/datasets/fields';
import type { ForecastNotes } from '@core/forecast/forecast';
import type { Query } from '@core/queries/query';
import type { ChartResult } from '@core/queries/results';

import type { ChartData } from '../charts/chart';
import type { ChartQuery } from '../charts/chart-query';
import { type DateField, getDateScope } from '../charts/date-scope';
import { getExactPlaces, isExtensiveExpression } from '../metrics/metric';
import type { Steps } from '../steps';
import { hasType } from '../table';
import { forecastChart } from './forecast-chart';
import { canForecastCompletion, forecastCompletion } from './forecast-completion';
import { findRunningPeriod, forecastSum } from './forecast-kpi';

interface ForecastRequest extends Pick<Query<'chart'>, 'forecastPeriods' | 'includesForecast'> {
  dimension: Field | null;
  dateField: DateField | null;
  /** The caller may not filter by `dateField`. */
  isDateClosed: boolean;
}

function roundTotal(notes: ForecastNotes): ForecastNotes {
  if (notes.refusal || !notes.total) return notes;
  const { value, lower, upper } = notes.total;
  return {
    ...notes,
    total: { value: Math.round(value), lower: Math.round(lower), upper: Math.round(upper) },
  };
}

/** The forecast of a line that has one, or of a KPI in an unfinished period. `data` is the rest of its result. */
export function* computeForecast(
  query: ChartQuery,
  data: ChartData,
  {
    dimension,
    dateField,
    isDateClosed,
    forecastPeriods,
    includesForecast = forecastPeriods !== undefined,
  }: ForecastRequest,
): Steps<Pick<ChartResult, 'forecast' | 'forecastNotes' | 'omitsForecast'>> {
  if (dimension) {
    if (!forecastPeriods || !hasType(dimension, 'date')) return {};
    if (!includesForecast) return { omitsForecast: true };
    return yield* forecastChart(query, { field: dimension, chart: data, periodCount: forecastPeriods });
  }
  const scope = dateField && getDateScope(query, dateField);
  const period = scope && findRunningPeriod(scope);
  const { metric } = query;
  if (!period) return {};
  // A completion can equal the value without today, which beside the total could reveal a row of a closed date.
  if (!metric.isAdditive && (isDateClosed || !canForecastCompletion(metric, scope, period))) return {};
  if (!includesForecast) return { omitsForecast: true };
  const running = { period, total: data.total };
  const notes = metric.isAdditive
    ? yield* forecastSum(query, scope, running)
    : forecastCompletion(query, scope, running);
  const isCount = isExtensiveExpression(metric.expression) && getExactPlaces(query.table, metric) === 0;
  return { forecastNotes: isCount ? roundTotal(notes) : notes };
}
