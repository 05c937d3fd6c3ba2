import { v4, v5 } from 'uuid';

export function createId(): string {
  return v4();
}

/** Returns a UUID that every phone derives alike from the UUID `sourceId` and `purpose`. */
export function deriveId(sourceId: string, purpose: string): string {
  return v5(purpose, sourceId);
}
