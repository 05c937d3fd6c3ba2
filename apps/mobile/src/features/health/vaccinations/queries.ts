import { and, eq, isNull, lt, min, type SQL, sql } from 'drizzle-orm';

import { animals, type Db, groups, type Vaccination, vaccinations } from '../../../database';
import type { CalendarDate } from '../../../text';
import { getCohortColumns, cohortKey, type Cohort, groupJoin, isOnFarm } from '../cohorts';

/** The open doses of one vaccine on one day for one cohort. */
export interface DueBatch extends Cohort {
  vaccine: string;
  templateId: string | null;
  dueDate: CalendarDate;
  /** The only dose when `animalCount` is 1. */
  firstVaccinationId: string;
}

export type DueBatchKey = Pick<DueBatch, 'vaccine' | 'templateId' | 'dueDate' | 'cohortKey'>;

const isOpen = and(isNull(vaccinations.doneDate), eq(vaccinations.isDeleted, false));
const animalJoin = eq(animals.id, vaccinations.animalId);
const vaccineKey = sql<string>`coalesce(${vaccinations.templateId}, ${vaccinations.vaccine})`;

/** Lists the open doses of active animals, earliest first. `headCount` is the farm's column. */
export function listDueBatches(db: Db, headCount: SQL<number>): Promise<DueBatch[]> {
  return db
    .select({
      ...getCohortColumns(headCount),
      vaccine: vaccinations.vaccine,
      templateId: vaccinations.templateId,
      dueDate: vaccinations.dueDate,
      firstVaccinationId: min(vaccinations.id).mapWith(String),
    })
    .from(vaccinations)
    .innerJoin(animals, animalJoin)
    .leftJoin(groups, groupJoin)
    .where(and(isOpen, isOnFarm))
    .groupBy(vaccinations.dueDate, vaccineKey, cohortKey)
    .orderBy(vaccinations.dueDate, vaccineKey, cohortKey);
}

export function listBatchDoses(
  db: Db,
  batch: DueBatchKey,
): Promise<Pick<Vaccination, 'id' | 'animalId'>[]> {
  return db
    .select({ id: vaccinations.id, animalId: vaccinations.animalId })
    .from(vaccinations)
    .innerJoin(animals, animalJoin)
    .leftJoin(groups, groupJoin)
    .where(
      and(
        isOpen,
        isOnFarm,
        eq(vaccinations.dueDate, batch.dueDate),
        eq(vaccineKey, batch.templateId ?? batch.vaccine),
        eq(cohortKey, batch.cohortKey),
      ),
    );
}

/** Returns the ids of the active animals that have an overdue dose. */
export async function listOverdueAnimalIds(db: Db, today: CalendarDate): Promise<Set<string>> {
  const rows = await db
    .selectDistinct({ animalId: vaccinations.animalId })
    .from(vaccinations)
    .innerJoin(animals, animalJoin)
    .where(and(isOpen, isOnFarm, lt(vaccinations.dueDate, today)));
  return new Set(rows.map(({ animalId }) => animalId));
}

/** Lists one animal's vaccinations: the open ones by due date, then the given ones, newest first. */
export function listAnimalVaccinations(db: Db, animalId: string): Promise<Vaccination[]> {
  return db
    .select()
    .from(vaccinations)
    .where(and(eq(vaccinations.animalId, animalId), eq(vaccinations.isDeleted, false)))
    .orderBy(sql`${vaccinations.doneDate} desc nulls first`, vaccinations.dueDate);
}

export async function getVaccination(db: Db, vaccinationId: string): Promise<Vaccination | null> {
  const [vaccination] = await db
    .select()
    .from(vaccinations)
    .where(and(eq(vaccinations.id, vaccinationId), eq(vaccinations.isDeleted, false)));
  return vaccination ?? null;
}

export async function hasAnyVaccination(db: Db): Promise<boolean> {
  const rows = await db
    .select({ id: vaccinations.id })
    .from(vaccinations)
    .where(eq(vaccinations.isDeleted, false))
    .limit(1);
  return rows.length > 0;
}
