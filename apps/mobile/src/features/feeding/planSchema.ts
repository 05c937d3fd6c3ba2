import { z } from 'zod';

import type { FeedItem } from '../../database';
import { fieldSchemas, i18n } from '../../i18n';
import { toInputText } from '../../text';
import type { AnimalTarget } from '../farm';

export const MAX_ITEM_COUNT = 20;
const DEFAULT_MEALS_PER_DAY = 2;

const itemSchema = z.object({
  feed: fieldSchemas.text(200),
  feedId: z.string().nullable(),
  kgPerDay: fieldSchemas.decimal({ min: 0.001, max: 200 }),
  mealsPerDay: fieldSchemas.integer({ min: 1, max: 12 }),
  pricePerKgUzs: fieldSchemas.optionalMoney({ min: 0 }),
});

export const planSchema = z.object({
  name: fieldSchemas.text(60),
  target: z.custom<AnimalTarget | null>().pipe(
    z.custom<AnimalTarget>((target) => target !== null, {
      error: () => i18n.t('validation.choiceRequired'),
    }),
  ),
  items: z.array(itemSchema).min(1).max(MAX_ITEM_COUNT),
});

export type PlanValues = z.input<typeof planSchema>;
export type PlanOutput = z.output<typeof planSchema>;
type ItemValues = z.input<typeof itemSchema>;

export function getItemValues(item: Partial<FeedItem> = {}): ItemValues {
  return {
    feed: item.feed ?? '',
    feedId: item.feedId ?? null,
    kgPerDay: toInputText(item.kgPerDay),
    mealsPerDay: toInputText(item.mealsPerDay ?? DEFAULT_MEALS_PER_DAY),
    pricePerKgUzs: toInputText(item.pricePerKgUzs),
  };
}

/** Returns the items whose quantity is valid so far, for the totals shown while typing. */
export function listMeasuredItems(items: readonly ItemValues[]): FeedItem[] {
  return items.flatMap(({ feed, feedId, kgPerDay }) => {
    const { data } = itemSchema.shape.kgPerDay.safeParse(kgPerDay);
    return data ? [{ feed, feedId, kgPerDay: data, mealsPerDay: 1 }] : [];
  });
}
