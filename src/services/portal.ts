import { type CatalogEntry, catalogEntrySchema } from '@core/api/portal';
import { type PortalChoices, portalChoicesSchema } from '@core/portal/portal-choices';
import { type StoredWidget, storedWidgetSchema } from '@core/widgets/stored-widgets';
import { getMemberId } from '@core/workspaces/workspaces';

import { commitWrite } from '@/lib/commit-write';
import { getDocumentRef } from '@/lib/firebase';

import { queryDataset } from './dataset-queries';

let lastWrite = Promise.resolve();

/** Parsed again, because a newer server passes on widgets that this release does not know. */
export async function fetchCatalog(workspaceId: string): Promise<CatalogEntry[]> {
  const { entries } = await queryDataset({ kind: 'catalog', workspaceId });
  return catalogEntrySchema.array().parse(entries);
}

/** The server caches widgets by the dashboard's revision, whereas Firestore bills one read for each. */
export async function fetchWidgets(dashboardId: string): Promise<StoredWidget[]> {
  const { widgets } = await queryDataset({ kind: 'definitions', dashboardId });
  // An invalid document is left out, so that it cannot hide the others.
  return widgets.flatMap((widget) => storedWidgetSchema.safeParse(widget).data ?? []);
}

/** Changes the stored choices, so that those of another device are kept. Concurrent writes would conflict, so they queue. */
export function updatePortalChoices(
  { workspaceId, userId }: { workspaceId: string; userId: string },
  applyChange: (choices: PortalChoices) => PortalChoices,
): Promise<void> {
  const write = () =>
    commitWrite(async (transaction) => {
      const choicesRef = getDocumentRef('portalChoices', getMemberId(workspaceId, userId));
      const stored = portalChoicesSchema.parse((await transaction.get(choicesRef)).data() ?? {});
      transaction.set(choicesRef, { workspaceId, userId, ...applyChange(stored) });
    });
  lastWrite = lastWrite.then(write, write);
  return lastWrite;
}
