import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from './syncedColumns';

/** One mating or insemination of the female `animalId`, and what came of it. */
export const breedings = sqliteTable(
  'breedings',
  {
    ...syncedColumns,
    animalId: text().notNull(),
    method: text({ enum: ['mating', 'insemination'] }).notNull(),
    bredOn: text().notNull(),
    sireId: text(),
    /** A sire that is not on the farm, or the code of a semen dose. */
    sireName: text(),
    expectedBirthOn: text(),
    /** The day of the pregnancy check that was positive. */
    confirmedOn: text(),
    outcome: text({ enum: ['birth', 'not_pregnant', 'loss'] }),
    endedOn: text(),
  },
  (table) => [index('breedings_animal_id').on(table.animalId, table.bredOn)],
);

export type Breeding = typeof breedings.$inferSelect;
