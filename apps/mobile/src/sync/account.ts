import { type ApiConnection, ServerClock } from '../api';
import { openDatabase } from '../database';
import type { Services } from '../services/types';
import { SyncEngine } from './engine';
import { PhotoQueue } from './photoQueue';
import { RecordSync } from './recordSync';
import { createStore, type Store } from './store';
import { readSyncState } from './syncState';

export type AccountServices = Pick<
  Services,
  'clock' | 'crashReporter' | 'fileStorage' | 'sqlDriver'
>;

/** One account's local data and the machinery that syncs it. */
export interface Account {
  id: string;
  store: Store;
  engine: SyncEngine;
  photoQueue: PhotoQueue;
  clock: ServerClock;
  close(): Promise<void>;
}

function getDatabaseFileName(accountId: string): string {
  return `account-${accountId}.db`;
}

function getPhotoDirectory(accountId: string): string {
  return `photos/${accountId}`;
}

/** `connection` must carry the tokens of `accountId`, and never those of a later session. */
export async function openAccount(
  services: AccountServices,
  accountId: string,
  connection: ApiConnection,
): Promise<Account> {
  const database = await openDatabase(services.sqlDriver, getDatabaseFileName(accountId));
  const { clockOffsetMs } = await readSyncState(database.db);
  const clock = new ServerClock(services.clock, clockOffsetMs);
  const photoQueue = new PhotoQueue({
    db: database.db,
    connection,
    fileStorage: services.fileStorage,
    clock,
    directory: getPhotoDirectory(accountId),
  });
  const recordSync = new RecordSync(database, connection, clock);
  const engine = new SyncEngine(recordSync, photoQueue, services.crashReporter, services.clock);
  await photoQueue.deleteExpiredDrafts().catch((error: unknown) => {
    services.crashReporter.recordError(error);
  });

  return {
    id: accountId,
    store: createStore(database, clock, engine.requestSync),
    engine,
    photoQueue,
    clock,
    async close() {
      await engine.stop();
      await database.close();
    },
  };
}

/** Deletes the database and the photos of `accountId`, which must be closed. */
export async function deleteAccountData(
  services: AccountServices,
  accountId: string,
): Promise<void> {
  await services.sqlDriver.deleteDatabase(getDatabaseFileName(accountId));
  await services.fileStorage.deleteDirectory(getPhotoDirectory(accountId));
}
