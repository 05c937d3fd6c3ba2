import type { Region } from '@yaylov/api-client';
import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A mirror of the server's list of verified vets, for sorting on the phone and offline calls. */
export const vets = sqliteTable('vets', {
  id: text().primaryKey(),
  name: text().notNull(),
  region: text().$type<Region>().notNull(),
  clinic: text().notNull(),
  address: text(),
  phone: text().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
  /** In the format of `Date.toISOString`, so that text order is time order. */
  emergencyUntil: text(),
  searchText: text().notNull(),
});

export type Vet = typeof vets.$inferSelect;

/** Single values that the vet screens need offline. `features/vets/storage.ts` types them. */
export const vetStorage = sqliteTable('vet_storage', {
  key: text().primaryKey(),
  json: text().notNull(),
});
