import { LRUCache } from 'lru-cache';

import { getCapacity } from './capacity';
import { estimateBytes } from './estimate-bytes';

const ENTRY_OVERHEAD_BYTES = 256;

interface Entry {
  value: object;
  byteCount: number;
}

/** One key space of the instance's cache. Any entry may be evicted at any time. */
export interface SharedCache<Value extends object> {
  get: (key: string) => Value | undefined;
  set: (key: string, value: Value) => void;
  delete: (key: string) => void;
  getOrCompute: (key: string, compute: () => Value) => Value;
  /** Concurrent calls for one key share one `load`. A rejection is not cached. */
  getOrLoad: (key: string, load: () => Promise<Value>) => Promise<Value>;
}

let store: LRUCache<string, Entry, () => Promise<Entry>> | undefined;
let cacheCount = 0;

function getStore() {
  return (store ??= new LRUCache<string, Entry, () => Promise<Entry>>({
    maxSize: getCapacity().cacheBytes,
    sizeCalculation: ({ byteCount }, key) => ENTRY_OVERHEAD_BYTES + estimateBytes(key) + Math.ceil(byteCount),
    fetchMethod: (_key, _staleEntry, { context: loadEntry }) => loadEntry(),
    // A load whose entry is evicted while it is in flight must still answer its callers.
    ignoreFetchAbort: true,
  }));
}

/** Every cache that outlives a request is made here, so that together they stay within `cacheBytes`. */
export function createSharedCache<Value extends object>(
  countBytes: (value: Value) => number = estimateBytes,
): SharedCache<Value> {
  const prefix = `${cacheCount++}/`;
  const toEntry = (value: Value): Entry => ({ value, byteCount: countBytes(value) });
  const get = (key: string) => getStore().get(prefix + key)?.value as Value | undefined;
  const set = (key: string, value: Value) => void getStore().set(prefix + key, toEntry(value));
  return {
    get,
    set,
    delete: (key) => void getStore().delete(prefix + key),
    getOrCompute(key, compute) {
      const cached = get(key);
      if (cached) return cached;
      const value = compute();
      set(key, value);
      return value;
    },
    async getOrLoad(key, load) {
      const cached = get(key);
      if (cached) return cached;
      const entry = await getStore().forceFetch(prefix + key, { context: async () => toEntry(await load()) });
      return entry.value as Value;
    },
  };
}
