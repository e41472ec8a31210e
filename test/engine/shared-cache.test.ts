import { getCapacity } from '@server/memory/capacity';
import { createSharedCache } from '@server/memory/shared-cache';
import { expect, test } from 'vitest';

test('an entry of one cache evicts another cache’s once they exceed the budget together', () => {
  const [first, second] = [0, 1].map(() => createSharedCache(() => 0.6 * getCapacity().cacheBytes));
  first.set('key', ['first']);
  second.set('key', ['second']);
  expect([first.get('key'), second.get('key')]).toEqual([undefined, ['second']]);
});
