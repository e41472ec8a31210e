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
import { type CountFilters, getPlanFieldNames, planFieldCount, planRowCount } from './plan-count';
import { searchValues } from './text-facet';
import type { ScanCache } from '../memoize';
import type { Table } from '../table';

export interface FacetDataset extends GrantedDataset {
  stamp: DatasetStamp;
  renames: readonly FieldRename[];
  calendar: Calendar;
  loadTable: (fieldNames: readonly string[]) => Promise<Table>;
}

function resolveCountFilters(
  { stamp, renames }: FacetDataset,
  { filters, selections }: CountFilters,
): CountFilters {
  return {
    filters: resolveFilters(filters, stamp.datasetId, renames),
    selections: resolveFilters(selections, stamp.datasetId, renames),
  };
}

async function loadFieldRows(
  datasets: readonly FacetDataset[],
  field: Field,
  filters: CountFilters,
  scans: ScanCache,
): Promise<FieldRows[]> {
  const parts = await Promise.all(
    datasets.map(async (dataset) => {
      const { grants, calendar, loadTable } = dataset;
      const plan = planFieldCount(grants, field, resolveCountFilters(dataset, filters), calendar);
      return plan ? [selectFieldRows(await loadTable(getPlanFieldNames(plan)), plan, scans)] : [];
    }),
  );
  return parts.flat();
}

async function countMatchingRows(
  datasets: readonly FacetDataset[],
  filters: CountFilters,
  scans: ScanCache,
): Promise<number> {
  const rowCounts = await Promise.all(
    datasets.map(async (dataset) => {
      const { grants, calendar, loadTable } = dataset;
      const plan = planRowCount(grants, resolveCountFilters(dataset, filters), calendar);
      return selectPlannedRows(await loadTable(getPlanFieldNames(plan)), plan, scans).rows.length;
    }),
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

  const fields = listFilterableFields(datasets);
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
