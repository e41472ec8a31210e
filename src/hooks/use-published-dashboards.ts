import { useMemo } from 'react';

import { type Dashboard, dashboardSchema } from '@core/dashboards/dashboards';

import { useOptionalWorkspace } from '@/contexts/workspace-context';

import { type LiveReadState, useLiveQuery } from './use-live-read';

/** The portal's dashboards, last changed first. */
export function usePublishedDashboards(): LiveReadState<Dashboard[]> {
  const workspaceId = useOptionalWorkspace()?.workspaceId;
  const read = useLiveQuery(
    workspaceId
      ? { collection: 'dashboards', where: { workspaceId, state: 'published' }, schema: dashboardSchema }
      : null,
  );
  const dashboards = useMemo(
    () => read.data?.slice().sort((first, second) => second.updatedAt - first.updatedAt),
    [read.data],
  );
  return { ...read, data: dashboards };
}
