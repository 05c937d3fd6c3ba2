import { and, eq, max } from 'drizzle-orm';

import { animals, type Db, isOneOf, weighings } from '../../database';
import type { Undo, Writer } from '../../sync';
import type { CalendarDate } from '../../text';

export interface NewWeight {
  animalId: string;
  weightKg: number;
  weighedOn: CalendarDate;
  isEstimated?: boolean;
}

export interface DatedWeight extends Required<NewWeight> {
  /** Null for the weight at registration, which is on the animal's own row. */
  weighingId: string | null;
}

async function listRegistrationWeights(
  db: Db,
  animalIds?: readonly string[],
): Promise<DatedWeight[]> {
  const rows = await db
    .select({
      animalId: animals.id,
      weightKg: animals.weightKg,
      weighedOn: animals.weighedOn,
      isEstimated: animals.isWeightEstimated,
    })
    .from(animals)
    .where(and(eq(animals.isDeleted, false), animalIds && isOneOf(animals.id, animalIds)));
  return rows.flatMap(({ weightKg, weighedOn, ...row }) =>
    weightKg === null || weighedOn === null
      ? []
      : { ...row, weightKg, weighedOn, weighingId: null },
  );
}

/** Returns every weight of `animalIds`, or of the whole farm. An animal's last is its current one. */
export async function listWeights(db: Db, animalIds?: readonly string[]): Promise<DatedWeight[]> {
  const laterWeights = await db
    .select({
      weighingId: weighings.id,
      animalId: weighings.animalId,
      weightKg: weighings.weightKg,
      weighedOn: weighings.weighedOn,
      isEstimated: weighings.isEstimated,
    })
    .from(weighings)
    .where(and(eq(weighings.isDeleted, false), animalIds && isOneOf(weighings.animalId, animalIds)))
    .orderBy(weighings.recordedAtMs, weighings.id);
  // The sort is stable, so the weights of one day keep the order in which they were entered.
  return [...(await listRegistrationWeights(db, animalIds)), ...laterWeights].sort(
    (first, second) =>
      Number(first.weighedOn > second.weighedOn) - Number(first.weighedOn < second.weighedOn),
  );
}

/** Adds weights to the history. One that is older than the current weight does not replace it. */
export async function recordWeights(writer: Writer, weights: readonly NewWeight[]): Promise<Undo> {
  const animalIds = weights.map(({ animalId }) => animalId);
  const [latest] = await writer.db
    .select({ recordedAtMs: max(weighings.recordedAtMs) })
    .from(weighings)
    .where(isOneOf(weighings.animalId, animalIds));
  // A correction must follow the weighings that the user saw, even when this clock is behind.
  const recordedAtMs = Math.max(writer.nowMs, (latest?.recordedAtMs ?? 0) + 1);
  const ids = await writer.createMany(
    'weighing',
    weights.map((weight) => ({ ...weight, recordedAtMs })),
  );
  return (undoWriter) => undoWriter.delete('weighing', ids);
}

/** Corrects an entry in place, so it keeps its order among the entries of a day. */
export async function updateWeight(
  writer: Writer,
  weight: DatedWeight,
  { weightKg, weighedOn }: Pick<NewWeight, 'weightKg' | 'weighedOn'>,
): Promise<Undo> {
  const entityType = weight.weighingId === null ? 'animal' : 'weighing';
  const id = weight.weighingId ?? weight.animalId;
  await writer.update(entityType, id, { weightKg, weighedOn });
  return (undoWriter) =>
    undoWriter.update(entityType, id, { weightKg: weight.weightKg, weighedOn: weight.weighedOn });
}

export async function deleteWeight(writer: Writer, weight: DatedWeight): Promise<Undo> {
  const { weighingId, animalId, weightKg, weighedOn, isEstimated } = weight;
  if (weighingId !== null) {
    await writer.delete('weighing', [weighingId]);
    return (undoWriter) => undoWriter.restore('weighing', [weighingId]);
  }
  await writer.update('animal', animalId, {
    weightKg: null,
    weighedOn: null,
    isWeightEstimated: false,
  });
  return (undoWriter) =>
    undoWriter.update('animal', animalId, { weightKg, weighedOn, isWeightEstimated: isEstimated });
}

/** Removes the current weight, which the user entered by mistake. The previous one takes over. */
export async function clearWeight(writer: Writer, animalId: string): Promise<void> {
  const currentWeight = (await listWeights(writer.db, [animalId])).at(-1);
  if (currentWeight) await deleteWeight(writer, currentWeight);
}
