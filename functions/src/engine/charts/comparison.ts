import type { Comparison, Group } from '@core/queries/results';
import type { DateRange } from '@core/time/calendar';

import { groupCodesByRange } from '../dictionary';
import { containsRange, formatDayRange, getEnclosingRange, type Range } from '../ranges';
import type { Column, Grouping } from '../table';
import { isComparable } from '../time/align-ranges';
import {
  type ComparedRanges,
  type ComparisonScope,
  findComparedRanges,
  findCounterparts,
} from '../time/compared-ranges';
import { countExpectedDays } from '../time/expected-days';
import { type Axis, readValues, toSingleSeries, transformValues } from './axis';
import { aggregateByValue, type ChartQuery, shareByFilters, shareByMetric } from './chart-query';
import {
  aggregateDays,
  type DateScope,
  getAdmittedDays,
  intersectAdmittedDays,
  narrowScope,
  replaceDateFilters,
} from './date-scope';
import type { TimeAxis } from './time-axis';

function isBounded({ from, to }: Range): boolean {
  return Number.isFinite(from) || Number.isFinite(to);
}

/** Null for picked days or times, which have no previous period, and if a range on another date would cut into it. */
function getComparisonScope(query: ChartQuery, scope: DateScope): ComparisonScope | null {
  const { options, predicates } = query;
  if (scope.wholeDayRanges) return null;
  const [filtered, ...otherRanges] = scope.filteredRanges;
  const restrictsOtherDates = predicates.some(
    (predicate) =>
      predicate.field.type === 'date' &&
      predicate.field.name !== scope.field.name &&
      getAdmittedDays(predicate).some(isBounded),
  );
  if (options.comparison === 'none' || !filtered || otherRanges.length > 0 || restrictsOtherDates)
    return null;
  const { profile, calendar, step } = narrowScope(query, scope);
  return { profile, calendar, filtered, step, base: options.comparison };
}

/** Equal for equal bases, which are separate objects if they are dates. */
function getBaseKey({ options: { comparison } }: ChartQuery): string {
  return typeof comparison === 'string' ? comparison : `${comparison.from}/${comparison.to}`;
}

/** A comparison moves the date range, but never brings back days that a filter excludes. */
function listUnexcludedDays({ predicates }: ChartQuery, scope: DateScope): Range[] {
  return intersectAdmittedDays(
    predicates.filter(({ isExcluded }) => isExcluded),
    scope.field,
  );
}

/** Null if the query does not compare, or no earlier data does. */
export function findQueryRanges(query: ChartQuery, scope: DateScope): ComparedRanges | null {
  const comparisonScope = getComparisonScope(query, scope);
  const ranges = comparisonScope && findComparedRanges(comparisonScope);
  return ranges && containsRange(listUnexcludedDays(query, scope), ranges.previous) ? ranges : null;
}

/** As `findQueryRanges`, for a result of `getDateScope`. */
export function getComparedRanges(query: ChartQuery, scope: DateScope): ComparedRanges | null {
  return shareByFilters(query, 'compared-ranges', [scope, getBaseKey(query)], () =>
    findQueryRanges(query, scope),
  );
}

/** What the comparisons of all metrics over `ranges` have in common. */
function describeRanges(query: ChartQuery, scope: DateScope, ranges: ComparedRanges) {
  const { cadence } = narrowScope(query, scope).profile;
  const describeRange = (range: Range) => ({
    range,
    dates: formatDayRange(range),
    dayCount: countExpectedDays(cadence, range),
    grouping: groupCodesByRange(scope.column, [range]),
  });
  return { current: describeRange(ranges.current), previous: describeRange(ranges.previous) };
}

function createComparison(query: ChartQuery, scope: DateScope, ranges: ComparedRanges): Comparison {
  const { current, previous } = shareByFilters(query, 'range-descriptions', [ranges], () =>
    describeRanges(query, scope, ranges),
  );
  const measureRange = ({ range, dates, grouping }: typeof current) => {
    const inRange = aggregateDays(query, scope, range).merge(grouping);
    return { from: dates.from, to: dates.to, value: readValues(inRange, query.metric, true)[0]! };
  };
  const comparison: Comparison = {
    dateField: scope.field.name,
    basis: scope.filteredRanges[0]?.from === -Infinity ? 'latest-month' : 'filter',
    current: measureRange(current),
    previous: measureRange(previous),
    partial: ranges.isPartial,
  };
  if (query.metric.isAdditive && current.dayCount !== previous.dayCount)
    comparison.dayCounts = { current: current.dayCount, previous: previous.dayCount };
  return comparison;
}

