import type { Filter } from '@core/queries/filters';
import { resolveFilters } from '@core/queries/pinned-filters';
import type { Query, QueryShape } from '@core/queries/query';
import type { ResultHeader } from '@core/queries/results';
import { formatIsoDate } from '@core/time/calendar';

import { listAppliedFilters } from '../engine/applied-filters';
import { compileCallerFilters, type Predicate } from '../engine/predicates';
import { planQuery, type QueryData } from '../engine/query/plan-query';
import { getColumn } from '../engine/table';
import type { DataSource } from './data-source';
import { loadBudgets } from './load-budgets';
import type { QueryContext } from './query-context';

/** Binds the caller's filters to the fields open to them, and describes the answer that they will get. */
export async function bindFilters(
  source: DataSource,
  filters: readonly Filter[],
): Promise<{ predicates: Predicate[]; header: Omit<ResultHeader, 'rowCount' | 'applied'> }> {
  const resolved = resolveFilters(filters, source.stamp.datasetId, source.renames);
  const openFields = await source.getOpenFields();
  const { predicates, notApplied: skippedNames } = compileCallerFilters(
    resolved,
    openFields,
    source.calendar,
  );
  // In the caller's own words, which reveal no new name of a closed field.
  const skippedFilters = filters.filter((_filter, index) => skippedNames.includes(resolved[index]!.field));
  const notApplied = [...new Set(skippedFilters.map(({ field }) => field))];
  const header = {
    ...source.stamp,
    today: formatIsoDate(source.calendar.today),
    notApplied,
    ...(!source.canBuild && { openFields: openFields.map(({ name }) => name) }),
  };
  return { predicates, header };
}

/** Answers `query` under the caller's `filters`. `query` may use any field, so it must be authorised already. */
export async function executeQuery<Shape extends QueryShape>(
  query: Query<Shape>,
  source: DataSource,
  filters: readonly Filter[],
  { scans, shareDimension }: QueryContext,
): Promise<Omit<ResultHeader, 'rowCount'> & QueryData<Shape>> {
  const { predicates, header } = await bindFilters(source, filters);
  const plan = planQuery(query, source, predicates);
  const [table, { budgets, stamp }] = await Promise.all([
    source.loadTable(plan.fieldNames),
    loadBudgets(source, plan.alignment),
  ]);
  const groupings = plan.dimension && (await shareDimension(getColumn(table, plan.dimension)));
  return {
    ...header,
    ...stamp,
    applied: listAppliedFilters(plan.predicates),
    ...plan.execute(table, scans, groupings, budgets),
  };
}
