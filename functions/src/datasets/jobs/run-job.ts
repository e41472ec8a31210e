import { setTimeout as sleep } from 'node:timers/promises';

import { type Load, loadSchema } from '@core/datasets';
import { idSchema, timestampSchema } from '@core/primitives';
import { type DocumentReference, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { Table } from '../../engine/table';
import { getDatabase, parseDocument } from '../../platform/firebase';
import { loadTable } from '../load-table';
import { getLoadCollection } from '../loads/load-documents';
import { getDatasetRef, type StoredDataset, storedDatasetSchema } from '../stored-dataset';
import { commitUnlessChanged } from '../conditional-commit';
import { buildJob, getJobCollection, getProgressRef, storedProgressSchema } from './job-documents';
import { mergeRuns, selectRunsToMerge } from './merge-runs';
import { addRowDeletions, addRowWrites } from './row-documents';

/** Firestore's limit for a collection with an indexed sequential field, here `position`. */
const ROW_WRITES_PER_SECOND = 500;

const jobSchema = z.object({ datasetId: idSchema, expiresAt: timestampSchema });

async function findLoadAt(transaction: Transaction, dataset: StoredDataset, position: number): Promise<Load> {
  const query = getLoadCollection(dataset.id)
    .where('lineageId', '==', dataset.manifest.lineageId)
    .where('endPosition', '>', position)
    .orderBy('endPosition')
    .limit(1);
  const [load] = (await transaction.get(query)).docs;
  if (!load) throw new Error(`No load of dataset ${dataset.id} holds the row at position ${position}`);
  return parseDocument(loadSchema, load);
}

/** Returns null if the job has finished or its dataset is being purged. */
async function readJobState(transaction: Transaction, jobRef: DocumentReference) {
  const jobSnapshot = await transaction.get(jobRef);
  if (!jobSnapshot.exists) return null;
  const { datasetId, expiresAt } = parseDocument(jobSchema, jobSnapshot);
  const progressSnapshot = await transaction.get(getProgressRef(datasetId));
  if (!progressSnapshot.exists) return null;
  const progress = parseDocument(storedProgressSchema, progressSnapshot);
  const dataset = parseDocument(storedDatasetSchema, await transaction.get(getDatasetRef(datasetId)));
  const hasUnsyncedRows = progress.syncedRowCount < dataset.rowCount;
  return {
    expiresAt,
    dataset,
    progress,
    nextLoad: hasUnsyncedRows ? await findLoadAt(transaction, dataset, progress.syncedRowCount) : null,
    jobPrecondition: { lastUpdateTime: jobSnapshot.updateTime },
    progressPrecondition: { lastUpdateTime: progressSnapshot.updateTime },
  };
}

/** Replaces an expired job with one in the current window, which fires the trigger again. */
async function renewJob(jobRef: DocumentReference, datasetId: string): Promise<void> {
  const nextJob = buildJob(datasetId);
  await getDatabase().batch().delete(jobRef).set(nextJob.ref, nextJob.data).commit();
}

/**
 * Merges a dataset's runs and brings its row documents up to date. Each step starts from current documents
 * and commits only if they are unchanged, so repeated, late and concurrent invocations are harmless.
 */
export async function runDatasetJob(jobId: string): Promise<void> {
  const database = getDatabase();
  const jobRef = getJobCollection().doc(jobId);
  const readState = () =>
    database.runTransaction((transaction) => readJobState(transaction, jobRef), { readOnly: true });
  // Held here because the widest tables exceed the column cache.
  let loaded: { version: number; table: Table } | undefined;

  for (let state = await readState(); state; state = await readState()) {
    const { dataset, progress, nextLoad } = state;
    if (Date.now() >= state.expiresAt) return renewJob(jobRef, dataset.id);

    const sourceRuns = selectRunsToMerge(dataset.manifest.runs);
    if (sourceRuns.length > 0) await mergeRuns(dataset, sourceRuns);

    const batch = database.batch();
    let nextProgress;
    if (nextLoad) {
      if (loaded?.version !== dataset.version) {
        loaded = { version: dataset.version, table: await loadTable(dataset) };
      }
      nextProgress = addRowWrites(
        batch,
        { datasetId: dataset.id, table: loaded.table, load: nextLoad },
        progress,
      );
    } else if (progress.documentCount > dataset.rowCount) {
      nextProgress = addRowDeletions(batch, dataset.id, progress);
    } else {
      await commitUnlessChanged(batch.delete(jobRef, state.jobPrecondition));
      continue;
    }

    const writeCount = nextLoad
      ? nextProgress.syncedRowCount - progress.syncedRowCount
      : progress.documentCount - nextProgress.documentCount;
    batch.update(getProgressRef(dataset.id), nextProgress, state.progressPrecondition);
    await Promise.all([commitUnlessChanged(batch), sleep((1000 * writeCount) / ROW_WRITES_PER_SECOND)]);
  }
}

/** Restarts the jobs whose trigger has exhausted its retries. */
export async function renewExpiredJobs(nowMs: number): Promise<void> {
  const expired = await getJobCollection().where('expiresAt', '<=', Timestamp.fromMillis(nowMs)).get();
  for (const job of expired.docs) await renewJob(job.ref, parseDocument(jobSchema, job).datasetId);
}
