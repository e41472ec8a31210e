import AsyncStorage from '@react-native-async-storage/async-storage';
import { onAuthStateChanged, signOut } from 'firebase/auth';

import { signOutUser, watchSession } from '@/services/session';
import { changeGlobalFilter, useGlobalFilterStore } from '@/stores/global-filter-store';
import { useSessionStore } from '@/stores/session-store';

jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn(), signOut: jest.fn() }));
jest.mock('@/lib/firebase', () => ({
  getFirebase: () => ({ auth: { authStateReady: jest.fn(), currentUser: { uid: 'user-1' } } }),
}));
jest.mock('@/services/shared-files', () => ({ removeSharedFiles: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  useSessionStore.setState({ session: { userId: 'user-1', email: 'ada@example.com' } });
});

test('signOutUser ends the session while Firebase Auth hangs', () => {
  signOut.mockReturnValueOnce(new Promise(() => {}));

  void signOutUser();

  expect(useSessionStore.getState().session).toBeNull();
});

test('watchSession completes an interrupted sign-out before it follows Firebase Auth', async () => {
  useSessionStore.setState({ session: null });

  await watchSession();

  expect(signOut.mock.invocationCallOrder[0]).toBeLessThan(onAuthStateChanged.mock.invocationCallOrder[0]);
});

test('watchSession keeps a stored session signed in', async () => {
  await watchSession();

  expect(signOut).not.toHaveBeenCalled();
});

test('watchSession restores a global filter that was not saved before the restart', async () => {
  changeGlobalFilter('sales', []);
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  useSessionStore.setState({ session: undefined });
  useGlobalFilterStore.setState({ changes: [] });
  await AsyncStorage.multiSet(storedItems);

  await watchSession();

  expect(useGlobalFilterStore.getState().changes).toEqual([
    { workspaceId: 'sales', filters: [], isSaved: false },
  ]);
});
