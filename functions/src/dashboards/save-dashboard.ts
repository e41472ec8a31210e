import { randomUUID } from 'node:crypto';

import type { CallableOutput, ParsedInput } from '@core/api/callables';
import { assertNoConflict, planDashboardSave, type StoredDashboard } from '@core/dashboards/dashboard-writes';
import { widgetSchema } from '@core/widgets/widgets';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Caller } from '../platform/callable';
import { getDatabase, parseDocument } from '../platform/firebase';
import { requireMember } from '../platform/membership';
import { getDashboardCollection, getWidgetsQuery, requireModifiableDashboard } from './dashboard-access';

type SaveInput = ParsedInput<'saveDashboard'>;

/** Returns the documents that the save replaces, or null if it creates a dashboard. */
async function authorizeSave(
  transaction: Transaction,
  { workspaceId, dashboardId, baseRevision }: SaveInput,
  caller: Caller,
): Promise<StoredDashboard | null> {
  if (!dashboardId) {
    await requireMember(workspaceId, caller.userId, 'build', transaction);
    return null;
  }
  const dashboard = await requireModifiableDashboard(transaction, dashboardId, caller);
  assertNoConflict(dashboard, baseRevision);
  const { docs } = await transaction.get(getWidgetsQuery(dashboardId));
  return { dashboard, widgets: docs.map((snapshot) => parseDocument(widgetSchema, snapshot)) };
}

export function saveDashboard(input: SaveInput, caller: Caller): Promise<CallableOutput<'saveDashboard'>> {
  const { workspaceId, title, viewerFields, state } = input;
  const widgets = input.widgets.map((widget) => ({ ...widget, key: widget.key ?? randomUUID() }));
  const database = getDatabase();

  return database.runTransaction(async (transaction) => {
    const stored = await authorizeSave(transaction, input, caller);
    const identity = stored?.dashboard ?? {
      id: getDashboardCollection().doc().id,
      workspaceId,
      ownerId: caller.userId,
    };
    const { dashboard, documents, deletedPaths } = planDashboardSave(
      { identity, stored, draft: { title, viewerFields, widgets }, state },
      FieldValue.serverTimestamp(),
    );
    for (const { path, data } of documents) transaction.set(database.doc(path), data);
    for (const path of deletedPaths) transaction.delete(database.doc(path));
    return { dashboardId: dashboard.id, widgetIds: dashboard.widgetIds, revision: dashboard.revision };
  });
}
