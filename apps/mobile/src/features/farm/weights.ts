import type { Db } from '../../database';
import type { Writer } from '../../sync';
import type { CalendarDate } from '../../text';
import { listAnimals } from './animalQueries';

export interface DatedWeight {
  animalId: string;
  weightKg: number;
  weighedOn: CalendarDate;
}

/** Returns every weight that the farm has recorded. */
export async function listWeights(db: Db): Promise<DatedWeight[]> {
  const animals = await listAnimals(db, { status: 'all' });
  return animals.flatMap(({ id, weightKg, weighedOn }) =>
    weightKg === null || weighedOn === null ? [] : { animalId: id, weightKg, weighedOn },
  );
}

/** Records measured weights. A weight older than the animal's current one never replaces it. */
export async function recordWeights(
  writer: Writer,
  weights: readonly DatedWeight[],
): Promise<void> {
  const animals = await listAnimals(writer.db, {
    ids: weights.map(({ animalId }) => animalId),
    status: 'all',
  });
  const latestDates = new Map(animals.map(({ id, weighedOn }) => [id, weighedOn]));
  const edits = weights.flatMap(({ animalId, weightKg, weighedOn }) => {
    if (weighedOn < (latestDates.get(animalId) ?? '')) return [];
    latestDates.set(animalId, weighedOn);
    return { id: animalId, fields: { weightKg, weighedOn, isWeightEstimated: false } };
  });
  await writer.updateMany('animal', edits);
}

/** Removes the current weight, which the user entered by mistake. */
export function clearWeight(writer: Writer, animalId: string): Promise<void> {
  return writer.update('animal', animalId, {
    weightKg: null,
    weighedOn: null,
    isWeightEstimated: false,
  });
}
