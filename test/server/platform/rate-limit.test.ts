import { randomUUID } from 'node:crypto';

import { consumeInstanceRateLimit, consumeRateLimit } from '@server/platform/rate-limit';
import { range } from 'd3-array';
import { expect, test } from 'vitest';

test('a burst of concurrent uses is admitted exactly up to the limit', async () => {
  const subject = randomUUID();
  const limit = { name: 'burst', maxCount: 20, windowMinutes: 60 };
  const outcomes = await Promise.allSettled(range(25).map(() => consumeRateLimit(limit, subject)));
  const errors = outcomes.flatMap((outcome) => outcome.reason ?? []);
  expect(errors.map(({ reason }) => reason)).toEqual(Array(5).fill('rateLimited'));
});

test('an expired window starts a new count', async () => {
  const subject = randomUUID();
  const limit = { name: 'expiry', maxCount: 1, windowMinutes: 0 };
  await consumeRateLimit(limit, subject);
  await expect(consumeRateLimit(limit, subject)).resolves.toBeUndefined();
});

test('an instance limit refuses only the subject that exceeds it', () => {
  const limit = { name: 'instance', maxCount: 1, windowMinutes: 10 };
  consumeInstanceRateLimit(limit, 'first');
  expect(() => consumeInstanceRateLimit(limit, 'first')).toThrow('Try again in 10 min');
  expect(() => consumeInstanceRateLimit(limit, 'second')).not.toThrow();
});
