// The emulator waits for running triggers when it stops, and never retries one after a restart.
// A job ends when its document is removed, and its trigger fires again when the document is put back.
import { getJobCollection } from '@server/datasets/jobs/job-documents';
import { getDatabase } from '@server/platform/firebase';
import type { CollectionReference } from 'firebase-admin/firestore';

function getPausedJobCollection(): CollectionReference {
  return getDatabase().collection('devPausedJobs');
}

async function moveDocuments(source: CollectionReference, target: CollectionReference): Promise<void> {
  const batch = getDatabase().batch();
  for (const document of (await source.get()).docs) {
    batch.set(target.doc(document.id), document.data()).delete(document.ref);
  }
  await batch.commit();
}

export function pauseDatasetJobs(): Promise<void> {
  return moveDocuments(getJobCollection(), getPausedJobCollection());
}

export function resumeDatasetJobs(): Promise<void> {
  return moveDocuments(getPausedJobCollection(), getJobCollection());
}
