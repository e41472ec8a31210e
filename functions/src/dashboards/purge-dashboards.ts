import { ARCHIVE_RETENTION_DAYS } from '@core/common/limits';
import { MS_PER_DAY } from '@core/time/calendar';
import { Timestamp } from 'firebase-admin/firestore';

import { deleteDocuments } from '../platform/delete-documents';
import { getDatabase } from '../platform/firebase';
import { getDashboardCollection, getWidgetsQuery } from './dashboard-access';

/** Deletes the dashboard document last, so that the next run finds and completes an interrupted purge. */
export async function purgeDashboard(dashboardId: string): Promise<void> {
  const dashboardRef = getDashboardCollection().doc(dashboardId);
  await Promise.all([
    deleteDocuments(getWidgetsQuery(dashboardId)),
    deleteDocuments(dashboardRef.collection('images')),
    deleteDocuments(getDatabase().collection('bookmarks').where('dashboardId', '==', dashboardId)),
  ]);
  await dashboardRef.delete();
}

export async function purgeExpiredDashboards(nowMs: number): Promise<void> {
  const cutoff = Timestamp.fromMillis(nowMs - ARCHIVE_RETENTION_DAYS * MS_PER_DAY);
  const expired = await getDashboardCollection().where('archivedAt', '<=', cutoff).select().get();
  for (const { id } of expired.docs) await purgeDashboard(id);
}