export function computeComparison(query: ChartQuery, scope: DateScope, ranges: ComparedRanges): Comparison {
  return shareByMetric(query, 'comparison', [ranges], () => createComparison(query, scope, ranges));
}

/** The groups of `axis` in both ranges. Groups that only the earlier range has join Other. */
export function compareGroups(
  query: ChartQuery,
  scope: DateScope,
  ranges: ComparedRanges,
  { column, axis }: { column: Column; axis: Axis },
): Pick<Group, 'current' | 'previous'>[] {
  const [current = [], previous = []] = [ranges.current, ranges.previous].map((range) => {
    const byValue = aggregateByValue(replaceDateFilters(query, scope, range), column);
    return readValues(byValue.merge(axis.groups), query.metric, true);
  });
  return axis.headers.map((_header, index) => ({ current: current[index]!, previous: previous[index]! }));
}

/** The days that the periods of `axis` stand against, which all metrics share. Null if the data covers none. */
function findBaseRanges(query: ChartQuery, scope: DateScope, { periods, timeline }: TimeAxis) {
  const comparisonScope = getComparisonScope(query, scope);
  const counterparts =
    comparisonScope && timeline && findCounterparts(comparisonScope, periods, timeline.grain);
  if (!counterparts) return null;

  const unexcludedDays = listUnexcludedDays(query, scope);
  const keepIfComparable = (range: Range | null) =>
    range && isComparable(scope, range) && containsRange(unexcludedDays, range) ? range : null;
  const ranges = counterparts.ranges.map(keepIfComparable);
  const coveredRanges = ranges.filter((range) => range !== null);
  if (coveredRanges.length === 0) return null;
  const covered = getEnclosingRange(coveredRanges);
  // Shares and running totals depend on the whole span, not only on the periods of this page.
  const span = query.options.transform ? keepIfComparable(counterparts.span) : covered;
  if (!span) return null;

  const { cadence } = comparisonScope.profile;
  const hasShortPeriods = ['day', 'week'].includes(timeline.grain);
  const describeRange = (range: Range, index: number) => ({
    previousRange: formatDayRange(range),
    isLonger:
      hasShortPeriods && countExpectedDays(cadence, range) > countExpectedDays(cadence, periods[index]!),
  });
  const runningRanges = ranges.map((range) =>
    range && range === coveredRanges[0] ? { ...range, from: span.from } : range,
  );
  return {
    coveredDates: formatDayRange(covered),
    span,
    descriptions: ranges.map((range, index) => range && describeRange(range, index)),
    groups: groupCodesByRange(scope.column, ranges),
    runningRanges,
  };
}

/** Adds each period's base to `periodGroups`, and returns the days that the bases cover. Null if the data covers none. */
export function addPeriodBases(
  query: ChartQuery,
  scope: DateScope,
  axis: TimeAxis,
  periodGroups: readonly Group[],
): DateRange | null {
  const { transform } = query.options;
  const baseRanges = shareByFilters(query, 'base-ranges', [axis, getBaseKey(query), transform], () =>
    findBaseRanges(query, scope, axis),
  );
  if (!baseRanges) return null;

  const { coveredDates, span, descriptions, groups, runningRanges } = baseRanges;
  const byDay = aggregateDays(query, scope, span);
  const readGroups = (grouping: Grouping) => readValues(byDay.merge(grouping), query.metric, true);
  const total = transform ? readGroups(groupCodesByRange(scope.column, [span]))[0]! : null;
  const getRunningGroups = () => groupCodesByRange(scope.column, runningRanges);
  const values = transformValues(
    query,
    { axis: { isContinuous: true, getRunningGroups }, cells: toSingleSeries(byDay), total },
    readGroups(groups),
  );

  const growsWithDays = query.metric.isAdditive && transform !== 'running-total';
  descriptions.forEach((description, index) => {
    const group = periodGroups[index]!;
    group.previous = description && values[index]!;
    if (!description) return;
    group.previousRange = description.previousRange;
    if (growsWithDays && description.isLonger) group.hasLongerBase = true;
  });
  return coveredDates;
}
