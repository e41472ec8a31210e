import { hashKey, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';

import { useCacheScope } from '@/contexts/cache-scope-context';
import { useReportDataAge } from '@/contexts/data-age-context';
import type { CacheEntry } from '@/lib/cache/device-cache';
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

/** Returns a function that gives the options of a read's two queries. */
function useQueryOptionsFactory() {
  const scope = useCacheScope();
  const isOffline = useIsOffline();
  return <Data>({ key, read, schema, revision, isEnabled = true, isPaused = false }: CachedRead<Data>) => {
    const address = { scope, key: hashKey(key) };
    return {
      entry: { ...getEntryQueryOptions(address, schema), enabled: isEnabled },
      fetch: {
        queryKey: [...getQueryKey('fetch', address), revision],
        queryFn: () => fetchEntry(address, read).then(() => null),
        enabled: isEnabled && !isPaused && !isOffline,
      },
    };
  };
}

function createCachedReadState<Data>(
  entry: CacheEntry<Data> | null | undefined,
  { error, isFetching, refetch }: UseQueryResult<null>,
  isOffline: boolean,
): CachedReadState<Data> {
  return {
    isFetching,
    ...createReadState({
      entry,
      error: error && !isFetching ? toDomainError(error) : null,
      isOffline,
      retry: () => void refetch(),
    }),
  };
}

/** Returns the device's copy at once, and the server's answer when it arrives. */
export function useCachedRead<Data>(read: CachedRead<Data>): CachedReadState<Data> {
  const options = useQueryOptionsFactory()(read);
  const { data: entry } = useQuery(options.entry);
  const fetchQuery = useQuery(options.fetch);
  const state = createCachedReadState(options.entry.enabled ? entry : undefined, fetchQuery, useIsOffline());
  useReportDataAge([state]);
  return state;
}

/** `useCachedRead` for a list. Unlike it, this renders the caller twice when a key changes. */
export function useCachedReads<Data>(reads: CachedRead<Data>[]): CachedReadState<Data>[] {
  const isOffline = useIsOffline();
  const options = reads.map(useQueryOptionsFactory());
  const entryQueries = useQueries({ queries: options.map(({ entry }) => entry) });
  const fetchQueries = useQueries({ queries: options.map(({ fetch }) => fetch) });
  const states = fetchQueries.map((fetchQuery, index) =>
    createCachedReadState(
      options[index]?.entry.enabled ? entryQueries[index]?.data : undefined,
      fetchQuery,
      isOffline,
    ),
  );
  useReportDataAge(states);
  return states;
}

/** Keeps the device's copies current. An answer does not render the caller. */
export function usePrefetchedReads<Data>(reads: CachedRead<Data>[]): void {
  const options = reads.map(useQueryOptionsFactory());
  useQueries({ queries: options.map(({ fetch }) => ({ ...fetch, notifyOnChangeProps: [] })) });
}
