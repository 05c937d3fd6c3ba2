import { type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadedScreen, Screen } from '../../components';
import { type AnimalFilter, useAddAnimalAction, useAnimals } from '../farm';
import { WeighingRound } from './WeighingRound';

/** Goes through the tagged active animals that match `filter`, in the order of their tags. */
export function WeighingModeScreen({
  route,
}: StaticScreenProps<{ filter: AnimalFilter }>): ReactNode {
  const { t } = useTranslation('weighingMode');
  const addAnimalAction = useAddAnimalAction();
  const query = useAnimals({ ...route.params.filter, status: 'active', isFlock: false });
  return (
    <LoadedScreen title={t('title')} query={query}>
      {(animals) =>
        animals.length > 0 ? (
          <WeighingRound animals={animals} />
        ) : (
          <Screen title={t('title')}>
            <EmptyState
              picture="cow"
              title={t('empty.title')}
              message={t('empty.message')}
              action={addAnimalAction}
            />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
