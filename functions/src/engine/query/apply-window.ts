import { DomainError } from '@core/errors/domain-error';
import type { Query } from '@core/queries/query';
import {
  addPeriods,
  type Calendar,
  FIRST_DAY,
  getPeriodEnd,
  getPeriodStart,
  type Interval,
} from '@core/time/calendar';

import { intersectAdmittedDays } from '../charts/date-scope';
import { hasTimeOperand, type Predicate } from '../predicates';
import { formatDayRange, type Range } from '../ranges';
import { hasType } from '../table';
import type { QueryScope } from './plan';
import { findToDateFilter } from './to-date-filter';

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
