import type { UseQueryResult } from '@tanstack/react-query';

import { type HealthRecord, healthRecords, type Vaccination, vaccinations } from '../../database';
import { useToday } from '../../i18n';
import { useLocalQuery } from '../../sync';
import type { CalendarDate } from '../../text';
import { ANIMAL_TABLES, animalColumns, useAnimals } from '../farm';
import { getHealthRecord, listTimeline } from './records/queries';
import type { TimelineEntry } from './records/timeline';
import {
  type DueBatch,
  getVaccination,
  listAnimalVaccinations,
  listDueBatches,
} from './vaccinations/queries';
import {
  listRunningWithdrawals,
  listWithdrawalBatches,
  type WithdrawalBatch,
} from './withdrawal/queries';
import type { Withdrawal } from './withdrawal/rules';

/** Returns the id of a farm's only active animal, so that a form need not ask for it. */
export function useOnlyAnimalId(): string | undefined {
  const animals = useAnimals({ limit: 2 }).data;
  return animals?.length === 1 ? animals[0]?.id : undefined;
}

export function useTimeline(animalId: string): UseQueryResult<TimelineEntry[]> {
  return useLocalQuery({
    queryKey: ['timeline', animalId],
    tables: [healthRecords, vaccinations],
    queryFn: (db) => listTimeline(db, animalId),
  });
}

export function useHealthRecord(recordId: string): UseQueryResult<HealthRecord | null> {
  return useLocalQuery({
    queryKey: ['healthRecord', recordId],
    tables: [healthRecords],
    queryFn: (db) => getHealthRecord(db, recordId),
  });
}

export function useAnimalVaccinations(animalId: string): UseQueryResult<Vaccination[]> {
  return useLocalQuery({
    queryKey: ['animalVaccinations', animalId],
    tables: [vaccinations],
    queryFn: (db) => listAnimalVaccinations(db, animalId),
  });
}

export function useVaccination(vaccinationId: string): UseQueryResult<Vaccination | null> {
  return useLocalQuery({
    queryKey: ['vaccination', vaccinationId],
    tables: [vaccinations],
    queryFn: (db) => getVaccination(db, vaccinationId),
  });
}

/** Every open dose on the farm. Home, the Health tab and the reminders share this one query. */
export function useDueBatches(): UseQueryResult<DueBatch[]> {
  return useLocalQuery({
    queryKey: ['dueBatches'],
    tables: [vaccinations, ...ANIMAL_TABLES],
    queryFn: (db) => listDueBatches(db, animalColumns.headCount),
  });
}

export function useWithdrawalBatches(): UseQueryResult<WithdrawalBatch[]> {
  const today = useToday();
  return useLocalQuery({
    queryKey: ['withdrawalBatches', today],
    tables: [healthRecords, ...ANIMAL_TABLES],
    queryFn: (db) => listWithdrawalBatches(db, animalColumns.headCount, today),
  });
}

/** The data is null when nothing is restricted on `onDate`, which defaults to today. */
export function useAnimalWithdrawal(
  animalId: string,
  onDate?: CalendarDate,
): UseQueryResult<Withdrawal | null> {
  const today = useToday();
  const date = onDate ?? today;
  return useLocalQuery({
    queryKey: ['animalWithdrawal', animalId, date],
    tables: [healthRecords, ...ANIMAL_TABLES],
    queryFn: async (db) =>
      (await listRunningWithdrawals(db, date, [animalId])).get(animalId) ?? null,
  });
}

/** Today's withdrawal of each restricted animal, by id. */
export function useRunningWithdrawals(): UseQueryResult<Map<string, Withdrawal>> {
  const today = useToday();
  return useLocalQuery({
    queryKey: ['runningWithdrawals', today],
    tables: [healthRecords, ...ANIMAL_TABLES],
    queryFn: (db) => listRunningWithdrawals(db, today),
  });
}
