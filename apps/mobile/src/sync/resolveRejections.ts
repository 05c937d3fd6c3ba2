import { and, eq, ne, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { animals, type Db, isOneOf, outbox, rejections, upsertRows } from '../database';
import type { SyncedRow } from './entity';
import { type EntityType, entityTypes, getEntity, readRow } from './entityTypes';
import { readChangesByRow } from './outbox';
import { resumeUnblockedRows } from './settleBatch';
import type { Writer } from './writer';

/**
 * Drops the unsent changes of the rejected row with `id`. The row returns to the server's version,
 * or is removed when the server lacks it.
 */
export async function discardRejectedRow(writer: Writer, id: string): Promise<void> {
  const { db } = writer;
  const [rejection] = await db.select().from(rejections).where(eq(rejections.entityId, id));
  if (!rejection) {
    return;
  }
  const entity = getEntity(rejection.entityType);
  const row = await readRow(db, rejection.entityType, id);

  if (row && rejection.serverFields) {
    await dropChanges(db, [id]);
    await upsertRows(db, entity.table, [
      entity.buildRow(id, row.updatedAt, rejection.serverFields),
    ]);
  } else {
    await removeRows(writer, rejection.entityType as EntityType, [id]);
  }
  await resumeUnblockedRows(db);
}

async function dropChanges(db: Db, ids: string[]): Promise<void> {
  await db.delete(outbox).where(isOneOf(outbox.entityId, ids));
  await db.delete(rejections).where(isOneOf(rejections.entityId, ids));
}

/**
 * Removes rows that the server lacks. A child that can exist without them (a calf) loses the
 * reference; an unsent child that cannot (a health record) is removed too.
 */
async function removeRows(writer: Writer, entityType: EntityType, ids: string[]): Promise<void> {
  if (ids.length === 0) {
    return;
  }
  const { db } = writer;
  const { table } = getEntity(entityType);
  await dropChanges(db, ids);
  await db.delete(table).where(isOneOf(table.id, ids));

  for (const childType of entityTypes) {
    const child = getEntity(childType);
    const parentColumns = Object.entries(child.columns).filter(([field]) =>
      child.parentFields.includes(field),
    );
    for (const [field, column] of parentColumns) {
      const childRows = await db.select().from(child.table).where(isOneOf(column, ids));
      const childIds = (childRows as SyncedRow[]).map((row) => row.id);
      if (column.notNull) {
        await removeRows(writer, childType, await filterUnsentCreations(db, childIds));
      } else {
        const edits = childIds.map((id) => ({ id, fields: { [field]: null } }));
        await writer.updateMany(childType, edits);
      }
    }
  }
}

async function filterUnsentCreations(db: Db, ids: string[]): Promise<string[]> {
  const changesByRow = await readChangesByRow(db, ids);
  return ids.filter((id) => changesByRow.get(id)?.[0]?.isCreation);
}

/** Resumes the paused row with `id`, so that the next sync sends it again. */
export async function resumeRejectedRow(db: Db, id: string): Promise<void> {
  await db.delete(rejections).where(eq(rejections.entityId, id));
}

/** Resumes the animals whose duplicate tag the other animal has given up. Returns their count. */
export async function resumeFreedTags(db: Db): Promise<number> {
  const other = alias(animals, 'other');
  const tagHolders = db
    .select({ id: other.id })
    .from(other)
    .where(
      and(eq(other.tagKey, animals.tagKey), ne(other.id, animals.id), eq(other.isDeleted, false)),
    );
  const freedRows = await db
    .select({ id: animals.id })
    .from(rejections)
    .innerJoin(animals, eq(animals.id, rejections.entityId))
    .where(and(eq(rejections.reason, 'duplicate_tag'), notExists(tagHolders)));

  const ids = freedRows.map(({ id }) => id);
  if (ids.length > 0) {
    await db.delete(rejections).where(isOneOf(rejections.entityId, ids));
  }
  return ids.length;
}
