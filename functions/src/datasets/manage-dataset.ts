import type { ParsedInput } from '@core/api/callables';
import { listFields } from '@core/datasets/datasets';
import { findField, isDateType } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import { MS_PER_DAY } from '@core/time/calendar';

import { prepareRuleUpdates } from '../access/redefined-rules';
import { findBrokenDependentWidgets } from '../dashboards/broken-widgets';
import { getDashboardCollection } from '../dashboards/dashboard-access';
import { getCapacity } from '../memory/capacity';
import type { Caller } from '../platform/callable';
import { getDatabase } from '../platform/firebase';
import { requireMember } from '../platform/membership';
import {
  changeDataset,
  requireDatasetAccess,
  requireModifiableDataset,
  writeNextVersion,
} from './dataset-access';
import { buildJob } from './jobs/job-documents';
import { linkDataset } from './lookups/linked-dataset';
import { getPurgeCutoff, isDueForPurge } from './purge-datasets';
import { getDatasetRef } from './stored-dataset';

export function renameDataset({ datasetId, name }: ParsedInput<'renameDataset'>, { userId }: Caller) {
  return getDatabase().runTransaction(async (transaction) => {
    await requireModifiableDataset(datasetId, userId, transaction);
    transaction.update(getDatasetRef(datasetId), { name });
  });
}

export function setMainDate({ datasetId, field: name }: ParsedInput<'setMainDate'>, { userId }: Caller) {
  return changeDataset(datasetId, userId, async (dataset) => {
    const field = findField(listFields((await linkDataset(dataset)).dataset), name);
    if (!field || !isDateType(field.type)) throw new DomainError('mainDateNotDate', { field: name });
    return { mainDateFieldId: field.id };
  });
}

export async function getDatasetLimits({ workspaceId }: ParsedInput<'getDatasetLimits'>, { userId }: Caller) {
  await requireMember(workspaceId, userId, 'build');
  const { maxDatasetRows, maxDatasetBytes } = getCapacity();
  return { maxRowCount: maxDatasetRows, maxByteCount: maxDatasetBytes };
}

export function archiveDataset({ datasetId }: ParsedInput<'archiveDataset'>, { userId }: Caller) {
  return getDatabase().runTransaction(async (transaction) => {
    const dataset = await requireDatasetAccess(datasetId, userId, transaction);
    if (dataset.archivedAt !== null) return;
    const changes = { archivedAt: Date.now() };
    const writeRuleUpdates = await prepareRuleUpdates(transaction, dataset, { ...dataset, ...changes });
    writeNextVersion(transaction, dataset, changes);
    writeRuleUpdates();
  });
}

export function restoreDataset({ datasetId }: ParsedInput<'restoreDataset'>, { userId }: Caller) {
  return getDatabase().runTransaction(async (transaction) => {
    const dataset = await requireDatasetAccess(datasetId, userId, transaction);
    if (dataset.archivedAt === null) return;
    // The purge may already have deleted some segments of a dataset that is due.
    if (isDueForPurge(dataset, Date.now())) throw new DomainError('datasetNotFound');
    writeNextVersion(transaction, dataset, { archivedAt: null });
  });
}

/** The rows stop counting at once, for the workspace's size and time zone. A job then purges the documents. */
export function deleteArchivedDataset(
  { datasetId }: ParsedInput<'deleteArchivedDataset'>,
  { userId }: Caller,
) {
  return getDatabase().runTransaction(async (transaction) => {
    const dataset = await requireDatasetAccess(datasetId, userId, transaction);
    if (dataset.archivedAt === null) throw new DomainError('datasetNotArchived');
    // A day before the cutoff, so that a device whose clock is behind hides it too.
    const archivedAt = getPurgeCutoff(Date.now()) - MS_PER_DAY;
    writeNextVersion(transaction, dataset, { archivedAt, rowCount: 0, byteCount: 0 });
    const job = buildJob(datasetId);
    transaction.set(job.ref, job.data);
  });
}

export async function getDatasetUsage({ datasetId }: ParsedInput<'getDatasetUsage'>, { userId }: Caller) {
  const dataset = await requireDatasetAccess(datasetId, userId);
  const { workspaceId } = dataset;
  const [dependentWidgets, widgets, dashboards] = await Promise.all([
    findBrokenDependentWidgets({ ...dataset, archivedAt: Date.now() }),
    getDatabase().collection('widgets').where('datasetId', '==', datasetId).select().get(),
    getDashboardCollection().where('workspaceId', '==', workspaceId).select('state', 'widgetIds').get(),
  ]);
  const widgetIds = new Set([...widgets.docs.map((widget) => widget.id), ...dependentWidgets.keys()]);
  const widgetCounts = dashboards.docs
    .filter((dashboard) => dashboard.get('state') !== 'archived')
    .map((dashboard) => (dashboard.get('widgetIds') as string[]).filter((id) => widgetIds.has(id)).length)
    .filter((widgetCount) => widgetCount > 0);
  return {
    widgetCount: widgetCounts.reduce((total, widgetCount) => total + widgetCount, 0),
    dashboardCount: widgetCounts.length,
  };
}
