import { sum } from 'd3-array';
import pMap from 'p-map';

import { type FacetsResult, findFacet, SUGGESTED_FIELD_COUNT, type ValuesResult } from '@core/api/facets';
import type { ParsedQueryRequest } from '@core/api/queries';
import { DomainError } from '@core/errors/domain-error';
import { type Field, getFieldKey } from '@core/fields';

import { computeFacet, filterByColumnType } from '../engine/facets/compute-facet';
import { type FieldRows, selectFieldRows, selectPlannedRows } from '../engine/facets/field-rows';
import { listFilterableFields } from '../engine/facets/list-fields';
import {
  type CountFilters,
  getPlanFieldNames,
  planFieldCount,
  planRowCount,
} from '../engine/facets/plan-count';
import { searchValues } from '../engine/facets/text-facet';
import type { ScanCache } from '../engine/memoize';
import type { QueryContext } from '../queries/query-context';
import { authorizeSource, type FacetDataset } from './authorize-source';

async function loadFieldRows(
  datasets: readonly FacetDataset[],
  field: Field,
  filters: CountFilters,
  scans: ScanCache,
): Promise<FieldRows[]> {
  const parts = await Promise.all(
    datasets.map(async ({ grants, calendar, loadTable }) => {
      const plan = planFieldCount(grants, field, filters, calendar);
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
    datasets.map(async ({ grants, calendar, loadTable }) => {
      const plan = planRowCount(grants, filters, calendar);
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

export async function queryFacets(
  request: ParsedQueryRequest<'facets'>,
  context: QueryContext,
): Promise<FacetsResult> {
  const datasets = await authorizeSource(request.source, context);
  const calendar = datasets[0]?.calendar;
  if (!calendar) return { datasets: [], fields: [], facets: [], rowCount: 0 };

  const fields = listFilterableFields(datasets);
  const [rowCount, facets] = await Promise.all([
    countMatchingRows(datasets, request, context.scans),
    pMap(
      pickCountedFields(fields, request),
      async (field) =>
        computeFacet(
          field,
          await loadFieldRows(datasets, field, request, context.scans),
          request.selections,
          calendar,
        ),
      // Bounds the columns that one request holds in memory.
      { concurrency: SUGGESTED_FIELD_COUNT },
    ),
  ]);
  return { datasets: datasets.map(({ stamp }) => stamp), fields, facets, rowCount };
}

export async function queryValues(
  request: ParsedQueryRequest<'values'>,
  context: QueryContext,
): Promise<ValuesResult> {
  const datasets = await authorizeSource(request.source, context);
  const parts = await loadFieldRows(datasets, { name: request.field, type: 'text' }, request, context.scans);
  if (parts.length === 0) throw new DomainError('fieldNotFilterable', { field: request.field });
  return {
    datasets: datasets.map(({ stamp }) => stamp),
    ...searchValues(filterByColumnType(parts, 'text'), request.search, request.pageIndex),
  };
}
