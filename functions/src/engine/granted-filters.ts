import { isDeepStrictEqual } from 'node:util';

import { type Field, findField } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';

/** What a caller may filter one dataset by. */
export interface FilterGrant {
  /** With any values. */
  fields: readonly Field[];
  /** A dashboard's default filters. Each applies exactly as it is stored, even if its field is closed. */
  defaultFilters?: readonly { filter: Filter; field: Field }[];
}

/** All that decides which values of its field a filter admits. */
function getCondition(filter: Filter) {
  return { ...filter, field: undefined, fieldIds: undefined, scope: undefined };
}

/** The default filter that `filter` equals, if any. */
export function findDefaultFilter(
  filter: Filter,
  { defaultFilters = [] }: Pick<FilterGrant, 'defaultFilters'>,
) {
  return defaultFilters.find(
    (granted) =>
      findField([granted.field], filter.field) &&
      isDeepStrictEqual(getCondition(granted.filter), getCondition(filter)),
  );
}

/** The fields to which `filter` may be bound. */
export function listGrantedFields(filter: Filter, grant: FilterGrant): readonly Field[] {
  const match = findDefaultFilter(filter, grant);
  return match ? [...grant.fields, match.field] : grant.fields;
}
