import type { Comparison, Group } from '@core/queries/results';

import { groupCodesByRange } from '../dictionary';
import { getObjectId, memoizeOn } from '../memoize';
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
import { aggregateByValue, type ChartQuery } from './chart-query';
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
  return { filtered, base: options.comparison, ...narrowScope(query, scope) };
}

/** The metrics of a dashboard are compared over the same `range`. */
function groupDays(scope: DateScope, range: Range): Grouping {
  return memoizeOn(scope, `days:${range.from}/${range.to}`, () => groupCodesByRange(scope.column, [range]));
}

/** A comparison moves the date range, but never brings back days that a filter excludes. */
function listUnexcludedDays({ predicates }: ChartQuery, scope: DateScope): Range[] {
  return intersectAdmittedDays(
    predicates.filter(({ isExcluded }) => isExcluded),
    scope.field,
  );
}

/** Null if the query does not compare, or no earlier data does. */
export function getComparedRanges(query: ChartQuery, scope: DateScope): ComparedRanges | null {
  const comparisonScope = getComparisonScope(query, scope);
  const ranges =
    comparisonScope &&
    memoizeOn(scope, `ranges:${JSON.stringify(comparisonScope.base)}`, () =>
      findComparedRanges(comparisonScope),
    );
  return ranges && containsRange(listUnexcludedDays(query, scope), ranges.previous) ? ranges : null;
}

export function computeComparison(query: ChartQuery, scope: DateScope, ranges: ComparedRanges): Comparison {
  const describeRange = (range: Range) => {
    const inRange = aggregateDays(query, scope, range).merge(groupDays(scope, range));
    const { from, to } = formatDayRange(range);
    return { from, to, value: readValues(inRange, query.metric, true)[0]! };
  };
  const { cadence } = narrowScope(query, scope).profile;
  const dayCounts = {
    current: countExpectedDays(cadence, ranges.current),
    previous: countExpectedDays(cadence, ranges.previous),
  };
  return {
    dateField: scope.field.name,
    basis: scope.filteredRanges[0]?.from === -Infinity ? 'latest-month' : 'filter',
    current: describeRange(ranges.current),
    previous: describeRange(ranges.previous),
    partial: ranges.isPartial,
    ...(query.metric.isAdditive && dayCounts.current !== dayCounts.previous && { dayCounts }),
  };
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

type PeriodBase = Pick<Group, 'previous' | 'previousRange' | 'hasLongerBase'>;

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
    covered,
    span,
    descriptions: ranges.map((range, index) => range && describeRange(range, index)),
    groups: groupCodesByRange(scope.column, ranges),
    runningGroups: groupCodesByRange(scope.column, runningRanges),
  };
}

/** Each period's base, and the days that all of them cover. Null if the data covers none of them. */
export function comparePeriods(
  query: ChartQuery,
  scope: DateScope,
  axis: TimeAxis,
): { range: Range; bases: PeriodBase[] } | null {
  const { comparison, transform } = query.options;
  const key = `bases:${getObjectId(scope)}:${JSON.stringify(comparison)}:${transform}`;
  const baseRanges = memoizeOn(axis, key, () => findBaseRanges(query, scope, axis));
  if (!baseRanges) return null;

  const { covered, span, descriptions, groups, runningGroups } = baseRanges;
  const byDay = aggregateDays(query, scope, span);
  const readGroups = (grouping: Grouping) => readValues(byDay.merge(grouping), query.metric, true);
  const total = transform ? readGroups(groupDays(scope, span))[0]! : null;
  const values = transformValues(
    query,
    { axis: { ...axis, runningGroups }, cells: toSingleSeries(byDay), total },
    readGroups(groups),
  );

  const growsWithDays = query.metric.isAdditive && transform !== 'running-total';
  const bases = descriptions.map((description, index): PeriodBase => {
    if (!description) return { previous: null };
    const base = { previous: values[index]!, previousRange: description.previousRange };
    return growsWithDays && description.isLonger ? { ...base, hasLongerBase: true } : base;
  });
  return { range: covered, bases };
}
