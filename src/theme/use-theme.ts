import { createContext, use } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { useAppearanceStore } from './appearance-store';
import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';

// One subscription for the app. With `useColorScheme` in every component, they could disagree after a change.
const useSystemAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystemAppearance.setState({ colorScheme }));

/** Takes the place of the user's appearance. */
export const FixedThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useSystemAppearance((state) => state.colorScheme);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return use(FixedThemeContext) ?? (scheme === 'dark' ? DARK_THEME : LIGHT_THEME);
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
