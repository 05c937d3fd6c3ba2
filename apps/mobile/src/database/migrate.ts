import type { SqlConnection } from '../services/types';
import { runInTransaction } from './runInTransaction';

export class NewerDatabaseError extends Error {
  constructor(databaseVersion: number, appVersion: number) {
    super(
      `The database has schema version ${String(databaseVersion)}, but this app supports versions up to ${String(appVersion)}.`,
    );
    this.name = 'NewerDatabaseError';
  }
}

/** Applies the missing `migrations`, all or none. SQLite's `user_version` counts the applied ones. */
export async function migrate(connection: SqlConnection, migrations: string[][]): Promise<void> {
  const [versionRow] = await connection.query('pragma user_version', []);
  const version = Number(versionRow?.[0]);
  if (version > migrations.length) {
    throw new NewerDatabaseError(version, migrations.length);
  }
  if (version === migrations.length) {
    return;
  }
  await runInTransaction(connection, async () => {
    await connection.execute(migrations.slice(version).flat().join('\n'));
    await connection.execute(`pragma user_version = ${String(migrations.length)}`);
  });
}
