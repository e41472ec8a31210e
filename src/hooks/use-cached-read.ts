import { hashKey, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { z } from 'zod';

import { useCacheScope } from '@/contexts/cache-scope-context';
import { useReportDataAge } from '@/contexts/data-age-context';
import { type CachedQuery, getCachedQueryOptions, type ReadError } from '@/lib/cache/cached-query';
import type { CacheEntry } from '@/lib/cache/device-cache';
import { restoreEntry } from '@/lib/cache/entries';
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
  isEnabled?: boolean;
  /** Shows the device's copy, but does not ask the server yet. */
  isPaused?: boolean;
}

export interface CachedReadState<Data> extends ReadState<Data> {
  isFetching: boolean;
  /** The device knows that the source of `data` has changed since. */
  isOutdated: boolean;
}

function createQuery<Data>(
  { key, read, schema, revision, isEnabled = true, isPaused = false }: CachedRead<Data>,
  scope: string,
  isOffline: boolean,
) {
  const query = { address: { scope, key: hashKey(key) }, read, schema, revision: hashKey([revision]) };
  const options = { ...getCachedQueryOptions(query), enabled: isEnabled && !isPaused && !isOffline };
  return { ...query, isEnabled, options };
}

type MountedQuery<Data> = CachedQuery<Data> & { isEnabled: boolean };

function useRestoredEntries<Data>(queries: MountedQuery<Data>[]): void {
  const enabledQueries = queries.filter(({ isEnabled }) => isEnabled);
  const restoreEntries = useEffectEvent(() => {
    for (const { address, schema } of enabledQueries) void restoreEntry(address, schema);
  });
  const addressesKey = JSON.stringify(enabledQueries.map(({ address }) => address));
  useEffect(() => restoreEntries(), [addressesKey]);
}

function toReadState<Data>(
  { revision, isEnabled }: MountedQuery<Data>,
  { data, error, isFetching, isFetchedAfterMount }: UseQueryResult<CacheEntry<Data> | null, ReadError>,
  isOffline: boolean,
): CachedReadState<Data> {
  const entry = isEnabled ? data : undefined;
  // An error stays on screen during automatic retries, but is not carried into a later visit or revision.
  const isErrorCurrent = error?.revision === revision && (isFetchedAfterMount || !isFetching);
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
  useReportDataAge([state]);
  return state;
}

/** `useCachedRead` for a list. Unlike it, this renders the caller twice when a key changes. */
export function useCachedReads<Data>(reads: CachedRead<Data>[]): CachedReadState<Data>[] {
  const scope = useCacheScope();
  const isOffline = useIsOffline();
  const queries = reads.map((read) => createQuery(read, scope, isOffline));
  const results = useQueries({ queries: queries.map(({ options }) => options) });
  const states = results.map((result, index) => toReadState(queries[index]!, result, isOffline));
  useRestoredEntries(queries);
  useReportDataAge(states);
  return states;
}

/** Keeps the device's copies current. An answer does not render the caller. */
export function usePrefetchedReads<Data>(reads: CachedRead<Data>[]): void {
  const scope = useCacheScope();
  const isOffline = useIsOffline();
  useQueries({
    queries: reads.map((read) => ({
      ...createQuery(read, scope, isOffline).options,
      notifyOnChangeProps: [],
    })),
  });
}
