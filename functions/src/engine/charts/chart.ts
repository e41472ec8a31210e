import type { Field } from '@core/datasets/fields';
import { MAX_GROUPS } from '@core/common/limits';
import type { Group, ChartResult } from '@core/queries/results';

import { type Aggregate, aggregateRows, computeTotal } from '../aggregate';
import { groupAll } from '../dictionary';
import { type Column, getColumn, hasType } from '../table';
import { type Axis, readValues, toSingleSeries, transformValues } from './axis';
import { createBinAxis } from './bin-axis';
import { aggregateByValue, type ChartQuery } from './chart-query';
import { compareGroups, comparePeriods, computeComparison } from './comparison';
import { getDateScope, type DateField } from './date-scope';
import { createRankedAxis } from './ranked-axis';
import { computeSeries, createSplitSource } from './split';
import { getTimeAxis } from './time-axis';

export type ChartData = Pick<
  ChartResult,
  'groups' | 'total' | 'timeline' | 'comparison' | 'sparkline' | 'split'
>;

interface ChartFields {
  dimension: Field;
  splitField: Field | null;
  /** Null if the query does not compare. */
  dateField: DateField | null;
}

function computeGroups(query: ChartQuery, axis: Axis, byValue: Aggregate): ChartData {
  const byGroup = byValue.merge(axis.groups);
  const total = computeTotal(byGroup);
  const values = readValues(byGroup, query.metric, axis.isContinuous);
  const shownValues = transformValues(query, { axis, cells: toSingleSeries(byValue), total }, values);
  const hasShares =
    query.metric.isAdditive && !query.options.transform && values.every((value) => (value ?? 0) >= 0);
  const groups = axis.headers.map(({ label, other, partial, bin }, index) => {
    const group: Group = { label, value: shownValues[index]!, rowCount: byGroup.rowCounts[index]! };
    if (other) group.other = other;
    if (partial) group.partial = partial;
    if (bin) group.bin = bin;
    if (hasShares && total && group.value !== null) group.share = group.value / total;
    return group;
  });
  return { groups, total };
}

export function computeKpi(query: ChartQuery, dateField: DateField | null): ChartData {
  const { table, selection, metric } = query;
  const createData = (total: number | null): ChartData => ({
    groups: [{ label: null, value: total, rowCount: selection.rows.length }],
    total,
  });
  if (!dateField) {
    return createData(computeTotal(aggregateRows(table, selection, groupAll(table.rowCount), metric)));
  }

  const scope = getDateScope(query, dateField);
  const byDay = aggregateByValue(query, scope.column);
  const axis = getTimeAxis(query, scope, byDay.rowCounts);
  const { groups, total } = computeGroups(query, axis, byDay);
  const data = createData(total);
  if (axis.timeline) {
    const { grain, range } = axis.timeline;
    data.sparkline = {
      dateField: dateField.name,
      grain,
      range,
      groups: groups.slice(0, axis.periods.length),
    };
  }
  const comparison = computeComparison(query, scope);
  if (comparison) data.comparison = comparison;
  return data;
}

function computePeriods(
  query: ChartQuery,
  dimension: DateField,
  byDay: Aggregate,
): { axis: Axis; data: ChartData } {
  const scope = getDateScope(query, dimension);
  const axis = getTimeAxis(query, scope, byDay.rowCounts);
  const data = computeGroups(query, axis, byDay);
  if (!axis.timeline) return { axis, data };

  data.timeline = axis.timeline;
  const previous = comparePeriods(query, scope, axis);
  if (previous) {
    data.timeline = { ...axis.timeline, previousRange: previous.range };
    previous.values.forEach((value, index) => (data.groups[index]!.previous = value));
  }
  return { axis, data };
}

function computeCategories(
  query: ChartQuery,
  column: Column,
  byValue: Aggregate,
): { axis: Axis; data: ChartData } {
  const { isBinned, order, topCount = MAX_GROUPS - 1 } = query.options;
  const axis =
    column.type === 'number' && isBinned
      ? createBinAxis(column, byValue.rowCounts)
      : createRankedAxis(column, byValue, { order, topCount });
  return { axis, data: computeGroups(query, axis, byValue) };
}

/** The data of a query that has a dimension. */
export function computeChart(
  query: ChartQuery,
  { dimension, splitField, dateField }: ChartFields,
): ChartData {
  const column = getColumn(query.table, dimension);
  const splitSource = splitField && createSplitSource(query, column, getColumn(query.table, splitField));
  const byValue = splitSource?.aggregateItems(splitSource.byDimension) ?? aggregateByValue(query, column);
  const { axis, data } = hasType(dimension, 'date')
    ? computePeriods(query, dimension, byValue)
    : computeCategories(query, column, byValue);

  const scope = dateField && getDateScope(query, dateField);
  const comparison = scope && computeComparison(query, scope);
  if (comparison) data.comparison = comparison;
  if (comparison && column.type !== 'date' && !query.options.transform) {
    const compared = compareGroups(query, scope, comparison, { column, axis });
    data.groups = data.groups.map((group, index) => ({ ...group, ...compared[index] }));
  }

  if (splitSource) {
    data.split = {
      field: splitField,
      series: computeSeries(query, splitSource, { axis, total: data.total }),
    };
  }
  return data;
}
