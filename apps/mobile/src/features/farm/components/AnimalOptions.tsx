import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, NoResults, QueryView, SearchField } from '../../../components';
import { usePagedAnimals } from '../hooks';
import type { Animal, AnimalFilter } from '../types';
import { AnimalRow } from './AnimalRow';
import { SheetList } from './SheetList';

interface AnimalOptionsProps {
  filter?: AnimalFilter;
  role: 'radio' | 'checkbox';
  isSelected: (animal: Animal) => boolean;
  onPress: (animal: Animal) => void;
}

/** A searchable list of animals to choose from, as the content of a tall sheet. */
export function AnimalOptions({
  filter,
  role,
  isSelected,
  onPress,
}: AnimalOptionsProps): ReactElement {
  const { t } = useTranslation('farm');
  const [search, setSearch] = useState('');
  const { query, loadMore } = usePagedAnimals({ ...filter, search });

  const empty = search ? (
    <NoResults isCompact onReset={() => setSearch('')} />
  ) : (
    <EmptyState
      isCompact
      picture="cow"
      title={t('picker.noAnimalsTitle')}
      message={t('picker.noAnimalsMessage')}
    />
  );

  return (
    <>
      <SearchField value={search} onChangeText={setSearch} placeholder={t('searchPlaceholder')} />
      <Column isFlexible>
        <QueryView query={query} empty={empty} isCompact>
          {(animals) => (
            <SheetList
              items={animals}
              onEndReached={loadMore}
              renderRow={(animal) => (
                <AnimalRow
                  animal={animal}
                  role={role}
                  isSelected={isSelected(animal)}
                  onPress={() => onPress(animal)}
                />
              )}
            />
          )}
        </QueryView>
      </Column>
    </>
  );
}
