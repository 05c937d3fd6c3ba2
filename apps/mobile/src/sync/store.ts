import type { Database, Db } from '../database';
import type { Clock } from '../services/types';
import { Writer } from './writer';

/** One account's local data, as features read and write it. */
export interface Store {
  /** For reads outside `write`. Inside `write`, awaiting it deadlocks: use `writer.db`. */
  db: Db;
  /** Runs `work` in one transaction, which rolls back when `work` throws. */
  write<Result>(work: (writer: Writer) => Promise<Result>): Promise<Result>;
  subscribe: Database['subscribe'];
}

export function createStore(database: Database, clock: Clock, onChangesQueued: () => void): Store {
  return {
    db: database.db,
    subscribe: database.subscribe,
    async write(work) {
      const { result, hasQueuedChanges } = await database.transaction(async (db) => {
        const writer = new Writer(db, clock.getTime());
        return { result: await work(writer), hasQueuedChanges: writer.hasQueuedChanges };
      });
      if (hasQueuedChanges) {
        onChangesQueued();
      }
      return result;
    },
  };
}
