import { type Dashboard, dashboardSchema } from '@core/dashboards/dashboards';
import { canReadDashboard } from '@core/workspaces/permissions';
import { type StoredWidget, storedWidgetSchema } from '@core/widgets/stored-widgets';
import { useMemo } from 'react';

import { useWorkspace } from '@/contexts/workspace-context';

import { type LiveReadState, useLiveDocument, useLiveQuery } from './use-live-read';

export interface DashboardContent {
  dashboard: Dashboard;
  /** In display order. */
  widgets: StoredWidget[];
}

/** `data` is null once the dashboard is unavailable to the user: deleted, or unpublished and someone else's. */
export function useDashboard(dashboardId: string | undefined): LiveReadState<DashboardContent | null> {
  const actor = useWorkspace();
  const dashboardRead = useLiveDocument(
    dashboardId ? { collection: 'dashboards', id: dashboardId, schema: dashboardSchema } : null,
  );
  const dashboard = dashboardRead.data;
  const isAvailable = (candidate: Dashboard | null) =>
    candidate?.workspaceId === actor.workspaceId &&
    candidate.state !== 'archived' &&
    canReadDashboard(actor, candidate);
  const isUnavailable = dashboard !== undefined && !isAvailable(dashboard);

  const widgetsRead = useLiveQuery(
    dashboardId && !isUnavailable
      ? { collection: 'widgets', where: { dashboardId }, schema: storedWidgetSchema }
      : null,
  );
  const widgets = widgetsRead.data;
  const content = useMemo(() => {
    if (!dashboard || !widgets) return undefined;
    const findWidget = (widgetId: string) => widgets.find((widget) => widget.id === widgetId) ?? [];
    return { dashboard, widgets: dashboard.widgetIds.flatMap(findWidget) };
  }, [dashboard, widgets]);

  if (isUnavailable) return { ...dashboardRead, data: null };
  const read = dashboardRead.status === 'ready' ? widgetsRead : dashboardRead;
  return {
    ...read,
    data: content,
    phase: dashboardRead.phase === 'synced' ? widgetsRead.phase : dashboardRead.phase,
  };
}
