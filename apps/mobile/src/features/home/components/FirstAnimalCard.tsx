import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListSkeleton } from '../../../components';
import { useProfile } from '../../../session';
import { useSyncStatus } from '../../../sync';
import { useHeadCount } from '../../farm';

/** Invites a farmer with no animals to add one. */
export function FirstAnimalCard(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { role } = useProfile();
  const { isSyncing, hasCompletedFirstSync } = useSyncStatus();
  const headCount = useHeadCount({ status: 'all' });

  if (role !== 'farmer' || headCount.data !== 0) return null;
  // On a new phone the herd may still be on its way.
  if (isSyncing && !hasCompletedFirstSync) return <ListSkeleton rowCount={2} />;
  return (
    <Card>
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
