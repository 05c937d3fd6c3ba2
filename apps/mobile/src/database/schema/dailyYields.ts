import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from './syncedColumns';

/** A day's total for an animal or a group. Of two phones' rows for one day, the later counts. */
export const dailyYields = sqliteTable(
  'daily_yields',
  {
    ...syncedColumns,
    targetType: text({ enum: ['animal', 'group'] }).notNull(),
    targetId: text().notNull(),
    product: text({ enum: ['milk', 'egg'] }).notNull(),
    date: text().notNull(),
    /** Litres of milk or number of eggs. */
    quantity: real().notNull(),
  },
  (table) => [
    index('daily_yields_target').on(table.targetId, table.date),
    index('daily_yields_date').on(table.date),
  ],
);

export type DailyYield = typeof dailyYields.$inferSelect;
