import { CALL_TIMEOUT_MS } from '@core/common/limits';
import { DomainError } from '@core/errors/domain-error';
import { create } from 'zustand';

import { checkAccessIfRefused } from './access-checks';
import type { CacheAddress } from './cache/device-cache';
import { deviceCache, removeEntry, saveEntry } from './cache/entries';
import { toDomainError } from './errors';
import { getRetryDelayMs } from './retry-delay';

export interface SourceObserver {
  onServerData: (data: unknown) => void;
  /** The source reported data that the server has not confirmed. */
  onUnsynced: () => void;
  onError: (error: unknown) => void;
}

/** Starts a listener and returns the function that stops it. */
type Subscribe = (observer: SourceObserver) => () => void;

export interface ListenerState {
  phase: 'connecting' | 'synced' | 'unsynced' | 'failed';
  error: DomainError | null;
}

interface Listener {
  address: CacheAddress;
  subscribe: Subscribe;
  subscriberCount: number;
  /** Failures since the last snapshot. */
  failureCount: number;
  stop?: () => void;
}

const CONNECTING: ListenerState = { phase: 'connecting', error: null };
/** Counts the events after which the server may permit what it refused before. */
let accessGeneration = 0;
const listeners = new Map<string, Listener>();
const useListenerStore = create<ReadonlyMap<string, ListenerState>>(() => new Map());

function getListenerKey({ scope, key }: CacheAddress): string {
  return `${scope}:${key}`;
}

function setListenerState(address: CacheAddress, state: ListenerState | null): void {
  const states = new Map(useListenerStore.getState());
  if (state) states.set(getListenerKey(address), state);
  else states.delete(getListenerKey(address));
  useListenerStore.setState(states, true);
}

function startListener(listener: Listener): void {
  const { address } = listener;
  const startGeneration = accessGeneration;
  // Holds the timeout of the first snapshot, and after a failure the backoff.
  let timer = setTimeout(
    () => setListenerState(address, { phase: 'unsynced', error: new DomainError('timeout') }),
    CALL_TIMEOUT_MS,
  );
  // The memberships are rarely written, and no screen opens offline without them.
  const unpin = deviceCache.pin(address);
  const unsubscribe = listener.subscribe({
    onServerData(data) {
      clearTimeout(timer);
      listener.failureCount = 0;
      saveEntry(address, data);
      setListenerState(address, { phase: 'synced', error: null });
    },
    onUnsynced: () => setListenerState(address, { phase: 'unsynced', error: null }),
    // Firestore ends a listener at its first error.
    onError(cause) {
      clearTimeout(timer);
      const error = toDomainError(cause);
      // The refusal may have been on its way while access was granted.
      if (error.code === 'permission-denied' && startGeneration !== accessGeneration) {
        return restartTogether([listener]);
      }
      listener.failureCount += 1;
      const retryDelayMs = getRetryDelayMs(error, listener.failureCount);
      if (retryDelayMs === false) removeEntry(address);
      else timer = setTimeout(() => restartTogether([listener]), retryDelayMs);
      setListenerState(address, { phase: 'failed', error });
      checkAccessIfRefused(error);
    },
  });
  listener.stop = () => {
    clearTimeout(timer);
    unsubscribe();
    unpin();
    setListenerState(address, null);
  };
}

/** All stop before any starts, because Firestore answers a query that is still active from memory. */
function restartTogether(selectedListeners: Listener[]): void {
  for (const listener of selectedListeners) listener.stop?.();
  for (const listener of selectedListeners) startListener(listener);
}

/** Keeps the entry at `address` current until the returned function is called. Subscribers share one listener. */
export function retainListener(address: CacheAddress, subscribe: Subscribe): () => void {
  const listenerKey = getListenerKey(address);
  const listener = listeners.get(listenerKey) ?? { address, subscribe, subscriberCount: 0, failureCount: 0 };
  if (listener.subscriberCount === 0) {
    listeners.set(listenerKey, listener);
    startListener(listener);
  }
  listener.subscriberCount += 1;
  return () => {
    listener.subscriberCount -= 1;
    if (listener.subscriberCount > 0) return;
    listener.stop?.();
    listeners.delete(listenerKey);
  };
}

/** Makes the server authorise and answer again each listener whose state passes `isSelected`. */
export function restartListeners(isSelected: (state: ListenerState) => boolean = () => true): void {
  const states = useListenerStore.getState();
  restartTogether(
    [...listeners.values()].filter(({ address }) =>
      isSelected(states.get(getListenerKey(address)) ?? CONNECTING),
    ),
  );
}

/** For when the user may have gained access. It also covers a listener whose refusal has yet to arrive. */
export function retryRefusedListeners(): void {
  accessGeneration += 1;
  restartListeners(({ phase }) => phase === 'failed');
}

export function useListenerState(address: CacheAddress): ListenerState {
  return useListenerStore((states) => states.get(getListenerKey(address)) ?? CONNECTING);
}
