import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from './syncedColumns';

/** Every weight after the one at registration, which is on the animal's own row. */
export const weighings = sqliteTable(
  'weighings',
  {
    ...syncedColumns,
    animalId: text().notNull(),
    weightKg: real().notNull(),
    weighedOn: text().notNull(),
    isEstimated: integer({ mode: 'boolean' }).notNull().default(false),
    /** Orders the weighings of one day. Unlike `updatedAt`, an undone deletion does not move it. */
    recordedAtMs: integer().notNull(),
  },
  (table) => [
    index('weighings_latest').on(table.animalId, table.weighedOn, table.recordedAtMs, table.id),
  ],
);
