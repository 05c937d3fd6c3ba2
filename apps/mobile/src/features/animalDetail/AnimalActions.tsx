import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionGrid, ActionTile } from '../../components';
import { DoseActionTile } from '../doseCalculator';
import type { Animal } from '../farm';

/** The tiles of an animal that is on the farm. */
export function AnimalActions({ animal }: { animal: Animal }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionGrid>
      <ActionTile
        icon="pencil-outline"
        label={t('actions.edit')}
        onPress={() => navigation.navigate('AnimalForm', { animalId: animal.id })}
      />
      <DoseActionTile animal={animal} />
    </ActionGrid>
  );
}
