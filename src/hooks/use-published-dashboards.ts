import { useMemo } from 'react';

import { createNameConverter } from '@core/dashboards/dashboard-fields';
import { type Dashboard, dashboardSchema } from '@core/dashboards/dashboards';

import { useFieldRenames } from '@/contexts/field-renames-context';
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
  const renames = useFieldRenames();
  const dashboards = useMemo(
    () =>
      read.data
        ?.map(createNameConverter(renames).convertDashboard)
        .sort((first, second) => second.updatedAt - first.updatedAt),
    [read.data, renames],
  );
  return { ...read, data: dashboards };
}
