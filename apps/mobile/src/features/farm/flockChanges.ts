import { and, desc, eq } from 'drizzle-orm';

import { type Db, type FlockChange, flockChanges } from '../../database';
import type { Undo, Writer } from '../../sync';
import type { CalendarDate } from '../../text';
import type { Animal } from './types';

type FlockChangeReason = FlockChange['reason'];

interface NewFlockChange extends Pick<FlockChange, 'animalId' | 'date' | 'reason'> {
  /** Positive; `reason` gives the sign. */
  headCount: number;
}

function isFlockAddition(reason: FlockChangeReason): boolean {
  return reason === 'initial' || reason === 'born' || reason === 'bought';
}

function toRowFields({ headCount, ...fields }: NewFlockChange) {
  return { ...fields, headCountChange: isFlockAddition(fields.reason) ? headCount : -headCount };
}

/** Newest first. */
export function listFlockChanges(db: Db, animalId: string): Promise<FlockChange[]> {
  return db
    .select()
    .from(flockChanges)
    .where(and(eq(flockChanges.animalId, animalId), eq(flockChanges.isDeleted, false)))
    .orderBy(desc(flockChanges.date), desc(flockChanges.updatedAt));
}

export async function recordFlockChange(writer: Writer, change: NewFlockChange): Promise<Undo> {
  const id = await writer.create('flockChange', toRowFields(change));
  return (undoWriter) => undoWriter.delete('flockChange', [id]);
}

export async function updateFlockChange(
  writer: Writer,
  { id, date, reason, headCountChange }: FlockChange,
  correction: NewFlockChange,
): Promise<Undo> {
  await writer.update('flockChange', id, toRowFields(correction));
  return (undoWriter) => undoWriter.update('flockChange', id, { date, reason, headCountChange });
}

interface NewFlock extends Pick<Animal, 'name' | 'species' | 'weightKg'> {
  headCount: number;
  countedOn: CalendarDate;
}

/** Registers an untagged flock and returns its id. `weightKg` is the average of one head. */
export async function createFlock(
  writer: Writer,
  { headCount, countedOn, ...fields }: NewFlock,
  today: CalendarDate,
): Promise<string> {
  const animalId = await writer.create('animal', {
    ...fields,
    isFlock: true,
    sex: 'unknown',
    weighedOn: fields.weightKg === null ? null : today,
    registeredOn: today,
  });
  await recordFlockChange(writer, { animalId, date: countedOn, reason: 'initial', headCount });
  return animalId;
}
