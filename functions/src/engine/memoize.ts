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

/** Memoises an encoding across calls by the identity of `inputs`. `name` must identify `encode`. */
export function getOrEncode<Encoding extends object>(
  name: string,
  inputs: object[],
  encode: () => Encoding,
): Encoding {
  const key = `${name}:${inputs.map(getObjectId).join()}`;
  return encodings.getOrCompute(key, () => {
    for (const input of inputs) encodedInputs.register(input, key);
    return encode();
  }) as Encoding;
}

/** Memoises another encoding of a column across calls. `encode` must not depend on any query. */
export function memoizeByColumn<Input extends Column, Encoding extends object>(
  encode: (column: Input) => Encoding,
): (column: Input) => Encoding {
  const name = String(getObjectId(encode));
  return (column) => getOrEncode(name, [column], () => encode(column));
}
