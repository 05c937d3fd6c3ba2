import type { FlockChange } from '../../database';
import { ANIMAL_LIMITS } from '../../database/schema/animalLimits';
import type { CalendarDate } from '../../text';

export type ChangeKind = 'addition' | 'loss';

interface FlockChangeLimits {
  headCount: { min: number; max: number };
  date: { min?: CalendarDate; max: CalendarDate };
}

/** Keeps the flock's count from going below zero, and its first count before every other change. */
export function getFlockChangeLimits(
  kind: ChangeKind,
  otherChanges: readonly FlockChange[],
  isFirstCount: boolean,
  today: CalendarDate,
): FlockChangeLimits {
  const otherTotal = otherChanges.reduce((sum, { headCountChange }) => sum + headCountChange, 0);
  const earliestDate = otherChanges.map(({ date }) => date).sort()[0];
  return {
    headCount:
      kind === 'loss'
        ? { min: 1, max: Math.max(1, otherTotal) }
        : { min: Math.max(1, -otherTotal), max: ANIMAL_LIMITS.maxHeadCountChange },
    date: isFirstCount
      ? { max: earliestDate ?? today }
      : { min: otherChanges.find(({ reason }) => reason === 'initial')?.date, max: today },
  };
}
