import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { dailyYields, healthRecords } from '../../database';
import { useFormat } from '../../i18n';
import { useLocalQuery } from '../../sync';
import { type CalendarDate, NO_BREAK_SPACE } from '../../text';
import { type Animal, ANIMAL_TABLES, type AnimalTarget, listTargetAnimals } from '../farm';
import { listRunningWithdrawals } from '../health';
import { listDayTotals } from './queries';
import type { DayTotal, YieldProduct, YieldSource } from './rules';

export function useTargetAnimals({ targetType, targetId }: AnimalTarget): UseQueryResult<Animal[]> {
  return useLocalQuery({
    queryKey: ['yieldAnimals', targetType, targetId],
    tables: ANIMAL_TABLES,
    queryFn: (db) => listTargetAnimals(db, { targetType, targetId }),
  });
}

export function useDayTotals(source: YieldSource): UseQueryResult<DayTotal[]> {
  return useLocalQuery({
    queryKey: ['dayTotals', source],
    tables: [dailyYields],
    queryFn: (db) => listDayTotals(db, source),
  });
}

/** Returns those of `dates` on which `product` of any of the animals was under withdrawal. */
export function useRestrictedDates(
  animalIds: readonly string[],
  product: YieldProduct,
  dates: readonly CalendarDate[],
): CalendarDate[] {
  const { data = [] } = useLocalQuery({
    queryKey: ['restrictedDates', animalIds, product, dates],
    tables: [healthRecords, ...ANIMAL_TABLES],
    queryFn: async (db) => {
      const restrictedDates: CalendarDate[] = [];
      for (const date of dates) {
        const withdrawals = [...(await listRunningWithdrawals(db, date, animalIds)).values()];
        if (withdrawals.some((withdrawal) => withdrawal[product])) restrictedDates.push(date);
      }
      return restrictedDates;
    },
  });
  return data;
}

/** Returns a function that gives `12,5 litr` or `24 dona`. */
export function useQuantityText(product: YieldProduct): (quantity: number) => string {
  const { t } = useTranslation('yields');
  const format = useFormat();
  return (quantity) =>
    format.number(quantity, product === 'milk' ? 1 : 0) + NO_BREAK_SPACE + t(`${product}.unit`);
}
