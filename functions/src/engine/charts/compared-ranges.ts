// Which days a comparison sets against which. None of it depends on the measure.
import { addPeriods, type DateRange, getPeriodEnd, getPeriodStart } from '@core/time/calendar';
import type { Comparison } from '@core/queries/results';
import { max, pairs } from 'd3-array';

import { findCodeRange, groupCodesByRange } from '../dictionary';
import { getObjectId } from '../memoize';
import { getOperandRanges, type Predicate } from '../predicates';
import { formatDayRange, getEnclosingRange, intersectRanges, type Range } from '../ranges';
import { shareScan } from '../selection';
import type { Grouping } from '../table';
import type { Axis } from './axis';
import type { ChartQuery } from './chart-query';
import { type DateScope, getAdmittedDays } from './date-scope';
import { alignShift, inferShift, type Shift, shiftPeriod, shiftRange, YEAR_SHIFT } from './period-shift';
import type { TimeAxis } from './time-axis';

export interface ComparedRange {
  dates: DateRange;
  /** Whether the date filters admit all of its days. */
  isSelected: boolean;
  /** Merges the codes of its days into group 0. */
  days: Grouping;
}

interface ComparedRanges extends Pick<Comparison, 'basis' | 'partial'> {
  current: ComparedRange;
  previous: ComparedRange;
}

interface PreviousPeriods extends Pick<Axis, 'groups' | 'runningGroups'> {
  /** For each period of the axis, whether it has a counterpart. */
  isCompared: boolean[];
  /** From the first counterpart to the last. */
  dates: DateRange;
  /** The days that the counterparts' values depend on. */
  input: ComparedRange;
  /** The counterpart of all charted days. */
  span: ComparedRange;
}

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

function describeRange({ column, filteredRanges }: DateScope, range: Range): ComparedRange {
  return {
    dates: formatDayRange(range),
    isSelected: filteredRanges.some(({ from, to }) => from <= range.from && range.to <= to),
    days: groupCodesByRange(column, [range]),
  };
}

function findComparedRanges(query: ChartQuery, scope: DateScope): ComparedRanges | null {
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
  return {
    basis,
    current: describeRange(scope, current),
    previous: describeRange(scope, previous),
    partial: startsBeforeData || (periodEnd !== Infinity && periodEnd > charted.to),
  };
}

function findPreviousPeriods(query: ChartQuery, scope: DateScope, axis: TimeAxis): PreviousPeriods | null {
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

  const covered = getEnclosingRange(coveredRanges);
  const runningRanges = ranges.map((range) =>
    range && range === coveredRanges[0] ? { ...range, from: span.from } : range,
  );
  return {
    groups: groupCodesByRange(scope.column, ranges),
    runningGroups: groupCodesByRange(scope.column, runningRanges),
    isCompared: ranges.map((range) => range !== null),
    dates: formatDayRange(covered),
    input: describeRange(scope, query.options.transform ? { ...covered, from: span.from } : covered),
    span: describeRange(scope, span),
  };
}

/** The filtered range, or else the latest month with data, and the one before. Null if no earlier data compares. */
export function getComparedRanges(query: ChartQuery, scope: DateScope): ComparedRanges | null {
  const key = `compared-ranges:${getObjectId(scope)}:${query.options.comparison}`;
  return shareScan(query.selection, key, () => ({ ranges: findComparedRanges(query, scope) })).ranges;
}

/** The earlier counterpart of each period of `axis`. Null if the data covers none of them. */
export function getPreviousPeriods(
  query: ChartQuery,
  scope: DateScope,
  axis: TimeAxis,
): PreviousPeriods | null {
  const { comparison, transform } = query.options;
  const key = `previous-periods:${getObjectId(axis)}:${comparison}:${transform}`;
  return shareScan(query.selection, key, () => ({ periods: findPreviousPeriods(query, scope, axis) }))
    .periods;
}
