import { createContext, use } from 'react';
import type { Session } from '../redux/session/sessionSlice';

export const SessionContext = createContext<Session | null>(null);

/** Returns the signed-in user and their business. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession requires a signed-in user');
  }
  return session;
}
