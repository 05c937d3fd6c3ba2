import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Rows that the server rejected. Their outbox changes are paused while they are listed here. */
export const rejections = sqliteTable('rejections', {
  entityId: text().primaryKey(),
  entityType: text().notNull(),
  reason: text().notNull(),
  /** The unsent parent that this row waits for. Null when the user has to act on the row itself. */
  blockingParentId: text(),
  /** The server's version, which a discard restores. Null when the server lacks the row. */
  serverFields: text({ mode: 'json' }).$type<Record<string, unknown>>(),
});

export type Rejection = typeof rejections.$inferSelect;
