import type { RouteProp } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';

import { DataAgeProvider } from '@/contexts/data-age-context';

import { DashboardLink } from './dashboard-link';
import { ScreenErrorBoundary } from './error-boundaries';
import { ROUTE_PERMISSIONS, type RouteParams } from './routes';
import { WorkspaceGuard } from './workspace-guard';

/** React Navigation sets `path` only on a route that a link opened. */
function getLinkedDashboardId({ path, params }: RouteProp<RouteParams>): string | undefined {
  return path && params && 'dashboardId' in params ? params.dashboardId : undefined;
}

/** Wraps every screen of the stack. */
export function ScreenLayout({ route, children }: PropsWithChildren<{ route: RouteProp<RouteParams> }>) {
  const permission = ROUTE_PERMISSIONS[route.name];
  // Read once, so that a later change of params does not remount the screen.
  const [dashboardId] = useState(() => getLinkedDashboardId(route));
  const screen = permission ? <WorkspaceGuard permission={permission}>{children}</WorkspaceGuard> : children;
  return (
    <DataAgeProvider>
      <ScreenErrorBoundary>
        {dashboardId ? <DashboardLink dashboardId={dashboardId}>{screen}</DashboardLink> : screen}
      </ScreenErrorBoundary>
    </DataAgeProvider>
  );
}
