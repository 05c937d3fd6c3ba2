import { count, desc, eq, sql } from 'drizzle-orm';

import { animals, type Db, type FlockChange, flockChanges } from '../../../database';
import { groupBy } from '../../../sync';
import type { CalendarDate } from '../../../text';
import type { Animal, Species } from '../../farm';

/** Sorts before every date, so a movement with it is part of any opening count. */
export const UNKNOWN_DATE = '';

export type MovementReason = FlockChange['reason'];

/** Heads that joined or left the farm. Every count of the report is a sum of movements. */
export interface Movement {
  date: CalendarDate;
  reason: MovementReason;
  species: Species;
  /** Negative when heads left. */
  headCountChange: number;
}

const animalSelection = {
  id: animals.id,
  species: animals.species,
  isFlock: animals.isFlock,
  birthDate: animals.birthDate,
  acquiredOn: animals.acquiredOn,
  status: animals.status,
  disposalReason: animals.disposalReason,
  disposedOn: animals.disposedOn,
};

type ReportedAnimal = Pick<Animal, keyof typeof animalSelection> & { animalCount: number };

function getArrival({ species, birthDate, acquiredOn, animalCount }: ReportedAnimal): Movement {
  const arrival = { species, headCountChange: animalCount };
  if (acquiredOn) return { ...arrival, reason: 'bought', date: acquiredOn };
  if (birthDate) return { ...arrival, reason: 'born', date: birthDate };
  return { ...arrival, reason: 'initial', date: UNKNOWN_DATE };
}

/** Two phones can record the same loss, so a flock's count is kept at or above zero, as elsewhere. */
function listFlockMovements({ species }: ReportedAnimal, changes: FlockChange[]): Movement[] {
  let recordedTotal = 0;
  return changes.map(({ date, reason, headCountChange }) => {
    const previousCount = Math.max(0, recordedTotal);
    recordedTotal += headCountChange;
    return { date, reason, species, headCountChange: Math.max(0, recordedTotal) - previousCount };
  });
}

/** Ends `movements` with the departure of the remaining heads. Nothing is dated after it. */
function appendDisposal(animal: ReportedAnimal, movements: Movement[]): Movement[] {
  const date = animal.disposedOn ?? movements.at(-1)?.date ?? UNKNOWN_DATE;
  const remainingCount = movements.reduce((total, movement) => total + movement.headCountChange, 0);
  return [
    ...movements.map((movement) => (movement.date > date ? { ...movement, date } : movement)),
    {
      date,
      reason: animal.disposalReason ?? (animal.status === 'sold' ? 'sold' : 'died'),
      species: animal.species,
      headCountChange: -remainingCount,
    },
  ];
}

/** A deleted animal was a mistake, so it has no movements. */
export async function listMovements(db: Db): Promise<Movement[]> {
  // Tagged animals with the same dates and status share a row, which keeps a large herd's read short.
  const { id, ...sharedColumns } = animalSelection;
  const rows = await db
    .select({ ...animalSelection, animalCount: count() })
    .from(animals)
    .where(eq(animals.isDeleted, false))
    .groupBy(sql`case when ${animals.isFlock} then ${id} end`, ...Object.values(sharedColumns));
  const changes = await db
    .select()
    .from(flockChanges)
    .where(eq(flockChanges.isDeleted, false))
    .orderBy(flockChanges.date, desc(flockChanges.headCountChange), flockChanges.id);
  const changesByFlockId = groupBy(changes, ({ animalId }) => animalId);

  return rows.flatMap((animal) => {
    const movements = animal.isFlock
      ? listFlockMovements(animal, changesByFlockId.get(animal.id) ?? [])
      : [getArrival(animal)];
    return animal.status === 'active' ? movements : appendDisposal(animal, movements);
  });
}
