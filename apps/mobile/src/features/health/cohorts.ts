import { and, count, eq, type SQL, sql } from 'drizzle-orm';

import { type Animal, animals, groups } from '../../database';

/** Animals that share a row in a farm-wide list: one group, or the ungrouped ones of a species. */
export interface Cohort extends Pick<Animal, 'species' | 'sex' | 'tag' | 'name' | 'photoId'> {
  cohortKey: string;
  groupName: string | null;
  animalCount: number;
  headCount: number;
  /** This and the other animal fields describe the only member when `animalCount` is 1. */
  animalId: string;
}

export const groupJoin = and(eq(groups.id, animals.groupId), eq(groups.isDeleted, false));
export const isOnFarm = and(eq(animals.isDeleted, false), eq(animals.status, 'active'));
export const cohortKey = sql<string>`coalesce(${groups.id}, ${animals.species})`;

const memberColumns = {
  cohortKey,
  groupName: groups.name,
  animalCount: count(),
  animalId: animals.id,
  species: animals.species,
  sex: animals.sex,
  tag: animals.tag,
  name: animals.name,
  photoId: animals.photoId,
};

/** The columns of a `Cohort`, for a query that is grouped by `cohortKey`. */
export function getCohortColumns(
  headCount: SQL<number>,
): typeof memberColumns & { headCount: SQL<number> } {
  return { ...memberColumns, headCount: sql<number>`sum(${headCount})` };
}
