import { sort } from 'd3-array';

import { type AppliedFilter, MAX_APPLIED_VALUES } from '@core/queries/results';

import type { Predicate } from './predicates';

/** A metric filter is reported without the values that met it: its field may be closed to the caller. */
function describeOperands({ op, values, condition }: Predicate): Omit<AppliedFilter, 'field'> {
  if (condition) return { op: 'metric', values: [], condition };
  return {
    op,
    values: values.slice(0, MAX_APPLIED_VALUES),
    ...(values.length > MAX_APPLIED_VALUES && { omittedCount: values.length - MAX_APPLIED_VALUES }),
  };
}

/** What an answer reports of the `predicates` that selected its rows. The query's own come first. */
export function listAppliedFilters(predicates: readonly Predicate[]): AppliedFilter[] {
  return sort(predicates, ({ isOwn }) => !isOwn).map((predicate) => {
    const { field, isExcluded, relative, isOwn, window } = predicate;
    return {
      field: field.name,
      type: field.type,
      ...describeOperands(predicate),
      ...(isExcluded && { exclude: true }),
      ...(relative && { relative }),
      ...(isOwn && { isOwn }),
      ...(window && { window }),
    };
  });
}
