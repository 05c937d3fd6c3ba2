import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Row, Text } from '../../components';
import { type Animal, joinDetails, useAnimalText } from '../farm';
import { WeightSummary } from '../weights';
import { ProfilePicture } from './ProfilePicture';

export function ProfileCard({ animal }: { animal: Animal }): ReactElement {
  const { t } = useTranslation(['farm', 'common']);
  const { getKind, getAge, getStatus } = useAnimalText();
  const isActive = animal.status === 'active';
  const kind = animal.isFlock ? t(`common:speciesPlural.${animal.species}`) : getKind(animal);
  const details = joinDetails([
    animal.breed && kind,
    animal.isFlock && t('common:counts.head', { count: animal.headCount }),
    getAge(animal),
  ]);

  return (
    <Card>
      <Row gap="lg">
        <ProfilePicture animal={animal} />
        <Column isFlexible gap="xs">
          <Text variant="heading">{animal.breed ?? kind}</Text>
          {details ? (
            <Text variant="bodySmall" color="textMuted">
              {details}
            </Text>
          ) : null}
          <Row isWrapping gap="xs">
            {!isActive && <Badge tone="warning" label={getStatus(animal)} />}
            {isActive && animal.groupName ? <Badge label={animal.groupName} /> : null}
            {animal.isDirty && <Badge icon="cloud-upload-outline" label={t('unsent')} />}
          </Row>
        </Column>
      </Row>
      <WeightSummary animal={animal} />
    </Card>
  );
}
