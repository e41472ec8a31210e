// The package's root entry would bundle all 18 font files.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import { create } from 'zustand';

import { fontFamily } from './tokens';

/** True once `loadFonts` has ended. After a failure, text is drawn in the system font. */
export const useHasFonts = create(() => false);

export async function loadFonts(): Promise<void> {
  await loadAsync({
    [fontFamily.regular]: Inter_400Regular,
    [fontFamily.medium]: Inter_500Medium,
    [fontFamily.semibold]: Inter_600SemiBold,
    [fontFamily.bold]: Inter_700Bold,
  }).catch(() => undefined);
  useHasFonts.setState(true);
}
