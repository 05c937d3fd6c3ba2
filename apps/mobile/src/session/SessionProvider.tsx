import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { client } from '@yaylov/api-client/client';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createQueryClient } from '../api';
import { useServices } from '../services';
import { shareSessionManager } from './backgroundSession';
import { SessionManager } from './sessionManager';

const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const manager = use(SessionManagerContext);
  if (!manager) {
    throw new Error('useSessionManager must be called inside SessionProvider.');
  }
  return manager;
}

/** Restores the stored session, and binds the generated API client and the query cache to it. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [manager] = useState(
    () =>
      new SessionManager(services, (connection) => {
        client.setConfig(connection);
        queryClient.clear();
      }),
  );

  useEffect(() => shareSessionManager(manager), [manager]);

  useEffect(() => {
    void manager.restore();
    return () => {
      queryClient.clear();
    };
  }, [manager, queryClient]);

  useEffect(
    () =>
      services.network.subscribe((isOnline) => {
        onlineManager.setOnline(isOnline);
      }),
    [services.network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
    });
    return () => {
      subscription.remove();
    };
  }, []);

  return (
    <SessionManagerContext value={manager}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionManagerContext>
  );
}
