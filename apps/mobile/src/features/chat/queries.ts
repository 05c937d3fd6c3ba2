import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { markConversationReadMutation } from '@yaylov/api-client/query';
import { useEffect } from 'react';

import { type UnsentMessage, unsentMessages } from '../../database';
import { refetchApiQueries, useSocketStatus } from '../../realtime';
import { useLocalQuery } from '../../sync';
import { INBOX_QUERY_TAG } from '../notifications';
import { listUnsentMessages } from './unsentMessages';

export const CONVERSATION_QUERY_TAG = 'conversations';

export function useUnsentMessages(conversationId: string): UseQueryResult<UnsentMessage[]> {
  return useLocalQuery({
    queryKey: ['unsentMessages', conversationId],
    tables: [unsentMessages],
    queryFn: (db) => listUnsentMessages(db, conversationId),
  });
}

/** Marks the messages up to `sequence` as read while the calling screen is in front. */
export function useMarkRead(conversationId: string, sequence: number | undefined): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  // The socket is closed in the background, and a reconnect repeats a mark that failed.
  const isDisconnected = useSocketStatus() === 'disconnected';
  const { mutate } = useMutation({
    ...markConversationReadMutation(),
    onSuccess: () => refetchApiQueries(queryClient, [CONVERSATION_QUERY_TAG, INBOX_QUERY_TAG]),
  });

  useEffect(() => {
    if (sequence !== undefined && isFocused && !isDisconnected) {
      mutate({ path: { id: conversationId }, body: { sequence } });
    }
  }, [conversationId, sequence, isFocused, isDisconnected, mutate]);
}
