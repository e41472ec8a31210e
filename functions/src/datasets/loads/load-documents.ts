import { loadSchema } from '@core/datasets/datasets';
import type { CollectionReference, DocumentReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { computeDigest } from '../../platform/digest';
import { writeNextVersion } from '../dataset-access';
import { buildJob } from '../jobs/job-documents';
import { countRows } from '../segments/manifest';
import { buildUnreferencedRun, getUnreferencedRunRef } from '../segments/segment-store';
import { getDatasetRef, type StoredDataset } from '../stored-dataset';

/** Adds the properties by which a job finds the load that holds a row. */
export const storedLoadSchema = loadSchema.extend({
  /** Null once the load is undone. */
  lineageId: z.string().nullable(),
  /** Exclusive. */
  endPosition: z.int(),
});
export type StoredLoad = z.infer<typeof storedLoadSchema>;

type RowState = Pick<StoredDataset, 'manifest' | 'undoManifest' | 'undoableLoadId'>;

export function getLoadCollection(datasetId: string): CollectionReference {
  return getDatasetRef(datasetId).collection('loads');
}

/** Records the mode and content digest for which a batch id was used. */
export function getBatchRef(datasetId: string, batchId: string): DocumentReference {
  return getDatasetRef(datasetId).collection('batches').doc(computeDigest(batchId));
}

function getRunIds({ manifest, undoManifest }: RowState): Set<string> {
  return new Set([...manifest.runs, ...(undoManifest?.runs ?? [])].map((run) => run.id));
}

/** The one write that changes a dataset's rows. It also queues the job that follows every such change. */
export function writeRowState(transaction: Transaction, dataset: StoredDataset, next: RowState): void {
  writeNextVersion(transaction, dataset, {
    ...next,
    rowCount: countRows(next.manifest.runs),
    updatedAt: Date.now(),
  });

  const previousRunIds = getRunIds(dataset);
  const nextRunIds = getRunIds(next);
  for (const runId of nextRunIds) {
    if (!previousRunIds.has(runId)) transaction.delete(getUnreferencedRunRef(runId));
  }
  for (const runId of previousRunIds) {
    if (!nextRunIds.has(runId))
      transaction.set(getUnreferencedRunRef(runId), buildUnreferencedRun(dataset.id));
  }

  const job = buildJob(dataset.id);
  transaction.set(job.ref, job.data);
}
