import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Photos that were picked on this phone and are stored as files. */
export const photos = sqliteTable('photos', {
  id: text().primaryKey(),
  /** A draft was picked in a form that has not been saved. A pending photo awaits its upload. */
  status: text({ enum: ['draft', 'pending', 'uploaded', 'rejected'] }).notNull(),
  createdAt: integer().notNull(),
});
