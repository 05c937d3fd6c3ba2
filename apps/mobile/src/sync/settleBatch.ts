import { and, isNotNull, notInArray } from 'drizzle-orm';

import { type Db, isOneOf, outbox, type OutboxChange, rejections, upsertRows } from '../database';
import { getEntity } from './entityTypes';
import { areValuesEqual, mergeChanges, pickFields } from './fields';
import { readChangesByRow } from './outbox';

export interface ServerRejection {
  entityType: string;
  id: string;
  reason: string;
}

/** Removes the acknowledged changes of `batch` from the outbox and pauses the rejected rows. */
export async function settleBatch(
  db: Db,
  batch: readonly OutboxChange[],
  serverRejections: readonly ServerRejection[],
): Promise<void> {
  if (batch.length === 0) {
    return;
  }
  // The server names rows, not changes, so a rejected row keeps all its changes. Resending one
  // that was applied has no effect.
  const rejectionsById = new Map(serverRejections.map((rejection) => [rejection.id, rejection]));
  if (rejectionsById.size > 0) {
    await pauseRows(db, [...rejectionsById.values()]);
  }

  const acknowledgedSequences = batch
    .filter((change) => !rejectionsById.has(change.entityId))
    .map((change) => change.sequence);
  await db.delete(outbox).where(isOneOf(outbox.sequence, acknowledgedSequences));
  await resumeUnblockedRows(db);
}

/** Resumes the rows that waited for a parent which has since left the outbox. */
export async function resumeUnblockedRows(db: Db): Promise<void> {
  const unsentIds = db.select({ id: outbox.entityId }).from(outbox);
  await db
    .delete(rejections)
    .where(
      and(
        isNotNull(rejections.blockingParentId),
        notInArray(rejections.blockingParentId, unsentIds),
      ),
    );
}

async function pauseRows(db: Db, serverRejections: ServerRejection[]): Promise<void> {
  const ids = serverRejections.map(({ id }) => id);
  const changesByRow = await readChangesByRow(db, ids);
  const parentIds = [...changesByRow.values()].flatMap(getParentIds);
  const unsentParents = await readChangesByRow(db, parentIds);
  const blockingParentIds = await readBlockingParentIds(db);

  const rewrittenChanges: OutboxChange[] = [];
  const pausedRows: (typeof rejections.$inferInsert)[] = [];
  for (const { id, entityType, reason } of serverRejections) {
    const changes = changesByRow.get(id) ?? [];
    const rewrites = replaceSupersededValues(changes);
    rewrittenChanges.push(...rewrites);
    if (changes.length === 0 || rewrites.length > 0) {
      continue;
    }
    const candidateIds = reason === 'invalid_reference' ? getParentIds(changes) : [];
    const blockingParentId = candidateIds.find(
      (parentId) => unsentParents.has(parentId) && !isBlockedBy(parentId, id, blockingParentIds),
    );
    blockingParentIds.set(id, blockingParentId ?? null);
    pausedRows.push({ entityId: id, entityType, reason, blockingParentId });
  }
  await upsertRows(db, outbox, rewrittenChanges);
  await upsertRows(db, rejections, pausedRows);
}

/**
 * Returns those of one row's `changes` that differ once each holds the row's latest values, and the
 * first holds all of them. The rejected value may be one that the user has already corrected, so
 * such a row is sent again instead of being paused. The merge result is the same, because the
 * later changes keep their timestamps.
 */
function replaceSupersededValues(changes: OutboxChange[]): OutboxChange[] {
  const latestFields = mergeChanges(changes);
  return changes.flatMap((change, index) => {
    const fields =
      index === 0 ? latestFields : pickFields(latestFields, Object.keys(change.fields));
    return areValuesEqual(fields, change.fields) ? [] : [{ ...change, fields }];
  });
}

function getParentIds(changes: OutboxChange[]): string[] {
  return changes
    .flatMap(({ entityType, fields }) =>
      getEntity(entityType).parentFields.map((field) => fields[field]),
    )
    .filter((parentId) => typeof parentId === 'string');
}

async function readBlockingParentIds(db: Db): Promise<Map<string, string | null>> {
  const rows = await db
    .select({ id: rejections.entityId, parentId: rejections.blockingParentId })
    .from(rejections);
  return new Map(rows.map(({ id, parentId }) => [id, parentId]));
}

/** Detects a cycle, in which every row would wait for another and none would be shown. */
function isBlockedBy(
  rowId: string,
  ancestorId: string,
  blockingParentIds: Map<string, string | null>,
): boolean {
  let currentId: string | null | undefined = rowId;
  while (currentId && currentId !== ancestorId) {
    currentId = blockingParentIds.get(currentId);
  }
  return currentId === ancestorId;
}
