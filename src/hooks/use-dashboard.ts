import { createNameConverter } from '@core/dashboards/dashboard-fields';
import { type Dashboard, dashboardSchema } from '@core/dashboards/dashboards';
import { type StoredWidget, storedWidgetSchema } from '@core/widgets/stored-widgets';
import { canReadDashboard } from '@core/workspaces/permissions';
import { use, useEffect, useMemo, useState } from 'react';

import { useCacheScope } from '@/contexts/cache-scope-context';
import { useReportDataAge } from '@/contexts/data-age-context';
import { useFieldRenames } from '@/contexts/field-renames-context';
import { QuerySourcesContext } from '@/contexts/query-sources-context';
import { useWorkspace } from '@/contexts/workspace-context';
import type { ReadState } from '@/lib/read-state';
import { fetchWidgets } from '@/services/portal';

import { type CachedRead, prefetchReads, useCachedRead } from './use-cached-read';
import { useIsOffline } from './use-is-offline';
import { useLiveDocument } from './use-live-read';
import { useLatestDashboards } from './use-portal-catalog';

export interface DashboardContent {
  dashboard: Dashboard;
  /** In display order. */
  widgets: StoredWidget[];
}

/** Lets the cards be drawn first, and skips those that only scroll past. */
const PREFETCH_DELAY_MS = 200;
const widgetListSchema = storedWidgetSchema.array();

/** The rules let nobody change a published dashboard's widgets without raising its revision. */
function toWidgetsRead(dashboardId: string, dashboard: Dashboard | undefined): CachedRead<StoredWidget[]> {
  return {
    key: ['definitions', dashboardId],
    revision: [dashboard?.revision, dashboard?.updatedAt],
    read: () => fetchWidgets(dashboardId),
    schema: widgetListSchema,
    isImmutable: dashboard?.state === 'published',
    isEnabled: dashboard !== undefined,
  };
}

/** Loads the dashboard's widgets into memory before it is opened, so that its opening is a single call. */
export function usePrefetchedWidgets(dashboard: Dashboard): void {
  const scope = useCacheScope();
  const isOffline = useIsOffline();
  useEffect(() => {
    if (isOffline) return;
    const timer = setTimeout(
      () => prefetchReads([toWidgetsRead(dashboard.id, dashboard)], scope),
      PREFETCH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [dashboard, scope, isOffline]);
}

/** Listens only to a dashboard that the portal's listener does not cover. Fields have their current names. */
function useDashboardDocument(dashboardId: string): ReadState<Dashboard | null> {
  const latestRead = useLatestDashboards();
  useReportDataAge([latestRead], 'listener');
  const listed = latestRead.data?.find(({ id }) => id === dashboardId);
  const ownRead = useLiveDocument(
    listed || latestRead.status === 'loading'
      ? null
      : { collection: 'dashboards', id: dashboardId, schema: dashboardSchema },
  );
  const stored = listed ?? ownRead.data;
  const renames = useFieldRenames();
  const data = useMemo(
    () => stored && createNameConverter(renames).convertDashboard(stored),
    [stored, renames],
  );
  const catalogCopy = use(QuerySourcesContext)?.publishedDashboards.find(({ id }) => id === dashboardId);
  return { ...(listed ? latestRead : ownRead), data: data === undefined ? catalogCopy : data };
}

/** `data` is null once the dashboard is unavailable to the user: deleted, or unpublished and someone else's. */
export function useDashboard(dashboardId: string): ReadState<DashboardContent | null> {
  const actor = useWorkspace();
  const dashboardRead = useDashboardDocument(dashboardId);
  const isAvailable = (candidate: Dashboard) =>
    candidate.workspaceId === actor.workspaceId &&
    candidate.state !== 'archived' &&
    canReadDashboard(actor.viewedMember ?? actor.member, candidate);
  const dashboard = dashboardRead.data && isAvailable(dashboardRead.data) ? dashboardRead.data : undefined;
  const widgetsRead = useCachedRead(toWidgetsRead(dashboardId, dashboard));

  // Widgets of an earlier revision may stay on screen until they are replaced, but open a dashboard only offline.
  const isOffline = useIsOffline();
  const [openedId, setOpenedId] = useState<string>();
  const isWithheld = widgetsRead.isOutdated && !isOffline && openedId !== dashboardId;
  const widgets = isWithheld ? undefined : widgetsRead.data;
  if (widgets && openedId !== dashboardId) setOpenedId(dashboardId);

  const renames = useFieldRenames();
  const content = useMemo(() => {
    if (!dashboard || !widgets) return undefined;
    const findWidget = (widgetId: string) => widgets.find((widget) => widget.id === widgetId) ?? [];
    return {
      dashboard,
      widgets: dashboard.widgetIds.flatMap(findWidget).map(createNameConverter(renames).convertWidget),
    };
  }, [dashboard, widgets, renames]);

  if (!dashboard) return { ...dashboardRead, data: dashboardRead.data === undefined ? undefined : null };
  const status = isWithheld && !widgetsRead.error ? 'loading' : widgetsRead.status;
  return { ...widgetsRead, status, data: content };
}
