import { getRowValueKey, type Load } from '@core/datasets';
import { type DocumentReference, Timestamp, type WriteBatch } from 'firebase-admin/firestore';

import type { Column, Table } from '../../engine/table';
import { computeDigest } from '../../platform/digest';
import { getCellValue } from '../cell-value';
import { getDatasetRef } from '../stored-dataset';
import type { StoredProgress } from './job-documents';

const MAX_CHUNK_ROWS = 500;
/** Well below the 10 MiB that one Firestore request may hold. */
const MAX_CHUNK_BYTES = 2 * 1024 * 1024;

/** A position always maps to the same document. Hashing it avoids the hot spot that sequential ids cause. */
function getRowRef(datasetId: string, position: number): DocumentReference {
  return getDatasetRef(datasetId)
    .collection('rows')
    .doc(computeDigest(String(position)));
}

function getStoredValue(column: Column, position: number): string | number | Timestamp | null {
  const value = getCellValue(column, position);
  return column.type === 'date' && value !== null ? Timestamp.fromDate(new Date(value)) : value;
}

/** Adds the next row documents of `load` to `batch`, and returns the progress after them. */
export function addRowWrites(
  batch: WriteBatch,
  {
    datasetId,
    table,
    load,
  }: { datasetId: string; table: Table; load: Pick<Load, 'batchId' | 'firstPosition' | 'loadedRowCount'> },
  progress: StoredProgress,
): StoredProgress {
  const columns = [...table.columns].map(([name, column]) => ({ key: getRowValueKey(name), column }));
  const endPosition = Math.min(
    progress.syncedRowCount + MAX_CHUNK_ROWS,
    load.firstPosition + load.loadedRowCount,
  );
  let position = progress.syncedRowCount;
  for (let byteCount = 0; position < endPosition && byteCount < MAX_CHUNK_BYTES; position++) {
    const values = Object.fromEntries(
      columns.map(({ key, column }) => [key, getStoredValue(column, position)]),
    );
    batch.set(getRowRef(datasetId, position), { datasetId, batchId: load.batchId, position, values });
    byteCount += Buffer.byteLength(JSON.stringify(values));
  }
  return { syncedRowCount: position, documentCount: Math.max(progress.documentCount, position) };
}

/** Adds deletions of the last row documents beyond the dataset's end, and returns the progress after them. */
export function addRowDeletions(
  batch: WriteBatch,
  datasetId: string,
  progress: StoredProgress,
): StoredProgress {
  const documentCount = Math.max(progress.syncedRowCount, progress.documentCount - MAX_CHUNK_ROWS);
  for (let position = documentCount; position < progress.documentCount; position++) {
    batch.delete(getRowRef(datasetId, position));
  }
  return { ...progress, documentCount };
}
