import type { Comparison, Group, Sparkline } from '@core/queries/results';
import { formatIsoDate, type Grain } from '@core/time/calendar';

import { aggregateRows, computeTotal } from '../aggregate';
import { groupAll, groupCodesByRange } from '../dictionary';
import type { Predicate } from '../predicates';
import { containsRange, formatDayRange, getEnclosingRange, type Range } from '../ranges';
import { countSelectedRows } from '../scans';
import { type ComparedRanges, listTrailingRanges } from '../time/compared-ranges';
import { lacksRows } from '../time/outages';
import { getWholePeriod } from '../time/periods';
import { readValues } from './axis';
import { type ChartData, computeGroups } from './chart';
import { type ChartQuery, shareByFilters } from './chart-query';
import { computeComparison, getComparedRanges } from './comparison';
import {
  aggregateDays,
  aggregateFilteredDays,
  type DateField,
  type DateScope,
  getDateScope,
  intersectAdmittedDays,
  narrowScope,
} from './date-scope';
import { isolatesRow } from './isolated-rows';
import { getTimeAxis, type TimeAxis } from './time-axis';
import { computeTrend } from './trend';

/** Thirteen months reach back to the same month of last year. */
const MAX_SPARKLINE_LENGTH = 13;
const MIN_SPARKLINE_LENGTH = 2;
/** Fewer points show no more than the change beside them. */
const MIN_CURVE_LENGTH = 4;

/** Those ranges like the compared one that `fixedPredicates` admit. Null if they are too few. */
function findTrailingRanges(
  query: ChartQuery,
  scope: DateScope,
  compared: ComparedRanges,
  fixedPredicates: readonly Predicate[],
) {
  const visibleDays = intersectAdmittedDays(fixedPredicates, scope.field);
  const ranges = listTrailingRanges(narrowScope(query, scope), compared, MAX_SPARKLINE_LENGTH).filter(
    (range) => containsRange(visibleDays, range),
  );
  if (ranges.length < MIN_SPARKLINE_LENGTH) return null;
  const span = getEnclosingRange(ranges);
  return {
    span,
    dates: formatDayRange(span),
    labels: ranges.map(({ from }) => formatIsoDate(from)),
    grouping: groupCodesByRange(scope.column, ranges),
  };
}

/** The compared period as the last of several like it. Null if too few of those may be shown. */
function computeTrailingSparkline(
  query: ChartQuery,
  scope: DateScope,
  compared: ComparedRanges,
): Sparkline | null {
  // A reader could lift their own date range, but neither an exclusion nor the dates that the author fixed.
  const isFixed = ({ isOwn, isExcluded }: Predicate) => isOwn ?? isExcluded;
  const { predicates } = query;
  const trailing = shareByFilters(query, 'trailing-ranges', [compared, ...predicates.map(isFixed)], () =>
    findTrailingRanges(query, scope, compared, predicates.filter(isFixed)),
  );
  if (!trailing) return null;

  const byRange = aggregateDays(query, scope, trailing.span).merge(trailing.grouping);
  const values = readValues(byRange, query.metric, true);
  const groups = trailing.labels.map((label, index): Group => ({
    label,
    value: values[index]!,
    rowCount: byRange.rowCounts[index]!,
  }));
  const grain = compared.periodShift.unit;
  return { dateField: scope.field.name, grain, range: trailing.dates, groups, isTrailing: true };
}

/** The periods of `range` at the first of `grains` that gives a curve. Null if none does. */
function findCurvePeriods({ calendar }: DateScope, range: Range, grains: readonly Grain[]) {
  for (const grain of grains) {
    const periods = [getWholePeriod(range.from, grain, calendar)];
    while (periods.length <= MAX_SPARKLINE_LENGTH && periods.at(-1)!.to < range.to)
      periods.push(getWholePeriod(periods.at(-1)!.to + 1, grain, calendar));
    if (periods.length >= MIN_CURVE_LENGTH && periods.at(-1)!.to >= range.to) return { grain, periods };
  }
  return null;
}

/** The running total of `range`. Null if none of `grains` gives a curve. */
function computeRunningSparkline(
  query: ChartQuery,
  scope: DateScope,
  range: Range,
  grains: readonly Grain[],
): Sparkline | null {
  const curve = findCurvePeriods(scope, range, grains);
  if (!curve) return null;
  const { grain, periods } = curve;
  const byDay = aggregateDays(query, scope, range);
  const groups = periods.map(({ from, to }): Group => {
    const toDate = byDay.merge(groupCodesByRange(scope.column, [{ ...range, to: Math.min(to, range.to) }]));
    const value = readValues(toDate, query.metric, true)[0]!;
    return { label: formatIsoDate(from), value, rowCount: toDate.rowCounts[0]! };
  });
  return { dateField: scope.field.name, grain, range: formatDayRange(range), groups, isTrailing: true };
}

