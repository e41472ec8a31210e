import { hashKey, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import type { z } from 'zod';

import { useCacheScope } from '@/contexts/cache-scope-context';
import { useReportDataAge } from '@/contexts/data-age-context';
import { type CachedQuery, getCachedQueryOptions, type ReadError } from '@/lib/cache/cached-query';
import type { CacheEntry } from '@/lib/cache/device-cache';
import { restoreEntry } from '@/lib/cache/entries';
import { selectIsOffline, useConnectionStore } from '@/lib/connection-store';
import { queryClient, STALE_TIME_MS } from '@/lib/query-client';
import { createReadState, type ReadState } from '@/lib/read-state';

import { useIsOffline } from './use-is-offline';

export interface CachedRead<Data> {
  /** Identifies the data within the active workspace. */
  key: readonly unknown[];
  read: () => Promise<Data>;
  /** Validates the device's copy. */
  schema: z.ZodType<Data>;
  /**
   * A change of this value repeats the read, while the cached data stays on screen. Mounted reads with an
   * equal `key` must pass an equal value, or each would keep replacing the other's answer.
   */
  revision?: unknown;
  /** Nothing but a change of `revision` changes the data, so the device's copy does not age. */
  isImmutable?: boolean;
  isEnabled?: boolean;
  /** Shows the device's copy, but does not ask the server yet. */
  isPaused?: boolean;
}

export interface CachedReadState<Data> extends ReadState<Data> {
  isFetching: boolean;
  /** The device knows that the source of `data` has changed since. */
  isOutdated: boolean;
}

function hideCacheMiss<Entry>(entry: Entry | null): Entry | undefined {
  return entry ?? undefined;
}

function createQuery<Data>(cachedRead: CachedRead<Data>, scope: string, isOffline: boolean) {
  const { key, read, schema, revision, isImmutable = false, isEnabled = true, isPaused = false } = cachedRead;
  const address = { scope, key: hashKey(key) };
  const query = { address, read, schema, revision: JSON.stringify([revision]), isImmutable };
  const options = {
    ...getCachedQueryOptions(query),
    enabled: isEnabled && !isPaused && !isOffline,
    // Online, a miss on the device changes nothing on screen, so it must not cause a render.
    select: isOffline ? undefined : hideCacheMiss<CacheEntry<Data>>,
  };
  return { ...query, isEnabled, options };
}

function useQueryList<Data>(reads: CachedRead<Data>[], isOffline: boolean) {
  const scope = useCacheScope();
  return useMemo(() => reads.map((read) => createQuery(read, scope, isOffline)), [reads, scope, isOffline]);
}

type MountedQuery<Data> = CachedQuery<Data> & { isEnabled: boolean };

function useRestoredEntries<Data>(queries: MountedQuery<Data>[]): void {
  const enabledQueries = queries.filter(({ isEnabled }) => isEnabled);
  const restoreEntries = useEffectEvent(() => {
    for (const { address, schema } of enabledQueries) void restoreEntry(address, schema);
  });
  const addressesKey = enabledQueries.map(({ address }) => address.scope + address.key).join();
  useEffect(() => restoreEntries(), [addressesKey]);
}

function toReadState<Data>(
  { revision, isEnabled }: MountedQuery<Data>,
  result: UseQueryResult<CacheEntry<Data> | null | undefined, ReadError>,
  isOffline: boolean,
): CachedReadState<Data> {
  // A property that was read renders the caller when it changes, as `isFetchedAfterMount` does on a device miss.
  const { data, error, isFetching } = result;
  const entry = isEnabled ? data : undefined;
  // An error stays on screen during automatic retries, but is not carried into a later visit or revision.
  const isErrorCurrent = error?.revision === revision && (result.isFetchedAfterMount || !isFetching);
  return {
    ...createReadState({ entry, error: isErrorCurrent ? error : null, isOffline }),
    isFetching,
    isOutdated: entry ? entry.revision !== revision : false,
  };
}

/** Returns the device's copy at once, and the server's answer when it arrives. */
export function useCachedRead<Data>(read: CachedRead<Data>): CachedReadState<Data> {
  const isOffline = useIsOffline();
  const query = createQuery(read, useCacheScope(), isOffline);
  const state = toReadState(query, useQuery(query.options), isOffline);
  useRestoredEntries([query]);
  useReportDataAge(query.isImmutable ? [] : [state], 'call');
  return state;
}

/** `useCachedRead` for a list. Unlike it, this renders the caller twice when a key changes. */
export function useCachedReads<Data>(reads: CachedRead<Data>[]): CachedReadState<Data>[] {
  const isOffline = useIsOffline();
  const queries = useQueryList(reads, isOffline);
  const results = useQueries({ queries: useMemo(() => queries.map(({ options }) => options), [queries]) });
  const states = results.map((result, index) => toReadState(queries[index]!, result, isOffline));
  useRestoredEntries(queries);
  useReportDataAge(states, 'call');
  return states;
}

/** Starts each of `reads` that has no fresh answer. Nothing renders until a hook shows one. */
export function prefetchReads<Data>(reads: CachedRead<Data>[], scope: string): void {
  const isOffline = selectIsOffline(useConnectionStore.getState());
  for (const query of reads.map((read) => createQuery(read, scope, isOffline))) {
    if (query.options.enabled) void queryClient.prefetchQuery(getCachedQueryOptions(query));
  }
}

/** Whether mounting `read` would show its answer at once, and ask the server nothing. */
export function isReadFresh<Data>(read: CachedRead<Data>, scope: string): boolean {
  const { options, revision } = createQuery(read, scope, false);
  const query = queryClient.getQueryCache().get<CacheEntry<Data> | null>(hashKey(options.queryKey));
  return query?.state.data?.revision === revision && !query.isStaleByTime(STALE_TIME_MS);
}

/** Prefetches `reads` whenever their keys or revisions change. */
export function usePrefetchedReads<Data>(reads: CachedRead<Data>[]): void {
  const scope = useCacheScope();
  const startReads = useEffectEvent(() => prefetchReads(reads, scope));
  const readsKey = useQueryList(reads, useIsOffline())
    .map(({ address, revision, options }) => options.enabled && address.key + revision)
    .join();
  useEffect(() => startReads(), [scope, readsKey]);
}
