import { and, count, eq, type SQL, sql } from 'drizzle-orm';

import { animals, type Db, groups } from '../../database';
import type { Writer } from '../../sync';
import { normalizeSearchText } from '../../text';
import { animalColumns } from './animalColumns';
import { FarmError } from './FarmError';
import type { AnimalGroup, Species } from './types';

function selectGroups(db: Db, condition?: SQL): Promise<AnimalGroup[]> {
  return db
    .select({
      id: groups.id,
      name: groups.name,
      species: sql<Species | null>`case when min(${animals.species}) != max(${animals.species}) then 'other' else min(${animals.species}) end`,
      animalCount: count(animals.id),
      headCount: sql<number>`total(${animalColumns.headCount}) filter (where ${animals.id} is not null)`,
    })
    .from(groups)
    .leftJoin(
      animals,
      and(
        eq(animals.groupId, groups.id),
        eq(animals.isDeleted, false),
        eq(animals.status, 'active'),
      ),
    )
    .where(and(eq(groups.isDeleted, false), condition))
    .groupBy(groups.id);
}

/** Returns null when the group is deleted or unknown. */
export async function getGroup(db: Db, groupId: string): Promise<AnimalGroup | null> {
  const [group] = await selectGroups(db, eq(groups.id, groupId));
  return group ?? null;
}

export async function listGroups(db: Db): Promise<AnimalGroup[]> {
  const rows = await selectGroups(db);
  return rows.sort((first, second) =>
    normalizeSearchText(first.name) < normalizeSearchText(second.name) ? -1 : 1,
  );
}

/** Creates a group, or renames `groupId`, and returns its id. Throws `duplicate_group_name`. */
export async function saveGroup(writer: Writer, name: string, groupId?: string): Promise<string> {
  const nameKey = normalizeSearchText(name);
  const otherGroups = (await listGroups(writer.db)).filter(({ id }) => id !== groupId);
  if (otherGroups.some((group) => normalizeSearchText(group.name) === nameKey)) {
    throw new FarmError('duplicate_group_name', name);
  }
  if (groupId === undefined) return writer.create('group', { name });
  await writer.update('group', groupId, { name });
  return groupId;
}
