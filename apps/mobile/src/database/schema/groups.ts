import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from './syncedColumns';

export const groups = sqliteTable('groups', {
  ...syncedColumns,
  name: text().notNull(),
});

export type Group = typeof groups.$inferSelect;
