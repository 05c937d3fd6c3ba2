import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from './syncedColumns';

export const vaccinations = sqliteTable(
  'vaccinations',
  {
    ...syncedColumns,
    animalId: text().notNull(),
    /** The typed name, or the template's name at the time when `templateId` is set. */
    vaccine: text().notNull(),
    templateId: text(),
    dueDate: text().notNull(),
    doneDate: text(),
    /** Set on a first dose: the next dose follows after this many days, not after the interval. */
    boosterAfterDays: integer(),
    repeatIntervalMonths: integer(),
    vetName: text(),
    /** Private: never shown to a vet or a buyer. */
    notes: text(),
    confirmedByVetId: text(),
  },
  (table) => [
    index('vaccinations_animal_id').on(table.animalId),
    index('vaccinations_open').on(table.doneDate, table.isDeleted, table.dueDate),
  ],
);

export type Vaccination = typeof vaccinations.$inferSelect;
