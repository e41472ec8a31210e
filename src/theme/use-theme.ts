import { StyleSheet, useColorScheme } from 'react-native';

import { useAppearanceStore } from './appearance-store';
import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';

export function useTheme(): Theme {
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet per theme once, and returns the hook that selects the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
