import { addPeriods, type Calendar, type EpochDay, getMonthNumber } from '@core/time/calendar';
import { bisectLeft, bisectRight, pairs } from 'd3-array';

import { FIRST_VALUE_CODE, groupByValue } from '../dictionary';
import { createScanCache, getOrEncode } from '../memoize';
import { allocateInt32 } from '../pooled-arrays';
import type { Range } from '../ranges';
import { countRows } from '../scans';
import { selectAllRows, type Selection } from '../selection';
import type { DateColumn, Table } from '../table';
import { getOwnColumn, getOwnRows } from '../targets/extended-table';
import { type Cadence, CADENCE_SAMPLE_SIZE, detectCadence, narrowCadence } from './cadence';
import { findDateExtent } from './date-extent';
import { countExpectedDays, isExpectedDay } from './expected-days';
import { isLoadedPartially } from './unfinished-load';

/** The rhythm and reach of one date field, whatever the filters. */
export interface DateProfile {
  /** The first and last date, without strays. */
  extent: Range;
  /** The distinct dates within `extent`, ascending. */
  days: Int32Array;
  cadence: Cadence;
  /** The last date up to today, or the day before `extent` if all dates are later. */
  lastDay: EpochDay;
  /** The days whose rows have all arrived. It holds neither today's rows nor later ones. */
  coverage: Range;
  /** The profile of all rows, if `narrowProfile` has cut `cadence` to the weekdays of some. */
  unfiltered?: DateProfile;
}

/** A gap is usual if at least 5% of the gaps between dates are as long. */
const USUAL_GAP_QUANTILE = 0.95;
const MAX_HOLIDAY_LENGTH = 14;

/** The days of `column` that have rows. `rowCounts` is by code. */
export function listDatedDays(column: DateColumn, rowCounts: Int32Array): Int32Array {
  const days = allocateInt32(column.days.length);
  let dayCount = 0;
  for (let code = FIRST_VALUE_CODE; code < days.length; code++)
    if (rowCounts[code]! > 0) days[dayCount++] = column.days[code]!;
  return days.subarray(0, dayCount);
}

/**
 * The number of expected days in a row that ordinarily have no rows. Exports tend to hold whole months, so with
 * `completesMonth` (one day is missing from a month), any gap of under a week in `days` makes it at least 1.
 */
function getUsualGap(cadence: Cadence, days: readonly EpochDay[], completesMonth: boolean): number {
  const gaps = pairs(days, (earlier, later) =>
    countExpectedDays(cadence, { from: earlier + 1, to: later - 1 }),
  );
  const frequentGap = Int32Array.from(gaps).sort()[Math.ceil(USUAL_GAP_QUANTILE * gaps.length) - 1] ?? 0;
  const hasShortGap = gaps.some((gap) => gap > 0 && gap < cadence.weekdayCount);
  return completesMonth && hasShortGap ? Math.max(frequentGap, 1) : frequentGap;
}

/** The first expected day after (`direction` 1) or before (−1) the ascending `days` whose rows are missing. */
function findFirstMissingDay(cadence: Cadence, days: readonly EpochDay[], direction: 1 | -1): EpochDay {
  const nextIndex = direction === 1 ? cadence.getIndex(days.at(-1)! + 1) : cadence.getIndex(days[0]!) - 1;
  const getNextDay = (offset: number) => cadence.getDay(nextIndex + direction * offset);
  // A missing week or month is too much to take for a quiet spell.
  if (cadence.interval.unit !== 'day') return getNextDay(0);

  const isHoliday = (day: EpochDay) => {
    const anniversary = addPeriods(day, 'year', -direction);
    const position = bisectLeft(days, anniversary);
    const isWithinData = position > 0 && position < days.length;
    return isWithinData && days[position] !== anniversary && isExpectedDay(cadence, anniversary);
  };
  let holidayCount = 0;
  while (holidayCount < MAX_HOLIDAY_LENGTH && isHoliday(getNextDay(holidayCount))) holidayCount++;
  const sample = direction === 1 ? days.slice(-CADENCE_SAMPLE_SIZE) : days.slice(0, CADENCE_SAMPLE_SIZE);
  const completesMonth = getMonthNumber(getNextDay(0)) !== getMonthNumber(getNextDay(1));
  return getNextDay(Math.max(holidayCount, getUsualGap(cadence, sample, completesMonth)));
}

