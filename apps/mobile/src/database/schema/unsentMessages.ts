import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Chat messages that the server has not accepted yet. */
export const unsentMessages = sqliteTable('unsent_messages', {
  /** The order in which they were written. */
  position: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull(),
  conversationId: text().notNull(),
  text: text().notNull(),
  photoId: text(),
  /** The reason of the last failed attempt, or null while the message is queued. */
  failureReason: text(),
});

export type UnsentMessage = typeof unsentMessages.$inferSelect;
