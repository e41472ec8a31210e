import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { z } from 'zod';

import { useCacheScope } from '@/contexts/cache-scope-context';
import { useReportDataAge } from '@/contexts/data-age-context';
import type { CacheEntry } from '@/lib/cache/device-cache';
import { getPreloadOptions, getQueryKey, restoreEntry } from '@/lib/cache/entries';
import { type ListenerState, retainListener, useListenerState } from '@/lib/listeners';
import { createReadState, type ReadState } from '@/lib/read-state';
import { type DocumentSource, listenToSource, type QuerySource } from '@/services/live-sources';

import { useIsOffline } from './use-is-offline';

export interface LiveReadState<Data> extends ReadState<Data> {
  /** In any phase but `synced`, `data` is the device's copy and may be out of date. */
  phase: ListenerState['phase'];
}

interface ListenOptions {
  /** The cache scope, for data that does not belong to the active workspace. */
  scope?: string;
  /** Shows the device's copy, but does not listen yet. */
  isPaused?: boolean;
}

/** Listens to `source` without reporting the data's age to the screen's offline banner. */
export function useLiveRead<Data>(
  source: ((DocumentSource<unknown> | QuerySource<unknown>) & ListenOptions) | null,
  entrySchema: z.ZodType<Data> = z.never(),
): LiveReadState<Data> {
  const defaultScope = useCacheScope();
  const scope = source?.scope ?? defaultScope;
  const key = hashKey(
    source ? [source.collection, 'id' in source ? source.id : [source.where, source.anyOf]] : [],
  );
  const address = useMemo(() => ({ scope, key }), [scope, key]);

  const isPaused = source?.isPaused;
  const startListening = useEffectEvent(() => {
    if (!source) return;
    void restoreEntry(address, entrySchema);
    if (!isPaused) return retainListener(address, (observer) => listenToSource(source, observer));
  });
  useEffect(() => startListening(), [address, isPaused]);

  const { data: entry } = useQuery<CacheEntry<Data> | null>({
    queryKey: getQueryKey('entry', address),
    queryFn: skipToken,
    ...getPreloadOptions(address, entrySchema),
  });
  const { phase, error } = useListenerState(address);
  const isOffline = useIsOffline();
  return { ...createReadState({ entry, error, isOffline }), phase };
}

/** Listens to one document. `data` is null if it does not exist or the user may not read it. */
export function useLiveDocument<Data>(
  source: (DocumentSource<Data> & ListenOptions) | null,
): LiveReadState<Data | null> {
  const schema = source?.schema;
  const read = useLiveRead<Data | null>(
    source,
    useMemo(() => schema?.nullable(), [schema]),
  );
  useReportDataAge([read], 'listener');
  if (read.error?.code !== 'permission-denied') return read;
  return { ...read, data: null, status: 'ready', phase: 'synced', error: null };
}

/** Listens to the documents that match `source.where`, in no particular order. */
export function useLiveQuery<Data>(
  source: (QuerySource<Data> & ListenOptions) | null,
): LiveReadState<Data[]> {
  const schema = source?.schema;
  const read = useLiveRead<Data[]>(
    source,
    useMemo(() => schema?.array(), [schema]),
  );
  useReportDataAge(source?.isPaused ? [] : [read], 'listener');
  return read;
}
