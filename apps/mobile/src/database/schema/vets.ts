import type { Region } from '@yaylov/api-client';
import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from './syncedColumns';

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

/** The vet whom the farmer calls first. Of two phones' rows, the later one counts. */
export const vetContacts = sqliteTable('vet_contacts', {
  ...syncedColumns,
  name: text(),
  phone: text().notNull(),
  /** Set when the contact was saved from the directory. */
  vetId: text(),
});

/** Single values that the vet screens need offline. `features/vets/storage.ts` types them. */
export const vetStorage = sqliteTable('vet_storage', {
  key: text().primaryKey(),
  json: text().notNull(),
});
