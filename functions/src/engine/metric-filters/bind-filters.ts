// A metric filter picks values among the rows that the row filters leave, drill-downs aside, and then acts as an
// `in` filter on those values. Metric filters do not see each other.
import { type Field, findField } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import { type Filter, isMetricFilter, isRowFilter, type MetricFilter } from '@core/queries/filters';
import { isPeriodFilter } from '@core/queries/period-filters';
import { resolveFilters, resolveMetricNames } from '@core/queries/pinned-filters';
import type { Query } from '@core/queries/query';
import type { DatasetStamp } from '@core/queries/results';

import { findDefaultFilter, listGrantedFields } from '../granted-filters';
import type { ScanCache } from '../memoize';
import { compileFilter, compileOwnFilters, type Predicate } from '../predicates';
import { applyWindow } from '../query/apply-window';
import type { QueryScope } from '../query/plan';
import { selectRows } from '../selection';
import { computeInSteps } from '../steps';
import type { Table } from '../table';
import {
  authorizeMetric,
  bindMetric,
  type BoundMetric,
  type FilterSource,
  listMetricFieldNames,
} from './bound-metric';
import { findMatchingValues, type ValueTest } from './match-values';

type BoundTest = ValueTest & BoundMetric;

function findGroupedField({ field: name, type }: Filter, fields: readonly Field[]): Field | undefined {
  const field = findField(fields, name);
  return field && field.type !== 'date' && (type ?? field.type) === field.type ? field : undefined;
}

/** Null unless the filter's field, and for `inactive` the main date, are among `fields`. */
function compileTest(
  filter: MetricFilter,
  bound: BoundMetric | null,
  fields: readonly Field[],
  { mainDate, calendar }: QueryScope,
): BoundTest | null {
  const field = findGroupedField(filter, fields);
  if (!field || !bound) return null;
  const condition = { ...filter.condition, metric: bound.reference };
  if (condition.kind !== 'inactive') return { ...bound, field, condition, recentDays: null };
  const relative = { unit: 'day', count: condition.value, end: 'today' } as const;
  const recentDays =
    mainDate &&
    compileFilter({ field: mainDate.name, op: 'between', values: [], relative }, fields, calendar);
  return recentDays && { ...bound, field, condition, recentDays };
}

/** Throws if a query's own metric filter cannot apply: skipping it would show a different number. */
export function compileOwnTest(filter: MetricFilter, scope: QueryScope): BoundTest {
  const test = compileTest(filter, bindMetric(filter.condition.metric, scope), scope.fields, scope);
  if (!test) throw new DomainError('localFilterNotApplicable', { field: filter.field });
  return test;
}

async function runTest(
  test: BoundTest,
  source: FilterSource,
  rowPredicates: readonly Predicate[],
  scans: ScanCache,
): Promise<Omit<Predicate, 'isExcluded'>> {
  const { field, condition, recentDays } = test;
  // A date filter would hide the recent rows, and so make every value inactive.
  const predicates = rowPredicates.filter((predicate) => !recentDays || predicate.field.type !== 'date');
  const fieldNames = [
    ...[test, ...predicates, ...(recentDays ? [recentDays] : [])].map((reader) => reader.field.name),
    ...listMetricFieldNames(test),
  ];
  const findValues = (table: Table) =>
    findMatchingValues(table, selectRows(table, [...predicates, ...test.predicates], scans), test);
  // The scan runs in a time slice while the table loads, and `scans` then holds its result.
  const table = await source.loadTable(fieldNames, (loaded) => computeInSteps(() => findValues(loaded)));
  return { field, op: 'in', values: findValues(table), condition };
}

function resolveNames(filters: readonly Filter[], { stamp, renames, mainDate }: FilterSource): Filter[] {
  return resolveFilters(filters, stamp.datasetId, renames, mainDate);
}

async function getGrantedFields(filter: Filter, source: FilterSource): Promise<readonly Field[]> {
  const { defaultFilters } = source;
  return listGrantedFields(resolveNames([filter], source)[0]!, {
    fields: await source.getOpenFields(),
    defaultFilters,
  });
}

/** Parallel to `filters`, with null for a metric filter and for one that cannot apply. */
async function bindRowFilters(filters: readonly Filter[], source: FilterSource) {
  const grant = { fields: await source.getOpenFields(), defaultFilters: source.defaultFilters };
  return resolveNames(filters, source).map((filter, index): Predicate | null => {
    const predicate = compileFilter(filter, listGrantedFields(filter, grant), source.calendar);
    const isPeriod = isPeriodFilter(filters[index]!) && filters[index]!.scope !== 'drill';
    return predicate && isPeriod ? { ...predicate, isPeriod } : predicate;
  });
}

