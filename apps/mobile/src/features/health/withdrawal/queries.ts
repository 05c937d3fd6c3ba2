import { and, desc, eq, gte, lte, ne, or, type SQL, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';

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

function getKeyColumn(product: Product) {
  return healthRecords[`${product}WithdrawalKey`];
}

/** Matches the records that restrict `product` on `onDate`. It needs `animals` in scope. */
function isRestricting(product: Product, onDate: CalendarDate): SQL | undefined {
  return and(
    gte(getKeyColumn(product), onDate),
    eq(healthRecords.isDeleted, false),
    lte(healthRecords.date, onDate),
    // The SQL form of `getApplicableProducts`; the species was applied when the record was saved.
    product === 'meat' ? undefined : ne(animals.sex, 'male'),
  );
}

/** A subquery with one row per restricted animal: its strictest key for each product. */
function selectStrictestKeys(db: Db, onDate: CalendarDate, animalCondition: SQL | undefined) {
  const selectRunningKeys = (product: Product) =>
    db
      .select({
        animalId: healthRecords.animalId,
        product: sql<Product>`${product}`.as('product'),
        key: sql<string>`${getKeyColumn(product)}`.as('key'),
      })
      .from(healthRecords)
      // A cross join keeps SQLite on the product's index, which holds few running periods.
      .crossJoin(animals)
      .where(
        and(
          eq(animals.id, healthRecords.animalId),
          animalCondition,
          isRestricting(product, onDate),
        ),
      );
  const keys = unionAll(
    selectRunningKeys('milk'),
    selectRunningKeys('egg'),
    selectRunningKeys('meat'),
  ).as('running_keys');
  const selectMax = (product: Product) =>
    sql<string | null>`max(${keys.key}) filter (where ${keys.product} = ${product})`.as(product);

  return db
    .select({
      animalId: keys.animalId,
      milk: selectMax('milk'),
      egg: selectMax('egg'),
      meat: selectMax('meat'),
    })
    .from(keys)
    .groupBy(keys.animalId)
    .as('strictest_keys');
}

function toWithdrawal(keys: WithdrawalKeys): Withdrawal {
  const withdrawal: Withdrawal = {};
  for (const product of PRODUCTS) {
    const key = keys[product];
    if (key !== null) withdrawal[product] = toRestriction(key);
  }
  return withdrawal;
}

/** Returns the withdrawal of each animal that has one on `onDate`, whatever the animal's status. */
export async function listRunningWithdrawals(
  db: Db,
  onDate: CalendarDate,
  animalIds?: readonly string[],
): Promise<Map<string, Withdrawal>> {
  const condition = and(
    eq(animals.isDeleted, false),
    animalIds && isOneOf(healthRecords.animalId, animalIds),
  );
  const rows = await db.select().from(selectStrictestKeys(db, onDate, condition));
  return new Map(rows.map((row) => [row.animalId, toWithdrawal(row)]));
}

/** Lists the active animals under withdrawal, strictest first. `headCount` is the farm's column. */
export async function listWithdrawalBatches(
  db: Db,
  headCount: SQL<number>,
  onDate: CalendarDate,
): Promise<WithdrawalBatch[]> {
  const keys = selectStrictestKeys(db, onDate, isOnFarm);
  const { milk, egg, meat } = keys;
  const rows = await db
    .select({ ...getCohortColumns(headCount), milk, egg, meat })
    .from(keys)
    .innerJoin(animals, eq(animals.id, keys.animalId))
    .leftJoin(groups, groupJoin)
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
      ...PRODUCTS.map(getKeyColumn),
    )
    .orderBy(desc(healthRecords.date));
}

export function getWithdrawalScope(batch: WithdrawalBatch): WithdrawalScope {
  return batch.animalCount === 1 ? { animalId: batch.animalId } : { cohortKey: batch.cohortKey };
}
