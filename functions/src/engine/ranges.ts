import { type DateRange, formatIsoDate, parseIsoDate } from '@core/time/calendar';

/** Numbers, epoch days or epoch seconds. Both ends are included, and an open end is infinite. */
export interface Range {
  from: number;
  to: number;
}

export const UNBOUNDED_RANGE: Range = { from: -Infinity, to: Infinity };
export const EMPTY_RANGE: Range = { from: Infinity, to: -Infinity };

/** Both arguments and the result are disjoint ranges in ascending order. */
export function intersectRanges(left: readonly Range[], right: readonly Range[]): Range[] {
  const overlaps: Range[] = [];
  for (let i = 0, j = 0; i < left.length && j < right.length;) {
    const from = Math.max(left[i]!.from, right[j]!.from);
    const to = Math.min(left[i]!.to, right[j]!.to);
    if (from <= to) overlaps.push({ from, to });
    if (left[i]!.to === to) i++;
    else j++;
  }
  return overlaps;
}

/** The values in any of `ranges`, as disjoint ranges in ascending order. */
export function uniteRanges(ranges: readonly Range[]): Range[] {
  const united: Range[] = [];
  for (const { from, to } of ranges.toSorted((left, right) => left.from - right.from)) {
    const last = united.at(-1);
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else united.push({ from, to });
  }
  return united;
}

/** The days, or seconds, outside `ranges`, which are disjoint and in ascending order. */
export function complementDayRanges(ranges: readonly Range[]): Range[] {
  const starts = [-Infinity, ...ranges.map(({ to }) => to + 1)];
  return starts
    .map((from, index) => ({ from, to: (ranges[index]?.from ?? Infinity) - 1 }))
    .filter(({ from, to }) => from <= to && from !== Infinity && to !== -Infinity);
}

/** From the start of the first to the end of the last of `ranges`, which must not be empty. */
export function getEnclosingRange(ranges: readonly Range[]): Range {
  return { from: ranges[0]!.from, to: ranges.at(-1)!.to };
}

export function areRangesEqual(left: readonly Range[], right: readonly Range[]): boolean {
  return (
    left.length === right.length &&
    left.every(({ from, to }, index) => from === right[index]!.from && to === right[index]!.to)
  );
}

/** Whether one of `ranges` holds all of `range`. */
export function containsRange(ranges: readonly Range[], range: Range): boolean {
  return ranges.some(({ from, to }) => from <= range.from && range.to <= to);
}

export function parseDayRange({ from, to }: DateRange): Range {
  return { from: parseIsoDate(from), to: parseIsoDate(to) };
}

export function formatDayRange({ from, to }: Range): DateRange {
  return { from: formatIsoDate(from), to: formatIsoDate(to) };
}
