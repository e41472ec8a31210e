import type { ParsedInput } from '@core/api/callables';
import { planStateChange } from '@core/dashboards/dashboard-writes';
import { FieldValue } from 'firebase-admin/firestore';

import type { Caller } from '../platform/callable';
import { getDatabase } from '../platform/firebase';
import { getDashboardCollection, requireModifiableDashboard } from './dashboard-access';
import { ensureViewerFields } from './viewer-fields';

export async function setDashboardState(
  { dashboardId, state }: ParsedInput<'setDashboardState'>,
  caller: Caller,
): Promise<void> {
  await getDatabase().runTransaction(async (transaction) => {
    const dashboard = await requireModifiableDashboard(dashboardId, caller, transaction);
    if (dashboard.state === state) return;
    transaction.update(
      getDashboardCollection().doc(dashboardId),
      planStateChange({ dashboard, state, nowMs: Date.now() }, FieldValue.serverTimestamp()),
    );
  });
  if (state === 'published') await ensureViewerFields(dashboardId);
}
