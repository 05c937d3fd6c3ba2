import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, PictureTile, Row, Text } from '../../components';
import { useFormat, useToday } from '../../i18n';
import { type Animal, AnimalPicture, getAnimalTitle, useAnimalText } from '../farm';

/** Shows which animal the weight will be saved to, and its previous weight. */
export function CurrentAnimal({ animal }: { animal: Animal | null | undefined }): ReactNode {
  const { t } = useTranslation('weighingMode');
  const format = useFormat();
  const today = useToday();
  const { getWeight, getStatus } = useAnimalText();

  function describeAnimal(current: Animal): string {
    const { weighedOn } = current;
    const weight = getWeight(current);
    if (current.status !== 'active') return getStatus(current);
    if (weight === null || weighedOn === null) return t('neverWeighed');
    if (weighedOn === today) return t('weighedToday', { weight });
    return t('previousWeight', { weight, date: format.date(weighedOn) });
  }

  const isAttentionNeeded = animal && (animal.weighedOn === today || animal.status !== 'active');
  return (
    <Row gap="md">
      {animal ? <AnimalPicture animal={animal} /> : <PictureTile picture="search" />}
      <Column isFlexible gap="xxs">
        <Text variant="heading">{animal ? getAnimalTitle(animal) : t('noAnimal')}</Text>
        <Text variant="caption" color={isAttentionNeeded ? 'warning' : undefined}>
          {animal ? describeAnimal(animal) : t('noAnimalHint')}
        </Text>
      </Column>
    </Row>
  );
}
