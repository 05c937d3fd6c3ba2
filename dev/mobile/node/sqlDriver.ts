import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import type { SqlDriver, SqlValue } from '@yaylov/mobile/src/services/types';

/** Real SQLite files in `directory`, through node:sqlite. */
export function createSqlDriver(directory: string): SqlDriver {
  return {
    async openDatabase(fileName) {
      const database = new DatabaseSync(join(directory, fileName), { returnArrays: true });
      return {
        execute: async (sql) => database.exec(sql),
        query: async (sql, parameters) =>
          database.prepare(sql).all(...parameters) as unknown as SqlValue[][],
        close: async () => database.close(),
      };
    },

    async deleteDatabase(fileName) {
      for (const suffix of ['', '-wal', '-shm']) {
        rmSync(join(directory, fileName + suffix), { force: true });
      }
    },
  };
}
