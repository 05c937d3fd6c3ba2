import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Holds a single row. */
export const syncState = sqliteTable('sync_state', {
  id: integer().primaryKey(),
  cursor: integer().notNull(),
  epoch: text(),
  /** The entity types and fields that the app knew while it pulled up to `cursor`. */
  registrySignature: text().notNull(),
  /** Server time minus device time. */
  clockOffsetMs: integer().notNull(),
  /** When a pull last reached the end, in Unix milliseconds. */
  lastSyncedAt: integer(),
});

export type SyncState = typeof syncState.$inferSelect;
