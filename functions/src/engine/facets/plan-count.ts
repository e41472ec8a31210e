import { greatest, rollup } from 'd3-array';

import { type FacetContext, getFacetKey } from '@core/api/facets';
import type { Field } from '@core/datasets/fields';
import { isPeriodFilter, PERIOD_FIELD } from '@core/queries/period-filters';
import type { DatasetStamp } from '@core/queries/results';

import type { ScanCache } from '../memoize';
import { addFilterVersions, bindCallerFilters } from '../metric-filters/bind-filters';
import type { Predicate } from '../predicates';
import {
  type FacetDataset,
  type Grant,
  indexOpenFields,
  isUnrestricted,
  type RowScope,
} from './facet-dataset';
import { createRowSelector, type RowFilters, type RowSelector } from './row-selector';

/** The rows of one dataset that are counted. */
interface CountPlan extends RowFilters, RowSelector {
  /** The filters that apply, as indexes of `[...filters, ...selections]`. */
  filterIndexes: number[];
  /** The columns that carrying out the plan reads. */
  fieldNames: string[];
}

interface FieldPlan extends CountPlan {
  /** As this dataset spells it. */
  field: Field;
  /** The rows whose values may be listed, whatever the filters. */
  domain: RowScope;
}

export interface CountPlanner {
  dataset: FacetDataset;
  /** Also names the other datasets that the counts depend on. */
  stamp: DatasetStamp;
  /** The rows that pass every filter. */
  rowPlan: CountPlan;
  /** Null if no grant opens the field. */
  planFieldCount: (field: Field) => FieldPlan | null;
}

interface BoundGrant extends Grant {
  index: number;
  /** Parallel to `[...filters, ...selections]`, with null for one that the grant does not allow. */
  predicates: (Predicate | null)[];
}

function listScopePredicates(rowScope: RowScope): Predicate[] {
  return isUnrestricted(rowScope) ? [] : rowScope.flat();
}

function listFieldNames(predicates: readonly Predicate[]): string[] {
  return [...new Set(predicates.map(({ field }) => field.name))];
}

/** Binds a request's filters to each grant of `dataset`, once for all of its fields. */
export async function createCountPlanner(
  dataset: FacetDataset,
  { filters, selections }: Pick<FacetContext, 'filters' | 'selections'>,
  scans: ScanCache,
): Promise<CountPlanner> {
  const allFilters = [...filters, ...selections];
  const openFields = indexOpenFields(dataset);
  const plans = new Map<string, CountPlan>();
  const boundGrants = await Promise.all(
    dataset.grants.map(async (grant, index): Promise<BoundGrant> => ({
      ...grant,
      index,
      predicates: await bindCallerFilters(allFilters, grant.source, scans),
    })),
  );

  function createPlan(grants: readonly BoundGrant[], filterIndexes: number[]): CountPlan {
    const getPredicate = (index: number) => grants[0]!.predicates[index]!;
    const rowFilters = {
      rowScope: grants.flatMap(({ rowScope }) => rowScope),
      predicates: filterIndexes.filter((index) => index < filters.length).map(getPredicate),
      selections: rollup(
        filterIndexes.filter((index) => index >= filters.length),
        (indexes) => indexes.map(getPredicate),
        (index) => getFacetKey(isPeriodFilter(allFilters[index]!) ? PERIOD_FIELD : getPredicate(index).field),
      ),
    };
    const fieldNames = listFieldNames([
      ...filterIndexes.map(getPredicate),
      ...listScopePredicates(rowFilters.rowScope),
    ]);
    return { filterIndexes, fieldNames, ...rowFilters, ...createRowSelector(rowFilters, scans) };
  }

  /**
   * The portal has a grant per dashboard. A row counts only through a grant that opens every field involved:
   * otherwise one dashboard's names and another's salaries could be combined into a fact that neither shows.
   */
  function planRows(grants: readonly BoundGrant[]): CountPlan {
    const widestGrant = greatest(grants, ({ predicates }) => predicates.filter(Boolean).length);
    const filterIndexes =
      widestGrant?.predicates.flatMap((predicate, index) => (predicate ? index : [])) ?? [];
    const sufficientGrants = grants.filter(({ predicates }) =>
      filterIndexes.every((index) => predicates[index]),
    );
    const key = JSON.stringify([filterIndexes, sufficientGrants.map(({ index }) => index)]);
    const plan = plans.get(key) ?? createPlan(sufficientGrants, filterIndexes);
    plans.set(key, plan);
    return plan;
  }

  const rowPlan = planRows(boundGrants);

  function planFieldCount(requestedField: Field): FieldPlan | null {
    const field = openFields.get(getFacetKey(requestedField));
    if (!field) return null;
    const openGrants = boundGrants.filter(({ fields }) => fields.some(({ name }) => name === field.name));
    const plan = openGrants.length === boundGrants.length ? rowPlan : planRows(openGrants);
    const domain = openGrants.flatMap(({ rowScope }) => rowScope);
    const fieldNames = [
      ...new Set([...plan.fieldNames, ...listFieldNames(listScopePredicates(domain)), field.name]),
    ];
    return { field, domain, ...plan, fieldNames };
  }

  if (rowPlan.filterIndexes.length > 0) await dataset.loadTable(rowPlan.fieldNames, rowPlan.prepareRows);
  const appliedFilters = rowPlan.filterIndexes.map((index) => allFilters[index]!);
  return { dataset, stamp: await addFilterVersions(dataset, appliedFilters), rowPlan, planFieldCount };
}

/** Those of `plans` that skip no filter which another of them applies. Possibly none. */
export function listFullyFiltered<Plan extends CountPlan>(plans: readonly Plan[]): Plan[] {
  const filterCount = new Set(plans.flatMap(({ filterIndexes }) => filterIndexes)).size;
  return plans.filter(({ filterIndexes }) => filterIndexes.length === filterCount);
}
