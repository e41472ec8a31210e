import type { Field } from '@core/fields';
import { MAX_GROUPS } from '@core/limits';
import type { Group, WidgetResult } from '@core/results';

import { type Aggregate, aggregateRows, computeTotal } from '../aggregate';
import { groupAll } from '../dictionary';
import { isAdditive } from '../measure';
import { formatDayRange } from '../ranges';
import { type Column, getColumn, hasType } from '../table';
import { type Axis, readValues, toSingleSeries, transformValues } from './axis';
import { createBinAxis } from './bin-axis';
import { aggregateByValue, type ChartQuery } from './chart-query';
import { compareGroups, comparePeriods, computeComparison } from './comparison';
import { createDateScope, type DateField } from './date-scope';
import { createRankedAxis } from './ranked-axis';
import { computeSeries } from './split';
import { createTimeAxis } from './time-axis';

export type ChartData = Pick<
  WidgetResult,
  'groups' | 'total' | 'timeline' | 'comparison' | 'sparkline' | 'split'
>;

interface ChartFields {
  dimension: Field;
  splitField: Field | null;
  /** Null if the widget does not compare. */
  dateField: DateField | null;
}

function computeGroups(query: ChartQuery, axis: Axis, byValue: Aggregate): ChartData {
  const byGroup = byValue.merge(axis.groups);
  const total = computeTotal(byGroup);
  const values = readValues(byGroup, query.measure, axis.isContinuous);
  const shownValues = transformValues(query, { axis, cells: toSingleSeries(byValue), total }, values);
  const hasShares =
    isAdditive(query.measure) && !query.options.transform && values.every((value) => (value ?? 0) >= 0);
  const groups = axis.headers.map((header, index) => {
    const group: Group = { ...header, value: shownValues[index]!, rowCount: byGroup.rowCounts[index]! };
    if (hasShares && total && group.value !== null) group.share = group.value / total;
    return group;
  });
  return { groups, total };
}

export function computeKpi(query: ChartQuery, dateField: DateField | null): ChartData {
  const { table, selection, measure } = query;
  const createData = (total: number | null): ChartData => ({
    groups: [{ label: null, value: total, rowCount: selection.rows.length }],
    total,
  });
  if (!dateField) {
    return createData(computeTotal(aggregateRows(table, selection, groupAll(table.rowCount), measure)));
  }

  const scope = createDateScope(query, dateField);
  const byDay = aggregateByValue(query, scope.column);
  const axis = createTimeAxis(query, scope, byDay.rowCounts);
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

function computePeriods(query: ChartQuery, dimension: DateField): { axis: Axis; data: ChartData } {
  const scope = createDateScope(query, dimension);
  const byDay = aggregateByValue(query, scope.column);
  const axis = createTimeAxis(query, scope, byDay.rowCounts);
  const data = computeGroups(query, axis, byDay);
  if (!axis.timeline) return { axis, data };

  data.timeline = axis.timeline;
  const previous = comparePeriods(query, scope, axis);
  if (previous) {
    data.timeline.previousRange = formatDayRange(previous.range);
    previous.values.forEach((value, index) => (data.groups[index]!.previous = value));
  }
  return { axis, data };
}

function computeCategories(query: ChartQuery, column: Column): { axis: Axis; data: ChartData } {
  const { isBinned, sort = 'largest', topCount = MAX_GROUPS - 1 } = query.options;
  const byValue = aggregateByValue(query, column);
  const axis =
    column.type === 'number' && isBinned
      ? createBinAxis(column, byValue.rowCounts)
      : createRankedAxis(column, byValue, { sort, topCount });
  return { axis, data: computeGroups(query, axis, byValue) };
}

/** The data of a line or bar widget. */
export function computeChart(
  query: ChartQuery,
  { dimension, splitField, dateField }: ChartFields,
): ChartData {
  const column = getColumn(query.table, dimension);
  const { axis, data } = hasType(dimension, 'date')
    ? computePeriods(query, dimension)
    : computeCategories(query, column);

  const scope = dateField && createDateScope(query, dateField);
  const comparison = scope && computeComparison(query, scope);
  if (comparison) data.comparison = comparison;
  if (comparison && column.type !== 'date' && !query.options.transform) {
    const compared = compareGroups(query, scope, comparison, { column, axis });
    data.groups = data.groups.map((group, index) => ({ ...group, ...compared[index] }));
  }

  if (splitField) {
    const series = computeSeries(query, getColumn(query.table, splitField), {
      column,
      axis,
      total: data.total,
    });
    data.split = { field: splitField, series };
  }
  return data;
}
