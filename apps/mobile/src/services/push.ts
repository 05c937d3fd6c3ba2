import type { BackgroundTask, PushMessage, PushService } from './types';

/** Push without a vendor: the socket while the app is open, and `inboxPoll` otherwise. */
export function createPushService(inboxPoll: BackgroundTask): PushService {
  const listeners = new Set<(message: PushMessage) => void>();

  return {
    register(liveFeed) {
      // The poll outlives the registration: Android unmounts the app when its window closes.
      inboxPoll.schedule();
      return liveFeed((message) => listeners.forEach((listener) => listener(message)));
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
