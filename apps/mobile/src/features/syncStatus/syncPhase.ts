import type { SyncStatus } from '../../sync';

export type SyncPhase = keyof typeof PHASE_APPEARANCES;

export function countProblems(status: SyncStatus): number {
  return status.rejectedCount + status.rejectedPhotoCount;
}

/** A failure stays the phase during its retries, so that the strip does not flicker. */
export function getSyncPhase(status: SyncStatus): SyncPhase {
  if (!status.isOnline) {
    return 'offline';
  }
  if (status.hasFailed) {
    return status.storageRefusal ?? 'failed';
  }
  if (status.isSyncing && status.pendingCount + status.pendingPhotoCount > 0) {
    return 'sending';
  }
  return status.isLoading || status.hasCompletedFirstSync ? 'synced' : 'restoring';
}

export const PHASE_APPEARANCES = {
  offline: { tone: 'warning', icon: 'cloud-off-outline' },
  failed: { tone: 'warning', icon: 'cloud-alert-outline' },
  storage_full: { tone: 'warning', icon: 'cloud-alert-outline' },
  photo_quota_exceeded: { tone: 'warning', icon: 'cloud-alert-outline' },
  sending: { tone: 'info', icon: 'cloud-upload-outline' },
  restoring: { tone: 'info', icon: 'cloud-download-outline' },
  synced: { tone: 'success', icon: 'cloud-check-outline' },
} as const;

export const PROBLEM_APPEARANCE = { tone: 'danger', icon: 'alert-circle-outline' } as const;
