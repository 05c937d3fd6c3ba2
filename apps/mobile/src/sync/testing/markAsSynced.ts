import { readSyncState, saveSyncState } from '../syncState';
import type { Writer } from '../writer';

/** Makes the phone one that has completed a sync, so an empty table means an empty farm. */
export async function markAsSynced({ db, nowMs }: Writer): Promise<void> {
  await saveSyncState(db, { ...(await readSyncState(db)), lastSyncedAt: nowMs });
}
