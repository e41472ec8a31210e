import { sort, sum } from 'd3-array';
import pMap from 'p-map';

import {
  type FacetContext,
  type FacetsResult,
  findFacet,
  getFacetKey,
  type MetricPreview,
  type ValuesResult,
} from '@core/api/facets';
import type { ParsedQueryRequest } from '@core/api/queries';
import { type Field, getFieldKey } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';

import { aggregateRows, computeTotal } from '../aggregate';
import { groupAll } from '../dictionary';
import { searchLabels } from '../label-search';
import type { ScanCache } from '../memoize';
import { listMetricFieldNames } from '../metric-filters/bound-metric';
import type { Selection } from '../selection';
import type { Steps } from '../steps';
import { type Column, getColumn } from '../table';
import { computeFacet, filterByColumnType } from './compute-facet';
import { type FacetDataset, isUnrestricted } from './facet-dataset';
import {
  type DatasetMetric,
  describeChoice,
  describeFacetMetric,
  findRequestedMetric,
  listSourceMetrics,
} from './facet-metrics';
import type { FieldRows } from './field-rows';
import { createTotalsKey } from './kept-totals';
import { listFilterableFields } from './list-fields';
import { listValues } from './list-values';
import { type CountPlanner, createCountPlanner, listFullyFiltered } from './plan-count';
import { applyPredicates, selectScopedRows } from './row-selector';

/** The counted columns that a request holds in memory at once, unless more datasets than this share a field. */
const MAX_HELD_COLUMNS = 20;
const NO_ROWS = new Int32Array(0);

interface FacetRuntime {
  scans: ScanCache;
  /** Runs a scan when other calls have had their turn. */
  runInTimeSlice: <Result>(task: () => Result) => Promise<Result>;
}

interface PlannedRequest extends FacetRuntime {
  planners: CountPlanner[];
  metric: DatasetMetric | null;
}

async function planRequest(
  request: FacetContext,
  datasets: readonly FacetDataset[],
  runtime: FacetRuntime,
): Promise<PlannedRequest> {
  const [planners, metric] = await Promise.all([
    Promise.all(datasets.map((dataset) => createCountPlanner(dataset, request, runtime.scans))),
    findRequestedMetric(request, datasets),
  ]);
  return { ...runtime, planners, metric };
}

/** Searches in steps, so that `listValues` finds the result in the cache. */
function* prepareSearch(column: Column, search: string): Steps<void> {
  if (column.type === 'text') yield* searchLabels(column, search);
}

function loadFieldRows(field: Field, planned: PlannedRequest, search = ''): Promise<FieldRows[]> {
  const { planners, scans, runInTimeSlice } = planned;
  const key = getFacetKey(field);
  const plans = planners.flatMap(({ dataset, planFieldCount }) => {
    const plan = planFieldCount(field);
    return plan ? [{ dataset, ...plan }] : [];
  });
  const countedPlans = listFullyFiltered(plans);
  return Promise.all(
    plans.map(async (plan): Promise<FieldRows> => {
      const metric = planned.metric?.dataset === plan.dataset ? planned.metric : undefined;
      const fieldNames = [...plan.fieldNames, ...(metric ? listMetricFieldNames(metric) : [])];
      const table = await plan.dataset.loadTable(
        fieldNames,
        search ? (loaded) => prepareSearch(getColumn(loaded, plan.field), search) : undefined,
      );
      const selection = await runInTimeSlice(() => plan.selectRows(table, key));
      // A dataset that ignores a filter still lists its values, but adds nothing to the counts of those that obey it.
      const isCounted = countedPlans.length === 0 || countedPlans.includes(plan);
      return {
        column: getColumn(table, plan.field),
        selection: isCounted ? selection : selection.selectAmong(NO_ROWS),
        domainRows: isUnrestricted(plan.domain)
          ? null
          : selectScopedRows(table, { rowScope: plan.domain, predicates: [] }, scans).rows,
        inherited: plan.predicates.filter((predicate) => predicate.field.name === plan.field.name),
        selected: plan.selections.get(key) ?? [],
        getTotalsKey: () =>
          createTotalsKey(table, fieldNames, [
            plan.field.name,
            isCounted && [
              plan.rowScope,
              plan.predicates,
              [...plan.selections].filter(([other]) => other !== key),
            ],
            metric && [metric.metric.expression, metric.predicates],
          ]),
        metric: metric && {
          isAdditive: metric.metric.isAdditive,
          aggregate: (rows, grouping) =>
            aggregateRows(table, applyPredicates(table, rows, metric.predicates), grouping, metric.metric),
        },
      };
    }),
  );
}

