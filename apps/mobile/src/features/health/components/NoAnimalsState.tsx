import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';

export function NoAnimalsState({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  return (
    <EmptyState
      isCompact={isCompact}
      picture="cow"
      title={t('noAnimals.title')}
      message={t('noAnimals.message')}
      action={{
        label: t('noAnimals.action'),
        icon: 'plus',
        onPress: () => navigation.navigate('AnimalForm', {}),
      }}
    />
  );
}
