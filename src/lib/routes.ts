import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { WidgetDefinition } from '@core/widgets/widgets';
import type { Permission } from '@core/workspaces/permissions';

export type RouteParams = {
  SignIn: undefined;
  WorkspacePicker: undefined;
  JoinWorkspace: { code?: string } | undefined;
  Settings: undefined;
  Account: undefined;
  /** `workspaceId` switches to that workspace. */
  Portal: { workspaceId?: string } | undefined;
  /** `view` comes from a shared link, and is removed once it has been applied. */
  Dashboard: { dashboardId: string; view?: string };
  Widget: {
    dashboardId: string;
    widgetKey: string;
    mode?: 'chart' | 'table';
    pageIndex?: string;
    sortField?: string;
    sortColumn?: string;
    sortHeader?: string;
    sortDirection?: string;
  };
  ImageViewer: { imageUrl: string; title: string; caption?: string };
  /** A link selects the alert's workspace through `dashboardId`. */
  Alerts: { alertId?: string; dashboardId?: string } | undefined;
  Dashboards: undefined;
  Editor:
    | {
        dashboardId?: string;
        datasetId?: string;
        budgetMetric?: string;
        action?: 'publish';
        addedWidget?: WidgetDefinition;
      }
    | undefined;
  Explore: { datasetId?: string } | undefined;
  Datasets: undefined;
  Dataset: { datasetId: string };
  DatasetAccess: { datasetId: string };
  DatasetCreate: undefined;
  DatasetRows: { datasetId: string; mode: 'add' | 'edit' | 'find' };
  /** With `next`, the editor that opened it gets the new dataset's proposal. */
  DatasetImport: { datasetId?: string; next?: 'editor' } | undefined;
  Members: undefined;
  WorkspaceSettings: undefined;
};

type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

/** What a screen, and the menu row that opens it, requires. Null: it opens without a workspace. */
export const ROUTE_PERMISSIONS: Record<RouteName, Permission | null> = {
  SignIn: null,
  WorkspacePicker: null,
  JoinWorkspace: null,
  Settings: null,
  Account: null,
  Portal: 'view',
  Dashboard: 'view',
  Widget: 'view',
  ImageViewer: 'view',
  Alerts: 'view',
  WorkspaceSettings: 'view',
  Dashboards: 'build',
  Editor: 'build',
  Explore: 'build',
  Datasets: 'build',
  Dataset: 'build',
  DatasetAccess: 'build',
  DatasetCreate: 'build',
  DatasetRows: 'build',
  DatasetImport: 'build',
  Members: 'administer',
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
