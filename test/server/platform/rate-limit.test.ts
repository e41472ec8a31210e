import { randomUUID } from 'node:crypto';

import { consumeRateLimit } from '@server/platform/rate-limit';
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
