import { hashKey, useQueries } from '@tanstack/react-query';
import type { z } from 'zod';

import { useCacheScope } from '@/contexts/cache-scope-context';
import { useReportDataAge } from '@/contexts/data-age-context';
import { getEntryQueryOptions, getQueryKey } from '@/lib/cache/entries';
import { fetchEntry } from '@/lib/cache/fetch-entry';
import { toDomainError } from '@/lib/errors';
import { createReadState, type ReadState } from '@/lib/read-state';

import { useIsOffline } from './use-is-offline';

export interface CachedRead<Data> {
  /** Identifies the data within the open workspace. */
  key: readonly unknown[];
  read: () => Promise<Data>;
  /** Validates the device's copy. */
  schema: z.ZodType<Data>;
  /** A change of this value repeats the read, while the cached data stays on screen. */
  revision?: unknown;
  isEnabled?: boolean;
  /** Shows the device's copy, but does not ask the server yet. */
  isPaused?: boolean;
}

export interface CachedReadState<Data> extends ReadState<Data> {
  isFetching: boolean;
}

/** Each read returns the device's copy at once, and the server's answer when it arrives. */
export function useCachedReads<Data>(reads: CachedRead<Data>[]): CachedReadState<Data>[] {
  const scope = useCacheScope();
  const isOffline = useIsOffline();
  const addressedReads = reads.map((read) => ({ ...read, address: { scope, key: hashKey(read.key) } }));

  const entryQueries = useQueries({
    queries: addressedReads.map(({ address, schema, isEnabled = true }) => ({
      ...getEntryQueryOptions(address, schema),
      enabled: isEnabled,
    })),
  });
  const fetchQueries = useQueries({
    queries: addressedReads.map(({ address, read, revision, isEnabled = true, isPaused = false }) => ({
      queryKey: [...getQueryKey('fetch', address), revision],
      queryFn: () => fetchEntry(address, read).then(() => null),
      enabled: isEnabled && !isPaused && !isOffline,
    })),
  });

  const states = fetchQueries.map(({ error, isFetching, refetch }, index) => ({
    isFetching,
    ...createReadState({
      entry: reads[index]?.isEnabled === false ? undefined : entryQueries[index]?.data,
      error: error && !isFetching ? toDomainError(error) : null,
      isOffline,
      retry: () => void refetch(),
    }),
  }));
  useReportDataAge(states);
  return states;
}

export function useCachedRead<Data>(read: CachedRead<Data>): CachedReadState<Data> {
  const [state] = useCachedReads([read]);
  if (!state) throw new Error('useCachedReads() returned no state for its read');
  return state;
}
