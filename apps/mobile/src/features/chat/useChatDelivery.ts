import { useQueryClient } from '@tanstack/react-query';
import { sendMessage } from '@yaylov/api-client';
import { Mutex } from 'async-mutex';
import { getTableName } from 'drizzle-orm';
import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '../../api';
import { type UnsentMessage, unsentMessages } from '../../database';
import { refetchApiQueries, useSocketEvent, useSocketStatus } from '../../realtime';
import { useServices } from '../../services';
import { useStore } from '../../sync';
import { useUploadPhoto } from '../photos';
import { addMessageToCache } from './messageCache';
import { CONVERSATION_QUERY_TAG } from './queries';
import { deliverQueuedMessages, requeueAfterConnectionFailure } from './unsentMessages';

/** Sends queued messages while the phone is online, whichever screen is open. */
function useMessageQueue(): void {
  const { crashReporter } = useServices();
  const store = useStore();
  const queryClient = useQueryClient();
  const uploadPhoto = useUploadPhoto();
  const isOnline = useIsOnline();
  const isConnected = useSocketStatus() === 'connected';

  const deliverMessage = useEffectEvent(
    async ({ id, conversationId, text, photoId }: UnsentMessage, signal: AbortSignal) => {
      if (photoId) {
        await uploadPhoto(photoId);
      }
      const body = { id, text, photoId };
      const { data } = await sendMessage({ path: { id: conversationId }, body, signal });
      await addMessageToCache(queryClient, data);
    },
  );

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    const mutex = new Mutex();
    const deliverMessages = (): void => {
      mutex
        .runExclusive(() =>
          deliverQueuedMessages(
            store,
            (message) => deliverMessage(message, signal),
            () => signal.aborted,
          ),
        )
        .catch((error: unknown) => crashReporter.recordError(error));
    };
    const unsubscribe = store.subscribe((tableNames) => {
      if (tableNames.has(getTableName(unsentMessages))) {
        deliverMessages();
      }
    });
    deliverMessages();
    return () => {
      unsubscribe();
      abortController.abort();
    };
  }, [isOnline, store, crashReporter]);

  useEffect(() => {
    if (isConnected) {
      store
        .write(({ db }) => requeueAfterConnectionFailure(db))
        .catch((error: unknown) => crashReporter.recordError(error));
    }
  }, [isConnected, store, crashReporter]);
}

/** Sends and receives chat messages while signed in. */
export function useChatDelivery(): void {
  const queryClient = useQueryClient();
  const refetchConversations = (): void =>
    void refetchApiQueries(queryClient, [CONVERSATION_QUERY_TAG, 'consultations']);

  useMessageQueue();
  useSocketEvent('conversation.updated', refetchConversations);
  useSocketEvent('message.new', ({ message }) => {
    void addMessageToCache(queryClient, message);
    refetchConversations();
  });
}
