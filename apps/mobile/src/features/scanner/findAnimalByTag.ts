import { and, eq, sql } from 'drizzle-orm';

import { animals, type Db } from '../../database';
import { getTagKey } from '../../sync';
import { type Animal, getAnimal } from '../farm';

/**
 * Returns the animal, in any status, that wears `tag`. A barcode or a hurried user omits spaces,
 * hyphens and leading zeros, so those are ignored when exactly one animal matches without them.
 */
export async function findAnimalByTag(db: Db, tag: string): Promise<Animal | null> {
  const tagKey = getTagKey(tag);
  if (tagKey === '') return null;
  const compactKey = (key: unknown) => sql`ltrim(replace(replace(${key}, ' ', ''), '-', ''), '0')`;
  const candidates = await db
    .select({ id: animals.id, tagKey: animals.tagKey })
    .from(animals)
    .where(and(eq(animals.isDeleted, false), eq(compactKey(animals.tagKey), compactKey(tagKey))));
  const match = candidates.find(
    (candidate) => candidates.length === 1 || candidate.tagKey === tagKey,
  );
  return match ? getAnimal(db, match.id) : null;
}
