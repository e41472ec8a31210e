import { fieldTypeSchema } from '@core/datasets/fields';
import { type CollectionReference, type DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { deleteDocuments } from '../../platform/delete-documents';
import { getDatabase } from '../../platform/firebase';
import { getDatasetRef } from '../stored-dataset';
import { columnStatisticsSchema } from './column-statistics';

/** Bounds the memory that columns being read or written hold at once. */
export const COLUMN_CONCURRENCY = 8;
export const RUN_CONCURRENCY = 4;

/** Longer than any function runs, so no query still reads, and no load still commits, a deleted run. */
const GRACE_PERIOD_MS = 60 * 60_000;

const storedColumnSchema = columnStatisticsSchema.extend({ type: fieldTypeSchema, segmentCount: z.int() });

/** `datasets/{datasetId}/runs/{runId}`. `columns` is by column key, and omits those that are all blank. */
export const runDocumentSchema = z.object({ columns: z.record(z.string(), storedColumnSchema) });
export type RunDocument = z.infer<typeof runDocumentSchema>;

export function getRunRef(datasetId: string, runId: string): DocumentReference {
  return getDatasetRef(datasetId).collection('runs').doc(runId);
}

export function getSegmentCollection(datasetId: string): CollectionReference {
  return getDatasetRef(datasetId).collection('segments');
}

/** A run has a document here, under its id, exactly while no manifest names it. */
export function getUnreferencedRunCollection(): CollectionReference {
  return getDatabase().collection('unreferencedRuns');
}

export function buildUnreferencedRun(datasetId: string) {
  return { datasetId, expiresAt: Timestamp.fromMillis(Date.now() + GRACE_PERIOD_MS) };
}

export async function deleteUnreferencedRuns(nowMs: number): Promise<void> {
  const expired = await getUnreferencedRunCollection()
    .where('expiresAt', '<=', Timestamp.fromMillis(nowMs))
    .get();
  for (const run of expired.docs) {
    const datasetId = String(run.get('datasetId'));
    await deleteDocuments(getSegmentCollection(datasetId).where('runId', '==', run.id));
    await getDatabase().batch().delete(getRunRef(datasetId, run.id)).delete(run.ref).commit();
  }
}
