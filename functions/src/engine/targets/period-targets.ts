import { MAX_GROUPS } from '@core/common/limits';
import type { Group } from '@core/queries/results';
import { formatIsoDate, type Grain, parseIsoDate } from '@core/time/calendar';
import type { TimeGrain } from '@core/time/date-time';

import { aggregateRows, toResultValue } from '../aggregate';
import type { ChartData } from '../charts/chart';
import { groupByValue, groupCodesByRange } from '../dictionary';
import { containsRange, getEnclosingRange, type Range } from '../ranges';
import { countRows } from '../scans';
import type { DateColumn } from '../table';
import { listDatedDays } from '../time/date-profile';
import { getWholePeriod } from '../time/periods';
import { getOwnColumn } from './extended-table';
import { findProratedGroups } from './target-notes';
import type { TargetQuery } from './total-target';

/** The whole periods of the leading groups. Other and the blanks follow them. */
function listPeriods({ calendar }: TargetQuery, groups: readonly Group[], grain: Grain): Range[] {
  return groups.flatMap(({ label, other }) =>
    label === null || other ? [] : getWholePeriod(parseIsoDate(label), grain, calendar),
  );
}

/** The selected rows' dates that the target does not cover. A period that holds one has no comparable target. */
function listUncoveredDays({ table, selection }: TargetQuery, column: DateColumn): Int32Array {
  const dates = table.extension?.dates;
  if (dates?.column !== column) return new Int32Array(0);
  const ownColumn = getOwnColumn(column);
  return listDatedDays(ownColumn, countRows(selection, groupByValue(ownColumn))).filter(
    (day) => !containsRange(dates.coveredDays, { from: day, to: day }),
  );
}

/** Gives each period the target of its filtered days, or of all days so far for a running total. */
export function addPeriodTargets(
  query: TargetQuery,
  column: DateColumn,
  groups: Group[],
  grain: TimeGrain,
): Group[] {
  if (grain === 'hour') return groups;
  const { table, selection, target, options } = query;
  const periods = listPeriods(query, groups, grain);
  const byDay = groupByValue(column);
  const aggregate = aggregateRows(table, selection, byDay, target.metric);
  const computeValues = (ranges: Range[]) =>
    aggregate.merge(groupCodesByRange(column, ranges)).computeValues();
  const isRunning = options.transform === 'running-total';
  const ranges = isRunning ? periods.map(({ to }) => ({ from: -Infinity, to })) : periods;
  const values = isRunning ? ranges.map((range) => computeValues([range])[0]!) : computeValues(ranges);
  const prorated = findProratedGroups(
    { table, selection, grouping: byDay },
    groupCodesByRange(column, periods),
  );
  const uncoveredDays = listUncoveredDays(query, column);

  return groups.map((group, index) => {
    const range = ranges[index];
    const isComparable = range && !uncoveredDays.some((day) => range.from <= day && day <= range.to);
    const value = isComparable ? toResultValue(values[index]!) : null;
    if (value === null) return group;
    return { ...group, target: { value, ...(prorated.has(index) && { isProrated: true }) } };
  });
}

/** The periods that touch `coveredDays`, or none if they are more than a chart shows. */
function listTargetPeriods({ calendar }: TargetQuery, coveredDays: Range[], grain: Grain): Range[] {
  const periods: Range[] = [];
  for (const { from, to } of coveredDays) {
    for (
      let day = Math.max(from, (periods.at(-1)?.to ?? -Infinity) + 1);
      day <= to;
      day = periods.at(-1)!.to + 1
    ) {
      if (periods.push(getWholePeriod(day, grain, calendar)) > MAX_GROUPS) return [];
    }
  }
  return periods;
}

/** Adds the periods before and after the data that have a target, if all of them fit the chart. */
export function addPeriodsWithoutRows(query: TargetQuery, column: DateColumn, data: ChartData): ChartData {
  const { timeline, trend, split } = data;
  const dates = query.table.extension?.dates;
  if (!timeline || timeline.grain === 'hour' || dates?.column !== column || query.pageIndex > 0) return data;
  const charted = listPeriods(query, data.groups, timeline.grain);
  const chartedDays = getEnclosingRange(charted);
  const periods = listTargetPeriods(query, dates.coveredDays, timeline.grain);
  const earlier = periods.filter(({ to }) => to < chartedDays.from);
  const later = periods.filter(({ from }) => from > chartedDays.to);
  if (data.groups.length + earlier.length + later.length > MAX_GROUPS) return data;

  const padItems = <Item>(items: readonly Item[], createItem: (period: Range) => Item) => [
    ...earlier.map(createItem),
    ...items.toSpliced(charted.length, 0, ...later.map(createItem)),
  ];
  const createGroup = ({ from }: Range): Group => ({
    label: formatIsoDate(from),
    value: null,
    rowCount: 0,
    partial: true,
    ...(from > query.calendar.today && { future: true }),
  });
  const padded = { ...data, groups: padItems(data.groups, createGroup) };
  if (trend?.fitted.length) padded.trend = { ...trend, fitted: padItems(trend.fitted, () => null) };
  if (split) {
    const series = split.series.map((item) => ({ ...item, values: padItems(item.values, () => null) }));
    padded.split = { ...split, series };
  }
  return padded;
}
