import { least } from 'd3-array';

import { getFieldKey } from '../datasets/fields';
import type { Calendar, IsoDate } from '../time/calendar';
import { resolveRelativeRange } from '../time/relative-range';
import type { Filter } from './filters';

/** Both ends are included, and null is an open end. `from` is after `to` if the range holds no day. */
export interface DateBounds {
  from: IsoDate | null;
  to: IsoDate | null;
}

export function isDateRangeFilter({ type, op, exclude }: Filter): boolean {
  return type === 'date' && op === 'between' && !exclude;
}

export function listDateRangeFilters<Item extends Filter>(
  filters: readonly Item[],
  fieldName: string,
): Item[] {
  const fieldKey = getFieldKey(fieldName);
  return filters.filter((filter) => isDateRangeFilter(filter) && getFieldKey(filter.field) === fieldKey);
}

/** The bounds in `values`, which a relative filter has only once the server has applied it. */
export function readDateBounds({ values: [from, to] }: Filter): DateBounds {
  return { from: typeof from === 'string' ? from : null, to: typeof to === 'string' ? to : null };
}

export function resolveDateBounds(filter: Filter, calendar: Calendar): DateBounds {
  return filter.relative ? resolveRelativeRange(filter.relative, calendar) : readDateBounds(filter);
}

/** A bound may have a time of day. As an end, a plain date comes after every time of that day. */
function toComparableEnd(to: IsoDate): string {
  return to.includes(' ') ? to : `${to} 24`;
}

export function intersectDateBounds(ranges: readonly DateBounds[]): DateBounds {
  const starts = ranges.flatMap(({ from }) => from ?? []).sort();
  const ends = ranges.flatMap(({ to }) => to ?? []);
  return { from: starts.at(-1) ?? null, to: least(ends, toComparableEnd) ?? null };
}

export function areBoundsEqual(left: DateBounds, right: DateBounds): boolean {
  return left.from === right.from && left.to === right.to;
}

export function hasNoDays({ from, to }: DateBounds): boolean {
  return from !== null && to !== null && from > toComparableEnd(to);
}

/** A global date range that cuts days off the ranges chosen in a dashboard. */
interface DateOverlap {
  globalFilter: Filter;
  /** The days that pass all ranges on the field. */
  bounds: DateBounds;
}

export function listDateOverlaps(filters: readonly Filter[], calendar: Calendar): DateOverlap[] {
  const isGlobal = ({ scope = 'global' }: Filter) => scope === 'global';
  const dashboardFilters = filters.filter((filter) => !isGlobal(filter));
  return filters
    .filter((filter) => isGlobal(filter) && isDateRangeFilter(filter))
    .flatMap((globalFilter) => {
      const chosenFilters = listDateRangeFilters(dashboardFilters, globalFilter.field);
      const chosen = intersectDateBounds(chosenFilters.map((filter) => resolveDateBounds(filter, calendar)));
      if (chosenFilters.length === 0 || hasNoDays(chosen)) return [];
      const bounds = intersectDateBounds([chosen, resolveDateBounds(globalFilter, calendar)]);
      return areBoundsEqual(bounds, chosen) ? [] : [{ globalFilter, bounds }];
    });
}
