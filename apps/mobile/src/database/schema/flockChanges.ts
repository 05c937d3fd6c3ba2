import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from './syncedColumns';

/** A flock's head count is the sum of its changes, so the entries of two phones add up. */
export const flockChanges = sqliteTable(
  'flock_changes',
  {
    ...syncedColumns,
    animalId: text().notNull(),
    date: text().notNull(),
    reason: text({
      enum: ['initial', 'born', 'bought', 'sold', 'slaughtered', 'died', 'lost'],
    }).notNull(),
    /** Negative for a loss. */
    headCountChange: integer().notNull(),
  },
  (table) => [index('flock_changes_animal_id').on(table.animalId)],
);

export type FlockChange = typeof flockChanges.$inferSelect;
