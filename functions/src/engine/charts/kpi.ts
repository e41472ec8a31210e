import type { Comparison, Group, Sparkline } from '@core/queries/results';
import { formatIsoDate, type Grain } from '@core/time/calendar';

import { aggregateRows, computeTotal } from '../aggregate';
import { groupAll, groupCodesByRange } from '../dictionary';
import { memoizeOn } from '../memoize';
import { containsRange, formatDayRange, getEnclosingRange, type Range } from '../ranges';
import { countSelectedRows } from '../scans';
import { type ComparedRanges, listTrailingRanges } from '../time/compared-ranges';
import { lacksRows } from '../time/outages';
import { getWholePeriod } from '../time/periods';
import { readValues } from './axis';
import { type ChartData, computeGroups } from './chart';
import { aggregateByValue, type ChartQuery } from './chart-query';
import { computeComparison, getComparedRanges } from './comparison';
import {
  aggregateDays,
  type DateField,
  type DateScope,
  getDateScope,
  intersectAdmittedDays,
  narrowScope,
} from './date-scope';
import { isolatesRow } from './isolated-rows';
import { getTimeAxis } from './time-axis';
import { computeTrend } from './trend';

/** Thirteen months reach back to the same month of last year. */
const MAX_SPARKLINE_LENGTH = 13;
const MIN_SPARKLINE_LENGTH = 2;
/** Fewer points show no more than the change beside them. */
const MIN_CURVE_LENGTH = 4;

/** The compared period as the last of several like it. Null if too few of those may be shown. */
function computeTrailingSparkline(
  query: ChartQuery,
  scope: DateScope,
  compared: ComparedRanges,
): Sparkline | null {
  // A reader could lift their own date range, but neither an exclusion nor the dates that the author fixed.
  const fixedPredicates = query.predicates.filter(({ isOwn, isExcluded }) => isOwn ?? isExcluded);
  const visibleDays = intersectAdmittedDays(fixedPredicates, scope.field);
  const trailingRanges = memoizeOn(compared, 'trailing', () =>
    listTrailingRanges(narrowScope(query, scope), compared, MAX_SPARKLINE_LENGTH),
  );
  const ranges = trailingRanges.filter((range) => containsRange(visibleDays, range));
  if (ranges.length < MIN_SPARKLINE_LENGTH) return null;

  const span = getEnclosingRange(ranges);
  const byRange = aggregateDays(query, scope, span).merge(groupCodesByRange(scope.column, ranges));
  const values = readValues(byRange, query.metric, true);
  const groups = ranges.map(({ from }, index): Group => ({
    label: formatIsoDate(from),
    value: values[index]!,
    rowCount: byRange.rowCounts[index]!,
  }));
  const grain = compared.periodShift.unit;
  return { dateField: scope.field.name, grain, range: formatDayRange(span), groups, isTrailing: true };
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
  const { periods, timeline } = getTimeAxis(query, scope, aggregateByValue(query, scope.column).rowCounts);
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

  const byDay = aggregateByValue(query, scope.column);
  const axis = getTimeAxis(query, scope, byDay.rowCounts);
  const { groups: allGroups, total } = computeGroups(query, axis, byDay);
  const data = createData(total);
  const compared = getComparedRanges(query, scope);
  if (compared) data.comparison = computeComparison(query, scope, compared);
  const yearComparison = query.options.addsPreviousYear && computeYearComparison(query, scope, compared);
  if (yearComparison) data.yearComparison = yearComparison;

  const { timeline } = axis;
  if (!timeline) return data;
  const periods = { dateField: scope.field.name, groups: allGroups.slice(0, axis.periods.length) };
  data.history = { timeline, trend: computeTrend(query, scope, { axis, total }), ...periods };
  data.sparkline = (compared && computeComparedSparkline(query, scope, compared, timeline.grains)) ?? {
    grain: timeline.grain,
    range: timeline.range,
    isTrailing: false,
    dateField: periods.dateField,
    groups: periods.groups.map((group, index) =>
      lacksRows(scope, axis.periods[index]!) ? { ...group, value: null } : group,
    ),
  };
  return data;
}
