import type { ParsedInput } from '@core/api/callables';
import type { FoundRow, SearchTerm } from '@core/api/rows';
import { ROWS_PER_PAGE } from '@core/common/limits';
import { foldSearchText } from '@core/common/search-text';
import { type DatasetField, isDateType } from '@core/datasets/fields';
import { parseIsoDate } from '@core/time/calendar';
import pMap from 'p-map';

import { readRows } from '../../engine/table-page';
import { getColumnAddress, type StoredDataset } from '../stored-dataset';
import { mayShareValues } from './column-statistics';
import { createDayReader, listRowRange } from './column-values';
import { locateRuns, type Run } from './manifest';
import { loadRunColumn, loadRunColumns, loadRunStatistics } from './read-runs';
import { COLUMN_CONCURRENCY } from './run-store';

export type RowSearch = Omit<ParsedInput<'findRows'>, 'datasetId'>;

export interface SearchPage {
  rows: FoundRow[];
  hasMore: boolean;
}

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
export async function searchStoredRows(
  dataset: StoredDataset,
  { terms, beforePosition }: RowSearch,
): Promise<SearchPage> {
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
