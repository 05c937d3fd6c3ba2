import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlDriver, SqlValue } from '../types';

async function openDatabase(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    execute: (sql) => database.execAsync(sql),
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

async function deleteDatabase(fileName: string): Promise<void> {
  // expo-sqlite refuses to delete a missing database, and opening creates it.
  await (await openDatabase(fileName)).close();
  await deleteDatabaseAsync(fileName);
}

export const sqlDriver: SqlDriver = { openDatabase, deleteDatabase };