/** Ends with the value of `compared.current`. A year's sum with few years before it shows its running total. */
function computeComparedSparkline(
  query: ChartQuery,
  scope: DateScope,
  compared: ComparedRanges,
  grains: readonly Grain[],
): Sparkline | null {
  const trailing = computeTrailingSparkline(query, scope, compared);
  const hasFewYears = trailing?.grain === 'year' && trailing.groups.length < MIN_CURVE_LENGTH;
  if (!hasFewYears || !query.metric.isAdditive) return trailing;
  return computeRunningSparkline(query, scope, compared.current, grains) ?? trailing;
}

/** `groups` without the values of the periods whose rows are missing. */
function clearMissingPeriods(query: ChartQuery, scope: DateScope, axis: TimeAxis, groups: Group[]): Group[] {
  const missingFlags = shareByFilters(query, 'missing-periods', [axis], () =>
    axis.periods.map((period) => lacksRows(scope, period)),
  );
  return groups.map((group, index) => (missingFlags[index] ? { ...group, value: null } : group));
}

function getYearRanges(query: ChartQuery, scope: DateScope): ComparedRanges | null {
  return getComparedRanges({ ...query, options: { ...query.options, comparison: 'previous-year' } }, scope);
}

/** Undefined if the year before has no data, or is the base of `compared` already. */
function computeYearComparison(
  query: ChartQuery,
  scope: DateScope,
  compared: ComparedRanges | null,
): Comparison | undefined {
  const ranges = getYearRanges(query, scope);
  if (!ranges || ranges.previous.from === compared?.previous.from) return undefined;
  return computeComparison(query, scope, ranges);
}

/** Every range of days for which `computeKpi` can state a value. */
function listStatedRanges(query: ChartQuery, scope: DateScope): Range[] {
  const { periods, timeline } = getTimeAxis(query, scope, aggregateFilteredDays(query, scope).rowCounts);
  const compared = getComparedRanges(query, scope);
  const yearRanges = query.options.addsPreviousYear ? getYearRanges(query, scope) : null;
  const curve =
    compared?.periodShift.unit === 'year'
      ? findCurvePeriods(scope, compared.current, timeline?.grains ?? [])
      : null;
  return [
    ...scope.filteredRanges,
    ...periods,
    ...(curve?.periods ?? []),
    ...[compared, yearRanges].flatMap((ranges) => (ranges ? [ranges.previous, ranges.current] : [])),
    ...(compared ? listTrailingRanges(narrowScope(query, scope), compared, MAX_SPARKLINE_LENGTH) : []),
  ];
}

/** Whether a KPI's history, sparkline or comparisons by `dateField` would reveal a single row. */
export function revealsRowByPeriod(query: ChartQuery, dateField: DateField): boolean {
  const scope = getDateScope(query, dateField);
  return scope !== null && isolatesRow(query, dateField, listStatedRanges(query, scope));
}

/** The data of a query without dimensions. */
export function computeKpi(query: ChartQuery, dateField: DateField | null): ChartData {
  const { table, selection, metric } = query;
  const createData = (total: number | null): ChartData => ({
    groups: [{ label: null, value: total, rowCount: countSelectedRows(selection) }],
    total,
  });
  const scope = dateField && getDateScope(query, dateField);
  if (!scope)
    return createData(computeTotal(aggregateRows(table, selection, groupAll(table.rowCount), metric)));

  const byDay = aggregateFilteredDays(query, scope);
  const axis = getTimeAxis(query, scope, byDay.rowCounts);
  const { groups: allGroups, total } = computeGroups(query, axis, byDay);
  const data = createData(total);
  const compared = getComparedRanges(query, scope);
  if (compared) data.comparison = computeComparison(query, scope, compared);
  const yearComparison = query.options.addsPreviousYear && computeYearComparison(query, scope, compared);
  if (yearComparison) data.yearComparison = yearComparison;

  const { timeline } = axis;
  if (!timeline) return data;
  const groups = allGroups.slice(0, axis.periods.length);
  const trend = computeTrend(query, scope, { axis, total });
  data.history = { timeline, trend, dateField: scope.field.name, groups };
  data.sparkline = (compared && computeComparedSparkline(query, scope, compared, timeline.grains)) ?? {
    grain: timeline.grain,
    range: timeline.range,
    isTrailing: false,
    dateField: scope.field.name,
    groups: clearMissingPeriods(query, scope, axis, groups),
  };
  return data;
}
