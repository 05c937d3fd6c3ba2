import { and, desc, eq, isNotNull, ne } from 'drizzle-orm';

import { animals, type Db, isOneOf } from '../../database';
import { getTagKey } from '../../sync';
import { FarmError } from './FarmError';
import { type NumberedTag, offsetTag, parseNumberedTag } from './tagSeries';

const TAG_BEFORE_FIRST: NumberedTag = { prefix: '', digits: '0000', suffix: '' };
/** How many recent animals are searched for a tag that has a number. */
const RECENT_ANIMAL_COUNT = 20;
const CANDIDATES_PER_QUERY = 500;

/** Returns the members of `tags` that an undeleted animal other than `exceptAnimalId` wears. */
export async function findTakenTags(
  db: Db,
  tags: readonly string[],
  exceptAnimalId = '',
): Promise<string[]> {
  const rows = await db
    .select({ tagKey: animals.tagKey })
    .from(animals)
    .where(
      and(
        isOneOf(animals.tagKey, tags.map(getTagKey)),
        eq(animals.isDeleted, false),
        ne(animals.id, exceptAnimalId),
      ),
    );
  const takenKeys = new Set(rows.map(({ tagKey }) => tagKey));
  return tags.filter((tag) => takenKeys.has(getTagKey(tag)));
}

/** Throws `duplicate_tag` when one of `tags` is taken or occurs twice. */
export async function assertTagsAreFree(
  db: Db,
  tags: readonly string[],
  exceptAnimalId?: string,
): Promise<void> {
  const [takenTag] = await findTakenTags(db, tags, exceptAnimalId);
  if (takenTag !== undefined) throw new FarmError('duplicate_tag', takenTag);

  const seenKeys = new Set<string>();
  for (const tag of tags) {
    if (seenKeys.has(getTagKey(tag))) throw new FarmError('duplicate_tag', tag);
    seenKeys.add(getTagKey(tag));
  }
}

async function findLatestNumberedTag(db: Db): Promise<NumberedTag> {
  const rows = await db
    .select({ tag: animals.tag })
    .from(animals)
    .where(and(eq(animals.isDeleted, false), isNotNull(animals.tag)))
    .orderBy(desc(animals.registeredOn), desc(animals.updatedAt), desc(animals.tagKey))
    .limit(RECENT_ANIMAL_COUNT);
  return rows.map(({ tag }) => parseNumberedTag(tag ?? '')).find(Boolean) ?? TAG_BEFORE_FIRST;
}

/** Returns `count` free tags that continue the series of the most recently registered animal. */
export async function suggestTags(db: Db, count = 1): Promise<string[]> {
  const freeTags: string[] = [];
  const latestTag = await findLatestNumberedTag(db);
  for (let offset = 1; freeTags.length < count; offset += CANDIDATES_PER_QUERY) {
    const candidates = Array.from({ length: CANDIDATES_PER_QUERY }, (_, index) =>
      offsetTag(latestTag, offset + index),
    );
    const takenTags = new Set(await findTakenTags(db, candidates));
    freeTags.push(...candidates.filter((candidate) => !takenTags.has(candidate)));
  }
  return freeTags.slice(0, count);
}
