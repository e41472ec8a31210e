import { createContext, use } from 'react';

import type { Session } from '@/stores/session-store';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession() requires a signed-in user');
  return session;
}
