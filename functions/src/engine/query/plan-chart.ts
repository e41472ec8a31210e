import { type Field, findField } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import type { MetricDescription } from '@core/metrics/metrics';
import { getTargetKind } from '@core/metrics/targets';
import type { GroupOrder, Query } from '@core/queries/query';
import type { ChartResult, FilteredResult } from '@core/queries/results';

import { type ChartFields, computeChart } from '../charts/chart';
import type { ChartQuery } from '../charts/chart-query';
import type { DateField } from '../charts/date-scope';
import { computeKpi, revealsRowByPeriod } from '../charts/kpi';
import { computeForecast } from '../forecast/compute-forecast';
import { Memo } from '../memo';
import { memoizeOn } from '../memoize';
import { compileMetric, createTargetExpression } from '../metrics/compile-metric';
import { createMetric, describeMetric, getDecimalPlaces, type Metric } from '../metrics/metric';
import type { Steps } from '../steps';
import { hasType, requireField } from '../table';
import { addKpiTargets } from '../targets/chart-targets';
import { createTargetUse } from '../targets/target-use';
import type { FilteredTable, QueryScope, ShapePlan } from './plan';

export type ChartResultData = Omit<ChartResult, keyof FilteredResult>;

/** The field that comparisons and sparklines use: the chosen one, a date on the axis, or the main date. */
export function resolveDateField(query: Query<'chart'>, { fields, mainDate }: QueryScope): DateField | null {
  if (query.dateField) {
    const field = requireField(fields, query.dateField);
    if (!hasType(field, 'date')) throw new DomainError('dateFieldNotDate', { field: field.name });
    return field;
  }
  const axisName = (query.dimensions[0] ?? query.sparkline)?.field;
  const axisField = axisName ? findField(fields, axisName) : undefined;
  if (axisField && hasType(axisField, 'date')) return axisField;
  return mainDate && hasType(mainDate, 'date') ? mainDate : null;
}

function resolveOrder(
  { order, dimensions: [axis] }: Query<'chart'>,
  dimension: Field | null,
): GroupOrder | undefined {
  if (order) return order;
  return axis?.isSequential && dimension?.type === 'number'
    ? { by: 'dimension', index: 0, direction: 'asc' }
    : undefined;
}

export function bindChartTarget({ named, expression }: Metric): ChartQuery['target'] {
  if (!named?.target) return undefined;
  return {
    kind: getTargetKind(named.target),
    metric: createMetric(createTargetExpression(named.target, expression)),
  };
}

/** The widgets of a call get one metric for one formula, by which they recognise the results that they can share. */
function compileSharedMetric(formula: string, scope: QueryScope) {
  return memoizeOn(scope, `metric:${formula}`, () => {
    const metric = compileMetric(formula, scope);
    return { metric, description: describeMetric(metric) };
  });
}

/** What `planChart` binds before any row is read. */
interface BoundChart extends Pick<ChartQuery, 'calendar' | 'metric' | 'target' | 'options'>, ChartFields {
  query: Query<'chart'>;
  dimension: Field | null;
  description: MetricDescription;
}

function* computeResult(
  chart: BoundChart,
  { table, predicates, selection }: FilteredTable,
): Steps<ChartResultData> {
  const { query, calendar, metric, target, options, dimension, dateField, description } = chart;
  const { pageIndex, openFields, forecastPeriods, includesForecast } = query;
  const chartQuery = {
    table,
    calendar,
    metric,
    target,
    predicates,
    selection,
    options,
    pageIndex,
    memo: new Memo(),
  };
  const isDateClosed = dateField !== null && openFields?.includes(dateField.name) === false;
  const hidesPeriods = !dimension && isDateClosed && revealsRowByPeriod(chartQuery, dateField);
  const periodField = hidesPeriods ? null : dateField;
  const data = dimension
    ? computeChart(chartQuery, dimension, chart)
    : addKpiTargets(chartQuery, computeKpi(chartQuery, periodField));
  const forecastRequest = {
    dimension,
    dateField: periodField,
    isDateClosed,
    forecastPeriods,
    includesForecast,
  };
  const result: ChartResultData = { dimension, decimalPlaces: getDecimalPlaces(table, metric), ...data };
  if (description.format) result.format = description.format;
  if (metric.named) result.metric = description;
  return Object.assign(result, yield* computeForecast(chartQuery, data, forecastRequest));
}

export function planChart(query: Query<'chart'>, scope: QueryScope): ShapePlan<ChartResultData> {
  const { dimensions, sparkline, comparison, transform, isMix } = query;
  const { fields, calendar } = scope;
  const dimensionFields = dimensions.map(({ field }) => requireField(fields, field));
  const [dimension = null, splitField = null] = dimensionFields;
  const { metric, description } = compileSharedMetric(query.metrics[0], scope);
  const otherMetrics = query.metrics.slice(1).map((formula) => compileMetric(formula, scope));
  const metrics = [metric, ...otherMetrics];
  const dateField = sparkline || comparison !== 'none' ? resolveDateField(query, scope) : null;
  const otherFields = dateField ? [dateField] : [];
  const target = transform === 'share-of-total' || query.omitsTarget ? undefined : bindChartTarget(metric);
  const [axis] = dimensions;
  const options: ChartQuery['options'] = {
    grain: (axis ?? sparkline)?.grain,
    isBinned: axis?.isBinned,
    topCount: axis?.topCount,
    seriesCount: dimensions[1]?.topCount,
    order: resolveOrder(query, dimension),
    comparison,
    addsPreviousYear: query.addsPreviousYear,
    transform,
    isMix: isMix && metric.isAdditive,
  };
  const chart = {
    query,
    calendar,
    metric,
    target,
    options,
    dimension,
    splitField,
    dateField,
    otherMetrics,
    description,
  };
  return {
    inputs: dimensionFields.concat(otherFields, ...metrics.map(({ inputs }) => inputs)),
    targetUse: createTargetUse(target ? [...metrics, target.metric] : metrics, {
      dimensions: dimensionFields,
      otherFields,
      mergesValues: true,
      isByHour: options.grain === 'hour' && dimension?.hasTime,
    }),
    metrics,
    compute: (filtered) => computeResult(chart, filtered),
  };
}
