import { CommonActions, type RouteProp, useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { DataAgeProvider } from '@/contexts/data-age-context';
import { selectWorkspace } from '@/stores/session-store';

import { ROUTE_PERMISSIONS, type RouteParams } from '@/lib/routes';
import { DashboardLink } from './dashboard-link';
import { ScreenErrorBoundary } from './error-boundaries';
import { WorkspaceGuard } from './workspace-guard';

/** React Navigation sets `path` only on a route that a link opened. */
function getLinkedDashboardId({ path, params }: RouteProp<RouteParams>): string | undefined {
  return path && params && 'dashboardId' in params ? params.dashboardId : undefined;
}

/** Selects the workspace that a route's params name, then removes it from them. */
function WorkspaceSwitch({ workspaceId }: { workspaceId: string }) {
  const navigation = useNavigation();
  useEffect(() => {
    selectWorkspace(workspaceId);
    navigation.dispatch(CommonActions.replaceParams({}));
  }, [navigation, workspaceId]);
  return null;
}

/** Wraps every screen of the stack. */
export function ScreenLayout({ route, children }: PropsWithChildren<{ route: RouteProp<RouteParams> }>) {
  const permission = ROUTE_PERMISSIONS[route.name];
  // Read once, so that a later change of params does not remount the screen.
  const [dashboardId] = useState(() => getLinkedDashboardId(route));
  if (route.params && 'workspaceId' in route.params && route.params.workspaceId) {
    return <WorkspaceSwitch workspaceId={route.params.workspaceId} />;
  }

  const screen = permission ? <WorkspaceGuard permission={permission}>{children}</WorkspaceGuard> : children;
  return (
    <DataAgeProvider>
      <ScreenErrorBoundary>
        {dashboardId ? <DashboardLink dashboardId={dashboardId}>{screen}</DashboardLink> : screen}
      </ScreenErrorBoundary>
    </DataAgeProvider>
  );
}
