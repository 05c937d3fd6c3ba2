import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { countUnreadMessagesOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';

/** A header action that opens the conversation list and shows the number of unread messages. */
export function MessagesButton(): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const unreadCount = useQuery(countUnreadMessagesOptions()).data?.count ?? 0;
  return (
    <IconButton
      icon="forum-outline"
      count={unreadCount}
      label={unreadCount > 0 ? `${t('title')}. ${t('unread', { unreadCount })}` : t('title')}
      onPress={() => navigation.navigate('ConversationList')}
    />
  );
}
