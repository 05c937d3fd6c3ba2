import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Row, Text } from '../../components';
import { type Animal, joinDetails, useAnimalText } from '../farm';
import { WeightSummary } from '../weights';
import { ProfilePicture } from './ProfilePicture';

export function ProfileCard({ animal }: { animal: Animal }): ReactElement {
  const { t } = useTranslation('farm');
  const { getKind, getAge, getStatus } = useAnimalText();
  const details = joinDetails([animal.breed && getKind(animal), getAge(animal)]);

  return (
    <Card>
      <Row gap="lg">
        <ProfilePicture animal={animal} />
        <Column isFlexible gap="xs">
          <Text variant="heading">{animal.breed ?? getKind(animal)}</Text>
          {details ? (
            <Text variant="bodySmall" color="textMuted">
              {details}
            </Text>
          ) : null}
          <Row isWrapping gap="xs">
            {animal.status !== 'active' && <Badge tone="warning" label={getStatus(animal)} />}
            {animal.groupName ? <Badge label={animal.groupName} /> : null}
            {animal.isDirty && <Badge icon="cloud-upload-outline" label={t('unsent')} />}
          </Row>
        </Column>
      </Row>
      <WeightSummary animal={animal} />
    </Card>
  );
}
