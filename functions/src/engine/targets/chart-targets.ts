import type { ChartTarget } from '@core/metrics/targets';
import type { Group } from '@core/queries/results';

import { type Axis, readValues } from '../charts/axis';
import type { ChartData } from '../charts/chart';
import { aggregateByValue, type ChartQuery } from '../charts/chart-query';
import { groupAll } from '../dictionary';
import { parseDayRange } from '../ranges';
import { type Column, getColumn } from '../table';
import { addPeriodsWithoutRows, addPeriodTargets } from './period-targets';
import { describeTargets } from './target-notes';
import { computeTotalTarget, narrowToDays, readActuals, type TargetQuery } from './total-target';

interface ChartAxis {
  column: Column;
  axis: Axis;
}

function hasTarget(query: ChartQuery): query is TargetQuery {
  return query.target !== undefined;
}

function addTargetNotes({ table, selection }: ChartQuery, data: ChartData): ChartData {
  const targetNotes = describeTargets({ table, selection, grouping: groupAll(table.rowCount) });
  return targetNotes ? { ...data, targetNotes } : data;
}

function addCategoryTargets(
  query: TargetQuery,
  { column, axis }: ChartAxis,
  groups: Group[],
  total: ChartTarget,
) {
  const aggregateGroups = (groupQuery: ChartQuery) => aggregateByValue(groupQuery, column).merge(axis.groups);
  const dates = query.table.extension?.dates;
  const { range, hasUncoveredRows, isCut } = total;
  const compared =
    dates && range && (hasUncoveredRows || isCut)
      ? narrowToDays(query, dates.column, parseDayRange(range))
      : query;
  const { metric } = query.target;
  const values = readValues(aggregateGroups({ ...compared, metric }), metric, true);
  const actuals = hasUncoveredRows ? readActuals(aggregateGroups(compared), query.metric) : null;
  return groups.map((group, index): Group => {
    const value = values[index] ?? null;
    return value === null
      ? group
      : { ...group, target: { value, ...(actuals && { actual: actuals[index] }) } };
  });
}

/** `data` with the target of its total and of each group, if the query's metric has one. */
export function addChartTargets(query: ChartQuery, chartAxis: ChartAxis, data: ChartData): ChartData {
  if (!hasTarget(query)) return addTargetNotes(query, data);
  const { column } = chartAxis;
  const target = computeTotalTarget(query);
  if (column.type !== 'date') {
    return { ...data, target, groups: addCategoryTargets(query, chartAxis, data.groups, target) };
  }
  if (!data.timeline || target.value === null) return { ...data, target };
  const padded = addPeriodsWithoutRows(query, column, data);
  return { ...padded, target, groups: addPeriodTargets(query, column, padded.groups, data.timeline.grain) };
}

/** A KPI's `data` with its target and those of its history, if the query's metric has one. */
export function addKpiTargets(query: ChartQuery, data: ChartData): ChartData {
  if (!hasTarget(query)) return addTargetNotes(query, data);
  const { comparison, history } = data;
  const target = computeTotalTarget(query, comparison?.basis === 'latest-month' ? comparison : undefined);
  if (!history) return { ...data, target };
  const column = getColumn(query.table, { name: history.dateField, type: 'date' });
  const groups = addPeriodTargets(query, column, history.groups, history.timeline.grain);
  return { ...data, target, history: { ...history, groups } };
}
