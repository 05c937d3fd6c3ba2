import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The phone's copy of the veterinary reference. Retired items stay, for the records that name them. */
export const referenceItems = sqliteTable('reference_items', {
  id: text().primaryKey(),
  kind: text({ enum: ['medications', 'guides', 'vaccineTemplates', 'feeds'] }).notNull(),
  isRetired: integer({ mode: 'boolean' }).notNull(),
  /** The item as `GET /reference` returned it. */
  content: text({ mode: 'json' }).notNull(),
});

/** Holds a single row, written with the first download. */
export const referenceState = sqliteTable('reference_state', {
  id: integer().primaryKey(),
  nextSince: text().notNull(),
});
