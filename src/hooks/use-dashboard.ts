import { createNameConverter } from '@core/dashboards/dashboard-fields';
import { type Dashboard, dashboardSchema } from '@core/dashboards/dashboards';
import { type StoredWidget, storedWidgetSchema } from '@core/widgets/stored-widgets';
import { canReadDashboard } from '@core/workspaces/permissions';
import { useMemo } from 'react';

import { useFieldRenames } from '@/contexts/field-renames-context';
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
    canReadDashboard(actor.viewedMember ?? actor.member, candidate);
  const isUnavailable = dashboard !== undefined && !isAvailable(dashboard);

  const widgetsRead = useLiveQuery(
    dashboardId && !isUnavailable
      ? { collection: 'widgets', where: { dashboardId }, schema: storedWidgetSchema }
      : null,
  );
  const widgets = widgetsRead.data;
  const renames = useFieldRenames();
  const content = useMemo(() => {
    if (!dashboard || !widgets) return undefined;
    const findWidget = (widgetId: string) => widgets.find((widget) => widget.id === widgetId) ?? [];
    const { convertDashboard, convertWidget } = createNameConverter(renames);
    return {
      dashboard: convertDashboard(dashboard),
      widgets: dashboard.widgetIds.flatMap(findWidget).map(convertWidget),
    };
  }, [dashboard, widgets, renames]);

  if (isUnavailable) return { ...dashboardRead, data: null };
  const read = dashboardRead.status === 'ready' ? widgetsRead : dashboardRead;
  return {
    ...read,
    data: content,
    phase: dashboardRead.phase === 'synced' ? widgetsRead.phase : dashboardRead.phase,
  };
}
