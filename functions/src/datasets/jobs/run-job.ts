import { setTimeout as sleep } from 'node:timers/promises';

import { idSchema, timestampSchema } from '@core/common/primitives';
import { countRowDocuments } from '@core/datasets/datasets';
import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Precondition,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { commitUnlessChanged } from '../../platform/conditional-commit';
import { getDatabase, parseDocument } from '../../platform/firebase';
import { pruneLoadHistory } from '../loads/load-documents';
import { isDueForPurge, purgeDataset } from '../purge-datasets';
import { getDatasetRef, storedDatasetSchema } from '../stored-dataset';
import {
  buildJob,
  getBlockDigestsRef,
  getJobCollection,
  getProgressRef,
  rowDocumentStateSchema,
} from './job-documents';
import { mergeRuns, selectRunsToMerge } from './merge-runs';
import { buildRowDeletions, buildRowWrites, createBlockReader, type RowWrites } from './row-documents';

/** Firestore's limit for a collection with an indexed sequential field, here `position`. */
const ROW_WRITES_PER_SECOND = 500;
export const MAX_JOB_ATTEMPTS = 10;

const jobSchema = z.object({
  datasetId: idSchema,
  expiresAt: timestampSchema,
  attemptCount: z.int().default(0),
});

/** Reads one consistent snapshot, without locks. */
function readJobState(jobRef: DocumentReference, datasetId: string) {
  async function readDocuments(transaction: Transaction) {
    const refs = [jobRef, getDatasetRef(datasetId), getProgressRef(datasetId), getBlockDigestsRef(datasetId)];
    const [job, dataset, progress, digests] = await transaction.getAll(...refs);
    if (!job?.exists) return { status: 'finished' } as const;
    if (!dataset?.exists || !progress?.exists) return { status: 'purged' } as const;
    return {
      status: 'active' as const,
      dataset: parseDocument(storedDatasetSchema, dataset),
      documents: rowDocumentStateSchema.parse({ ...progress.data(), ...digests?.data() }),
      jobPrecondition: { lastUpdateTime: job.updateTime },
      progressPrecondition: { lastUpdateTime: progress.updateTime },
    };
  }
  return getDatabase().runTransaction(readDocuments, { readOnly: true });
}

/** The checkpoint commits with the rows. Neither does after a change of those rows or another worker's write. */
async function commitRowWrites(
  datasetId: string,
  writes: RowWrites,
  precondition: Precondition,
): Promise<void> {
  const { blockDigests, ...progress } = writes.state;
  writes.batch
    .update(getProgressRef(datasetId), { ...progress, hasFailed: false }, precondition)
    .set(getBlockDigestsRef(datasetId), { blockDigests });
  const minDurationMs = (1000 * writes.writeCount) / ROW_WRITES_PER_SECOND;
  await Promise.all([commitUnlessChanged(writes.batch), sleep(minDurationMs)]);
}

/** Replaces an expired job with one in the current window, which fires the trigger again. */
async function renewJob(jobRef: DocumentReference, datasetId: string, attemptCount: number): Promise<void> {
  const nextJob = buildJob(datasetId, attemptCount);
  await getDatabase().batch().delete(jobRef).set(nextJob.ref, nextJob.data).commit();
}

/** The dataset's next change starts a new job. Until then the preview says that it is incomplete. */
async function abandonJob(jobRef: DocumentReference, datasetId: string): Promise<void> {
  logger.error(`The job of dataset ${datasetId} was abandoned after ${MAX_JOB_ATTEMPTS} attempts`);
  await commitUnlessChanged(getDatabase().batch().update(getProgressRef(datasetId), { hasFailed: true }));
  await jobRef.delete();
}

/**
 * Counts an attempt before it starts, so that one which ends its process counts too. Returns the job, or null
 * if it is finished, abandoned or renewed instead.
 */
async function startAttempt(snapshot: DocumentSnapshot) {
  if (!snapshot.exists) return null;
  const job = parseDocument(jobSchema, snapshot);
  if (job.attemptCount >= MAX_JOB_ATTEMPTS) {
    await abandonJob(snapshot.ref, job.datasetId);
    return null;
  }
  if (Date.now() >= job.expiresAt) {
    await renewJob(snapshot.ref, job.datasetId, job.attemptCount + 1);
    return null;
  }
  const count = getDatabase()
    .batch()
    .update(snapshot.ref, { attemptCount: FieldValue.increment(1) });
  return (await commitUnlessChanged(count)) ? job : null;
}

/**
 * Merges a dataset's runs and brings its row documents up to date. Each step starts from current documents
 * and commits only if they are unchanged, so repeated, late and concurrent invocations are harmless.
 */
export async function runDatasetJob(jobId: string): Promise<void> {
  const jobRef = getJobCollection().doc(jobId);
  const job = await startAttempt(await jobRef.get());
  if (!job) return;
  const { datasetId } = job;
  const readBlock = createBlockReader();
  while (Date.now() < job.expiresAt) {
    const state = await readJobState(jobRef, datasetId);
    if (state.status === 'purged') await jobRef.delete();
    if (state.status !== 'active') return;
    const { dataset, documents, progressPrecondition } = state;
    if (isDueForPurge(dataset, Date.now())) return purgeDataset(datasetId);

    const sourceRuns = selectRunsToMerge(dataset.manifest.runs);
    if (sourceRuns.length > 0) await mergeRuns(dataset, sourceRuns);

    if (documents.syncedRowCount < countRowDocuments(dataset)) {
      await commitRowWrites(
        datasetId,
        await buildRowWrites(dataset, documents, readBlock),
        progressPrecondition,
      );
    } else if (documents.documentCount > dataset.rowCount) {
      await commitRowWrites(datasetId, buildRowDeletions(dataset, documents), progressPrecondition);
    } else if (sourceRuns.length === 0) {
      await pruneLoadHistory(datasetId, Date.now());
      if (await commitUnlessChanged(getDatabase().batch().delete(jobRef, state.jobPrecondition))) return;
    }
  }
  await renewJob(jobRef, datasetId, 0);
}

/** Restarts the jobs whose trigger has exhausted its retries. */
export async function renewExpiredJobs(nowMs: number): Promise<void> {
  const expired = await getJobCollection().where('expiresAt', '<=', Timestamp.fromMillis(nowMs)).get();
  for (const job of expired.docs) await startAttempt(job);
}
