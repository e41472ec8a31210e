import { timestampSchema } from '@core/common/primitives';
import { MS_PER_DAY, MS_PER_MINUTE } from '@core/time/calendar';
import { type QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { commitUnlessChanged } from '../platform/conditional-commit';
import { buildDueTime } from '../platform/due-work';
import { getDatabase } from '../platform/firebase';
import { scheduleLoadCheck } from './missing-loads';
import { getAlertCollection } from './stored-alerts';

/** A load takes its time stamp shortly before it commits, so consecutive scans overlap by this much. */
const SCAN_OVERLAP_MS = MS_PER_MINUTE;
const WRITE_CONCURRENCY = 10;

async function scheduleChecks(version: QueryDocumentSnapshot): Promise<void> {
  await scheduleLoadCheck(version.id, timestampSchema.parse(version.get('updatedAt')));
  const { docs } = await getAlertCollection()
    .where('datasetIds', 'array-contains', version.id)
    .select()
    .get();
  const { dueAt } = buildDueTime(Date.now());
  // One by one, because a user may delete an alert meanwhile.
  await pMap(docs, ({ ref }) => commitUnlessChanged(getDatabase().batch().update(ref, { dueAt })), {
    concurrency: WRITE_CONCURRENCY,
  });
}

/** Makes the alerts on each dataset due that was loaded since the last scan, and expects its next load. */
export async function scanLoadedDatasets(): Promise<void> {
  const startMs = Date.now();
  const cursor = await getDatabase().doc('scanCursors/loadedDatasets').get();
  const scannedUntil = timestampSchema.default(startMs - MS_PER_DAY).parse(cursor.get('scannedUntil'));
  const { docs } = await getDatabase()
    .collection('datasetVersions')
    .where('updatedAt', '>', Timestamp.fromMillis(scannedUntil))
    .get();
  await pMap(docs, scheduleChecks, { concurrency: WRITE_CONCURRENCY });
  await cursor.ref.set({ scannedUntil: startMs - SCAN_OVERLAP_MS });
}
