import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from './syncedColumns';

export const animals = sqliteTable(
  'animals',
  {
    ...syncedColumns,
    /** Null only when `isFlock` is true. */
    tag: text(),
    name: text(),
    species: text({ enum: ['cattle', 'sheep', 'goat', 'horse', 'poultry', 'other'] }).notNull(),
    breed: text(),
    sex: text({ enum: ['female', 'male', 'unknown'] }).notNull(),
    birthDate: text(),
    isBirthDateApproximate: integer({ mode: 'boolean' }).notNull().default(false),
    /** The weight at registration. The farm's `animalColumns` give the current one. */
    weightKg: real(),
    weighedOn: text(),
    isWeightEstimated: integer({ mode: 'boolean' }).notNull().default(false),
    /** The id of a deleted group reads as no group. */
    groupId: text(),
    photoId: text(),
    notes: text(),
    status: text({ enum: ['active', 'sold', 'dead'] })
      .notNull()
      .default('active'),
    disposalReason: text({ enum: ['sold', 'slaughtered', 'died', 'lost'] }),
    disposedOn: text(),
    disposalPriceUzs: integer(),
    disposalCause: text(),
    acquiredOn: text(),
    motherId: text(),
    fatherId: text(),
    isFlock: integer({ mode: 'boolean' }).notNull().default(false),
    /** A newborn whose tag number is assigned but not attached yet. */
    isAwaitingTag: integer({ mode: 'boolean' }).notNull().default(false),
    registeredOn: text(),
    soldLotId: text(),
    /** Derived locally: `getTagKey(tag)`. */
    tagKey: text(),
    /** Derived locally: the normalised tag and name, because `LIKE` does not fold Cyrillic. */
    searchText: text().notNull(),
  },
  (table) => [
    // Not unique: a pulled animal may share its tag with one that this phone has not sent yet.
    index('animals_tag_key').on(table.tagKey),
    index('animals_group_id').on(table.groupId),
    index('animals_mother_id').on(table.motherId),
    index('animals_father_id').on(table.fatherId),
  ],
);

export type Animal = typeof animals.$inferSelect;
