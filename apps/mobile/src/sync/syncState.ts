import { type Db, syncState, type SyncState } from '../database';
import { entityTypes, getEntity } from './entityTypes';

const REGISTRY_SIGNATURE = entityTypes
  .map((entityType) => `${entityType}(${getEntity(entityType).syncedFields.join()})`)
  .join();

const INITIAL_STATE: SyncState = {
  id: 1,
  cursor: 0,
  epoch: null,
  registrySignature: REGISTRY_SIGNATURE,
  clockOffsetMs: 0,
  lastSyncedAt: null,
};

export async function readSyncState(db: Db): Promise<SyncState> {
  const [state = INITIAL_STATE] = await db.select().from(syncState);
  if (state.registrySignature === REGISTRY_SIGNATURE) {
    return state;
  }
  // The previous app version skipped the entity types and fields that it did not know.
  return { ...state, cursor: 0, registrySignature: REGISTRY_SIGNATURE };
}

export async function saveSyncState(db: Db, state: SyncState): Promise<void> {
  await db.insert(syncState).values(state).onConflictDoUpdate({ target: syncState.id, set: state });
}
