import { onlineManager, QueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The HTTP client already retries with backoff.
      queries: { retry: false },
      // A paused mutation would place an order or a bid whenever the signal returns.
      mutations: { networkMode: 'always' },
    },
  });
}

function subscribeToOnlineStatus(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineStatus, () => onlineManager.isOnline());
}
