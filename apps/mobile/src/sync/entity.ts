import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

export type Fields = Record<string, unknown>;
export type SyncedRow = Fields & { id: string; updatedAt: number };
export type SyncedTable = SQLiteTable & Record<'id' | 'isDeleted' | 'updatedAt', SQLiteColumn>;

type Row<Table extends SyncedTable> = Table['$inferSelect'];
type ColumnKey<Table extends SyncedTable> = keyof Row<Table> & string;

interface EntityOptions<
  Table extends SyncedTable,
  ServerField extends ColumnKey<Table>,
  DerivedColumn extends ColumnKey<Table>,
> {
  table: Table;
  /** Fields that make sense only together: a change to one sends the whole group. */
  fieldGroups?: ColumnKey<Table>[][];
  /** Fields that hold the id of another synced row. */
  parentFields?: ColumnKey<Table>[];
  /** Fields that hold a photo id. Saving the row queues that photo's upload. */
  photoFields?: ColumnKey<Table>[];
  /** Fields that are pulled but never sent. */
  serverFields?: ServerField[];
  /** Local columns that are computed from the synced fields on every write and pull. */
  derivedColumns?: Record<DerivedColumn, (row: Row<Table>) => unknown>;
}

export interface Entity<Table extends SyncedTable = SyncedTable, ReadOnlyKey = string> {
  table: Table;
  columns: Record<string, SQLiteColumn>;
  /** The fields of a pulled record. */
  syncedFields: string[];
  /** The fields that the server accepts from a phone, `isDeleted` included. */
  writableFields: string[];
  readOnlyKeys: ReadOnlyKey[];
  fieldGroups: string[][];
  parentFields: string[];
  photoFields: string[];
  /** Builds a complete row. A field that is absent from `fields` takes its default, or null. */
  buildRow(id: string, updatedAt: number, fields: Fields): SyncedRow;
}

export function defineEntity<
  Table extends SyncedTable,
  ServerField extends ColumnKey<Table> = never,
  DerivedColumn extends ColumnKey<Table> = never,
>(
  options: EntityOptions<Table, ServerField, DerivedColumn>,
): Entity<Table, NoInfer<ServerField | DerivedColumn>> {
  const columns: Record<string, SQLiteColumn> = getTableColumns<SQLiteTable>(options.table);
  const serverFields: string[] = options.serverFields ?? [];
  const derivations = Object.entries<(row: Row<Table>) => unknown>(options.derivedColumns ?? {});
  const derivedKeys = derivations.map(([key]) => key);
  const syncedFields = Object.keys(columns).filter(
    (key) => !['id', 'updatedAt', ...derivedKeys].includes(key),
  );

  return {
    table: options.table,
    columns,
    syncedFields,
    writableFields: syncedFields.filter((field) => !serverFields.includes(field)),
    readOnlyKeys: [...serverFields, ...derivedKeys] as (ServerField | DerivedColumn)[],
    fieldGroups: options.fieldGroups ?? [],
    parentFields: options.parentFields ?? [],
    photoFields: options.photoFields ?? [],
    buildRow(id, updatedAt, fields) {
      const row: SyncedRow = { id, updatedAt };
      for (const field of syncedFields) {
        row[field] = fields[field] ?? columns[field]?.default ?? null;
      }
      for (const [key, derive] of derivations) {
        row[key] = derive(row);
      }
      return row;
    },
  };
}
