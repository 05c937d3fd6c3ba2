import type { NotificationResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { getNotificationText } from '../notificationText';
import { getSubject } from '../subjects';

interface NotificationRowProps {
  notification: NotificationResponse;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactNode {
  const { t } = useTranslation('notifications');
  const format = useFormat();
  const { title, body } = getNotificationText(notification, format);
  const { icon, tone } = getSubject(notification.subjectType);
  const { isRead } = notification;
  return (
    <ListRow
      icon={icon}
      tone={isRead ? 'neutral' : tone}
      title={title}
      onPress={onPress}
      trailing={!isRead && <Icon name="circle" size="xs" color="primary" label={t('unread')} />}
    >
      {body ? (
        <Text variant="bodySmall" color={isRead ? 'textMuted' : 'textSecondary'} numberOfLines={4}>
          {body}
        </Text>
      ) : null}
      <Text variant="caption">{format.time(notification.createdAt)}</Text>
    </ListRow>
  );
}
