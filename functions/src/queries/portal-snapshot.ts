// A large portal's dashboards and widgets are also kept in one document, so that a new instance need not read them all.
import { gunzipSync, gzipSync } from 'node:zlib';

import { dashboardSchema } from '@core/dashboards/dashboards';
import type { DocumentData, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { getDashboardCollection, getWidgetsQuery } from '../dashboards/dashboard-access';
import { getDatabase, parseDocument } from '../platform/firebase';
import { limitReadDuration } from '../platform/read-timeout';

/** Documents as they are stored, since another release may parse them differently. */
interface PortalEntry {
  dashboard: DocumentData & { id: string; revision: number; updatedAt: number };
  /** By widget id. */
  widgets: Record<string, DocumentData>;
}

const MIN_STORED_DASHBOARDS = 20;
/** Below Firestore's 1 MiB per document. */
const MAX_STORED_BYTES = 1_000_000;
const READ_CONCURRENCY = 20;

async function readEntry(
  transaction: Transaction,
  snapshot: QueryDocumentSnapshot,
  known: PortalEntry | undefined,
): Promise<PortalEntry> {
  const { id, revision, updatedAt } = parseDocument(dashboardSchema, snapshot);
  const dashboard = { ...snapshot.data(), id, revision, updatedAt };
  if (known?.dashboard.revision === revision && known.dashboard.updatedAt === updatedAt)
    return { dashboard, widgets: known.widgets };
  const { docs } = await limitReadDuration(transaction.get(getWidgetsQuery(id)));
  return { dashboard, widgets: Object.fromEntries(docs.map((widget) => [widget.id, widget.data()])) };
}

/** In one transaction, so that no widget is newer than the dashboard that decides who may read it. */
function readEntries(workspaceId: string, knownEntries: PortalEntry[]): Promise<PortalEntry[]> {
  const knownById = new Map(knownEntries.map((entry) => [entry.dashboard.id, entry]));
  const publishedQuery = getDashboardCollection()
    .where('workspaceId', '==', workspaceId)
    .where('state', '==', 'published');
  return getDatabase().runTransaction(
    async (transaction) => {
      const { docs } = await limitReadDuration(transaction.get(publishedQuery));
      return pMap(docs, (snapshot) => readEntry(transaction, snapshot, knownById.get(snapshot.id)), {
        concurrency: READ_CONCURRENCY,
      });
    },
    { readOnly: true },
  );
}

/** The published dashboards as they were at `fingerprint`, or newer. */
export async function loadPortalSnapshot(workspaceId: string, fingerprint: string): Promise<PortalEntry[]> {
  const snapshotRef = getDatabase().collection('portalSnapshots').doc(workspaceId);
  const stored = await limitReadDuration(snapshotRef.get());
  const storedEntries = stored.exists
    ? (JSON.parse(gunzipSync(stored.get('bytes') as Buffer).toString()) as PortalEntry[])
    : [];
  if (stored.get('fingerprint') === fingerprint) return storedEntries;

  const entries = await readEntries(workspaceId, storedEntries);
  const bytes = gzipSync(JSON.stringify(entries));
  if (entries.length >= MIN_STORED_DASHBOARDS && bytes.length <= MAX_STORED_BYTES)
    await snapshotRef.set({ workspaceId, fingerprint, bytes });
  else if (stored.exists) await snapshotRef.delete();
  return entries;
}
