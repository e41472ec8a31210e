import { addPeriods, getPeriodEnd, getPeriodStart } from '@core/calendar';
import type { Comparison, Group } from '@core/results';
import { max, pairs } from 'd3-array';

import { findCodeRange, groupCodesByRange } from '../dictionary';
import { getOperandRanges, type Predicate } from '../predicates';
import { formatDayRange, getEnclosingRange, intersectRanges, type Range } from '../ranges';
import { selectRows } from '../selection';
import type { Column } from '../table';
import { type Axis, readValues, toSingleSeries, transformValues } from './axis';
import { aggregateByValue, type ChartQuery } from './chart-query';
import { type DateScope, getAdmittedDays } from './date-scope';
import { alignShift, inferShift, type Shift, shiftPeriod, shiftRange, YEAR_SHIFT } from './period-shift';
import type { TimeAxis } from './time-axis';

/** A shorter overlap with the data, such as one stray day, says nothing about the current range. */
const MIN_COMPARED_FRACTION = 0.25;
const CADENCE_SAMPLE_SIZE = 10;
/** Below 28 / 31, so that a missing February is not taken for part of a monthly interval. */
const MAX_UNCOVERED_INTERVAL_SHARE = 0.9;

function isBounded({ from, to }: Range): boolean {
  return Number.isFinite(from) || Number.isFinite(to);
}

/** Picked days have no previous period, and a range on another date field would cut into it. */
function canCompare({ options, predicates }: ChartQuery, scope: DateScope): boolean {
  const restrictsOtherDates = (predicate: Predicate) =>
    predicate.field.type === 'date' &&
    predicate.field.name !== scope.field.name &&
    getAdmittedDays(predicate).some(isBounded);
  return (
    options.comparison !== 'none' &&
    scope.filteredRanges.length === 1 &&
    !predicates.some(restrictsOtherDates)
  );
}

/** Whether the data reaches back to `from`. Monthly rows dated the 15th cover their month from the 1st. */
function isCovered({ from, to }: Range, { column, extent }: DateScope): boolean {
  if (!extent || to < extent.from) return false;
  if (from >= extent.from) return true;
  const firstDays = column.days.subarray(...findCodeRange(column, extent)).subarray(0, CADENCE_SAMPLE_SIZE);
  const interval = max(pairs(firstDays, (earlier, later) => later - earlier)) ?? 1;
  return extent.from - from < MAX_UNCOVERED_INTERVAL_SHARE * interval;
}

/** A comparison moves the date range, but never brings back days that a filter excludes. */
function hasExcludedDays({ predicates }: ChartQuery, scope: DateScope, range: Range): boolean {
  return predicates
    .filter(({ field, isExcluded }) => isExcluded && field.name === scope.field.name)
    .some((predicate) => intersectRanges(getOperandRanges(predicate), [range]).length > 0);
}

/** `unfilteredShift` applies where no date filter says how long the period is. */
function chooseShift({ options, calendar }: ChartQuery, scope: DateScope, unfilteredShift: Shift): Shift {
  if (options.comparison === 'previous-year') return YEAR_SHIFT;
  if (scope.relative) return scope.relative;
  const { from, to } = scope.filteredRanges[0]!;
  if (from === -Infinity) return unfilteredShift;
  return inferShift({ from, to: to === Infinity ? scope.chartedRanges[0]!.to : to }, calendar.weekStart);
}

/** The same query with its filters on the date field replaced by `datePredicates`. */
function replaceDateFilters(query: ChartQuery, scope: DateScope, datePredicates: Predicate[]): ChartQuery {
  const otherPredicates = query.predicates.filter(({ field }) => field.name !== scope.field.name);
  const predicates = [...otherPredicates, ...datePredicates];
  return { ...query, predicates, selection: selectRows(query.table, predicates, query.selection.scans) };
}

function aggregateAllDays(query: ChartQuery, scope: DateScope) {
  return aggregateByValue(replaceDateFilters(query, scope, []), scope.column);
}

function computeRangeValues(query: ChartQuery, scope: DateScope, ranges: Range[]): (number | null)[] {
  const byDay = aggregateAllDays(query, scope);
  return ranges.map(
    (range) => readValues(byDay.merge(groupCodesByRange(scope.column, [range])), query.measure, true)[0]!,
  );
}

