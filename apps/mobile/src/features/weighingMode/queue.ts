import type { CalendarDate } from '../../text';
import type { Animal } from '../farm';

type QueuedAnimal = Pick<Animal, 'id' | 'weighedOn'>;

/** Returns the first animal after `currentId` that has no weight of `today`, wrapping around. */
export function findNextAnimal<Entry extends QueuedAnimal>(
  animals: readonly Entry[],
  currentId: string | undefined,
  today: CalendarDate,
): Entry | undefined {
  const startIndex = animals.findIndex(({ id }) => id === currentId) + 1;
  return [...animals.slice(startIndex), ...animals.slice(0, startIndex)].find(
    ({ id, weighedOn }) => id !== currentId && weighedOn !== today,
  );
}
