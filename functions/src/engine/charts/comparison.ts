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
  replaceDateFilters,
} from './date-scope';
import type { TimeAxis } from './time-axis';

function isBounded({ from, to }: Range): boolean {
  return Number.isFinite(from) || Number.isFinite(to);
}

/** Null for picked days or times, which have no previous period, and if a range on another date would cut into it. */
function getComparisonScope({ options, predicates }: ChartQuery, scope: DateScope): ComparisonScope | null {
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
  return { ...scope, filtered, base: options.comparison };
}

/** The metrics of a dashboard are compared over the same `ranges`. */
function groupDays(scope: DateScope, ranges: readonly (Range | null)[]): Grouping {
  const key = `days:${ranges.map((range) => range && `${range.from}/${range.to}`).join()}`;
  return memoizeOn(scope, key, () => groupCodesByRange(scope.column, ranges));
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
    const inRange = aggregateDays(query, scope, range).merge(groupDays(scope, [range]));
    return { ...formatDayRange(range), value: readValues(inRange, query.metric, true)[0]! };
  };
  const { cadence } = scope.profile;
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

/** Each period's base, and the days that all of them cover. Null if the data covers none of them. */
export function comparePeriods(
  query: ChartQuery,
  scope: DateScope,
  axis: TimeAxis,
): { range: Range; bases: PeriodBase[] } | null {
  const { profile } = scope;
  const { periods, timeline } = axis;
  const { transform } = query.options;
  const comparisonScope = getComparisonScope(query, scope);
  const counterparts =
    comparisonScope &&
    timeline &&
    memoizeOn(axis, `counterparts:${getObjectId(scope)}:${JSON.stringify(comparisonScope.base)}`, () =>
      findCounterparts(comparisonScope, periods, timeline.grain),
    );
  if (!counterparts) return null;

  const unexcludedDays = listUnexcludedDays(query, scope);
  const keepIfComparable = (range: Range | null) =>
    range && isComparable(scope, range) && containsRange(unexcludedDays, range) ? range : null;
  const ranges = counterparts.ranges.map(keepIfComparable);
  const coveredRanges = ranges.filter((range) => range !== null);
  if (coveredRanges.length === 0) return null;
  const covered = getEnclosingRange(coveredRanges);
  // Shares and running totals depend on the whole span, not only on the periods of this page.
  const span = transform ? keepIfComparable(counterparts.span) : covered;
  if (!span) return null;

  const byDay = aggregateDays(query, scope, span);
  const readRanges = (dayRanges: (Range | null)[]) =>
    readValues(byDay.merge(groupDays(scope, dayRanges)), query.metric, true);
  const runningGroups = groupDays(
    scope,
    ranges.map((range) => (range && range === coveredRanges[0] ? { ...range, from: span.from } : range)),
  );
  const total = transform ? readRanges([span])[0]! : null;
  const values = transformValues(
    query,
    { axis: { ...axis, runningGroups }, cells: toSingleSeries(byDay), total },
    readRanges(ranges),
  );

  const growsWithDays = query.metric.isAdditive && ['day', 'week'].includes(timeline.grain);
  const bases = ranges.map((range, index): PeriodBase => {
    if (!range) return { previous: null };
    const base = { previous: values[index]!, previousRange: formatDayRange(range) };
    const isLonger =
      countExpectedDays(profile.cadence, range) > countExpectedDays(profile.cadence, periods[index]!);
    return growsWithDays && isLonger && transform !== 'running-total'
      ? { ...base, hasLongerBase: true }
      : base;
  });
  return { range: covered, bases };
}
