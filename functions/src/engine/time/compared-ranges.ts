import type { ComparisonBase } from '@core/queries/comparisons';
import { type Grain, inferShift, type Interval } from '@core/time/calendar';

import { getEnclosingRange, parseDayRange, type Range } from '../ranges';
import {
  type AlignedRanges,
  alignGivenRanges,
  alignWithEarlier,
  cutToData,
  type DateContext,
  isComparable,
  isWholeMonths,
} from './align-ranges';
import { isCovered } from './date-profile';
import { countExpectedDays, DAYS_PER_WEEK, getLatestExpectedDay } from './expected-days';
import { divideGivenRanges } from './given-ranges';
import { isInMonths, shiftBoundary, YEAR_SHIFT } from './period-shift';
import { getWholePeriod, type Period } from './periods';

export interface ComparisonScope extends DateContext {
  /** The days that the date filters admit. Either end may be infinite. */
  filtered: Range;
  /** The distance from `filtered` to the period before it, if a filter states it. */
  step?: Interval;
  base: ComparisonBase;
}

export interface ComparedRanges extends AlignedRanges {
  /** Whether `current` is less than the period that it stands for. */
  isPartial: boolean;
  /** The distance from that period to the one before it. */
  periodShift: Interval;
}

const MONTH_SHIFT: Interval = { unit: 'month', count: 1 };
/** A period without data spoils two comparisons, so the latest one that is left may lie this far back. */
const MAX_SKIPPED_PERIOD_COUNT = 3;
const WEEKDAY_YEAR_SHIFT: Interval = { unit: 'week', count: 52 };

/** Rows that stand for a whole month have no weekday to match. */
function matchesWeekdays({ base, profile }: ComparisonScope): boolean {
  return base === 'previous-year-weekdays' && !isInMonths(profile.cadence.interval);
}

function alignWithBase(scope: ComparisonScope, period: Range, periodShift: Interval): AlignedRanges | null {
  const { base } = scope;
  if (typeof base === 'object')
    return alignGivenRanges(scope, { current: period, previous: parseDayRange(base) });
  if (matchesWeekdays(scope)) {
    // A whole year overlaps its base by a day or two, which keeps every weekday in step.
    return alignWithEarlier(
      scope,
      period,
      WEEKDAY_YEAR_SHIFT,
      shiftBoundary(period.to + 1, WEEKDAY_YEAR_SHIFT),
    );
  }
  return alignWithEarlier(scope, period, base === 'previous-period' ? periodShift : YEAR_SHIFT);
}

function alignPeriod(scope: ComparisonScope, period: Range, periodShift: Interval): ComparedRanges | null {
  const ranges = alignWithBase(scope, period, periodShift);
  return ranges && { isPartial: ranges.current.to < period.to, periodShift, ...ranges };
}

/** For a filter with a start. The data may not cover the previous range. */
function alignFilteredRange(scope: ComparisonScope): ComparedRanges | null {
  const { filtered, step, calendar } = scope;
  const period = filtered.to === Infinity ? cutToData(scope, filtered) : filtered;
  return alignPeriod(scope, period, step ?? inferShift(period, calendar));
}

/** The latest complete months or units of the cadence, then the unfinished one for data that is too young. */
function listLatestRanges(scope: ComparisonScope): (ComparedRanges | null)[] {
  const { profile, calendar, filtered } = scope;
  const { cadence } = profile;
  const shift = cadence.interval.unit === 'day' ? MONTH_SHIFT : cadence.interval;
  const getPeriodUntil = (day: number) =>
    getWholePeriod(getLatestExpectedDay(cadence, day), shift.unit, calendar);
  const latest = getPeriodUntil(Math.min(profile.lastDay, filtered.to));
  const listCompleteRanges = (lastDay: number) => {
    const periods = [getPeriodUntil(lastDay)];
    while (periods.length <= MAX_SKIPPED_PERIOD_COUNT) periods.push(getPeriodUntil(periods.at(-1)!.from - 1));
    return periods.map((period) => alignPeriod(scope, period, shift));
  };
  if (isCovered(profile, latest) && latest.to <= filtered.to) return listCompleteRanges(latest.to);
  const unfinished = alignPeriod(scope, { ...latest, to: Math.min(latest.to, filtered.to) }, shift);
  return [...listCompleteRanges(latest.from - 1), unfinished && { ...unfinished, isPartial: true }];
}

/** The filtered range, or else the latest complete period, and its base. Null unless the data covers both. */
export function findComparedRanges(scope: ComparisonScope): ComparedRanges | null {
  const candidates =
    scope.filtered.from === -Infinity ? listLatestRanges(scope) : [alignFilteredRange(scope)];
  const hasData = (ranges: ComparedRanges | null) =>
    ranges !== null && isComparable(scope, ranges.current) && isComparable(scope, ranges.previous);
  return candidates.find(hasData) ?? null;
}

