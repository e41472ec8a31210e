import { MEBIBYTE } from '@core/common/limits';
import { LRUCache } from 'lru-cache';

import { estimateBytes } from '../memory/estimate-bytes';
import { createSharedCache } from '../memory/shared-cache';
import type { Column } from './table';

const MAX_SCAN_CACHE_BYTES = 12 * MEBIBYTE;

/** Selections and scans that the requests of one call share. It never outlives the call. */
export type ScanCache = LRUCache<string, object>;

const objectIds = new WeakMap<object, number>();
let nextObjectId = 0;

/** Lets a cache key name an object without keeping it alive. */
export function getObjectId(object: object): number {
  let id = objectIds.get(object);
  if (id === undefined) objectIds.set(object, (id = nextObjectId++));
  return id;
}

export function createScanCache(): ScanCache {
  return new LRUCache({
    maxSize: MAX_SCAN_CACHE_BYTES,
    sizeCalculation: (value, key) => estimateBytes(value) + estimateBytes(key),
  });
}

/** `key` must determine the type of the value. */
export function getOrCompute<Value extends object>(
  cache: ScanCache,
  key: string,
  compute: () => Value,
): Value {
  const cached = cache.get(key);
  if (cached) return cached as Value;
  const value = compute();
  cache.set(key, value);
  return value;
}

const encodings = createSharedCache();
/** Each load supersedes columns, whose encodings would otherwise stay until the cache is full. */
const encodedInputs = new FinalizationRegistry((key: string) => encodings.delete(key));

function getEncodingKey(name: string, objectIds: number[]): string {
  return `${name}:${objectIds.join()}`;
}

/** Memoises an encoding across calls by the identity of `inputs`. `name` must identify `encode`. */
export function getOrEncode<Encoding extends object>(
  name: string,
  inputs: object[],
  encode: () => Encoding,
): Encoding {
  const key = getEncodingKey(name, inputs.map(getObjectId));
  return encodings.getOrCompute(key, () => {
    for (const input of inputs) encodedInputs.register(input, key);
    return encode();
  }) as Encoding;
}

/** By column: the previous version of it, and how many leading rows the two have in common. */
const predecessors = new WeakMap<Column, { objectId: number; sharedRowCount: number }>();

export function recordPredecessor(column: Column, predecessor: Column, sharedRowCount: number): void {
  predecessors.set(column, { objectId: getObjectId(predecessor), sharedRowCount });
}

/**
 * Memoises another encoding of a column across calls. `encode` must not depend on any query. If the encoding of
 * the column's predecessor is still cached, `extend` gets it, so that only the rows after the shared ones are
 * encoded. It returns null if it cannot use it.
 */
export function memoizeByColumn<Input extends Column, Encoding extends object>(
  encode: (column: Input) => Encoding,
  extend?: (column: Input, previous: Encoding, sharedRowCount: number) => Encoding | null,
): (column: Input) => Encoding {
  const name = String(getObjectId(encode));
  return (column) =>
    getOrEncode(name, [column], () => {
      const predecessor = predecessors.get(column);
      const previous = predecessor && encodings.get(getEncodingKey(name, [predecessor.objectId]));
      return (
        (previous && extend?.(column, previous as Encoding, predecessor.sharedRowCount)) ?? encode(column)
      );
    });
}
