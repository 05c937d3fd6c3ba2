import type { SqlConnection } from '../services/types';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('begin immediate');
  try {
    const result = await work();
    await connection.execute('commit');
    return result;
  } catch (error) {
    // After some errors (a full disk) SQLite has already rolled back, and ROLLBACK itself fails.
    await connection.execute('rollback').catch(() => undefined);
    throw error;
  }
}
