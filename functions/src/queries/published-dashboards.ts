// What a portal publishes changes far less often than its filter sheet asks. Every call checks it with two reads.
import { type Dashboard, dashboardSchema } from '@core/dashboards/dashboards';
import { DomainError } from '@core/errors/domain-error';
import DataLoader from 'dataloader';
import { AggregateField, type DocumentData } from 'firebase-admin/firestore';

import { getDashboardCollection } from '../dashboards/dashboard-access';
import { createSharedCache } from '../memory/shared-cache';
import { getDatabase, parseDocument } from '../platform/firebase';
import { limitReadDuration } from '../platform/read-timeout';
import { loadPortalSnapshot } from './portal-snapshot';

interface WidgetRequest {
  dashboard: Dashboard;
  widgetId: string;
}

/** `data` is undefined for a missing document. */
interface WidgetDocument {
  data: DocumentData | undefined;
}

const dashboardLists = createSharedCache<Dashboard[]>();
const widgetDocuments = createSharedCache<WidgetDocument>();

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
 * Reads the dashboards again, in one snapshot with the widgets. A widget of a later revision is refused with an error
 * that the app retries, because the caller was authorised by the earlier one.
 */
async function readWidgets(requests: readonly WidgetRequest[]): Promise<(WidgetDocument | Error)[]> {
  const database = getDatabase();
  const widgetRefs = requests.map(({ widgetId }) => database.collection('widgets').doc(widgetId));
  const dashboardIds = new Set(requests.map(({ dashboard }) => dashboard.id));
  const dashboardRefs = Array.from(dashboardIds, (id) => getDashboardCollection().doc(id));
  const snapshots = await limitReadDuration(database.getAll(...widgetRefs, ...dashboardRefs));
  const revisionsById = new Map(
    snapshots
      .slice(widgetRefs.length)
      .filter(({ exists }) => exists)
      .map((snapshot) => [snapshot.id, parseDocument(dashboardSchema, snapshot).revision]),
  );
  return requests.map(({ dashboard }, index) =>
    revisionsById.get(dashboard.id) === dashboard.revision
      ? { data: snapshots[index]!.data() }
      : new DomainError('serverBusy'),
  );
}

/**
 * For one call: gives a widget as it was at the revision of the published `dashboard`. The rules let nobody write such
 * a widget without raising the revision.
 */
export function createPublishedWidgetLoader() {
  const loader = new DataLoader(readWidgets, { cache: false });
  return async (dashboard: Dashboard, widgetId: string): Promise<DocumentData | undefined> => {
    const key = getWidgetKey(dashboard, widgetId);
    return (await widgetDocuments.getOrLoad(key, () => loader.load({ dashboard, widgetId }))).data;
  };
}
