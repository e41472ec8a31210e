import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

import { queryClient } from '../query-client';
import { type CacheAddress, type CacheEntry, DeviceCache } from './device-cache';
import { nativeFileStore } from './file-store';

export const deviceCache = new DeviceCache(AsyncStorage, nativeFileStore);

/** An `entry` query holds a `CacheEntry`, or null if there is none. A `file` query holds a URI. */
type QueryFamily = 'entry' | 'file';
const QUERY_FAMILIES: unknown[] = ['entry', 'file'] satisfies QueryFamily[];

export function getQueryKey(family: QueryFamily, { scope, key }: CacheAddress): string[] {
  return [family, scope, key];
}

/** The query options that start an entry from its preloaded copy, which is stale like any other from the device. */
export function getPreloadOptions<Data>(address: CacheAddress, schema: z.ZodType<Data>) {
  return {
    initialData: () => deviceCache.readPreloaded(address, schema) ?? undefined,
    initialDataUpdatedAt: 0,
  };
}

/** The portal stays mounted under every other screen, so the mounted entries include all that it needs. */
export function saveMountedEntryList(): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({
    queryKey: ['entry'],
    predicate: (query) => query.getObserversCount() > 0 && Boolean(query.state.data),
  });
  return deviceCache.savePreloadList(
    queries.map(({ queryKey: [, scope, key] }) => ({ scope: String(scope), key: String(key) })),
  );
}

/** Returns the entry in memory, which is copied from the device on first use. */
export async function restoreEntry<Data>(
  address: CacheAddress,
  schema: z.ZodType<Data>,
): Promise<CacheEntry<Data> | null> {
  const queryKey = getQueryKey('entry', address);
  const getEntry = () => queryClient.getQueryData<CacheEntry<Data> | null>(queryKey);
  if (getEntry() === undefined) {
    const storedEntry = await deviceCache.read(address, schema);
    // The server may have answered while the device was being read.
    if (getEntry() === undefined) queryClient.setQueryData(queryKey, storedEntry, { updatedAt: 0 });
  }
  return getEntry() ?? null;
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

/** A mounted read keeps its entry in memory until the server answers or refuses it again. */
export function removeEntries(scope: string, isKeyRemoved: (key: string) => boolean): Promise<void> {
  queryClient.removeQueries({
    predicate: (query) =>
      query.queryKey[1] === scope &&
      query.getObserversCount() === 0 &&
      isKeyRemoved(String(query.queryKey[2])),
  });
  return deviceCache.removeMatching(scope, isKeyRemoved);
}

/** Removes the data of every other scope from memory and the device. Resolves to the number of entries. */
export function retainCacheScopes(isScopeRetained: (scope: string) => boolean): Promise<number> {
  queryClient.removeQueries({
    predicate: ({ queryKey: [family, scope] }) =>
      QUERY_FAMILIES.includes(family) && !isScopeRetained(String(scope)),
  });
  return deviceCache.retainScopes(isScopeRetained);
}
