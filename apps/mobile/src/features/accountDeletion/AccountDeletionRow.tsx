import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';

export function AccountDeletionRow(): ReactNode {
  const { t } = useTranslation('accountDeletion');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="account-remove-outline"
      tone="danger"
      title={t('title')}
      onPress={() => navigation.navigate('AccountDeletion')}
    />
  );
}
