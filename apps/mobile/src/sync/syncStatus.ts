import { countDistinct, eq, isNull } from 'drizzle-orm';
import { useSyncExternalStore } from 'react';

import { useIsOnline } from '../api';
import { type Db, outbox, photos, rejections, syncState } from '../database';
import { useAccount } from './AccountContext';
import type { StorageRefusal } from './engine';
import { useLocalQuery } from './localQueries';
import { readSyncState } from './syncState';

export interface SyncCounts {
  /** Rows with unsent changes, apart from those in `rejectedCount`. */
  pendingCount: number;
  /** Rows that the user has to correct or discard. */
  rejectedCount: number;
  pendingPhotoCount: number;
  rejectedPhotoCount: number;
  lastSyncedAt: Date | null;
}

export interface SyncStatus extends SyncCounts {
  isOnline: boolean;
  isSyncing: boolean;
  hasFailed: boolean;
  /** Why photos wait, when that is the only failure. */
  storageRefusal: StorageRefusal | null;
  hasCompletedFirstSync: boolean;
  /** The counts are still zero because they have not been read yet. */
  isLoading: boolean;
}

const EMPTY_COUNTS: SyncCounts = {
  pendingCount: 0,
  rejectedCount: 0,
  pendingPhotoCount: 0,
  rejectedPhotoCount: 0,
  lastSyncedAt: null,
};

export async function readSyncCounts(db: Db): Promise<SyncCounts> {
  const [[dirtyRows], rejectedCount, pendingPhotoCount, rejectedPhotoCount, { lastSyncedAt }] =
    await Promise.all([
      db.select({ count: countDistinct(outbox.entityId) }).from(outbox),
      db.$count(rejections, isNull(rejections.blockingParentId)),
      db.$count(photos, eq(photos.status, 'pending')),
      db.$count(photos, eq(photos.status, 'rejected')),
      readSyncState(db),
    ]);
  return {
    pendingCount: Math.max((dirtyRows?.count ?? 0) - rejectedCount, 0),
    rejectedCount,
    pendingPhotoCount,
    rejectedPhotoCount,
    lastSyncedAt: lastSyncedAt === null ? null : new Date(lastSyncedAt),
  };
}

/** The records and photos that exist only on this phone. */
export function countUnsentItems(counts: SyncCounts): number {
  const { pendingCount, rejectedCount, pendingPhotoCount, rejectedPhotoCount } = counts;
  return pendingCount + rejectedCount + pendingPhotoCount + rejectedPhotoCount;
}

export function useSyncStatus(): SyncStatus {
  const { engine } = useAccount();
  const activity = useSyncExternalStore(engine.subscribe, engine.getActivity);
  const isOnline = useIsOnline();
  const { data: counts = EMPTY_COUNTS, isPending } = useLocalQuery({
    queryKey: ['syncCounts'],
    tables: [outbox, rejections, photos, syncState],
    queryFn: readSyncCounts,
  });
  return {
    ...counts,
    isOnline,
    isSyncing: activity.isSyncing || activity.isUploadingPhotos,
    hasFailed: activity.hasSyncFailed || activity.hasUploadFailed,
    storageRefusal: activity.hasSyncFailed ? null : activity.storageRefusal,
    hasCompletedFirstSync: counts.lastSyncedAt !== null,
    isLoading: isPending,
  };
}
