import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { AccountScreen } from '@/screens/account-screen';
import { AlertsScreen } from '@/screens/alerts-screen';
import { DashboardScreen } from '@/screens/dashboard-screen';
import { DashboardsScreen } from '@/screens/dashboards-screen';
import { DatasetAccessScreen } from '@/screens/dataset-access-screen';
import { DatasetCreateScreen } from '@/screens/dataset-create-screen';
import { DatasetImportScreen } from '@/screens/dataset-import-screen';
import { DatasetRowsScreen } from '@/screens/dataset-rows-screen';
import { DatasetScreen } from '@/screens/dataset-screen';
import { DatasetsScreen } from '@/screens/datasets-screen';
import { EditorScreen } from '@/screens/editor-screen';
import { ExploreScreen } from '@/screens/explore-screen';
import { ImageViewerScreen } from '@/screens/image-viewer-screen';
import { JoinWorkspaceScreen } from '@/screens/join-workspace-screen';
import { MembersScreen } from '@/screens/members-screen';
import { PortalScreen } from '@/screens/portal-screen';
import { SettingsScreen } from '@/screens/settings-screen';
import { SignInScreen } from '@/screens/sign-in-screen';
import { WidgetScreen } from '@/screens/widget-screen';
import { WorkspacePickerScreen } from '@/screens/workspace-picker-screen';
import { WorkspaceSettingsScreen } from '@/screens/workspace-settings-screen';

import type { RouteParams } from '@/lib/routes';
import { ScreenLayout } from './screen-layout';

const Stack = createNativeStackNavigator<RouteParams>();

// Swiping back would compete with panning a zoomed image.
const IMAGE_VIEWER_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

export function StackNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  // A cross-fade is what iOS itself substitutes for a slide under reduced motion.
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator
      // A link that arrives before sign-in opens after it.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{ animation, headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ route, children }) => <ScreenLayout route={route}>{children}</ScreenLayout>}
    >
      {isSignedIn ? (
        <>
          <Stack.Screen name="Portal" component={PortalScreen} />
          <Stack.Screen name="WorkspacePicker" component={WorkspacePickerScreen} />
          <Stack.Screen name="JoinWorkspace" component={JoinWorkspaceScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen
            name="Dashboard"
            component={DashboardScreen}
            getId={({ params }) => params.dashboardId}
          />
          <Stack.Screen name="Widget" component={WidgetScreen} />
          <Stack.Screen name="ImageViewer" component={ImageViewerScreen} options={IMAGE_VIEWER_OPTIONS} />
          <Stack.Screen name="Alerts" component={AlertsScreen} />
          <Stack.Screen name="Dashboards" component={DashboardsScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
          <Stack.Screen name="Explore" component={ExploreScreen} />
          <Stack.Screen name="Datasets" component={DatasetsScreen} />
          <Stack.Screen name="Dataset" component={DatasetScreen} />
          <Stack.Screen name="DatasetAccess" component={DatasetAccessScreen} />
          <Stack.Screen name="DatasetCreate" component={DatasetCreateScreen} />
          <Stack.Screen name="DatasetRows" component={DatasetRowsScreen} />
          <Stack.Screen name="DatasetImport" component={DatasetImportScreen} />
          <Stack.Screen name="Members" component={MembersScreen} />
          <Stack.Screen name="WorkspaceSettings" component={WorkspaceSettingsScreen} />
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
