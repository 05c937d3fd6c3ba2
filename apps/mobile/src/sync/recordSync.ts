import { syncRecords, type SyncRequest, type SyncResponse } from '@yaylov/api-client';
import { gzipSync, strToU8 } from 'fflate';

import { type ApiConnection, getErrorReason, getErrorStatus, type ServerClock } from '../api';
import type { Database, Db, OutboxChange, SyncState } from '../database';
import { applyRecords } from './applyRecords';
import { growBatchSize, MAX_BATCH_SIZE } from './batchSize';
import { correctFutureTimestamps, readBatch } from './outbox';
import { resumeFreedTags } from './resolveRejections';
import { requeueEverything } from './resync';
import { settleBatch } from './settleBatch';
import { readSyncState, saveSyncState } from './syncState';

const CLOCK_TOLERANCE_MS = 60 * 1000;
const CLOCK_CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Pushes the outbox and pulls the server's records through `POST /sync`. */
export class RecordSync {
  private batchSize = MAX_BATCH_SIZE;

  constructor(
    private readonly database: Database,
    private readonly connection: ApiConnection,
    private readonly clock: ServerClock,
  ) {}

  /** Resolves when every sendable change is settled and every record is pulled. */
  async run(signal: AbortSignal): Promise<void> {
    if (await this.isClockUnverified()) {
      await this.exchange([], signal);
    }
    await this.exchangeUntilDone(signal);
    if ((await this.database.transaction(resumeFreedTags)) > 0) {
      await this.exchangeUntilDone(signal);
    }
  }

  /** The device clock may have jumped. Unsent timestamps can be corrected only before the push. */
  private async isClockUnverified(): Promise<boolean> {
    const { lastSyncedAt } = await readSyncState(this.database.db);
    const elapsedMs = this.clock.getTime() - (lastSyncedAt ?? 0);
    const firstChanges = await readBatch(this.database.db, 1);
    return firstChanges.length > 0 && elapsedMs > CLOCK_CHECK_INTERVAL_MS;
  }

  private async exchangeUntilDone(signal: AbortSignal): Promise<void> {
    let batch = await readBatch(this.database.db, this.batchSize);
    let hasMore: boolean;
    do {
      hasMore = await this.exchange(batch, signal);
      batch = await readBatch(this.database.db, this.batchSize);
    } while (hasMore || batch.length > 0);
  }

  /** Sends `batch`, stores the response atomically and returns whether records remain to pull. */
  private async exchange(batch: OutboxChange[], signal: AbortSignal): Promise<boolean> {
    const state = await readSyncState(this.database.db);
    const sentAtMs = this.clock.deviceClock.getTime();
    const response = await this.send(state, batch, signal);
    this.clock.observe(response.serverTime, sentAtMs);

    const nowMs = this.clock.getTime();
    const clockErrorMs = Math.max(state.clockOffsetMs - this.clock.offsetMs, 0);
    const hasFutureTimestamps =
      clockErrorMs > CLOCK_TOLERANCE_MS ||
      batch.some((change) => change.updatedAt > nowMs + CLOCK_TOLERANCE_MS);
    const hasMore = response.hasMore || response.isResyncRequired;

    const storeResponse = async (db: Db): Promise<void> => {
      if (hasFutureTimestamps) {
        await correctFutureTimestamps(db, nowMs, clockErrorMs);
      }
      if (response.isResyncRequired) {
        await requeueEverything(db);
      } else {
        await settleBatch(db, batch, response.rejections);
        await applyRecords(db, response.records);
      }
      await saveSyncState(db, {
        ...state,
        cursor: response.isResyncRequired ? 0 : response.cursor,
        epoch: response.epoch,
        clockOffsetMs: this.clock.offsetMs,
        lastSyncedAt: hasMore ? state.lastSyncedAt : nowMs,
      });
    };
    // Otherwise every page of a long pull would run each farm-wide query again.
    const isMiddlePage = response.hasMore && state.cursor > 0;
    await this.database.transaction(storeResponse, { isNotificationDeferred: isMiddlePage });
    return hasMore;
  }

  private async send(
    { cursor, epoch }: SyncState,
    batch: OutboxChange[],
    signal: AbortSignal,
  ): Promise<SyncResponse> {
    const changes = batch.map((change) => ({
      entityType: change.entityType,
      id: change.entityId,
      updatedAt: new Date(change.updatedAt).toISOString(),
      fields: change.fields,
    })) as SyncRequest['changes'];

    const startedAtMs = this.clock.deviceClock.getTime();
    try {
      const { data } = await syncRecords({
        ...this.connection,
        body: { cursor, epoch, changes, limit: this.batchSize },
        bodySerializer: (body) => gzipSync(strToU8(JSON.stringify(body))),
        // Android drops this header from a binary body, so the server also detects gzip by content.
        headers: { 'Content-Encoding': 'gzip' },
        // The engine retries, with a smaller batch.
        'axios-retry': { retries: 0 },
        signal,
        throwOnError: true,
      });
      const durationMs = this.clock.deviceClock.getTime() - startedAtMs;
      this.batchSize = growBatchSize(this.batchSize, durationMs);
      return data;
    } catch (error) {
      if (getErrorReason(error) === 'timeout' || getErrorStatus(error) === 413) {
        this.batchSize = Math.ceil(this.batchSize / 2);
      }
      throw error;
    }
  }
}