/** Those of a caller's `filters` that come before a metric filter. */
async function bindEarlierFilters(filters: readonly Filter[], source: FilterSource): Promise<Predicate[]> {
  const earlierFilters = filters.filter(({ scope }) => scope !== 'drill');
  return (await bindRowFilters(earlierFilters, source)).filter((predicate) => predicate !== null);
}

/** The dataset of a filter's metric. Null if it is gone. */
async function openMetricSource(
  { condition }: MetricFilter,
  source: FilterSource,
): Promise<FilterSource | null> {
  const { datasetId = source.stamp.datasetId } = condition.metric;
  return datasetId === source.stamp.datasetId ? source : source.openSibling(datasetId);
}

/** The author's default filter may read any metric and field. Any other needs them to be open to the caller. */
async function compileCallerTest(filter: MetricFilter, source: FilterSource): Promise<BoundTest | null> {
  const { metric } = filter.condition;
  if (!findDefaultFilter(filter, source))
    return compileTest(filter, await authorizeMetric(metric, source), await source.getOpenFields(), source);
  const bound = bindMetric({ ...metric, ...resolveMetricNames(metric, source.renames) }, source);
  return compileTest(filter, bound, source.fields, source);
}

/** The values are picked in the metric's dataset, so the widgets of all datasets get the same ones. */
async function bindMetricFilter(
  filter: MetricFilter,
  filters: readonly Filter[],
  source: FilterSource,
  scans: ScanCache,
): Promise<Predicate | null> {
  const resolveIn = (dataset: FilterSource) => ({
    ...filter,
    field: resolveNames([filter], dataset)[0]!.field,
  });
  const field = findGroupedField(resolveIn(source), await getGrantedFields(filter, source));
  const metricSource = field && (await openMetricSource(filter, source));
  if (!field || !metricSource) return null;

  const test = await compileCallerTest(resolveIn(metricSource), metricSource);
  if (test?.field.type !== field.type) return null;
  const matches = await runTest(test, metricSource, await bindEarlierFilters(filters, metricSource), scans);
  return { ...matches, field, isExcluded: filter.exclude === true };
}

/** Binds a caller's `filters` to what is open to them. Parallel to `filters`, with null for one that is skipped. */
export async function bindCallerFilters(
  filters: readonly Filter[],
  source: FilterSource,
  scans: ScanCache,
): Promise<(Predicate | null)[]> {
  const predicates = await bindRowFilters(filters, source);
  for (const [index, filter] of filters.entries()) {
    if (isMetricFilter(filter)) predicates[index] = await bindMetricFilter(filter, filters, source, scans);
  }
  return predicates;
}

/** The stamp of `source`, with the versions of the other datasets in which `filters` picked their values. */
export async function addFilterVersions(
  source: FilterSource,
  filters: readonly Filter[],
): Promise<DatasetStamp> {
  const stamp = { ...source.stamp };
  for (const datasetId of filters
    .filter(isMetricFilter)
    .flatMap(({ condition }) => condition.metric.datasetId ?? [])) {
    const sibling = datasetId === stamp.datasetId ? null : await source.openSibling(datasetId);
    if (!sibling) continue;
    const { datasetVersion, lookupVersions } = sibling.stamp;
    stamp.lookupVersions = { ...stamp.lookupVersions, ...lookupVersions, [datasetId]: datasetVersion };
  }
  return stamp;
}

/** Binds the metric filters among a query's own. They also come after its other own filters and its window. */
export async function bindOwnMetricFilters(
  query: Pick<Query, 'filters' | 'window'>,
  callerFilters: readonly Filter[],
  source: FilterSource,
  scans: ScanCache,
): Promise<Predicate[]> {
  const ownRowFilters = query.filters.filter(isRowFilter);
  return Promise.all(
    query.filters.filter(isMetricFilter).map(async (filter): Promise<Predicate> => {
      const earlierPredicates = [
        ...applyWindow(await bindEarlierFilters(callerFilters, source), query, source),
        ...compileOwnFilters(ownRowFilters, source.fields, source.calendar),
      ];
      const matches = await runTest(compileOwnTest(filter, source), source, earlierPredicates, scans);
      return { ...matches, isExcluded: filter.exclude === true, isOwn: true };
    }),
  );
}
