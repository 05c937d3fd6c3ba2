import { type Db, isOneOf } from '../database';
import type { Entity, SyncedRow } from './entity';
import { registry } from './registry';

type Registry = typeof registry;
type ManagedKey<Type extends EntityType> =
  'id' | 'isDeleted' | 'updatedAt' | Registry[Type]['readOnlyKeys'][number];

export type EntityType = keyof Registry;

/** The fields of `Type` that the app writes. */
export type RowFields<Type extends EntityType> = Omit<
  Registry[Type]['table']['$inferInsert'],
  ManagedKey<Type>
>;

export type NewRow<Type extends EntityType> = RowFields<Type> & { id?: string };

export const entityTypes = Object.keys(registry) as EntityType[];

export function isEntityType(name: string): name is EntityType {
  return name in registry;
}

export function getEntity(entityType: string): Entity {
  if (!isEntityType(entityType)) {
    throw new Error(`entityType "${entityType}" is not in the sync registry.`);
  }
  return registry[entityType];
}

/** Returns the rows of `entity` that have one of `ids`, tombstones included, by id. */
export async function readRows(
  db: Db,
  entity: Entity,
  ids: readonly string[],
): Promise<Map<string, SyncedRow>> {
  const rows = await db.select().from(entity.table).where(isOneOf(entity.table.id, ids));
  return new Map((rows as SyncedRow[]).map((row) => [row.id, row]));
}

export async function readRow(
  db: Db,
  entityType: string,
  id: string,
): Promise<SyncedRow | undefined> {
  return (await readRows(db, getEntity(entityType), [id])).get(id);
}
