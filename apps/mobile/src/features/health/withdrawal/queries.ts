import { and, desc, eq, gte, isNotNull, lte, or, type SQL, sql } from 'drizzle-orm';

import {
  type Animal,
  animals,
  type Db,
  groups,
  type HealthRecord,
  healthRecords,
  isOneOf,
} from '../../../database';
import type { CalendarDate } from '../../../text';
import { type Cohort, cohortKey, getCohortColumns, groupJoin, isOnFarm } from '../cohorts';
import { type Product, PRODUCTS, toRestriction, type Withdrawal } from './rules';

/** The animals of one cohort that have the same restrictions. */
export interface WithdrawalBatch extends Cohort {
  withdrawal: Withdrawal;
}

/** One treatment as it was given to one or more animals. */
export interface RestrictingTreatment {
  /** Any one of the treatment's records. */
  record: HealthRecord;
  species: Animal['species'];
  recordIds: string[];
  animalIds: string[];
}

export type WithdrawalScope = { animalId: string } | { cohortKey: string };

type WithdrawalKeys = Record<Product, string | null>;

/** Matches the records that restrict `product` on `onDate`, for the row of `animals` in scope. */
function isRestricting(product: Product, onDate: CalendarDate): SQL | undefined {
  return and(
    eq(healthRecords.animalId, animals.id),
    gte(healthRecords[`${product}WithdrawalKey`], onDate),
    eq(healthRecords.isDeleted, false),
    lte(healthRecords.date, onDate),
    // The SQL form of `getApplicableProducts`; the species was applied when the record was saved.
    product === 'meat' ? undefined : sql`${animals.sex} <> 'male'`,
  );
}

function selectStrictestKey(product: Product, onDate: CalendarDate): SQL<string | null> {
  const keyColumn = healthRecords[`${product}WithdrawalKey`];
  const condition = isRestricting(product, onDate);
  return sql`(select max(${keyColumn}) from ${healthRecords} where ${condition})`;
}

function getKeyColumns(onDate: CalendarDate): Record<Product, SQL.Aliased<string | null>> {
  return {
    milk: selectStrictestKey('milk', onDate).as('milk_key'),
    egg: selectStrictestKey('egg', onDate).as('egg_key'),
    meat: selectStrictestKey('meat', onDate).as('meat_key'),
  };
}

function toWithdrawal(keys: WithdrawalKeys): Withdrawal {
  const withdrawal: Withdrawal = {};
  for (const product of PRODUCTS) {
    const key = keys[product];
    if (key !== null) withdrawal[product] = toRestriction(key);
  }
  return withdrawal;
}

function hasRestriction(keyColumns: ReturnType<typeof getKeyColumns>): SQL | undefined {
  return or(...PRODUCTS.map((product) => isNotNull(keyColumns[product])));
}

/** Returns the withdrawal of each animal that has one on `onDate`, whatever the animal's status. */
export async function listRunningWithdrawals(
  db: Db,
  onDate: CalendarDate,
  animalIds?: readonly string[],
): Promise<Map<string, Withdrawal>> {
  const keyColumns = getKeyColumns(onDate);
  const rows = await db
    .select({ id: animals.id, ...keyColumns })
    .from(animals)
    .where(
      and(
        eq(animals.isDeleted, false),
        animalIds && isOneOf(animals.id, animalIds),
        hasRestriction(keyColumns),
      ),
    );
  return new Map(rows.map((row) => [row.id, toWithdrawal(row)]));
}

/** Lists the active animals under withdrawal, strictest first. `headCount` is the farm's column. */
export async function listWithdrawalBatches(
  db: Db,
  headCount: SQL<number>,
  onDate: CalendarDate,
): Promise<WithdrawalBatch[]> {
  const keyColumns = getKeyColumns(onDate);
  const { milk, egg, meat } = keyColumns;
  const rows = await db
    .select({ ...getCohortColumns(headCount), ...keyColumns })
    .from(animals)
    .leftJoin(groups, groupJoin)
    .where(and(isOnFarm, hasRestriction(keyColumns)))
    .groupBy(cohortKey, sql`${milk}, ${egg}, ${meat}`)
    .orderBy(desc(milk), desc(egg), desc(meat));
  return rows.map((row) => ({ ...row, withdrawal: toWithdrawal(row) }));
}

/** Lists the treatments that restrict a product of the animals in `scope`, newest first. */
export function listRestrictingTreatments(
  db: Db,
  scope: WithdrawalScope,
  onDate: CalendarDate,
): Promise<RestrictingTreatment[]> {
  const parseIds = (json: string) => JSON.parse(json) as string[];
  return db
    .select({
      record: healthRecords,
      species: animals.species,
      recordIds: sql`json_group_array(${healthRecords.id})`.mapWith(parseIds),
      animalIds: sql`json_group_array(distinct ${animals.id})`.mapWith(parseIds),
    })
    .from(animals)
    .innerJoin(healthRecords, eq(healthRecords.animalId, animals.id))
    .leftJoin(groups, groupJoin)
    .where(
      and(
        'animalId' in scope
          ? eq(animals.id, scope.animalId)
          : and(isOnFarm, eq(cohortKey, scope.cohortKey)),
        or(...PRODUCTS.map((product) => isRestricting(product, onDate))),
      ),
    )
    .groupBy(
      healthRecords.date,
      healthRecords.medicationName,
      healthRecords.courseDayCount,
      healthRecords.confirmedByVetId,
      animals.species,
      ...PRODUCTS.map((product) => healthRecords[`${product}WithdrawalKey`]),
    )
    .orderBy(desc(healthRecords.date));
}

export function getWithdrawalScope(batch: WithdrawalBatch): WithdrawalScope {
  return batch.animalCount === 1 ? { animalId: batch.animalId } : { cohortKey: batch.cohortKey };
}
