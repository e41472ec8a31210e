// What a portal publishes changes far less often than its filter sheet asks. Every call checks it with two reads.
import { type Dashboard, dashboardSchema } from '@core/dashboards/dashboards';
import { AggregateField, type DocumentData } from 'firebase-admin/firestore';

import { getDashboardCollection } from '../dashboards/dashboard-access';
import { createSharedCache } from '../memory/shared-cache';
import { parseDocument } from '../platform/firebase';
import { limitReadDuration } from '../platform/read-timeout';

const dashboardLists = createSharedCache<Dashboard[]>();
const widgetDocuments = createSharedCache<{ data: DocumentData | undefined }>();

/**
 * Changes with every save, Publish, Unpublish and Delete in the workspace, since each raises a revision. A purge
 * lowers the sum, so later saves could restore an earlier one, but never with the same latest write.
 */
async function readFingerprint(workspaceId: string): Promise<string> {
  const totals = getDashboardCollection()
    .where('workspaceId', '==', workspaceId)
    .aggregate({ revisionSum: AggregateField.sum('revision') });
  const latest = getDashboardCollection()
    .where('workspaceId', '==', workspaceId)
    .orderBy('updatedAt', 'desc')
    .limit(1)
    .select();
  const [totalsSnapshot, { docs }] = await limitReadDuration(Promise.all([totals.get(), latest.get()]));
  return [workspaceId, totalsSnapshot.data().revisionSum, docs[0]?.updateTime.valueOf()].join('/');
}

/** The published dashboards as they are now, or newer. Never modify the result. */
export async function readPublishedDashboards(workspaceId: string): Promise<Dashboard[]> {
  return dashboardLists.getOrLoad(await readFingerprint(workspaceId), async () => {
    const { docs } = await limitReadDuration(
      getDashboardCollection()
        .where('workspaceId', '==', workspaceId)
        .where('state', '==', 'published')
        .get(),
    );
    return docs.map((snapshot) => parseDocument(dashboardSchema, snapshot));
  });
}

/**
 * The rules let nobody write a published dashboard's widget without raising its revision. `readWidget` must start
 * after `dashboard` was read, so that its result is never older than that revision.
 */
export async function loadPublishedWidget(
  { revision, updatedAt }: Dashboard,
  widgetId: string,
  readWidget: () => Promise<DocumentData | undefined>,
): Promise<DocumentData | undefined> {
  const key = [widgetId, revision, updatedAt].join('/');
  return (await widgetDocuments.getOrLoad(key, async () => ({ data: await readWidget() }))).data;
}
