import type { Filter } from '@core/queries/filters';

export type FilterScope = NonNullable<Filter['scope']>;

export function getFilterScope(filter: Filter): FilterScope {
  return filter.scope ?? 'global';
}

export function isGlobalFilter(filter: Filter): boolean {
  return getFilterScope(filter) === 'global';
}
