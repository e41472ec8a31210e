import { MAX_GROUPS } from '@core/common/limits';
import type { Field } from '@core/datasets/fields';
import type { ChartResult, Group } from '@core/queries/results';

import { type Aggregate, computeTotal } from '../aggregate';
import { groupByValue } from '../dictionary';
import { describeResultMetric, type Metric } from '../metrics/metric';
import { type Column, getColumn, hasType } from '../table';
import { addChartTargets } from '../targets/chart-targets';
import { countShownRows } from '../targets/target-notes';
import { getHourColumn } from '../time-columns';
import { type Axis, readValues, toSingleSeries, transformValues } from './axis';
import { createBinAxis } from './bin-axis';
import { aggregateByValue, type ChartQuery } from './chart-query';
import { addPeriodBases, compareGroups, computeComparison, getComparedRanges } from './comparison';
import { aggregateFilteredDays, type DateField, type DateScope, getDateScope } from './date-scope';
import { createHourAxis, hasHourGrain, listOfferedGrains } from './hour-axis';
import { createRankedAxis } from './ranked-axis';
import { computeSeries, createSplitSource } from './split';
import { getTimeAxis, type TimeAxis } from './time-axis';
import { computeTrend } from './trend';

export type ChartData = Pick<
  ChartResult,
  | 'groups'
  | 'total'
  | 'otherMetrics'
  | 'timeline'
  | 'trend'
  | 'comparison'
  | 'yearComparison'
  | 'sparkline'
  | 'history'
  | 'split'
  | 'target'
  | 'targetNotes'
>;

export interface ChartFields {
  splitField: Field | null;
  /** Null if the query does not compare. */
  dateField: DateField | null;
  otherMetrics?: readonly Metric[];
}

export function computeGroups(query: ChartQuery, axis: Axis, byValue: Aggregate): ChartData {
  const byGroup = byValue.merge(axis.groups);
  const total = computeTotal(byGroup);
  const values = readValues(byGroup, query.metric, axis.isContinuous);
  const shownValues = transformValues(query, { axis, cells: toSingleSeries(byValue), total }, values);
  const hasShares =
    query.metric.isAdditive && !query.options.transform && values.every((value) => (value ?? 0) >= 0);
  const groups = axis.headers.map(({ label, other, partial, future, bin }, index) => {
    const group: Group = { label, value: shownValues[index]!, rowCount: byGroup.rowCounts[index]! };
    if (other) group.other = other;
    if (partial) group.partial = partial;
    if (future) group.future = future;
    if (bin) group.bin = bin;
    if (hasShares && total && group.value !== null) group.share = group.value / total;
    return group;
  });
  return { groups, total };
}

function addOtherMetrics(
  query: ChartQuery,
  metrics: readonly Metric[],
  { column, axis }: { column: Column; axis: Axis },
  data: ChartData,
): ChartData {
  if (metrics.length === 0) return data;
  const valueLists = metrics.map((metric) =>
    readValues(aggregateByValue({ ...query, metric }, column).merge(axis.groups), metric, axis.isContinuous),
  );
  return {
    ...data,
    groups: data.groups.map((group, index) => ({
      ...group,
      otherValues: valueLists.map((values) => values[index]!),
    })),
    otherMetrics: metrics.map((metric) => describeResultMetric(query.table, metric)),
  };
}

function createCategoryAxis(query: ChartQuery, column: Column, byValue: Aggregate): Axis {
  const { isBinned, order, topCount = MAX_GROUPS - 1 } = query.options;
  const rowCounts = query.table.extension
    ? countShownRows({ ...query, grouping: groupByValue(column) })
    : byValue.rowCounts;
  return column.type === 'number' && isBinned
    ? createBinAxis(column, rowCounts)
    : createRankedAxis(column, { rowCounts, computeValues: byValue.computeValues }, { order, topCount });
}

/** Adds the timeline, each period's base and the trend to `data`. */
function addPeriodDetails(query: ChartQuery, scope: DateScope, axis: TimeAxis, data: ChartData): void {
  if (!axis.timeline) return;
  data.timeline = Object.assign({}, axis.timeline, { grains: listOfferedGrains(scope, axis.timeline) });
  data.trend = computeTrend(query, scope, { axis, total: data.total, seriesList: data.split?.series });
  const previousRange = addPeriodBases(query, scope, axis, data.groups);
  if (previousRange) data.timeline.previousRange = previousRange;
}

/** The data of a query that has a dimension. */
export function computeChart(
  query: ChartQuery,
  dimension: Field,
  { splitField, dateField, otherMetrics = [] }: ChartFields,
): ChartData {
  const axisScope = hasType(dimension, 'date') ? getDateScope(query, dimension) : null;
  const isByHour = axisScope !== null && query.options.grain === 'hour' && hasHourGrain(axisScope);
  const column = isByHour ? getHourColumn(axisScope.column) : getColumn(query.table, dimension);
  const splitSource = splitField && createSplitSource(query, column, getColumn(query.table, splitField));
  const byValue =
    splitSource?.aggregateItems(splitSource.byDimension) ??
    (axisScope && !isByHour ? aggregateFilteredDays(query, axisScope) : aggregateByValue(query, column));
  const hourAxis = isByHour ? createHourAxis(query, axisScope, byValue.rowCounts) : null;
  const timeAxis = axisScope && !isByHour ? getTimeAxis(query, axisScope, byValue.rowCounts) : null;
  const axis = hourAxis ?? timeAxis ?? createCategoryAxis(query, column, byValue);
  const data = addOtherMetrics(query, otherMetrics, { column, axis }, computeGroups(query, axis, byValue));
  if (hourAxis?.timeline) data.timeline = hourAxis.timeline;

  const scope = dateField && getDateScope(query, dateField);
  const ranges = scope && getComparedRanges(query, scope);
  if (ranges) data.comparison = computeComparison(query, scope, ranges);
  if (ranges && dimension.type !== 'date' && !query.options.transform) {
    const compared = compareGroups(query, scope, ranges, { column, axis });
    data.groups.forEach((group, index) => Object.assign(group, compared[index]));
  }

  if (splitSource) {
    data.split = {
      field: splitField,
      series: computeSeries(query, splitSource, { axis, total: data.total }),
    };
  }
  if (axisScope && timeAxis) addPeriodDetails(query, axisScope, timeAxis, data);
  return addChartTargets(query, { column, axis }, data);
}
