import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState } from '../../../components';
import { useSyncStatus } from '../../../sync';
import { useHeadCount } from '../../farm';

/** Hidden while a new phone is still fetching a farm that may not be empty. */
export function FirstAnimalCard(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { isSyncing, hasCompletedFirstSync } = useSyncStatus();
  const { data: headCount } = useHeadCount({ status: 'all' });
  if (headCount !== 0 || (isSyncing && !hasCompletedFirstSync)) return null;

  return (
    <Card isFlush>
      <EmptyState
        isCompact
        picture="cow"
        title={t('firstAnimal.title')}
        message={t('firstAnimal.message')}
        action={{
          label: t('firstAnimal.action'),
          onPress: () => navigation.navigate('AnimalForm'),
        }}
      />
    </Card>
  );
}
