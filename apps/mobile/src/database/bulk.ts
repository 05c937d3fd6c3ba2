import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';

/** Bounds the size of one statement's parameter and the time that encoding it blocks the UI. */
const ROWS_PER_STATEMENT = 2000;

type Row = Record<string, unknown>;

/** Like drizzle's `inArray`, but binds one parameter, so `values` can have any length. */
export function isOneOf(column: SQLiteColumn, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

function encodeValue(column: SQLiteColumn, value: unknown): unknown {
  const valueOrDefault = value === undefined ? column.default : value;
  return valueOrDefault == null ? null : column.mapToDriverValue(valueOrDefault);
}

/**
 * Inserts `rows`, replacing any row that has the same primary key. An omitted column takes its
 * default.
 *
 * The rows travel as one JSON parameter: on a phone, each statement and each bound value is a call
 * into native code.
 */
export async function upsertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const names = columns.map(([, column]) => `"${getColumnName(column)}"`);
  const assignments = names.map((name) => `${name} = excluded.${name}`);
  const values = columns.map((_, index) => `value ->> ${String(index)}`);

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const tuples = rows
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((row: Row) => columns.map(([key, column]) => encodeValue(column, row[key])));
    // SQLite needs a WHERE clause to tell ON CONFLICT from a join's ON.
    await db.run(
      sql`insert into ${table} (${sql.raw(names.join())})
          select ${sql.raw(values.join())} from json_each(${JSON.stringify(tuples)}) where true
          on conflict do update set ${sql.raw(assignments.join())}`,
    );
  }
}

function getColumnName(column: SQLiteColumn): string {
  return column.keyAsName ? toSnakeCase(column.name) : column.name;
}
