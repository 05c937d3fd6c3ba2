import { Emitter } from '@yaylov/common/events';

import type { BackgroundTask, PushMessage, PushService } from './types';

/** Push without a vendor: the socket while the app is open, and `inboxPoll` otherwise. */
export function createPushService(inboxPoll: BackgroundTask): PushService {
  const messages = new Emitter<PushMessage>();

  return {
    register(liveFeed) {
      // The poll outlives the registration: Android unmounts the app when its window closes.
      inboxPoll.schedule();
      return liveFeed(messages.emit);
    },
    onMessage: messages.subscribe,
  };
}
