// What a portal publishes changes far less often than its filter sheet asks. Every call checks it with two reads.
import { type Dashboard, dashboardSchema } from '@core/dashboards/dashboards';
import { AggregateField, type DocumentData } from 'firebase-admin/firestore';

import { getDashboardCollection } from '../dashboards/dashboard-access';
import { createSharedCache } from '../memory/shared-cache';
import { limitReadDuration } from '../platform/read-timeout';
import { loadPortalSnapshot } from './portal-snapshot';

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

function getWidgetKey(
  { revision, updatedAt }: Pick<Dashboard, 'revision' | 'updatedAt'>,
  widgetId: string,
): string {
  return [widgetId, revision, updatedAt].join('/');
}

/** The published dashboards as they are now, or newer. Never modify the result. */
export async function readPublishedDashboards(workspaceId: string): Promise<Dashboard[]> {
  const fingerprint = await readFingerprint(workspaceId);
  return dashboardLists.getOrLoad(fingerprint, async () => {
    const entries = await loadPortalSnapshot(workspaceId, fingerprint);
    for (const { dashboard, widgets } of entries) {
      for (const [id, data] of Object.entries(widgets))
        widgetDocuments.set(getWidgetKey(dashboard, id), { data });
    }
    return entries.map(({ dashboard }) => dashboardSchema.parse(dashboard));
  });
}

/**
 * The rules let nobody write a published dashboard's widget without raising its revision. `readWidget` must start
 * after `dashboard` was read, so that its result is never older than that revision.
 */
export async function loadPublishedWidget(
  dashboard: Dashboard,
  widgetId: string,
  readWidget: () => Promise<DocumentData | undefined>,
): Promise<DocumentData | undefined> {
  const key = getWidgetKey(dashboard, widgetId);
  return (await widgetDocuments.getOrLoad(key, async () => ({ data: await readWidget() }))).data;
}
