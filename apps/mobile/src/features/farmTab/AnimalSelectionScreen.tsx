import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, NoResults, Screen } from '../../components';
import { useFormat } from '../../i18n';
import { BulkActionBar, useAnimalSelection } from '../bulkActions';
import { type AnimalFilter, AnimalRow } from '../farm';
import { useHealthMarks } from '../health';
import { FilteredAnimalList } from './FilteredAnimalList';

type Props = StaticScreenProps<{ filter: AnimalFilter; selectedIds?: readonly string[] }>;

/** The farm list with checkboxes and the bulk actions. */
export function AnimalSelectionScreen({ route: { params } }: Props): ReactElement {
  const { t } = useTranslation('bulkActions');
  const format = useFormat();
  const [filter, setFilter] = useState(params.filter);
  const selection = useAnimalSelection(filter, params.selectedIds);
  const getHealthMarks = useHealthMarks();
  const { selectedIds, matchCount, areAllMatchesSelected } = selection;

  return (
    <Screen
      isScrollable={false}
      title={t('selection.count', { number: format.number(selectedIds.length) })}
      actions={
        matchCount > 0 && (
          <Button
            isCompact
            variant="text"
            label={t(areAllMatchesSelected ? 'selection.clear' : 'selection.selectAll')}
            onPress={selection.toggleAllMatches}
          />
        )
      }
      footer={<BulkActionBar animalIds={selectedIds} />}
    >
      <FilteredAnimalList
        filter={filter}
        onFilterChange={setFilter}
        empty={<NoResults isCompact onReset={() => setFilter({})} />}
        renderAnimal={(animal) =>
          animal.status === 'active' ? (
            <AnimalRow
              animal={animal}
              isSelected={selection.isSelected(animal.id)}
              onPress={() => selection.toggleAnimal(animal.id)}
            >
              {getHealthMarks(animal).children}
            </AnimalRow>
          ) : (
            <AnimalRow animal={animal} />
          )
        }
      />
    </Screen>
  );
}
