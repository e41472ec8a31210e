import { MEBIBYTE } from '@core/common/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const CACHE_LIMITS_BYTES = [2, 10, 50, 200].map((mebibytes) => mebibytes * MEBIBYTE);
const DEFAULT_LIMIT_BYTES = 50 * MEBIBYTE;

export const useCacheLimitStore = create<{ limitBytes: number }>()(
  persist(() => ({ limitBytes: DEFAULT_LIMIT_BYTES }), {
    name: 'preferences/cache-limit',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
