import type { SecureStorage } from '../services/types';

const STORAGE_KEY = 'localAccountIds';
/** The most that `POST /account/erasure-check` accepts. */
const MAX_ACCOUNT_COUNT = 50;

/** Returns the ids of the accounts that have a database on this phone. */
export async function listLocalAccountIds(storage: SecureStorage): Promise<string[]> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as string[];
}

export async function addLocalAccountId(storage: SecureStorage, accountId: string): Promise<void> {
  const ids = await listLocalAccountIds(storage);
  if (!ids.includes(accountId)) {
    const latestIds = [...ids, accountId].slice(-MAX_ACCOUNT_COUNT);
    await storage.setItem(STORAGE_KEY, JSON.stringify(latestIds));
  }
}

export async function removeLocalAccountId(
  storage: SecureStorage,
  accountId: string,
): Promise<void> {
  const ids = await listLocalAccountIds(storage);
  await storage.setItem(STORAGE_KEY, JSON.stringify(ids.filter((id) => id !== accountId)));
}
