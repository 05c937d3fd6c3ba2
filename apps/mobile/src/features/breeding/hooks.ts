import type { UseQueryResult } from '@tanstack/react-query';

import { animals, type Breeding, breedings } from '../../database';
import { useLocalQuery } from '../../sync';
import type { CalendarDate } from '../../text';
import {
  listBreedings,
  listOffspringIds,
  listPregnancies,
  listUntaggedNewborns,
  type Pregnancy,
  type UntaggedNewborn,
} from './queries';

export interface ExpectedBirth extends Pregnancy {
  dueDate: CalendarDate;
}

export function useBreedings(animalId: string): UseQueryResult<Breeding[]> {
  return useLocalQuery({
    queryKey: ['breedings', animalId],
    tables: [breedings],
    queryFn: (db) => listBreedings(db, animalId),
  });
}

/** The data is null when the animal has no breeding without an outcome. */
export function usePregnancy(animalId: string): UseQueryResult<Pregnancy | null> {
  return useLocalQuery({
    queryKey: ['pregnancy', animalId],
    tables: [breedings, animals],
    queryFn: async (db) => (await listPregnancies(db, animalId))[0] ?? null,
  });
}

/** The nearest first. */
export function useExpectedBirths(): UseQueryResult<ExpectedBirth[]> {
  return useLocalQuery({
    queryKey: ['expectedBirths'],
    tables: [breedings, animals],
    queryFn: async (db) =>
      (await listPregnancies(db)).flatMap((pregnancy) =>
        pregnancy.expectedBirthOn ? { ...pregnancy, dueDate: pregnancy.expectedBirthOn } : [],
      ),
  });
}

export function useOffspringIds(animalId: string): UseQueryResult<string[]> {
  return useLocalQuery({
    queryKey: ['offspringIds', animalId],
    tables: [animals],
    queryFn: (db) => listOffspringIds(db, animalId),
  });
}

export function useUntaggedNewborns(): UseQueryResult<UntaggedNewborn[]> {
  return useLocalQuery({
    queryKey: ['untaggedNewborns'],
    tables: [animals],
    queryFn: listUntaggedNewborns,
  });
}
