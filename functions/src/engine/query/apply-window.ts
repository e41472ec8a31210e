import { isDeepStrictEqual } from 'node:util';

import { findField } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import type { Filter } from '@core/queries/filters';
import type { Query } from '@core/queries/query';
import {
  addPeriods,
  type Calendar,
  FIRST_DAY,
  getPeriodEnd,
  getPeriodStart,
  type Interval,
} from '@core/time/calendar';
import { hasQuery } from '@core/widgets/widgets';

import { intersectAdmittedDays } from '../charts/date-scope';
import type { FilterSource } from '../metric-filters/bound-metric';
import { hasTimeOperand, type Predicate } from '../predicates';
import { formatDayRange, type Range } from '../ranges';
import { hasType } from '../table';
import type { QueryScope } from './plan';

/** Under a period that is still running, such as this year, the last of the window's periods is today's. */
function resolveWindow({ unit, count }: Interval, period: Range, calendar: Calendar): Range {
  const { today } = calendar;
  const periodEnd = period.to === Infinity ? Math.max(period.from, today) : period.to;
  const lastDay = period.from <= today ? Math.min(periodEnd, today) : periodEnd;
  return {
    from: Math.max(FIRST_DAY, addPeriods(getPeriodStart(lastDay, unit, calendar), unit, 1 - count)),
    to: Math.min(periodEnd, getPeriodEnd(lastDay, unit, calendar)),
  };
}

/** An own filter such as "Year to date" on the field of the caller's period, and the window that it stands for. */
function findToDateFilter(
  ownFilters: readonly Filter[],
  predicates: readonly Predicate[],
): { filter: Filter; window: Interval } | undefined {
  const period = predicates.find(({ isPeriod }) => isPeriod);
  if (!period) return undefined;
  const filter = ownFilters.find(
    ({ field, relative, exclude }) =>
      relative?.end === 'today' &&
      relative.count === 1 &&
      relative.unit !== 'day' &&
      !exclude &&
      findField([period.field], field),
  );
  return filter?.relative && { filter, window: { unit: filter.relative.unit, count: 1 } };
}

/** Whether some widget already shows the caller every row that passes `filters`. */
async function canSeeRows(filters: readonly Filter[], source: FilterSource): Promise<boolean> {
  if (source.canBuild) return true;
  const isAmongFilters = (filter: Filter) => filters.some((other) => isDeepStrictEqual(filter, other));
  return (await source.readWidgets()).some(
    (widget) => hasQuery(widget) && widget.localFilters.every(isAmongFilters),
  );
}

/**
 * `query` with a window in place of its own filter such as "Year to date", so that it follows the period into
 * earlier years. The filter stays if it is what withholds those dates from the caller, and the period only ends it.
 */
export async function liftToDateFilter<OwnQuery extends Pick<Query, 'filters' | 'window'>>(
  query: OwnQuery,
  predicates: readonly Predicate[],
  source: FilterSource,
): Promise<OwnQuery> {
  const toDate = query.window ? undefined : findToDateFilter(query.filters, predicates);
  if (!toDate) return query;
  const filters = query.filters.filter((filter) => filter !== toDate.filter);
  return (await canSeeRows(filters, source)) ? { ...query, filters, window: toDate.window } : query;
}

/**
 * The caller's `predicates` with the window of `query` in place of the reporting period, which is what their ranges
 * on the main date have in common. Without one, the window ends today.
 */
export function applyWindow(
  predicates: readonly Predicate[],
  query: Pick<Query, 'filters' | 'window'>,
  { mainDate, calendar }: Pick<QueryScope, 'mainDate' | 'calendar'>,
): readonly Predicate[] {
  const window = query.window ?? findToDateFilter(query.filters, predicates)?.window;
  if (!window) return predicates;
  if (!mainDate || !hasType(mainDate, 'date')) throw new DomainError('windowNeedsDate');
  const periodPredicates = predicates.filter(
    (predicate) =>
      predicate.field.name === mainDate.name &&
      predicate.op === 'between' &&
      !predicate.isExcluded &&
      !predicate.isDrill &&
      !hasTimeOperand(predicate),
  );
  const [period] = intersectAdmittedDays(periodPredicates, mainDate);
  // A period without days has no end, and selects no rows for this query either.
  if (!period) return predicates;

  const { from, to } = formatDayRange(resolveWindow(window, period, calendar));
  const range: Predicate = { field: mainDate, op: 'between', values: [from, to], isExcluded: false, window };
  if (periodPredicates.length === 0) range.relative = { ...window, end: 'today' };
  return [...predicates.filter((predicate) => !periodPredicates.includes(predicate)), range];
}
