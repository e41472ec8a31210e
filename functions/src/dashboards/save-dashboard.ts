import { randomUUID } from 'node:crypto';

import { EVERYONE } from '@core/access/groups';
import type { CallableOutput, ParsedInput } from '@core/api/callables';
import { createIdConverter } from '@core/dashboards/dashboard-fields';
import { assertNoConflict, planDashboardSave, type SaveRequest } from '@core/dashboards/dashboard-writes';
import type { Dashboard } from '@core/dashboards/dashboards';
import { listFieldRenames } from '@core/datasets/datasets';
import type { RenamesByDataset } from '@core/datasets/field-references';
import { DomainError } from '@core/errors/domain-error';
import { widgetSchema } from '@core/widgets/widgets';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { findDataset } from '../datasets/stored-dataset';
import { requireGroups } from '../groups/group-documents';
import type { Caller } from '../platform/callable';
import { getDatabase, parseDocument } from '../platform/firebase';
import { requireMember } from '../platform/membership';
import { commitWithinQuota } from '../platform/quota';
import { getDashboardCollection, getWidgetsQuery, requireModifiableDashboard } from './dashboard-access';
import { getDashboardQuota } from './quotas';
import { completeViewerFields } from './viewer-fields';

type SaveInput = ParsedInput<'saveDashboard'>;
type SaveOutput = CallableOutput<'saveDashboard'>;

async function readRenames(workspaceId: string, widgets: SaveInput['widgets']): Promise<RenamesByDataset> {
  const datasetIds = new Set(widgets.flatMap(({ datasetId }) => datasetId ?? []));
  const datasets = await Promise.all(Array.from(datasetIds, findDataset));
  return new Map(
    datasets.flatMap((dataset) =>
      dataset?.workspaceId === workspaceId ? [[dataset.id, listFieldRenames(dataset)]] : [],
    ),
  );
}

/** A stored list of viewer fields that `input` omits is kept, so that saving again never widens it. */
async function createDraft(
  input: SaveInput,
  ownerId: string,
  stored?: Dashboard,
): Promise<SaveRequest['draft']> {
  const { workspaceId } = stored ?? input;
  const draft = createIdConverter(await readRenames(workspaceId, input.widgets)).convertDashboard(input);
  const widgets = draft.widgets.map((widget) => ({ ...widget, key: widget.key ?? randomUUID() }));
  const viewerFields = { ...stored?.viewerFields, ...draft.viewerFields };
  const isPublished = (input.state ?? stored?.state) === 'published';
  return {
    title: input.title,
    audience: input.audience,
    collection: input.collection,
    widgets,
    defaultView: draft.defaultView,
    viewerFields: isPublished
      ? await completeViewerFields({ workspaceId, ownerId, viewerFields }, widgets)
      : viewerFields,
  };
}

async function writeDocuments(transaction: Transaction, request: SaveRequest): Promise<SaveOutput> {
  const { identity, stored, draft } = request;
  const addedGroupIds = draft.audience?.filter(
    (id) => id !== EVERYONE && !stored?.dashboard.audience.includes(id),
  );
  await requireGroups(transaction, identity.workspaceId, addedGroupIds ?? []);

  const { dashboard, documents, deletedPaths } = planDashboardSave(request, FieldValue.serverTimestamp());
  for (const { path, data } of documents) transaction.set(getDatabase().doc(path), data);
  for (const path of deletedPaths) transaction.delete(getDatabase().doc(path));
  return { dashboardId: dashboard.id, widgetIds: dashboard.widgetIds, revision: dashboard.revision };
}

async function createDashboard(input: SaveInput, { userId }: Caller): Promise<SaveOutput> {
  const { workspaceId, state, newDashboardId: id = getDashboardCollection().doc().id } = input;
  await requireMember(workspaceId, userId, 'build');
  const draft = await createDraft(input, userId);

  return commitWithinQuota(getDashboardQuota(workspaceId), async (transaction) => {
    await requireMember(workspaceId, userId, 'build', transaction);
    const existing = await transaction.get(getDashboardCollection().doc(id));
    if (existing.exists) throw new DomainError('dashboardConflict');
    return writeDocuments(transaction, {
      identity: { id, workspaceId, ownerId: userId },
      stored: null,
      draft,
      state,
    });
  });
}

async function updateDashboard(dashboardId: string, input: SaveInput, caller: Caller): Promise<SaveOutput> {
  const { baseRevision, state } = input;
  const stored = await requireModifiableDashboard(dashboardId, caller);
  const draft = await createDraft(input, stored.ownerId, stored);

  return getDatabase().runTransaction(async (transaction) => {
    const dashboard = await requireModifiableDashboard(dashboardId, caller, transaction);
    assertNoConflict(dashboard, baseRevision);
    const { docs } = await transaction.get(getWidgetsQuery(dashboardId));
    const widgets = docs.map((snapshot) => parseDocument(widgetSchema, snapshot));
    return writeDocuments(transaction, { identity: dashboard, stored: { dashboard, widgets }, draft, state });
  });
}

export function saveDashboard(input: SaveInput, caller: Caller): Promise<SaveOutput> {
  return input.dashboardId
    ? updateDashboard(input.dashboardId, input, caller)
    : createDashboard(input, caller);
}
