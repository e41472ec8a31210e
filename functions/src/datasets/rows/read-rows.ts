import type { ParsedInput } from '@core/api/callables';
import type { FoundRow, SearchTerm } from '@core/api/rows';
import { MAX_EDITABLE_ROWS, ROWS_PER_PAGE } from '@core/common/limits';
import { foldSearchText } from '@core/common/search-text';
import { type DatasetField, isDateType } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import { parseIsoDate } from '@core/time/calendar';
import { range } from 'd3-array';
import pMap from 'p-map';

import { ALL_ROWS } from '../../access/row-access';
import { getColumn } from '../../engine/table';
import { readRows } from '../../engine/table-page';
import type { Caller } from '../../platform/callable';
import { createResponseSizeCheck } from '../../platform/response-size';
import { createTableProvider } from '../../queries/table-provider';
import { requireModifiableDataset } from '../dataset-access';
import { linkDataset } from '../lookups/linked-dataset';
import { mayShareValues } from '../segments/column-statistics';
import { createDayReader, listRowRange } from '../segments/column-values';
import { locateRuns, type Run } from '../segments/manifest';
import { loadRunColumn, loadRunColumns, loadRunStatistics } from '../segments/read-runs';
import { COLUMN_CONCURRENCY } from '../segments/run-store';
import { getColumnAddress, type StoredDataset } from '../stored-dataset';

/** Sets `isMatch` to 1 for the rows of `run` in which `field` matches `term`. */
async function markMatches(
  dataset: StoredDataset,
  run: Run,
  field: DatasetField,
  term: SearchTerm,
  isMatch: Uint8Array,
) {
  const value = isDateType(field.type) ? term.date && parseIsoDate(term.date) : term.number;
  if (field.type !== 'text') {
    if (typeof value !== 'number') return;
    if (
      !mayShareValues({ min: value, max: value, blankCount: 0 }, await loadRunStatistics(dataset, run, field))
    )
      return;
  }
  const column = await loadRunColumn(dataset.id, run, getColumnAddress(dataset, field));
  if (column.type === 'text') {
    const text = foldSearchText(term.text);
    const isMatchByCode = column.labels.map((label) => foldSearchText(label).includes(text));
    for (let row = 0; row < run.rowCount; row++) if (isMatchByCode[column.codes[row]!]) isMatch[row] = 1;
  } else {
    const readValue = createDayReader(column);
    for (let row = 0; row < run.rowCount; row++) if (readValue(row) === value) isMatch[row] = 1;
  }
}

/** Those of the first `rowCount` rows of `run` in which each of `terms` matches some field. */
async function searchRun(
  dataset: StoredDataset,
  run: Run,
  rowCount: number,
  terms: SearchTerm[],
): Promise<Int32Array> {
  let rows = listRowRange(0, rowCount);
  for (const term of terms) {
    if (rows.length === 0) break;
    const isMatch = new Uint8Array(run.rowCount);
    await pMap(dataset.fields, (field) => markMatches(dataset, run, field, term, isMatch), {
      concurrency: COLUMN_CONCURRENCY,
    });
    rows = rows.filter((row) => isMatch[row]);
  }
  return rows;
}

/** Searches from the last run backwards and stops at a full page, so it holds one run at a time. */
export async function findRows(
  { datasetId, terms, beforePosition }: ParsedInput<'findRows'>,
  { userId }: Caller,
) {
  const dataset = await requireModifiableDataset(datasetId, userId);
  const rows: FoundRow[] = [];
  for (const { run, firstPosition, endPosition } of locateRuns(dataset.manifest.runs).reverse()) {
    const rowCount = Math.min(endPosition, beforePosition ?? endPosition) - firstPosition;
    const matches = rowCount > 0 ? await searchRun(dataset, run, rowCount, terms) : [];
    const columns = matches.length > 0 ? await loadRunColumns(dataset, run, dataset.fields) : [];
    for (const row of matches.reverse()) {
      if (rows.length === ROWS_PER_PAGE) return { rows, hasMore: true };
      rows.push({ position: firstPosition + row, cells: readRows(columns, [row])[0]! });
    }
  }
  return { rows, hasMore: false };
}

export async function getEditableRows({ datasetId }: ParsedInput<'getEditableRows'>, { userId }: Caller) {
  const dataset = await requireModifiableDataset(datasetId, userId);
  if (dataset.rowCount > MAX_EDITABLE_ROWS) {
    throw new DomainError('datasetTooLargeToEdit', { maxRows: MAX_EDITABLE_ROWS });
  }
  const table = await createTableProvider(await linkDataset(dataset), ALL_ROWS).loadTable(
    dataset.fields.map(({ name }) => name),
  );
  const columns = dataset.fields.map((field) => getColumn(table, field));
  const rows = readRows(columns, range(table.rowCount));
  const checkResponseSize = createResponseSizeCheck();
  checkResponseSize(rows);
  return { rows };
}
