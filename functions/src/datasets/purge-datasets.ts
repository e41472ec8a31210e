import { ARCHIVE_RETENTION_DAYS } from '@core/common/limits';
import { MS_PER_DAY } from '@core/time/calendar';
import { Timestamp } from 'firebase-admin/firestore';

import { deleteDocuments } from '../platform/delete-documents';
import { getDatabase } from '../platform/firebase';
import { getVersionRef } from './dataset-access';
import { getJobCollection, getProgressRef } from './jobs/job-documents';
import { getLoaderKeysQuery } from './loader/loader-keys';
import { getDatasetRef, type StoredDataset } from './stored-dataset';

/** A dataset that was archived at or before this time can no longer be restored. */
export function getPurgeCutoff(nowMs: number): number {
  return nowMs - ARCHIVE_RETENTION_DAYS * MS_PER_DAY;
}

export function isDueForPurge({ archivedAt }: StoredDataset, nowMs: number): boolean {
  return archivedAt !== null && archivedAt <= getPurgeCutoff(nowMs);
}

/** The dataset must be closed to loads: archived, or in a workspace that has lost its members. */
export async function purgeDataset(datasetId: string): Promise<void> {
  // Without its progress document, a running job can write no further row documents.
  await getProgressRef(datasetId).delete();
  await Promise.all([
    deleteDocuments(getJobCollection().where('datasetId', '==', datasetId)),
    deleteDocuments(getLoaderKeysQuery(datasetId)),
  ]);
  const database = getDatabase();
  const datasetRef = getDatasetRef(datasetId);
  for (const collection of await datasetRef.listCollections()) await database.recursiveDelete(collection);
  // Deleted last, so that an interrupted purge is found again.
  await database.batch().delete(getVersionRef(datasetId)).delete(datasetRef).commit();
}

export async function purgeExpiredDatasets(nowMs: number): Promise<void> {
  const cutoff = Timestamp.fromMillis(getPurgeCutoff(nowMs));
  const expired = await getDatabase().collection('datasets').where('archivedAt', '<=', cutoff).select().get();
  for (const { id } of expired.docs) await purgeDataset(id);
}
