import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, ListSkeleton, PictureTile, Row, Text } from '../../../components';
import { useProfile } from '../../../session';
import { useRestoreStatus } from '../../../sync';
import { FarmNotRestored, useHeadCount } from '../../farm';

/** Invites a farmer with no animals to add one. A seller may keep none. */
export function FirstAnimalCard(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { role, isSeller } = useProfile();
  const restoreStatus = useRestoreStatus();
  const headCount = useHeadCount({ status: 'all' });

  if (role !== 'farmer' || isSeller || headCount.data !== 0) return null;
  // On a new phone the herd may still be on its way.
  if (restoreStatus === 'loading') return <ListSkeleton rowCount={2} />;
  if (restoreStatus === 'interrupted') return <FarmNotRestored isCompact />;
  return (
    <Card>
      <Row gap="md">
        <PictureTile picture="cow" size="lg" />
        <Column isFlexible gap="xxs">
          <Text role="heading" aria-level={2} variant="bodyStrong">
            {t('firstAnimal.title')}
          </Text>
          <Text variant="caption">{t('firstAnimal.message')}</Text>
        </Column>
      </Row>
      <Button
        isCompact
        icon="plus"
        label={t('firstAnimal.action')}
        onPress={() => navigation.navigate('AnimalForm')}
      />
    </Card>
  );
}
