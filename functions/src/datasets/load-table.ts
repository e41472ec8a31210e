import type { DatasetField } from '@core/datasets/fields';
import { range } from 'd3-array';
import pMap from 'p-map';

import { recordPredecessor } from '../engine/lineage';
import type { Column, Table } from '../engine/table';
import { createSharedCache } from '../memory/shared-cache';
import { runInTimeSlices } from '../platform/time-slices';
import { listRowRange, takeLeadingRows, takeRows } from './segments/column-values';
import { concatenateInSteps } from './segments/concatenate-columns';
import { countRows, locateRuns, type Manifest } from './segments/manifest';
import { loadRunColumn, loadRunStatistics } from './segments/read-runs';
import { COLUMN_CONCURRENCY } from './segments/run-store';
import { getColumnAddress, getColumnCacheKey, type StoredDataset } from './stored-dataset';

interface JoinedColumn {
  manifest: Manifest;
  column: Column;
}

/** The runs of a batch share a request to Firestore. One batch is decoded while the next arrives. */
const RUNS_PER_BATCH = 12;
const BATCH_CONCURRENCY = 2;

/** Holds one version of each column, from which the next is built without joining its earlier runs again. */
const joinedColumns = createSharedCache<JoinedColumn>();
/** Concurrent calls for the same rows share one join, because encodings are cached by column identity. */
const pendingJoins = new Map<string, Promise<Column>>();

/** How many leading rows two versions of a dataset are known to have in common. */
function countSharedRows(previous: Manifest, next: Manifest): number {
  const previousRowCount = countRows(previous.runs);
  if (previous.lineageId === next.lineageId && previousRowCount <= countRows(next.runs))
    return previousRowCount;
  const firstDifference = previous.runs.findIndex((run, index) => run.id !== next.runs[index]?.id);
  return firstDifference === -1 ? previousRowCount : countRows(previous.runs.slice(0, firstDifference));
}

function hasSameRows(left: Manifest, right: Manifest): boolean {
  return left.lineageId === right.lineageId && countRows(left.runs) === countRows(right.runs);
}

/** The first `rowCount` rows of `previous`. Unless they are all of it, they end where a run of `dataset` does. */
async function reuseLeadingRows(
  dataset: StoredDataset,
  field: DatasetField,
  previous: JoinedColumn,
  rowCount: number,
): Promise<Column> {
  const { column, manifest } = previous;
  if (rowCount === countRows(manifest.runs)) return column;
  if (column.type !== 'number') return takeLeadingRows(column, rowCount);
  const sharedRuns = locateRuns(dataset.manifest.runs).filter(({ endPosition }) => endPosition <= rowCount);
  const statistics = await Promise.all(sharedRuns.map(({ run }) => loadRunStatistics(dataset, run, field)));
  const decimalPlaces = Math.max(0, ...statistics.map((ofRun) => ofRun.decimalPlaces));
  return { type: 'number', values: column.values.subarray(0, rowCount), decimalPlaces };
}

/** The rows of `field` from `startPosition` on, run by run. */
async function loadTrailingRows(
  dataset: StoredDataset,
  field: DatasetField,
  startPosition: number,
): Promise<Column[]> {
  const address = getColumnAddress(dataset, field);
  const locations = locateRuns(dataset.manifest.runs).filter(
    ({ endPosition }) => endPosition > startPosition,
  );
  async function loadPart({ run, firstPosition }: (typeof locations)[number]): Promise<Column> {
    const column = await loadRunColumn(dataset.id, run, address);
    const startRow = startPosition - firstPosition;
    return startRow > 0 ? takeRows(column, listRowRange(startRow, run.rowCount)) : column;
  }
  const batches = await pMap(
    range(0, locations.length, RUNS_PER_BATCH),
    (start) => Promise.all(locations.slice(start, start + RUNS_PER_BATCH).map(loadPart)),
    { concurrency: BATCH_CONCURRENCY },
  );
  return batches.flat();
}

async function joinRuns(dataset: StoredDataset, field: DatasetField, cacheKey: string): Promise<Column> {
  const { manifest } = dataset;
  const previous = joinedColumns.get(cacheKey);
  if (previous && hasSameRows(previous.manifest, manifest)) return previous.column;
  const sharedRowCount = previous ? countSharedRows(previous.manifest, manifest) : 0;
  const parts = await loadTrailingRows(dataset, field, sharedRowCount);
  if (previous) parts.unshift(await reuseLeadingRows(dataset, field, previous, sharedRowCount));

  const column = await runInTimeSlices(concatenateInSteps(field.type, parts));
  if (previous && sharedRowCount > 0) recordPredecessor(column, previous.column, sharedRowCount);
  joinedColumns.set(cacheKey, { manifest, column });
  return column;
}

/** All rows of the stored `field`, at the version that `dataset` describes. */
export async function loadColumn(dataset: StoredDataset, field: DatasetField): Promise<Column> {
  const { runs, lineageId } = dataset.manifest;
  const address = getColumnAddress(dataset, field);
  if (runs.length === 1) return loadRunColumn(dataset.id, runs[0]!, address);

  const cacheKey = [dataset.id, getColumnCacheKey(address)].join('/');
  const joinKey = [cacheKey, lineageId, countRows(runs)].join('/');
  let join = pendingJoins.get(joinKey);
  if (!join) {
    join = joinRuns(dataset, field, cacheKey).finally(() => pendingJoins.delete(joinKey));
    pendingJoins.set(joinKey, join);
  }
  return join;
}

/** Loads the stored fields whose exact names are in `fieldNames`, at the version that `dataset` describes. */
export async function loadTable(
  dataset: StoredDataset,
  fieldNames: Iterable<string> = dataset.fields.map((field) => field.name),
): Promise<Table> {
  const { fields, rowCount } = dataset;
  const requestedNames = new Set(fieldNames);
  const entries = await pMap(
    fields.filter((field) => requestedNames.has(field.name)),
    async (field) => [field.name, await loadColumn(dataset, field)] as const,
    { concurrency: COLUMN_CONCURRENCY },
  );
  return { rowCount, fields, columns: new Map(entries) };
}
