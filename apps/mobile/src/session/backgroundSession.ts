import type { SecureStorage, Unsubscribe } from '../services/types';
import type { ActiveSession } from './activeSession';
import { SessionManager, type SessionServices } from './sessionManager';

let mountedManager: SessionManager | null = null;

/** Makes background tasks use the session of the mounted app. */
export function shareSessionManager(manager: SessionManager): Unsubscribe {
  mountedManager = manager;
  return () => {
    mountedManager = null;
  };
}

/**
 * If the app opens during a background task, the app alone writes the stored session. The refresh
 * token that it read stays valid, because the task's new one is never used.
 */
function ignoreWritesOnceMounted(storage: SecureStorage): SecureStorage {
  return {
    getItem: (key) => storage.getItem(key),
    setItem: async (key, value) => (mountedManager ? undefined : storage.setItem(key, value)),
    deleteItem: async (key) => (mountedManager ? undefined : storage.deleteItem(key)),
  };
}

/**
 * Returns the session for a background task, or null when nobody is signed in. Two holders that
 * each rotated one refresh token would make the server revoke the session as stolen.
 */
export async function getBackgroundSession(
  services: SessionServices,
): Promise<ActiveSession | null> {
  let manager = mountedManager;
  if (!manager) {
    const secureStorage = ignoreWritesOnceMounted(services.secureStorage);
    manager = new SessionManager({ ...services, secureStorage });
    await manager.restore();
  }
  return manager.getState().status === 'signedIn' ? manager.getSession() : null;
}
