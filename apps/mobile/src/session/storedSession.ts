import type { ProfileResponse } from '@yaylov/api-client';

import type { ProfileLanguage } from '../i18n';
import type { SecureStorage } from '../services/types';

/** One key holds everything, so an interrupted write cannot pair tokens with another profile. */
const STORAGE_KEY = 'session';

export interface StoredSession {
  accessToken: string;
  refreshToken: string;
  /** Device time at which the tokens arrived, in Unix milliseconds. */
  refreshedAt: number;
  profile: ProfileResponse;
  /** A language that was chosen on this phone and has not reached the server. */
  unsentLanguage: ProfileLanguage | null;
}

export async function readStoredSession(storage: SecureStorage): Promise<StoredSession | null> {
  const json = await storage.getItem(STORAGE_KEY);
  return json === null ? null : (JSON.parse(json) as StoredSession);
}

export function writeStoredSession(
  storage: SecureStorage,
  session: StoredSession | null,
): Promise<void> {
  return session
    ? storage.setItem(STORAGE_KEY, JSON.stringify(session))
    : storage.deleteItem(STORAGE_KEY);
}
