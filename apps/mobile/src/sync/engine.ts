import { Emitter } from '@yaylov/common/events';
import { CanceledError, isAxiosError } from 'axios';

import { type ErrorReason, getErrorReason } from '../api';
import type { Clock, CrashReporter, NetworkStatus, Unsubscribe } from '../services/types';
import type { PhotoQueue } from './photoQueue';
import type { RecordSync } from './recordSync';
import { RetryingTask } from './retryingTask';

const SYNC_INTERVAL_MS = 60_000;
/** The server refuses a photo only after receiving it, so each attempt costs the user data. */
const STORAGE_RETRY_INTERVAL_MS = 60 * 60 * 1000;
const STORAGE_REFUSALS = ['storage_full', 'photo_quota_exceeded'] satisfies ErrorReason[];

export type StorageRefusal = (typeof STORAGE_REFUSALS)[number];

export interface SyncActivity {
  isSyncing: boolean;
  isUploadingPhotos: boolean;
  /** The latest record sync, or the latest photo upload, ended with an error. */
  hasSyncFailed: boolean;
  hasUploadFailed: boolean;
  /** Set when the latest photo upload failed because the server has no room for it. */
  storageRefusal: StorageRefusal | null;
}

/** Decides when records and photos are synced. Until `start` is called, only `syncNow` does. */
export class SyncEngine {
  private activity: SyncActivity = {
    isSyncing: false,
    isUploadingPhotos: false,
    hasSyncFailed: false,
    hasUploadFailed: false,
    storageRefusal: null,
  };
  private readonly changes = new Emitter();
  private readonly abortController = new AbortController();
  private readonly recordTask: RetryingTask;
  private readonly photoTask: RetryingTask;
  private isOnline = false;
  private lastUploadAtMs = 0;
  private stopTriggers: Unsubscribe | undefined;

  constructor(
    recordSync: RecordSync,
    photoQueue: PhotoQueue,
    private readonly crashReporter: CrashReporter,
    private readonly clock: Clock,
  ) {
    const { signal } = this.abortController;
    this.recordTask = this.createTask('isSyncing', 'hasSyncFailed', () => recordSync.run(signal));
    this.photoTask = this.createTask('isUploadingPhotos', 'hasUploadFailed', () =>
      this.uploadPhotos(photoQueue, signal),
    );
  }

  /** Syncs whenever `network` comes online, and periodically while it is. */
  start(network: NetworkStatus): void {
    const interval = setInterval(this.requestSync, SYNC_INTERVAL_MS);
    const unsubscribe = network.subscribe((isOnline) => {
      this.isOnline = isOnline;
      this.requestSync();
    });
    this.stopTriggers = () => {
      clearInterval(interval);
      unsubscribe();
    };
  }

  /** Aborts the requests in flight and resolves once the engine no longer uses the database. */
  async stop(): Promise<void> {
    this.stopTriggers?.();
    this.isOnline = false;
    this.abortController.abort();
    await Promise.all([this.recordTask.stop(), this.photoTask.stop()]);
  }

  /** Pushes, pulls and uploads photos. Throws when the server cannot be reached or fails. */
  readonly syncNow = async (): Promise<void> => {
    await this.recordTask.run();
    await this.photoTask.run();
  };

  /** Starts a sync in the background when online. Its outcome shows in `getActivity`. */
  readonly requestSync = (): void => {
    if (this.isOnline) {
      this.syncInBackground().catch((error: unknown) => {
        if (!isAxiosError(error)) {
          this.crashReporter.recordError(error);
        }
      });
    }
  };

  readonly getActivity = (): SyncActivity => this.activity;

  readonly subscribe = this.changes.subscribe;

  private async syncInBackground(): Promise<void> {
    await this.recordTask.run();
    const elapsedMs = Math.abs(this.clock.getTime() - this.lastUploadAtMs);
    if (this.activity.storageRefusal === null || elapsedMs >= STORAGE_RETRY_INTERVAL_MS) {
      await this.photoTask.run();
    }
  }

  private async uploadPhotos(photoQueue: PhotoQueue, signal: AbortSignal): Promise<void> {
    this.lastUploadAtMs = this.clock.getTime();
    try {
      await photoQueue.uploadPending(signal);
      this.updateActivity({ storageRefusal: null });
    } catch (error) {
      const storageRefusal = STORAGE_REFUSALS.find((reason) => reason === getErrorReason(error));
      this.updateActivity({ storageRefusal: storageRefusal ?? null });
      throw error;
    }
  }

  private createTask(
    runningFlag: keyof SyncActivity,
    failedFlag: keyof SyncActivity,
    work: () => Promise<void>,
  ): RetryingTask {
    return new RetryingTask(async () => {
      if (this.abortController.signal.aborted) {
        throw new CanceledError('The sync engine is stopped.');
      }
      this.updateActivity({ [runningFlag]: true });
      try {
        await work();
        this.updateActivity({ [runningFlag]: false, [failedFlag]: false });
      } catch (error) {
        this.updateActivity({ [runningFlag]: false, [failedFlag]: true });
        throw error;
      }
    }, this.requestSync);
  }

  private updateActivity(patch: Partial<SyncActivity>): void {
    this.activity = { ...this.activity, ...patch };
    this.changes.emit();
  }
}
