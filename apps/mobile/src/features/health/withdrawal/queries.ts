import { and, eq, gte, lte, max, ne, type SQL } from 'drizzle-orm';

import { animals, type Db, healthRecords, isOneOf } from '../../../database';
import type { CalendarDate } from '../../../text';
import { type Product, PRODUCTS, toRestriction, type Withdrawal } from './rules';

/** Selects each animal's strictest running restriction of `product`, as a subquery. */
export function selectRestrictedAnimals(
  db: Db,
  product: Product,
  onDate: CalendarDate,
  recordCondition?: SQL,
) {
  const keyColumn = healthRecords[`${product}WithdrawalKey`];
  return db
    .select({
      animalId: healthRecords.animalId,
      withdrawalKey: max(keyColumn).mapWith(String).as('withdrawal_key'),
    })
    .from(healthRecords)
    .where(
      and(
        gte(keyColumn, onDate),
        eq(healthRecords.isDeleted, false),
        lte(healthRecords.date, onDate),
        recordCondition,
      ),
    )
    .groupBy(healthRecords.animalId)
    .as('restricted');
}

/** The SQL form of `getApplicableProducts`. The species was applied when the record was saved. */
export function givesProduct(product: Product): SQL | undefined {
  return product === 'meat' ? undefined : ne(animals.sex, 'male');
}

/** Returns the withdrawal of each animal that has one on `onDate`, whatever the animal's status. */
export async function listRunningWithdrawals(
  db: Db,
  onDate: CalendarDate,
  animalIds?: readonly string[],
): Promise<Map<string, Withdrawal>> {
  const withdrawals = new Map<string, Withdrawal>();
  const recordCondition = animalIds && isOneOf(healthRecords.animalId, animalIds);
  for (const product of PRODUCTS) {
    const restricted = selectRestrictedAnimals(db, product, onDate, recordCondition);
    const rows = await db
      .select({ animalId: restricted.animalId, withdrawalKey: restricted.withdrawalKey })
      .from(restricted)
      .innerJoin(animals, eq(animals.id, restricted.animalId))
      .where(and(eq(animals.isDeleted, false), givesProduct(product)));
    for (const { animalId, withdrawalKey } of rows) {
      const restriction = toRestriction(withdrawalKey);
      withdrawals.set(animalId, { ...withdrawals.get(animalId), [product]: restriction });
    }
  }
  return withdrawals;
}
