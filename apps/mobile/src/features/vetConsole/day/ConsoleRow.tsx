import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';

export function ConsoleRow(): ReactNode {
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="stethoscope"
      tone="info"
      title={t('title')}
      subtitle={t('hint')}
      onPress={() => navigation.navigate('VetConsole')}
    />
  );
}