async function countMatchingRows({ planners, runInTimeSlice }: PlannedRequest): Promise<number | null> {
  const plans = listFullyFiltered(planners.map(({ dataset, rowPlan }) => ({ dataset, ...rowPlan })));
  if (plans.length === 0) return null;
  const rowCounts = await Promise.all(
    plans.map(async (plan) => {
      const table = await plan.dataset.loadTable(plan.fieldNames);
      return runInTimeSlice(() => plan.selectRows(table).rows.length);
    }),
  );
  return sum(rowCounts);
}

async function previewMetric(
  { filters, selections }: FacetContext,
  { planners, metric, scans, runInTimeSlice }: PlannedRequest,
): Promise<MetricPreview | null> {
  if (!metric) return null;
  const plan = planners.find(({ dataset }) => dataset === metric.dataset)!.rowPlan;
  const table = await metric.dataset.loadTable([...plan.fieldNames, ...listMetricFieldNames(metric)]);
  const skippedFilters = [...filters, ...selections].filter(
    (_filter, index) => !plan.filterIndexes.includes(index),
  );
  const selectedPredicates = [...plan.selections.values()].flat();
  const selectedDates = selectedPredicates.filter(({ field }) => field.type === 'date');
  const baseFilters = { ...plan, predicates: [...plan.predicates, ...selectedDates, ...metric.predicates] };
  const hasBase = metric.metric.isAdditive && selectedDates.length < selectedPredicates.length;
  const measureRows = (selection: Selection) =>
    computeTotal(aggregateRows(table, selection, groupAll(table.rowCount), metric.metric));
  return runInTimeSlice(() => {
    const selection = applyPredicates(table, plan.selectRows(table), metric.predicates);
    return {
      ...describeFacetMetric(metric),
      total: measureRows(selection),
      ...(hasBase && { baseTotal: measureRows(selectScopedRows(table, baseFilters, scans)) }),
      rowCount: selection.rows.length,
      notApplied: [...new Set(skippedFilters.map(({ field }) => field))],
    };
  });
}

export async function answerFacetsRequest(
  request: ParsedQueryRequest<'facets'>,
  datasets: readonly FacetDataset[],
  runtime: FacetRuntime,
): Promise<FacetsResult> {
  const calendar = datasets[0]?.calendar;
  if (!calendar) return { datasets: [], fields: [], suggestedCount: 0, facets: [], rowCount: 0 };

  const [planned, { suggestedFields, otherFields, isCharted }] = await Promise.all([
    planRequest(request, datasets, runtime),
    listFilterableFields(datasets, request),
  ]);
  const selectedKeys = new Set(request.selections.map(({ field }) => getFieldKey(field)));
  const requestedFields = otherFields.filter(
    (field) =>
      (request.includeSuggested && selectedKeys.has(getFieldKey(field.name))) ||
      findFacet(request.fields, field),
  );
  const [rowCount, metric, facets] = await Promise.all([
    countMatchingRows(planned),
    previewMetric(request, planned),
    pMap(
      [...suggestedFields, ...requestedFields],
      async (field) => {
        const parts = await loadFieldRows(field, planned);
        return runtime.runInTimeSlice(() => computeFacet(field, parts, request, calendar));
      },
      { concurrency: Math.ceil(MAX_HELD_COLUMNS / datasets.length) },
    ),
  ]);

  // Only its values reveal a field that offers no choice, or an identifier that is not named like one.
  const trailingFacets = facets.filter(
    (facet) => facet.type === 'text' && (facet.valueCount === 1 || (facet.isIdentifier && !isCharted(facet))),
  );
  const fields = [
    ...sort(suggestedFields, (field) => findFacet(trailingFacets, field) !== undefined),
    ...otherFields,
  ];
  const facetsByKey = new Map(facets.map((facet) => [getFacetKey(facet), facet]));
  return {
    datasets: planned.planners.map(({ stamp }) => stamp),
    fields,
    suggestedCount: suggestedFields.length,
    facets: fields.flatMap((field) => facetsByKey.get(getFacetKey(field)) ?? []),
    rowCount,
    ...(request.metric && { metrics: listSourceMetrics(request, datasets).map(describeChoice) }),
    ...(metric && { metric }),
  };
}

export async function answerValuesRequest(
  request: ParsedQueryRequest<'values'>,
  datasets: readonly FacetDataset[],
  runtime: FacetRuntime,
): Promise<ValuesResult> {
  const { field: name, type } = request;
  const planned = await planRequest(request, datasets, runtime);
  const parts = await loadFieldRows({ name, type }, planned, request.search);
  if (parts.length === 0) throw new DomainError('fieldNotFilterable', { field: name });
  const { values, ...totals } = await runtime.runInTimeSlice(() =>
    listValues(filterByColumnType(parts, type), request),
  );
  return {
    datasets: planned.planners.map(({ stamp }) => stamp),
    values: values.map((entry) =>
      type === 'number' && entry.value !== null ? { ...entry, value: Number(entry.value) } : entry,
    ),
    ...totals,
    ...(planned.metric && { metric: describeFacetMetric(planned.metric) }),
  };
}