/** `datedDays` are distinct and ascending. Null if there are none. */
function createDateProfile(datedDays: Int32Array, today: EpochDay, loadDay: EpochDay): DateProfile | null {
  const extent = findDateExtent(datedDays, today);
  if (!extent) return null;
  const days = datedDays.subarray(bisectLeft(datedDays, extent.from), bisectRight(datedDays, extent.to));
  const pastDays = [...days.subarray(0, bisectRight(days, today))];
  // Plans and due dates may follow another rhythm than the rows so far.
  const cadence = detectCadence(pastDays.length > 2 ? pastDays : [...days]);
  const lastDay = pastDays.at(-1);
  if (lastDay === undefined) {
    return { extent, days, cadence, lastDay: extent.from - 1, coverage: { from: today, to: today - 1 } };
  }

  // A day without rows is known to be empty only if a load came after it.
  const firstUnknownDay = Math.min(today, Math.max(loadDay, lastDay + 1));
  // A working week has ended by Saturday, whereas a month with one row on its 1st is still running.
  const nextExpectedDay =
    cadence.interval.unit === 'day' ? cadence.getDay(cadence.getIndex(firstUnknownDay)) : today;
  const firstOpenDay = Math.min(nextExpectedDay, days[bisectLeft(days, today)] ?? Infinity);
  const coverage = {
    from: findFirstMissingDay(cadence, pastDays, -1) + 1,
    to: Math.min(findFirstMissingDay(cadence, pastDays, 1), firstOpenDay) - 1,
  };
  return { extent, days, cadence, lastDay, coverage };
}

/**
 * Reads only the rows of `column`, so a column that row rules have narrowed has the profile of those rows. If the
 * latest load left a period unfinished, the profile stays that of `loadDay`.
 */
export function getDateProfile(
  column: DateColumn,
  { today, loadDay = today }: Pick<Calendar, 'today' | 'loadDay'>,
): DateProfile | null {
  const ownColumn = getOwnColumn(column);
  return getOrEncode(`date-profile:${today}:${Math.min(loadDay, today)}`, [ownColumn], () => {
    const rowCounts = countRows(
      selectAllRows(ownColumn.codes.length, createScanCache()),
      groupByValue(ownColumn),
    );
    // A copy, because the profile outlives the call.
    const days = listDatedDays(ownColumn, rowCounts).slice();
    const profile = createDateProfile(days, today, loadDay);
    const isCut =
      profile && loadDay < today && isLoadedPartially(profile, { column: ownColumn, rowCounts }, loadDay);
    return { profile: isCut ? createDateProfile(days, loadDay, loadDay) : profile };
  }).profile;
}

/**
 * `profile`, expecting only the weekdays on which `selection` has rows, so that a group that sells on Fridays compares
 * equal numbers of Fridays. No date range may have narrowed `selection`.
 */
export function narrowProfile(
  profile: DateProfile,
  { table, selection, column }: { table: Table; selection: Selection; column: DateColumn },
): DateProfile {
  if (profile.cadence.interval.unit !== 'day') return profile;
  // The metric by day counts the same rows, and shares this scan.
  const { grouping } = getOwnRows({ table, selection, grouping: groupByValue(column) });
  const days = listDatedDays(column, countRows(selection, grouping));
  const cadence = narrowCadence(profile.cadence, days.subarray(0, bisectRight(days, profile.lastDay)));
  return cadence === profile.cadence ? profile : { ...profile, cadence, unfiltered: profile };
}

/** Whether all rows of `range` have arrived. A range wholly before or after the data never has. */
export function isCovered({ coverage, extent, lastDay }: DateProfile, { from, to }: Range): boolean {
  return coverage.from <= from && to <= coverage.to && extent.from <= to && from <= lastDay;
}
