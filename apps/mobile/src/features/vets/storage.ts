import type { BookingResponse, OwnVetProfile } from '@yaylov/api-client';
import { eq } from 'drizzle-orm';

import { type Db, upsertRows, vetStorage } from '../../database';
import type { Coordinates } from '../../services/types';

export interface DirectoryState {
  /** The server's `nextSince`. */
  since: string;
  /** Unix milliseconds. */
  refreshedAt: number;
  fullyRefreshedAt: number;
}

export interface StoredValues {
  directoryState: DirectoryState;
  lastPosition: Coordinates | null;
  farmAddress: string;
  openBookings: BookingResponse[];
  ownVetProfile: OwnVetProfile | null;
}

export type StorageKey = keyof StoredValues;

/** Resolves to undefined when `key` was never written. */
export async function readStoredValue<Key extends StorageKey>(
  db: Db,
  key: Key,
): Promise<StoredValues[Key] | undefined> {
  const [row] = await db.select().from(vetStorage).where(eq(vetStorage.key, key));
  return row && (JSON.parse(row.json) as StoredValues[Key]);
}

export async function writeStoredValue<Key extends StorageKey>(
  db: Db,
  key: Key,
  value: StoredValues[Key],
): Promise<void> {
  await upsertRows(db, vetStorage, [{ key, json: JSON.stringify(value) }]);
}
