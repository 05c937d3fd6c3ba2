import { useNavigation } from '@react-navigation/native';
import type { ConversationResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Column, Icon, StatusStrip, Text, Touchable } from '../../../components';
import { ConnectionStrip, useSocketStatus } from '../../../realtime';
import { borderWidths, colors, sizes, spacing } from '../../../theme';
import { getSubject } from '../../notifications';
import { STATUS_APPEARANCES } from '../conversationStatus';

function SubjectCard({ conversation }: { conversation: ConversationResponse }): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { subjectType, subjectId, subjectTitle } = conversation;
  const subject = getSubject(subjectType);

  return (
    <Touchable onPress={() => subject.open?.(navigation, subjectId)} style={styles.subject}>
      <Icon name={subject.icon} color={subject.tone} />
      <Column isFlexible gap="xxs">
        <Text variant="badge" color="neutral">
          {t(`subjects.${subjectType}`, { defaultValue: '' })}
        </Text>
        {subjectTitle ? (
          <Text variant="label" numberOfLines={1}>
            {subjectTitle}
          </Text>
        ) : null}
      </Column>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

/** The subject card, and under it the connection's or the consultation's status. */
export function ChatBanner({ conversation }: { conversation: ConversationResponse }): ReactNode {
  const { t } = useTranslation('chat');
  const isDisconnected = useSocketStatus() === 'disconnected';
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { subjectType, status, role } = conversation;

  // On a small phone, the keyboard and the card together would leave no room for messages.
  return (
    <>
      {!isKeyboardVisible && <SubjectCard conversation={conversation} />}
      <ConnectionStrip />
      {subjectType === 'consultation' && !isDisconnected && (
        <StatusStrip {...STATUS_APPEARANCES[status]} message={t(`banner.${role}.${status}`)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  subject: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
