import { AppState } from 'react-native';

import { deviceCache, saveMountedEntryList } from '@/lib/cache/entries';
import { restartListeners } from '@/lib/listeners';
import { queryClient } from '@/lib/query-client';
import { refreshReads } from '@/lib/refresh-reads';
import { useCacheLimitStore } from '@/stores/cache-limit-store';

/** Applies the user's size limit whenever it changes, and prepares the next start when the app is left. */
export function maintainCache(): void {
  AppState.addEventListener('change', (state) => {
    if (state !== 'background') return;
    void saveMountedEntryList();
    void deviceCache.saveIndex();
  });
  const applyLimit = ({ limitBytes }: { limitBytes: number }) => void deviceCache.setLimit(limitBytes);
  useCacheLimitStore.subscribe(applyLimit);
  // Until the stored limit is known, the default could evict entries that the user chose to keep.
  if (useCacheLimitStore.persist.hasHydrated()) applyLimit(useCacheLimitStore.getState());
}

/** Running listeners then store their documents again, so that the app can still start offline. */
export async function clearCache(): Promise<void> {
  await deviceCache.clear();
  queryClient.removeQueries({ type: 'inactive' });
  restartListeners();
  void refreshReads();
}
