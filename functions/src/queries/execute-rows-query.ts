import type { CellValue, Field } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';
import type { Query } from '@core/queries/query';
import { transpose } from 'd3-array';
import pMap from 'p-map';

import { requireField } from '../engine/table';
import { createChunkSizeCheck } from '../engine/table-page';
import { getCapacity } from '../memory/capacity';
import type { DataSource } from './data-source';
import { executeQuery } from './execute-query';
import type { QueryContext } from './query-context';

/** Of `maxQueryBytes`. Larger columns are not loaded whole only to show some of their cells. */
const MAX_SHOWN_COLUMN_SHARE = 0.25;
const ROWS_PER_READ = 1_000;
const FIELD_CONCURRENCY = 8;

/** The cells of `rowIndexes`, or with `isChunk` of as many of them as a chunk holds. */
async function readRowsByField(
  source: DataSource,
  fields: Field[],
  rowIndexes: Int32Array,
  isChunk: boolean,
) {
  const rows: CellValue[][] = [];
  const isFullAfter = createChunkSizeCheck();
  for (let start = 0; start < rowIndexes.length; start += ROWS_PER_READ) {
    const indexes = rowIndexes.subarray(start, start + ROWS_PER_READ);
    const columns = await pMap(fields, (field) => source.readCells(field, indexes), {
      concurrency: FIELD_CONCURRENCY,
    });
    for (const cells of transpose<CellValue>(columns)) {
      rows.push(cells);
      if (isChunk && isFullAfter(cells)) return rows;
    }
  }
  return rows;
}

/** `executeQuery` for rows. If its columns are large, it finds the rows first and then reads only their cells. */
export async function executeRowsQuery(
  query: Query<'rows'>,
  source: DataSource,
  filters: readonly Filter[],
  context: QueryContext,
) {
  const fields = [...new Set(query.columns.map((name) => requireField(source.fields, name)))];
  const byteCount = await source.estimateBytes(fields.map(({ name }) => name));
  if (fields.length > 0 && byteCount <= MAX_SHOWN_COLUMN_SHARE * getCapacity().maxQueryBytes) {
    return executeQuery(query, source, filters, context);
  }
  const result = await executeQuery<'rows'>({ ...query, columns: [] }, source, filters, context);
  const rowIndexes = Int32Array.from(result.table.rows, ([index]) => Number(index));
  const rows = await readRowsByField(source, fields, rowIndexes, query.rowOffset !== undefined);
  return { ...result, table: { ...result.table, columns: fields, rows } };
}
