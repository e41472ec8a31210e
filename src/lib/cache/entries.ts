import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions } from '@tanstack/react-query';
import type { z } from 'zod';

import { queryClient } from '../query-client';
import { type CacheAddress, type CacheEntry, DeviceCache } from './device-cache';
import { nativeFileStore } from './file-store';

export const deviceCache = new DeviceCache(AsyncStorage, nativeFileStore);

/** `entry` queries hold the data that screens draw, `fetch` queries renew it, and `file` queries hold URIs. */
type QueryLayer = 'entry' | 'fetch' | 'file';
const QUERY_LAYERS: unknown[] = ['entry', 'fetch', 'file'] satisfies QueryLayer[];

export function getQueryKey(layer: QueryLayer, { scope, key }: CacheAddress): string[] {
  return [layer, scope, key];
}

/** An entry in memory, loaded from the device cache on first use. Its data is null on a miss. */
export function getEntryQueryOptions<Data>(address: CacheAddress, schema: z.ZodType<Data>) {
  const queryKey = getQueryKey('entry', address);
  return queryOptions({
    queryKey,
    staleTime: Infinity,
    queryFn: async () => {
      const storedEntry = await deviceCache.read(address, schema);
      // The server may have answered while the device was being read.
      const newerEntry = queryClient.getQueryData<CacheEntry<Data> | null>(queryKey);
      return newerEntry === undefined ? storedEntry : newerEntry;
    },
  });
}

export function saveEntry(address: CacheAddress, data: unknown): void {
  const entry = { data, fetchedAt: Date.now() };
  queryClient.setQueryData(getQueryKey('entry', address), entry);
  void deviceCache.write(address, entry);
}

export function removeEntry(address: CacheAddress): void {
  queryClient.setQueryData(getQueryKey('entry', address), null);
  void deviceCache.remove(address);
}

/** Removes the data of every other scope from memory and from the device. */
export function retainCacheScopes(isScopeRetained: (scope: string) => boolean): Promise<void> {
  queryClient.removeQueries({
    predicate: ({ queryKey: [layer, scope] }) =>
      QUERY_LAYERS.includes(layer) && !isScopeRetained(String(scope)),
  });
  return deviceCache.retainScopes(isScopeRetained);
}
