import type { ChartTarget } from '@core/metrics/targets';
import type { Comparison } from '@core/queries/results';

import { type Aggregate, aggregateRows, computeTotal } from '../aggregate';
import { readValues } from '../charts/axis';
import type { ChartQuery } from '../charts/chart-query';
import { groupAll } from '../dictionary';
import { containsRange, formatDayRange, parseDayRange, type Range } from '../ranges';
import { filterRows } from '../selection';
import type { DateColumn } from '../table';
import { type DateProfile, getDateProfile } from '../time/date-profile';
import { countExpectedDays, DAYS_PER_WEEK } from '../time/expected-days';
import { getWholePeriod } from '../time/periods';
import { describeTargets, findProratedGroups, hasRowsOutside } from './target-notes';

/** A chart query whose metric has a target. */
export type TargetQuery = ChartQuery & Required<Pick<ChartQuery, 'target'>>;

const LEVEL_NOTES = { missingFields: [], isUnavailable: false, isProrated: false, hasUncoveredRows: false };

export function narrowToDays(query: TargetQuery, column: DateColumn, range: Range): TargetQuery {
  const { from, to } = formatDayRange(range);
  const selection = filterRows(query.selection, column, {
    op: 'between',
    values: [from, to],
    isExcluded: false,
  });
  return { ...query, selection };
}

/**
 * Months before the data are no shortfall. A sum has until the end of `range` to reach its target, whereas June's
 * headcount stands against June's budget and not December's.
 */
function cutToComparedDays(
  { metric, calendar }: TargetQuery,
  range: Range,
  profile: DateProfile | null,
): Range {
  if (!profile || range.to < profile.extent.from || profile.lastDay < range.from) return range;
  const hasEndedEarly = !metric.isAdditive && profile.coverage.to < range.to;
  const from = Math.max(range.from, getWholePeriod(profile.extent.from, 'month', calendar).from);
  return { from, to: hasEndedEarly ? Math.max(from, Math.min(range.to, profile.lastDay)) : range.to };
}

/** The values that stand against a target. A sum of nothing but blanks has reached none of it. */
export function readActuals(aggregate: Aggregate, metric: ChartQuery['metric']): (number | null)[] {
  const values = readValues(aggregate, metric, true);
  return metric.isAdditive ? values.map((value) => value ?? 0) : values;
}

function computeTotals({ table, selection, metric, target }: TargetQuery) {
  const grouping = groupAll(table.rowCount);
  return {
    actual: readActuals(aggregateRows(table, selection, grouping, metric), metric)[0]!,
    value: computeTotal(aggregateRows(table, selection, grouping, target.metric)),
    isProrated: findProratedGroups({ table, selection, grouping }).size > 0,
  };
}

interface PacePlan {
  /** The complete days. */
  elapsed: Range;
  /** Set if the last month's target is due by its working days. `remainingShare` of them lie after `elapsed`. */
  runningMonth?: { days: Range; remainingShare: number };
}

/** How much of the unfinished `range` is due. Null before its first expected day is complete. */
export function planPace(query: TargetQuery, column: DateColumn, range: Range): PacePlan | null {
  const profile = getDateProfile(column, query.calendar);
  if (!profile) return null;
  const { cadence, coverage } = profile;
  const elapsed = { from: range.from, to: coverage.to };
  if (countExpectedDays(cadence, elapsed) === 0) return null;
  const elapsedRows = { ...narrowToDays(query, column, elapsed), grouping: groupAll(query.table.rowCount) };
  if (cadence.weekdayCount === DAYS_PER_WEEK || findProratedGroups(elapsedRows).size === 0)
    return { elapsed };

  // Nothing is sold at the weekend, so the running month's target is due by its working days.
  const month = getWholePeriod(elapsed.to, 'month', query.calendar);
  const days = { from: Math.max(month.from, range.from), to: Math.min(month.to, range.to) };
  const remainingDayCount = countExpectedDays(cadence, { from: elapsed.to + 1, to: days.to });
  return {
    elapsed,
    runningMonth: { days, remainingShare: remainingDayCount / Math.max(1, countExpectedDays(cadence, days)) },
  };
}

/** The metric and its target on the complete days of `range`. Undefined before the first expected one. */
function computePace(query: TargetQuery, column: DateColumn, range: Range) {
  const plan = planPace(query, column, range);
  if (!plan) return undefined;
  const { actual, value } = computeTotals(narrowToDays(query, column, plan.elapsed));
  if (actual === null || value === null) return undefined;
  if (!plan.runningMonth) return { actual, value };
  const { days: running, remainingShare } = plan.runningMonth;
  const computeTarget = (days: Range) => computeTotals(narrowToDays(query, column, days)).value ?? 0;
  return {
    actual,
    value: computeTarget({ ...range, to: running.to }) - remainingShare * computeTarget(running),
  };
}

/**
 * The metric against its target, on the filtered days that the target covers. A KPI without a date filter passes
 * the `latestPeriod` that it compares, and its target is then that period's.
 */
export function computeTotalTarget(query: TargetQuery, latestPeriod?: Comparison): ChartTarget {
  const { table, selection, metric, calendar, target } = query;
  const notes = describeTargets({ table, selection, grouping: groupAll(table.rowCount) });
  const total = { kind: target.kind, ...(notes ?? LEVEL_NOTES), isCut: false, isUnfinished: false };
  if (!notes && latestPeriod) {
    const { value: actual, ...range } = latestPeriod.current;
    return { ...total, ...computeTotals(query), actual, range, hasUncoveredRows: true };
  }
  const dates = table.extension?.dates;
  if (!dates || !notes?.range) return { ...total, ...computeTotals(query) };

  const { column, coveredDays } = dates;
  const profile = getDateProfile(column, calendar);
  const latestDays =
    latestPeriod &&
    table.columns.get(latestPeriod.dateField) === column &&
    parseDayRange(latestPeriod.current);
  const range =
    latestDays && containsRange(coveredDays, latestDays)
      ? latestDays
      : cutToComparedDays(query, parseDayRange(notes.range), profile);
  const hasUncoveredRows = hasRowsOutside(selection, column, [range]);
  const isCut = !containsRange([range], parseDayRange(notes.range));
  const isUnfinished = metric.isAdditive && range.to > (profile?.coverage.to ?? -Infinity);
  const pace = isUnfinished && target.kind !== 'level' && computePace(query, column, range);
  return {
    ...total,
    // Narrowing drops undated rows, which the total beside this target includes, so it is avoided if possible.
    ...computeTotals(hasUncoveredRows || isCut ? narrowToDays(query, column, range) : query),
    range: formatDayRange(range),
    hasUncoveredRows,
    isCut,
    isUnfinished,
    ...(pace && { pace }),
  };
}
