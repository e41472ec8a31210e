import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const CACHE_LIMITS_BYTES = [2_000_000, 10_000_000, 50_000_000, 200_000_000];
const DEFAULT_LIMIT_BYTES = 50_000_000;

export const useCacheLimitStore = create<{ limitBytes: number }>()(
  persist(() => ({ limitBytes: DEFAULT_LIMIT_BYTES }), {
    name: 'preferences/cache-limit',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
