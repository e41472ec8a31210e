// The bookmarks, alerts and default views that rely on a field. Other members' are only counted.
import { alertSchema } from '@core/alerts/alerts';
import type { AffectedViews } from '@core/api/fields';
import type { Dashboard } from '@core/dashboards/dashboards';
import { listFields, listReferenceTargets } from '@core/datasets/datasets';
import { listReferences } from '@core/datasets/field-references';
import { findFieldById, getBaseType } from '@core/datasets/fields';
import { type Filter, filterListSchema } from '@core/queries/filters';
import { mapMetricDefinition } from '@core/queries/metric-filters';
import { canReadDashboard } from '@core/workspaces/permissions';
import type { Member } from '@core/workspaces/workspaces';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { z } from 'zod';

import { getDatabase } from '../../platform/firebase';
import { linkDataset } from '../lookups/linked-dataset';
import { readAllDependentDatasets } from '../lookups/lookup-graph';
import { findDataset, type StoredDataset } from '../stored-dataset';

const DASHBOARD_CONCURRENCY = 10;

const bookmarkUseSchema = z.object({
  userId: z.string(),
  name: z.string(),
  filters: filterListSchema,
  globalFilters: filterListSchema.default([]),
});
const alertUseSchema = alertSchema.pick({
  userId: true,
  widgetKey: true,
  filters: true,
  subject: true,
  condition: true,
});

/** What a change of fields takes away. */
interface FieldLoss {
  /** By dataset id: the fields and metrics that are deleted or get another type. */
  targets: ReadonlyMap<string, readonly { id: string }[]>;
  /** By id: the widgets that stop working. */
  widgets: ReadonlyMap<string, { key: string }>;
}

function listLostTargets(before: StoredDataset, after: StoredDataset): { id: string }[] {
  const getType = (dataset: StoredDataset, id: string) => {
    const field = findFieldById(listFields(dataset), id);
    return field && getBaseType(field.type);
  };
  const remainingTargets = listReferenceTargets(after);
  return listReferenceTargets(before).filter(
    ({ id }) => !findFieldById(remainingTargets, id) || getType(before, id) !== getType(after, id),
  );
}

/** What `dataset` and the datasets that look it up lose once it has become `changed`. */
export async function findLostTargets(
  dataset: StoredDataset,
  changed: StoredDataset,
): Promise<FieldLoss['targets']> {
  const readChangedDataset = async (id: string) => (id === changed.id ? changed : findDataset(id));
  const targets = new Map([[dataset.id, listLostTargets(dataset, changed)]]);
  for (const dependent of await readAllDependentDatasets(dataset)) {
    const [before, after] = await Promise.all([
      linkDataset(dependent),
      linkDataset(dependent, readChangedDataset),
    ]);
    targets.set(dependent.id, listLostTargets(before.dataset, after.dataset));
  }
  return targets;
}

/** `filters` are stored ones, and so refer to ids. */
function includesLostField(
  filters: readonly Filter[],
  { datasetIds }: Dashboard,
  { targets }: FieldLoss,
): boolean {
  const isLost = (datasetId: string, id: string) =>
    findFieldById(targets.get(datasetId) ?? [], id) !== undefined;
  return filters.some(({ field, fieldIds, condition }) => {
    const metric = condition?.metric;
    const metricIds = metric ? listReferences(metric.ids ?? metric, mapMetricDefinition) : [];
    return datasetIds.some(
      (datasetId) =>
        isLost(datasetId, fieldIds?.[datasetId] ?? field) ||
        metricIds.some((id) => isLost(metric?.datasetId ?? datasetId, id)),
    );
  });
}

/** Streams, since every member may have many. Skips invalid documents, since members write bookmarks directly. */
async function* streamDocuments<Schema extends z.ZodObject>(
  collection: 'alerts' | 'bookmarks',
  dashboardId: string,
  schema: Schema,
): AsyncGenerator<z.output<Schema>> {
  const snapshots = getDatabase()
    .collection(collection)
    .where('dashboardId', '==', dashboardId)
    .select(...Object.keys(schema.shape))
    .stream() as AsyncIterable<QueryDocumentSnapshot>;
  for await (const snapshot of snapshots) {
    const parsed = schema.safeParse(snapshot.data());
    if (parsed.success) yield parsed.data;
  }
}

export async function findAffectedViews(
  member: Member,
  dashboards: readonly Dashboard[],
  loss: FieldLoss,
): Promise<AffectedViews> {
  const views: AffectedViews = {
    defaultViewTitles: [],
    bookmarkNames: [],
    otherBookmarkCount: 0,
    alerts: [],
    otherAlertCount: 0,
  };

  async function addViews(dashboard: Dashboard): Promise<void> {
    const isReadable = canReadDashboard(member, dashboard);
    const isAffected = (filters: readonly Filter[]) => includesLostField(filters, dashboard, loss);
    if (isReadable && isAffected(dashboard.defaultView.filters))
      views.defaultViewTitles.push(dashboard.title);

    for await (const bookmark of streamDocuments('bookmarks', dashboard.id, bookmarkUseSchema)) {
      if (!isAffected([...bookmark.globalFilters, ...bookmark.filters])) continue;
      if (isReadable && bookmark.userId === member.userId) views.bookmarkNames.push(bookmark.name);
      else views.otherBookmarkCount++;
    }

    const brokenKeys = dashboard.widgetIds.map((widgetId) => loss.widgets.get(widgetId)?.key);
    for await (const alert of streamDocuments('alerts', dashboard.id, alertUseSchema)) {
      if (!brokenKeys.includes(alert.widgetKey) && !isAffected(alert.filters)) continue;
      if (isReadable && alert.userId === member.userId)
        views.alerts.push({ subject: alert.subject, condition: alert.condition });
      else views.otherAlertCount++;
    }
  }

  await pMap(
    dashboards.filter(({ datasetIds }) => datasetIds.some((id) => loss.targets.get(id)?.length)),
    addViews,
    { concurrency: DASHBOARD_CONCURRENCY },
  );
  return views;
}
