import { and, eq, isNull, ne } from 'drizzle-orm';

import { type Animal, animals, type Db, photos, rejections } from '../../database';
import { type EntityType, readRow } from '../../sync';

/** More are listed as these are resolved. */
const MAX_LISTED_PROBLEMS = 50;

/** A rejected row's title is the first of these fields that it has. */
const TITLE_FIELDS = ['name', 'vaccine', 'diagnosis'];

export interface Problem {
  id: string;
  entityType: EntityType;
  reason: string;
  title: string | null;
  isDeleted: boolean;
  /** The rejected animal, or the animal that the rejected record belongs to. */
  animal: Animal | null;
  /** For a duplicate tag, the other animal that has it. */
  tagHolder: Animal | null;
  /** Discarding removes the row, because the server has no version to return to. */
  isOnlyOnPhone: boolean;
}

async function findAnimal(db: Db, id: unknown): Promise<Animal | null> {
  if (typeof id !== 'string') {
    return null;
  }
  return (await db.select().from(animals).where(eq(animals.id, id)).get()) ?? null;
}

async function findTagHolder(db: Db, { id, tagKey }: Animal): Promise<Animal | null> {
  const [tagHolder] = await db
    .select()
    .from(animals)
    .where(and(eq(animals.tagKey, tagKey ?? ''), ne(animals.id, id), eq(animals.isDeleted, false)));
  return tagHolder ?? null;
}

/** Lists the rejected rows that the user has to correct or discard. */
export async function listProblems(db: Db): Promise<Problem[]> {
  const rejectedRows = await db
    .select()
    .from(rejections)
    .where(isNull(rejections.blockingParentId))
    .limit(MAX_LISTED_PROBLEMS);

  return Promise.all(
    rejectedRows.map(async ({ entityId: id, entityType, reason, serverFields }) => {
      const row = await readRow(db, entityType, id);
      const isAnimal = entityType === 'animal';
      const animal = await findAnimal(db, isAnimal ? id : row?.animalId);
      const title = TITLE_FIELDS.map((field) => row?.[field]).find(
        (value) => typeof value === 'string',
      );
      return {
        id,
        entityType: entityType as EntityType,
        reason,
        title: isAnimal ? null : (title ?? null),
        isDeleted: row?.isDeleted !== false,
        animal,
        tagHolder: animal && reason === 'duplicate_tag' ? await findTagHolder(db, animal) : null,
        isOnlyOnPhone: serverFields === null,
      };
    }),
  );
}

/** Stops reporting the photos that the server refused. Their files stay on this phone. */
export async function dismissRejectedPhotos(db: Db): Promise<void> {
  await db.delete(photos).where(eq(photos.status, 'rejected'));
}
