import type { RowFields, Undo, Writer } from '../../sync';
import type { CalendarDate } from '../../text';
import { listAnimals } from './animalQueries';
import type { Animal, AnimalStatus, DisposalReason } from './types';

export interface Disposal {
  reason: DisposalReason;
  date: CalendarDate;
  /** For all the animals together. */
  totalPriceUzs?: number | null;
  cause?: string | null;
}

const ACTIVE_FIELDS = {
  status: 'active',
  disposalReason: null,
  disposedOn: null,
  disposalPriceUzs: null,
  disposalCause: null,
} as const;

export function getDisposedStatus(reason: DisposalReason): AnimalStatus {
  return reason === 'sold' ? 'sold' : 'dead';
}

/** Splits `totalUzs` by head count into whole amounts that add up to it exactly. */
function splitPrice(totalUzs: number, animals: readonly Animal[]): number[] {
  const weights = animals.map(({ headCount }) => Math.max(1, headCount));
  let remainingWeight = weights.reduce((total, weight) => total + weight, 0);
  let remainingUzs = totalUzs;
  return weights.map((weight) => {
    const priceUzs = Math.round(remainingUzs * (weight / remainingWeight));
    remainingUzs -= priceUzs;
    remainingWeight -= weight;
    return priceUzs;
  });
}

/** Sets each animal's disposal fields, and returns the write that restores the previous ones. */
async function writeDisposalFields(
  writer: Writer,
  animals: readonly Animal[],
  getFields: (index: number) => Partial<RowFields<'animal'>>,
): Promise<Undo> {
  await writer.updateMany(
    'animal',
    animals.map(({ id }, index) => ({ id, fields: getFields(index) })),
  );
  const previousEdits = animals.map(
    ({ id, status, disposalReason, disposedOn, disposalPriceUzs, disposalCause }) => ({
      id,
      fields: { status, disposalReason, disposedOn, disposalPriceUzs, disposalCause },
    }),
  );
  return (undoWriter) => undoWriter.updateMany('animal', previousEdits);
}

/**
 * Takes the active animals among `animalIds` off the farm. Due lists and reminders cover active
 * animals only, so theirs end with this write and resume with its undo.
 */
export async function disposeAnimals(
  writer: Writer,
  animalIds: readonly string[],
  { reason, date, totalPriceUzs = null, cause = null }: Disposal,
): Promise<Undo> {
  const animals = await listAnimals(writer.db, { ids: animalIds });
  const prices = totalPriceUzs === null ? [] : splitPrice(totalPriceUzs, animals);
  return writeDisposalFields(writer, animals, (index) => ({
    status: getDisposedStatus(reason),
    disposalReason: reason,
    disposedOn: date,
    disposalPriceUzs: prices[index] ?? null,
    disposalCause: cause,
  }));
}

/** Makes the animals active again, except those sold at auction, which belong to their buyer. */
export async function returnAnimals(writer: Writer, animalIds: readonly string[]): Promise<Undo> {
  const animals = await listAnimals(writer.db, { ids: animalIds, status: 'all' });
  const returnableAnimals = animals.filter(({ soldLotId }) => soldLotId === null);
  return writeDisposalFields(writer, returnableAnimals, () => ACTIVE_FIELDS);
}
