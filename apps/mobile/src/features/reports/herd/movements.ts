import { and, count, desc, eq, not, sql } from 'drizzle-orm';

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

/** A tagged animal that is still on the farm. Its only movement is its arrival. */
const isActiveAnimal = sql`(${animals.status} = 'active' and not ${animals.isFlock})`;

const arrivalColumns = {
  species: animals.species,
  birthDate: animals.birthDate,
  acquiredOn: animals.acquiredOn,
};

const animalSelection = {
  ...arrivalColumns,
  id: animals.id,
  isFlock: animals.isFlock,
  status: animals.status,
  disposalReason: animals.disposalReason,
  disposedOn: animals.disposedOn,
};

type ReportedAnimal = Pick<Animal, keyof typeof animalSelection> & { animalCount: number };
type Arrival = Pick<ReportedAnimal, keyof typeof arrivalColumns | 'animalCount'>;

function getArrival({ species, birthDate, acquiredOn, animalCount }: Arrival): Movement {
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

/** Animals that arrived alike share a row of few columns, which keeps a large herd's read short. */
async function listActiveAnimalMovements(db: Db): Promise<Movement[]> {
  const rows = await db
    .select({ ...arrivalColumns, animalCount: count() })
    .from(animals)
    .where(and(eq(animals.isDeleted, false), isActiveAnimal))
    .groupBy(...Object.values(arrivalColumns));
  return rows.map(getArrival);
}

async function listFlockAndDisposalMovements(db: Db): Promise<Movement[]> {
  // Tagged animals with the same dates and status share a row.
  const { id, ...sharedColumns } = animalSelection;
  const rows = await db
    .select({ ...animalSelection, animalCount: count() })
    .from(animals)
    .where(and(eq(animals.isDeleted, false), not(isActiveAnimal)))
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

/** A deleted animal was a mistake, so it has no movements. */
export async function listMovements(db: Db): Promise<Movement[]> {
  const movementLists = await Promise.all([
    listActiveAnimalMovements(db),
    listFlockAndDisposalMovements(db),
  ]);
  return movementLists.flat();
}
