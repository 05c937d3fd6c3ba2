import { isAxiosError } from 'axios';
import { Image } from 'expo-image';
import { useEffect } from 'react';

import { useIsOnline } from '../api';
import { useServices } from '../services';
import { useSession } from './hooks';
import { useSessionManager } from './SessionProvider';

/** Erases the data of accounts deleted elsewhere: at start, sign-in, sign-out and reconnect. */
export function useDeletedAccountCleanup(): void {
  const manager = useSessionManager();
  const { crashReporter } = useServices();
  const { status } = useSession();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || status === 'restoring') {
      return;
    }
    manager
      .eraseDeletedAccounts()
      .then((erasedCount) => erasedCount > 0 && Image.clearDiskCache())
      .catch((error: unknown) => {
        if (!isAxiosError(error)) {
          crashReporter.recordError(error);
        }
      });
  }, [crashReporter, isOnline, manager, status]);
}
