import { keepPreviousData, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { type Db, outbox } from '../../database';
import { listCurrentResults, useLocalQuery } from '../../sync';
import { ANIMAL_TABLES } from './animalColumns';
import {
  countHeads,
  countHeadsBySpecies,
  getAnimal,
  listAnimals,
  type SpeciesCount,
} from './animalQueries';
import { getGroup, listGroups } from './groupQueries';
import type { Animal, AnimalFilter, AnimalGroup } from './types';

/** The data is null when `animalId` is null, unknown or deleted. */
export function useAnimal(animalId: string | null | undefined): UseQueryResult<Animal | null> {
  const queryClient = useQueryClient();
  return useLocalQuery({
    queryKey: ['animal', animalId],
    tables: [...ANIMAL_TABLES, outbox],
    queryFn: async (db) => (animalId ? getAnimal(db, animalId) : null),
    // A screen that opens from a list then needs no skeleton.
    initialData: () =>
      listCurrentResults<Animal[]>(queryClient, ['animals'])
        .flat()
        .find(({ id }) => id === animalId),
  });
}

/** Keeps the previous rows while a changed `filter` loads, so a list does not flash during a search. */
export function useAnimals(filter: AnimalFilter = {}): UseQueryResult<Animal[]> {
  return useLocalQuery({
    queryKey: ['animals', filter],
    tables: [...ANIMAL_TABLES, outbox],
    queryFn: (db) => listAnimals(db, filter),
    placeholderData: keepPreviousData,
  });
}

const PAGE_SIZE = 50;

/** Reads only as many animals as the user has scrolled to, so a search costs the same on any farm. */
export function usePagedAnimals(filter: AnimalFilter): {
  query: UseQueryResult<Animal[]>;
  loadMore: () => void;
} {
  const filterKey = JSON.stringify(filter);
  const [page, setPage] = useState({ filterKey, limit: PAGE_SIZE });
  const limit = page.filterKey === filterKey ? page.limit : PAGE_SIZE;
  const query = useAnimals({ ...filter, limit });
  const loadMore = () => {
    if (query.data?.length === limit) setPage({ filterKey, limit: limit * 2 });
  };
  return { query, loadMore };
}

export function useHeadCount(filter: AnimalFilter = {}): UseQueryResult<number> {
  return useLocalQuery({
    queryKey: ['headCount', filter],
    tables: ANIMAL_TABLES,
    queryFn: (db) => countHeads(db, filter),
    placeholderData: keepPreviousData,
  });
}

export function useSpeciesCounts(filter: AnimalFilter = {}): UseQueryResult<SpeciesCount[]> {
  return useLocalQuery({
    queryKey: ['speciesCounts', filter],
    tables: ANIMAL_TABLES,
    queryFn: (db) => countHeadsBySpecies(db, filter),
    placeholderData: keepPreviousData,
  });
}

export function useGroups(): UseQueryResult<AnimalGroup[]> {
  return useLocalQuery({ queryKey: ['groups'], tables: ANIMAL_TABLES, queryFn: listGroups });
}

/** The data is null when `groupId` is null, unknown or deleted. */
export function useGroup(groupId: string | null | undefined): UseQueryResult<AnimalGroup | null> {
  return useLocalQuery({
    queryKey: ['group', groupId],
    tables: ANIMAL_TABLES,
    queryFn: async (db) => (groupId ? getGroup(db, groupId) : null),
  });
}

/** Reads once per mount, for a form whose own write would change or remove what it starts from. */
export function useSnapshotQuery<Data>(
  queryKey: readonly unknown[],
  queryFn: (db: Db) => Promise<Data>,
): UseQueryResult<Data> {
  return useLocalQuery({ queryKey, queryFn, tables: [], gcTime: 0 });
}
