// These take and return a view's filters of all scopes, in the order global, dashboard, drill.
import {
  areBoundsEqual,
  type DateBounds,
  hasNoDays,
  intersectDateBounds,
  readDateBounds,
  resolveDateBounds,
} from '@core/queries/date-filters';
import type { Filter } from '@core/queries/filters';
import {
  createPeriodFilter,
  isMainDateRange,
  isPeriodFilter,
  type StepDirection,
  stepPeriod,
} from '@core/queries/period-filters';
import type { ResultHeader } from '@core/queries/results';
import type { Calendar } from '@core/time/calendar';
import { isIsoDateTime } from '@core/time/date-time';

import { getFilterScope, isGlobalFilter } from '@/utils/filter-scope';

/** The days that all periods among `filters` admit. Null if there is no period. */
export function getReportingPeriod(filters: readonly Filter[], calendar: Calendar): DateBounds | null {
  const periods = filters.filter(isPeriodFilter);
  return periods.length > 0
    ? intersectDateBounds(periods.map((period) => resolveDateBounds(period, calendar)))
    : null;
}

/** The dashboard's own period or, without one, the portal's. */
export function findChosenPeriod(filters: readonly Filter[]): Filter | undefined {
  return filters.findLast((filter) => isPeriodFilter(filter) && filter.scope !== 'drill');
}

/** Puts `period` in the place of the chosen one, and of all other dashboard and drill ranges on a main date. */
export function replacePeriod(
  filters: readonly Filter[],
  period: Filter | undefined,
  mainDateNames: readonly string[] = [],
): Filter[] {
  const chosen = findChosenPeriod(filters);
  const kept = filters.filter(
    (filter) => filter !== chosen && (isGlobalFilter(filter) || !isMainDateRange(filter, mainDateNames)),
  );
  return period ? [{ ...period, scope: chosen ? getFilterScope(chosen) : 'local' }, ...kept] : kept;
}

/**
 * Moves the innermost period by one step. A step onto the days of `defaultPeriod` returns to it.
 * Null if there is no such step, or it would leave the outer periods.
 */
export function stepReportingPeriod(
  filters: readonly Filter[],
  direction: StepDirection,
  calendar: Calendar,
  defaultPeriod?: Filter,
): Filter[] | null {
  const current = filters.findLast(isPeriodFilter);
  const next = current && stepPeriod(current, direction, calendar);
  if (!current || !next) return null;
  const isDefault =
    defaultPeriod &&
    areBoundsEqual(resolveDateBounds(next, calendar), resolveDateBounds(defaultPeriod, calendar));
  const stepped = filters.map((filter) =>
    filter === current ? { ...(isDefault ? defaultPeriod : next), scope: getFilterScope(current) } : filter,
  );
  return hasNoDays(getReportingPeriod(stepped, calendar)!) ? null : stepped;
}

/** A drill into whole days of the main date becomes a period, so that it reaches every dataset. */
export function generalizeDrill(filter: Filter, { periodField }: Pick<ResultHeader, 'periodField'>): Filter {
  if (!periodField || !isMainDateRange(filter, [periodField]) || filter.values.some(isIsoDateTime))
    return filter;
  return { ...createPeriodFilter(readDateBounds(filter)), scope: 'drill' };
}
