import '@/i18n/i18n';

import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, configure, render, renderHook, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DataAgeProvider } from '@/contexts/data-age-context';
import { useOptionalWorkspace } from '@/contexts/workspace-context';
import { deviceCache } from '@/lib/cache/entries';
import { useConnectionStore } from '@/lib/connection-store';
import { queryClient } from '@/lib/query-client';
import { ROUTE_PERMISSIONS } from '@/lib/routes';
import { AccountProviders } from '@/navigation/account-providers';
import { RetainedOverlayHost } from '@/navigation/retained-overlay-host';
import { useSessionStore } from '@/stores/session-store';

import { installFakeBackend } from './fake-backend';

export const SESSION = { userId: 'user-1', email: 'ada@example.com' };
export const WORKSPACE = {
  id: 'workspace-1',
  name: 'Sales Ops',
  createdBy: SESSION.userId,
  createdAt: 0,
  timeZone: 'UTC',
  weekStart: 'monday',
};

export function createMember(role, workspaceId = WORKSPACE.id) {
  return {
    workspaceId,
    userId: SESSION.userId,
    displayName: 'Ada',
    role,
    groupIds: [],
    accessVersion: 0,
    joinedAt: 0,
  };
}

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

// The first render of a file loads the libraries that its screens use.
configure({ asyncUtilTimeout: 20_000 });

notifyManager.setNotifyFunction((notify) => act(notify));
// A finite gcTime starts a timer that keeps Jest from exiting.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

beforeEach(() => deviceCache.clear());

/** Sets up the state of an app that has just started. The device cache keeps what this test stored before. */
export function prepareApp({ role = 'admin', isOffline = false, documents, ...backendOptions } = {}) {
  queryClient.clear();
  useConnectionStore.setState({ ...useConnectionStore.getInitialState(), hasNetwork: !isOffline });
  useSessionStore.setState({ session: SESSION, selection: { workspaceId: WORKSPACE.id, selectedAt: 1 } });
  return installFakeBackend({
    documents: { members: [createMember(role)], workspaces: [WORKSPACE], ...documents },
    ...backendOptions,
  });
}

export function setOffline(isOffline) {
  return act(async () => useConnectionStore.setState({ hasNetwork: !isOffline }));
}

export function AppProviders({ children }) {
  const session = useSessionStore((state) => state.session);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <AccountProviders session={session}>{children}</AccountProviders>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function InWorkspace({ onOpen, children }) {
  const isOpen = useOptionalWorkspace() !== null;
  useEffect(() => {
    if (isOpen) onOpen();
  }, [isOpen, onOpen]);
  return isOpen && <DataAgeProvider>{children}</DataAgeProvider>;
}

async function renderInScreen(renderSubject, { params, ...options } = {}) {
  const backend = prepareApp(options);
  const navigation = createNavigationContainerRef();
  const onWorkspaceOpen = jest.fn();
  function Wrapper({ children }) {
    return (
      <AppProviders>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject" initialParams={params}>
              {() => <InWorkspace onOpen={onWorkspaceOpen}>{children}</InWorkspace>}
            </Stack.Screen>
            {Object.keys(ROUTE_PERMISSIONS).map((name) => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
          <RetainedOverlayHost />
        </NavigationContainer>
      </AppProviders>
    );
  }
  const view = renderSubject(Wrapper);
  await waitFor(() => expect(onWorkspaceOpen).toHaveBeenCalled());
  return { ...view, ...backend, navigation };
}

/**
 * Renders `element` as a screen of a signed-in member, and resolves once it is mounted.
 * Options: `role`, `isOffline`, the route's `params`, and those of `installFakeBackend`.
 * Also returns `callServer` (a mock), `setDocuments` and `navigation`.
 */
export function renderWithProviders(element, options) {
  return renderInScreen((wrapper) => render(element, { wrapper }), options);
}

export function renderHookWithProviders(useSubject, { initialProps, ...options } = {}) {
  return renderInScreen((wrapper) => renderHook(useSubject, { wrapper, initialProps }), options);
}
