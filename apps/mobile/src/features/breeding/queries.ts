import { and, desc, eq, getTableColumns, isNull, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { type Animal, animals, type Breeding, breedings, type Db } from '../../database';
import type { CalendarDate } from '../../text';
import { getTaggingDeadline } from './rules';

export type Pregnancy = Breeding & Pick<Animal, 'tag' | 'name'>;

export interface UntaggedNewborn extends Pick<Animal, 'id' | 'tag' | 'name'> {
  deadline: CalendarDate;
}

const isOnFarm = and(eq(animals.isDeleted, false), eq(animals.status, 'active'));

/** Newest first. */
export function listBreedings(db: Db, animalId: string): Promise<Breeding[]> {
  return db
    .select()
    .from(breedings)
    .where(and(eq(breedings.animalId, animalId), eq(breedings.isDeleted, false)))
    .orderBy(desc(breedings.bredOn), desc(breedings.id));
}

/**
 * Lists each active female's latest breeding if it has no outcome, the nearest birth first.
 * A repeated mating therefore replaces the earlier one, whichever phone recorded it.
 */
export function listPregnancies(db: Db, animalId?: string): Promise<Pregnancy[]> {
  const later = alias(breedings, 'later');
  const laterBreedings = db
    .select({ id: later.id })
    .from(later)
    .where(
      and(
        eq(later.animalId, breedings.animalId),
        eq(later.isDeleted, false),
        sql`(${later.bredOn}, ${later.id}) > (${breedings.bredOn}, ${breedings.id})`,
      ),
    );
  const { tag, name } = animals;
  return db
    .select({ ...getTableColumns(breedings), tag, name })
    .from(breedings)
    .innerJoin(animals, eq(animals.id, breedings.animalId))
    .where(
      and(
        animalId === undefined ? undefined : eq(breedings.animalId, animalId),
        eq(breedings.isDeleted, false),
        isNull(breedings.outcome),
        isOnFarm,
        notExists(laterBreedings),
      ),
    )
    .orderBy(breedings.expectedBirthOn, animals.tagKey);
}

/** Returns the ids of the animal's young, newest first. */
export async function listOffspringIds(db: Db, animalId: string): Promise<string[]> {
  const rows = await db
    .select({ id: animals.id })
    .from(animals)
    .where(
      and(
        or(eq(animals.motherId, animalId), eq(animals.fatherId, animalId)),
        eq(animals.isDeleted, false),
      ),
    )
    .orderBy(desc(animals.birthDate), animals.tagKey);
  return rows.map(({ id }) => id);
}

/** The nearest deadline first. */
export async function listUntaggedNewborns(db: Db): Promise<UntaggedNewborn[]> {
  const { id, tag, name, species, birthDate } = animals;
  const rows = await db
    .select({ id, tag, name, species, birthDate })
    .from(animals)
    .where(and(eq(animals.isAwaitingTag, true), isOnFarm))
    .orderBy(animals.tagKey);
  return rows
    .flatMap((row) => {
      const deadline = row.birthDate && getTaggingDeadline(row.species, row.birthDate);
      return deadline ? { id: row.id, tag: row.tag, name: row.name, deadline } : [];
    })
    .sort((first, second) => first.deadline.localeCompare(second.deadline));
}
