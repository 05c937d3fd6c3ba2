import { useTranslation } from 'react-i18next';

import { type Db, healthRecords } from '../../database';
import { useLocalQuery, useStore } from '../../sync';
import type { CalendarDate } from '../../text';
import { ANIMAL_TABLES, getAnimalTitle, listAnimals } from '../farm';
import { useHealthText } from './useHealthText';
import { listRunningWithdrawals } from './withdrawal/queries';
import type { Product, Withdrawal } from './withdrawal/rules';

const MAX_NAMED_ANIMAL_COUNT = 5;

interface Restrictions {
  animalCount: number;
  namedAnimals: { title: string; withdrawal: Withdrawal }[];
}

async function findRestrictions(
  db: Db,
  animalIds: readonly string[],
  products: readonly Product[],
  date: CalendarDate,
): Promise<Restrictions> {
  const withdrawals = await listRunningWithdrawals(db, date, animalIds);
  const ids = animalIds.filter((id) => products.some((product) => withdrawals.get(id)?.[product]));
  const animals = await listAnimals(db, { ids, status: 'all', limit: MAX_NAMED_ANIMAL_COUNT });
  return {
    animalCount: ids.length,
    namedAnimals: animals.map((animal) => ({
      title: getAnimalTitle(animal),
      withdrawal: Object.fromEntries(
        products.map((product) => [product, withdrawals.get(animal.id)?.[product]]),
      ),
    })),
  };
}

interface RestrictedAnimals {
  /** One line an animal; null while loading and when nothing is restricted. */
  description: string | null;
  /** Reads the database, for a check that cannot depend on the query having loaded. */
  readDescription: () => Promise<string | null>;
}

/** Describes the animals among `animalIds` that have one of `products` restricted on `date`. */
export function useRestrictedAnimals(
  animalIds: readonly string[],
  products: readonly Product[],
  date: CalendarDate,
): RestrictedAnimals {
  const { t } = useTranslation('health');
  const store = useStore();
  const { getWithdrawalText } = useHealthText();
  const queryFn = (db: Db) => findRestrictions(db, animalIds, products, date);
  const { data } = useLocalQuery({
    queryKey: ['restrictedAnimals', animalIds, products, date],
    tables: [healthRecords, ...ANIMAL_TABLES],
    queryFn,
  });

  function describeRestrictions({ animalCount, namedAnimals }: Restrictions): string | null {
    const lines = namedAnimals.map(({ title, withdrawal }) => {
      const text = getWithdrawalText(withdrawal);
      return animalIds.length === 1 ? text : `${title}: ${text.replaceAll('\n', ', ')}`;
    });
    const hiddenCount = animalCount - lines.length;
    if (hiddenCount > 0) lines.push(t('reminder.more', { number: hiddenCount }));
    return lines.join('\n') || null;
  }

  return {
    description: data ? describeRestrictions(data) : null,
    readDescription: async () => describeRestrictions(await queryFn(store.db)),
  };
}