/** Compares the filtered range, or else the latest month with data. Null if no earlier data compares. */
export function computeComparison(query: ChartQuery, scope: DateScope): Comparison | null {
  const { extent, filteredRanges, chartedRanges } = scope;
  const [filtered] = filteredRanges;
  const [charted] = chartedRanges;
  if (!extent || !filtered || !charted || !canCompare(query, scope)) return null;

  const { weekStart } = query.calendar;
  const basis = filtered.from === -Infinity ? 'latest-month' : 'filter';
  const from = basis === 'filter' ? filtered.from : getPeriodStart(charted.to, 'month', weekStart);
  const periodEnd = basis === 'filter' ? filtered.to : getPeriodEnd(charted.to, 'month', weekStart);
  const shift = chooseShift(query, scope, { unit: 'month', count: 1 });
  const current = { from, to: charted.to };
  const previous = shiftRange(current, shift);
  if (previous.to < extent.from || hasExcludedDays(query, scope, previous)) return null;

  const startsBeforeData = !isCovered(previous, scope);
  if (startsBeforeData) {
    previous.from = extent.from;
    current.from = addPeriods(extent.from, shift.unit, shift.count);
    // Months differ in length, so their remainders can too.
    const dayCount = 1 + Math.min(previous.to - previous.from, current.to - current.from);
    if (dayCount < MIN_COMPARED_FRACTION * (charted.to - from + 1)) return null;
    previous.to = previous.from + dayCount - 1;
    current.to = current.from + dayCount - 1;
  }
  const [currentValue = null, previousValue = null] = computeRangeValues(query, scope, [current, previous]);
  return {
    dateField: scope.field.name,
    basis,
    current: { ...formatDayRange(current), value: currentValue },
    previous: { ...formatDayRange(previous), value: previousValue },
    partial: startsBeforeData || (periodEnd !== Infinity && periodEnd > charted.to),
  };
}

/** The groups of `axis` in both ranges of `comparison`. Groups that only the earlier range has join Other. */
export function compareGroups(
  query: ChartQuery,
  scope: DateScope,
  comparison: Comparison,
  { column, axis }: { column: Column; axis: Axis },
): Pick<Group, 'current' | 'previous'>[] {
  const [current = [], previous = []] = [comparison.current, comparison.previous].map(({ from, to }) => {
    const inRange: Predicate = { field: scope.field, op: 'between', values: [from, to], isExcluded: false };
    const byValue = aggregateByValue(replaceDateFilters(query, scope, [inRange]), column);
    return readValues(byValue.merge(axis.groups), query.measure, true);
  });
  return axis.headers.map((_header, index) => ({ current: current[index]!, previous: previous[index]! }));
}

/** The earlier counterpart of each period of `axis`. Null if the data covers none of them. */
export function comparePeriods(
  query: ChartQuery,
  scope: DateScope,
  axis: TimeAxis,
): { range: Range; values: (number | null)[] } | null {
  const [charted] = scope.chartedRanges;
  if (!axis.timeline || !charted || !canCompare(query, scope)) return null;

  const { grain } = axis.timeline;
  const pageShift = { unit: grain, count: axis.periods.length };
  const shift = alignShift(chooseShift(query, scope, pageShift), grain, charted.from);
  const isComparable = (range: Range) => isCovered(range, scope) && !hasExcludedDays(query, scope, range);
  const ranges = axis.periods
    .map((period) => shiftPeriod(period, grain, shift))
    .map((range) => (range && isComparable(range) ? range : null));
  const coveredRanges = ranges.filter((range) => range !== null);
  // Shares and running totals depend on the whole span, not only on the periods of this page.
  const span = shiftRange(charted, shift);
  if (coveredRanges.length === 0 || (query.options.transform && !isComparable(span))) return null;

  const byDay = aggregateAllDays(query, scope);
  const runningRanges = ranges.map((range) =>
    range && range === coveredRanges[0] ? { ...range, from: span.from } : range,
  );
  const previousAxis: Axis = {
    ...axis,
    groups: groupCodesByRange(scope.column, ranges),
    runningGroups: groupCodesByRange(scope.column, runningRanges),
  };
  const [total = null] = query.options.transform ? computeRangeValues(query, scope, [span]) : [];
  const values = transformValues(
    query,
    { axis: previousAxis, cells: toSingleSeries(byDay), total },
    readValues(byDay.merge(previousAxis.groups), query.measure, true),
  );
  return {
    range: getEnclosingRange(coveredRanges),
    values: ranges.map((range, index) => (range ? values[index]! : null)),
  };
}
