import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';

export function NotificationSettingsRow(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="bell-outline"
      tone="warning"
      title={t('title')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
