import { and, eq } from 'drizzle-orm';

import { type Db, isOneOf, outbox, photos, rejections, upsertRows } from '../database';
import type { Fields, SyncedRow } from './entity';
import { type EntityType, getEntity, type NewRow, readRows, type RowFields } from './entityTypes';
import { getChangedFields, getCreationFields, pickFields } from './fields';
import { createId } from './ids';

/** Dates a derived row before any real edit, while the later of two derivations still wins. */
const DERIVED_ROW_AGE_MS = 50 * 365 * 24 * 60 * 60 * 1000;

interface RowChange {
  row: SyncedRow;
  fields: Fields;
}

export interface RowEdit<Type extends EntityType> {
  id: string;
  fields: Partial<RowFields<Type>>;
}

/** Reverts an earlier write. */
export type Undo = (writer: Writer) => Promise<void>;

/** Writes synced rows together with their outbox changes, inside one transaction. */
export class Writer {
  hasQueuedChanges = false;

  constructor(
    /** The transaction's handle, for reads and for tables that are not synced. */
    readonly db: Db,
    readonly nowMs: number,
  ) {}

  /** Creates a row and returns its id. */
  async create<Type extends EntityType>(entityType: Type, newRow: NewRow<Type>): Promise<string> {
    const id = newRow.id ?? createId();
    await this.createMany(entityType, [{ ...newRow, id }]);
    return id;
  }

  /** Creates rows and returns their ids, in order. Throws when a given id already exists. */
  async createMany<Type extends EntityType>(
    entityType: Type,
    newRows: readonly NewRow<Type>[],
  ): Promise<string[]> {
    const entity = getEntity(entityType);
    const givenIds = newRows.flatMap((newRow) => newRow.id ?? []);
    const [existingId] = (await readRows(this.db, entity, givenIds)).keys();
    if (existingId !== undefined) {
      throw new Error(`Cannot create ${entityType} with id ${existingId}: the row exists.`);
    }

    const changes = newRows.map((newRow) => {
      const row = entity.buildRow(newRow.id ?? createId(), this.nowMs, newRow);
      return { row, fields: getCreationFields(entity, row) };
    });
    await this.saveChanges(entityType, changes, { isCreation: true });
    return changes.map(({ row }) => row.id);
  }

  /**
   * Creates the rows whose ids (from `deriveId`) this phone does not hold, and returns those ids.
   * When another phone creates the same row, edits and deletions made there are kept.
   */
  async createIfAbsent<Type extends EntityType>(
    entityType: Type,
    newRows: readonly (NewRow<Type> & { id: string })[],
  ): Promise<string[]> {
    const entity = getEntity(entityType);
    const ids = newRows.map(({ id }) => id);
    const existingRows = await readRows(this.db, entity, ids);
    const fieldNames = entity.writableFields.filter((field) => field !== 'isDeleted');

    const changes = newRows
      .filter(({ id }) => !existingRows.has(id))
      .map((newRow) => {
        const row = entity.buildRow(newRow.id, this.nowMs - DERIVED_ROW_AGE_MS, newRow);
        return { row, fields: pickFields(row, fieldNames) };
      });
    await this.saveChanges(entityType, changes, { isCreation: true });
    return changes.map(({ row }) => row.id);
  }

  /** Saves the `fields` that differ from the stored row. Throws when the row does not exist. */
  update<Type extends EntityType>(
    entityType: Type,
    id: string,
    fields: Partial<RowFields<Type>>,
  ): Promise<void> {
    return this.applyEdits(entityType, [{ id, fields }]);
  }

  updateMany<Type extends EntityType>(
    entityType: Type,
    edits: readonly RowEdit<Type>[],
  ): Promise<void> {
    return this.applyEdits(entityType, edits);
  }

  /** Marks rows as deleted. They keep their fields, so `restore` undoes it. */
  delete(entityType: EntityType, ids: readonly string[]): Promise<void> {
    const edits = ids.map((id) => ({ id, fields: { isDeleted: true } }));
    return this.applyEdits(entityType, edits);
  }

  /** Also queued for a row that is not deleted here, so it beats an earlier deletion elsewhere. */
  restore(entityType: EntityType, ids: readonly string[]): Promise<void> {
    const edits = ids.map((id) => ({ id, fields: { isDeleted: false } }));
    return this.applyEdits(entityType, edits, { queuesUnchangedFields: true });
  }

  private async applyEdits(
    entityType: EntityType,
    edits: readonly { id: string; fields: Fields }[],
    { queuesUnchangedFields = false } = {},
  ): Promise<void> {
    const entity = getEntity(entityType);
    const ids = edits.map(({ id }) => id);
    const rows = await readRows(this.db, entity, ids);

    const changes: RowChange[] = [];
    for (const edit of edits) {
      const storedRow = rows.get(edit.id);
      if (!storedRow) {
        throw new Error(`Cannot update ${entityType} with id ${edit.id}: the row does not exist.`);
      }
      const fields = queuesUnchangedFields
        ? edit.fields
        : getChangedFields(entity, storedRow, edit.fields);
      if (Object.keys(fields).length > 0) {
        // An edit must beat the values that the user saw, even when this phone's clock is behind.
        const updatedAt = Math.max(this.nowMs, storedRow.updatedAt + 1);
        const row = entity.buildRow(edit.id, updatedAt, { ...storedRow, ...fields });
        rows.set(edit.id, row);
        changes.push({ row, fields });
      }
    }
    await this.saveChanges(entityType, changes, { isCreation: false });

    // An edit may correct a rejected row, so its paused changes are sent again.
    const changedIds = changes.map(({ row }) => row.id);
    await this.db.delete(rejections).where(isOneOf(rejections.entityId, changedIds));
  }

  private async saveChanges(
    entityType: EntityType,
    changes: RowChange[],
    { isCreation }: { isCreation: boolean },
  ): Promise<void> {
    const entity = getEntity(entityType);
    const rows = changes.map(({ row }) => row);
    const outboxChanges = changes.map(({ row, fields }) => ({
      entityType,
      entityId: row.id,
      updatedAt: row.updatedAt,
      fields,
      isCreation,
    }));
    await upsertRows(this.db, entity.table, rows);
    await upsertRows(this.db, outbox, outboxChanges);
    this.hasQueuedChanges ||= changes.length > 0;

    const photoIds = changes
      .flatMap(({ fields }) => entity.photoFields.map((field) => fields[field]))
      .filter((photoId) => typeof photoId === 'string');
    if (photoIds.length > 0) {
      await this.db
        .update(photos)
        .set({ status: 'pending' })
        .where(and(isOneOf(photos.id, photoIds), eq(photos.status, 'draft')));
    }
  }
}
