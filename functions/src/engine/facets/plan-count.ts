import { greatest } from 'd3-array';

import { type FacetContext, findFacet } from '@core/api/facets';
import type { Calendar } from '@core/time/calendar';
import type { Field } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';

import { compileGrantedFilter, type FilterGrant } from '../granted-filters';
import type { Predicate } from '../predicates';

/** A row is in scope if it passes every predicate of at least one list. `[[]]` is all rows. */
export type RowScope = readonly (readonly Predicate[])[];

/** What one dashboard opens of one dataset: some fields, on the rows that its widgets' own filters leave. */
export interface Grant extends FilterGrant {
  rowScope: RowScope;
}

export type CountFilters = Pick<FacetContext, 'filters' | 'selections'>;

/** The rows of one dataset that are counted. */
export interface RowPlan {
  rowScope: RowScope;
  predicates: Predicate[];
}

interface CountPlan extends RowPlan {
  /** The filters that `predicates` stand for, as indexes of `[...filters, ...selections]`. */
  filterIndexes: number[];
}

export interface FieldPlan extends CountPlan {
  /** As this dataset spells it. */
  field: Field;
  /** The rows whose values may be listed, whatever the filters. */
  domain: RowScope;
}

/** Parallel to `filters`, with undefined for one that cannot apply. */
function compileEach(filters: readonly Filter[], grant: Grant, calendar: Calendar) {
  return filters.map((filter) => compileGrantedFilter(filter, grant, calendar));
}

/**
 * The portal has a grant per dashboard. A row counts only through a grant that opens every field involved:
 * otherwise one dashboard's names and another's salaries could be combined into a fact that neither shows.
 */
function planRows(grants: readonly Grant[], compile: (grant: Grant) => (Predicate | undefined)[]): CountPlan {
  const compiled = greatest(grants.map(compile), (candidates) => candidates.filter(Boolean).length) ?? [];
  const predicates = compiled.filter((predicate) => predicate !== undefined);
  const filterIndexes = compiled.flatMap((predicate, index) => (predicate ? [index] : []));
  const sufficientGrants = grants.filter((grant) => {
    const candidates = compile(grant);
    return filterIndexes.every((index) => candidates[index]);
  });
  return { predicates, filterIndexes, rowScope: sufficientGrants.flatMap((grant) => grant.rowScope) };
}

export function planRowCount(
  grants: readonly Grant[],
  { filters, selections }: CountFilters,
  calendar: Calendar,
): CountPlan {
  return planRows(grants, (grant) => compileEach([...filters, ...selections], grant, calendar));
}

/** Plans the counts of a field under every filter but its own selection. Null if no grant opens the field. */
export function planFieldCount(
  grants: readonly Grant[],
  requestedField: Field,
  { filters, selections }: CountFilters,
  calendar: Calendar,
): FieldPlan | null {
  const openGrants = grants.filter(({ fields }) => findFacet(fields, requestedField));
  const field = findFacet(openGrants[0]?.fields ?? [], requestedField);
  if (!field) return null;
  const rowPlan = planRows(openGrants, (grant) => [
    ...compileEach(filters, grant, calendar),
    ...compileEach(selections, grant, calendar).map((predicate) =>
      predicate?.field.name === field.name ? undefined : predicate,
    ),
  ]);
  return { ...rowPlan, field, domain: openGrants.flatMap((grant) => grant.rowScope) };
}

/** Those of `plans` that skip no filter which another of them applies. Possibly none. */
export function listFullyFiltered<Plan extends CountPlan>(plans: readonly Plan[]): Plan[] {
  const filterCount = new Set(plans.flatMap(({ filterIndexes }) => filterIndexes)).size;
  return plans.filter(({ filterIndexes }) => filterIndexes.length === filterCount);
}

export function isUnrestricted(rowScope: RowScope): boolean {
  return rowScope.some((predicates) => predicates.length === 0);
}

/** The columns that carrying out `plan` reads. */
export function getPlanFieldNames(plan: RowPlan | FieldPlan): string[] {
  const rowScopes = 'field' in plan ? [plan.rowScope, plan.domain] : [plan.rowScope];
  const scopePredicates = rowScopes.filter((rowScope) => !isUnrestricted(rowScope)).flat(2);
  const readers = [...plan.predicates, ...scopePredicates, ...('field' in plan ? [plan] : [])];
  return [...new Set(readers.map(({ field }) => field.name))];
}
