import { z } from 'zod';

/** Android's AsyncStorage holds 6 MB in all; the rest is left for the session, the settings and SQLite. */
const MAX_TEXT_BYTES = 4_000_000;

const entrySizeSchema = z.object({ textBytes: z.number(), fileBytes: z.number() });
export type EntrySize = z.infer<typeof entrySizeSchema>;

export const storedIndexSchema = z.array(z.tuple([z.string(), entrySizeSchema]));

/** The sizes of the cache's entries by storage key, least recently used first. */
export class CacheIndex extends Map<string, EntrySize> {
  readonly pinnedKeys = new Set<string>();

  markUsed(storageKey: string, size = this.get(storageKey)): void {
    if (!size) return;
    this.delete(storageKey);
    this.set(storageKey, size);
  }

  getTotalSize(): EntrySize {
    const total = { textBytes: 0, fileBytes: 0 };
    for (const size of this.values()) {
      total.textBytes += size.textBytes;
      total.fileBytes += size.fileBytes;
    }
    return total;
  }

  /** The keys to evict so that the rest, with an entry of `addedSize`, fits `limitBytes` and AsyncStorage. */
  selectEvictions(limitBytes: number, addedSize: EntrySize = { textBytes: 0, fileBytes: 0 }): string[] {
    const total = this.getTotalSize();
    let textBytes = total.textBytes + addedSize.textBytes;
    let fileBytes = total.fileBytes + addedSize.fileBytes;
    const evictedKeys: string[] = [];
    for (const [storageKey, size] of this) {
      if (textBytes <= MAX_TEXT_BYTES && textBytes + fileBytes <= limitBytes) break;
      if (this.pinnedKeys.has(storageKey)) continue;
      evictedKeys.push(storageKey);
      textBytes -= size.textBytes;
      fileBytes -= size.fileBytes;
    }
    return evictedKeys;
  }
}
