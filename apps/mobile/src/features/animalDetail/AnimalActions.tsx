import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionGrid, ActionTile } from '../../components';
import { AuctionTile } from '../auction';
import { DoseActionTile } from '../doseCalculator';
import type { Animal } from '../farm';
import { AnimalHealthTiles } from '../health';
import { BookVetTile } from '../vets';
import { YieldTiles } from '../yields';

/** The tiles of an animal that is on the farm. */
export function AnimalActions({ animal }: { animal: Animal }): ReactElement {
  const { t } = useTranslation(['weights', 'disposal']);
  const navigation = useNavigation();
  return (
    <ActionGrid hasFixedColumns>
      <AnimalHealthTiles animal={animal} />
      <DoseActionTile animal={animal} />
      <BookVetTile animal={animal} />
      <ActionTile
        icon="weight-kilogram"
        label={t('tile')}
        accessibilityLabel={t('add')}
        onPress={() => navigation.navigate('WeighingForm', { animalId: animal.id })}
      />
      <YieldTiles targetType="animal" targetId={animal.id} />
      <AuctionTile animalId={animal.id} />
      <ActionTile
        icon="exit-to-app"
        tone="neutral"
        label={t('disposal:tile')}
        accessibilityLabel={t('disposal:title')}
        onPress={() => navigation.navigate('DisposalForm', { animalIds: [animal.id] })}
      />
    </ActionGrid>
  );
}
