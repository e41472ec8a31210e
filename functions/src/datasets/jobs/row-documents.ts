import { createHash } from 'node:crypto';

import { MEBIBYTE } from '@core/common/limits';
import { countRowDocuments, getRowValueKey } from '@core/datasets/datasets';
import { MS_PER_SECOND } from '@core/time/date-time';
import { type DocumentReference, Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { readCell } from '../../engine/dictionary';
import type { Column } from '../../engine/table';
import { readTime } from '../../engine/time-columns';
import { computeDigest } from '../../platform/digest';
import { getDatabase } from '../../platform/firebase';
import { locateRuns } from '../segments/manifest';
import { readRunColumn } from '../segments/read-runs';
import { COLUMN_CONCURRENCY } from '../segments/run-store';
import { getDatasetRef, listColumnAddresses, type StoredDataset } from '../stored-dataset';
import type { RowDocumentState } from './job-documents';

/** Row documents are compared and written in blocks of this many positions. */
const BLOCK_ROWS = 500;
/** Well below the 10 MiB that one Firestore request may hold. */
const MAX_WRITE_BYTES = 2 * MEBIBYTE;
const BLOCK_DIGEST_LENGTH = 22;

interface RowContent {
  batchId: string;
  values: Record<string, string | number | Timestamp | null>;
}

/** The rows of one block. */
export type BlockReader = (dataset: StoredDataset, blockIndex: number) => Promise<RowContent[]>;

/** Uncommitted writes of row documents, and the state once they are committed. */
export interface RowWrites {
  batch: WriteBatch;
  writeCount: number;
  state: RowDocumentState;
}

/** A position always maps to the same document. Hashing it avoids the hot spot that sequential ids cause. */
function getRowRef(datasetId: string, position: number): DocumentReference {
  const rowId = computeDigest(String(position));
  return getDatasetRef(datasetId).collection('rows').doc(rowId);
}

function readStoredValue(column: Column, row: number): RowContent['values'][string] {
  const value = readCell(column, row);
  return column.type === 'date' && value !== null
    ? Timestamp.fromMillis(readTime(column, row) * MS_PER_SECOND)
    : value;
}

/** `columns` are those of `listColumnAddresses`. */
function readRowContent({ fields }: StoredDataset, columns: Column[], row: number): RowContent {
  const entries = fields.map(
    ({ id }, index) => [getRowValueKey(id), readStoredValue(columns[index]!, row)] as const,
  );
  return { batchId: String(readCell(columns.at(-1)!, row) ?? ''), values: Object.fromEntries(entries) };
}

/** The reader keeps only the run that it read last, which bounds a job's memory. */
export function createBlockReader(): BlockReader {
  let loaded: { key: string; columns: Column[] } | undefined;
  return async (dataset, blockIndex) => {
    const start = blockIndex * BLOCK_ROWS;
    const end = Math.min(start + BLOCK_ROWS, countRowDocuments(dataset));
    const addresses = listColumnAddresses(dataset);
    const rows: RowContent[] = [];
    for (const { run, firstPosition, endPosition } of locateRuns(dataset.manifest.runs)) {
      if (endPosition <= start || firstPosition >= end) continue;
      const key = JSON.stringify([run.id, addresses]);
      if (loaded?.key !== key) {
        const options = { concurrency: COLUMN_CONCURRENCY };
        loaded = {
          key,
          columns: await pMap(addresses, (address) => readRunColumn(dataset.id, run, address), options),
        };
      }
      for (let position = Math.max(start, firstPosition); position < Math.min(end, endPosition); position++) {
        rows.push(readRowContent(dataset, loaded.columns, position - firstPosition));
      }
    }
    return rows;
  };
}

/** Leaves out the batch ids, so a row that a later load only repeats keeps the id of the load that brought it. */
function computeBlockDigest(rows: RowContent[]): string {
  const digest = createHash('sha256');
  for (const { values } of rows) digest.update(JSON.stringify(values));
  return digest.digest('base64url').slice(0, BLOCK_DIGEST_LENGTH);
}

/** Skips the blocks whose documents already hold the right values, and writes rows of the first that does not. */
export async function buildRowWrites(
  dataset: StoredDataset,
  state: RowDocumentState,
  readBlock: BlockReader,
): Promise<RowWrites> {
  const batch = getDatabase().batch();
  let position = state.syncedRowCount;
  while (position < countRowDocuments(dataset)) {
    const blockIndex = Math.floor(position / BLOCK_ROWS);
    const rows = await readBlock(dataset, blockIndex);
    const endPosition = blockIndex * BLOCK_ROWS + rows.length;
    const digest = computeBlockDigest(rows);
    if (digest === state.blockDigests[blockIndex]) {
      position = endPosition;
      continue;
    }

    const startPosition = position;
    for (let byteCount = 0; position < endPosition && byteCount < MAX_WRITE_BYTES; position++) {
      const row = rows[position % BLOCK_ROWS]!;
      batch.set(getRowRef(dataset.id, position), { ...row, datasetId: dataset.id, position });
      byteCount += Buffer.byteLength(JSON.stringify(row));
    }
    const blockDigests = { ...state.blockDigests, [blockIndex]: position === endPosition ? digest : null };
    const documentCount = Math.max(state.documentCount, position);
    return {
      batch,
      writeCount: position - startPosition,
      state: { syncedRowCount: position, documentCount, blockDigests },
    };
  }
  return { batch, writeCount: 0, state: { ...state, syncedRowCount: position } };
}

/** Deletes the last of the row documents that a load or an undo has left beyond the dataset's end. */
export function buildRowDeletions(dataset: StoredDataset, state: RowDocumentState): RowWrites {
  const batch = getDatabase().batch();
  const blockIndex = Math.floor((state.documentCount - 1) / BLOCK_ROWS);
  const documentCount = Math.max(dataset.rowCount, blockIndex * BLOCK_ROWS);
  for (let position = documentCount; position < state.documentCount; position++) {
    batch.delete(getRowRef(dataset.id, position));
  }
  return {
    batch,
    writeCount: state.documentCount - documentCount,
    state: { ...state, documentCount, blockDigests: { ...state.blockDigests, [blockIndex]: null } },
  };
}
