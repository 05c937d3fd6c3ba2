import { and, eq, gt, notInArray, type SQL, sql } from 'drizzle-orm';

import { type Db, isOneOf, outbox, type OutboxChange, rejections } from '../database';
import { type EntityType, entityTypes, getEntity } from './entityTypes';
import { groupBy } from './fields';

/** A select field or condition that is true for rows of `entityType` with unsent changes. */
export function isDirty(entityType: EntityType): SQL<boolean> {
  const { id } = getEntity(entityType).table;
  return sql`(${id} in (select entity_id from ${outbox}))`.mapWith(Boolean);
}

export async function hasUnsentChanges(
  db: Db,
  entityType: EntityType,
  id: string,
): Promise<boolean> {
  const changeCount = await db.$count(
    outbox,
    and(eq(outbox.entityType, entityType), eq(outbox.entityId, id)),
  );
  return changeCount > 0;
}

/** Matches the outbox changes that are not paused by a rejection. */
function isSendable(db: Db): SQL {
  return notInArray(outbox.entityId, db.select({ id: rejections.entityId }).from(rejections));
}

export function readBatch(db: Db, maxChangeCount: number): Promise<OutboxChange[]> {
  return db
    .select()
    .from(outbox)
    .where(isSendable(db))
    .orderBy(outbox.sequence)
    .limit(maxChangeCount);
}

/** Returns the unsent changes of the rows with `ids`, by row id and in the order of writing. */
export async function readChangesByRow(
  db: Db,
  ids: readonly string[],
): Promise<Map<string, OutboxChange[]>> {
  const changes = await db
    .select()
    .from(outbox)
    .where(isOneOf(outbox.entityId, ids))
    .orderBy(outbox.sequence);
  return groupBy(changes, (change) => change.entityId);
}

/**
 * Moves the timestamps that lie after `nowMs` back by `clockErrorMs`, the amount by which the clock
 * turned out to be ahead, and at least to `nowMs`.
 */
export async function correctFutureTimestamps(
  db: Db,
  nowMs: number,
  clockErrorMs: number,
): Promise<void> {
  for (const table of [outbox, ...entityTypes.map((type) => getEntity(type).table)]) {
    await db
      .update(table)
      .set({ updatedAt: sql`min(${table.updatedAt} - ${clockErrorMs}, ${nowMs})` })
      .where(gt(table.updatedAt, nowMs));
  }
}
