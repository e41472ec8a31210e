import type { ParsedInput } from '@core/api/callables';
import { countDaysUntilPurge } from '@core/dashboards/dashboard-writes';
import { DomainError } from '@core/errors/domain-error';

import { getDashboardCollection } from '../dashboards/dashboard-access';
import type { Caller } from '../platform/callable';
import { getDatabase } from '../platform/firebase';
import { requireDatasetAccess, requireModifiableDataset, writeNextVersion } from './dataset-access';
import { getDatasetRef } from './stored-dataset';

export function renameDataset({ datasetId, name }: ParsedInput<'renameDataset'>, { userId }: Caller) {
  return getDatabase().runTransaction(async (transaction) => {
    await requireModifiableDataset(datasetId, userId, transaction);
    transaction.update(getDatasetRef(datasetId), { name });
  });
}

export function archiveDataset({ datasetId }: ParsedInput<'archiveDataset'>, { userId }: Caller) {
  return getDatabase().runTransaction(async (transaction) => {
    const dataset = await requireDatasetAccess(datasetId, userId, transaction);
    if (dataset.archivedAt === null) writeNextVersion(transaction, dataset, { archivedAt: Date.now() });
  });
}

export function restoreDataset({ datasetId }: ParsedInput<'restoreDataset'>, { userId }: Caller) {
  return getDatabase().runTransaction(async (transaction) => {
    const dataset = await requireDatasetAccess(datasetId, userId, transaction);
    if (dataset.archivedAt === null) return;
    // The purge may already have deleted some segments of a dataset that is due.
    if (countDaysUntilPurge(dataset.archivedAt, Date.now()) === 0) throw new DomainError('datasetNotFound');
    writeNextVersion(transaction, dataset, { archivedAt: null });
  });
}

export async function getDatasetUsage({ datasetId }: ParsedInput<'getDatasetUsage'>, { userId }: Caller) {
  const { workspaceId } = await requireDatasetAccess(datasetId, userId);
  const [widgets, dashboards] = await Promise.all([
    getDatabase().collection('widgets').where('datasetId', '==', datasetId).select().get(),
    getDashboardCollection().where('workspaceId', '==', workspaceId).select('state', 'widgetIds').get(),
  ]);
  const widgetIds = new Set(widgets.docs.map((widget) => widget.id));
  const widgetCounts = dashboards.docs
    .filter((dashboard) => dashboard.get('state') !== 'archived')
    .map((dashboard) => (dashboard.get('widgetIds') as string[]).filter((id) => widgetIds.has(id)).length)
    .filter((widgetCount) => widgetCount > 0);
  return {
    widgetCount: widgetCounts.reduce((total, widgetCount) => total + widgetCount, 0),
    dashboardCount: widgetCounts.length,
  };
}
