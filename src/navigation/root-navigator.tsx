import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/theme/use-theme';

import { createLinking } from './linking';
import { MenuDrawer } from './menu-drawer';
import { usePreloadedModules } from './preload-modules';
import { RetainedOverlayHost } from './retained-overlay-host';
import { StackNavigator } from './stack-navigator';

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page, card: colors.card } };
  }, [isDark, colors]);
}

export function RootNavigator({ isSignedIn, onReady }: { isSignedIn: boolean; onReady: () => void }) {
  const { t } = useTranslation('shell');
  const [linking] = useState(createLinking);
  usePreloadedModules();
  return (
    <NavigationContainer
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{ formatter: (options?: { title?: string }) => options?.title ?? t('appName') }}
      onReady={onReady}
      // Before sign-in a link is expected to go unhandled: the stack replays it afterwards.
      onUnhandledAction={isSignedIn ? undefined : () => undefined}
    >
      <MenuDrawer isEnabled={isSignedIn}>
        <StackNavigator isSignedIn={isSignedIn} />
      </MenuDrawer>
      <RetainedOverlayHost />
    </NavigationContainer>
  );
}
