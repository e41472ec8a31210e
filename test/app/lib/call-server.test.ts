import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import { callServer } from '@/lib/call-server';
import { selectIsOffline, useConnectionStore } from '@/lib/connection-store';
import * as firebase from '@/lib/firebase';

const functions = getFunctions(initializeApp({ projectId: 'demo-tallgrass' }));
const input = { name: 'Sales Ops', timeZone: undefined };

function respondWith(status, body) {
  globalThis.fetch = jest.fn(async () => ({ status, json: async () => body }));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(firebase, 'waitForIdToken').mockResolvedValue();
  jest.spyOn(firebase, 'getFirebase').mockReturnValue({ functions });
  jest.spyOn(firebase, 'getFunctionUrl').mockImplementation((name) => `https://functions.example/${name}`);
  useConnectionStore.setState(useConnectionStore.getInitialState());
  respondWith(200, { result: { workspaceId: 'sales' } });
});

test('a callable is called through its gateway', async () => {
  await callServer('createWorkspace', input);

  expect(fetch.mock.calls[0][0]).toBe('https://functions.example/api/createWorkspace');
});

test('undefined properties are not sent', async () => {
  await callServer('createWorkspace', input);

  expect(JSON.parse(fetch.mock.calls[0][1].body)).toEqual({ data: { name: 'Sales Ops' } });
});

test("a refusal keeps the server's reason and parameters", async () => {
  const details = { reason: 'rateLimited', parameters: { minutes: 3 } };
  respondWith(429, { error: { status: 'RESOURCE_EXHAUSTED', message: 'Too many attempts', details } });

  await expect(callServer('createWorkspace', input)).rejects.toMatchObject(details);
});

test('a server fault does not count as offline', async () => {
  respondWith(500, { error: { status: 'INTERNAL', message: 'INTERNAL' } });

  await expect(callServer('createWorkspace', input)).rejects.toMatchObject({ reason: 'serverFault' });
  expect(selectIsOffline(useConnectionStore.getState())).toBe(false);
});

test('a failed fetch counts as offline', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));

  await expect(callServer('createWorkspace', input)).rejects.toMatchObject({ reason: 'offline' });
  expect(selectIsOffline(useConnectionStore.getState())).toBe(true);
});

test.each([
  [undefined, 15_000],
  [{ timeoutMs: 120_000 }, 120_000],
])('with the options %j an unanswered call times out after %d ms', async (options, expectedMs) => {
  fetch.mockReturnValue(new Promise(() => undefined));
  const onRejected = jest.fn();
  callServer('createWorkspace', input, options).catch(onRejected);

  await jest.advanceTimersByTimeAsync(expectedMs - 1);
  expect(onRejected).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
});

test('a call that timed out while waiting for the session is never sent', async () => {
  firebase.waitForIdToken.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 30_000)));
  const outcome = callServer('createWorkspace', input).catch((error) => error.reason);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await outcome).toBe('timeout');
  expect(fetch).not.toHaveBeenCalled();
});
