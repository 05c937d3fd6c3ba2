import type { Db } from '../../database';
import { createId, getTagKey, type RowFields, type Writer } from '../../sync';
import { type CalendarDate, normalizeSearchText } from '../../text';
import {
  createAnimals,
  getDisposedStatus,
  listAnimals,
  listGroups,
  listWeights,
  recordWeights,
} from '../farm';
import {
  type AnimalValues,
  findLatestWeighings,
  type Herd,
  type ImportPlan,
  type ParseResult,
  planImport,
  type PlanOptions,
} from './parser';

const ROWS_PER_BATCH = 1000;

export async function readHerd(db: Db): Promise<Herd> {
  const allAnimals = await listAnimals(db, { status: 'all' });
  const animals = allAnimals.flatMap((animal) =>
    animal.tag === null ? [] : { ...animal, tag: animal.tag },
  );
  const tagsById = new Map(animals.map(({ id, tag }) => [id, tag]));
  const weighings = (await listWeights(db)).flatMap(({ animalId, weightKg, weighedOn }) => {
    const tag = tagsById.get(animalId);
    return tag === undefined ? [] : { tag, weightKg, weighedOn };
  });
  return { animals, weighings };
}

/** Creates the groups that the farm lacks, and returns a lookup of any group's id by its name in the file. */
async function createMissingGroups(writer: Writer, plan: ImportPlan): Promise<Map<string, string>> {
  const groups = await listGroups(writer.db);
  const idsByNameKey = new Map(groups.map(({ id, name }) => [normalizeSearchText(name), id]));
  const values = [...plan.newAnimals, ...plan.updates.map(({ changes }) => changes)];

  const idsByName = new Map<string, string>();
  const newGroups: { id: string; name: string }[] = [];
  for (const name of new Set(values.flatMap(({ groupName }) => groupName ?? []))) {
    const nameKey = normalizeSearchText(name);
    const id = idsByNameKey.get(nameKey) ?? createId();
    if (!idsByNameKey.has(nameKey)) newGroups.push({ id, name });
    idsByNameKey.set(nameKey, id);
    idsByName.set(name, id);
  }
  await writer.createMany('group', newGroups);
  return idsByName;
}

function getRowFields(
  { groupName, disposalReason, disposedOn, ...values }: AnimalValues,
  groupIdsByName: Map<string, string>,
  today: CalendarDate,
): Partial<RowFields<'animal'>> {
  return {
    ...values,
    groupId: groupName === undefined ? undefined : groupIdsByName.get(groupName),
    ...(disposalReason && {
      status: getDisposedStatus(disposalReason),
      disposalReason,
      disposedOn: disposedOn ?? today,
    }),
  };
}

/**
 * Imports the good rows of `parsed` and returns what was done. The plan is made again inside the
 * transaction, because a sync may have changed the herd since the preview.
 */
export async function importHerd(
  writer: Writer,
  parsed: ParseResult,
  options: PlanOptions,
  onProgress: (fraction: number) => Promise<void>,
): Promise<ImportPlan> {
  const herd = await readHerd(writer.db);
  const plan = planImport(parsed, herd, options);
  const groupIdsByName = await createMissingGroups(writer, plan);
  const idsByTagKey = new Map(herd.animals.map(({ id, tag }) => [getTagKey(tag), id]));

  // A new animal is created with its latest weight, which saves a second write for each row.
  const latestWeighings = findLatestWeighings(plan.weighings);
  const otherWeighings = plan.weighings.filter((weighing) => {
    const tagKey = getTagKey(weighing.tag);
    return idsByTagKey.has(tagKey) || latestWeighings.get(tagKey) !== weighing;
  });

  const totalCount = plan.newAnimals.length + plan.updates.length + otherWeighings.length;
  let writtenCount = 0;
  async function writeInBatches<Item>(
    items: Item[],
    writeBatch: (batch: Item[]) => Promise<unknown>,
  ): Promise<void> {
    for (let start = 0; start < items.length; start += ROWS_PER_BATCH) {
      const batch = items.slice(start, start + ROWS_PER_BATCH);
      await writeBatch(batch);
      writtenCount += batch.length;
      await onProgress(writtenCount / totalCount);
    }
  }

  await writeInBatches(plan.newAnimals, async (batch) => {
    const rows = batch.map(({ tag, species, ...values }) => {
      const id = createId();
      const weighing = latestWeighings.get(getTagKey(tag));
      idsByTagKey.set(getTagKey(tag), id);
      return {
        ...getRowFields(values, groupIdsByName, options.today),
        id,
        tag,
        species,
        sex: values.sex,
        weightKg: weighing?.weightKg,
        weighedOn: weighing?.weighedOn,
      };
    });
    await createAnimals(writer, rows, options.today);
  });
  await writeInBatches(plan.updates, (batch) =>
    writer.updateMany(
      'animal',
      batch.map(({ animal, changes }) => ({
        id: animal.id,
        fields: getRowFields(changes, groupIdsByName, options.today),
      })),
    ),
  );
  await writeInBatches(otherWeighings, (batch) =>
    recordWeights(
      writer,
      batch.flatMap(({ tag, weightKg, weighedOn }) => {
        const animalId = idsByTagKey.get(getTagKey(tag));
        return animalId === undefined ? [] : { animalId, weightKg, weighedOn };
      }),
    ),
  );
  return plan;
}
