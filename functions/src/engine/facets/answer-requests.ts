import { sum } from 'd3-array';
import pMap from 'p-map';

import { type FacetsResult, findFacet, SUGGESTED_FIELD_COUNT, type ValuesResult } from '@core/api/facets';
import type { ParsedQueryRequest } from '@core/api/queries';
import type { Calendar } from '@core/time/calendar';
import { DomainError } from '@core/errors/domain-error';
import type { FieldRename } from '@core/datasets/field-references';
import { type Field, getFieldKey } from '@core/datasets/fields';
import { resolveFilters } from '@core/queries/pinned-filters';
import type { DatasetStamp } from '@core/queries/results';

import { computeFacet, filterByColumnType } from './compute-facet';
import { type FieldRows, selectFieldRows, selectPlannedRows } from './field-rows';
import { type GrantedDataset, listFilterableFields } from './list-fields';
import {
  type CountFilters,
  getPlanFieldNames,
  listFullyFiltered,
  planFieldCount,
  planRowCount,
} from './plan-count';
import { searchValues } from './text-facet';
import type { ScanCache } from '../memoize';
import type { Table } from '../table';

export interface FacetDataset extends GrantedDataset {
  stamp: DatasetStamp;
  renames: readonly FieldRename[];
  mainDate: Field | null;
  calendar: Calendar;
  loadTable: (fieldNames: readonly string[]) => Promise<Table>;
}

function resolveCountFilters(
  { stamp, renames, mainDate }: FacetDataset,
  { filters, selections }: CountFilters,
): CountFilters {
  return {
    filters: resolveFilters(filters, stamp.datasetId, renames, mainDate),
    selections: resolveFilters(selections, stamp.datasetId, renames, mainDate),
  };
}

async function loadFieldRows(
  datasets: readonly FacetDataset[],
  field: Field,
  filters: CountFilters,
  scans: ScanCache,
): Promise<FieldRows[]> {
  const plans = datasets.flatMap((dataset) => {
    const { grants, calendar, loadTable } = dataset;
    const plan = planFieldCount(grants, field, resolveCountFilters(dataset, filters), calendar);
    return plan ? [{ ...plan, loadTable }] : [];
  });
  const countedPlans = listFullyFiltered(plans);
  return Promise.all(
    plans.map(async (plan) => {
      // A dataset that ignores a filter still lists its values, but adds nothing to the counts of those that obey it.
      const rowScope = countedPlans.length === 0 || countedPlans.includes(plan) ? plan.rowScope : [];
      return selectFieldRows(await plan.loadTable(getPlanFieldNames(plan)), { ...plan, rowScope }, scans);
    }),
  );
}

async function countMatchingRows(
  datasets: readonly FacetDataset[],
  filters: CountFilters,
  scans: ScanCache,
): Promise<number | null> {
  const plans = listFullyFiltered(
    datasets.map((dataset) => ({
      ...planRowCount(dataset.grants, resolveCountFilters(dataset, filters), dataset.calendar),
      loadTable: dataset.loadTable,
    })),
  );
  if (plans.length === 0) return null;
  const rowCounts = await Promise.all(
    plans.map(
      async (plan) =>
        selectPlannedRows(await plan.loadTable(getPlanFieldNames(plan)), plan, scans).rows.length,
    ),
  );
  return sum(rowCounts);
}

function pickCountedFields(fields: readonly Field[], request: ParsedQueryRequest<'facets'>): Field[] {
  const selectedKeys = new Set(request.selections.map(({ field }) => getFieldKey(field)));
  const isSuggested = (field: Field, index: number) =>
    index < SUGGESTED_FIELD_COUNT || selectedKeys.has(getFieldKey(field.name));
  return fields.filter(
    (field, index) =>
      (request.includeSuggested && isSuggested(field, index)) || findFacet(request.fields, field),
  );
}

export async function answerFacetsRequest(
  request: ParsedQueryRequest<'facets'>,
  datasets: readonly FacetDataset[],
  scans: ScanCache,
): Promise<FacetsResult> {
  const calendar = datasets[0]?.calendar;
  if (!calendar) return { datasets: [], fields: [], facets: [], rowCount: 0 };

  const fields = listFilterableFields(datasets, request.selections);
  const [rowCount, facets] = await Promise.all([
    countMatchingRows(datasets, request, scans),
    pMap(
      pickCountedFields(fields, request),
      async (field) =>
        computeFacet(
          field,
          await loadFieldRows(datasets, field, request, scans),
          request.selections,
          calendar,
        ),
      // Bounds the columns that one request holds in memory.
      { concurrency: SUGGESTED_FIELD_COUNT },
    ),
  ]);
  return { datasets: datasets.map(({ stamp }) => stamp), fields, facets, rowCount };
}

export async function answerValuesRequest(
  request: ParsedQueryRequest<'values'>,
  datasets: readonly FacetDataset[],
  scans: ScanCache,
): Promise<ValuesResult> {
  const parts = await loadFieldRows(datasets, { name: request.field, type: 'text' }, request, scans);
  if (parts.length === 0) throw new DomainError('fieldNotFilterable', { field: request.field });
  return {
    datasets: datasets.map(({ stamp }) => stamp),
    ...searchValues(filterByColumnType(parts, 'text'), request.search, request.pageIndex),
  };
}
