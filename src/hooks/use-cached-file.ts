import { DomainError } from '@core/errors/domain-error';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';

import { useCacheScope } from '@/contexts/cache-scope-context';
import type { CacheAddress } from '@/lib/cache/device-cache';
import { deviceCache, getQueryKey } from '@/lib/cache/entries';
import type { FileContent } from '@/lib/cache/file-store';
import { toDomainError } from '@/lib/errors';
import { createReadState, type ReadState } from '@/lib/read-state';
import { getRetryDelayMs } from '@/lib/retry-delay';

import { useIsOffline } from './use-is-offline';

/** Applies its own timeout, which depends on the size of the content. */
type Download = () => Promise<FileContent>;

// A browser has no file system, so there the entry holds a data URI.
async function readCachedUri(address: CacheAddress): Promise<string | null> {
  if (Platform.OS !== 'web') return deviceCache.readFileUri(address);
  return (await deviceCache.read(address, z.string()))?.data ?? null;
}

async function downloadToCache(address: CacheAddress, download: Download): Promise<string> {
  const { base64, mimeType } = await download();
  const dataUri = `data:${mimeType};base64,${base64}`;
  if (Platform.OS === 'web') await deviceCache.write(address, { data: dataUri, fetchedAt: Date.now() });
  else await deviceCache.writeFile(address, base64);
  // A file that did not fit on the device is still shown.
  return (await readCachedUri(address)) ?? dataUri;
}

/** The local URI of content that never changes under its `key`. `download` runs only on a cache miss. */
export function useCachedFile(key: string | null, download: Download): ReadState<string> {
  const address = { scope: useCacheScope(), key: `file:${key}` };
  const isOffline = useIsOffline();
  const loadUri = async () => {
    const cachedUri = await readCachedUri(address);
    if (cachedUri) return cachedUri;
    if (isOffline) throw new DomainError('offline');
    return downloadToCache(address, download);
  };
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
    queryKey: getQueryKey('file', address),
    queryFn: key === null ? skipToken : loadUri,
    // The file may have been evicted since the last look.
    staleTime: 0,
    refetchInterval: ({ state }) =>
      !isOffline &&
      state.error !== null &&
      getRetryDelayMs(toDomainError(state.error), state.errorUpdateCount),
  });

  const retryIfFailed = useEffectEvent(() => {
    if (error) void refetch();
  });
  useEffect(() => {
    if (!isOffline) retryIfFailed();
  }, [isOffline]);

  const failure = error && !isFetching ? toDomainError(error) : null;
  const entry = data === undefined ? undefined : { data, fetchedAt: dataUpdatedAt };
  return createReadState({ entry: failure ? null : entry, error: failure, isOffline });
}
