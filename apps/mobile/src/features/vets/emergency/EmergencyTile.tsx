import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../../components';
import { useDirectoryRefresh } from '../directory/hooks';

/** Also stores the directory, so that the numbers are on the phone before they are needed. */
export function EmergencyTile(): ReactNode {
  const { t } = useTranslation('vets');
  const navigation = useNavigation();
  useDirectoryRefresh();
  return (
    <ActionTile
      icon="phone-alert"
      tone="danger"
      label={t('emergency.quickAction')}
      onPress={() => navigation.navigate('Emergency')}
    />
  );
}
