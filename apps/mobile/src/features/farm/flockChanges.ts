import { and, desc, eq } from 'drizzle-orm';

import { type Db, type FlockChange, flockChanges } from '../../database';
import type { Undo, Writer } from '../../sync';

export type FlockChangeReason = FlockChange['reason'];

interface NewFlockChange extends Pick<FlockChange, 'animalId' | 'date' | 'reason'> {
  /** Positive; `reason` gives the sign. */
  headCount: number;
}

export function isFlockAddition(reason: FlockChangeReason): boolean {
  return reason === 'initial' || reason === 'born' || reason === 'bought';
}

/** Newest first. */
export function listFlockChanges(db: Db, animalId: string): Promise<FlockChange[]> {
  return db
    .select()
    .from(flockChanges)
    .where(and(eq(flockChanges.animalId, animalId), eq(flockChanges.isDeleted, false)))
    .orderBy(desc(flockChanges.date), desc(flockChanges.updatedAt));
}

export async function recordFlockChange(
  writer: Writer,
  { headCount, ...fields }: NewFlockChange,
): Promise<Undo> {
  const headCountChange = isFlockAddition(fields.reason) ? headCount : -headCount;
  const id = await writer.create('flockChange', { ...fields, headCountChange });
  return (undoWriter) => undoWriter.delete('flockChange', [id]);
}
