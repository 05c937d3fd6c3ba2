import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from './syncedColumns';
import type { WithdrawalPeriod } from './withdrawalPeriods';

export const HEALTH_RECORD_TYPES = ['illness', 'treatment', 'vaccination', 'checkup'] as const;

export const healthRecords = sqliteTable(
  'health_records',
  {
    ...syncedColumns,
    animalId: text().notNull(),
    type: text({ enum: HEALTH_RECORD_TYPES }).notNull(),
    date: text().notNull(),
    diagnosis: text(),
    medicationId: text(),
    /** The typed name, or the reference's name at the time when `medicationId` is set. */
    medicationName: text(),
    doseMl: real(),
    courseDayCount: integer().notNull().default(1),
    /** Null when the record has no medicine or the species gives no such product. */
    meatWithdrawal: text({ mode: 'json' }).$type<WithdrawalPeriod>(),
    milkWithdrawal: text({ mode: 'json' }).$type<WithdrawalPeriod>(),
    eggWithdrawal: text({ mode: 'json' }).$type<WithdrawalPeriod>(),
    vetName: text(),
    /** Private: never shown to a vet or a buyer. */
    notes: text(),
    confirmedByVetId: text(),
    /** Derived locally: `getWithdrawalKey` of each product. */
    meatWithdrawalKey: text(),
    milkWithdrawalKey: text(),
    eggWithdrawalKey: text(),
  },
  (table) => [
    index('health_records_animal_date').on(table.animalId, table.date),
    // One covering index per product: a farm-wide read visits only the running periods.
    ...(['meat', 'milk', 'egg'] as const).map((product) => {
      const key = table[`${product}WithdrawalKey`];
      return index(`health_records_${product}_withdrawal`)
        .on(key, table.isDeleted, table.date, table.animalId)
        .where(sql`${sql.identifier(`${product}_withdrawal_key`)} is not null`);
    }),
  ],
);

export type HealthRecord = typeof healthRecords.$inferSelect;
export type HealthRecordType = HealthRecord['type'];
