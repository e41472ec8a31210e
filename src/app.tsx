import '@/i18n/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { deviceCache } from '@/lib/cache/entries';
import { type FirebaseSettings, initializeFirebase } from '@/lib/firebase';
import { queryClient } from '@/lib/query-client';
import { AccountProviders } from '@/navigation/account-providers';
import { AppErrorBoundary } from '@/navigation/error-boundaries';
import { RootNavigator } from '@/navigation/root-navigator';
import { maintainCache } from '@/services/cache';
import { watchNetwork } from '@/services/connection';
import { watchSession } from '@/services/session';
import { useSessionStore } from '@/stores/session-store';
import { loadFonts, useHasFonts } from '@/theme/fonts';
import { watchReducedMotion } from '@/theme/reduced-motion';
import { ThemeContext, useChosenTheme } from '@/theme/use-theme';

/** `onReady` reports that the first screen is mounted. */
function App({ onReady }: { onReady: () => void }) {
  const theme = useChosenTheme();
  const hasFonts = useHasFonts();
  const session = useSessionStore((state) => state.session);
  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style={theme.isDark ? 'light' : 'dark'} />
          <QueryClientProvider client={queryClient}>
            <AppErrorBoundary onError={onReady}>
              {hasFonts && session !== undefined && (
                <AccountProviders session={session}>
                  <RootNavigator isSignedIn={session !== null} onReady={onReady} />
                </AccountProviders>
              )}
            </AppErrorBoundary>
          </QueryClientProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

/** Starts the app's services and returns its root component. An entry point calls it once. */
export function createApp(settings: FirebaseSettings): ComponentType {
  // In a browser, sign-in returns to the app in a pop-up, which only hands the ticket to its opener.
  if (maybeCompleteAuthSession().type === 'success') return () => null;

  void SplashScreen.preventAutoHideAsync();
  // First, so that the files are read while the modules below are evaluated.
  void loadFonts();
  watchReducedMotion();
  initializeFirebase(settings);
  watchNetwork();
  const resumeCacheChanges = deviceCache.pauseChanges();
  maintainCache();
  void watchSession();

  function finishStart(): void {
    SplashScreen.hide();
    // In a later task, so that the first screen is drawn before the cache's index is read.
    setTimeout(resumeCacheChanges);
  }
  return function Root() {
    return <App onReady={finishStart} />;
  };
}
