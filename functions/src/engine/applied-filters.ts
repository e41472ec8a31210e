import { sort } from 'd3-array';

import { type AppliedFilter, MAX_APPLIED_VALUES } from '@core/queries/results';

import type { Predicate } from './predicates';

/** What an answer reports of the `predicates` that selected its rows. The query's own come first. */
export function listAppliedFilters(predicates: readonly Predicate[]): AppliedFilter[] {
  return sort(predicates, ({ isOwn }) => !isOwn).map(
    ({ field, op, values, isExcluded, relative, isOwn }) => ({
      field: field.name,
      type: field.type,
      op,
      values: values.slice(0, MAX_APPLIED_VALUES),
      ...(values.length > MAX_APPLIED_VALUES && { omittedCount: values.length - MAX_APPLIED_VALUES }),
      ...(isExcluded && { exclude: true }),
      ...(relative && { relative }),
      ...(isOwn && { isOwn }),
    }),
  );
}
