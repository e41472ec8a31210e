import { randomUUID } from 'node:crypto';

import { rowProgressSchema } from '@core/datasets/datasets';
import {
  type CollectionReference,
  type DocumentReference,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { getDatabase, parseDocument } from '../../platform/firebase';
import { getDatasetRef, type StoredDataset } from '../stored-dataset';

/** A job stops when its window ends, two minutes before the trigger would time out. */
const JOB_WINDOW_MS = 7 * 60_000;

/** The documents `progress/rows` and `progress/digests` together. */
export const rowDocumentStateSchema = rowProgressSchema.pick({ syncedRowCount: true }).extend({
  /** Row documents exist for the positions below this, current or not. */
  documentCount: z.int(),
  /** By block index: the digest of the values that the block's documents hold, if it is known. */
  blockDigests: z.record(z.string(), z.string().nullable()).default({}),
});
export type RowDocumentState = z.infer<typeof rowDocumentStateSchema>;

export const INITIAL_PROGRESS = { syncedRowCount: 0, documentCount: 0 };

export function getProgressRef(datasetId: string): DocumentReference {
  return getDatasetRef(datasetId).collection('progress').doc('rows');
}

/** Apart from the progress document, to which the app listens. */
export function getBlockDigestsRef(datasetId: string): DocumentReference {
  return getDatasetRef(datasetId).collection('progress').doc('digests');
}

/** Marks the row documents from `position` on as stale, and fails any write of them that is in flight. */
export async function rewindProgress(
  transaction: Transaction,
  dataset: StoredDataset,
  position: number,
): Promise<void> {
  const snapshot = await transaction.get(getProgressRef(dataset.id));
  const syncedRowCount = Math.min(position, parseDocument(rowProgressSchema, snapshot).syncedRowCount);
  // Those writes are conditional on the update time, which a write of unchanged values would not move.
  transaction.update(snapshot.ref, { syncedRowCount, rewoundFromVersion: dataset.version });
}

export function getJobCollection(): CollectionReference {
  return getDatabase().collection('datasetJobs');
}

/**
 * A dataset has one job document per time window, and creating it fires the trigger. Further commits in the
 * window only update it, so a burst of loads shares one worker, and a dead worker blocks only its own window.
 * `attemptCount` is the number of workers in a row that started and did not finish.
 */
export function buildJob(datasetId: string, attemptCount = 0) {
  const windowIndex = Math.floor(Date.now() / JOB_WINDOW_MS);
  return {
    ref: getJobCollection().doc(`${datasetId}_${windowIndex}`),
    data: {
      datasetId,
      attemptCount,
      expiresAt: Timestamp.fromMillis((windowIndex + 1) * JOB_WINDOW_MS),
      // Moves the update time, which stops a worker from finishing without the latest commit.
      requestId: randomUUID(),
    },
  };
}
