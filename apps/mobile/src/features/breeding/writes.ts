import type { Breeding } from '../../database';
import type { NewRow, RowFields, Undo, Writer } from '../../sync';
import type { CalendarDate } from '../../text';
import { type Animal, createAnimals } from '../farm';
import { listPregnancies } from './queries';
import { getTaggingDeadline } from './rules';

export interface Birth {
  birthDate: CalendarDate;
  young: readonly Pick<Animal, 'tag' | 'sex' | 'weightKg'>[];
}

/** The undo restores only the properties of `fields`. */
export async function updateBreeding(
  writer: Writer,
  breeding: Breeding,
  fields: Partial<RowFields<'breeding'>>,
): Promise<Undo> {
  await writer.update('breeding', breeding.id, fields);
  const previousFields = Object.fromEntries(
    Object.entries(breeding).filter(([name]) => name in fields),
  );
  return (undoWriter) => undoWriter.update('breeding', breeding.id, previousFields);
}

export async function createBreeding(writer: Writer, breeding: NewRow<'breeding'>): Promise<Undo> {
  const id = await writer.create('breeding', breeding);
  return (undoWriter) => undoWriter.delete('breeding', [id]);
}

/** Registers the young and ends the pregnancy that they came from, if any. Throws `duplicate_tag`. */
export async function recordBirth(
  writer: Writer,
  mother: Animal,
  { birthDate, young }: Birth,
  today: CalendarDate,
): Promise<Undo> {
  const pregnancies = await listPregnancies(writer.db, mother.id);
  // A birth entered late can precede the mother's next mating, which stays open.
  const pregnancy = pregnancies.find(({ bredOn }) => bredOn < birthDate);
  const newborns = young.map((newborn) => ({
    ...newborn,
    birthDate,
    weighedOn: newborn.weightKg === null ? null : birthDate,
    species: mother.species,
    breed: mother.breed,
    motherId: mother.id,
    fatherId: pregnancy?.sireId ?? null,
    isAwaitingTag: getTaggingDeadline(mother.species, birthDate) !== null,
  }));
  const newbornIds = await createAnimals(writer, newborns, today);
  const reopenPregnancy =
    pregnancy &&
    (await updateBreeding(writer, pregnancy, { outcome: 'birth', endedOn: birthDate }));

  return async (undoWriter) => {
    await undoWriter.delete('animal', newbornIds);
    await reopenPregnancy?.(undoWriter);
  };
}

export async function markAsTagged(writer: Writer, animalIds: readonly string[]): Promise<Undo> {
  const buildEdits = (isAwaitingTag: boolean) =>
    animalIds.map((id) => ({ id, fields: { isAwaitingTag } }));
  await writer.updateMany('animal', buildEdits(false));
  return (undoWriter) => undoWriter.updateMany('animal', buildEdits(true));
}
