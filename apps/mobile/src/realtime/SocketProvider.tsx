import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../services';
import { useAccessToken } from '../session';
import { useSyncEngine } from '../sync';
import { refetchApiQueries } from './apiQueries';
import { SocketContext } from './hooks';
import { SocketClient } from './socketClient';

/** Keeps the socket open while the app is in the foreground and the phone is online. */
function useSocketLifecycle(socket: SocketClient): void {
  useEffect(() => {
    const updateSocket = (): void => {
      if (focusManager.isFocused() && onlineManager.isOnline()) {
        socket.start();
      } else {
        socket.stop();
      }
    };
    const unsubscribeFromFocus = focusManager.subscribe(updateSocket);
    const unsubscribeFromNetwork = onlineManager.subscribe(updateSocket);
    updateSocket();
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      socket.stop();
    };
  }, [socket]);
}

export function SocketProvider({ children }: { children: ReactNode }): ReactNode {
  const { apiUrl, WebSocket } = useServices();
  const tokens = useAccessToken();
  const queryClient = useQueryClient();
  const { requestSync } = useSyncEngine();
  const [socket] = useState(() => new SocketClient({ apiUrl, WebSocket, tokens }));

  useEffect(() => socket.onEvent('sync.requested', requestSync), [socket, requestSync]);

  // The server does not replay the events that were published while the socket was closed.
  useEffect(
    () =>
      socket.onStatusChange(() => {
        if (socket.getStatus() === 'connected') {
          void refetchApiQueries(queryClient);
          requestSync();
        }
      }),
    [socket, queryClient, requestSync],
  );

  useSocketLifecycle(socket);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
