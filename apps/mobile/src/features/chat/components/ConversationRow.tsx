import { useNavigation } from '@react-navigation/native';
import type { ConversationResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Icon, ListRow, Row, Text } from '../../../components';
import { useFormat, useToday } from '../../../i18n';
import { toCalendarDate } from '../../../text';
import { colors, radius, sizes, spacing } from '../../../theme';
import { getSubject } from '../../notifications';
import { STATUS_APPEARANCES } from '../conversationStatus';

function UnreadCounter({ unreadCount }: { unreadCount: number }): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <View role="img" aria-label={t('unread', { unreadCount })} style={styles.counter}>
      <Text variant="badge" color="onPrimary">
        {unreadCount}
      </Text>
    </View>
  );
}

export function ConversationRow({
  conversation,
}: {
  conversation: ConversationResponse;
}): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const format = useFormat();
  const { id, peer, subjectType, status, lastMessage, lastActivityAt, unreadCount } = conversation;
  const subject = getSubject(subjectType);
  const isToday = toCalendarDate(new Date(lastActivityAt)) === useToday();
  // A consultation is titled after its first message, which the preview already shows.
  const isTitleRepeated = subjectType === 'consultation' && lastMessage?.sequence === 1;
  const subjectTitle = isTitleRepeated ? '' : conversation.subjectTitle;

  function getPreview(): string {
    if (!lastMessage) return t('noMessages.title');
    const text = lastMessage.text || t('photo');
    return lastMessage.senderId === peer.id ? text : t('ownPreview', { text });
  }

  return (
    <ListRow
      leading={<Avatar name={peer.name} size="sm" tone={subject.tone} />}
      title={peer.name}
      trailing={null}
      onPress={() => navigation.navigate('Chat', { conversationId: id })}
    >
      <Row gap="xs">
        <Icon name={subject.icon} size="xs" />
        <Text variant="caption" numberOfLines={1} style={styles.fill}>
          {subjectTitle || t(`subjects.${subjectType}`, { defaultValue: '' })}
        </Text>
        <Text variant="caption">
          {isToday ? format.time(lastActivityAt) : format.relativeDate(lastActivityAt)}
        </Text>
      </Row>
      <Row>
        <Text
          variant="bodySmall"
          color={unreadCount > 0 ? 'text' : 'textSecondary'}
          weight={unreadCount > 0 ? 'semibold' : undefined}
          numberOfLines={1}
          style={styles.fill}
        >
          {getPreview()}
        </Text>
        {unreadCount > 0 && <UnreadCounter unreadCount={unreadCount} />}
      </Row>
      {subjectType === 'consultation' && (
        <View style={styles.status}>
          <Badge {...STATUS_APPEARANCES[status]} label={t(`status.${status}`)} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  status: { paddingTop: spacing.xs },
  counter: {
    minWidth: sizes.counter,
    minHeight: sizes.counter,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
