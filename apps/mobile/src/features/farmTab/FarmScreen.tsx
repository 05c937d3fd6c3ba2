import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import { type AnimalFilter, AnimalRow, useAnimals, useHeadCount } from '../farm';
import { useHealthMarks } from '../health';
import { SyncStrip } from '../syncStatus';
import { EmptyFarm, NoMatches } from './emptyStates';
import { FarmHeaderActions } from './FarmHeaderActions';
import { FilteredAnimalList } from './FilteredAnimalList';

/** The Farm tab. It sits above the farm feature, so that other features can add to its rows and header. */
export function FarmScreen(): ReactElement {
  const { t } = useTranslation(['common', 'farm']);
  const navigation = useNavigation();
  const [filter, setFilter] = useState<AnimalFilter>({});
  const { data: headCount } = useHeadCount();
  const getHealthMarks = useHealthMarks();
  const isFarmEmpty = useAnimals({ status: 'all', limit: 1 }).data?.length === 0;

  const addAction = {
    label: t('actions.add'),
    accessibilityLabel: t('farm:addAnimal'),
    onPress: () =>
      navigation.navigate('AnimalForm', { species: filter.species, groupId: filter.groupId }),
  };

  return (
    <Screen
      title={t('tabs.farm')}
      subtitle={headCount ? t('counts.head', { count: headCount }) : undefined}
      actions={<FarmHeaderActions filter={filter} />}
      strip={<SyncStrip />}
      isScrollable={isFarmEmpty}
      floatingAction={isFarmEmpty ? undefined : addAction}
    >
      {isFarmEmpty ? (
        <EmptyFarm />
      ) : (
        <FilteredAnimalList
          filter={filter}
          onFilterChange={setFilter}
          empty={<NoMatches filter={filter} onChange={setFilter} />}
          renderAnimal={(animal) => (
            <AnimalRow
              animal={animal}
              {...getHealthMarks(animal)}
              onPress={() => navigation.navigate('AnimalDetail', { animalId: animal.id })}
              onLongPress={() =>
                navigation.navigate('AnimalSelection', { filter, selectedIds: [animal.id] })
              }
            />
          )}
        />
      )}
    </Screen>
  );
}
