import type { ProfileResponse } from '@yaylov/api-client';
import { createContext, use } from 'react';

interface Session {
  profile: ProfileResponse;
  signOut: () => void;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext ancestor.');
  return session;
}
