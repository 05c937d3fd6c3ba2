import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from './syncedColumns';

export interface FeedItem {
  /** The typed name, or the reference's name at the time when `feedId` is set. */
  feed: string;
  feedId?: string | null;
  /** Per animal. */
  kgPerDay: number;
  mealsPerDay: number;
  pricePerKgUzs?: number | null;
}

export const feedingPlans = sqliteTable(
  'feeding_plans',
  {
    ...syncedColumns,
    name: text().notNull(),
    targetType: text({ enum: ['animal', 'group'] }).notNull(),
    targetId: text().notNull(),
    items: text({ mode: 'json' }).$type<FeedItem[]>().notNull(),
  },
  (table) => [index('feeding_plans_target_id').on(table.targetId)],
);

export type FeedingPlan = typeof feedingPlans.$inferSelect;