/** Up to `maxCount` ranges like `current`, one per period and in date order, of which it is the last. */
export function listTrailingRanges(
  context: DateContext,
  { current, periodShift }: ComparedRanges,
  maxCount: number,
): Range[] {
  const ranges = [current];
  for (let age = 1; age < maxCount; age++) {
    const shift = { unit: periodShift.unit, count: age * periodShift.count };
    const aligned = alignWithEarlier(context, current, shift, ranges[0]!.from);
    if (!aligned || !isCovered(context.profile, aligned.previous)) break;
    // February has no first 30 days.
    if (aligned.current.to === current.to && isComparable(context, aligned.previous))
      ranges.unshift(aligned.previous);
  }
  return ranges;
}

interface Counterparts {
  /** For each period, the days that it stands against. Disjoint and ascending, but not checked against the data. */
  ranges: (Range | null)[];
  /** The counterpart of the whole filtered range, which `ranges` divide among all pages. Null without a start. */
  span: Range | null;
}

function dropEmptyRange(range: Range): Range | null {
  return range.from <= range.to ? range : null;
}

function divideFilteredRange(scope: ComparisonScope, periods: readonly Period[], grain: Grain) {
  const aligned = alignFilteredRange(scope);
  if (!aligned) return null;
  if (typeof scope.base === 'object') {
    return { ranges: divideGivenRanges(scope, aligned, periods, grain), span: aligned.previous };
  }
  const { cadence } = scope.profile;
  const { current, previous } = aligned;
  const shift = scope.base === 'previous-period' ? aligned.periodShift : YEAR_SHIFT;
  const isByDate =
    !matchesWeekdays(scope) &&
    isInMonths(shift) &&
    (isInMonths({ unit: grain }) ||
      (grain === 'day' && cadence.weekdayCount === DAYS_PER_WEEK && isWholeMonths(current)));
  const indexOffset = cadence.getIndex(current.from) - cadence.getIndex(previous.from);
  const mapBoundary = (day: number) => {
    const index = cadence.getIndex(day);
    if (index <= cadence.getIndex(current.from)) return previous.from;
    if (index >= cadence.getIndex(current.to + 1)) return previous.to + 1;
    const boundary = isByDate
      ? shiftBoundary(day, shift)
      : getWholePeriod(cadence.getDay(index - indexOffset), cadence.interval.unit, scope.calendar).from;
    // A fifth Monday has no base, rather than the empty days after the fourth.
    return countExpectedDays(cadence, { from: boundary, to: previous.to }) > 0 ? boundary : previous.to + 1;
  };
  const ranges = periods.map(({ from, to }) =>
    dropEmptyRange({ from: mapBoundary(from), to: mapBoundary(to + 1) - 1 }),
  );
  return { ranges, span: previous };
}

/** Without a date filter, days stand against the weeks before the page, and longer periods against last year. */
function chooseUnfilteredShift(scope: ComparisonScope, page: Range, grain: Grain): Interval | null {
  if (typeof scope.base === 'object') return null;
  if (scope.base === 'previous-period' && grain === 'year') return null;
  if (scope.base === 'previous-period' && grain === 'day') {
    const dayCount = Math.min(page.to, scope.profile.lastDay) - page.from + 1;
    return { unit: 'week', count: Math.ceil(dayCount / DAYS_PER_WEEK) };
  }
  const keepsWeekdays =
    matchesWeekdays(scope) ||
    grain === 'week' ||
    (grain === 'day' && scope.profile.cadence.weekdayCount < DAYS_PER_WEEK);
  return keepsWeekdays ? WEEKDAY_YEAR_SHIFT : YEAR_SHIFT;
}

/** The base of each of a chart's `periods`. Under a date filter they add up to the base of its comparison. */
export function findCounterparts(
  scope: ComparisonScope,
  periods: readonly Period[],
  grain: Grain,
): Counterparts | null {
  if (scope.filtered.from !== -Infinity) return divideFilteredRange(scope, periods, grain);
  const shift = chooseUnfilteredShift(scope, getEnclosingRange(periods), grain);
  if (!shift) return null;
  const ranges = periods.map(({ from, to, isComplete }) =>
    isComplete
      ? dropEmptyRange({ from: shiftBoundary(from, shift), to: shiftBoundary(to + 1, shift) - 1 })
      : (alignWithEarlier(scope, { from, to }, shift)?.previous ?? null),
  );
  return { ranges, span: null };
}
