import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { useAppearanceStore } from './appearance-store';
import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';

/** The theme that the user or else the system has chosen. */
export function useChosenTheme(): Theme {
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  return (appearance === 'system' ? systemScheme : appearance) === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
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
