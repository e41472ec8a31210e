import { onAuthStateChanged, signOut } from 'firebase/auth';

import { deviceCache, retainCacheScopes } from '@/lib/cache/entries';
import { getAccountScope } from '@/lib/cache/scopes';
import { getFirebase } from '@/lib/firebase';
import { queryClient } from '@/lib/query-client';
import { useGlobalFilterStore } from '@/stores/global-filter-store';
import { type Session, useSessionStore } from '@/stores/session-store';
import { useViewStore } from '@/stores/view-store';

import { removeSharedFiles } from './shared-files';

/** Whatever ends a session, nothing of its user stays on the device. */
function applySession(session: Session | null): void {
  const previousSession = useSessionStore.getState().session;
  if (session && session.userId === previousSession?.userId) return;
  useSessionStore.setState({ session, selection: null });
  // Finished mutations hold data too, such as typed rows and new loader keys.
  queryClient.clear();
  void retainCacheScopes((scope) => session !== null && scope.startsWith(getAccountScope(session.userId)));
  removeSharedFiles();
}

/** Restores the stored session, then follows Firebase Auth for as long as the app runs. */
export async function watchSession(): Promise<void> {
  // First, because screens are drawn as soon as the session is known.
  await Promise.all([
    useGlobalFilterStore.persist.rehydrate(),
    useViewStore.persist.rehydrate(),
    deviceCache.preload(),
  ]);
  await useSessionStore.persist.rehydrate();
  const { auth } = getFirebase();
  await auth.authStateReady();
  // The app may have been closed before Firebase Auth completed a sign-out.
  if (auth.currentUser && useSessionStore.getState().session === null) await signOut(auth);
  onAuthStateChanged(auth, (user) => {
    applySession(user && { userId: user.uid, email: user.email ?? '' });
  });
}

/** Ends the session at once: Firebase Auth queues a sign-out behind its start-up request, which can hang. */
export function signOutUser(): Promise<void> {
  applySession(null);
  return signOut(getFirebase().auth);
}
