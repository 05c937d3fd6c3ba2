export { type Account, type AccountServices, deleteAccountData, openAccount } from './account';
export { AccountContext, useAccount, useStore, useSyncEngine } from './AccountContext';
export { type EntityType, type NewRow, readRow, type RowFields } from './entityTypes';
export { groupBy } from './fields';
export { createId, deriveId } from './ids';
export {
  invalidateLocalQueries,
  listCurrentResults,
  useLocalMutation,
  useLocalQuery,
} from './localQueries';
export { hasUnsentChanges, isDirty } from './outbox';
export { discardRejectedRow, resumeRejectedRow } from './resolveRejections';
export { useRestoreStatus } from './restoreStatus';
export type { Store } from './store';
export { countUnsentItems, readSyncCounts, type SyncStatus, useSyncStatus } from './syncStatus';
export { getTagKey } from './tagKey';
export type { RowEdit, Undo, Writer } from './writer';
