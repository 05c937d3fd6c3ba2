import { type Animal, animals, type HealthRecord, isOneOf } from '../../../database';
import type { Writer } from '../../../sync';
import { getStoredPeriods, type WithdrawalPeriods } from '../withdrawal/rules';

type OptionalField = 'diagnosis' | 'medicationId' | 'courseDayCount' | 'vetName' | 'notes';

/** What the treated animals have in common. */
export type Treatment = Pick<HealthRecord, 'date'> &
  Partial<Pick<HealthRecord, OptionalField> & WithdrawalPeriods> & { medicationName: string };

export interface AnimalDose {
  animalId: string;
  doseMl: number | null;
}

async function readSpecies(
  writer: Writer,
  animalIds: string[],
): Promise<Map<string, Animal['species']>> {
  const rows = await writer.db
    .select({ id: animals.id, species: animals.species })
    .from(animals)
    .where(isOneOf(animals.id, animalIds));
  return new Map(rows.map(({ id, species }) => [id, species]));
}

/** Creates one record per dose and returns the records' ids. Deleting them undoes it. */
export async function recordTreatments(
  writer: Writer,
  treatment: Treatment,
  doses: readonly AnimalDose[],
): Promise<string[]> {
  const speciesById = await readSpecies(
    writer,
    doses.map((dose) => dose.animalId),
  );
  const records = doses.map(({ animalId, doseMl }) => {
    const species = speciesById.get(animalId);
    if (species === undefined) {
      throw new Error(`Cannot record a treatment: no animal has id ${animalId}.`);
    }
    const periods = getStoredPeriods(treatment, species);
    return { ...treatment, ...periods, type: 'treatment' as const, animalId, doseMl };
  });
  return writer.createMany('healthRecord', records);
}
