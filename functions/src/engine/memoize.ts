import { createSharedCache } from '../memory/shared-cache';
import { ScanCache } from './scan-cache';
import type { Steps } from './steps';
import type { Column } from './table';

export type { ScanCache };

const objectIds = new WeakMap<object, number>();
let nextObjectId = 0;

/** Lets a cache key name an object without keeping it alive. */
export function getObjectId(object: object): number {
  let id = objectIds.get(object);
  if (id === undefined) objectIds.set(object, (id = nextObjectId++));
  return id;
}

export function createScanCache(): ScanCache {
  return new ScanCache();
}

const valuesByOwner = new WeakMap<object, Map<string, unknown>>();

/** Keeps a value for as long as `owner` lives, outside any budget. `key` must identify `compute`. */
export function memoizeOn<Value>(owner: object, key: string, compute: () => Value): Value {
  let values = valuesByOwner.get(owner);
  if (!values) valuesByOwner.set(owner, (values = new Map<string, unknown>()));
  let value = values.get(key) as Value;
  if (value === undefined && !values.has(key)) values.set(key, (value = compute()));
  return value;
}

const encodings = createSharedCache();
/** Each load supersedes columns, whose encodings would otherwise stay until the cache is full. */
const encodedInputs = new FinalizationRegistry((key: string) => encodings.delete(key));

function getEncodingKey(name: string, inputs: object[]): string {
  return inputs.reduce((key: string, input) => `${key}#${getObjectId(input)}`, `${name}:`);
}

/** Memoises an encoding across calls by the identity of `inputs`. `name` must identify `encode`. */
export function getOrEncode<Encoding extends object>(
  name: string,
  inputs: object[],
  encode: () => Encoding,
): Encoding {
  const key = getEncodingKey(name, inputs);
  return encodings.getOrCompute(key, () => {
    for (const input of inputs) encodedInputs.register(input, key);
    return encode();
  }) as Encoding;
}

/** By key: runs one step of an unfinished encoding. Once that has ended, it repeats its result or error. */
const pendingEncodings = new Map<string, () => object | undefined>();

function startEncoding(key: string, steps: Steps<object>): () => object | undefined {
  let outcome: { encoding: object } | { error: unknown } | undefined;
  function runStep() {
    if (!outcome) {
      try {
        const step = steps.next();
        if (!step.done) return undefined;
        outcome = { encoding: step.value };
      } catch (error) {
        outcome = { error };
      }
      pendingEncodings.delete(key);
    }
    if ('error' in outcome) throw outcome.error;
    return outcome.encoding;
  }
  pendingEncodings.set(key, runStep);
  return runStep;
}

/** As `getOrEncode`, in steps. Requests that need the same unfinished encoding advance it together. */
export function* getOrEncodeInSteps<Encoding extends object>(
  name: string,
  inputs: object[],
  encode: () => Steps<Encoding>,
): Steps<Encoding> {
  const key = getEncodingKey(name, inputs);
  const cached = encodings.get(key);
  if (cached) return cached as Encoding;
  const runStep = pendingEncodings.get(key) ?? startEncoding(key, encode());
  let encoding = runStep();
  for (; !encoding; encoding = runStep()) yield;
  return getOrEncode(name, inputs, () => encoding as Encoding);
}

/** Something whose encodings are useless once it has another version, such as a calculated field. */
export interface EncodingOwner {
  id: string;
  version: string;
}

const ownedKeys = createSharedCache<{ version: string; keys: string[] }>();

/** Records that an encoding belongs to `owner`, and evicts those of its other versions. */
export function assignEncoding(name: string, inputs: object[], { id, version }: EncodingOwner): void {
  const key = getEncodingKey(name, inputs);
  const owned = ownedKeys.get(id);
  const otherKeys = owned?.keys.filter((ownedKey) => ownedKey !== key) ?? [];
  if (owned?.version !== version) otherKeys.splice(0).forEach(encodings.delete);
  ownedKeys.set(id, { version, keys: [...otherKeys, key] });
}

/** Memoises another encoding of a column across calls. `encode` must not depend on any query. */
export function memoizeByColumn<Input extends Column, Encoding extends object>(
  encode: (column: Input) => Encoding,
): (column: Input) => Encoding {
  const name = String(getObjectId(encode));
  return (column) => getOrEncode(name, [column], () => encode(column));
}
