import { type Dashboard, dashboardSchema } from '@core/dashboards/dashboards';
import { DomainError } from '@core/errors/domain-error';
import { canModify } from '@core/workspaces/permissions';
import type { CollectionReference, Query, Transaction } from 'firebase-admin/firestore';

import type { Caller } from '../platform/callable';
import { getDatabase, parseDocument } from '../platform/firebase';
import { requireMember } from '../platform/membership';

export function getDashboardCollection(): CollectionReference {
  return getDatabase().collection('dashboards');
}

export function getWidgetsQuery(dashboardId: string): Query {
  return getDatabase().collection('widgets').where('dashboardId', '==', dashboardId);
}

/** Reads the dashboard; throws unless `caller` is its owner or an admin of its workspace. */
export async function requireModifiableDashboard(
  dashboardId: string,
  caller: Caller,
  transaction?: Transaction,
): Promise<Dashboard> {
  const dashboardRef = getDashboardCollection().doc(dashboardId);
  const snapshot = await (transaction ? transaction.get(dashboardRef) : dashboardRef.get());
  if (!snapshot.exists) throw new DomainError('dashboardDeleted');
  const dashboard = parseDocument(dashboardSchema, snapshot);
  const member = await requireMember(dashboard.workspaceId, caller.userId, 'build', transaction);
  if (!canModify(member, dashboard)) throw new DomainError('notOwner');
  return dashboard;
}
