import type { UseQueryResult } from '@tanstack/react-query';

import { type FlockChange, flockChanges } from '../../database';
import { useLocalQuery } from '../../sync';
import { listFlockChanges } from '../farm';

/** Newest first. */
export function useFlockChanges(animalId: string): UseQueryResult<FlockChange[]> {
  return useLocalQuery({
    queryKey: ['flockChanges', animalId],
    tables: [flockChanges],
    queryFn: (db) => listFlockChanges(db, animalId),
  });
}
