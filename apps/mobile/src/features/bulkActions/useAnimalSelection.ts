import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { useLocalQuery } from '../../sync';
import { ANIMAL_TABLES, type AnimalFilter, listAnimalIds, toggleMember } from '../farm';

interface AnimalSelection {
  /** An animal that leaves the farm drops out, and returns when that is undone. */
  selectedIds: string[];
  isSelected: (animalId: string) => boolean;
  toggleAnimal: (animalId: string) => void;
  /** The number of active animals that match the filter, on every page of the list. */
  matchCount: number;
  areAllMatchesSelected: boolean;
  toggleAllMatches: () => void;
}

function useAnimalIds(filter: AnimalFilter): string[] {
  const { data = [] } = useLocalQuery({
    queryKey: ['animalIds', filter],
    tables: ANIMAL_TABLES,
    queryFn: (db) => listAnimalIds(db, filter),
    placeholderData: keepPreviousData,
  });
  return data;
}

/** A selection that outlasts changes of `filter`, so that a search can find the animals to exclude. */
export function useAnimalSelection(
  filter: AnimalFilter,
  initialIds: readonly string[] = [],
): AnimalSelection {
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string>>(() => new Set(initialIds));
  const activeIds = new Set(useAnimalIds({}));
  const matchingIds = new Set(useAnimalIds(filter).filter((id) => activeIds.has(id)));
  const areAllMatchesSelected =
    matchingIds.size > 0 && [...matchingIds].every((id) => markedIds.has(id));

  return {
    selectedIds: [...markedIds].filter((id) => activeIds.has(id)),
    isSelected: (animalId) => markedIds.has(animalId),
    toggleAnimal: (animalId) => setMarkedIds((ids) => toggleMember(ids, animalId)),
    matchCount: matchingIds.size,
    areAllMatchesSelected,
    toggleAllMatches: () =>
      setMarkedIds(
        new Set(
          areAllMatchesSelected
            ? [...markedIds].filter((id) => !matchingIds.has(id))
            : [...markedIds, ...matchingIds],
        ),
      ),
  };
}
