import type { Field } from '@core/datasets/fields';
import type { Interval } from '@core/time/calendar';
import { SECONDS_PER_DAY } from '@core/time/date-time';

import type { Aggregate } from '../aggregate';
import { findCodeRange } from '../dictionary';
import { getOperandRanges, getOperandTimeRanges, hasTimeOperand, type Predicate } from '../predicates';
import {
  areRangesEqual,
  complementDayRanges,
  containsRange,
  formatDayRange,
  intersectRanges,
  type Range,
  UNBOUNDED_RANGE,
  uniteRanges,
} from '../ranges';
import { selectRows } from '../selection';
import { type DateColumn, getColumn } from '../table';
import { findDateExtent } from '../time/date-extent';
import { getDateProfile, narrowProfile } from '../time/date-profile';
import type { DayScope } from '../time/periods';
import { aggregateByValue, type ChartQuery, shareByFilters } from './chart-query';

export type DateField = Field & { type: 'date' };

/** What the data and the filters say about the days of one date field. */
export interface DateScope extends DayScope {
  field: DateField;
  column: DateColumn;
  /** The distance to the previous period, if `filteredRanges` is exactly a range that states it. */
  step?: Interval;
}

/** Parallel to `predicates`. Under the query's own dates a caller's `step` is ignored: it could reach any day. */
function listSteps(predicates: readonly Predicate[], field: DateField): (Interval | undefined)[] {
  const hasOwnDates = predicates.some((predicate) => predicate.isOwn && predicate.field.name === field.name);
  return predicates.map(
    ({ relative, window, step }) => relative ?? window ?? (hasOwnDates ? undefined : step),
  );
}

function getAdmittedTimes(predicate: Predicate): Range[] {
  const ranges = getOperandTimeRanges(predicate);
  return predicate.isExcluded ? complementDayRanges(ranges) : ranges;
}

/** The epoch seconds of `field` that all of `predicates` admit. */
export function intersectAdmittedTimes(predicates: readonly Predicate[], field: DateField): Range[] {
  return predicates
    .filter((predicate) => predicate.field.name === field.name)
    .map(getAdmittedTimes)
    .reduce(intersectRanges, [UNBOUNDED_RANGE]);
}

/** The days of `field` that `predicates` admit from midnight to midnight. */
export function listWholeDays(predicates: readonly Predicate[], field: DateField): Range[] {
  return intersectAdmittedTimes(predicates, field)
    .map(({ from, to }) => ({
      from: Math.ceil(from / SECONDS_PER_DAY),
      to: Math.floor((to + 1) / SECONDS_PER_DAY) - 1,
    }))
    .filter(({ from, to }) => from <= to);
}

/** The days of which `predicate` admits any part. */
export function getAdmittedDays(predicate: Predicate): Range[] {
  if (hasTimeOperand(predicate)) {
    const toDay = (second: number) => Math.floor(second / SECONDS_PER_DAY);
    return uniteRanges(
      getAdmittedTimes(predicate).map(({ from, to }) => ({ from: toDay(from), to: toDay(to) })),
    );
  }
  const ranges = getOperandRanges(predicate);
  return predicate.isExcluded ? complementDayRanges(ranges) : ranges;
}

/** The days of `field` that all of `predicates` admit. */
export function intersectAdmittedDays(predicates: readonly Predicate[], field: DateField): Range[] {
  return predicates
    .filter((predicate) => predicate.field.name === field.name)
    .map(getAdmittedDays)
    .reduce(intersectRanges, [UNBOUNDED_RANGE]);
}

function listDaysWithin(column: DateColumn, ranges: Range[]): Int32Array {
  return Int32Array.from(
    ranges.flatMap((range) => [...column.days.subarray(...findCodeRange(column, range))]),
  );
}

function createDateScope({ table, predicates, calendar }: ChartQuery, field: DateField): DateScope | null {
  const column = getColumn(table, field);
  const profile = getDateProfile(column, calendar);
  if (!profile) return null;

  const filteredRanges = intersectAdmittedDays(predicates, field);
  let chartedRanges = intersectRanges(filteredRanges, [profile.extent]);
  if (chartedRanges.length === 0) {
    // A filter that admits nothing but stray dates asks to see them.
    const strayExtent = findDateExtent(listDaysWithin(column, filteredRanges), calendar.today);
    chartedRanges = strayExtent ? intersectRanges(filteredRanges, [strayExtent]) : [];
  }

  const step = listSteps(predicates, field).find(
    (candidate, index) =>
      candidate &&
      predicates[index]!.field.name === field.name &&
      areRangesEqual(getOperandRanges(predicates[index]!), filteredRanges),
  );
  const hasTimeFilter = predicates.some(
    (predicate) => predicate.field.name === field.name && hasTimeOperand(predicate),
  );
  const wholeDayRanges = hasTimeFilter ? listWholeDays(predicates, field) : undefined;
  return { field, column, profile, calendar, filteredRanges, wholeDayRanges, chartedRanges, step };
}

/** Null if no row has a date. Shared by the queries of a call that have the same filters. */
export function getDateScope(query: ChartQuery, field: DateField): DateScope | null {
  const steps = listSteps(query.predicates, field);
  const inputs = [getColumn(query.table, field), steps.some(Boolean) && JSON.stringify(steps)];
  return shareByFilters(query, 'date-scope', inputs, () => createDateScope(query, field));
}

function withPredicates(query: ChartQuery, predicates: readonly Predicate[]): ChartQuery {
  return { ...query, predicates, selection: selectRows(query.table, predicates, query.selection.scans) };
}

function listOtherPredicates({ predicates }: ChartQuery, scope: DateScope): Predicate[] {
  return predicates.filter(({ field }) => field.name !== scope.field.name);
}

/** `scope` for a comparison: it expects only the weekdays on which the filtered rows come. */
export function narrowScope(query: ChartQuery, scope: DateScope): DateScope {
  const predicates = listOtherPredicates(query, scope);
  if (predicates.length === 0) return scope;
  const { table, selection } = query;
  const profile = shareByFilters(query, 'narrowed-profile', [scope.profile], () =>
    narrowProfile(scope.profile, {
      table,
      selection: selectRows(table, predicates, selection.scans),
      column: scope.column,
    }),
  );
  return profile === scope.profile ? scope : { ...scope, profile };
}

/** The same query with its filters on the date field replaced by one range. */
export function replaceDateFilters(query: ChartQuery, scope: DateScope, range: Range): ChartQuery {
  const { from, to } = formatDayRange(range);
  return withPredicates(query, [
    ...listOtherPredicates(query, scope),
    { field: scope.field, op: 'between', values: [from, to], isExcluded: false },
  ]);
}

/** The metric by day under all of the query's filters. */
export function aggregateFilteredDays(query: ChartQuery, { column }: DateScope): Aggregate {
  const { selection, metric, memo } = query;
  return memo.getOrCompute('filtered-days', [selection, metric, column], () =>
    aggregateByValue(query, column),
  );
}

/**
 * The metric by day, complete at least within `range`, whatever the date filters admit. Beyond them it covers all
 * days, so that a comparison, a sparkline and a trend share one scan.
 */
export function aggregateDays(query: ChartQuery, scope: DateScope, range: Range): Aggregate {
  if (containsRange(scope.filteredRanges, range)) return aggregateFilteredDays(query, scope);
  const { selection, metric, memo } = query;
  return memo.getOrCompute('all-days', [selection, metric, scope.column], () =>
    aggregateByValue(withPredicates(query, listOtherPredicates(query, scope)), scope.column),
  );
}
