import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Session {
  userId: string;
  email: string;
}

interface SessionState {
  /** Undefined until it is known whether someone is signed in. */
  session: Session | null | undefined;
  selection: { workspaceId: string; selectedAt: number } | null;
}

// Firebase Auth reports its stored user only after asking the server, which can take a minute on a bad
// connection. This copy lets the cached portal open at once.
export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: undefined, selection: null }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function selectWorkspace(workspaceId: string | null): void {
  useSessionStore.setState({ selection: workspaceId ? { workspaceId, selectedAt: Date.now() } : null });
}
