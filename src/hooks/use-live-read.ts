import { hashKey, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { z } from 'zod';

import { useCacheScope } from '@/contexts/cache-scope-context';
import { useReportDataAge } from '@/contexts/data-age-context';
import { getEntryQueryOptions } from '@/lib/cache/entries';
import {
  type ListenerState,
  restartListeners,
  retainListener,
  type SourceObserver,
  useListenerState,
} from '@/lib/listeners';
import { createReadState, type ReadState } from '@/lib/read-state';
import { type DocumentSource, listenToSource, type QuerySource } from '@/services/live-sources';

import { useIsOffline } from './use-is-offline';

export interface LiveReadState<Data> extends ReadState<Data> {
  /** In any phase but `synced`, `data` is the device's copy and may be out of date. */
  phase: ListenerState['phase'];
}

interface ScopeOverride {
  /** The cache scope, for data that does not belong to the open workspace. */
  scope?: string;
}

function useLiveRead<Data>(
  source: ((DocumentSource<unknown> | QuerySource<unknown>) & ScopeOverride) | null,
  entrySchema: z.ZodType<Data> = z.never(),
): LiveReadState<Data> {
  const defaultScope = useCacheScope();
  const scope = source?.scope ?? defaultScope;
  const key = hashKey(source ? [source.collection, 'id' in source ? source.id : source.where] : []);
  const address = useMemo(() => ({ scope, key }), [scope, key]);
  const isEnabled = source !== null;

  const startListening = useEffectEvent(() => {
    if (source)
      return retainListener(address, (observer: SourceObserver) => listenToSource(source, observer));
  });
  useEffect(() => startListening(), [address]);

  const { data: entry } = useQuery({ ...getEntryQueryOptions(address, entrySchema), enabled: isEnabled });
  const { phase, error } = useListenerState(address);
  const isOffline = useIsOffline();
  const read = createReadState({ entry, error, isOffline, retry: () => restartListeners(address) });
  useReportDataAge([read]);
  return { ...read, phase };
}

/** Listens to one document. `data` is null if it does not exist or the user may not read it. */
export function useLiveDocument<Data>(
  source: (DocumentSource<Data> & ScopeOverride) | null,
): LiveReadState<Data | null> {
  const schema = source?.schema;
  const read = useLiveRead<Data | null>(
    source,
    useMemo(() => schema?.nullable(), [schema]),
  );
  if (read.error?.code !== 'permission-denied') return read;
  return { ...read, data: null, status: 'ready', phase: 'synced', error: null };
}

/** Listens to the documents that match `source.where`, in no particular order. */
export function useLiveQuery<Data>(
  source: (QuerySource<Data> & ScopeOverride) | null,
): LiveReadState<Data[]> {
  const schema = source?.schema;
  return useLiveRead<Data[]>(
    source,
    useMemo(() => schema?.array(), [schema]),
  );
}
