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
  const { unblock, isPending } = useBlocking();

  if (conversation.status === 'closed') {
    return <Explanation text={t('errors.conversation_closed')} />;
  }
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
  return <Composer conversationId={conversation.id} />;
}
