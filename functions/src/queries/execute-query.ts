import { findField } from '@core/datasets/fields';
import { type Filter, isRowFilter } from '@core/queries/filters';
import type { Query, QueryShape } from '@core/queries/query';
import type { ResultHeader } from '@core/queries/results';
import { formatIsoDate } from '@core/time/calendar';

import { listAppliedFilters } from '../engine/applied-filters';
import { memoizeOn, type ScanCache } from '../engine/memoize';
import {
  addFilterVersions,
  bindCallerFilters,
  bindOwnMetricFilters,
} from '../engine/metric-filters/bind-filters';
import type { Predicate } from '../engine/predicates';
import { planQuery, type QueryData } from '../engine/query/plan-query';
import { liftToDateFilter } from '../engine/query/to-date-filter';
import { runInTimeSlices } from '../platform/time-slices';
import type { DataSource } from './data-source';
import { loadBudgets } from './load-budgets';
import type { QueryContext } from './query-context';

interface BoundFilters {
  predicates: Predicate[];
  header: Omit<ResultHeader, 'rowCount' | 'applied'>;
}

/** Binds the caller's `filters` to the fields open to them, and describes the answers that they will get. */
async function bindCallerView(
  source: DataSource,
  filters: readonly Filter[],
  scans: ScanCache,
): Promise<BoundFilters> {
  const openFields = await source.getOpenFields();
  const predicates = await bindCallerFilters(filters, source, scans);
  // In the caller's own words, which reveal no new name of a closed field.
  const skippedFilters = filters.filter((_filter, index) => !predicates[index]);
  const notApplied = [...new Set(skippedFilters.map(({ field }) => field))];
  const stamp = await addFilterVersions(
    source,
    filters.filter((_filter, index) => predicates[index]),
  );
  const { calendar, mainDate } = source;
  const header = {
    ...stamp,
    today: formatIsoDate(calendar.today),
    notApplied,
    ...(mainDate && findField(openFields, mainDate.name) && { periodField: mainDate.name }),
    ...(!source.canBuild && { openFields: openFields.map(({ name }) => name) }),
  };
  return { predicates: predicates.filter((predicate) => predicate !== null), header };
}

/**
 * Requests with equal `filters` get the same predicates, by whose identity the engine shares work. The query's own
 * metric filters move into `predicates` too, since they must read rows before the query can be planned.
 */
export async function bindFilters<Shape extends QueryShape>(
  ownQuery: Query<Shape>,
  source: DataSource,
  filters: readonly Filter[],
  scans: ScanCache,
): Promise<BoundFilters & { boundQuery: Query<Shape> }> {
  const { predicates, header } = await memoizeOn(source, JSON.stringify(filters), () =>
    bindCallerView(source, filters, scans),
  );
  const query = await liftToDateFilter(ownQuery, predicates, source);
  const ownPredicates = await bindOwnMetricFilters(query, filters, source, scans);
  return {
    boundQuery: Object.assign({}, query, {
      filters: query.filters.filter(isRowFilter),
      openFields: header.openFields,
    }),
    predicates: predicates.concat(ownPredicates),
    header,
  };
}

/** Answers `query` under the caller's `filters`. `query` may use any field, so it must be authorised already. */
export async function executeQuery<Shape extends QueryShape>(
  query: Query<Shape>,
  source: DataSource,
  filters: readonly Filter[],
  { scans }: QueryContext,
): Promise<Omit<ResultHeader, 'rowCount'> & QueryData<Shape>> {
  const { boundQuery, predicates, header } = await bindFilters(query, source, filters, scans);
  const plan = planQuery(boundQuery, source, predicates);
  // A summary's formulas mean exactly what they say, whereas a widget judges its rows by the target.
  const comparedPredicates = query.shape === 'summary' ? undefined : plan.predicates;
  const { budgets, stamp } = await loadBudgets(source, { ...plan.alignment, comparedPredicates });
  const data = await source.withTable(
    plan.fieldNames,
    (table) => runInTimeSlices(plan.executeInSteps(table, scans, budgets)),
    plan.termCount,
  );
  return {
    applied: listAppliedFilters(plan.predicates),
    ...header,
    ...(stamp.lookupVersions && { lookupVersions: { ...header.lookupVersions, ...stamp.lookupVersions } }),
    ...data,
  };
}
