import { limitReadDuration, READ_TIMEOUT_MS } from '@server/platform/read-timeout';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a read that is never answered fails as unavailable', async () => {
  const outcome = limitReadDuration(new Promise(() => undefined)).catch((error) => error);
  vi.advanceTimersByTime(READ_TIMEOUT_MS);
  expect(await outcome).toMatchObject({ code: 'unavailable', reason: 'serverBusy' });
});

test('an answered read passes its result on and leaves no timer', async () => {
  expect(await limitReadDuration(Promise.resolve('snapshot'))).toBe('snapshot');
  await vi.advanceTimersByTimeAsync(0);
  expect(vi.getTimerCount()).toBe(0);
});

test('a failed read passes its error on', async () => {
  await expect(limitReadDuration(Promise.reject(new Error('denied')))).rejects.toThrow('denied');
});
