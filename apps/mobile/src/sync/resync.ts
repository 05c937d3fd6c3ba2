import { eq, sql } from 'drizzle-orm';

import { type Db, outbox, photos, referenceState, rejections, upsertRows } from '../database';
import type { SyncedRow } from './entity';
import { entityTypes, getEntity } from './entityTypes';
import { pickFields } from './fields';

const ROWS_PER_PAGE = 5000;

/**
 * Queues every row and photo again, after the server was restored from a backup. The rows already
 * hold the unsent edits, so they replace the outbox. The next reference refresh is a full one.
 */
export async function requeueEverything(db: Db): Promise<void> {
  await db.delete(outbox);
  await db.delete(rejections);
  await db.delete(referenceState);
  await db.update(photos).set({ status: 'pending' }).where(eq(photos.status, 'uploaded'));

  for (const entityType of entityTypes) {
    const { table, writableFields } = getEntity(entityType);
    const rowCount = await db.$count(table);
    for (let offset = 0; offset < rowCount; offset += ROWS_PER_PAGE) {
      const rows = await db
        .select()
        .from(table)
        .orderBy(sql`rowid`)
        .limit(ROWS_PER_PAGE)
        .offset(offset);
      const changes = (rows as SyncedRow[]).map((row) => ({
        entityType,
        entityId: row.id,
        updatedAt: row.updatedAt,
        fields: pickFields(row, writableFields),
        isCreation: true,
      }));
      await upsertRows(db, outbox, changes);
    }
  }
}
