import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance as NativeAppearance, Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
type Appearance = (typeof APPEARANCES)[number];

interface AppearanceState {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

export const useAppearanceStore = create<AppearanceState>()(
  persist(
    (set) => ({
      appearance: 'system',
      setAppearance: (appearance) => set({ appearance }),
    }),
    { name: 'preferences/appearance', version: 1, storage: createJSONStorage(() => AsyncStorage) },
  ),
);

// The system's own views (pickers, share sheet, text menus) follow the choice too.
useAppearanceStore.subscribe(({ appearance }) => {
  if (Platform.OS !== 'web')
    NativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
});
