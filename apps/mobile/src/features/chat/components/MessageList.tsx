import type { ConversationResponse, MessageResponse } from '@yaylov/api-client';
import { listMessagesInfiniteOptions } from '@yaylov/api-client/query';
import { isSameDay } from 'date-fns/isSameDay';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import { usePagedQuery } from '../../../api';
import { Badge, Button, Column, EmptyState, Icon, QueryView, Row, Text } from '../../../components';
import type { UnsentMessage } from '../../../database';
import { useFormat } from '../../../i18n';
import { colors, spacing } from '../../../theme';
import { useMarkRead, useUnsentMessages } from '../queries';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageBubble } from './MessageBubble';
import { UnsentBubble } from './UnsentBubble';

/** The list follows a new message only while it is within this distance of the latest one. */
const FOLLOW_DISTANCE = 200;

type ListItem = MessageResponse | UnsentMessage;

interface SentMessageProps {
  message: MessageResponse;
  previousMessage: MessageResponse | undefined;
  conversation: ConversationResponse;
}

function SentMessage({ message, previousMessage, conversation }: SentMessageProps): ReactNode {
  const { t } = useTranslation('chat');
  const format = useFormat();
  const isOwn = message.senderId !== conversation.peer.id;
  const isRead = message.sequence <= conversation.peerReadSequence;
  const isFirstOfDay = !previousMessage || !isSameDay(previousMessage.sentAt, message.sentAt);
  return (
    <Column gap="sm">
      {isFirstOfDay && (
        <Row justify="center" style={styles.date}>
          <Badge label={format.relativeDate(message.sentAt)} />
        </Row>
      )}
      <MessageBubble isOwn={isOwn} text={message.text} photoId={message.photoId}>
        <Text variant="caption" color="neutral">
          {format.time(message.sentAt)}
        </Text>
        {isOwn && (
          <Icon
            name={isRead ? 'check-all' : 'check'}
            size="sm"
            color={isRead ? 'primary' : 'neutral'}
            label={t(isRead ? 'delivery.read' : 'delivery.sent')}
          />
        )}
      </MessageBubble>
    </Column>
  );
}

export function MessageList({ conversation }: { conversation: ConversationResponse }): ReactNode {
  const { t } = useTranslation('chat');
  const listRef = useRef<FlatList<ListItem>>(null);
  const { query, listProps } = usePagedQuery(
    listMessagesInfiniteOptions({ path: { id: conversation.id } }),
  );
  const { onEndReached, isLoadingMore } = listProps;
  const messages = query.data ?? [];
  // The event of a message can arrive before the response that removes it from the queue.
  const unsentMessages = (useUnsentMessages(conversation.id).data ?? [])
    .filter((unsent) => !messages.some(({ id }) => id === unsent.id))
    .reverse();
  const latestPeerMessage = messages.find(({ senderId }) => senderId === conversation.peer.id);
  const latestUnsentId = unsentMessages[0]?.id;

  useMarkRead(conversation.id, latestPeerMessage?.sequence);
  useEffect(() => {
    if (latestUnsentId) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [latestUnsentId]);

  const emptyState = (
    <EmptyState picture="chat" title={t('noMessages.title')} message={t('noMessages.message')} />
  );
  const olderMessagesControl = isLoadingMore ? (
    <ActivityIndicator aria-hidden color={colors.primary} />
  ) : (
    <Button isCompact variant="text" label={t('loadOlder')} onPress={onEndReached} />
  );

  return (
    <QueryView
      query={query}
      skeleton={<ChatSkeleton />}
      empty={emptyState}
      isEmpty={() => messages.length + unsentMessages.length === 0}
    >
      {() => (
        <FlatList<ListItem>
          ref={listRef}
          inverted
          data={[...unsentMessages, ...messages]}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) =>
            'sequence' in item ? (
              <SentMessage
                message={item}
                previousMessage={messages[index - unsentMessages.length + 1]}
                conversation={conversation}
              />
            ) : (
              <UnsentBubble message={item} />
            )
          }
          onEndReached={onEndReached}
          ListFooterComponent={query.hasNextPage ? olderMessagesControl : undefined}
          maintainVisibleContentPosition={{
            minIndexForVisible: 0,
            autoscrollToTopThreshold: FOLLOW_DISTANCE,
          }}
          keyboardShouldPersistTaps="handled"
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  // Cancels the screen's padding, so that messages scroll to its edges.
  list: { marginTop: -spacing.md, marginHorizontal: -spacing.gutter },
  listContent: { gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  date: { paddingVertical: spacing.xs },
});
