// A period is a date range that applies to each dataset's main date, whatever that field is called.
import {
  addPeriods,
  type Calendar,
  type EpochDay,
  FIRST_DAY,
  formatIsoDate,
  inferShift,
  type Interval,
  intervalSchema,
  isMonthStart,
  LAST_DAY,
  parseIsoDate,
} from '../time/calendar';
import { type RelativeRange, resolveRelativeRange } from '../time/relative-range';
import { areBoundsEqual, type DateBounds, listDateRangeFilters, resolveDateBounds } from './date-filters';
import type { Filter } from './filters';

/** Stands for the main date in a caller's filter. */
export const PERIOD_FIELD = { name: '@period', type: 'date' } as const;

export type StepDirection = -1 | 1;

export function isPeriodFilter({ field, type = 'date', op, exclude }: Filter): boolean {
  return field === PERIOD_FIELD.name && type === 'date' && op === 'between' && !exclude;
}

/** A period, or a date range that names one of `mainDateNames`, as those of release 1 do. */
export function isMainDateRange(filter: Filter, mainDateNames: readonly string[]): boolean {
  return (
    isPeriodFilter(filter) || mainDateNames.some((name) => listDateRangeFilters([filter], name).length > 0)
  );
}

export function createPeriodFilter(range: RelativeRange | DateBounds): Filter {
  const base = { field: PERIOD_FIELD.name, type: 'date', op: 'between' } as const;
  return 'unit' in range
    ? { ...base, values: [], relative: range }
    : { ...base, values: [range.from, range.to] };
}

/** The end of a month stays the end of a month. */
function shiftRangeEnd(day: EpochDay, { unit, count }: Interval): EpochDay {
  return isMonthStart(day + 1) ? addPeriods(day + 1, unit, count) - 1 : addPeriods(day, unit, count);
}

/** The relative range of the length `step` that stands for `bounds` today. */
function findRelativeRange(
  bounds: DateBounds,
  step: Interval,
  calendar: Calendar,
): RelativeRange | undefined {
  const ends: RelativeRange['end'][] =
    step.unit === 'day' ? ['previous-period', 'today'] : ['previous-period', 'current-period', 'today'];
  return ends
    .map((end) => ({ ...step, end }))
    .find((range) => areBoundsEqual(resolveRelativeRange(range, calendar), bounds));
}

/**
 * The period before or after `period`. It is relative where it can be, so that a step back and forth returns to
 * "Last month". Null if `period` has an open end, and for a step from the present into the future.
 */
export function stepPeriod(period: Filter, direction: StepDirection, calendar: Calendar): Filter | null {
  const bounds = resolveDateBounds(period, calendar);
  if (bounds.from === null || bounds.to === null) return null;
  const days = { from: parseIsoDate(bounds.from), to: parseIsoDate(bounds.to) };
  const { unit, count } = period.relative ?? period.step ?? inferShift(days, calendar);
  const from = addPeriods(days.from, unit, direction * count);
  const to = shiftRangeEnd(days.to, { unit, count: direction * count });
  const leavesPresent = days.from <= calendar.today && from > calendar.today;
  if (leavesPresent || from < FIRST_DAY || to > LAST_DAY) return null;

  const nextBounds = { from: formatIsoDate(from), to: formatIsoDate(to) };
  const { data: step } = intervalSchema.safeParse({ unit, count });
  if (!step) return createPeriodFilter(nextBounds);
  const relative = findRelativeRange(nextBounds, step, calendar);
  return relative ? createPeriodFilter(relative) : { ...createPeriodFilter(nextBounds), step };
}
