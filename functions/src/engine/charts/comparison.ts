import type { DateRange } from '@core/time/calendar';
import type { Comparison, Group } from '@core/queries/results';

import type { Aggregate } from '../aggregate';
import type { Predicate } from '../predicates';
import { selectRows } from '../selection';
import type { Column } from '../table';
import { type Axis, readValues, toSingleSeries, transformValues } from './axis';
import { aggregateByValue, type ChartQuery } from './chart-query';
import { type ComparedRange, getComparedRanges, getPreviousPeriods } from './compared-ranges';
import type { DateScope } from './date-scope';
import type { TimeAxis } from './time-axis';

/** The same query with its filters on the date field replaced by one range. */
function replaceDateFilters(query: ChartQuery, scope: DateScope, { from, to }: DateRange): ChartQuery {
  const predicates: Predicate[] = [
    ...query.predicates.filter(({ field }) => field.name !== scope.field.name),
    { field: scope.field, op: 'between', values: [from, to], isExcluded: false },
  ];
  return { ...query, predicates, selection: selectRows(query.table, predicates, query.selection.scans) };
}

/** The metric by day, complete at least within `range`. */
function aggregateDays(query: ChartQuery, scope: DateScope, range: ComparedRange): Aggregate {
  return aggregateByValue(
    range.isSelected ? query : replaceDateFilters(query, scope, range.dates),
    scope.column,
  );
}

function computeRangeValue(query: ChartQuery, scope: DateScope, range: ComparedRange): number | null {
  return readValues(aggregateDays(query, scope, range).merge(range.days), query.metric, true)[0]!;
}

/** Null if no earlier data compares. */
export function computeComparison(query: ChartQuery, scope: DateScope): Comparison | null {
  const ranges = getComparedRanges(query, scope);
  if (!ranges) return null;
  const computePeriod = (range: ComparedRange) => {
    const { from, to } = range.dates;
    return { from, to, value: computeRangeValue(query, scope, range) };
  };
  return {
    dateField: scope.field.name,
    basis: ranges.basis,
    current: computePeriod(ranges.current),
    previous: computePeriod(ranges.previous),
    partial: ranges.partial,
  };
}

/** The groups of `axis` in both ranges of `comparison`. Groups that only the earlier range has join Other. */
export function compareGroups(
  query: ChartQuery,
  scope: DateScope,
  comparison: Comparison,
  { column, axis }: { column: Column; axis: Axis },
): Pick<Group, 'current' | 'previous'>[] {
  const [current = [], previous = []] = [comparison.current, comparison.previous].map((dates) => {
    const byValue = aggregateByValue(replaceDateFilters(query, scope, dates), column);
    return readValues(byValue.merge(axis.groups), query.metric, true);
  });
  return axis.headers.map((_header, index) => ({ current: current[index]!, previous: previous[index]! }));
}

/** The value of each period's earlier counterpart. Null if the data covers none of them. */
export function comparePeriods(
  query: ChartQuery,
  scope: DateScope,
  axis: TimeAxis,
): { range: DateRange; values: (number | null)[] } | null {
  const previous = getPreviousPeriods(query, scope, axis);
  if (!previous) return null;
  const { groups, runningGroups } = previous;
  const byDay = aggregateDays(query, scope, previous.input);
  const total = query.options.transform ? computeRangeValue(query, scope, previous.span) : null;
  const values = transformValues(
    query,
    { axis: { ...axis, groups, runningGroups }, cells: toSingleSeries(byDay), total },
    readValues(byDay.merge(groups), query.metric, true),
  );
  return {
    range: previous.dates,
    values: previous.isCompared.map((isCompared, index) => (isCompared ? values[index]! : null)),
  };
}
