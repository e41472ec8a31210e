// How the table provider reads and measures stored columns.
import type { DatasetField } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import { sum } from 'd3-array';

import { loadTable as loadStoredTable } from '../datasets/load-table';
import { takeRows } from '../datasets/segments/column-values';
import { loadFieldTotals, readStoredRows } from '../datasets/segments/read-field';
import type { StoredDataset } from '../datasets/stored-dataset';
import { type CellCounts, isFreeText } from '../engine/free-text';
import { recordSubset } from '../engine/lineage';
import { getObjectId, getOrEncode, memoizeByColumn } from '../engine/memoize';
import type { ColumnProfile } from '../engine/profile';
import type { Column, Table } from '../engine/table';
import { getCapacity } from '../memory/capacity';
import { estimateBytes } from '../memory/estimate-bytes';
import { runInTimeSlice } from '../platform/time-slices';

/** A number or a code, with one encoding of it. */
const BYTES_PER_CELL = 12;

export const measureColumn = memoizeByColumn((column: Column) => ({ byteCount: estimateBytes(column) }));

/** The memory that the columns of the distinct `fieldNames` take. It leaves out the labels of derived text. */
export async function estimateTableBytes(
  dataset: StoredDataset,
  fieldNames: readonly string[],
): Promise<number> {
  const textFields = dataset.fields.filter(({ name, type }) => type === 'text' && fieldNames.includes(name));
  const totals = await Promise.all(textFields.map((field) => loadFieldTotals(dataset, field)));
  return (
    fieldNames.length * dataset.rowCount * BYTES_PER_CELL + sum(totals, ({ decodedBytes }) => decodedBytes)
  );
}

export function checkTableBytes(byteCount: number): void {
  if (byteCount > getCapacity().maxQueryBytes) throw new DomainError('queryTooLarge');
}

/** `findFreeText` for all rows of a stored field. Undefined if the runs' statistics cannot tell. */
export async function findStoredFreeText(
  dataset: StoredDataset,
  field: DatasetField,
): Promise<CellCounts | null | undefined> {
  const { blankCount, textLength, distinctCounts } = await loadFieldTotals(dataset, field);
  const counts = { blankCount, valueCount: dataset.rowCount - blankCount };
  if (isFreeText({ ...counts, textLength, distinctCount: distinctCounts.min })) return counts;
  return isFreeText({ ...counts, textLength, distinctCount: distinctCounts.max }) ? undefined : null;
}

/** The profile of all rows of a stored number field. Undefined if the runs' statistics cannot tell. */
export async function findStoredNumberProfile(
  dataset: StoredDataset,
  field: DatasetField,
): Promise<ColumnProfile | undefined> {
  const { blankCount, distinctCounts, min, max, decimalPlaces } = await loadFieldTotals(dataset, field);
  if (distinctCounts.min < distinctCounts.max) return undefined;
  const valueCount = dataset.rowCount - blankCount;
  return { blankCount, valueCount, distinctCount: distinctCounts.max, min, max, decimalPlaces };
}

/**
 * The table that a load of only `rows` would give. A selection would not do: extents, cadence, value lists and decimal
 * places are read from whole columns.
 */
function compactTable(table: Table, rows: Int32Array): Table {
  if (rows.length === table.rowCount) return table;
  const columns = Array.from(table.columns, ([name, column]) => {
    // Not one of the inputs: the column outlives many copies, and would collect a finalizer for each.
    const encodingName = `takeRows:${getObjectId(column)}`;
    return [
      name,
      getOrEncode(encodingName, [rows], () => recordSubset(takeRows(column, rows), column, rows)),
    ] as const;
  });
  return { ...table, rowCount: rows.length, columns: new Map(columns) };
}

/** The stored columns of `fieldNames` in `rows`, and their size. Other rows do not count against the query's limit. */
export async function loadVisibleTable(
  dataset: StoredDataset,
  fieldNames: readonly string[],
  rows: Int32Array,
) {
  let byteCount = fieldNames.length * rows.length * BYTES_PER_CELL;
  checkTableBytes(byteCount);
  function countColumn(column: Column): void {
    if (column.type === 'text') checkTableBytes((byteCount += measureColumn(column).byteCount));
  }

  if ((await estimateTableBytes(dataset, fieldNames)) <= getCapacity().maxQueryBytes) {
    const stored = await loadStoredTable(dataset, fieldNames);
    const { columns } = await runInTimeSlice(() => compactTable(stored, rows));
    columns.forEach(countColumn);
    return { columns, byteCount };
  }
  const columns = new Map<string, Column>();
  for (const field of dataset.fields.filter(({ name }) => fieldNames.includes(name))) {
    columns.set(field.name, await readStoredRows(dataset, field, rows, countColumn));
  }
  return { columns, byteCount };
}
