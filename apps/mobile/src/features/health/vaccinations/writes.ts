import { and, desc, eq, isNull } from 'drizzle-orm';

import { isOneOf, type Vaccination, vaccinations } from '../../../database';
import { deriveId, type RowFields, type Writer } from '../../../sync';
import type { CalendarDate } from '../../../text';
import { getNextDueDate, getVaccineKey } from './rules';

/** Reverts one write, inside a later one. */
export type Undo = (writer: Writer) => Promise<void>;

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

/** Returns the open doses of the vaccine for `animalIds`, the earliest last. */
async function listOpenDoses(
  writer: Writer,
  { vaccine, templateId = null }: NewVaccination,
  animalIds: readonly string[],
): Promise<Vaccination[]> {
  const vaccineKey = getVaccineKey({ vaccine, templateId });
  const rows = await writer.db
    .select()
    .from(vaccinations)
    .where(
      and(
        isOneOf(vaccinations.animalId, animalIds),
        isNull(vaccinations.doneDate),
        eq(vaccinations.isDeleted, false),
      ),
    )
    .orderBy(desc(vaccinations.dueDate));
  return rows.filter((row) => getVaccineKey(row) === vaccineKey);
}

/**
 * Creates a vaccination for each animal. With a `doneDate` it is recorded as given, and it replaces
 * the animal's earliest open dose of that vaccine. Without one, it replaces an open dose of that
 * vaccine on the same day, so repeating the call adds nothing.
 */
export async function scheduleVaccinations(
  writer: Writer,
  vaccination: NewVaccination,
  animalIds: readonly string[],
): Promise<Undo> {
  const isGiven = Boolean(vaccination.doneDate);
  const replacedDoses = (await listOpenDoses(writer, vaccination, animalIds)).filter(
    (dose) => isGiven || dose.dueDate === vaccination.dueDate,
  );
  const replacedIds = [...new Map(replacedDoses.map((dose) => [dose.animalId, dose.id])).values()];
  await writer.delete('vaccination', replacedIds);

  const ids = await writer.createMany(
    'vaccination',
    animalIds.map((animalId) => ({ ...vaccination, animalId })),
  );
  if (isGiven) await updateSuccessors(writer, ids);

  return async (undoWriter) => {
    if (isGiven) await updateVaccinations(undoWriter, ids, { doneDate: null });
    await undoWriter.delete('vaccination', ids);
    await undoWriter.restore('vaccination', replacedIds);
  };
}
