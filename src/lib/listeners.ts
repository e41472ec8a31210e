import { DomainError } from '@core/errors/domain-error';
import { CALL_TIMEOUT_MS } from '@core/common/limits';
import { create } from 'zustand';

import type { CacheAddress } from './cache/device-cache';
import { deviceCache, removeEntry, saveEntry } from './cache/entries';
import { isTransientError, toDomainError } from './errors';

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
  subscriberCount: number;
  start: () => () => void;
  stop: () => void;
}

const CONNECTING: ListenerState = { phase: 'connecting', error: null };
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

function startListener(address: CacheAddress, subscribe: Subscribe): () => void {
  const timer = setTimeout(
    () => setListenerState(address, { phase: 'unsynced', error: new DomainError('timeout') }),
    CALL_TIMEOUT_MS,
  );
  // The memberships are written once, at start-up, and no screen opens offline without them.
  const unpin = deviceCache.pin(address);
  const unsubscribe = subscribe({
    onServerData(data) {
      clearTimeout(timer);
      saveEntry(address, data);
      setListenerState(address, { phase: 'synced', error: null });
    },
    onUnsynced: () => setListenerState(address, { phase: 'unsynced', error: null }),
    onError(cause) {
      clearTimeout(timer);
      const error = toDomainError(cause);
      if (!isTransientError(error)) removeEntry(address);
      setListenerState(address, { phase: 'failed', error });
    },
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
    unpin();
    setListenerState(address, null);
  };
}

/** Keeps the entry at `address` current until the returned function is called. Subscribers share one listener. */
export function retainListener(address: CacheAddress, subscribe: Subscribe): () => void {
  const listenerKey = getListenerKey(address);
  const start = () => startListener(address, subscribe);
  const listener = listeners.get(listenerKey) ?? { subscriberCount: 0, start, stop: start() };
  listeners.set(listenerKey, listener);
  listener.subscriberCount += 1;
  return () => {
    listener.subscriberCount -= 1;
    if (listener.subscriberCount > 0) return;
    listener.stop();
    listeners.delete(listenerKey);
  };
}

/** Firestore ends a listener at its first error. Without `address`, every listener is restarted. */
export function restartListeners(address?: CacheAddress): void {
  for (const [listenerKey, listener] of listeners) {
    if (address && getListenerKey(address) !== listenerKey) continue;
    listener.stop();
    listener.stop = listener.start();
  }
}

export function useListenerState(address: CacheAddress): ListenerState {
  return useListenerStore((states) => states.get(getListenerKey(address)) ?? CONNECTING);
}
