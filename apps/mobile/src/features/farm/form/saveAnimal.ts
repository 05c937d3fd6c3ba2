import type { Writer } from '../../../sync';
import type { CalendarDate } from '../../../text';
import { createAnimals, updateAnimal } from '../animalWrites';
import { clearWeight, recordWeights } from '../weights';
import type { AnimalDraft } from './animalForm';

export async function saveNewAnimal(
  writer: Writer,
  draft: AnimalDraft,
  today: CalendarDate,
): Promise<void> {
  const weighedOn = draft.weightKg === null ? null : today;
  await createAnimals(writer, [{ ...draft, weighedOn }], today);
}

export async function saveAnimalEdits(
  writer: Writer,
  animalId: string,
  { weightKg, ...fields }: Partial<AnimalDraft>,
  today: CalendarDate,
): Promise<void> {
  await updateAnimal(writer, animalId, fields);
  if (weightKg === null) await clearWeight(writer, animalId);
  else if (weightKg !== undefined)
    await recordWeights(writer, [{ animalId, weightKg, weighedOn: today }]);
}
