import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { useAppearanceStore } from './appearance-store';
import { DARK_THEME, LIGHT_THEME, PRINT_THEME, type Theme } from './themes';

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

/** Whether the view is drawn for a PDF, where nothing is touched. */
export function useIsPrinted(): boolean {
  return useTheme() === PRINT_THEME;
}

/** Returns the hook that gives the current theme's style sheet, which is built on first use. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const sheets = new Map<boolean, T>();
  return function useStyles() {
    const { isDark } = useTheme();
    const sheet = sheets.get(isDark) ?? StyleSheet.create(buildStyles(isDark ? DARK_THEME : LIGHT_THEME));
    sheets.set(isDark, sheet);
    return sheet;
  };
}
