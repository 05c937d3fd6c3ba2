import type { SocketClientMessage } from '@yaylov/api-client';
import { createContext, use, useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import type { SocketClient, SocketEvent, SocketEventType, SocketStatus } from './socketClient';

export const SocketContext = createContext<SocketClient | null>(null);

export function useSocket(): SocketClient {
  const socket = use(SocketContext);
  if (!socket) {
    throw new Error('useSocket must be called inside SocketProvider.');
  }
  return socket;
}

/** Show "Needs internet" for `disconnected`; `connecting` is the moment after the app opens. */
export function useSocketStatus(): SocketStatus {
  const socket = useSocket();
  return useSyncExternalStore(socket.onStatusChange, socket.getStatus);
}

export function useSocketEvent<Type extends SocketEventType>(
  type: Type,
  listener: (event: SocketEvent<Type>) => void,
): void {
  const socket = useSocket();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () =>
      socket.onEvent(type, (event) => {
        handleEvent(event);
      }),
    [socket, type],
  );
}

/** Holds a subscription while the caller is mounted, across reconnects. */
export function useSocketSubscription(
  joinMessage: SocketClientMessage,
  leaveMessage: SocketClientMessage,
): void {
  const socket = useSocket();
  const subscribe = useEffectEvent(() => socket.subscribe(joinMessage, leaveMessage));
  const subscriptionKey = JSON.stringify(joinMessage);
  useEffect(() => subscribe(), [subscriptionKey]);
}
