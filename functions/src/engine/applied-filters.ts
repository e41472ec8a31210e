import { type AppliedFilter, MAX_APPLIED_VALUES } from '@core/queries/results';

import type { Predicate } from './predicates';

/** A metric filter is reported without the values that met it: its field may be closed to the caller. */
function describeOperands({ field: { name, type }, op, values, condition }: Predicate): AppliedFilter {
  if (condition) return { field: name, type, op: 'metric', values: [], condition };
  const filter: AppliedFilter = { field: name, type, op, values: values.slice(0, MAX_APPLIED_VALUES) };
  if (values.length > MAX_APPLIED_VALUES) filter.omittedCount = values.length - MAX_APPLIED_VALUES;
  return filter;
}

function describePredicate(predicate: Predicate): AppliedFilter {
  const { isExcluded, relative, isOwn, window } = predicate;
  const filter = describeOperands(predicate);
  if (isExcluded) filter.exclude = true;
  if (relative) filter.relative = relative;
  if (isOwn) filter.isOwn = isOwn;
  if (window) filter.window = window;
  return filter;
}

/** What an answer reports of the `predicates` that selected its rows. The query's own come first. */
export function listAppliedFilters(predicates: readonly Predicate[]): AppliedFilter[] {
  const ownPredicates = predicates.filter(({ isOwn }) => isOwn);
  return [...ownPredicates, ...predicates.filter(({ isOwn }) => !isOwn)].map(describePredicate);
}
