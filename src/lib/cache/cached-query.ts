import { DomainError } from '@core/errors/domain-error';
import { queryOptions } from '@tanstack/react-query';
import type { z } from 'zod';

import { isTransientError, toDomainError } from '../errors';
import { STALE_TIME_MS } from '../query-client';
import { getRetryDelayMs } from '../retry-delay';
import { runWithTimeout } from '../timeout';
import type { CacheAddress, CacheEntry } from './device-cache';
import { deviceCache, getPreloadOptions, getQueryKey, removeEntry, restoreEntry } from './entries';

/** React Query reads an interval of 0 as "never". */
const IMMEDIATE_REFETCH_MS = 1;

export interface CachedQuery<Data> {
  address: CacheAddress;
  read: () => Promise<Data>;
  schema: z.ZodType<Data>;
  revision: string;
  /** The data changes only with `revision`, so only a refresh repeats the read of a current copy. */
  isImmutable: boolean;
}

export class ReadError extends DomainError {
  constructor(
    { reason, parameters }: DomainError,
    /** The revision that was requested. */
    readonly revision: string,
    /** Consecutive failures, this one included. */
    readonly failureCount: number,
  ) {
    super(reason, parameters);
  }
}

/**
 * One query per address, so one request at most is in flight and answers cannot overtake each other. An answer
 * for an earlier revision is shown, and the request is repeated at once.
 */
export function getCachedQueryOptions<Data>(query: CachedQuery<Data>) {
  const { address, read, schema, revision, isImmutable } = query;
  const staleTimeMs = isImmutable ? Infinity : STALE_TIME_MS;
  return queryOptions<CacheEntry<Data> | null, ReadError>({
    queryKey: getQueryKey('entry', address),
    ...getPreloadOptions(address, schema),
    queryFn: async ({ client, queryKey, signal }) => {
      if (isImmutable && !client.getQueryState(queryKey)?.isInvalidated) {
        const storedEntry = await restoreEntry(address, schema);
        if (storedEntry?.revision === revision) return storedEntry;
      }
      try {
        const entry = { data: await runWithTimeout(read), fetchedAt: Date.now(), revision };
        void deviceCache.write(address, entry);
        return entry;
      } catch (cause) {
        if (signal.aborted) throw cause;
        const error = toDomainError(cause);
        const failureCount = client.getQueryState<unknown, ReadError>(queryKey)?.error?.failureCount ?? 0;
        // Awaited, because an entry that arrived after the error would clear it.
        if (isTransientError(error)) await restoreEntry(address, schema);
        else removeEntry(address);
        throw new ReadError(error, revision, failureCount + 1);
      }
    },
    staleTime: ({ state }) => (state.data?.revision === revision ? staleTimeMs : 0),
    refetchInterval: ({ state: { data, error, fetchStatus } }) => {
      if (fetchStatus !== 'idle') return false;
      if ((error ?? data)?.revision !== revision) return IMMEDIATE_REFETCH_MS;
      return error !== null && getRetryDelayMs(error, error.failureCount);
    },
  });
}
