import {
  and,
  between,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import {
  animals,
  type Db,
  type HealthRecord,
  healthRecords,
  type Vaccination,
  vaccinations,
} from '../../../database';
import type { Animal } from '../../farm';
import type { Period } from '../period';

const animalSelection = {
  tag: animals.tag,
  name: animals.name,
  species: animals.species,
  sex: animals.sex,
};
const TAG_ORDER = [sql`length(${animals.tagKey})`, animals.tagKey];

export type AnimalIdentity = Pick<Animal, keyof typeof animalSelection>;

export interface HealthEntries {
  records: (HealthRecord & AnimalIdentity)[];
  vaccinations: (Vaccination & AnimalIdentity)[];
}

async function listEntries(
  db: Db,
  recordCondition: SQL | undefined,
  vaccinationCondition: SQL,
): Promise<HealthEntries> {
  const isAnimalVisible = eq(animals.isDeleted, false);
  return {
    records: await db
      .select({ ...getTableColumns(healthRecords), ...animalSelection })
      .from(healthRecords)
      .innerJoin(animals, eq(animals.id, healthRecords.animalId))
      .where(and(eq(healthRecords.isDeleted, false), isAnimalVisible, recordCondition))
      .orderBy(healthRecords.date, ...TAG_ORDER),
    vaccinations: await db
      .select({ ...getTableColumns(vaccinations), ...animalSelection })
      .from(vaccinations)
      .innerJoin(animals, eq(animals.id, vaccinations.animalId))
      .where(and(eq(vaccinations.isDeleted, false), isAnimalVisible, vaccinationCondition))
      .orderBy(sql`coalesce(${vaccinations.doneDate}, ${vaccinations.dueDate})`, ...TAG_ORDER),
  };
}

/** Every record of the animal, and its given and planned vaccinations. Oldest first. */
export function listAnimalEntries(db: Db, animalId: string): Promise<HealthEntries> {
  const isAnimal = eq(animals.id, animalId);
  return listEntries(db, isAnimal, isAnimal);
}

/** The medicines and vaccines given in `period`, also to animals that have since left. Oldest first. */
export function listRegisterEntries(
  db: Db,
  { startDate, endDate }: Period,
): Promise<HealthEntries> {
  const isTreatment = or(
    inArray(healthRecords.type, ['treatment', 'vaccination']),
    isNotNull(healthRecords.medicationName),
  );
  return listEntries(
    db,
    and(isTreatment, between(healthRecords.date, startDate, endDate)),
    between(vaccinations.doneDate, startDate, endDate),
  );
}
