import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Local changes that the server has not acknowledged, in the order of writing. */
export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    entityType: text().notNull(),
    entityId: text().notNull(),
    updatedAt: integer().notNull(),
    fields: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
    isCreation: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('outbox_entity_id').on(table.entityId)],
);

export type OutboxChange = typeof outbox.$inferSelect;
