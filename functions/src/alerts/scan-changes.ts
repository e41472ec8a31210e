import { timestampSchema } from '@core/common/primitives';
import { MS_PER_DAY, MS_PER_MINUTE } from '@core/time/calendar';
import { type Query, type QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { getDashboardCollection } from '../dashboards/dashboard-access';
import { commitUnlessChanged } from '../platform/conditional-commit';
import { buildDueTime } from '../platform/due-work';
import { getDatabase } from '../platform/firebase';
import { scheduleLoadCheck } from './missing-loads';
import { getAlertCollection } from './stored-alerts';

/** A change takes its time stamp shortly before it commits, so consecutive scans overlap by this much. */
const SCAN_OVERLAP_MS = MS_PER_MINUTE;
const WRITE_CONCURRENCY = 10;

async function scheduleAlerts(alerts: Query): Promise<void> {
  const { docs } = await alerts.select().get();
  const { dueAt } = buildDueTime(Date.now());
  // One by one, because a user may delete an alert meanwhile.
  await pMap(docs, ({ ref }) => commitUnlessChanged(getDatabase().batch().update(ref, { dueAt })), {
    concurrency: WRITE_CONCURRENCY,
  });
}

async function scheduleDatasetChecks(version: QueryDocumentSnapshot): Promise<void> {
  await scheduleLoadCheck(version.id, timestampSchema.parse(version.get('updatedAt')));
  await scheduleAlerts(getAlertCollection().where('datasetIds', 'array-contains', version.id));
}

function scheduleDashboardAlerts({ id }: QueryDocumentSnapshot): Promise<void> {
  return scheduleAlerts(getAlertCollection().where('dashboardId', '==', id));
}

function scheduleMemberAlerts(member: QueryDocumentSnapshot): Promise<void> {
  return scheduleAlerts(
    getAlertCollection()
      .where('userId', '==', member.get('userId'))
      .where('workspaceId', '==', member.get('workspaceId')),
  );
}

/**
 * Makes each alert due whose rows, dashboard or user's access changed since the last scan, so that it keeps nothing
 * that its user may no longer see. It also expects the next load of each loaded dataset.
 */
export async function scanChanges(): Promise<void> {
  const startMs = Date.now();
  const cursor = await getDatabase().doc('scanCursors/changes').get();
  const since = Timestamp.fromMillis(
    timestampSchema.default(startMs - MS_PER_DAY).parse(cursor.get('scannedUntil')),
  );
  const versions = await getDatabase().collection('datasetVersions').where('updatedAt', '>', since).get();
  const dashboards = await getDashboardCollection()
    .orderBy('updatedAt')
    .startAfter(since)
    .endAt(Timestamp.fromMillis(startMs))
    .select()
    .get();
  const members = await getDatabase().collection('members').where('accessChangedAt', '>', since).get();
  const options = { concurrency: WRITE_CONCURRENCY };
  await pMap(versions.docs, scheduleDatasetChecks, options);
  await pMap(dashboards.docs, scheduleDashboardAlerts, options);
  await pMap(members.docs, scheduleMemberAlerts, options);
  await cursor.ref.set({ scannedUntil: startMs - SCAN_OVERLAP_MS });
}
