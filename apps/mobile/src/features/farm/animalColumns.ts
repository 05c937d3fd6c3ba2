import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { animals, flockChanges, groups, weighings } from '../../database';

/** Reads the latest weighing, or `registrationColumn` when that weight is the latest by date. */
function selectCurrent(weighingColumn: SQLiteColumn, registrationColumn: SQLiteColumn): SQL {
  const latestValue = sql`
    select ${weighingColumn} from ${weighings}
    where ${weighings.animalId} = ${animals.id} and not ${weighings.isDeleted}
      and ${weighings.weighedOn} >= coalesce(${animals.weighedOn}, '')
    order by ${weighings.weighedOn} desc, ${weighings.recordedAtMs} desc, ${weighings.id} desc
    limit 1`;
  return sql`coalesce((${latestValue}), ${registrationColumn})`;
}

/** Two phones can each record the loss of the same heads, so the sum can be negative. */
const flockHeadCount = sql`
  select max(0, coalesce(sum(${flockChanges.headCountChange}), 0)) from ${flockChanges}
  where ${flockChanges.animalId} = ${animals.id} and not ${flockChanges.isDeleted}`;

/** The current weight and head count. Every query selects them from here. */
export const animalColumns = {
  weightKg: selectCurrent(weighings.weightKg, animals.weightKg) as SQL<number | null>,
  weighedOn: selectCurrent(weighings.weighedOn, animals.weighedOn) as SQL<string | null>,
  isWeightEstimated: selectCurrent(weighings.isEstimated, animals.isWeightEstimated).mapWith(
    Boolean,
  ),
  headCount: sql<number>`case when ${animals.isFlock} then (${flockHeadCount}) else 1 end`,
};

/** The tables that an animal is read from; a query over animals refetches when one changes. */
export const ANIMAL_TABLES = [animals, groups, weighings, flockChanges];
