import { useSyncExternalStore } from 'react';

import { syncState } from '../database';
import { useAccount } from './AccountContext';
import { useLocalQuery } from './localQueries';
import { readSyncState } from './syncState';

/**
 * The state of this phone's first sync. Until it is `completed`, an empty table does not mean an
 * empty farm. `loading` covers the sync itself and the moment before its state is read.
 */
export type RestoreStatus = 'loading' | 'interrupted' | 'completed';

/** Unlike `useSyncStatus`, it does not re-render its caller at each later sync. */
export function useRestoreStatus(): RestoreStatus {
  const { engine } = useAccount();
  const { data: isCompleted } = useLocalQuery({
    queryKey: ['isRestoreCompleted'],
    tables: [syncState],
    queryFn: async (db) => (await readSyncState(db)).lastSyncedAt !== null,
  });
  return useSyncExternalStore(engine.subscribe, () => {
    if (isCompleted) return 'completed';
    const { isSyncing, hasSyncFailed } = engine.getActivity();
    return isCompleted === undefined || (isSyncing && !hasSyncFailed) ? 'loading' : 'interrupted';
  });
}
