import { greatest } from 'd3-array';

import { type FacetContext, findFacet } from '@core/api/facets';
import type { Calendar } from '@core/time/calendar';
import type { Field } from '@core/datasets/fields';

import { compileCallerFilters, type Predicate } from '../predicates';

/** A row is in scope if it passes every predicate of at least one list. `[[]]` is all rows. */
export type RowScope = readonly (readonly Predicate[])[];

/** What one dashboard opens of one dataset: some fields, on the rows that its widgets' own filters leave. */
export interface Grant {
  fields: readonly Field[];
  rowScope: RowScope;
}

export type CountFilters = Pick<FacetContext, 'filters' | 'selections'>;

/** The rows of one dataset that are counted. */
export interface RowPlan {
  rowScope: RowScope;
  predicates: Predicate[];
}

export interface FieldPlan extends RowPlan {
  /** As this dataset spells it. */
  field: Field;
  /** The rows whose values may be listed, whatever the filters. */
  domain: RowScope;
}

/**
 * The portal has a grant per dashboard. A row counts only through a grant that opens every field involved:
 * otherwise one dashboard's names and another's salaries could be combined into a fact that neither shows.
 */
function planRows(grants: readonly Grant[], compile: (grant: Grant) => Predicate[]): RowPlan {
  const predicates = greatest(grants.map(compile), ({ length }) => length) ?? [];
  const sufficientGrants = grants.filter(({ fields }) =>
    predicates.every(({ field }) => findFacet(fields, field)),
  );
  return { predicates, rowScope: sufficientGrants.flatMap((grant) => grant.rowScope) };
}

export function planRowCount(
  grants: readonly Grant[],
  { filters, selections }: CountFilters,
  calendar: Calendar,
): RowPlan {
  return planRows(
    grants,
    ({ fields }) => compileCallerFilters([...filters, ...selections], fields, calendar).predicates,
  );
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
  const rowPlan = planRows(openGrants, ({ fields }) => [
    ...compileCallerFilters(filters, fields, calendar).predicates,
    ...compileCallerFilters(selections, fields, calendar).predicates.filter(
      (predicate) => predicate.field.name !== field.name,
    ),
  ]);
  return { ...rowPlan, field, domain: openGrants.flatMap((grant) => grant.rowScope) };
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
