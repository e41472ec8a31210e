import { loadSchema, MAX_LISTED_LOADS } from '@core/datasets/loads';
import { MS_PER_DAY } from '@core/time/calendar';
import { type CollectionReference, type DocumentReference, Timestamp } from 'firebase-admin/firestore';

import { computeDigest } from '../../platform/digest';
import { getDatabase, parseDocument } from '../../platform/firebase';
import { getDatasetRef, getLoadCollection } from '../stored-dataset';
import { findRowState } from './row-state';

const HISTORY_RETENTION_DAYS = 90;
/** More loads than the rate limit admits between two jobs, so pruning keeps up. */
const MAX_PRUNED_LOADS = 1_500;

function getBatchCollection(datasetId: string): CollectionReference {
  return getDatasetRef(datasetId).collection('batches');
}

/** Records the mode and content digest for which a batch id was used. */
export function getBatchRef(datasetId: string, batchId: string): DocumentReference {
  return getBatchCollection(datasetId).doc(computeDigest(batchId));
}

export async function hasBatchWithContent(datasetId: string, contentDigest: string): Promise<boolean> {
  return !(await getBatchCollection(datasetId).where('contentDigest', '==', contentDigest).limit(1).get())
    .empty;
}

export async function hasLoadOfSize(datasetId: string, rowCount: number): Promise<boolean> {
  return !(await getLoadCollection(datasetId).where('loadedRowCount', '==', rowCount).limit(1).get()).empty;
}

/** Deletes old loads and their batch records, except those that the app lists or that can be undone. */
export async function pruneLoadHistory(datasetId: string, nowMs: number): Promise<void> {
  const loads = getLoadCollection(datasetId);
  const cutoff = Timestamp.fromMillis(nowMs - HISTORY_RETENTION_DAYS * MS_PER_DAY);
  const expired = await loads.where('createdAt', '<=', cutoff).limit(MAX_PRUNED_LOADS).get();
  if (expired.empty) return;
  const listed = await loads.orderBy('version', 'desc').limit(MAX_LISTED_LOADS).select().get();
  const undoSteps = (await findRowState(datasetId))?.undoSteps ?? [];
  const keptIds = new Set([...listed.docs.map(({ id }) => id), ...undoSteps.map((step) => step.loadId)]);

  const batch = getDatabase().batch();
  for (const snapshot of expired.docs.filter(({ id }) => !keptIds.has(id))) {
    const { batchId, undoneAt } = parseDocument(loadSchema, snapshot);
    batch.delete(snapshot.ref);
    // An undo frees the batch id, which a later load may hold by now.
    if (undoneAt === null) batch.delete(getBatchRef(datasetId, batchId));
  }
  await batch.commit();
}
