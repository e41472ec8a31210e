import { getRowValueKey } from '@core/datasets/datasets';
import { MEBIBYTE } from '@core/common/limits';
import { type DocumentReference, Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { readCell } from '../../engine/dictionary';
import type { Column } from '../../engine/table';
import { computeDigest } from '../../platform/digest';
import { getDatabase } from '../../platform/firebase';
import type { StoredLoad } from '../loads/load-documents';
import type { Run } from '../segments/manifest';
import { COLUMN_CONCURRENCY, readRunColumn } from '../segments/segment-store';
import { getDatasetRef, type StoredDataset } from '../stored-dataset';
import type { StoredProgress } from './job-documents';

const MAX_CHUNK_ROWS = 500;
/** Well below the 10 MiB that one Firestore request may hold. */
const MAX_CHUNK_BYTES = 2 * MEBIBYTE;

export interface LoadedRun {
  id: string;
  datasetId: string;
  firstPosition: number;
  columns: { valueKey: string; column: Column }[];
}

/** Uncommitted writes of row documents, and the progress once they are committed. */
export interface RowChunk {
  batch: WriteBatch;
  writeCount: number;
  progress: StoredProgress;
}

/** A position always maps to the same document. Hashing it avoids the hot spot that sequential ids cause. */
function getRowRef(datasetId: string, position: number): DocumentReference {
  const rowId = computeDigest(String(position));
  return getDatasetRef(datasetId).collection('rows').doc(rowId);
}

function findRunAt(dataset: StoredDataset, position: number): { run: Run; firstPosition: number } {
  let firstPosition = 0;
  for (const run of dataset.manifest.runs) {
    if (position < firstPosition + run.rowCount) return { run, firstPosition };
    firstPosition += run.rowCount;
  }
  throw new RangeError(`No run of dataset ${dataset.id} holds the row at position ${position}`);
}

/** Reads every column of the run that holds `position`, unless that run is `previous`. */
export async function loadRunAt(
  dataset: StoredDataset,
  position: number,
  previous?: LoadedRun,
): Promise<LoadedRun> {
  const { run, firstPosition } = findRunAt(dataset, position);
  if (run.id === previous?.id) return previous;
  const columns = await pMap(
    dataset.fields,
    async ({ name }, columnIndex) => ({
      valueKey: getRowValueKey(name),
      column: await readRunColumn(dataset.id, run, columnIndex),
    }),
    { concurrency: COLUMN_CONCURRENCY },
  );
  return { id: run.id, datasetId: dataset.id, firstPosition, columns };
}

function readStoredValue(column: Column, rowIndex: number): string | number | Timestamp | null {
  const value = readCell(column, rowIndex);
  return column.type === 'date' && value !== null ? Timestamp.fromDate(new Date(value)) : value;
}

/** Writes the next rows of `load`. Merges never split a load, so `run` holds all of them. */
export function buildWriteChunk(
  run: LoadedRun,
  load: Pick<StoredLoad, 'batchId' | 'endPosition'>,
  progress: StoredProgress,
): RowChunk {
  const { datasetId, columns, firstPosition } = run;
  const batch = getDatabase().batch();
  const endPosition = Math.min(progress.syncedRowCount + MAX_CHUNK_ROWS, load.endPosition);
  let position = progress.syncedRowCount;
  for (let byteCount = 0; position < endPosition && byteCount < MAX_CHUNK_BYTES; position++) {
    const rowIndex = position - firstPosition;
    const values = Object.fromEntries(
      columns.map(({ valueKey, column }) => [valueKey, readStoredValue(column, rowIndex)]),
    );
    batch.set(getRowRef(datasetId, position), { datasetId, batchId: load.batchId, position, values });
    byteCount += Buffer.byteLength(JSON.stringify(values));
  }
  return {
    batch,
    writeCount: position - progress.syncedRowCount,
    progress: { syncedRowCount: position, documentCount: Math.max(progress.documentCount, position) },
  };
}

/** Deletes the last of the row documents that a replacement or an undo has left beyond the dataset's end. */
export function buildDeleteChunk(dataset: StoredDataset, progress: StoredProgress): RowChunk {
  const batch = getDatabase().batch();
  const documentCount = Math.max(dataset.rowCount, progress.documentCount - MAX_CHUNK_ROWS);
  for (let position = documentCount; position < progress.documentCount; position++) {
    batch.delete(getRowRef(dataset.id, position));
  }
  return {
    batch,
    writeCount: progress.documentCount - documentCount,
    progress: { ...progress, documentCount },
  };
}
