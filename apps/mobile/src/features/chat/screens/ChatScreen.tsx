import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getConversationOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '../../../components';
import { useSuppressAlerts } from '../../notifications';
import { ChatBanner } from '../components/ChatBanner';
import { ChatFooter } from '../components/ChatFooter';
import { ChatMenu } from '../components/ChatMenu';
import { ChatSkeleton } from '../components/ChatSkeleton';
import { MessageList } from '../components/MessageList';

export function ChatScreen({ route }: StaticScreenProps<{ conversationId: string }>): ReactNode {
  const { conversationId } = route.params;
  const { t } = useTranslation('chat');
  const query = useQuery(getConversationOptions({ path: { id: conversationId } }));
  const conversation = query.data;
  useSuppressAlerts(conversationId);

  return (
    <Screen
      title={conversation?.peer.name ?? t('conversation')}
      actions={conversation && <ChatMenu conversation={conversation} />}
      strip={conversation && <ChatBanner conversation={conversation} />}
      footer={conversation && <ChatFooter conversation={conversation} />}
      isScrollable={false}
    >
      <QueryView query={query} skeleton={<ChatSkeleton />}>
        {(loadedConversation) => <MessageList conversation={loadedConversation} />}
      </QueryView>
    </Screen>
  );
}
