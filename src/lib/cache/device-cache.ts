import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { hash } from 'ohash';
import { z } from 'zod';

import { CacheIndex, type EntrySize, storedIndexSchema } from './cache-index';
import type { FileStore } from './file-store';

/** Raise the version when the shape of cached data changes: entries of other versions are then removed. */
const FORMAT_VERSION = 2;
const ENTRY_PREFIX = 'cache-entry:';
const CURRENT_ENTRY_PREFIX = `${ENTRY_PREFIX}${FORMAT_VERSION}:`;
const INDEX_KEY = 'cache-index';
const PRELOAD_LIST_KEY = 'cache-preload-list';
/** Android cannot read back an AsyncStorage value that exceeds its 2 MB cursor window. */
const MAX_ENTRY_TEXT_BYTES = 1_900_000;

export interface CacheAddress {
  /** Whose data the entry is. Access ends, and entries are removed, one scope at a time. */
  scope: string;
  key: string;
}

export interface CacheEntry<Data> {
  data: Data;
  fetchedAt: number;
  /** The state of the data's sources when it was requested. Absent on data from a listener. */
  revision?: string;
}

const storedEntrySchema = z.object({
  /** The storage key holds only its hash. */
  key: z.string().optional(),
  data: z.unknown(),
  fetchedAt: z.number(),
  revision: z.string().optional(),
  fileBytes: z.number(),
});
type StoredEntry = z.infer<typeof storedEntrySchema>;

