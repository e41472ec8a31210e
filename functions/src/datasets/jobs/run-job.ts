import { setTimeout as sleep } from 'node:timers/promises';

import { idSchema, timestampSchema } from '@core/common/primitives';
import {
  type DocumentReference,
  type Precondition,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { commitUnlessChanged } from '../../platform/conditional-commit';
import { getDatabase, parseDocument } from '../../platform/firebase';
import { getLoadCollection, type StoredLoad, storedLoadSchema } from '../loads/load-documents';
import { getDatasetRef, type StoredDataset, storedDatasetSchema } from '../stored-dataset';
import { buildJob, getJobCollection, getProgressRef, storedProgressSchema } from './job-documents';
import { mergeRuns, selectRunsToMerge } from './merge-runs';
import { buildDeleteChunk, buildWriteChunk, type LoadedRun, loadRunAt, type RowChunk } from './row-documents';

/** Firestore's limit for a collection with an indexed sequential field, here `position`. */
const ROW_WRITES_PER_SECOND = 500;

const jobSchema = z.object({ datasetId: idSchema, expiresAt: timestampSchema });

async function findLoadAt(
  transaction: Transaction,
  dataset: StoredDataset,
  position: number,
): Promise<StoredLoad> {
  const query = getLoadCollection(dataset.id)
    .where('lineageId', '==', dataset.manifest.lineageId)
    .where('endPosition', '>', position)
    .orderBy('endPosition')
    .limit(1);
  const [load] = (await transaction.get(query)).docs;
  if (!load) throw new Error(`No load of dataset ${dataset.id} holds the row at position ${position}`);
  return parseDocument(storedLoadSchema, load);
}

/** Reads one consistent snapshot, without locks. */
function readJobState(jobRef: DocumentReference) {
  async function readDocuments(transaction: Transaction) {
    const jobSnapshot = await transaction.get(jobRef);
    if (!jobSnapshot.exists) return { status: 'finished' } as const;
    const { datasetId, expiresAt } = parseDocument(jobSchema, jobSnapshot);
    const progressSnapshot = await transaction.get(getProgressRef(datasetId));
    if (!progressSnapshot.exists) return { status: 'purged' } as const;
    if (Date.now() >= expiresAt) return { status: 'expired', datasetId } as const;

    const progress = parseDocument(storedProgressSchema, progressSnapshot);
    const dataset = parseDocument(storedDatasetSchema, await transaction.get(getDatasetRef(datasetId)));
    const hasUnsyncedRows = progress.syncedRowCount < dataset.rowCount;
    return {
      status: 'active',
      dataset,
      progress,
      nextLoad: hasUnsyncedRows ? await findLoadAt(transaction, dataset, progress.syncedRowCount) : null,
      jobPrecondition: { lastUpdateTime: jobSnapshot.updateTime },
      progressPrecondition: { lastUpdateTime: progressSnapshot.updateTime },
    } as const;
  }
  return getDatabase().runTransaction(readDocuments, { readOnly: true });
}

/** The checkpoint commits with the rows. Neither does after a replacement, an undo or another worker's chunk. */
async function commitChunk(datasetId: string, chunk: RowChunk, precondition: Precondition): Promise<void> {
  chunk.batch.update(getProgressRef(datasetId), chunk.progress, precondition);
  const minDurationMs = (1000 * chunk.writeCount) / ROW_WRITES_PER_SECOND;
  await Promise.all([commitUnlessChanged(chunk.batch), sleep(minDurationMs)]);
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
  const jobRef = getJobCollection().doc(jobId);
  let run: LoadedRun | undefined;
  while (true) {
    const state = await readJobState(jobRef);
    if (state.status === 'expired') await renewJob(jobRef, state.datasetId);
    if (state.status === 'purged') await jobRef.delete();
    if (state.status !== 'active') return;

    const { dataset, progress, nextLoad, progressPrecondition } = state;
    const sourceRuns = selectRunsToMerge(dataset.manifest.runs);
    if (sourceRuns.length > 0) await mergeRuns(dataset, sourceRuns);

    if (nextLoad) {
      run = await loadRunAt(dataset, progress.syncedRowCount, run);
      await commitChunk(dataset.id, buildWriteChunk(run, nextLoad, progress), progressPrecondition);
    } else if (progress.documentCount > dataset.rowCount) {
      await commitChunk(dataset.id, buildDeleteChunk(dataset, progress), progressPrecondition);
    } else {
      await commitUnlessChanged(getDatabase().batch().delete(jobRef, state.jobPrecondition));
    }
  }
}

/** Restarts the jobs whose trigger has exhausted its retries. */
export async function renewExpiredJobs(nowMs: number): Promise<void> {
  const expired = await getJobCollection().where('expiresAt', '<=', Timestamp.fromMillis(nowMs)).get();
  for (const job of expired.docs) await renewJob(job.ref, parseDocument(jobSchema, job).datasetId);
}
