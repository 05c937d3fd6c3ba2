import { and, desc, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';

import { animals, type Db, groups, isOneOf } from '../../database';
import { getTagKey, isDirty } from '../../sync';
import { normalizeSearchText } from '../../text';
import { animalColumns } from './animalColumns';
import type { Animal, AnimalFilter, AnimalTarget, Species } from './types';

/** A deleted group joins nothing, so its animals read as having no group. */
const groupJoin = and(eq(groups.id, animals.groupId), eq(groups.isDeleted, false));
const NO_LIMIT = Number.MAX_SAFE_INTEGER;

function buildGroupCondition(groupId: AnimalFilter['groupId']): SQL | undefined {
  if (groupId === undefined) return undefined;
  return groupId === null ? isNull(groups.id) : eq(groups.id, groupId);
}

function buildLineageExclusion(ancestorId: string): SQL {
  return sql`${animals.id} not in (
    with recursive lineage(id) as (
      select ${ancestorId}
      union select child.id from ${animals} child
        join lineage on child.mother_id = lineage.id or child.father_id = lineage.id
    ) select id from lineage)`;
}

function buildCondition(filter: AnimalFilter): SQL | undefined {
  const {
    search = '',
    species,
    sex,
    groupId,
    status = 'active',
    isFlock,
    ids,
    excludedGroupId,
    excludedLineageId,
  } = filter;
  const searchWords = normalizeSearchText(search).split(' ').filter(Boolean);
  return and(
    eq(animals.isDeleted, false),
    status === 'all' ? undefined : eq(animals.status, status),
    species && eq(animals.species, species),
    sex && eq(animals.sex, sex),
    isFlock === undefined ? undefined : eq(animals.isFlock, isFlock),
    ids && isOneOf(animals.id, ids),
    buildGroupCondition(groupId),
    excludedGroupId === undefined ? undefined : sql`${groups.id} is not ${excludedGroupId}`,
    excludedLineageId === undefined ? undefined : buildLineageExclusion(excludedLineageId),
    ...searchWords.map((word) => sql`instr(${animals.searchText}, ${word}) > 0`),
  );
}

/** An exact tag comes first. Shorter tags precede longer ones, so 9 precedes 10. */
function buildOrder({ search = '' }: AnimalFilter): SQL[] {
  const isExactTag = sql`${animals.tagKey} is ${getTagKey(search)}`;
  return [
    desc(isExactTag),
    sql`length(${animals.tagKey})`,
    sql`${animals.tagKey}`,
    sql`${animals.searchText}`,
  ];
}

export function listAnimals(db: Db, filter: AnimalFilter = {}): Promise<Animal[]> {
  return db
    .select({
      ...getTableColumns(animals),
      ...animalColumns,
      groupId: groups.id,
      groupName: groups.name,
      isDirty: isDirty('animal'),
    })
    .from(animals)
    .leftJoin(groups, groupJoin)
    .where(buildCondition(filter))
    .orderBy(...buildOrder(filter))
    .limit(filter.limit ?? NO_LIMIT);
}

export async function listAnimalIds(db: Db, filter: AnimalFilter = {}): Promise<string[]> {
  const rows = await db
    .select({ id: animals.id })
    .from(animals)
    .leftJoin(groups, groupJoin)
    .where(buildCondition(filter));
  return rows.map(({ id }) => id);
}

/** Returns the animal in any status, or null when it is deleted or unknown. */
export async function getAnimal(db: Db, animalId: string): Promise<Animal | null> {
  const [animal] = await listAnimals(db, { ids: [animalId], status: 'all' });
  return animal ?? null;
}

/** Returns the active animals that `target` stands for. */
export function listTargetAnimals(
  db: Db,
  { targetType, targetId }: AnimalTarget,
): Promise<Animal[]> {
  return listAnimals(db, targetType === 'group' ? { groupId: targetId } : { ids: [targetId] });
}

export interface SpeciesCount {
  species: Species;
  headCount: number;
}

/** Lists only the species that have an animal matching `filter`. */
export function countHeadsBySpecies(db: Db, filter: AnimalFilter = {}): Promise<SpeciesCount[]> {
  return db
    .select({ species: animals.species, headCount: sql<number>`sum(${animalColumns.headCount})` })
    .from(animals)
    .leftJoin(groups, groupJoin)
    .where(buildCondition(filter))
    .groupBy(animals.species);
}

export function sumHeadCounts(entries: readonly { headCount: number }[]): number {
  return entries.reduce((total, { headCount }) => total + headCount, 0);
}

export async function countHeads(db: Db, filter: AnimalFilter = {}): Promise<number> {
  return sumHeadCounts(await countHeadsBySpecies(db, filter));
}

/** Returns the breeds already recorded for `species`, the most frequent first. */
export async function listUsedBreeds(db: Db, species: Species): Promise<string[]> {
  const rows = await db
    .select({ breed: animals.breed })
    .from(animals)
    .where(and(eq(animals.isDeleted, false), eq(animals.species, species)))
    .groupBy(animals.breed)
    .orderBy(sql`count(*) desc`);
  return rows.flatMap(({ breed }) => breed ?? []);
}
