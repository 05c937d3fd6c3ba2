import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconButton, Row, Text } from '../../components';
import { useFormat } from '../../i18n';
import type { Animal } from '../farm';
import type { ChangeKind } from './flockChangeLimits';

/** The head count of an active flock, with the buttons that change it. */
export function FlockCountCard({ animal }: { animal: Animal }): ReactNode {
  const { t } = useTranslation('flocks');
  const navigation = useNavigation();
  const format = useFormat();
  const openForm = (kind: ChangeKind) =>
    navigation.navigate('FlockChangeForm', { animalId: animal.id, kind });
  return (
    <Card>
      <Row>
        <IconButton
          icon="minus"
          variant="outline"
          label={t('loss.title')}
          isDisabled={animal.headCount === 0}
          onPress={() => openForm('loss')}
        />
        <Column isFlexible gap="xxs" align="center">
          <Text variant="headline">{format.number(animal.headCount)}</Text>
          <Text variant="caption">{t('total')}</Text>
        </Column>
        <IconButton
          icon="plus"
          variant="outline"
          label={t('addition.title')}
          onPress={() => openForm('addition')}
        />
      </Row>
    </Card>
  );
}
