import { createContext, use } from 'react';

export interface Session {
  userId: string;
  email: string;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession() requires a signed-in user');
  return session;
}
