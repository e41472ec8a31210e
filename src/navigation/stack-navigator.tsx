import { createNativeStackNavigator } from '@react-navigation/native-stack';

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
import { useIsMotionReduced } from '@/theme/reduced-motion';

import type { RouteParams } from '@/lib/routes';
import { ScreenLayout } from './screen-layout';

const Stack = createNativeStackNavigator<RouteParams>();

// Swiping back would compete with panning a zoomed image.
const IMAGE_VIEWER_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

/** With inline requires (metro.config.js), `getComponent` evaluates a screen's modules when it first opens. */
export function StackNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  // A cross-fade is what iOS itself substitutes for a slide under reduced motion.
  const animation = useIsMotionReduced() ? 'fade' : 'default';
  return (
    <Stack.Navigator
      // A link that arrives before sign-in opens after it.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{ animation, headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ route, children }) => <ScreenLayout route={route}>{children}</ScreenLayout>}
    >
      {isSignedIn ? (
        <>
          <Stack.Screen name="Portal" getComponent={() => PortalScreen} />
          <Stack.Screen name="WorkspacePicker" getComponent={() => WorkspacePickerScreen} />
          <Stack.Screen name="JoinWorkspace" getComponent={() => JoinWorkspaceScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="Account" getComponent={() => AccountScreen} />
          <Stack.Screen
            name="Dashboard"
            getComponent={() => DashboardScreen}
            getId={({ params }) => params.dashboardId}
          />
          <Stack.Screen name="Widget" getComponent={() => WidgetScreen} />
          <Stack.Screen
            name="ImageViewer"
            getComponent={() => ImageViewerScreen}
            options={IMAGE_VIEWER_OPTIONS}
          />
          <Stack.Screen name="Alerts" getComponent={() => AlertsScreen} />
          <Stack.Screen name="Dashboards" getComponent={() => DashboardsScreen} />
          <Stack.Screen name="Editor" getComponent={() => EditorScreen} />
          <Stack.Screen name="Explore" getComponent={() => ExploreScreen} />
          <Stack.Screen name="Datasets" getComponent={() => DatasetsScreen} />
          <Stack.Screen name="Dataset" getComponent={() => DatasetScreen} />
          <Stack.Screen name="DatasetAccess" getComponent={() => DatasetAccessScreen} />
          <Stack.Screen name="DatasetCreate" getComponent={() => DatasetCreateScreen} />
          <Stack.Screen name="DatasetRows" getComponent={() => DatasetRowsScreen} />
          <Stack.Screen name="DatasetImport" getComponent={() => DatasetImportScreen} />
          <Stack.Screen name="Members" getComponent={() => MembersScreen} />
          <Stack.Screen name="WorkspaceSettings" getComponent={() => WorkspaceSettingsScreen} />
        </>
      ) : (
        <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
