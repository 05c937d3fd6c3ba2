import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';

import { useIsOnline } from '../../api';
import { useServices } from '../../services';
import { useAccessToken } from '../../session';

const RETRY_DELAY_STEP_MS = 10_000;

export type PhotoSize = 'thumbnail' | 'full';

interface RemoteSource {
  source: ImageSource;
  /** Changes when the image should be requested again. */
  attemptIndex: number;
  reportFailure: () => void;
}

/**
 * Returns the authorised source of a photo on the server. The first attempt uses the current token,
 * so that a cached image shows at once. A failure is retried while online, because the token may
 * have expired or the owner's phone may not have uploaded the file yet.
 */
export function useRemoteSource(photoId: string, size: PhotoSize): RemoteSource {
  const { apiUrl } = useServices();
  const tokens = useAccessToken();
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState({ index: 0, token: tokens.accessToken, hasFailed: false });

  useEffect(() => {
    if (!attempt.hasFailed || !isOnline) {
      return;
    }
    async function retry(): Promise<void> {
      const token = await tokens.getAccessToken().catch(() => attempt.token);
      setAttempt({ index: attempt.index + 1, token, hasFailed: false });
    }
    const timer = setTimeout(() => void retry(), attempt.index * RETRY_DELAY_STEP_MS);
    return () => clearTimeout(timer);
  }, [attempt, isOnline, tokens]);

  return {
    source: {
      uri: `${apiUrl}/photos/${photoId}?size=${size}`,
      headers: { Authorization: `Bearer ${attempt.token}` },
      cacheKey: `photo-${photoId}-${size}`,
    },
    attemptIndex: attempt.index,
    reportFailure: () => setAttempt({ ...attempt, hasFailed: true }),
  };
}
