import { runTransaction } from 'firebase/firestore';

import { commitWrite } from '@/lib/commit-write';
import { useConnectionStore } from '@/lib/connection-store';

jest.mock('firebase/firestore', () => ({ runTransaction: jest.fn() }));
jest.mock('@/lib/firebase', () => ({ getFirebase: () => ({}), waitForIdToken: async () => undefined }));

const commit = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  commit.mockClear();
  runTransaction.mockImplementation(async (_firestore, write) => commit(await write({})));
  useConnectionStore.setState(useConnectionStore.getInitialState());
});

test('a write commits while online', async () => {
  await commitWrite(() => 'change');

  expect(commit).toHaveBeenCalledWith('change');
});

test('a write is refused at once while offline', async () => {
  useConnectionStore.setState({ isDatabaseReachable: false });

  await expect(commitWrite(() => 'change')).rejects.toMatchObject({ reason: 'offline' });
  expect(commit).not.toHaveBeenCalled();
});

test('a write whose reads outlast the timeout never commits', async () => {
  const readSlowly = () => new Promise((resolve) => setTimeout(resolve, 30_000));
  const outcome = commitWrite(readSlowly).catch((error) => error.reason);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await outcome).toBe('timeout');
  expect(commit).not.toHaveBeenCalled();
});
