import { uploadPhoto } from '@yaylov/api-client';
import { and, eq, lt } from 'drizzle-orm';

import { type ApiConnection, getErrorStatus } from '../api';
import { type Db, photos } from '../database';
import type { Clock, FileStorage } from '../services/types';
import { createId } from './ids';

/** A 300 KB photo takes about a minute at 50 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;
const DRAFT_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
/** The server refuses the file itself, so repeating the upload cannot succeed. */
const REFUSAL_STATUSES = [404, 413, 415, 422];

type PhotoStatus = (typeof photos.$inferSelect)['status'];

interface PhotoQueueOptions {
  db: Db;
  connection: ApiConnection;
  fileStorage: FileStorage;
  clock: Clock;
  directory: string;
}

/** Keeps picked photos as files and uploads them, independently of the rows that name them. */
export class PhotoQueue {
  /** Goes last in the next run, so that one failing file does not hold up the others. */
  private lastFailedId = '';

  constructor(private readonly options: PhotoQueueOptions) {}

  /** Stores the picker's temporary file as a draft and returns the new photo's id. */
  async addDraft(sourceUri: string): Promise<string> {
    const { db, fileStorage, clock } = this.options;
    const id = createId();
    await fileStorage.saveFile(sourceUri, this.getPath(id));
    await db.insert(photos).values({ id, status: 'draft', createdAt: clock.getTime() });
    return id;
  }

  /** Resolves to null for a photo that was picked on another phone. */
  getLocalUri(id: string): Promise<string | null> {
    return this.options.fileStorage.getFileUri(this.getPath(id));
  }

  /** Uploads the photo now, unless the server already has it. Throws when the upload fails. */
  async upload(id: string, signal?: AbortSignal): Promise<void> {
    const { db, connection, fileStorage } = this.options;
    const [photo] = await db.select().from(photos).where(eq(photos.id, id));
    if (!photo || photo.status === 'uploaded') {
      return;
    }
    const formData = new FormData();
    await fileStorage.appendImage(formData, 'file', this.getPath(id));
    await uploadPhoto({
      ...connection,
      path: { id },
      // The generated type expects a Blob, but React Native sends a file by its URI.
      body: formData as never,
      bodySerializer: null,
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
      throwOnError: true,
    });
    await this.setStatus(id, 'uploaded');
  }

  /** Uploads the pending photos, oldest first. Throws when one of them should be tried again. */
  async uploadPending(signal: AbortSignal): Promise<void> {
    const pendingPhotos = await this.options.db
      .select()
      .from(photos)
      .where(eq(photos.status, 'pending'))
      .orderBy(eq(photos.id, this.lastFailedId), photos.createdAt);

    for (const { id } of pendingPhotos) {
      const isDeliverable =
        (await this.getLocalUri(id)) !== null && (await this.tryUpload(id, signal));
      if (!isDeliverable) {
        await this.setStatus(id, 'rejected');
      }
    }
  }

  /** Deletes the photos of forms that were abandoned. */
  async deleteExpiredDrafts(): Promise<void> {
    const { db, fileStorage, clock } = this.options;
    const expiredDrafts = await db
      .delete(photos)
      .where(
        and(eq(photos.status, 'draft'), lt(photos.createdAt, clock.getTime() - DRAFT_LIFETIME_MS)),
      )
      .returning({ id: photos.id });
    for (const { id } of expiredDrafts) {
      await fileStorage.deleteFile(this.getPath(id));
    }
  }

  /** Uploads the photo and returns false when the server refuses the file. */
  private async tryUpload(id: string, signal: AbortSignal): Promise<boolean> {
    try {
      await this.upload(id, signal);
      return true;
    } catch (error) {
      if (REFUSAL_STATUSES.includes(getErrorStatus(error) ?? 0)) {
        return false;
      }
      this.lastFailedId = id;
      throw error;
    }
  }

  private async setStatus(id: string, status: PhotoStatus): Promise<void> {
    await this.options.db.update(photos).set({ status }).where(eq(photos.id, id));
  }

  private getPath(id: string): string {
    return `${this.options.directory}/${id}.jpg`;
  }
}
