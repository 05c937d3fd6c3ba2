import { useNavigation } from '@react-navigation/native';
import type { ConversationResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '../../../components';
import { useBlocking } from '../../moderation';
import { Composer } from './Composer';

function Explanation({ text }: { text: string }): ReactNode {
  return (
    <Text variant="bodySmall" color="neutral" align="center">
      {text}
    </Text>
  );
}

/** The composer, or the reason why the user cannot write. */
export function ChatFooter({ conversation }: { conversation: ConversationResponse }): ReactNode {
  const { t } = useTranslation(['chat', 'moderation']);
  const navigation = useNavigation();
  const { unblock, isPending } = useBlocking();

  if (conversation.isPeerBlocked) {
    return (
      <>
        <Explanation text={t('peerBlocked')} />
        <Button
          isCompact
          variant="secondary"
          label={t('moderation:unblock.action')}
          isLoading={isPending}
          onPress={() => unblock(conversation.peer)}
        />
      </>
    );
  }
  if (conversation.isBlockedByPeer) {
    return <Explanation text={t('errors.blocked')} />;
  }
  if (conversation.status === 'closed') {
    const canAskAgain =
      conversation.subjectType === 'consultation' && conversation.role === 'initiator';
    return canAskAgain ? (
      <Button
        isCompact
        variant="secondary"
        label={t('askAgain')}
        onPress={() => navigation.navigate('ConsultationForm', { vetId: conversation.peer.id })}
      />
    ) : (
      <Explanation text={t('errors.conversation_closed')} />
    );
  }
  return <Composer conversationId={conversation.id} />;
}
