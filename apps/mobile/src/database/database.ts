import { Semaphore } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlDriver, SqlValue, Unsubscribe } from '../services/types';
import { type ChangeListener, ChangeNotifier } from './changeNotifier';
import { migrate } from './migrate';
import migrations from './migrations/statements.json';
import { runInTransaction } from './runInTransaction';

/** Matches the writing statements that drizzle builds and captures the table name. */
const WRITE_STATEMENT_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

/**
 * A statement takes five calls into native code, each of which waits for the JavaScript thread.
 * Reads overlap, so that the queries of one screen share that wait.
 */
const MAX_CONCURRENT_READ_COUNT = 16;
/** A write takes every permit of the semaphore, so it runs alone. */
const WRITE_WEIGHT = MAX_CONCURRENT_READ_COUNT;

/** drizzle's own `transaction` would not hold the semaphore, so it is hidden. */
export type Db = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

type RunQuery = SqlConnection['query'];

interface TransactionOptions {
  /** Listeners hear of the commit a few seconds later, together with those that follow it. */
  isNotificationDeferred?: boolean;
}

export interface Database {
  /** Each statement waits until no transaction is open. */
  db: Db;
  /** Runs `work` alone and atomically. `work` must use only the `db` that it is given. */
  transaction: <Result>(
    work: (db: Db) => Promise<Result>,
    options?: TransactionOptions,
  ) => Promise<Result>;
  /** Calls `listener` after each commit, with the names of the tables that were written. */
  subscribe: (listener: ChangeListener) => Unsubscribe;
  close: () => Promise<void>;
}

function createDb(runQuery: RunQuery): Db {
  return drizzle(
    async (sql, parameters: SqlValue[], method) => {
      const rows = await runQuery(sql, parameters);
      // For `get`, drizzle expects the row itself, or undefined, although its type says array.
      return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
    },
    // drizzle reads `casing` only from the third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

/** Opens `fileName` and migrates it. Throws `NewerDatabaseError` after an app downgrade. */
export async function openDatabase(driver: SqlDriver, fileName: string): Promise<Database> {
  const connection = await driver.openDatabase(fileName);
  try {
    await connection.execute('pragma journal_mode = wal');
    // 16 MB: with the default 2 MB, a bulk write keeps evicting the pages of the random-id indexes.
    await connection.execute('pragma cache_size = -16000');
    await migrate(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const semaphore = new Semaphore(MAX_CONCURRENT_READ_COUNT);
  const notifier = new ChangeNotifier();

  async function runExclusively<Result>(
    work: (runQuery: RunQuery) => Promise<Result>,
    { isNotificationDeferred = false }: TransactionOptions = {},
  ): Promise<Result> {
    const tableNames = new Set<string>();
    const result = await semaphore.runExclusive(
      () =>
        work((sql, parameters) => {
          const tableName = WRITE_STATEMENT_PATTERN.exec(sql)?.[1];
          if (tableName) {
            tableNames.add(tableName);
          }
          return connection.query(sql, parameters);
        }),
      WRITE_WEIGHT,
    );
    notifier.notify(tableNames, isNotificationDeferred);
    return result;
  }

  const runStatement: RunQuery = (sql, parameters) =>
    sql.startsWith('select ')
      ? semaphore.runExclusive(() => connection.query(sql, parameters))
      : runExclusively((runQuery) => runQuery(sql, parameters));

  return {
    db: createDb(runStatement),
    transaction: (work, options) =>
      runExclusively(
        (runQuery) => runInTransaction(connection, () => work(createDb(runQuery))),
        options,
      ),
    subscribe: notifier.subscribe,
    close: () =>
      semaphore.runExclusive(() => {
        notifier.cancelTimer();
        return connection.close();
      }, WRITE_WEIGHT),
  };
}
