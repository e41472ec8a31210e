import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { DeviceCache } from '@/lib/cache/device-cache';

const KILOBYTE_TEXT = 'x'.repeat(1_000);
/** Room for two entries of KILOBYTE_TEXT with their keys, but not for three. */
const TWO_ENTRY_LIMIT_BYTES = 2_500;

let storedFiles;

function createCache(storage = AsyncStorage) {
  return new DeviceCache(storage, {
    getUri: (storageKey) => (storedFiles.has(storageKey) ? `file:///${storageKey}` : null),
    write: (storageKey, base64) => storedFiles.set(storageKey, base64),
    remove: (storageKey) => storedFiles.delete(storageKey),
  });
}

function createStorageWithCapacity(capacityBytes) {
  return {
    ...AsyncStorage,
    async setItem(key, value) {
      const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      if ([...storedItems.flat(), key, value].join('').length > capacityBytes) throw new Error('SQLITE_FULL');
      await AsyncStorage.setItem(key, value);
    },
  };
}

const getAddress = (key, scope = 'ada/sales') => ({ scope, key });

function writeEntries(cache, keys, data = KILOBYTE_TEXT) {
  return Promise.all(keys.map((key) => cache.write(getAddress(key), { data, fetchedAt: 1 })));
}

async function findCachedKeys(cache, keys) {
  const entries = await Promise.all(keys.map((key) => cache.read(getAddress(key), z.string())));
  return keys.filter((_key, index) => entries[index] !== null);
}

beforeEach(async () => {
  storedFiles = new Map();
  await AsyncStorage.clear();
});

test('an entry survives a restart with its fetch time', async () => {
  await createCache().write(getAddress('a'), { data: 0, fetchedAt: 42 });

  expect(await createCache().read(getAddress('a'), z.number())).toEqual({ data: 0, fetchedAt: 42 });
});

test('the least recently used entry is evicted first, also across a restart', async () => {
  const cache = createCache();
  await writeEntries(cache, ['a', 'b']);
  await cache.read(getAddress('a'), z.string());
  await cache.saveIndex();

  const restartedCache = createCache();
  await restartedCache.setLimit(TWO_ENTRY_LIMIT_BYTES);
  await writeEntries(restartedCache, ['c']);

  expect(await findCachedKeys(restartedCache, ['a', 'b', 'c'])).toEqual(['a', 'c']);
});

test('entries count towards the size even if the index was never saved', async () => {
  const cache = createCache();
  await writeEntries(cache, ['a', 'b']);
  await cache.writeFile(getAddress('image'), 'AAAA');

  expect(await createCache().getUsedBytes()).toBe(await cache.getUsedBytes());
});

test('a change that is made while changes are paused is applied afterwards', async () => {
  const cache = createCache();
  const resumeChanges = cache.pauseChanges();
  const write = writeEntries(cache, ['a']);
  expect(await findCachedKeys(cache, ['a'])).toEqual([]);

  resumeChanges();
  await write;

  expect(await findCachedKeys(cache, ['a'])).toEqual(['a']);
});

test('a pinned entry is not evicted, however old', async () => {
  const cache = createCache();
  await cache.setLimit(TWO_ENTRY_LIMIT_BYTES);
  cache.pin(getAddress('a'));

  await writeEntries(cache, ['a', 'b', 'c']);

  expect(await findCachedKeys(cache, ['a', 'b', 'c'])).toEqual(['a', 'c']);
});

test('lowering the limit evicts at once', async () => {
  const cache = createCache();
  await writeEntries(cache, ['a', 'b', 'c']);

  await cache.setLimit(TWO_ENTRY_LIMIT_BYTES);

  expect(await findCachedKeys(cache, ['a', 'b', 'c'])).toEqual(['b', 'c']);
});

test("text stays within Android's AsyncStorage capacity under any limit", async () => {
  const cache = createCache();
  await writeEntries(cache, ['a', 'b', 'c'], 'x'.repeat(1_500_000));

  expect(await findCachedKeys(cache, ['a', 'b', 'c'])).toEqual(['b', 'c']);
});

