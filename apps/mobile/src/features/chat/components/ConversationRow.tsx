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

/** A consultation's status, or the title of any other subject. */
function SubjectLabel({ conversation }: { conversation: ConversationResponse }): ReactNode {
  const { t } = useTranslation('chat');
  const { subjectType, subjectTitle, status } = conversation;
  if (subjectType === 'consultation') {
    return <Badge {...STATUS_APPEARANCES[status]} label={t(`status.${status}`)} />;
  }
  return (
    <Row gap="xs" style={styles.fill}>
      <Icon name={getSubject(subjectType).icon} size="xs" />
      <Text variant="caption" numberOfLines={1} style={styles.fill}>
        {subjectTitle}
      </Text>
    </Row>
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
  const { id, peer, subjectType, lastMessage, lastActivityAt, unreadCount } = conversation;
  const isToday = toCalendarDate(new Date(lastActivityAt)) === useToday();

  function getPreview(): string {
    if (!lastMessage) return t('noMessages.title');
    const text = lastMessage.text || t('photo');
    return lastMessage.senderId === peer.id ? text : t('ownPreview', { text });
  }

  return (
    <ListRow
      leading={<Avatar name={peer.name} size="sm" tone={getSubject(subjectType).tone} />}
      title={peer.name}
      trailing={null}
      onPress={() => navigation.navigate('Chat', { conversationId: id })}
    >
      <Row>
        <Text
          variant="bodySmall"
          color={unreadCount > 0 ? 'text' : 'textSecondary'}
          weight={unreadCount > 0 ? 'semibold' : undefined}
          numberOfLines={2}
          style={styles.fill}
        >
          {getPreview()}
        </Text>
        {unreadCount > 0 && <UnreadCounter unreadCount={unreadCount} />}
      </Row>
      <Row isWrapping justify="space-between" gap="xs" style={styles.footer}>
        <SubjectLabel conversation={conversation} />
        <Text variant="caption">
          {isToday ? format.time(lastActivityAt) : format.relativeDate(lastActivityAt)}
        </Text>
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingTop: spacing.xxs },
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
