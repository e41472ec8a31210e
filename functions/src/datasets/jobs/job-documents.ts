import { randomUUID } from 'node:crypto';

import { rowProgressSchema } from '@core/datasets/datasets';
import {
  type CollectionReference,
  type DocumentReference,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { getDatabase } from '../../platform/firebase';
import { getDatasetRef, type StoredDataset } from '../stored-dataset';

/** A job stops when its window ends, two minutes before the trigger would time out. */
const JOB_WINDOW_MS = 7 * 60_000;

export const storedProgressSchema = rowProgressSchema.extend({
  /** Row documents exist for the positions below this, current or not. */
  documentCount: z.int(),
});
export type StoredProgress = z.infer<typeof storedProgressSchema>;

export const INITIAL_PROGRESS: StoredProgress = { syncedRowCount: 0, documentCount: 0 };

export function getProgressRef(datasetId: string): DocumentReference {
  return getDatasetRef(datasetId).collection('progress').doc('rows');
}

/** Marks the row documents from `syncedRowCount` on as stale, and fails any chunk of them that is in flight. */
export function rewindProgress(
  transaction: Transaction,
  dataset: StoredDataset,
  syncedRowCount: number,
): void {
  // A chunk is conditional on the update time, which a write of unchanged values would not move.
  transaction.update(getProgressRef(dataset.id), { syncedRowCount, rewoundFromVersion: dataset.version });
}

export function getJobCollection(): CollectionReference {
  return getDatabase().collection('datasetJobs');
}

/**
 * A dataset has one job document per time window, and creating it fires the trigger. Further commits in the
 * window only update it, so a burst of loads shares one worker, and a dead worker blocks only its own window.
 */
export function buildJob(datasetId: string) {
  const windowIndex = Math.floor(Date.now() / JOB_WINDOW_MS);
  return {
    ref: getJobCollection().doc(`${datasetId}_${windowIndex}`),
    data: {
      datasetId,
      expiresAt: Timestamp.fromMillis((windowIndex + 1) * JOB_WINDOW_MS),
      // Moves the update time, which stops a worker from finishing without the latest commit.
      requestId: randomUUID(),
    },
  };
}