test('an entry too large for Android to read back removes its old copy and evicts nothing', async () => {
  const cache = createCache();
  await writeEntries(cache, ['a', 'b']);

  await writeEntries(cache, ['b'], 'é'.repeat(1_000_000));

  expect(await findCachedKeys(cache, ['a', 'b'])).toEqual(['a']);
});

test.each(['{"data":', '{"data":7,"fetchedAt":1,"fileBytes":0}'])(
  'the corrupt entry %s is a miss',
  async (text) => {
    const cache = createCache();
    await writeEntries(cache, ['a']);
    await cache.saveIndex();
    for (const key of await AsyncStorage.getAllKeys()) await AsyncStorage.setItem(key, text);

    const restartedCache = createCache();
    await writeEntries(restartedCache, ['b']);

    expect(await findCachedKeys(restartedCache, ['a', 'b'])).toEqual(['b']);
  },
);

test('on a full disk the oldest entries make room for the newest', async () => {
  const cache = createCache(createStorageWithCapacity(5_000));

  await writeEntries(cache, ['a', 'b', 'c', 'd', 'e']);

  expect(await findCachedKeys(cache, ['a', 'e'])).toEqual(['e']);
});

test('an entry that no eviction makes room for is dropped', async () => {
  const cache = createCache(createStorageWithCapacity(0));

  await writeEntries(cache, ['a']);

  expect(await cache.getUsedBytes()).toBe(0);
});

test('a revoked scope loses its entries and files, and takes no late write', async () => {
  const cache = createCache();
  await writeEntries(cache, ['a']);
  await cache.writeFile(getAddress('image'), 'AAAA');
  await cache.write(getAddress('a', 'ada/support'), { data: 'kept', fetchedAt: 1 });

  await cache.retainScopes((scope) => scope === 'ada/support');
  await writeEntries(cache, ['late']);

  expect(await AsyncStorage.getAllKeys()).toEqual([expect.stringContaining('ada/support')]);
  expect(storedFiles.size).toBe(0);
});

test('a file counts towards the limit and is deleted when evicted', async () => {
  const cache = createCache();
  await cache.setLimit(TWO_ENTRY_LIMIT_BYTES);
  await cache.writeFile(getAddress('image'), 'A'.repeat(2_400));
  expect(await cache.readFileUri(getAddress('image'))).toMatch(/^file:/);

  await writeEntries(cache, ['a']);

  expect(storedFiles.size).toBe(0);
});

test('a file that the operating system purged is a miss', async () => {
  const cache = createCache();
  await cache.writeFile(getAddress('image'), 'AAAA');

  storedFiles.clear();

  expect(await cache.readFileUri(getAddress('image'))).toBeNull();
});

test('entries of another format version are removed, and settings are kept', async () => {
  await AsyncStorage.multiSet([
    ['cache-entry:0:ada/sales:a', '{}'],
    ['preferences/language', '{}'],
  ]);

  await createCache().getUsedBytes();

  expect(await AsyncStorage.getAllKeys()).toEqual(['preferences/language']);
});

describe('preloading', () => {
  async function restartWithPreloadList(keys) {
    const previousCache = createCache();
    await writeEntries(previousCache, ['a', 'b']);
    await previousCache.savePreloadList(keys.map((key) => getAddress(key)));
    const cache = createCache();
    await cache.preload();
    return cache;
  }

  test('gives only the listed entries', async () => {
    const cache = await restartWithPreloadList(['a']);

    expect(cache.readPreloaded(getAddress('a'), z.string())).toMatchObject({ data: KILOBYTE_TEXT });
    expect(cache.readPreloaded(getAddress('b'), z.string())).toBeNull();
  });

  test('keeps scopes apart', async () => {
    const cache = await restartWithPreloadList(['a']);

    expect(cache.readPreloaded(getAddress('a', 'grace/sales'), z.string())).toBeNull();
  });

  test.each([
    ['rewritten', (cache) => writeEntries(cache, ['a'], 'newer')],
    ['removed', (cache) => cache.remove(getAddress('a'))],
    ['revoked', (cache) => cache.retainScopes(() => false)],
  ])('gives no entry that was %s since', async (_change, changeEntry) => {
    const cache = await restartWithPreloadList(['a']);

    await changeEntry(cache);

    expect(cache.readPreloaded(getAddress('a'), z.string())).toBeNull();
  });
});
