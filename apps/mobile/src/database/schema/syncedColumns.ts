import { integer, text } from 'drizzle-orm/sqlite-core';

/** The columns of every table that is synced with the server. */
export const syncedColumns = {
  id: text().primaryKey(),
  isDeleted: integer({ mode: 'boolean' }).notNull().default(false),
  /** The latest field time in Unix milliseconds. It orders merges and is not meant for display. */
  updatedAt: integer().notNull(),
};
