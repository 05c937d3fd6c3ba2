import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import { useUnreadNotificationCount } from '../queries';

/** The bell in Home's hero. */
export function InboxButton(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      variant="hero"
      icon="bell-outline"
      count={unreadCount}
      label={unreadCount > 0 ? t('openUnread', { unreadCount }) : t('title')}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
