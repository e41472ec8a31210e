import { range } from 'd3-array';
import { useMemo } from 'react';

import { EVERYONE } from '@core/access/groups';
import { createNameConverter } from '@core/dashboards/dashboard-fields';
import { type Dashboard, dashboardSchema } from '@core/dashboards/dashboards';
import { canReadDashboard, hasPermission } from '@core/workspaces/permissions';
import { type Member, mustFilterByAccess } from '@core/workspaces/workspaces';

import { useFieldRenames } from '@/contexts/field-renames-context';
import { useOptionalWorkspace } from '@/contexts/workspace-context';
import type { Constraints } from '@/services/live-sources';

import { type LiveReadState, useLiveQuery } from './use-live-read';

/** Firestore accepts 30, but evaluates the rules for each, within a limit on expressions. */
const GROUPS_PER_QUERY = 10;

/** The lists that firestore.rules allows `member`, which together hold all that they may read. */
function listAudienceConstraints({ userId, role, groupIds }: Member): Constraints[] {
  const allIds = [EVERYONE, ...groupIds];
  const byAudience = range(0, allIds.length, GROUPS_PER_QUERY).map((start) => ({
    audience: allIds.slice(start, start + GROUPS_PER_QUERY),
  }));
  return hasPermission(role, 'build') ? [...byAudience, { ownerId: userId }] : byAudience;
}

/** The portal's dashboards, last changed first. */
export function usePublishedDashboards(): LiveReadState<Dashboard[]> {
  const { workspace, member, viewedMember } = useOptionalWorkspace() ?? {};
  const read = useLiveQuery(
    workspace && member
      ? {
          collection: 'dashboards',
          where: { workspaceId: workspace.id, state: 'published' },
          anyOf: mustFilterByAccess(workspace, member) ? listAudienceConstraints(member) : undefined,
          schema: dashboardSchema,
        }
      : null,
  );
  const renames = useFieldRenames();
  const dashboards = useMemo(
    () =>
      read.data
        ?.filter((dashboard) => !viewedMember || canReadDashboard(viewedMember, dashboard))
        .map(createNameConverter(renames).convertDashboard)
        .sort((first, second) => second.updatedAt - first.updatedAt),
    [read.data, viewedMember, renames],
  );
  return { ...read, data: dashboards };
}
