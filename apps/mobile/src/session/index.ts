export { AccountProvider } from './AccountProvider';
export { getBackgroundSession } from './backgroundSession';
export { useAccessToken, useProfile, useServerClock, useSession } from './hooks';
export { SessionProvider } from './SessionProvider';
export { useDeletedAccountCleanup } from './useDeletedAccountCleanup';
export { useProfileRefresh } from './useProfileRefresh';
