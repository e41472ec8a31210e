import type { DatasetField } from '@core/datasets/fields';
import { sum } from 'd3-array';
import pMap from 'p-map';

import type { Column } from '../../engine/table';
import { createSharedCache } from '../../memory/shared-cache';
import { computeStatistics, mayShareValues, type ValueBounds } from '../segments/column-statistics';
import { createValueReader, listRowRange } from '../segments/column-values';
import type { Run } from '../segments/manifest';
import { loadFieldStatistics, loadRunColumns } from '../segments/read-runs';
import { areRowsEqual, hashRows, NO_ROW, RowIndex } from '../segments/row-index';
import { RUN_CONCURRENCY } from '../segments/run-store';
import { getColumnAddress, getColumnCacheKey, type StoredDataset } from '../stored-dataset';

/** Rows that are not stored yet. */
export interface IncomingRows {
  rowCount: number;
  /** In the order of the dataset's fields. */
  columns: Column[];
  /** By row: its number in the file, for error messages. Default: its index plus one. */
  rowNumbers?: ArrayLike<number>;
  /** The fields for which the input had no column. An update by key keeps their stored values. */
  absentFieldIndexes?: readonly number[];
}

/** For each run that has any: by stored row, the incoming row that is paired with it, or `NO_ROW`. */
export type RowMatches = Map<Run, Int32Array>;

const hashCache = createSharedCache<Int32Array>();

export function selectColumns(
  dataset: StoredDataset,
  { columns }: IncomingRows,
  fields: readonly DatasetField[],
) {
  return fields.map((field) => columns[dataset.fields.indexOf(field)]!);
}

/** One late row widens a date column's range over many runs that hold none of its days. */
function hasDayWithin(column: Column, { min, max, blankCount }: ValueBounds): boolean {
  if (column.type !== 'date' || blankCount > 0) return true;
  return column.days.subarray(1).some((day) => day >= Number(min) && day <= Number(max));
}

/** The runs whose statistics allow them to hold a row with the values of `columns` in `fields`. */
export async function findCandidateRuns(
  dataset: StoredDataset,
  fields: readonly DatasetField[],
  columns: readonly Column[],
): Promise<Run[]> {
  const { runs } = dataset.manifest;
  const candidates = new Set(runs);
  for (const [index, column] of columns.entries()) {
    if (candidates.size === 0) break;
    const bounds = computeStatistics(column);
    (await loadFieldStatistics(dataset, fields[index]!)).forEach((ofRun, runIndex) => {
      if (!mayShareValues(bounds, ofRun) || !hasDayWithin(column, ofRun)) candidates.delete(runs[runIndex]!);
    });
  }
  return [...candidates];
}

function loadRunHashes(
  dataset: StoredDataset,
  run: Run,
  fields: readonly DatasetField[],
): Promise<Int32Array> {
  const cacheKey = [
    dataset.id,
    run.id,
    ...fields.map((field) => getColumnCacheKey(getColumnAddress(dataset, field))),
  ].join('/');
  return hashCache.getOrLoad(cacheKey, async () => hashRows(await loadRunColumns(dataset, run, fields)));
}

/** Pairs incoming and stored rows that are equal in `fields`, one to one and in order, except stored rows of `taken`. */
export async function matchRows(
  dataset: StoredDataset,
  incoming: IncomingRows,
  fields: readonly DatasetField[],
  taken?: RowMatches,
): Promise<RowMatches> {
  const columns = selectColumns(dataset, incoming, fields);
  const runs = await findCandidateRuns(dataset, fields, columns);
  const matches: RowMatches = new Map();
  if (runs.length === 0) return matches;

  const hashesByRun = await pMap(runs, (run) => loadRunHashes(dataset, run, fields), {
    concurrency: RUN_CONCURRENCY,
  });
  const index = new RowIndex(columns);
  // By the first of several equal incoming rows: the next of them that has no pair yet.
  const unpairedRows = listRowRange(0, incoming.rowCount);
  for (const [runIndex, run] of runs.entries()) {
    const hashes = hashesByRun[runIndex]!;
    if (!hashes.some((hash) => index.hasHash(hash))) continue;
    const readers = (await loadRunColumns(dataset, run, fields)).map(createValueReader);
    const takenRows = taken?.get(run);
    const pairedRows = hashes.map((hash, storedRow) => {
      if (takenRows && takenRows[storedRow] !== NO_ROW) return NO_ROW;
      const firstRow = index.findFirstRow(hash, readers, storedRow);
      const row = firstRow === NO_ROW ? NO_ROW : unpairedRows[firstRow]!;
      if (row !== NO_ROW) unpairedRows[firstRow] = index.nextEqualRows[row]!;
      return row;
    });
    if (pairedRows.some((row) => row !== NO_ROW)) matches.set(run, pairedRows);
  }
  return matches;
}

/** A 1 for each incoming row that has a pair in `matches`. */
export function markMatchedRows(matches: RowMatches, rowCount: number): Uint8Array {
  const isMatched = new Uint8Array(rowCount);
  for (const pairedRows of matches.values()) {
    for (const row of pairedRows) if (row !== NO_ROW) isMatched[row] = 1;
  }
  return isMatched;
}

/** The number of incoming rows that `matchRows` pairs. */
export async function countMatchedRows(
  dataset: StoredDataset,
  incoming: IncomingRows,
  fields: readonly DatasetField[],
): Promise<number> {
  return sum(markMatchedRows(await matchRows(dataset, incoming, fields), incoming.rowCount));
}

/** The pairs of `matches` whose rows differ in any of `fields`. */
export async function findChangedRows(
  dataset: StoredDataset,
  incoming: IncomingRows,
  matches: RowMatches,
  fields: readonly DatasetField[],
): Promise<RowMatches> {
  const readers = selectColumns(dataset, incoming, fields).map(createValueReader);
  const changes: RowMatches = new Map();
  for (const [run, pairedRows] of matches) {
    const storedReaders = (await loadRunColumns(dataset, run, fields)).map(createValueReader);
    const changedRows = pairedRows.map((row, storedRow) =>
      row === NO_ROW || areRowsEqual(readers, row, storedReaders, storedRow) ? NO_ROW : row,
    );
    if (changedRows.some((row) => row !== NO_ROW)) changes.set(run, changedRows);
  }
  return changes;
}
