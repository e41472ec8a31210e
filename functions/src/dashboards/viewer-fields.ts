// A published dashboard stores, for each dataset, the fields open to viewers. A list never follows the data.
import { isDeepStrictEqual } from 'node:util';

import { type Dashboard, dashboardSchema } from '@core/dashboards/dashboards';
import { proposeViewerFields } from '@core/dashboards/viewer-fields';
import { createIdMapper, createNameMapper } from '@core/datasets/field-references';
import { mapWidgetFields } from '@core/widgets/widget-fields';
import { type WidgetDefinition, widgetDefinitionSchema } from '@core/widgets/widgets';
import { FieldPath } from 'firebase-admin/firestore';

import { createRowAccess, OPEN_ROWS, type RowAccess } from '../access/row-access';
import { linkDataset } from '../datasets/lookups/linked-dataset';
import { getDatasetRef, type StoredDataset, storedDatasetSchema } from '../datasets/stored-dataset';
import { retryOnConflict } from '../platform/conditional-commit';
import { parseDocument } from '../platform/firebase';
import { getMemberRef } from '../platform/membership';
import { loadAnonymousCategories, loadProfiles } from '../queries/load-profiles';
import { createQueryDocuments } from '../queries/query-documents';
import { createTableProvider } from '../queries/table-provider';
import { getDashboardCollection, getWidgetsQuery } from './dashboard-access';

/** An owner reads the proposal, which therefore must not depend on rows that are hidden from them. */
async function readOwnerAccess(workspaceId: string, ownerId: string): Promise<RowAccess> {
  if (!(await getMemberRef(workspaceId, ownerId).get()).exists) return OPEN_ROWS;
  const documents = createQueryDocuments({ userId: ownerId });
  const [readers, calendar] = await Promise.all([
    documents.readReaders(workspaceId),
    documents.readCalendar(workspaceId),
  ]);
  return calendar ? createRowAccess(readers, calendar) : OPEN_ROWS;
}

/** The ids of the proposed fields. `widgets` are as stored, with field ids. */
async function computeProposal(
  dataset: StoredDataset,
  widgets: readonly WidgetDefinition[],
  access: RowAccess,
): Promise<string[]> {
  const provider = createTableProvider(await linkDataset(dataset), access);
  const { fields, renames } = provider;
  const textProfiles = await loadProfiles(
    provider,
    fields.filter(({ type }) => type === 'text'),
  );
  const categories = await loadAnonymousCategories(provider, textProfiles);
  const ownWidgets = widgets
    .filter(({ datasetId }) => datasetId === dataset.id)
    .map((widget) => mapWidgetFields(widget, createNameMapper(renames)));
  return proposeViewerFields(fields, ownWidgets, categories).map(createIdMapper(renames));
}

/** The dashboard's valid widgets. */
async function readWidgetDefinitions({ id, widgetIds }: Dashboard): Promise<WidgetDefinition[]> {
  const { docs } = await getWidgetsQuery(id).get();
  return docs
    .filter((widget) => widgetIds.includes(widget.id))
    .flatMap((widget) => widgetDefinitionSchema.safeParse(widget.data()).data ?? []);
}

/** `viewerFields`, plus the proposal for each of the workspace's datasets that `widgets` use and it lacks. */
export async function completeViewerFields(
  { workspaceId, ownerId, viewerFields }: Pick<Dashboard, 'workspaceId' | 'ownerId' | 'viewerFields'>,
  widgets: readonly WidgetDefinition[],
): Promise<Dashboard['viewerFields']> {
  const completed = { ...viewerFields };
  for (const datasetId of new Set(widgets.flatMap((widget) => widget.datasetId ?? []))) {
    if (completed[datasetId]) continue;
    const snapshot = await getDatasetRef(datasetId).get();
    if (snapshot.get('workspaceId') !== workspaceId) continue;
    const access = await readOwnerAccess(workspaceId, ownerId);
    completed[datasetId] = await computeProposal(
      parseDocument(storedDatasetSchema, snapshot),
      widgets,
      access,
    );
  }
  return completed;
}

/** Returns a published dashboard's lists, after storing the proposal for each dataset that has none. */
export function ensureViewerFields(dashboardId: string): Promise<Dashboard['viewerFields']> {
  return retryOnConflict(async () => {
    const snapshot = await getDashboardCollection().doc(dashboardId).get();
    if (snapshot.get('state') !== 'published') return {};
    const dashboard = parseDocument(dashboardSchema, snapshot);
    const viewerFields = await completeViewerFields(dashboard, await readWidgetDefinitions(dashboard));
    if (!isDeepStrictEqual(viewerFields, dashboard.viewerFields)) {
      // The revision stays: this is nobody's edit, so an open editor must not see a conflict.
      await snapshot.ref.update({ viewerFields }, { lastUpdateTime: snapshot.updateTime });
    }
    return viewerFields;
  });
}

/** Runs before a load, so that its rows cannot enter the proposal of a dashboard that is already published. */
export async function ensureViewerFieldsOfDataset(datasetId: string): Promise<void> {
  const listPath = new FieldPath('viewerFields', datasetId);
  const { docs } = await getDashboardCollection()
    .where('datasetIds', 'array-contains', datasetId)
    .where('state', '==', 'published')
    .select(listPath)
    .get();
  for (const dashboard of docs) if (!dashboard.get(listPath)) await ensureViewerFields(dashboard.id);
}
