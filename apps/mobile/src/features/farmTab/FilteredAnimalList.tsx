import type { ReactElement } from 'react';

import { CardList, QueryView } from '../../components';
import { type Animal, type AnimalFilter, usePagedAnimals } from '../farm';
import { FilterBar } from './FilterBar';

interface FilteredAnimalListProps {
  filter: AnimalFilter;
  onFilterChange: (filter: AnimalFilter) => void;
  /** Shown under the filters when no animal matches them. */
  empty: ReactElement;
  renderAnimal: (animal: Animal) => ReactElement;
}

export function FilteredAnimalList({
  filter,
  onFilterChange,
  empty,
  renderAnimal,
}: FilteredAnimalListProps): ReactElement {
  const { query, loadMore } = usePagedAnimals(filter);
  return (
    <QueryView query={query}>
      {(animals) => (
        <CardList
          data={animals}
          keyExtractor={({ id }) => id}
          header={<FilterBar filter={filter} onChange={onFilterChange} />}
          empty={empty}
          onEndReached={loadMore}
          renderItem={renderAnimal}
        />
      )}
    </QueryView>
  );
}
