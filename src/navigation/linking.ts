import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { isSignInLink } from '@/services/sign-in';

import type { RouteParams } from '@/lib/routes';

export function createLinking(): LinkingOptions<RouteParams> {
  return {
    prefixes: [createURL('/'), 'tallgrass://'],
    // The return from the sign-in page names no screen: `useSignIn` handles it.
    filter: (url) => !isSignInLink(url),
    config: {
      initialRouteName: 'Portal',
      screens: {
        // A link selects a workspace only through one of its dashboards.
        Portal: { path: '', parse: { workspaceId: () => undefined } },
        SignIn: 'welcome',
        WorkspacePicker: 'workspaces',
        JoinWorkspace: 'join',
        Settings: 'settings',
        Account: 'account',
        Alerts: 'alerts/:alertId?',
        Dashboards: 'dashboards',
        Dashboard: 'dashboards/:dashboardId',
        Widget: 'dashboards/:dashboardId/widgets/:widgetKey',
        ImageViewer: 'image',
        Editor: { path: 'editor', parse: { addedWidget: () => undefined } },
        Explore: 'explore',
        Datasets: 'datasets',
        DatasetCreate: 'datasets/new',
        DatasetImport: 'datasets/import',
        Dataset: 'datasets/:datasetId',
        DatasetAccess: 'datasets/:datasetId/access',
        DatasetRows: 'datasets/:datasetId/rows/:mode',
        Members: 'members',
        WorkspaceSettings: 'workspace',
      },
    },
  };
}
