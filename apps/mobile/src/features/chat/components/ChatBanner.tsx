import type { ConversationResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { StatusStrip } from '../../../components';
import { ConnectionStrip, useSocketStatus } from '../../../realtime';
import { STATUS_APPEARANCES } from '../conversationStatus';
import { SubjectCard } from './SubjectCard';

/** The subject card, and under it the connection's or the consultation's status. */
export function ChatBanner({ conversation }: { conversation: ConversationResponse }): ReactNode {
  const { t } = useTranslation('chat');
  const isDisconnected = useSocketStatus() === 'disconnected';
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { subjectType, status, role, isPeerBlocked, isBlockedByPeer } = conversation;
  const isBlocked = isPeerBlocked || isBlockedByPeer;

  // On a small phone, the keyboard and the card together would leave no room for messages.
  return (
    <>
      {!isKeyboardVisible && <SubjectCard conversation={conversation} />}
      <ConnectionStrip />
      {subjectType === 'consultation' && !isDisconnected && !isBlocked && (
        <StatusStrip {...STATUS_APPEARANCES[status]} message={t(`banner.${role}.${status}`)} />
      )}
    </>
  );
}
