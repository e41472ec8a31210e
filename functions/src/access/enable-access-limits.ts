import { EVERYONE } from '@core/access/groups';

import { getDatabase } from '../platform/firebase';
import { getWorkspaceRef } from '../platform/membership';
import { queryByWorkspace } from '../workspaces/member-documents';

/**
 * Runs before a workspace's first group or row rule. From then on the Firestore rules accept a list of dashboards
 * or datasets only if it filters by `audience` or `rowRules`. No filter matches an absent property, so the
 * documents of release 1 get theirs here.
 */
export function enableAccessLimits(workspaceId: string): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    const workspace = await transaction.get(getWorkspaceRef(workspaceId));
    if (workspace.get('hasAccessLimits') === true) return;
    const dashboards = await transaction.get(queryByWorkspace('dashboards', workspaceId).select('audience'));
    const datasets = await transaction.get(queryByWorkspace('datasets', workspaceId).select('rowRules'));

    for (const dashboard of dashboards.docs) {
      if (dashboard.get('audience') === undefined)
        transaction.update(dashboard.ref, { audience: [EVERYONE] });
    }
    for (const dataset of datasets.docs) {
      if (dataset.get('rowRules') === undefined) transaction.update(dataset.ref, { rowRules: null });
    }
    transaction.update(workspace.ref, { hasAccessLimits: true });
  });
}
