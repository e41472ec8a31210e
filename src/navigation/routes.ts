import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- React Navigation needs a type alias.
export type RouteParams = {
  SignIn: undefined;
  WorkspacePicker: undefined;
  JoinWorkspace: { code?: string } | undefined;
  Settings: undefined;
  Account: undefined;
  Portal: undefined;
  Dashboard: { dashboardId: string };
  Widget: { dashboardId: string; widgetKey: string; mode?: 'chart' | 'table' };
  ImageViewer: { imageUrl: string; title: string; caption?: string };
  Dashboards: undefined;
  Editor: { dashboardId?: string; datasetId?: string } | undefined;
  Datasets: undefined;
  Dataset: { datasetId: string };
  DatasetCreate: undefined;
  DatasetRows: { datasetId: string; mode: 'add' | 'edit' };
  DatasetImport: { datasetId?: string } | undefined;
  Members: undefined;
  WorkspaceSettings: undefined;
};

export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- This is how useNavigation() gets its types.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
