import { type Db, isOneOf, rejections, upsertRows } from '../database';
import type { Fields } from './entity';
import { getEntity, isEntityType } from './entityTypes';
import { groupBy, mergeChanges } from './fields';
import { readChangesByRow } from './outbox';

export interface PulledRecord {
  entityType: string;
  id: string;
  updatedAt: string;
  fields: Fields;
}

/** Stores the server's `records`, with this phone's unsent edits on top of them. */
export async function applyRecords(db: Db, records: readonly PulledRecord[]): Promise<void> {
  if (records.length === 0) {
    return;
  }
  const ids = records.map(({ id }) => id);
  const unsentChangesByRow = await readChangesByRow(db, ids);

  for (const [entityType, entityRecords] of groupBy(records, (record) => record.entityType)) {
    if (!isEntityType(entityType)) {
      continue;
    }
    const entity = getEntity(entityType);
    const rows = entityRecords.map((record) => {
      const unsentChanges = unsentChangesByRow.get(record.id) ?? [];
      const updatedAt = Math.max(
        Date.parse(record.updatedAt),
        unsentChanges.at(-1)?.updatedAt ?? 0,
      );
      const fields = { ...record.fields, ...mergeChanges(unsentChanges) };
      return entity.buildRow(record.id, updatedAt, fields);
    });
    await upsertRows(db, entity.table, rows);
  }

  await saveServerVersions(
    db,
    records.filter(({ id }) => unsentChangesByRow.has(id)),
  );
}

/** Keeps the server's version of each rejected row among `records`, for a later discard. */
async function saveServerVersions(db: Db, records: readonly PulledRecord[]): Promise<void> {
  const fieldsById = new Map(records.map((record) => [record.id, record.fields]));
  const rejectedRows = await db
    .select()
    .from(rejections)
    .where(isOneOf(rejections.entityId, [...fieldsById.keys()]));
  await upsertRows(
    db,
    rejections,
    rejectedRows.map((row) => ({ ...row, serverFields: fieldsById.get(row.entityId) })),
  );
}
