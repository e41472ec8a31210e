import { intersectDateBounds, resolveDateBounds, type DateBounds } from '@core/queries/date-filters';
import type { Filter } from '@core/queries/filters';
import { isMainDateRange } from '@core/queries/period-filters';
import type { ChartDimension, Query } from '@core/queries/query';
import type { ChartResult } from '@core/queries/results';
import { formatIsoDate, type Grain, parseIsoDate } from '@core/time/calendar';

import type { Range } from '../engine/ranges';
import { executeQuery } from '../queries/execute-query';
import type { QueryContext } from '../queries/query-context';
import type { WatchedMetric } from './watched-metrics';

/** The queries about one metric under a caller's filters. */
export interface MetricQueries {
  metric: WatchedMetric;
  context: QueryContext;
  /** The caller's period, up to today. It chooses the periods to report on, and hides no history from the analysis. */
  reviewedDays: Range;
  /** The metric as a single value. */
  query: Query<'chart'>;
  /** The caller's filters without their period, and the dashboard's defaults. */
  filters: Filter[];
  queryGroups: (dimensions: ChartDimension[], bounds: DateBounds) => Promise<ChartResult>;
  /** By period, up to the end of `reviewedDays`. */
  querySeries: (grain: Grain, comparison?: Query<'chart'>['comparison']) => Promise<ChartResult>;
}

export function createMetricQueries(
  metric: WatchedMetric,
  callerFilters: readonly Filter[],
  context: QueryContext,
): MetricQueries {
  const { source, dateField, formula, ownFilters, defaultFilters } = metric;
  const { calendar } = source;
  const isPeriod = (filter: Filter) => isMainDateRange(filter, [dateField.name]);
  const period = intersectDateBounds(
    callerFilters.filter(isPeriod).map((filter) => resolveDateBounds(filter, calendar)),
  );
  const reviewedDays = {
    from: period.from ? parseIsoDate(period.from) : -Infinity,
    to: Math.min(period.to ? parseIsoDate(period.to) : Infinity, calendar.today),
  };
  const filters = [...callerFilters.filter((filter) => !isPeriod(filter)), ...defaultFilters];
  const query: Query<'chart'> = {
    shape: 'chart',
    datasetId: source.stamp.datasetId,
    dimensions: [],
    metrics: [formula],
    filters: ownFilters,
    comparison: 'none',
    pageIndex: 0,
  };

  async function queryGroups(
    dimensions: ChartDimension[],
    { from, to }: DateBounds,
    comparison = query.comparison,
  ): Promise<ChartResult> {
    const dateFilters: Filter[] =
      (from ?? to) ? [{ field: dateField.name, type: 'date', op: 'between', values: [from, to] }] : [];
    const result = await executeQuery<'chart'>(
      { ...query, dimensions, comparison },
      source,
      [...filters, ...dateFilters],
      context,
    );
    return { ...result, definitionHash: '' };
  }

  function querySeries(grain: Grain, comparison = query.comparison): Promise<ChartResult> {
    const to = reviewedDays.to < calendar.today ? formatIsoDate(reviewedDays.to) : null;
    return queryGroups([{ field: dateField.name, grain }], { from: null, to }, comparison);
  }

  return { metric, context, reviewedDays, query, filters, queryGroups, querySeries };
}