function parseStoredJson<Value>(schema: z.ZodType<Value>, text: string | null): Value | undefined {
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function getStorageKey({ scope, key }: CacheAddress): string {
  return `${CURRENT_ENTRY_PREFIX}${scope}:${hash(key)}`;
}

function getScope(storageKey: string): string {
  return storageKey.slice(CURRENT_ENTRY_PREFIX.length, storageKey.lastIndexOf(':'));
}

function getEntrySize(storageKey: string, text: string, fileBytes: number): EntrySize {
  return { textBytes: new TextEncoder().encode(storageKey + text).length, fileBytes };
}

/**
 * A size-bounded LRU cache that survives a restart. No method rejects: a corrupt entry is a miss, and an entry
 * that cannot be stored is dropped.
 */
export class DeviceCache {
  private readonly index = new CacheIndex();
  private isScopeRetained: (scope: string) => boolean = () => true;
  /** By storage key. */
  private readonly preloadedEntries = new Map<string, StoredEntry>();
  private limitBytes = Infinity;
  /** Changes run one at a time. Reads do not wait for them, so start-up does not wait for the index. */
  private lastChange: Promise<void> = Promise.resolve();
  private indexLoad: Promise<void> | undefined;

  constructor(
    private readonly storage: AsyncStorageStatic,
    private readonly files: FileStore,
  ) {}

  /** Holds back changes, and the loading of the index that they need, until the returned function is called. */
  pauseChanges(): () => void {
    let resume = () => {};
    const resumption = new Promise<void>((resolve) => (resume = resolve));
    this.lastChange = this.lastChange.then(() => resumption);
    return resume;
  }

  async read<Data>(address: CacheAddress, schema: z.ZodType<Data>): Promise<CacheEntry<Data> | null> {
    const storageKey = getStorageKey(address);
    const text = await this.storage.getItem(storageKey).catch(() => null);
    return this.parseEntry(storageKey, parseStoredJson(storedEntrySchema, text), schema);
  }

  /** Reads the entries of the last `savePreloadList` in one go, so that the first screen is drawn in one pass. */
  async preload(): Promise<void> {
    const listText = await this.storage.getItem(PRELOAD_LIST_KEY).catch(() => null);
    const storageKeys = parseStoredJson(z.array(z.string()), listText) ?? [];
    const items = storageKeys.length > 0 ? await this.storage.multiGet(storageKeys).catch(() => []) : [];
    for (const [storageKey, text] of items) {
      const entry = parseStoredJson(storedEntrySchema, text);
      if (entry) this.preloadedEntries.set(storageKey, entry);
    }
  }

  /** A synchronous `read`. Null unless `preload` has the entry and it has not changed since. */
  readPreloaded<Data>(address: CacheAddress, schema: z.ZodType<Data>): CacheEntry<Data> | null {
    // A search, since most calls miss and hashing the key would take longer.
    for (const [storageKey, entry] of this.preloadedEntries) {
      if (entry.key === address.key && getScope(storageKey) === address.scope) {
        return this.parseEntry(storageKey, entry, schema);
      }
    }
    return null;
  }

  savePreloadList(addresses: CacheAddress[]): Promise<void> {
    const listText = JSON.stringify(addresses.map(getStorageKey));
    return this.enqueueChange(() => this.storage.setItem(PRELOAD_LIST_KEY, listText));
  }

  write(address: CacheAddress, entry: CacheEntry<unknown>): Promise<void> {
    return this.enqueueChange(() => this.storeEntry(address, { ...entry, fileBytes: 0 }));
  }

  /** Null on a miss, which includes a file that the operating system has purged. */
  async readFileUri(address: CacheAddress): Promise<string | null> {
    const entry = await this.read(address, z.null());
    return entry && this.files.getUri(getStorageKey(address));
  }

  writeFile(address: CacheAddress, base64: string): Promise<void> {
    const entry = { data: null, fetchedAt: Date.now(), fileBytes: Math.ceil((base64.length * 3) / 4) };
    return this.enqueueChange(() => this.storeEntry(address, entry, base64));
  }

  /** Protects an entry that is in use from eviction, until the returned function is called. */
  pin(address: CacheAddress): () => void {
    const storageKey = getStorageKey(address);
    this.index.pinnedKeys.add(storageKey);
    return () => {
      this.index.pinnedKeys.delete(storageKey);
      void this.enqueueChange(() => this.index.markUsed(storageKey));
    };
  }

  remove(address: CacheAddress): Promise<void> {
    return this.enqueueChange(() => this.removeKeys([getStorageKey(address)]));
  }

  /** Reads every entry of `scope`, so it is for rare events. */
  removeMatching(scope: string, isKeyRemoved: (key: string) => boolean): Promise<void> {
    return this.enqueueChange(async () => {
      const storageKeys = [...this.index.keys()].filter((storageKey) => getScope(storageKey) === scope);
      for (const storageKey of storageKeys) {
        const entry = parseStoredJson(storedEntrySchema, await this.storage.getItem(storageKey));
        if (isKeyRemoved(entry?.key ?? '')) await this.removeKeys([storageKey]);
      }
    });
  }

  /**
   * Removes the entries of every other scope, and ignores later writes to them, such as a late answer.
   * Resolves to the number of removed entries.
   */
  async retainScopes(isScopeRetained: (scope: string) => boolean): Promise<number> {
    this.isScopeRetained = isScopeRetained;
    const isRevoked = (storageKey: string) => !isScopeRetained(getScope(storageKey));
    let revokedKeys: string[] = [];
    await this.enqueueChange(() => {
      revokedKeys = [...this.index.keys()].filter(isRevoked);
      return this.removeKeys(revokedKeys);
    });
    return revokedKeys.length;
  }

  clear(): Promise<void> {
    return this.enqueueChange(() => this.removeKeys([...this.index.keys()]));
  }

  setLimit(limitBytes: number): Promise<void> {
    this.limitBytes = limitBytes;
    return this.enqueueChange(() => this.removeKeys(this.index.selectEvictions(limitBytes)));
  }

  /** Keeps the order of use for the next start. Entries that a saved index lacks count as the newest. */
  saveIndex(): Promise<void> {
    return this.enqueueChange(() => this.storage.setItem(INDEX_KEY, JSON.stringify([...this.index])));
  }

  async getUsedBytes(): Promise<number> {
    await this.enqueueChange(() => undefined);
    return this.sumUsedBytes();
  }

  private parseEntry<Data>(storageKey: string, entry: StoredEntry | undefined, schema: z.ZodType<Data>) {
    if (!entry || !this.isScopeRetained(getScope(storageKey))) return null;
    const content = schema.safeParse(entry.data);
    if (!content.success) return null;
    void this.enqueueChange(() => this.index.markUsed(storageKey));
    return { data: content.data, fetchedAt: entry.fetchedAt, revision: entry.revision };
  }

  private sumUsedBytes(): number {
    const { textBytes, fileBytes } = this.index.getTotalSize();
    return textBytes + fileBytes;
  }

  private enqueueChange(change: () => void | Promise<void>): Promise<void> {
    // The app works without its cache, so a storage failure must not stop later changes or reach a screen.
    this.lastChange = this.lastChange
      .then(() => (this.indexLoad ??= this.loadIndex().catch(() => undefined)))
      .then(change)
      .catch(() => undefined);
    return this.lastChange;
  }

  private async storeEntry(address: CacheAddress, entry: StoredEntry, fileBase64?: string): Promise<void> {
    if (!this.isScopeRetained(address.scope)) return;
    const storageKey = getStorageKey(address);
    this.preloadedEntries.delete(storageKey);
    const text = JSON.stringify({ ...entry, key: address.key });
    const size = getEntrySize(storageKey, text, entry.fileBytes);
    if (size.textBytes > MAX_ENTRY_TEXT_BYTES || size.textBytes + size.fileBytes > this.limitBytes) {
      return this.removeKeys([storageKey]);
    }

    const storeWithin = async (limitBytes: number) => {
      this.index.delete(storageKey);
      await this.removeKeys(this.index.selectEvictions(limitBytes, size));
      this.index.markUsed(storageKey, size);
      // The entry is written before its file, so an interruption leaves no file that nothing refers to.
      await this.storage.setItem(storageKey, text);
      if (fileBase64 !== undefined) this.files.write(storageKey, fileBase64);
    };
    // A write fails when the disk is full. Give up the older half of the cache, then the entry itself.
    await storeWithin(this.limitBytes)
      .catch(() => storeWithin(this.sumUsedBytes() / 2))
      .catch(() => this.removeKeys([storageKey]));
  }

  private async removeKeys(storageKeys: string[]): Promise<void> {
    if (storageKeys.length === 0) return;
    for (const storageKey of storageKeys) {
      if (this.index.get(storageKey)?.fileBytes) this.files.remove(storageKey);
      this.index.delete(storageKey);
      this.preloadedEntries.delete(storageKey);
    }
    await this.storage.multiRemove(storageKeys);
  }

  /** The saved index only supplies order and sizes. The stored keys decide which entries exist. */
  private async loadIndex(): Promise<void> {
    const allKeys = await this.storage.getAllKeys();
    const unindexedKeys = new Set(allKeys.filter((key) => key.startsWith(ENTRY_PREFIX)));
    const savedIndex = parseStoredJson(storedIndexSchema, await this.storage.getItem(INDEX_KEY)) ?? [];
    for (const [storageKey, size] of savedIndex) {
      if (unindexedKeys.delete(storageKey)) this.index.set(storageKey, size);
    }
    for (const storageKey of unindexedKeys) {
      const text = await this.storage.getItem(storageKey);
      const fileBytes = parseStoredJson(storedEntrySchema, text)?.fileBytes ?? 0;
      this.index.set(storageKey, getEntrySize(storageKey, text ?? '', fileBytes));
    }
    await this.removeKeys([...this.index.keys()].filter((key) => !key.startsWith(CURRENT_ENTRY_PREFIX)));
  }
}
