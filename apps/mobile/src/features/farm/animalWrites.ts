import { eq } from 'drizzle-orm';

import { animals } from '../../database';
import type { NewRow, RowFields, Writer } from '../../sync';
import type { CalendarDate } from '../../text';
import { assertTagsAreFree } from './tags';

/** Registers animals on `today` and returns their ids, in order. Throws `duplicate_tag`. */
export async function createAnimals(
  writer: Writer,
  newAnimals: readonly NewRow<'animal'>[],
  today: CalendarDate,
): Promise<string[]> {
  await assertTagsAreFree(
    writer.db,
    newAnimals.flatMap(({ tag }) => tag ?? []),
  );
  return writer.createMany(
    'animal',
    newAnimals.map((animal) => ({ registeredOn: today, ...animal })),
  );
}

/** Throws `duplicate_tag` when `fields` has a tag that another animal wears. */
export async function updateAnimal(
  writer: Writer,
  animalId: string,
  fields: Partial<RowFields<'animal'>>,
): Promise<void> {
  if (fields.tag) await assertTagsAreFree(writer.db, [fields.tag], animalId);
  await writer.update('animal', animalId, fields);
}

/** Undoes a deletion. Throws `duplicate_tag` when another animal has taken the freed tag. */
export async function restoreAnimal(writer: Writer, animalId: string): Promise<void> {
  const [animal] = await writer.db
    .select({ tag: animals.tag })
    .from(animals)
    .where(eq(animals.id, animalId));
  if (animal?.tag) await assertTagsAreFree(writer.db, [animal.tag], animalId);
  await writer.restore('animal', [animalId]);
}
