import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionLabel } from '../../components';
import { useFormat } from '../../i18n';
import { AnimalPicture, getAnimalTitle } from '../farm';
import type { SavedWeighing } from './useWeighingRound';

const MAX_SHOWN_COUNT = 10;

/** The latest weighings of this round. A row opens the history, where a mistake can be corrected. */
export function SavedWeighings({ weighings }: { weighings: SavedWeighing[] }): ReactNode {
  const { t } = useTranslation('weighingMode');
  const navigation = useNavigation();
  const format = useFormat();
  if (weighings.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('recent')} />
      <ListCard>
        {weighings.slice(0, MAX_SHOWN_COUNT).map(({ animal, weightKg }, index) => (
          <ListRow
            key={weighings.length - index}
            leading={<AnimalPicture animal={animal} size="sm" />}
            title={getAnimalTitle(animal)}
            subtitle={
              animal.weightKg === null
                ? null
                : t('before', { weight: format.quantity(animal.weightKg, 'kg') })
            }
            value={format.quantity(weightKg, 'kg')}
            onPress={() => navigation.navigate('WeightHistory', { animalId: animal.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
