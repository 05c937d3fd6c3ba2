import type { ProfileResponse, ProfileUpdate } from '@yaylov/api-client';
import { Image } from 'expo-image';
import { useMemo, useState, useSyncExternalStore } from 'react';

import type { ServerClock } from '../api';
import type { ProfileLanguage } from '../i18n';
import { useAccount } from '../sync';
import type { ActiveSession } from './activeSession';
import type { SessionManager, SessionState } from './sessionManager';
import { useSessionManager } from './SessionProvider';

interface SessionActions extends Pick<SessionManager, 'signIn' | 'signOut'> {
  /** Needs a connection and throws without one. */
  updateProfile: (patch: ProfileUpdate) => Promise<ProfileResponse>;
  refreshProfile: () => Promise<void>;
  /** Works offline: the language reaches the profile later. Does nothing while signed out. */
  saveLanguage: (language: ProfileLanguage) => Promise<void>;
  /** Schedules the deletion on the server, signs out, and erases the account from this phone. */
  requestDeletion: () => Promise<void>;
  cancelDeletion: () => Promise<void>;
}

export type Session = SessionState & SessionActions;

function createActions(manager: SessionManager): SessionActions {
  return {
    signIn: manager.signIn,
    signOut: manager.signOut,
    updateProfile: async (patch) => manager.getSession().updateProfile(patch),
    refreshProfile: async () => manager.getSession().refreshProfile(),
    async saveLanguage(language) {
      if (manager.getState().status === 'signedIn') {
        await manager.getSession().saveLanguage(language);
      }
    },
    cancelDeletion: async () => manager.getSession().cancelDeletion(),
    async requestDeletion() {
      await manager.requestDeletion();
      await Image.clearDiskCache();
    },
  };
}

export function useSession(): Session {
  const manager = useSessionManager();
  const state = useSyncExternalStore(manager.subscribe, manager.getState);
  const actions = useMemo(() => createActions(manager), [manager]);
  return { ...state, ...actions };
}

/** Returns the session that was active when the caller mounted, also while it is signing out. */
function useActiveSession(): ActiveSession {
  const manager = useSessionManager();
  const [session] = useState(() => manager.getSession());
  return session;
}

/** For screens that are shown only while signed in. */
export function useProfile(): ProfileResponse {
  const session = useActiveSession();
  return useSyncExternalStore(useSessionManager().subscribe, () => session.data.profile);
}

/** For requests that do not go through the API client: the WebSocket and images. */
export function useAccessToken(): Pick<
  ActiveSession,
  'accessToken' | 'getAccessToken' | 'refreshAccessToken'
> {
  return useActiveSession();
}

export function useServerClock(): Pick<ServerClock, 'now' | 'getTime'> {
  return useAccount().clock;
}
