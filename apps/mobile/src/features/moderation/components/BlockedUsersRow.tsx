import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';

export function BlockedUsersRow(): ReactNode {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="account-cancel-outline"
      tone="neutral"
      title={t('blockedUsers.title')}
      onPress={() => navigation.navigate('BlockedUsers')}
    />
  );
}
