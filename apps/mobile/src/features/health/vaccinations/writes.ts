import { and, eq } from 'drizzle-orm';

import { isOneOf, type Vaccination, vaccinations } from '../../../database';
import { deriveId, groupBy, type RowFields, type Undo, type Writer } from '../../../sync';
import type { CalendarDate } from '../../../text';
import { getNextDueDate, isSameVaccine, mergeWithDoses } from './rules';

export type VaccinationFields = Omit<RowFields<'vaccination'>, 'animalId'>;
export type NewVaccination = Pick<VaccinationFields, 'vaccine' | 'dueDate'> &
  Partial<VaccinationFields>;

/** Every phone and the server derive this id alike, so a dose has one successor. */
function getSuccessorId(vaccinationId: string): string {
  return deriveId(vaccinationId, 'successor');
}

function readVaccinations(writer: Writer, ids: readonly string[]): Promise<Vaccination[]> {
  return writer.db.select().from(vaccinations).where(isOneOf(vaccinations.id, ids));
}

/** Creates, moves or removes the dose that follows each of `ids`. A given successor is kept. */
async function updateSuccessors(writer: Writer, ids: readonly string[]): Promise<void> {
  const doses = (await readVaccinations(writer, ids)).map((dose) => ({
    dose,
    id: getSuccessorId(dose.id),
    dueDate: dose.doneDate === null ? null : getNextDueDate(dose, dose.doneDate),
  }));
  const storedSuccessors = await readVaccinations(
    writer,
    doses.map(({ id }) => id),
  );
  const openIds = new Set(storedSuccessors.filter((row) => !row.doneDate).map(({ id }) => id));

  const successors = doses.flatMap(({ dose, id, dueDate }) => {
    const { animalId, vaccine, templateId, repeatIntervalMonths } = dose;
    return dueDate ? [{ id, animalId, vaccine, templateId, repeatIntervalMonths, dueDate }] : [];
  });
  const createdIds = await writer.createIfAbsent('vaccination', successors);
  const movedSuccessors = successors.filter(({ id }) => openIds.has(id));
  await writer.updateMany(
    'vaccination',
    movedSuccessors.map(({ id, ...fields }) => ({ id, fields })),
  );
  // Restoring a new row too outdates the deletion that another phone's Undo may have queued.
  await writer.restore('vaccination', [...createdIds, ...movedSuccessors.map(({ id }) => id)]);
  await writer.delete(
    'vaccination',
    doses.filter(({ id, dueDate }) => dueDate === null && openIds.has(id)).map(({ id }) => id),
  );
}

/** Edits vaccinations and keeps their next doses in step with the dates and the interval. */
export async function updateVaccinations(
  writer: Writer,
  ids: readonly string[],
  fields: Partial<VaccinationFields>,
): Promise<void> {
  await writer.updateMany(
    'vaccination',
    ids.map((id) => ({ id, fields })),
  );
  const { doneDate, boosterAfterDays, repeatIntervalMonths } = fields;
  if ([doneDate, boosterAfterDays, repeatIntervalMonths].some((value) => value !== undefined)) {
    await updateSuccessors(writer, ids);
  }
}

/** Marks the open ones among `ids` as given and schedules the next dose of those that repeat. */
export async function completeVaccinations(
  writer: Writer,
  ids: readonly string[],
  doneDate: CalendarDate,
): Promise<Undo> {
  const rows = await readVaccinations(writer, ids);
  const openIds = rows.filter((row) => !row.doneDate && !row.isDeleted).map(({ id }) => id);
  await updateVaccinations(writer, openIds, { doneDate });
  return (undoWriter) => updateVaccinations(undoWriter, openIds, { doneDate: null });
}

export async function moveVaccinations(
  writer: Writer,
  ids: readonly string[],
  dueDate: CalendarDate,
): Promise<Undo> {
  const previousEdits = (await readVaccinations(writer, ids)).map((row) => ({
    id: row.id,
    fields: { dueDate: row.dueDate },
  }));
  await updateVaccinations(writer, ids, { dueDate });
  return (undoWriter) => undoWriter.updateMany('vaccination', previousEdits);
}

/** Returns the animals' doses of the same vaccine by animal id, earliest first. */
async function listSameVaccineDoses(
  writer: Writer,
  { vaccine, templateId = null }: NewVaccination,
  animalIds: readonly string[],
): Promise<Map<string, Vaccination[]>> {
  const rows = await writer.db
    .select()
    .from(vaccinations)
    .where(and(isOneOf(vaccinations.animalId, animalIds), eq(vaccinations.isDeleted, false)))
    .orderBy(vaccinations.dueDate);
  const doses = rows.filter((row) => isSameVaccine(row, { vaccine, templateId }));
  return groupBy(doses, (dose) => dose.animalId);
}

/** Creates a vaccination for each animal, as `mergeWithDoses` fits it into the animal's doses. */
export async function scheduleVaccinations(
  writer: Writer,
  vaccination: NewVaccination,
  animalIds: readonly string[],
): Promise<Undo> {
  const dosesByAnimalId = await listSameVaccineDoses(writer, vaccination, animalIds);
  const merges = animalIds.map((animalId) => ({
    animalId,
    ...mergeWithDoses(vaccination, dosesByAnimalId.get(animalId) ?? []),
  }));
  const replacedIds = merges.flatMap(({ replacedId }) => replacedId ?? []);
  await writer.delete('vaccination', replacedIds);

  const ids = await writer.createMany(
    'vaccination',
    merges.map(({ animalId, repetition }) => ({ ...vaccination, ...repetition, animalId })),
  );
  const isGiven = Boolean(vaccination.doneDate);
  if (isGiven) await updateSuccessors(writer, ids);

  return async (undoWriter) => {
    if (isGiven) await updateVaccinations(undoWriter, ids, { doneDate: null });
    await undoWriter.delete('vaccination', ids);
    await undoWriter.restore('vaccination', replacedIds);
  };
}
