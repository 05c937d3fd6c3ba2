import { hasUnsentChanges, useStore, useSyncEngine, useSyncStatus } from '../../sync';

/** Returns a function that syncs first when another user would otherwise see an outdated animal. */
export function useSendAnimal(): (animalId: string | null) => Promise<void> {
  const store = useStore();
  const { syncNow } = useSyncEngine();
  const { pendingCount } = useSyncStatus();
  return async (animalId) => {
    if (animalId === null) return;
    // Any unsent change may be one of this animal's health records.
    if (pendingCount > 0 || (await hasUnsentChanges(store.db, 'animal', animalId))) await syncNow();
  };
}
